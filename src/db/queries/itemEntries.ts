import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { containers, items, type Item } from '../schema';

/** An item with what its list row shows besides its own fields. */
export interface ItemEntry extends Item {
  containerName: string | null;
}

/** Resolves to the items that are not deleted, in the order of `itemIds`. */
export async function listItemEntries(db: Db, itemIds: readonly string[]): Promise<ItemEntry[]> {
  if (itemIds.length === 0) return [];
  const entries = await db
    .select({ ...getTableColumns(items), containerName: containers.name })
    .from(items)
    .leftJoin(containers, eq(containers.id, items.containerId))
    .where(and(inList(items.id, itemIds), isNull(items.deletedAt)));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return itemIds.flatMap((itemId) => entriesById.get(itemId) ?? []);
}
