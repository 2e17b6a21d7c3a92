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
