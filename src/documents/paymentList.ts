import type { UnsyncedPayment } from '@/db/queries/unsyncedPayments';
import { joinFacts } from '@/domain/joinFacts';
import type { PaymentList } from '@/session/paymentLists';

import type { DocumentFormatter } from './documentFormatter';
import { describeParts } from './receipt';

const KIND_KEYS = {
  sale: 'sync.entities.sale',
  refund: 'sync.entities.refund',
  payout: 'sync.entities.payout',
  adjustment: 'sync.entities.consignorAdjustment',
  opening: 'register.kinds.opening',
  in: 'register.kinds.in',
  out: 'register.kinds.out',
} as const;

function describeMethod(
  { method, parts }: UnsyncedPayment,
  formatter: DocumentFormatter,
): string | null {
  if (method === 'split' && parts) return describeParts(parts, formatter);
  if (method === 'transfer') return formatter.t('payouts.methods.transfer');
  return method && formatter.t(`checkout.methods.${method}`);
}

function formatPayment(payment: UnsyncedPayment, formatter: DocumentFormatter): string {
  const { kind, subject, amountCents, createdAt, lines } = payment;
  const { t, formatMoney, formatDateTime } = formatter;
  return [
    joinFacts(
      t(KIND_KEYS[kind]),
      subject,
      formatDateTime(createdAt),
      describeMethod(payment, formatter),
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
