import { sumCents } from './money';

export const PAYMENT_METHODS = ['cash', 'card', 'other'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `split` returns the card or other part of a split payment first, and the remainder in cash. */
export type RefundMethod = PaymentMethod | 'split';

/** An amount broken down by payment method. */
export type PaymentParts = Record<`${PaymentMethod}Cents`, number>;

/** What the customer paid for a line, and therefore what its refund returns. */
export function getNetCents(line: { priceCents: number; discountCents: number }): number {
  return line.priceCents - line.discountCents;
}

export function getPartCents(parts: PaymentParts, method: PaymentMethod): number {
  return parts[`${method}Cents`];
}

function buildParts(getCents: (method: PaymentMethod) => number): PaymentParts {
  return {
    cashCents: getCents('cash'),
    cardCents: getCents('card'),
    otherCents: getCents('other'),
  };
}

export function sumParts(entries: readonly PaymentParts[]): PaymentParts {
  return buildParts((method) => sumCents(entries.map((entry) => getPartCents(entry, method))));
}

/** What was paid with each method and not yet returned with it. Never negative. */
export function calculateUnrefundedParts(
  sale: PaymentParts,
  refunds: readonly PaymentParts[],
): PaymentParts {
  const refundedParts = sumParts(refunds);
  return buildParts((method) =>
    Math.max(0, getPartCents(sale, method) - getPartCents(refundedParts, method)),
  );
}

/** Returns parts that sum to `amountCents`. */
export function allocateRefund(
  amountCents: number,
  method: RefundMethod,
  unrefundedParts: PaymentParts,
): PaymentParts {
  if (method !== 'split') return buildParts((part) => (part === method ? amountCents : 0));
  const cardCents = Math.min(amountCents, unrefundedParts.cardCents);
  const otherCents = Math.min(amountCents - cardCents, unrefundedParts.otherCents);
  return { cashCents: amountCents - cardCents - otherCents, cardCents, otherCents };
}

/** True when a split refund of `amountCents` would have both a cash part and another part. */
export function canSplitRefund(amountCents: number, unrefundedParts: PaymentParts): boolean {
  const { cashCents } = allocateRefund(amountCents, 'split', unrefundedParts);
  return unrefundedParts.cashCents > 0 && cashCents > 0 && cashCents < amountCents;
}

/** The sale's own method. For a split payment, a single part that covers the amount is preferred. */
export function proposeRefundMethod(
  saleMethod: RefundMethod,
  amountCents: number,
  unrefundedParts: PaymentParts,
): RefundMethod {
  if (saleMethod !== 'split') return saleMethod;
  const coveringMethod = (['card', 'other', 'cash'] as const).find(
    (method) => getPartCents(unrefundedParts, method) >= Math.max(1, amountCents),
  );
  return coveringMethod ?? (canSplitRefund(amountCents, unrefundedParts) ? 'split' : 'cash');
}
