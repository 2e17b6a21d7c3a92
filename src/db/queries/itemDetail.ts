import { and, eq, isNull } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import {
  categories,
  consignors,
  containers,
  devices,
  items,
  locations,
  type Item,
} from '../schema';
import { getItemHistory, ITEM_HISTORY_TABLES, type ItemHistory } from './itemHistory';

/** Deleted categories, locations, containers and consignors keep their names here. */
export interface ItemDetail {
  item: Item;
  categoryName: string | null;
  locationName: string | null;
  containerName: string | null;
  consignorName: string | null;
  /** The register that holds or last held the item's lease. */
  reservingRegisterCode: string | null;
  history: ItemHistory;
}

export const ITEM_DETAIL_TABLES = [
  items,
  categories,
  locations,
  containers,
  devices,
  ...ITEM_HISTORY_TABLES,
];

export async function getItemDetail(db: Db, itemId: string): Promise<ItemDetail | null> {
  const row = await db
    .select({
      item: items,
      categoryName: categories.name,
      locationName: locations.name,
      containerName: containers.name,
      consignorName: consignors.name,
      reservingRegisterCode: devices.registerCode,
    })
    .from(items)
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .leftJoin(locations, eq(locations.id, items.locationId))
    .leftJoin(containers, eq(containers.id, items.containerId))
    .leftJoin(consignors, eq(consignors.id, items.consignorId))
    .leftJoin(devices, eq(devices.id, items.reservedByDeviceId))
    .where(and(eq(items.id, itemId), isNull(items.deletedAt)))
    .get();
  return row ? { ...row, history: await getItemHistory(db, row.item) } : null;
}
