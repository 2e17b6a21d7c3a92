import { eq, gt, sql } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { consignorAdjustments, consignorBalances, consignors, payouts, saleLines } from '../schema';
import { sumColumn } from '../sumColumn';

/** The tables whose triggers write `consignorBalances`. A commit reports these, and not that one. */
export const BALANCE_TABLES = [saleLines, consignorAdjustments, payouts];

/** The balance of the `consignors` row of the enclosing query. Negative when the shop overpaid. */
export const consignorBalanceCents = sql<number>`coalesce((
  select balance_cents from ${consignorBalances} where consignor_id = ${consignors}.id
), 0)`;

export interface PayoutsDue {
  /** The sum of the positive balances. One consignor's debt does not reduce what another is due. */
  dueCents: number;
  consignorCount: number;
}

export async function getBalanceCents(db: Db, consignorId: string): Promise<number> {
  const row = await db
    .select()
    .from(consignorBalances)
    .where(eq(consignorBalances.consignorId, consignorId))
    .get();
  return row?.balanceCents ?? 0;
}

export async function getPayoutsDue(db: Db): Promise<PayoutsDue> {
  const row = await db
    .select({
      dueCents: sumColumn(consignorBalances.balanceCents),
      consignorCount: sql<number>`count(*)`,
    })
    .from(consignorBalances)
    .where(gt(consignorBalances.balanceCents, 0))
    .get();
  return row ?? { dueCents: 0, consignorCount: 0 };
}
