import { isNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { booleanColumn } from './columns';

export type CountOutcome = 'found' | 'missing' | 'misplaced' | 'unknown';

/** Local. The scope is the container when one is set, else the whole location. */
export const inventoryCounts = sqliteTable(
  'inventory_counts',
  {
    id: text().primaryKey(),
    locationId: text().notNull(),
    containerId: text(),
    scopeName: text().notNull(),
    createdAt: text().notNull(),
    completedAt: text(),
    movedItemCount: integer().notNull().default(0),
    removedItemCount: integer().notNull().default(0),
  },
  (table) => [index('inventory_counts_open').on(table.id).where(isNull(table.completedAt))],
);

/** Local: a row for each item in the scope at the start, and for each other item or code scanned. */
export const inventoryCountEntries = sqliteTable(
  'inventory_count_entries',
  {
    id: integer().primaryKey(),
    countId: text().notNull(),
    /** The item's id, or the normalized code when no item has it. */
    key: text().notNull(),
    isExpected: booleanColumn(),
    scannedAt: text(),
    /** This and the placement describe the item at its scan, or else at the start. */
    wasActive: booleanColumn(),
    locationId: text(),
    containerId: text(),
    /** As of the scan. Completing the count stores the final outcome. */
    outcome: text().$type<CountOutcome>(),
    /** This and `isConsigned` are as of the start. Completing the count stores the final values. */
    priceCents: integer(),
    isConsigned: booleanColumn(),
    /**
     * The three stored values are current, and a null `outcome` means missing, so a query need not
     * read the item. In an open count, triggers clear it when the item is written or sold.
     */
    isCached: booleanColumn(),
  },
  (table) => [
    uniqueIndex('inventory_count_entries_key').on(table.countId, table.key),
    index('inventory_count_entries_count').on(table.countId),
    // Covers the running count and the totals.
    index('inventory_count_entries_totals').on(
      table.countId,
      table.outcome,
      table.isCached,
      table.isConsigned,
      table.priceCents,
    ),
    index('inventory_count_entries_scanned').on(table.countId, table.scannedAt),
  ],
);

export type InventoryCount = typeof inventoryCounts.$inferSelect;
