import { inArray } from 'drizzle-orm';

import { listOpenEntries } from '@/domain/ledger';
import { sumCents } from '@/domain/money';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { consignors, saleLines } from '../schema';
import { getLedgers } from './ledger';

export interface PaidShare {
  consignorId: string;
  consignorName: string;
  amountCents: number;
}

/** Sums, for each consignor, the shares of `lineIds` that a payout has already settled. */
export async function listPaidShares(db: Db, lineIds: string[]): Promise<PaidShare[]> {
  const lineConsignorIds = db
    .select({ id: saleLines.consignorId })
    .from(saleLines)
    .where(inList(saleLines.id, lineIds));
  const consignorRows = await db
    .select({ consignorId: consignors.id, consignorName: consignors.name })
    .from(consignors)
    .where(inArray(consignors.id, lineConsignorIds));
  const ledgers = await getLedgers(
    db,
    consignorRows.map(({ consignorId }) => consignorId),
  );

  return consignorRows.flatMap((consignor) => {
    const ledger = ledgers.get(consignor.consignorId);
    if (!ledger) return [];
    const unpaidIds = new Set(listOpenEntries(ledger).map(({ sourceId }) => sourceId));
    const paidLines = ledger.lines.filter(
      ({ id, refunded, conflictStatus }) =>
        lineIds.includes(id) && !refunded && conflictStatus !== 'open' && !unpaidIds.has(id),
    );
    const amountCents = sumCents(paidLines.map((line) => line.consignorShareCents));
    return amountCents > 0 ? [{ ...consignor, amountCents }] : [];
  });
}
