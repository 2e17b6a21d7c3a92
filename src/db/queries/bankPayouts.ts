import { desc, eq, gt, sql } from 'drizzle-orm';

import { draftPayout } from '@/domain/payout';
import type { PlainDate } from '@/domain/period';
import { findIbanProblem, type IbanProblem } from '@/domain/sepa';

import { decodeRows } from '../decodeRows';
import type { Db } from '../localDatabase';
import {
  consignorAdjustments,
  consignorBalances,
  consignors,
  payouts,
  saleLines,
  type Payout,
} from '../schema';
import { getLedgers } from './ledger';
import { PAYOUT_SUMMARY_COLUMNS, type PayoutSummary } from './payouts';

export interface BankCandidate {
  consignorId: string;
  name: string;
  iban: string | null;
  /** What is due up to `periodTo`. */
  amountCents: number;
  ibanProblem: IbanProblem | null;
}

export type BatchPayout = PayoutSummary & Pick<Payout, 'iban' | 'parties' | 'batchId' | 'batch'>;

const CANDIDATE_COLUMNS = {
  consignorId: consignorBalances.consignorId,
  balanceCents: consignorBalances.balanceCents,
  name: consignors.name,
  iban: consignors.iban,
};

/** Sums by consignor what the lines and adjustments dated after `date` add to the balance. */
async function sumLaterEarnings(db: Db, date: PlainDate): Promise<Map<string, number>> {
  // An adjustment with a payout id voids that payout, and is no earning.
  const rows = await db.values<[string, number]>(sql`
    select consignor_id, sum(amount_cents) from (
      select consignor_id, consignor_share_cents as amount_cents from ${saleLines}
      where business_date > ${date} and +consignor_id is not null
        and not refunded and conflict_status is not 'open'
      union all
      select consignor_id, amount_cents from ${consignorAdjustments}
      where business_date > ${date} and deleted_at is null and payout_id is null
    ) group by consignor_id`);
  return new Map(rows);
}

async function findConsignorIdsPaidAfter(db: Db, date: PlainDate): Promise<Set<string>> {
  const rows = await db
    .select({ consignorId: payouts.consignorId })
    .from(payouts)
    .where(gt(payouts.periodTo, date));
  return new Set(rows.map((row) => row.consignorId));
}

/** Lists the consignors with a positive balance who are due an amount up to `periodTo`. */
export async function listBankCandidates(db: Db, periodTo: PlainDate): Promise<BankCandidate[]> {
  const valueRows = await db
    .select(CANDIDATE_COLUMNS)
    .from(consignorBalances)
    .innerJoin(consignors, eq(consignors.id, consignorBalances.consignorId))
    .where(gt(consignorBalances.balanceCents, 0))
    .orderBy(desc(consignorBalances.balanceCents), desc(consignorBalances.consignorId))
    .values();
  const rows = decodeRows(CANDIDATE_COLUMNS, valueRows);

  // The balance less the later earnings is due, unless a payout may have settled some of those.
  // Only then is the ledger read.
  const laterCentsById = await sumLaterEarnings(db, periodTo);
  const paidIds = await findConsignorIdsPaidAfter(db, periodTo);
  const ledgers = await getLedgers(
    db,
    rows.map((row) => row.consignorId).filter((id) => paidIds.has(id) && laterCentsById.has(id)),
  );
  return rows.flatMap(({ consignorId, balanceCents, name, iban }) => {
    const ledger = ledgers.get(consignorId);
    const amountCents = ledger
      ? draftPayout(ledger, periodTo).amountCents
      : balanceCents - (laterCentsById.get(consignorId) ?? 0);
    if (amountCents <= 0) return [];
    return { consignorId, name, iban, amountCents, ibanProblem: findIbanProblem(iban) };
  });
}

/** Lists the payouts of one transfer file, voided ones too, in the same order on every device. */
export function listBatchPayouts(db: Db, batchId: string): Promise<BatchPayout[]> {
  return db
    .select({
      ...PAYOUT_SUMMARY_COLUMNS,
      iban: payouts.iban,
      parties: payouts.parties,
      batchId: payouts.batchId,
      batch: payouts.batch,
    })
    .from(payouts)
    .where(eq(payouts.batchId, batchId))
    .orderBy(desc(payouts.amountCents), payouts.id);
}
