import { and, between, count, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { sumCents } from '@/domain/money';
import { listDates, type DateRange, type PlainDate } from '@/domain/period';

import type { Db } from '../localDatabase';
import { refundLines, refunds, sales, type Refund } from '../schema';

export interface RevenueFilter extends DateRange {
  locationId?: string | null;
  /** Counts only the part of each sale that was paid, and the refunds made, with this method. */
  method?: Refund['method'] | null;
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

/** A refund's amount without its voided lines, for a select from `refunds`. */
export const countedRefundCents = sql<number>`(select coalesce(sum(amount_cents), 0)
  from ${refundLines} where refund_id = ${refunds}.id and ${isCountedRefundLine})`;

const SALE_PART_COLUMNS = {
  cash: sales.cashCents,
  card: sales.cardCents,
  other: sales.otherCents,
};

/** Like drizzle's `sum`, but a number, and 0 for no rows. */
export function sumColumn(column: SQLiteColumn | SQL): SQL<number> {
  return sql<number>`coalesce(sum(${column}), 0)`;
}

/** Matches the sales paid wholly or partly with `method`. */
export function isPaidWith(method: Refund['method']): SQL {
  return sql`(${sales.method} = ${method} or ${SALE_PART_COLUMNS[method]} > 0)`;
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
        salesCents: sumColumn(method ? SALE_PART_COLUMNS[method] : sales.totalCents),
      })
      .from(sales)
      .where(and(matchRecords(sales, filter), method ? isPaidWith(method) : undefined))
      .groupBy(sales.businessDate),
    db
      .select({
        businessDate: refunds.businessDate,
        refundsCents: sumColumn(refundLines.amountCents),
      })
      .from(refunds)
      .innerJoin(refundLines, and(eq(refundLines.refundId, refunds.id), isCountedRefundLine))
      .where(and(matchRecords(refunds, filter), method ? eq(refunds.method, method) : undefined))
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
