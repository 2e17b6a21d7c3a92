import { z } from 'zod';
import { categories, consignors, containers, items, locations } from '../../../db/schema/index.js';
import { field } from '../schemas/fields.js';
import type { Filter, Row, ShopStore } from '../shopStore.js';

type ReferencedTable = typeof categories | typeof consignors | typeof containers | typeof locations;

/** The statuses of items that are physically in the shop. */
const ACTIVE_STATUSES = ['draft', 'in_stock'] as const;
export const ACTIVE_ITEMS = { status: ACTIVE_STATUSES, deletedAt: null };

export function isActiveItem({ status, deletedAt }: Row<typeof items>): boolean {
  return !deletedAt && ACTIVE_STATUSES.some((activeStatus) => activeStatus === status);
}

export function hasActiveItems(store: ShopStore, filter: Filter<typeof items>): Promise<boolean> {
  return store.hasRow(items, { ...filter, ...ACTIVE_ITEMS });
}

const consignorReferenceSchema = z.object({ consignorId: field.id.nullish() });

/** Reads in one statement the consignors that `records` name. The records are unvalidated. */
export function preloadConsignors(store: ShopStore, records: unknown[]): Promise<void> {
  const ids = records.flatMap(
    (record) => consignorReferenceSchema.safeParse(record).data?.consignorId ?? [],
  );
  return store.preloadIds([[consignors, [...new Set(ids)]]]);
}

/**
 * Undeletes a row that another device deleted while this one put it to use, and likewise the row
 * that contains it. Rejects the change when the row is unknown.
 */
export async function restoreReference(
  store: ShopStore,
  table: ReferencedTable,
  id: string | null | undefined,
): Promise<void> {
  if (!id) return;
  const row = await store.get(table, id);
  if (!row.deletedAt) return;
  store.update(table, id, { deletedAt: null });
  if ('parentId' in row) await restoreReference(store, categories, row.parentId);
  if ('locationId' in row) await restoreReference(store, locations, row.locationId);
}

/** Checks that the item's references exist and, while it is in the shop, are not deleted. */
export async function checkItemReferences(
  store: ShopStore,
  item: Row<typeof items>,
): Promise<void> {
  const references = [
    [locations, item.locationId],
    [containers, item.containerId],
    [categories, item.categoryId],
    [consignors, item.consignorId],
  ] as const;
  for (const [table, id] of references) {
    if (isActiveItem(item)) await restoreReference(store, table, id);
    else if (id) await store.get(table, id);
  }
}
