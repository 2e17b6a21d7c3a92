import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Role } from '@/domain/plan';

import { booleanColumn } from './columns';

/** Exactly one row, written when the database is created. */
export const deviceSettings = sqliteTable('device_settings', {
  deviceId: text().primaryKey(),
  memberId: text().notNull(),
  registerCode: text(),
  locationId: text(),
  /** Server time minus device time, as of the last pull. */
  clockOffsetMs: integer().notNull().default(0),
  lastMutationAt: text(),
  lastSyncedAt: text(),
  /** The role for which the server filtered the stored rows. */
  syncedRole: text().$type<Role>().notNull(),
  /** Incremented to invalidate the stored cursor atomically with a transaction. */
  cursorGeneration: integer().notNull().default(0),
  isFirstSyncComplete: booleanColumn(),
  /** An earlier database could not be decrypted, and the member has not dismissed the notice. */
  wasDatabaseReset: booleanColumn(),
});

export const counters = sqliteTable('counters', {
  name: text({ enum: ['sku', 'sale', 'contract', 'container'] }).primaryKey(),
  value: integer().notNull(),
});

export type DeviceSettings = typeof deviceSettings.$inferSelect;
export type CounterName = typeof counters.$inferSelect.name;
