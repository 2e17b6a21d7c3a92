import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Notice, SegmentedControl, Text, TextField } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useFormatters } from '@/hooks/useFormatters';

import { CashPanel } from './CashPanel';
import { SplitPanel } from './SplitPanel';
import type { PaymentForm } from './usePaymentDraft';

const METHODS = ['cash', 'card', 'other', 'split'] as const;

interface PaymentEntryProps {
  form: PaymentForm;
  totalCents: number;
  isOnline: boolean;
}

/** The choice of method, and what that method asks for. */
export function PaymentEntry({ form, totalCents, isOnline }: PaymentEntryProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(totalCents);
  const { draft, updateDraft } = form;
  return (
    <>
      <SegmentedControl
        label={t('checkout.payment.method')}
        options={METHODS.map((value) => ({
          value,
          label: t(`checkout.methods.${value}`),
          isDisabled: value === 'card' && !isOnline,
        }))}
        value={draft.method}
        onChange={(method) => {
          if (method === draft.method) return;
          const remainderMethod = isOnline ? 'card' : 'other';
          updateDraft({
            method,
            remainderMethod,
            receivedText: '',
            partText: '',
            typedPart: 'cash',
          });
        }}
      />
      {isOnline ? null : (
        <Text variant="caption" tone="warning" className="-my-1.5">
          {t('checkout.payment.cardOffline')}
        </Text>
      )}
      {draft.method === 'cash' ? <CashPanel form={form} /> : null}
      {draft.method === 'split' ? (
        <SplitPanel form={form} totalCents={totalCents} isOnline={isOnline} />
      ) : null}
      {draft.method === 'card' ? (
        <>
          <Notice
            icon="credit-card"
            title={t('checkout.payment.cardTitle', { amount })}
            message={t('checkout.payment.cardMessage')}
          />
          <TextField
            label={t('checkout.payment.cardReference')}
            placeholder={t('common.fields.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={LIMITS.maxNameLength}
            value={draft.cardPaymentRef}
            onChangeText={(cardPaymentRef) => updateDraft({ cardPaymentRef })}
            onSubmit={() => Keyboard.dismiss()}
          />
        </>
      ) : null}
      {draft.method === 'other' ? (
        <Notice
          icon="gift"
          title={t('checkout.payment.otherTitle', { amount })}
          message={t('checkout.payment.otherMessage')}
        />
      ) : null}
    </>
  );
}
