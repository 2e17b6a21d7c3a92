import { and, asc, desc, eq, gt, gte, type SQL } from 'drizzle-orm';

import type { PlainDate } from '@/domain/period';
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

/** What a location recorded on one date while its day was closed. */
export interface UncountedRecords {
  saleCount: number;
  firstCreatedAt: string;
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

/** Covers `businessDate` since the last close. Resolves to null when that holds no sale. */
export async function findUncountedRecords(
  db: Db,
  locationId: string,
  businessDate: PlainDate,
): Promise<UncountedRecords | null> {
  const lastClosing = await findLastClosing(db, locationId);
  const records = await listDayRecords(db, (table) =>
    and(
      eq(table.locationId, locationId),
      eq(table.businessDate, businessDate),
      lastClosing ? gt(table.createdAt, lastClosing.createdAt) : undefined,
    ),
  );
  if (records.sales.length === 0) return null;
  const firstCreatedAt = [...records.sales, ...records.refunds, ...records.movements]
    .map(({ createdAt }) => createdAt)
    .reduce((earliest, createdAt) => (createdAt < earliest ? createdAt : earliest));
  return { saleCount: records.sales.length, firstCreatedAt };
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
  const records = await listDayRecords(db, (table) =>
    and(
      eq(table.locationId, locationId),
      gte(table.businessDate, opening.businessDate),
      gte(table.createdAt, opening.createdAt),
    ),
  );
  return { ...records, opening, totals: calculateRegisterTotals(opening.amountCents, records) };
}
