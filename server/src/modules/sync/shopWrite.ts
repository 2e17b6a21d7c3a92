import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { shops } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import { CHANNELS } from '../live/channel.js';

export type Shop = typeof shops.$inferSelect;

/**
 * Starts a write to synced rows outside a push. Locks the shop row until the transaction ends,
 * so that versions commit in ascending order, and announces the change on commit. Every synced
 * row that the transaction writes, the shop row included, must be given the returned `version`.
 */
export async function beginShopWrite(
  transaction: Transaction,
  shopId: string,
): Promise<{ shop: Shop; version: number }> {
  const [shop] = await transaction
    .update(shops)
    .set({ lastVersion: sql`${shops.lastVersion} + 1` })
    .where(eq(shops.id, shopId))
    .returning();
  if (!shop) throw new ApiError('not_found', `shopId ${shopId} does not exist`);
  await transaction.execute(sql`select pg_notify(${CHANNELS.accessChanged}, ${shopId})`);
  return { shop, version: shop.lastVersion };
}
