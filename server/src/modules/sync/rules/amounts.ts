import { rejectInvalid } from '../outcomes.js';

export function sumCents<Entry>(entries: Entry[], getCents: (entry: Entry) => number): number {
  return entries.reduce((sum, entry) => sum + getCents(entry), 0);
}

export function getNetCents(line: { priceCents: number; discountCents: number }): number {
  return line.priceCents - line.discountCents;
}

/** Rejects the change unless the amount in `fieldName` is `expectedCents`. */
export function assertCents(
  fieldName: string,
  actualCents: number,
  expectedCents: number,
  expectedDescription: string,
): void {
  if (actualCents === expectedCents) return;
  rejectInvalid(
    `payload.${fieldName}: ${actualCents} is not ${expectedDescription} (${expectedCents})`,
  );
}

type PaymentParts = Record<'cashCents' | 'cardCents' | 'otherCents', number>;

/** An omitted part is `amountCents` for the part that `method` names, and 0 otherwise. */
export function resolvePaymentParts(
  parts: Partial<PaymentParts>,
  method: 'cash' | 'card' | 'other' | 'split',
  amountCents: number,
): PaymentParts {
  return {
    cashCents: parts.cashCents ?? (method === 'cash' ? amountCents : 0),
    cardCents: parts.cardCents ?? (method === 'card' ? amountCents : 0),
    otherCents: parts.otherCents ?? (method === 'other' ? amountCents : 0),
  };
}
