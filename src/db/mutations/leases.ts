import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';

import { inList } from '../bulk';
import { items } from '../schema';
import type { MutationContext } from './context';

// These writes are not queued. They show the cart's items as reserved on this device, also
// offline; the server's leases overwrite them.

const LEASE_DURATION_MS = 15 * 60_000;

/** Skips the items that are not in stock or that another device holds. */
export async function reserveItemsLocally(
  { db, deviceId, now }: MutationContext,
  itemIds: string[],
): Promise<void> {
  const reservedUntil = new Date(Date.parse(now) + LEASE_DURATION_MS).toISOString();
  const isFree = or(isNull(items.reservedUntil), lte(items.reservedUntil, now));
  // The unary plus keeps SQLite on the primary key instead of the status index.
  await db
    .update(items)
    .set({ reservedByDeviceId: deviceId, reservedUntil })
    .where(and(inList(items.id, itemIds), sql`+${items.status} = 'in_stock'`, isFree));
}

export async function releaseItemsLocally(
  { db, deviceId }: MutationContext,
  itemIds: string[],
): Promise<void> {
  await db
    .update(items)
    .set({ reservedByDeviceId: null, reservedUntil: null })
    .where(and(inList(items.id, itemIds), eq(items.reservedByDeviceId, deviceId)));
}
