import { gt, min } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { items } from '../schema';

/** Resolves to the instant at which the first running lease ends, or null when none is running. */
export async function findNextLeaseEnd(db: Db, now: Date): Promise<string | null> {
  const row = await db
    .select({ leaseEnd: min(items.reservedUntil) })
    .from(items)
    .where(gt(items.reservedUntil, now.toISOString()))
    .get();
  return row?.leaseEnd ?? null;
}
