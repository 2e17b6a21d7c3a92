import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import { inJsonList } from '../bulk';
import { decodeRows } from '../decodeRows';
import type { Db } from '../localDatabase';
import { cachePreparedQuery } from '../prepared';
import { containers, items, type Item } from '../schema';
import { sumColumn } from '../sumColumn';
import { stockCounts } from './stockCounts';

/** An item with what its list row shows besides its own fields. */
export interface ItemEntry extends Item {
  containerName: string | null;
}

const ENTRY_COLUMNS = { ...getTableColumns(items), containerName: containers.name };

const getEntriesQuery = cachePreparedQuery((db) =>
  db
    .select(ENTRY_COLUMNS)
    .from(items)
    .leftJoin(containers, eq(containers.id, items.containerId))
    .where(and(inJsonList(items.id, sql.placeholder('itemIds')), isNull(items.deletedAt)))
    .prepare(),
);

/** Resolves to the items that are not deleted, in the order of `itemIds`. */
export async function listItemEntries(db: Db, itemIds: readonly string[]): Promise<ItemEntry[]> {
  if (itemIds.length === 0) return [];
  const valueRows = await getEntriesQuery(db).values({ itemIds: JSON.stringify(itemIds) });
  const entries = decodeRows(ENTRY_COLUMNS, valueRows);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return itemIds.flatMap((itemId) => entriesById.get(itemId) ?? []);
}

export interface StockSummary {
  /** Includes the reserved items. */
  inStockCount: number;
  hasItems: boolean;
}

export async function getStockSummary(db: Db): Promise<StockSummary> {
  const isListed = isNull(items.deletedAt);
  const stock = await db
    .select({ itemCount: sumColumn(stockCounts.itemCount) })
    .from(stockCounts)
    .where(eq(stockCounts.status, 'in_stock'))
    .get();
  const firstItem = await db.select({ id: items.id }).from(items).where(isListed).limit(1).get();
  return { inStockCount: stock?.itemCount ?? 0, hasItems: firstItem !== undefined };
}
