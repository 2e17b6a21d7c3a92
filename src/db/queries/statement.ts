import { and, eq, isNull } from 'drizzle-orm';

import { listPayoutEntries } from '@/domain/ledger';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import {
  consignorAdjustments,
  members,
  payouts,
  saleLines,
  type ConsignorAdjustment,
  type Payout,
} from '../schema';
import { linkEntries, type LinkedEntry } from './ledger';
import { isOpenDuplicate } from './payouts';

export interface Statement {
  payout: Payout;
  entries: LinkedEntry[];
  voidAdjustment: ConsignorAdjustment | null;
  isOpenDuplicate: boolean;
  memberName: string | null;
}

export async function findVoidAdjustment(
  db: Db,
  payoutId: string,
): Promise<ConsignorAdjustment | null> {
  const adjustment = await db
    .select()
    .from(consignorAdjustments)
    .where(and(eq(consignorAdjustments.payoutId, payoutId), isNull(consignorAdjustments.deletedAt)))
    .get();
  return adjustment ?? null;
}

export async function getStatement(db: Db, payoutId: string): Promise<Statement | null> {
  const row = await db
    .select({ payout: payouts, isOpenDuplicate, memberName: members.displayName })
    .from(payouts)
    .leftJoin(members, eq(members.id, payouts.memberId))
    .where(eq(payouts.id, payoutId))
    .get();
  if (!row) return null;
  const { payout } = row;
  const lines =
    payout.entries.length > 0
      ? []
      : await db.select().from(saleLines).where(inList(saleLines.id, payout.lineIds));
  return {
    ...row,
    entries: await linkEntries(db, listPayoutEntries(payout, lines)),
    voidAdjustment: await findVoidAdjustment(db, payoutId),
  };
}
