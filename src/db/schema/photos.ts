import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { booleanColumn } from './columns';

/** The photos that the server has stored. */
export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  itemId: text().notNull(),
  storagePath: text().notNull(),
});

/** Local: a row for each photo with a file on this device, written before the file. */
export const photoFiles = sqliteTable(
  'photo_files',
  {
    id: text().primaryKey(),
    /** Null until the item that lists the photo has been saved. */
    itemId: text(),
    /** Added on this device, as opposed to downloaded. */
    isOriginal: booleanColumn(),
    uploaded: booleanColumn(),
    attempts: integer().notNull().default(0),
  },
  (table) => [index('photo_files_uploaded').on(table.uploaded)],
);

export type Photo = typeof photos.$inferSelect;
