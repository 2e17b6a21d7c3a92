import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  itemId: text().notNull(),
  storagePath: text().notNull(),
});

export type Photo = typeof photos.$inferSelect;
