import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../mail/languages.js';
import { column } from './columns.js';
import { shopColumns, shops } from './shops.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lowercase. Null when Apple disclosed no address. */
  email: text().unique(),
  isEmailVerified: boolean().notNull().default(false),
  passwordHash: text(),
  appleSubject: text().unique(),
  displayName: text().notNull(),
  /** The language at the last sign-in, for mail that this user did not trigger. */
  language: text({ enum: LANGUAGES }).notNull(),
  createdAt: column.instant().notNull(),
});

/** One row per sign-in. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    shopId: uuid().references(() => shops.id, { onDelete: 'cascade' }),
    memberId: uuid(),
    deviceId: uuid(),
    /** The generation of the newest refresh token that the client has presented. */
    refreshGeneration: integer().notNull().default(0),
    createdAt: column.instant().notNull(),
    expiresAt: column.instant().notNull(),
    lastSyncedAt: column.instant(),
    revokedAt: column.instant(),
  },
  (table) => [index().on(table.userId), index().on(table.shopId)],
);

export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: column.instant().notNull(),
});

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: shopColumns.shopId(),
    code: text().notNull().unique(),
    createdByMemberId: uuid().notNull(),
    createdAt: column.instant().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.shopId)],
);
