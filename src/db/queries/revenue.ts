import { and, between, count, eq, lte, sql, type SQL } from 'drizzle-orm';

import { sumCents } from '@/domain/money';
import { listDates, type DateRange, type PlainDate } from '@/domain/period';
import type { PaymentMethod, PaymentParts } from '@/domain/refund';

import type { Db } from '../localDatabase';
import { refundLines, refunds, sales } from '../schema';
import { sumColumn } from '../sumColumn';

export interface RevenueFilter extends DateRange {
  locationId?: string | null;
  /** Counts only the part of each sale and refund that was paid with this method. */
  method?: PaymentMethod | null;
  /** Leaves out records created after this ISO instant. */
  createdUntil?: string;
}

export interface RevenueTotals {
  saleCount: number;
  /** Before refunds. */
  salesCents: number;
  /** Refunds made in the period, whenever their sales were. */
  refundsCents: number;
  revenueCents: number;
}

export interface DailyRevenue extends RevenueTotals {
  businessDate: PlainDate;
}

export const REVENUE_TABLES = [sales, refunds, refundLines];

/** Matches the refund lines that count in cash and revenue. */
export const isCountedRefundLine = sql`${refundLines.conflictStatus} is not 'voided'`;

/** Sums a column over a refund's lines that are not voided, for a select from `refunds`. */
function sumCountedLines(columnName: 'amountCents' | keyof PaymentParts): SQL<number> {
  const total = sumColumn(refundLines[columnName]);
  return sql<number>`(select ${total} from ${refundLines}
    where refund_id = ${refunds}.id and ${isCountedRefundLine})`;
}

export const countedRefundCents = sumCountedLines('amountCents');

export const countedRefundParts = {
  cashCents: sumCountedLines('cashCents'),
  cardCents: sumCountedLines('cardCents'),
  otherCents: sumCountedLines('otherCents'),
};

/** Matches the sales paid wholly or partly with `method`. */
export function isPaidWith(method: PaymentMethod): SQL {
  return sql`(${sales.method} = ${method} or ${sales[`${method}Cents`]} > 0)`;
}

/** Matches the refunds paid wholly or partly with `method`. */
export function isRefundedWith(method: PaymentMethod): SQL {
  return sql`(${refunds.method} = ${method} or ${sumCountedLines(`${method}Cents`)} > 0)`;
}

function matchRecords(
  table: typeof sales | typeof refunds,
  { from, to, locationId, createdUntil }: RevenueFilter,
): SQL | undefined {
  return and(
    between(table.businessDate, from, to),
    locationId ? eq(table.locationId, locationId) : undefined,
    createdUntil ? lte(table.createdAt, createdUntil) : undefined,
  );
}

/** Returns one entry for every date of the range, in ascending order. */
export async function listDailyRevenue(db: Db, filter: RevenueFilter): Promise<DailyRevenue[]> {
  const { method } = filter;
  const [saleRows, refundRows] = await Promise.all([
    db
      .select({
        businessDate: sales.businessDate,
        saleCount: count(),
        salesCents: sumColumn(method ? sales[`${method}Cents`] : sales.totalCents),
      })
      .from(sales)
      .where(and(matchRecords(sales, filter), method ? isPaidWith(method) : undefined))
      .groupBy(sales.businessDate),
    db
      .select({
        businessDate: refunds.businessDate,
        refundsCents: sumColumn(refundLines[method ? (`${method}Cents` as const) : 'amountCents']),
      })
      .from(refunds)
      .innerJoin(refundLines, and(eq(refundLines.refundId, refunds.id), isCountedRefundLine))
      .where(matchRecords(refunds, filter))
      .groupBy(refunds.businessDate),
  ]);
  const salesByDate = new Map(saleRows.map((row) => [row.businessDate, row]));
  const refundsByDate = new Map(refundRows.map((row) => [row.businessDate, row.refundsCents]));

  return listDates(filter).map((businessDate) => {
    const { saleCount = 0, salesCents = 0 } = salesByDate.get(businessDate) ?? {};
    const refundsCents = refundsByDate.get(businessDate) ?? 0;
    const revenueCents = salesCents - refundsCents;
    return { businessDate, saleCount, salesCents, refundsCents, revenueCents };
  });
}

export function sumRevenue(entries: readonly RevenueTotals[]): RevenueTotals {
  const sumField = (name: keyof RevenueTotals): number =>
    sumCents(entries.map((entry) => entry[name]));
  return {
    saleCount: sumField('saleCount'),
    salesCents: sumField('salesCents'),
    refundsCents: sumField('refundsCents'),
    revenueCents: sumField('revenueCents'),
  };
}

export async function getRevenueTotals(db: Db, filter: RevenueFilter): Promise<RevenueTotals> {
  return sumRevenue(await listDailyRevenue(db, filter));
}
