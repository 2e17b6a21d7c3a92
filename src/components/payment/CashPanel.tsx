import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Keypad, StatTileRow } from '@/components/ui';
import { suggestCashAmounts } from '@/domain/payment';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';

import { AmountTile, ChangeTile } from './AmountTile';
import type { PaymentForm } from './usePaymentDraft';

export function CashPanel({ form }: { form: PaymentForm }): ReactElement {
  const { t } = useTranslation();
  const { fractionDigits } = useShop();
  const { formatWholeMoney, formatMoneyInput } = useFormatters();
  const { draft, updateDraft, cashCents, receivedCents } = form;
  // After a suggestion is chosen, the next key starts a new amount.
  const [isTyping, setIsTyping] = useState(false);
  const chooseAmount = (receivedText: string): void => {
    setIsTyping(false);
    updateDraft({ receivedText });
  };
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          isStretched
          role="radio"
          label={t('checkout.payment.exact')}
          isSelected={receivedCents === cashCents}
          onPress={() => chooseAmount('')}
        />
        {suggestCashAmounts(cashCents, fractionDigits).map((amountCents) => (
          <Chip
            key={amountCents}
            isStretched
            role="radio"
            label={formatWholeMoney(amountCents)}
            isSelected={receivedCents === amountCents}
            onPress={() => chooseAmount(formatMoneyInput(amountCents))}
          />
        ))}
      </View>
      <StatTileRow>
        <AmountTile label={t('checkout.payment.received')} amountCents={receivedCents} />
        <ChangeTile changeCents={receivedCents - cashCents} />
      </StatTileRow>
      <Keypad
        value={isTyping ? draft.receivedText : ''}
        fractionDigits={fractionDigits}
        onChange={(receivedText) => {
          setIsTyping(true);
          updateDraft({ receivedText });
        }}
      />
    </>
  );
}
