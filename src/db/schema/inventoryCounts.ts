import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { booleanColumn } from './columns';

export type CountOutcome = 'found' | 'missing' | 'misplaced' | 'unknown';

/** Local. The scope is the container when one is set, else the whole location. */
export const inventoryCounts = sqliteTable('inventory_counts', {
  id: text().primaryKey(),
  locationId: text().notNull(),
  containerId: text(),
  scopeName: text().notNull(),
  createdAt: text().notNull(),
  completedAt: text(),
  movedItemCount: integer().notNull().default(0),
  removedItemCount: integer().notNull().default(0),
});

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
    /** As of the scan. Completing the count stores the final outcome, and the price. */
    outcome: text().$type<CountOutcome>(),
    priceCents: integer(),
  },
  (table) => [
    uniqueIndex('inventory_count_entries_key').on(table.countId, table.key),
    index('inventory_count_entries_count').on(table.countId),
    index('inventory_count_entries_outcome').on(table.countId, table.outcome),
    index('inventory_count_entries_scanned').on(table.countId, table.scannedAt),
  ],
);

export type InventoryCount = typeof inventoryCounts.$inferSelect;
