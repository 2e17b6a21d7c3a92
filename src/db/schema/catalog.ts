import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const locations = sqliteTable('locations', {
  id: text().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  latitude: real(),
  longitude: real(),
  deletedAt: text(),
});

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  name: text().notNull(),
  parentId: text(),
  deletedAt: text(),
});

export const containers = sqliteTable(
  'containers',
  {
    id: text().primaryKey(),
    locationId: text().notNull(),
    name: text().notNull(),
    code: text().notNull(),
    deletedAt: text(),
  },
  (table) => [index('containers_code').on(table.code)],
);

export type Location = typeof locations.$inferSelect;
export type Category = typeof categories.$inferSelect;
export type Container = typeof containers.$inferSelect;
