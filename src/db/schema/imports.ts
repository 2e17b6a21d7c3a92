import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ImportSettings } from '@/import/settings';

import { booleanColumn, jsonColumn } from './columns';

/** Local only. At most one row: the confirmed import, until its result is dismissed. */
export const importJobs = sqliteTable('import_jobs', {
  fileName: text().primaryKey(),
  settings: jsonColumn<ImportSettings>().notNull(),
  /** Items or consignors that the preview promised. */
  recordCount: integer().notNull(),
  writtenRecordCount: integer().notNull().default(0),
  leftOutRowCount: integer().notNull(),
  isComplete: booleanColumn(),
});

export type ImportJob = typeof importJobs.$inferSelect;
