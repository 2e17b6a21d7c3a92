import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PulledRow } from '@/api/types';
import type { Discount } from '@/domain/cart';

import { idListColumn, jsonColumn } from './columns';

export const heldCarts = sqliteTable(
  'held_carts',
  {
    id: text().primaryKey(),
    locationId: text().notNull(),
    name: text(),
    lines: jsonColumn<PulledRow<'heldCarts'>['lines']>().notNull(),
    cartDiscount: jsonColumn<Discount>(),
    memberId: text().notNull(),
    deviceId: text().notNull(),
    createdAt: text().notNull(),
    deletedAt: text(),
  },
  (table) => [index('held_carts_location').on(table.locationId, table.deletedAt, table.createdAt)],
);

export const cashMovements = sqliteTable(
  'cash_movements',
  {
    id: text().primaryKey(),
    locationId: text().notNull(),
    kind: text({ enum: ['opening', 'in', 'out', 'payout'] }).notNull(),
    amountCents: integer().notNull(),
    reason: text().notNull(),
    memberId: text().notNull(),
    businessDate: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('cash_movements_location').on(table.locationId, table.createdAt)],
);

export const registerClosings = sqliteTable(
  'register_closings',
  {
    id: text().primaryKey(),
    locationId: text().notNull(),
    memberId: text().notNull(),
    businessDate: text().notNull(),
    openedAt: text().notNull(),
    createdAt: text().notNull(),
    openingCashCents: integer().notNull(),
    cashSalesCents: integer().notNull(),
    cardSalesCents: integer().notNull(),
    otherSalesCents: integer().notNull(),
    cashRefundsCents: integer().notNull(),
    cardRefundsCents: integer().notNull(),
    otherRefundsCents: integer().notNull(),
    cashPayoutsCents: integer().notNull(),
    cashInCents: integer().notNull(),
    cashOutCents: integer().notNull(),
    expectedCashCents: integer().notNull(),
    countedCashCents: integer().notNull(),
    saleIds: idListColumn(),
    refundIds: idListColumn(),
    cashMovementIds: idListColumn(),
    note: text().notNull(),
  },
  (table) => [index('register_closings_location').on(table.locationId, table.createdAt)],
);

export type HeldCart = typeof heldCarts.$inferSelect;
export type CashMovement = typeof cashMovements.$inferSelect;
export type RegisterClosing = typeof registerClosings.$inferSelect;
