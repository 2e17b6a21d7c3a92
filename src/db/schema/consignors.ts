import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const consignors = sqliteTable('consignors', {
  id: text().primaryKey(),
  name: text().notNull(),
  phone: text(),
  email: text(),
  iban: text(),
  address: text(),
  createdAt: text().notNull(),
  deletedAt: text(),
});

export type Consignor = typeof consignors.$inferSelect;
