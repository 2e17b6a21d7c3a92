import { desc, eq, gt } from 'drizzle-orm';

import { draftPayout } from '@/domain/payout';
import type { PlainDate } from '@/domain/period';
import { findIbanProblem, type IbanProblem } from '@/domain/sepa';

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

async function findConsignorIdsWithRecordsAfter(
  db: Db,
  date: PlainDate,
): Promise<Set<string | null>> {
  const rows = await db
    .select({ consignorId: saleLines.consignorId })
    .from(saleLines)
    .where(gt(saleLines.businessDate, date))
    .unionAll(
      db
        .select({ consignorId: consignorAdjustments.consignorId })
        .from(consignorAdjustments)
        .where(gt(consignorAdjustments.businessDate, date)),
    );
  return new Set(rows.map((row) => row.consignorId));
}

/** Lists the consignors with a positive balance who are due an amount up to `periodTo`. */
export async function listBankCandidates(db: Db, periodTo: PlainDate): Promise<BankCandidate[]> {
  const { consignorId, balanceCents } = consignorBalances;
  const rows = await db
    .select({
      consignorId,
      amountCents: balanceCents,
      name: consignors.name,
      iban: consignors.iban,
    })
    .from(consignorBalances)
    .innerJoin(consignors, eq(consignors.id, consignorId))
    .where(gt(balanceCents, 0))
    .orderBy(desc(balanceCents), desc(consignorId));

  // Without a later record the whole balance is due, and the ledger need not be read.
  const laterIds = await findConsignorIdsWithRecordsAfter(db, periodTo);
  const ledgers = await getLedgers(
    db,
    rows.map((row) => row.consignorId).filter((id) => laterIds.has(id)),
  );
  return rows
    .map((row) => {
      const ledger = ledgers.get(row.consignorId);
      const amountCents = ledger ? draftPayout(ledger, periodTo).amountCents : row.amountCents;
      return { ...row, amountCents, ibanProblem: findIbanProblem(row.iban) };
    })
    .filter((candidate) => candidate.amountCents > 0);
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
