import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, Notice, SegmentedControl } from '@/components/ui';
import type { SaleDetail } from '@/db/queries/saleDetail';
import {
  calculateUnrefundedCents,
  getPaidCents,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@/domain/refund';
import { useFormatters } from '@/hooks/useFormatters';

import { joinFacts } from '@/domain/joinFacts';

interface RefundMethodFieldProps extends Pick<SaleDetail, 'sale' | 'refunds'> {
  amountCents: number;
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function RefundMethodField({
  sale,
  refunds,
  amountCents,
  value,
  onChange,
}: RefundMethodFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const label = t('sales.refund.method');
  const unrefundedCents = calculateUnrefundedCents(sale, refunds, value);
  const parts = PAYMENT_METHODS.filter((method) => getPaidCents(sale, method) > 0).map(
    (method) => `${t(`checkout.methods.${method}`)} ${formatMoney(getPaidCents(sale, method))}`,
  );

  return (
    <>
      <Field
        label={label}
        hint={parts.length > 0 ? t('sales.refund.paid', { parts: joinFacts(...parts) }) : undefined}
      >
        <SegmentedControl
          label={label}
          options={PAYMENT_METHODS.map((method) => ({
            value: method,
            label: t(`checkout.methods.${method}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </Field>
      {amountCents > unrefundedCents ? (
        <Notice
          tone="warning"
          title={t('sales.refund.otherMethodTitle')}
          message={t('sales.refund.otherMethodMessage', {
            amount: formatMoney(amountCents - unrefundedCents),
          })}
        />
      ) : null}
      {value === 'card' ? <Notice icon="credit-card" title={t('sales.refund.cardHint')} /> : null}
    </>
  );
}
