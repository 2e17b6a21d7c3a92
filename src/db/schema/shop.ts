import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Plan, Role } from '@/domain/plan';
import type { VatScheme } from '@/domain/vat';

import { booleanColumn } from './columns';

export const shops = sqliteTable('shops', {
  id: text().primaryKey(),
  name: text().notNull(),
  currency: text().notNull(),
  fractionDigits: integer().notNull(),
  timeZone: text().notNull(),
  defaultCommissionPct: real().notNull(),
  skuPrefix: text().notNull(),
  address: text().notNull(),
  taxNumber: text().notNull(),
  contractTerms: text(),
  iban: text(),
  bic: text(),
  vatScheme: text().$type<VatScheme>().notNull(),
  vatRatePct: real().notNull(),
  plan: text().$type<Plan>().notNull(),
  trialEndsAt: text().notNull(),
  planChangedAt: text(),
  primaryLocationId: text(),
  deletionScheduledAt: text(),
  createdAt: text().notNull(),
});

export const members = sqliteTable('members', {
  id: text().primaryKey(),
  userId: text().notNull(),
  role: text().$type<Role>().notNull(),
  displayName: text().notNull(),
  active: booleanColumn(),
  removedAt: text(),
  isReadOnly: booleanColumn(),
});

export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  memberId: text().notNull(),
  registerCode: text().notNull(),
  name: text().notNull(),
});

export type Shop = typeof shops.$inferSelect;
export type Member = typeof members.$inferSelect;
export type Device = typeof devices.$inferSelect;
