import { and, eq, isNull } from 'drizzle-orm';

import { calculateConsignorShare } from '@/domain/commission';

import type { Db } from '../localDatabase';
import {
  categories,
  consignors,
  containers,
  contracts,
  devices,
  items,
  locations,
  shops,
  type Item,
} from '../schema';
import { getItemHistory, ITEM_HISTORY_TABLES, type ItemHistory } from './itemHistory';
import { getItemSnapshot } from './itemSnapshot';

/** Deleted categories, locations, containers and consignors keep their names here. */
export interface ItemDetail {
  item: Item;
  categoryName: string | null;
  locationName: string | null;
  containerName: string | null;
  consignorName: string | null;
  /** The register that holds or last held the item's lease. */
  reservingRegisterCode: string | null;
  /** What a sale would apply now; null without a consignor. */
  commissionPct: number | null;
  /** The consignor's share of the full price; null without a consignor or a price. */
  shareCents: number | null;
  history: ItemHistory;
}

export const ITEM_DETAIL_TABLES = [
  items,
  categories,
  locations,
  containers,
  devices,
  contracts,
  shops,
  ...ITEM_HISTORY_TABLES,
];

export async function getItemDetail(db: Db, itemId: string): Promise<ItemDetail | null> {
  const row = await db
    .select({
      item: items,
      shop: shops,
      categoryName: categories.name,
      locationName: locations.name,
      containerName: containers.name,
      consignorName: consignors.name,
      reservingRegisterCode: devices.registerCode,
    })
    .from(items)
    .crossJoin(shops)
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .leftJoin(locations, eq(locations.id, items.locationId))
    .leftJoin(containers, eq(containers.id, items.containerId))
    .leftJoin(consignors, eq(consignors.id, items.consignorId))
    .leftJoin(devices, eq(devices.id, items.reservedByDeviceId))
    .where(and(eq(items.id, itemId), isNull(items.deletedAt)))
    .get();
  if (!row) return null;

  const { shop, item, ...names } = row;
  const { commissionPct } = await getItemSnapshot(db, shop, item);
  const shareCents =
    commissionPct === null || item.priceCents === null
      ? null
      : calculateConsignorShare(item.priceCents, commissionPct);
  return { item, ...names, commissionPct, shareCents, history: await getItemHistory(db, item) };
}
