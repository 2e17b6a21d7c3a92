import { and, asc, desc, eq, gt, gte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { getBusinessDateStart, type PlainDate } from '@/domain/period';
import {
  calculateRegisterTotals,
  type RegisterRecords,
  type RegisterTotals,
} from '@/domain/registerClosing';

import type { Db } from '../localDatabase';
import { cashMovements, members, refundLines, refunds, registerClosings, sales } from '../schema';
import type { CashMovement, RegisterClosing } from '../schema';
import { countedRefundParts } from './revenue';

export type RecordTable = typeof sales | typeof refunds | typeof cashMovements;

export type MovementEntry = CashMovement & { memberName: string | null };

type Identified<Rows extends readonly unknown[]> = (Rows[number] & {
  id: string;
  createdAt: string;
})[];

export interface DayRecords extends RegisterRecords {
  sales: Identified<RegisterRecords['sales']>;
  refunds: Identified<RegisterRecords['refunds']>;
  /** Oldest first. */
  movements: MovementEntry[];
}

export interface OpenDay extends DayRecords {
  opening: CashMovement;
  totals: RegisterTotals;
}

interface LocationDate {
  locationId: string;
  businessDate: PlainDate;
  timeZone: string;
}

export const REGISTER_TABLES = [
  sales,
  refunds,
  refundLines,
  cashMovements,
  registerClosings,
  members,
];

export async function listMovements(db: Db, condition: SQL | undefined): Promise<MovementEntry[]> {
  const rows = await db
    .select({ movement: cashMovements, memberName: members.displayName })
    .from(cashMovements)
    .leftJoin(members, eq(members.id, cashMovements.memberId))
    .where(condition)
    .orderBy(asc(cashMovements.createdAt));
  return rows.map(({ movement, memberName }) => ({ ...movement, memberName }));
}

/** Reads the rows of each table that `getCondition` matches. */
export async function listDayRecords(
  db: Db,
  getCondition: (table: RecordTable) => SQL | undefined,
): Promise<DayRecords> {
  const { id, createdAt, cashCents, cardCents, otherCents } = sales;
  const [saleRows, refundRows, movements] = await Promise.all([
    db
      .select({ id, createdAt, cashCents, cardCents, otherCents })
      .from(sales)
      .where(getCondition(sales)),
    db
      .select({
        id: refunds.id,
        createdAt: refunds.createdAt,
        ...countedRefundParts,
      })
      .from(refunds)
      .where(getCondition(refunds)),
    listMovements(db, getCondition(cashMovements)),
  ]);
  return { sales: saleRows, refunds: refundRows, movements };
}

export async function findLastClosing(
  db: Db,
  locationId: string,
): Promise<Pick<RegisterClosing, 'createdAt' | 'businessDate'> | null> {
  const closing = await db
    .select({ createdAt: registerClosings.createdAt, businessDate: registerClosings.businessDate })
    .from(registerClosings)
    .where(eq(registerClosings.locationId, locationId))
    .orderBy(desc(registerClosings.createdAt))
    .limit(1)
    .get();
  return closing ?? null;
}

export function getIdListColumn(table: RecordTable): SQLiteColumn {
  const { saleIds, refundIds, cashMovementIds } = registerClosings;
  return table === sales ? saleIds : table === refunds ? refundIds : cashMovementIds;
}

/**
 * Matches the records that no closing of the week up to `instant` lists. Time alone cannot exclude
 * them: a device whose clock is ahead dates a record after the closing that counts it.
 */
export function isUncounted(
  table: RecordTable,
  locationId: string | SQLWrapper,
  instant: string | SQLWrapper,
): SQL {
  const idListName = sql.identifier(toSnakeCase(getIdListColumn(table).name));
  return sql`${table.id} not in (
    select value from ${registerClosings} as earlier, json_each(earlier.${idListName})
    where earlier.location_id = ${locationId}
      and earlier.created_at >= date(${instant}, '-7 days') and earlier.created_at < ${instant})`;
}

/** The start of `businessDate`, or the instant after the location's last closing if that is later. */
export async function getEarliestOpeningTime(
  db: Db,
  { locationId, businessDate, timeZone }: LocationDate,
): Promise<string> {
  const lastClosing = await findLastClosing(db, locationId);
  const startMs = getBusinessDateStart(businessDate, timeZone).getTime();
  const afterClosingMs = lastClosing ? Date.parse(lastClosing.createdAt) + 1 : startMs;
  return new Date(Math.max(startMs, afterClosingMs)).toISOString();
}

function isOfOpenDay(
  table: RecordTable,
  opening: Pick<CashMovement, 'locationId' | 'businessDate' | 'createdAt'>,
): SQL | undefined {
  return and(
    eq(table.locationId, opening.locationId),
    gte(table.businessDate, opening.businessDate),
    gte(table.createdAt, opening.createdAt),
    isUncounted(table, opening.locationId, opening.createdAt),
  );
}

/** Counts the sales that an opening at `getEarliestOpeningTime` would cover. */
export async function countUncountedSales(db: Db, locationDate: LocationDate): Promise<number> {
  const createdAt = await getEarliestOpeningTime(db, locationDate);
  return db.$count(sales, isOfOpenDay(sales, { ...locationDate, createdAt }));
}

/**
 * The first opening since the location's last closing; null while the day is closed. When two
 * devices opened the day offline, both counted the same drawer, so the later count is ignored.
 */
export async function findOpening(db: Db, locationId: string): Promise<CashMovement | null> {
  const lastClosing = await findLastClosing(db, locationId);
  const opening = await db
    .select()
    .from(cashMovements)
    .where(
      and(
        eq(cashMovements.locationId, locationId),
        eq(cashMovements.kind, 'opening'),
        lastClosing ? gt(cashMovements.createdAt, lastClosing.createdAt) : undefined,
      ),
    )
    .orderBy(asc(cashMovements.createdAt))
    .limit(1)
    .get();
  return opening ?? null;
}

/** Covers what happened since the opening: cash taken before it is part of the opening count. */
export async function findOpenDay(db: Db, locationId: string): Promise<OpenDay | null> {
  const opening = await findOpening(db, locationId);
  if (!opening) return null;
  const records = await listDayRecords(db, (table) => isOfOpenDay(table, opening));
  return { ...records, opening, totals: calculateRegisterTotals(opening.amountCents, records) };
}
