import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Triggers on `items` maintain it; see the migration that creates it. '' stands for null. */
export const stockCounts = sqliteTable('stock_counts', {
  status: text({ enum: ['draft', 'in_stock'] }).notNull(),
  locationId: text().notNull(),
  containerId: text().notNull(),
  categoryId: text().notNull(),
  itemCount: integer().notNull(),
});
