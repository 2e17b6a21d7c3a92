import {
  and,
  asc,
  between,
  desc,
  eq,
  getTableColumns,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { DateRange } from '@/domain/period';
import { calculateRegisterTotals } from '@/domain/registerClosing';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { cashMovements, locations, members, refunds, registerClosings, sales } from '../schema';
import type { RegisterClosing } from '../schema';
import { createPage, PAGE_SIZE, type Page } from './page';
import {
  getIdListColumn,
  isUncounted,
  listDayRecords,
  listMovements,
  type MovementEntry,
  type RecordTable,
} from './registerDay';
import { listRefundEntries, listSaleEntries, type HistoryEntry } from './saleHistory';

type IdListName = 'saleIds' | 'refundIds' | 'cashMovementIds';

export interface ClosingSummary extends Omit<RegisterClosing, IdListName> {
  locationName: string | null;
  memberName: string | null;
  saleCount: number;
  lateSaleCount: number;
}

export type ClosingCursor = Pick<RegisterClosing, 'createdAt' | 'id'>;

export interface ClosingDetail {
  closing: ClosingSummary;
  /** The cash in, cash out and payouts that the closing counted. */
  movements: MovementEntry[];
  /** The day's records that the closing does not include. */
  late: {
    recordCount: number;
    /** The newest sales and refunds, at most PAGE_SIZE of each. */
    entries: HistoryEntry[];
    movements: MovementEntry[];
    /** The cash of those made before the count, which was therefore in the drawer. */
    cashCents: number;
  };
}

const {
  saleIds,
  refundIds: _refundIds,
  cashMovementIds,
  ...SUMMARY_COLUMNS
} = getTableColumns(registerClosings);

/**
 * Matches the records of a closing's day that it does not list. That day runs from the opening to
 * the end of its date or the closing, whichever is later, and stops at the next opening.
 * `getField` gives a column of that closing.
 */
function isLateRecord(table: RecordTable, getField: (column: SQLWrapper) => SQLWrapper): SQL {
  const idList = getIdListColumn(table);
  const { locationId, openedAt, createdAt, businessDate } = registerClosings;
  // The shop's date is at most one day ahead of the UTC date. EXCEPT reads the list once per closing,
  // and a correlated NOT IN once per record.
  return sql`${table.id} in (
      select id from ${table}
      where ${table.businessDate}
          between ${getField(businessDate)} and date(${getField(createdAt)}, '+1 day')
        and (${table.businessDate} = ${getField(businessDate)}
          or ${table.createdAt} <= ${getField(createdAt)})
        and ${table.locationId} = ${getField(locationId)}
        and ${table.createdAt} >= ${getField(openedAt)}
      except select value from json_each(${getField(idList)}))
    and ${isUncounted(table, getField(locationId), getField(openedAt))}
    and not exists (select 1 from ${cashMovements} as next_opening
      where next_opening.location_id = ${getField(locationId)} and next_opening.kind = 'opening'
        and next_opening.created_at > ${getField(createdAt)}
        and next_opening.created_at <= ${table.createdAt})`;
}

function listSummaries(
  db: Db,
  condition: SQL | undefined,
  sort: typeof asc,
  limit: number,
): Promise<ClosingSummary[]> {
  return db
    .select({
      ...SUMMARY_COLUMNS,
      locationName: locations.name,
      memberName: members.displayName,
      saleCount: sql<number>`json_array_length(${saleIds})`,
      lateSaleCount: sql<number>`(select count(*) from ${sales}
        where ${isLateRecord(sales, (column) => column)})`,
    })
    .from(registerClosings)
    .leftJoin(locations, eq(locations.id, registerClosings.locationId))
    .leftJoin(members, eq(members.id, registerClosings.memberId))
    .where(condition)
    .orderBy(sort(registerClosings.createdAt), sort(registerClosings.id))
    .limit(limit);
}

/** Newest first. */
export async function listClosings(
  db: Db,
  locationId: string,
  cursor?: ClosingCursor,
): Promise<Page<ClosingSummary, ClosingCursor>> {
  const condition = and(
    eq(registerClosings.locationId, locationId),
    cursor &&
      sql`(${registerClosings.createdAt}, ${registerClosings.id}) < (${cursor.createdAt}, ${cursor.id})`,
  );
  const rows = await listSummaries(db, condition, desc, PAGE_SIZE);
  return createPage(rows, ({ createdAt, id }) => ({ createdAt, id }));
}

/** Every closing of the period, oldest first, for an export. */
export function listClosingsInPeriod(
  db: Db,
  { from, to, locationId }: DateRange & { locationId?: string | null },
): Promise<ClosingSummary[]> {
  const condition = and(
    between(registerClosings.businessDate, from, to),
    locationId ? eq(registerClosings.locationId, locationId) : undefined,
  );
  return listSummaries(db, condition, asc, Number.MAX_SAFE_INTEGER);
}

export async function getClosingDetail(db: Db, closingId: string): Promise<ClosingDetail | null> {
  const hasId = eq(registerClosings.id, closingId);
  const [closing] = await listSummaries(db, hasId, asc, 1);
  if (!closing) return null;

  const getField = (column: SQLWrapper): SQL =>
    sql`(select ${column} from ${registerClosings} where ${hasId})`;
  const isNotOpening = ne(cashMovements.kind, 'opening');
  const late = await listDayRecords(db, (table) =>
    and(isLateRecord(table, getField), table === cashMovements ? isNotOpening : undefined),
  );
  const listIds = (records: { id: string }[]): string[] => records.map(({ id }) => id);
  const [movements, lateSales, lateRefunds] = await Promise.all([
    listMovements(
      db,
      sql`${cashMovements.id} in (select value from json_each(${getField(cashMovementIds)}))
        and ${isNotOpening}`,
    ),
    listSaleEntries(db, inList(sales.id, listIds(late.sales))),
    listRefundEntries(db, inList(refunds.id, listIds(late.refunds))),
  ]);

  const isBeforeCount = ({ createdAt }: { createdAt: string }): boolean =>
    createdAt <= closing.createdAt;
  const lateTotals = calculateRegisterTotals(0, {
    sales: late.sales.filter(isBeforeCount),
    refunds: late.refunds.filter(isBeforeCount),
    movements: late.movements.filter(isBeforeCount),
  });
  return {
    closing,
    movements,
    late: {
      recordCount: late.sales.length + late.refunds.length + late.movements.length,
      entries: [...lateSales, ...lateRefunds],
      movements: late.movements,
      cashCents: lateTotals.expectedCashCents,
    },
  };
}
