import { eq } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { items, members, sales, type Member } from '../schema';

export function listActiveMembers(db: Db): Promise<Member[]> {
  return db.select().from(members).where(eq(members.active, true));
}

/** Stored amounts are in the currency's minor unit, so the first item or sale fixes it. */
export async function isCurrencyFixed(db: Db): Promise<boolean> {
  const item = await db.select({ id: items.id }).from(items).limit(1).get();
  const sale = await db.select({ id: sales.id }).from(sales).limit(1).get();
  return item !== undefined || sale !== undefined;
}
