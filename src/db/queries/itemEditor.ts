import { and, eq, isNull } from 'drizzle-orm';

import { isActiveStatus } from '@/domain/itemStatus';
import { canLocationTakeItems } from '@/domain/plan';

import type { Db } from '../localDatabase';
import { categories, containers, items, type Item, type Shop } from '../schema';
import { getItemSnapshot } from './itemSnapshot';

export interface NewItemSource {
  barcode?: string;
  containerId?: string;
  /** The id of the item of which this is another copy. */
  copyOf?: string;
}

export interface NewItemDefaults {
  fields: Partial<Item>;
  /** The original of a copy is still in the shop, and keeps its barcode. */
  isBarcodeTaken: boolean;
}

function findItem(db: Db, id: string): Promise<Item | undefined> {
  return db
    .select()
    .from(items)
    .where(and(eq(items.id, id), isNull(items.deletedAt)))
    .get();
}

/** The item with the commission that a sale would apply, also when it has none of its own. */
export async function getEditableItem(db: Db, shop: Shop, id: string): Promise<Item | null> {
  const item = await findItem(db, id);
  if (!item) return null;
  return { ...item, commissionPct: (await getItemSnapshot(db, shop, item)).commissionPct };
}

async function getPlacement(db: Db, shop: Shop, containerId: string): Promise<Partial<Item>> {
  const container = await db
    .select()
    .from(containers)
    .where(and(eq(containers.id, containerId), isNull(containers.deletedAt)))
    .get();
  if (!container || !canLocationTakeItems(shop, container.locationId)) return {};
  return { containerId, locationId: container.locationId };
}

/** A copy has the product's description, but not the original's consignor, cost, notes or photos. */
async function getCopyDefaults(db: Db, original: Item): Promise<NewItemDefaults> {
  const { title, brand, size, condition, priceCents, barcode, status } = original;
  const category = await db
    .select()
    .from(categories)
    .where(and(eq(categories.id, original.categoryId ?? ''), isNull(categories.deletedAt)))
    .get();
  const isBarcodeTaken = barcode !== null && isActiveStatus(status);
  const description = { title, brand, size, condition, priceCents, categoryId: category?.id };
  return { fields: { ...description, barcode: isBarcodeTaken ? null : barcode }, isBarcodeTaken };
}

export async function getNewItemDefaults(
  db: Db,
  shop: Shop,
  { barcode, containerId, copyOf }: NewItemSource,
): Promise<NewItemDefaults> {
  const original = copyOf ? await findItem(db, copyOf) : undefined;
  const { fields, isBarcodeTaken } = original
    ? await getCopyDefaults(db, original)
    : { fields: { barcode }, isBarcodeTaken: false };
  const placement = containerId ? await getPlacement(db, shop, containerId) : {};
  return { fields: { ...fields, ...placement }, isBarcodeTaken };
}
