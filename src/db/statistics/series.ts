import { and, eq } from 'drizzle-orm';

import { addPlainDays, getBusinessHour, type DateRange, type PlainDate } from '@/domain/period';
import { shiftPeriod, type ReportPeriod } from '@/domain/reportPeriod';

import type { Db } from '../localDatabase';
import { matchScope, type ReportScope } from '../queries/lineFigures';
import {
  isCountedRefundLine,
  listDailyRevenue,
  sumRevenue,
  type DailyRevenue,
  type RevenueTotals,
} from '../queries/revenue';
import { refundLines, refunds, sales } from '../schema';

/** A longer custom period is drawn by month. */
const MAX_DAILY_POINT_COUNT = 100;
const HOURS_PER_DAY = 24;
/** A day's chart always spans these hours, and any others that had a sale or refund. */
const USUAL_HOURS = { first: 9, last: 19 };

export interface SeriesPoint extends DateRange {
  /** In the shop's zone; only in a series by hour. */
  hour?: number;
  totals: RevenueTotals;
  /** Null where the previous period is shorter. */
  previousRevenueCents: number | null;
}

export interface RevenueSeries {
  unit: 'hour' | 'day' | 'month';
  points: SeriesPoint[];
}

async function listHourlyRevenue(
  db: Db,
  scope: ReportScope,
  timeZone: string,
): Promise<RevenueTotals[]> {
  const [saleRows, refundRows] = await Promise.all([
    db
      .select({ createdAt: sales.createdAt, cents: sales.totalCents })
      .from(sales)
      .where(matchScope(sales, scope)),
    db
      .select({ createdAt: refunds.createdAt, cents: refundLines.amountCents })
      .from(refunds)
      .innerJoin(refundLines, and(eq(refundLines.refundId, refunds.id), isCountedRefundLine))
      .where(matchScope(refunds, scope)),
  ]);
  const entriesByHour = Array.from({ length: HOURS_PER_DAY }, (): RevenueTotals[] => []);
  const addEntry = (createdAt: string, entry: RevenueTotals): void => {
    entriesByHour[getBusinessHour(new Date(createdAt), timeZone)]?.push(entry);
  };
  for (const { createdAt, cents } of saleRows) {
    addEntry(createdAt, { saleCount: 1, salesCents: cents, refundsCents: 0, revenueCents: cents });
  }
  for (const { createdAt, cents } of refundRows) {
    addEntry(createdAt, { saleCount: 0, salesCents: 0, refundsCents: cents, revenueCents: -cents });
  }
  return entriesByHour.map(sumRevenue);
}

function buildHourlyPoints(
  date: PlainDate,
  hours: RevenueTotals[],
  previousHours: RevenueTotals[],
): SeriesPoint[] {
  const activeHours = [hours, previousHours].flatMap((entries) =>
    entries.flatMap((entry, hour) => (entry.saleCount > 0 || entry.refundsCents > 0 ? [hour] : [])),
  );
  return hours
    .map((totals, hour) => ({
      from: date,
      to: date,
      hour,
      totals,
      previousRevenueCents: previousHours[hour]?.revenueCents ?? null,
    }))
    .slice(
      Math.min(USUAL_HOURS.first, ...activeHours),
      Math.max(USUAL_HOURS.last, ...activeHours) + 1,
    );
}

/** Returns `[start, end)` for each run of days whose dates share their first `prefixLength` characters. */
function listRuns(days: DailyRevenue[], prefixLength: number): [number, number][] {
  const getPrefix = (index: number): string | undefined =>
    days[index]?.businessDate.slice(0, prefixLength);
  const starts = [...days.keys()].filter((index) => getPrefix(index) !== getPrefix(index - 1));
  return starts.map((start, index) => [start, starts[index + 1] ?? days.length]);
}

/** Reads the revenue of `period`, with that of the whole previous period beside each point. */
export async function getRevenueSeries(
  db: Db,
  period: ReportPeriod,
  { locationId, timeZone }: { locationId: string | null; timeZone: string },
): Promise<RevenueSeries> {
  const scope = { ...period, locationId };
  const previousScope = { ...shiftPeriod(period, -1), locationId };
  if (period.from === period.to) {
    const hours = await listHourlyRevenue(db, scope, timeZone);
    const previousHours = await listHourlyRevenue(db, previousScope, timeZone);
    return { unit: 'hour', points: buildHourlyPoints(period.from, hours, previousHours) };
  }

  const days = await listDailyRevenue(db, scope);
  const previousDays = await listDailyRevenue(db, previousScope);
  const unit = days.length > MAX_DAILY_POINT_COUNT ? 'month' : 'day';
  const prefixLength = (unit === 'month' ? 'YYYY-MM' : 'YYYY-MM-DD').length;
  const runs = listRuns(days, prefixLength);
  // Years pair by calendar month, and other periods by the number of days since their start.
  const previousRuns = period.kind === 'year' ? listRuns(previousDays, prefixLength) : runs;
  const points = runs.map(([start, end], index) => {
    const previousEntries = previousDays.slice(...(previousRuns[index] ?? [0, 0]));
    return {
      from: addPlainDays(period.from, start),
      to: addPlainDays(period.from, end - 1),
      totals: sumRevenue(days.slice(start, end)),
      previousRevenueCents:
        previousEntries.length > 0 ? sumRevenue(previousEntries).revenueCents : null,
    };
  });
  return { unit, points };
}
