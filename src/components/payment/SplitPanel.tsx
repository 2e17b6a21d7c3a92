import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Keypad, PressableArea, StatTileRow, Text } from '@/components/ui';
import { findPaymentProblem } from '@/domain/payment';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';

import { ChangeTile } from './ChangeTile';
import type { PaymentForm } from './usePaymentDraft';

const REMAINDER_METHODS = ['card', 'other'] as const;

type SplitField = 'cash' | 'remainder' | 'received';

interface AmountTileProps {
  label: string;
  amountCents: number;
  isActive: boolean;
  onPress: () => void;
}

/** An amount that the keypad edits while the tile is active. */
function AmountTile({ label, amountCents, isActive, onPress }: AmountTileProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <PressableArea
      role="radio"
      aria-checked={isActive}
      onPress={onPress}
      className={clsx(
        'min-w-[48%] max-w-full grow gap-1 border-2 bg-surface p-3',
        isActive ? 'border-primary' : 'border-surface',
      )}
    >
      <Text variant="label">{label}</Text>
      <Text variant="heading">{formatMoney(Math.max(0, amountCents))}</Text>
    </PressableArea>
  );
}

interface SplitPanelProps {
  form: PaymentForm;
  totalCents: number;
  isOnline: boolean;
}

export function SplitPanel({ form, totalCents, isOnline }: SplitPanelProps): ReactElement {
  const { t } = useTranslation();
  const { fractionDigits } = useShop();
  const { draft, updateDraft, payment, cashCents, receivedCents } = form;
  const [activeField, setActiveField] = useState<SplitField>('cash');
  const [keypadText, setKeypadText] = useState('');
  const isOutOfRange = findPaymentProblem(totalCents, payment) === 'split_out_of_range';

  const getTileProps = (field: SplitField): Pick<AmountTileProps, 'isActive' | 'onPress'> => ({
    isActive: field === activeField,
    onPress: () => {
      setActiveField(field);
      setKeypadText('');
    },
  });
  const typeAmount = (text: string): void => {
    setKeypadText(text);
    updateDraft(
      activeField === 'received'
        ? { receivedText: text }
        : { typedPart: activeField, partText: text },
    );
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {REMAINDER_METHODS.filter((method) => isOnline || method !== 'card').map((method) => (
          <Chip
            key={method}
            isStretched
            role="radio"
            label={t(`checkout.payment.splitWith.${method}`)}
            isSelected={method === draft.remainderMethod}
            onPress={() => updateDraft({ remainderMethod: method })}
          />
        ))}
      </View>
      <StatTileRow>
        <AmountTile
          {...getTileProps('cash')}
          label={t('checkout.payment.cashPart')}
          amountCents={cashCents}
        />
        <AmountTile
          {...getTileProps('remainder')}
          label={t(`checkout.payment.remainderPart.${draft.remainderMethod}`)}
          amountCents={totalCents - cashCents}
        />
        <AmountTile
          {...getTileProps('received')}
          label={t('checkout.payment.cashReceived')}
          amountCents={receivedCents}
        />
        <ChangeTile changeCents={receivedCents - Math.max(0, cashCents)} />
      </StatTileRow>
      <Text variant="caption" tone={isOutOfRange && draft.partText ? 'danger' : undefined}>
        {t('checkout.payment.splitHint')}
      </Text>
      <Keypad value={keypadText} fractionDigits={fractionDigits} onChange={typeAmount} />
    </>
  );
}
