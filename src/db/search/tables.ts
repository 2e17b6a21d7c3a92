import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Created by migrations/0002_search_index.sql, since drizzle-kit has no triggers or virtual tables.

export const itemSearchQueue = sqliteTable('item_search_queue', {
  createdAt: text().notNull(),
  itemId: text().notNull(),
});

export const itemSearchTexts = sqliteTable('item_search_texts', {
  sequence: integer().primaryKey(),
  itemId: text().notNull(),
  text: text().notNull(),
});

export const itemSearchIndex = sqliteTable('item_search_index', {
  rowid: integer().notNull(),
  text: text().notNull(),
});

// Created by migrations/0009_derived_state.sql. Triggers set both texts to null when they are stale.
export const consignorSearchTexts = sqliteTable('consignor_search_texts', {
  consignorId: text().primaryKey(),
  sortKey: text(),
  text: text(),
});
