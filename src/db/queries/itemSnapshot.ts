import { eq } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { contracts, type Item, type SaleLine, type Shop } from '../schema';

/** What a sale line copies from its item, besides the title and the price. */
export type ItemSnapshot = Pick<
  SaleLine,
  | 'itemId'
  | 'skuSnapshot'
  | 'brandSnapshot'
  | 'categoryId'
  | 'costCents'
  | 'consignorId'
  | 'commissionPct'
>;

/** The item's own commission, else its contract's, else the shop's default. */
async function getCommissionPct(db: Db, shop: Shop, item: Item): Promise<number> {
  if (item.commissionPct !== null) return item.commissionPct;
  if (item.contractId === null) return shop.defaultCommissionPct;
  const contract = await db
    .select({ commissionPct: contracts.commissionPct })
    .from(contracts)
    .where(eq(contracts.id, item.contractId))
    .get();
  return contract?.commissionPct ?? shop.defaultCommissionPct;
}

export async function getItemSnapshot(db: Db, shop: Shop, item: Item): Promise<ItemSnapshot> {
  return {
    itemId: item.id,
    skuSnapshot: item.sku,
    brandSnapshot: item.brand,
    categoryId: item.categoryId,
    costCents: item.costCents,
    consignorId: item.consignorId,
    commissionPct: item.consignorId === null ? null : await getCommissionPct(db, shop, item),
  };
}
