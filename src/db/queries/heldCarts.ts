import { and, desc, eq, isNull } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { heldCarts, type HeldCart } from '../schema';

/** Newest first. */
export function listHeldCarts(db: Db, locationId: string): Promise<HeldCart[]> {
  return db
    .select()
    .from(heldCarts)
    .where(and(eq(heldCarts.locationId, locationId), isNull(heldCarts.deletedAt)))
    .orderBy(desc(heldCarts.createdAt));
}
