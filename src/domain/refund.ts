export const PAYMENT_METHODS = ['cash', 'card', 'other'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

interface PaidSale {
  method: PaymentMethod | 'split';
  cashCents: number;
  cardCents: number;
  otherCents: number;
}

interface CountedRefund {
  method: PaymentMethod;
  countedCents: number;
}

/** What the customer paid for a line, and therefore what its refund returns. */
export function getNetCents(line: { priceCents: number; discountCents: number }): number {
  return line.priceCents - line.discountCents;
}

export function getPaidCents(sale: PaidSale, method: PaymentMethod): number {
  return sale[`${method}Cents`];
}

/** What was paid with `method` and not yet returned with it. Never negative. */
export function calculateUnrefundedCents(
  sale: PaidSale,
  refunds: readonly CountedRefund[],
  method: PaymentMethod,
): number {
  const remainingCents = refunds
    .filter((refund) => refund.method === method)
    .reduce((cents, refund) => cents - refund.countedCents, getPaidCents(sale, method));
  return Math.max(0, remainingCents);
}

/** The sale's own method or, for a split payment, the one with the most left to refund. */
export function proposeRefundMethod(
  sale: PaidSale,
  refunds: readonly CountedRefund[],
): PaymentMethod {
  if (sale.method !== 'split') return sale.method;
  return PAYMENT_METHODS.reduce((best, method) =>
    calculateUnrefundedCents(sale, refunds, method) > calculateUnrefundedCents(sale, refunds, best)
      ? method
      : best,
  );
}
