import { scaleAmount } from './money';
import { addPlainDays, EARLIEST_DATE, LATEST_DATE, type DateRange, type PlainDate } from './period';

export const RANKING_DIMENSIONS = ['category', 'consignor', 'brand'] as const;

export type RankingDimension = (typeof RANKING_DIMENSIONS)[number];

export const RANKING_LENGTH = 10;

/** Days since intake; both ends are inclusive. */
export interface AgeBand {
  minDays: number;
  maxDays: number | null;
}

export const AGE_BANDS: readonly [AgeBand, ...AgeBand[]] = [
  { minDays: 0, maxDays: 30 },
  { minDays: 31, maxDays: 60 },
  { minDays: 61, maxDays: 90 },
  { minDays: 91, maxDays: 180 },
  { minDays: 181, maxDays: null },
];

/** The first band also takes intake dates after `today`, so that the bands cover all stock. */
export function getIntakeRange({ minDays, maxDays }: AgeBand, today: PlainDate): DateRange {
  return {
    from: maxDays === null ? EARLIEST_DATE : addPlainDays(today, -maxDays),
    to: minDays === 0 ? LATEST_DATE : addPlainDays(today, -minDays),
  };
}

/** Null without a sale. `salesCents` is the amount before refunds. */
export function calculateAverageBasket(totals: {
  salesCents: number;
  saleCount: number;
}): number | null {
  return totals.saleCount === 0 ? null : scaleAmount(totals.salesCents, 1, totals.saleCount);
}

/** A percentage; null when there was nothing to sell. */
export function calculateSellThroughPct(soldCount: number, endStockCount: number): number | null {
  const offeredCount = soldCount + endStockCount;
  return offeredCount === 0 ? null : (100 * soldCount) / offeredCount;
}

/** A whole percentage; null unless `previousCents` is positive. */
export function calculateChangePct(currentCents: number, previousCents: number): number | null {
  return previousCents > 0 ? scaleAmount(currentCents - previousCents, 100, previousCents) : null;
}
