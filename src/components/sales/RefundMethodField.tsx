import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, Notice, SegmentedControl } from '@/components/ui';
import { describeParts } from '@/documents/receipt';
import {
  allocateRefund,
  canSplitRefund,
  getPartCents,
  PAYMENT_METHODS,
  type PaymentParts,
  type RefundMethod,
} from '@/domain/refund';
import { useFormatters } from '@/hooks/useFormatters';

interface RefundMethodFieldProps {
  paidParts: PaymentParts;
  unrefundedParts: PaymentParts;
  amountCents: number;
  value: RefundMethod;
  onChange: (method: RefundMethod) => void;
}

export function RefundMethodField({
  paidParts,
  unrefundedParts,
  amountCents,
  value,
  onChange,
}: RefundMethodFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const label = t('sales.refund.method');
  const methods = canSplitRefund(amountCents, unrefundedParts)
    ? [...PAYMENT_METHODS, 'split' as const]
    : PAYMENT_METHODS;
  const paidText = describeParts(paidParts, formatters);
  const refundParts = allocateRefund(amountCents, value, unrefundedParts);
  const excessCents = value === 'split' ? 0 : amountCents - getPartCents(unrefundedParts, value);
  const cardHint = refundParts.cardCents > 0 ? t('sales.refund.cardHint') : undefined;

  return (
    <>
      <Field label={label} hint={paidText && t('sales.refund.paid', { parts: paidText })}>
        <SegmentedControl
          label={label}
          options={methods.map((method) => ({
            value: method,
            label: t(`checkout.methods.${method}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </Field>
      {excessCents > 0 ? (
        <Notice
          tone="warning"
          title={t('sales.refund.otherMethodTitle')}
          message={t('sales.refund.otherMethodMessage', {
            amount: formatters.formatMoney(excessCents),
          })}
        />
      ) : null}
      {value === 'split' ? (
        <Notice
          icon="corner-up-left"
          title={describeParts(refundParts, formatters)}
          message={cardHint}
        />
      ) : null}
      {value === 'card' && cardHint ? <Notice icon="credit-card" title={cardHint} /> : null}
    </>
  );
}
