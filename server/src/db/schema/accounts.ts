import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../mail/languages.js';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** Trimmed and lowercase. Null when Apple disclosed no address. */
  email: text('email').unique(),
  isEmailVerified: boolean('is_email_verified').notNull().default(false),
  passwordHash: text('password_hash'),
  appleSubject: text('apple_subject').unique(),
  displayName: text('display_name').notNull(),
  /** The language at the last sign-in, for mail that this user did not trigger. */
  language: text('language', { enum: LANGUAGES }).notNull(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
});

/** One row per sign-in. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    shopId: uuid('shop_id'),
    memberId: uuid('member_id'),
    deviceId: uuid('device_id'),
    /** The generation of the newest refresh token that the client has presented. */
    refreshGeneration: integer('refresh_generation').notNull().default(0),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    lastSyncedAt: timestamp('last_synced_at', { withTimezone: true }),
    revokedAt: timestamp('revoked_at', { withTimezone: true }),
  },
  (table) => [index().on(table.userId), index().on(table.shopId)],
);

export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const invites = pgTable(
  'invites',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    shopId: uuid('shop_id').notNull(),
    code: text('code').notNull().unique(),
    createdByMemberId: uuid('created_by_member_id').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.shopId)],
);
