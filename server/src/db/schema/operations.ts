import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { column } from './columns.js';

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  hitCount: integer().notNull(),
  resetAt: column.instant().notNull(),
});

export const backupRuns = pgTable('backup_runs', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  status: text({ enum: ['succeeded', 'failed'] }).notNull(),
  startedAt: column.instant().notNull(),
  finishedAt: column.instant().notNull(),
  sizeBytes: bigint({ mode: 'number' }),
  errorMessage: text(),
});

/**
 * Tombstones of deleted shops. A device erases its copy only for a shop listed here, and not for
 * one that is merely missing, as it is after a restore of a backup older than the shop.
 */
export const deletedShops = pgTable('deleted_shops', {
  shopIdHash: text().primaryKey(),
});
