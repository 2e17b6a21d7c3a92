import type { UnsyncedPayment } from '@/db/queries/unsyncedPayments';
import { joinFacts } from '@/domain/joinFacts';
import type { PaymentList } from '@/session/paymentLists';

import type { DocumentFormatter } from './documentFormatter';

const KIND_KEYS = {
  sale: 'sync.entities.sale',
  refund: 'sync.entities.refund',
  payout: 'sync.entities.payout',
  adjustment: 'sync.entities.consignorAdjustment',
  opening: 'register.kinds.opening',
  in: 'register.kinds.in',
  out: 'register.kinds.out',
} as const;

function formatPayment(
  { kind, subject, amountCents, method, createdAt, lines }: UnsyncedPayment,
  { t, formatMoney, formatDateTime }: DocumentFormatter,
): string {
  const methodName =
    method === 'transfer'
      ? t('payouts.methods.transfer')
      : method && t(`checkout.methods.${method}`);
  return [
    joinFacts(
      t(KIND_KEYS[kind]),
      subject,
      formatDateTime(createdAt),
      methodName,
      formatMoney(amountCents),
    ),
    ...lines.map((line) => `- ${joinFacts(line.title, line.sku, formatMoney(line.amountCents))}`),
  ].join('\n');
}

/** Returns plain text for a message to the shop's owner. */
export function formatPaymentList(
  { shop, memberName, payments }: PaymentList,
  formatter: DocumentFormatter,
): string {
  return [
    formatter.t('auth.paymentList.introduction', { shopName: shop.name, memberName }),
    ...payments.map((payment) => formatPayment(payment, formatter)),
  ].join('\n\n');
}
