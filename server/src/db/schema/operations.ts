import { bigint, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const rateLimits = pgTable('rate_limits', {
  keyHash: text('key_hash').primaryKey(),
  hitCount: integer('hit_count').notNull(),
  resetAt: timestamp('reset_at', { withTimezone: true }).notNull(),
});

export const backupRuns = pgTable('backup_runs', {
  id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
  status: text('status', { enum: ['succeeded', 'failed'] }).notNull(),
  startedAt: timestamp('started_at', { withTimezone: true }).notNull(),
  finishedAt: timestamp('finished_at', { withTimezone: true }).notNull(),
  sizeBytes: bigint('size_bytes', { mode: 'number' }),
  errorMessage: text('error_message'),
});

/**
 * Tombstones of deleted shops. A device erases its copy only for a shop listed here, and not for
 * one that is merely missing, as it is after a restore of a backup older than the shop.
 */
export const deletedShops = pgTable('deleted_shops', {
  shopIdHash: text('shop_id_hash').primaryKey(),
});
