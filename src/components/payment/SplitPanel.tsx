import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Keypad, StatTileRow, Text } from '@/components/ui';
import { findPaymentProblem } from '@/domain/payment';
import { useShop } from '@/hooks/useShop';

import { AmountTile, ChangeTile } from './AmountTile';
import { CardReferenceField } from './CardReferenceField';
import type { PaymentForm } from './usePaymentDraft';

const REMAINDER_METHODS = ['card', 'other'] as const;

type SplitField = 'cash' | 'remainder' | 'received';

interface SplitPanelProps {
  form: PaymentForm;
  totalCents: number;
  isOnline: boolean;
}

export function SplitPanel({ form, totalCents, isOnline }: SplitPanelProps): ReactElement {
  const { t } = useTranslation();
  const { fractionDigits } = useShop();
  const { draft, updateDraft, payment, hasCardPart, cashCents, receivedCents } = form;
  const [activeField, setActiveField] = useState<SplitField>('cash');
  const [keypadText, setKeypadText] = useState('');
  const isPartInvalid =
    draft.partText !== '' && findPaymentProblem(totalCents, payment) === 'split_out_of_range';

  const getTileProps = (field: SplitField): Partial<ComponentProps<typeof AmountTile>> => ({
    tone: isPartInvalid && field === draft.typedPart ? 'danger' : 'neutral',
    isCompact: true,
    isSelected: field === activeField,
    onSelect: () => {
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
      {isOnline || hasCardPart ? (
        <View className="flex-row flex-wrap gap-2">
          {REMAINDER_METHODS.map((method) => (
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
      ) : null}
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
        {isPartInvalid ? (
          <View className="min-w-[48%] grow basis-[48%] justify-center">
            <Text role="alert" variant="caption" tone="danger">
              {t('checkout.payment.splitOutOfRange')}
            </Text>
          </View>
        ) : (
          <ChangeTile isCompact changeCents={receivedCents - Math.max(0, cashCents)} />
        )}
      </StatTileRow>
      <Keypad value={keypadText} fractionDigits={fractionDigits} onChange={typeAmount} />
      <Text variant="caption">{t('checkout.payment.splitHint')}</Text>
      {hasCardPart ? <CardReferenceField form={form} /> : null}
    </>
  );
}
