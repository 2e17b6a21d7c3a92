import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';
import type { PaymentParts } from '@/domain/refund';

import type { Db } from '../localDatabase';
import { members, refundLines, refunds, saleLines, sales, type Refund, type Sale } from '../schema';
import { createPage, PAGE_SIZE, type Page } from './page';
import {
  countedRefundCents,
  countedRefundParts,
  isCountedRefundLine,
  isPaidWith,
  isRefundedWith,
  listDailyRevenue,
  type DailyRevenue,
} from './revenue';
import { matchSaleSearch } from './saleSearch';

export interface HistoryFilter {
  searchText?: string;
  period?: DateRange | null;
  locationId?: string | null;
  /** A split sale matches `split` and each method that paid a part of it. */
  method?: Sale['method'] | null;
}

export type HistoryCursor = Pick<Sale, 'businessDate' | 'createdAt' | 'id'>;

interface EntryBase extends HistoryCursor {
  sale: Sale;
  /** The title of the first line. */
  title: string;
  lineCount: number;
  memberName: string;
  hasConflict: boolean;
}

export interface SaleEntry extends EntryBase {
  kind: 'sale';
}

export interface RefundEntry extends EntryBase, PaymentParts {
  kind: 'refund';
  method: Refund['method'];
  /** Like the payment parts, without voided lines. */
  amountCents: number;
  isVoided: boolean;
}

export type HistoryEntry = SaleEntry | RefundEntry;

/** `dayTotals` covers the entry's whole business date. It is missing for a search. */
export type HistoryRow = HistoryEntry & { dayTotals?: DailyRevenue };

export const HISTORY_TABLES = [sales, saleLines, refunds, refundLines, members];

const MEMBER_NAME = sql<string>`coalesce(${members.displayName}, '')`;

/** Lists the sales that match `condition`, newest first. */
export async function listSaleEntries(
  db: Db,
  condition: SQL | undefined,
  limit = PAGE_SIZE,
): Promise<SaleEntry[]> {
  const ownLines = sql`from ${saleLines} where ${saleLines.saleId} = ${sales.id}`;
  // Selecting the page first keeps the subqueries from running for every search hit.
  const pageIds = db
    .select({ id: sales.id })
    .from(sales)
    .where(condition)
    .orderBy(desc(sales.businessDate), desc(sales.createdAt), desc(sales.id))
    .limit(limit);
  const rows = await db
    .select({
      sale: sales,
      memberName: MEMBER_NAME,
      title: sql<string>`coalesce((select title_snapshot ${ownLines} order by line_index), '')`,
      lineCount: sql<number>`(select count(*) ${ownLines})`,
      hasConflict: sql`(select max(conflict_status = 'open') ${ownLines})`.mapWith(Boolean),
    })
    .from(sales)
    .leftJoin(members, eq(members.id, sales.memberId))
    .where(sql`${sales.id} in ${pageIds}`);
  return rows
    .map((row): SaleEntry => ({ ...row, ...getCursor(row.sale), kind: 'sale' }))
    .sort(compareNewestFirst);
}

/** Lists the refunds that match `condition`, newest first. It may also refer to `sales`. */
export async function listRefundEntries(
  db: Db,
  condition: SQL | undefined,
): Promise<RefundEntry[]> {
  const ownLines = sql`from ${refundLines} where ${refundLines.refundId} = ${refunds.id}`;
  const rows = await db
    .select({
      id: refunds.id,
      businessDate: refunds.businessDate,
      createdAt: refunds.createdAt,
      method: refunds.method,
      sale: sales,
      memberName: MEMBER_NAME,
      title: sql<string>`coalesce((select title_snapshot from ${saleLines}
        where ${saleLines.id} in (select sale_line_id ${ownLines}) order by line_index), '')`,
      lineCount: sql<number>`(select count(*) ${ownLines})`,
      amountCents: countedRefundCents,
      ...countedRefundParts,
      isVoided: sql`not exists (select 1 ${ownLines} and ${isCountedRefundLine})`.mapWith(Boolean),
      hasConflict: sql`(select max(conflict_status = 'open') ${ownLines})`.mapWith(Boolean),
    })
    .from(refunds)
    .innerJoin(sales, eq(sales.id, refunds.saleId))
    .leftJoin(members, eq(members.id, refunds.memberId))
    .where(condition)
    .orderBy(desc(refunds.businessDate), desc(refunds.createdAt), desc(refunds.id))
    .limit(PAGE_SIZE);
  return rows.map((row) => ({ ...row, kind: 'refund' }));
}

function getCursor({ businessDate, createdAt, id }: HistoryCursor): HistoryCursor {
  return { businessDate, createdAt, id };
}

function compareNewestFirst(first: HistoryCursor, second: HistoryCursor): number {
  const getKey = (entry: HistoryCursor): string => entry.businessDate + entry.createdAt + entry.id;
  return getKey(first) < getKey(second) ? 1 : -1;
}

function matchRecords(
  table: typeof sales | typeof refunds,
  { period, locationId }: HistoryFilter,
  cursor?: HistoryCursor,
): SQL | undefined {
  return and(
    period ? between(table.businessDate, period.from, period.to) : undefined,
    locationId ? eq(table.locationId, locationId) : undefined,
    cursor &&
      sql`(${table.businessDate}, ${table.createdAt}, ${table.id})
        < (${cursor.businessDate}, ${cursor.createdAt}, ${cursor.id})`,
  );
}

/** Lists sales and refunds, newest first. A search or the `split` filter lists only sales. */
export async function listHistory(
  db: Db,
  filter: HistoryFilter,
  cursor?: HistoryCursor,
): Promise<Page<HistoryRow, HistoryCursor>> {
  const { method, locationId } = filter;
  const search = await matchSaleSearch(db, filter.searchText ?? '');
  const matchesMethod =
    method === 'split' ? eq(sales.method, method) : method && isPaidWith(method);
  const saleEntries = await listSaleEntries(
    db,
    and(matchRecords(sales, filter, cursor), matchesMethod ?? undefined, search),
  );
  if (search || method === 'split') return createPage(saleEntries, getCursor);

  const refundEntries = await listRefundEntries(
    db,
    and(matchRecords(refunds, filter, cursor), method ? isRefundedWith(method) : undefined),
  );
  const entries = [...saleEntries, ...refundEntries].sort(compareNewestFirst).slice(0, PAGE_SIZE);
  const to = entries[0]?.businessDate;
  const from = entries.at(-1)?.businessDate;
  const days = from && to ? await listDailyRevenue(db, { from, to, locationId, method }) : [];
  const totalsByDate = new Map(days.map((day) => [day.businessDate, day]));
  return createPage(
    entries.map((entry) => ({ ...entry, dayTotals: totalsByDate.get(entry.businessDate) })),
    getCursor,
  );
}
