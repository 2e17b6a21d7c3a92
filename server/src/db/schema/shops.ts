import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { column, defineCheck, defineSyncKeys } from './columns.js';

export const VAT_SCHEMES = ['none', 'standard', 'margin'] as const;

export const shops = pgTable(
  'shops',
  {
    id: uuid().primaryKey(),
    /** The version of this row. */
    version: column.version().default(1),
    /** The highest version given to any row of the shop. */
    lastVersion: column.version().default(1),
    /** Part of every cursor. A restore from backup replaces it, which expires the cursors. */
    syncEpoch: uuid().notNull().defaultRandom(),
    /** The number of register codes issued. */
    registerCount: integer().notNull().default(0),
    fieldTimes: column.fieldTimes(),
    name: text().notNull(),
    currency: text().notNull(),
    fractionDigits: integer().notNull(),
    timeZone: text().notNull(),
    defaultCommissionPct: column.percentage().notNull(),
    skuPrefix: text().notNull(),
    address: text().notNull().default(''),
    taxNumber: text().notNull().default(''),
    contractTerms: text(),
    iban: text(),
    bic: text(),
    vatScheme: text({ enum: VAT_SCHEMES }).notNull().default('none'),
    vatRatePct: column.percentage().notNull().default(0),
    plan: text({ enum: ['trial', 'single', 'network', 'expired'] }).notNull(),
    trialEndsAt: column.instant().notNull(),
    planChangedAt: column.instant(),
    /** When the trial or the network plan last ended. The single plan's grace period starts here. */
    networkEndedAt: column.instant(),
    primaryLocationId: uuid(),
    deletionScheduledAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  () => [
    defineCheck(
      'shops_percentages_in_range',
      'default_commission_pct between 0 and 100 and vat_rate_pct between 0 and 100',
    ),
  ],
);

/** Columns that the tables of a shop share. Deleting the shop deletes their rows. */
export const shopColumns = {
  shopId: () =>
    uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
  synced: () => ({ shopId: shopColumns.shopId(), id: uuid().notNull(), version: column.version() }),
  editable: () => ({
    ...shopColumns.synced(),
    fieldTimes: column.fieldTimes(),
    deletedAt: column.instant(),
  }),
};

export const members = pgTable(
  'members',
  {
    ...shopColumns.synced(),
    /** Not a foreign key: sales keep their seller after the account is deleted. */
    userId: uuid().notNull(),
    role: text({ enum: ['owner', 'staff'] }).notNull(),
    displayName: text().notNull(),
    active: boolean().notNull().default(true),
    removedAt: column.instant(),
    isReadOnly: boolean().notNull().default(false),
  },
  (table) => [...defineSyncKeys(table), index().on(table.userId)],
);

export const devices = pgTable(
  'devices',
  {
    ...shopColumns.synced(),
    memberId: uuid().notNull(),
    registerCode: text().notNull(),
    name: text().notNull().default(''),
  },
  (table) => defineSyncKeys(table),
);

export const locations = pgTable(
  'locations',
  {
    ...shopColumns.editable(),
    name: text().notNull(),
    address: text().notNull().default(''),
    latitude: doublePrecision(),
    longitude: doublePrecision(),
  },
  (table) => defineSyncKeys(table),
);

/** The result of every change that was not rejected, so that a replay does nothing. */
export const appliedChanges = pgTable(
  'applied_changes',
  { ...shopColumns.synced(), conflictCode: text() },
  (table) => [primaryKey({ columns: [table.shopId, table.id] })],
);
