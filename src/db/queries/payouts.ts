import { and, desc, eq, isNotNull, ne, not, sql } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import {
  consignorAdjustments,
  consignorBalances,
  consignors,
  payouts,
  type Payout,
} from '../schema';
import { sumColumn } from '../sumColumn';
import { createPage, PAGE_SIZE, type Page } from './page';

export const PAYOUT_TABLES = [payouts, consignorAdjustments];

/** Whether the `payouts` row of the enclosing query is voided. */
export const isVoided = sql<boolean>`exists (
  select 1 from ${consignorAdjustments} where payout_id = ${payouts}.id and deleted_at is null
)`.mapWith(Boolean);

/**
 * Whether the `payouts` row repeats a payout that still stands, and the owner has not decided.
 * The server points every repetition to the first payout.
 */
export const isOpenDuplicate = sql<boolean>`(
  ${payouts}.duplicate_of_payout_id is not null
  and not ${payouts}.duplicate_dismissed
  and not ${isVoided}
  and exists (
    select 1 from ${payouts} as other
    where other.consignor_id = ${payouts}.consignor_id
      and (
        other.id = ${payouts}.duplicate_of_payout_id
        or (
          other.duplicate_of_payout_id = ${payouts}.duplicate_of_payout_id
          and (other.created_at, other.id) < (${payouts}.created_at, ${payouts}.id)
        )
      )
      and not exists (
        select 1 from ${consignorAdjustments} where payout_id = other.id and deleted_at is null
      )
  )
)`.mapWith(Boolean);

export interface PayoutSummary extends Pick<
  Payout,
  'id' | 'amountCents' | 'method' | 'businessDate' | 'periodFrom' | 'periodTo' | 'createdAt'
> {
  consignorName: string;
  isVoided: boolean;
  isOpenDuplicate: boolean;
}

export interface ConsignorBalance {
  consignorId: string;
  name: string;
  iban: string | null;
  balanceCents: number;
}

export const PAYOUT_SUMMARY_COLUMNS = {
  id: payouts.id,
  amountCents: payouts.amountCents,
  method: payouts.method,
  businessDate: payouts.businessDate,
  periodFrom: payouts.periodFrom,
  periodTo: payouts.periodTo,
  createdAt: payouts.createdAt,
  consignorName: sql<string>`${payouts.parties} ->> 'consignorName'`,
  isVoided,
  isOpenDuplicate,
};

/** Lists the payouts of one consignor, or of all, newest first. */
export async function listPayouts(
  db: Db,
  consignorId: string | undefined,
  cursor?: PayoutSummary,
): Promise<Page<PayoutSummary, PayoutSummary>> {
  const rows = await db
    .select(PAYOUT_SUMMARY_COLUMNS)
    .from(payouts)
    .where(
      and(
        consignorId === undefined ? undefined : eq(payouts.consignorId, consignorId),
        cursor && sql`(${payouts.createdAt}, ${payouts.id}) < (${cursor.createdAt}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(payouts.createdAt), desc(payouts.id))
    .limit(PAGE_SIZE);
  return createPage(rows, (lastRow) => lastRow);
}

export function listOpenDuplicates(db: Db): Promise<PayoutSummary[]> {
  return db
    .select(PAYOUT_SUMMARY_COLUMNS)
    .from(payouts)
    .where(and(isNotNull(payouts.duplicateOfPayoutId), isOpenDuplicate))
    .orderBy(payouts.duplicateOfPayoutId);
}

/** Sums the consignor's payouts that are not voided. */
export async function getPaidCents(db: Db, consignorId: string): Promise<number> {
  const row = await db
    .select({ paidCents: sumColumn(payouts.amountCents) })
    .from(payouts)
    .where(and(eq(payouts.consignorId, consignorId), not(isVoided)))
    .get();
  return row?.paidCents ?? 0;
}

/** Lists every balance other than zero, highest first, also that of a deleted consignor. */
export async function listBalances(
  db: Db,
  cursor?: ConsignorBalance,
): Promise<Page<ConsignorBalance, ConsignorBalance>> {
  const { balanceCents, consignorId } = consignorBalances;
  const rows = await db
    .select({ consignorId, balanceCents, name: consignors.name, iban: consignors.iban })
    .from(consignorBalances)
    .innerJoin(consignors, eq(consignors.id, consignorId))
    .where(
      and(
        ne(balanceCents, 0),
        cursor &&
          sql`(${balanceCents}, ${consignorId}) < (${cursor.balanceCents}, ${cursor.consignorId})`,
      ),
    )
    .orderBy(desc(balanceCents), desc(consignorId))
    .limit(PAGE_SIZE);
  return createPage(rows, (lastRow) => lastRow);
}
