import { calculatePercentageOf } from './money';

export function isValidReduction(percentage: number): boolean {
  return percentage > 0 && percentage < 100;
}

/** Rounds the reduction half up, as checkout rounds a discount. */
export function calculateReducedPrice(priceCents: number, percentage: number): number {
  if (!isValidReduction(percentage)) {
    throw new RangeError(`percentage (${percentage}) must be above 0 and below 100`);
  }
  return priceCents - calculatePercentageOf(priceCents, percentage);
}
