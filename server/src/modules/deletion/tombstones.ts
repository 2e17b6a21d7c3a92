import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { deletedShops } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';

function hashShopId(shopId: string): string {
  return createHash('sha256').update(shopId).digest('hex');
}

export async function insertShopTombstone(tx: Transaction, shopId: string): Promise<void> {
  await tx.insert(deletedShops).values({ shopIdHash: hashShopId(shopId) });
}

export async function assertShopNotDeleted(db: Database, shopId: string): Promise<void> {
  const count = await db.$count(deletedShops, eq(deletedShops.shopIdHash, hashShopId(shopId)));
  if (count > 0) throw new ApiError('shop_deleted', 'The shop has been deleted');
}
