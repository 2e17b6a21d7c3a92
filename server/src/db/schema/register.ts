import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Discount, HeldCartLine } from '../../modules/sync/schemas/embedded.js';
import { column, defineCheck, defineSyncKeys } from './columns.js';
import { shopColumns } from './shops.js';

export const heldCarts = pgTable(
  'held_carts',
  {
    ...shopColumns.synced(),
    locationId: uuid().notNull(),
    name: text(),
    lines: jsonb().$type<HeldCartLine[]>().notNull(),
    cartDiscount: jsonb().$type<Discount>(),
    memberId: uuid().notNull(),
    deviceId: uuid().notNull(),
    createdAt: column.instant().notNull(),
    deletedAt: column.instant(),
  },
  (table) => defineSyncKeys(table),
);

export const cashMovements = pgTable(
  'cash_movements',
  {
    ...shopColumns.synced(),
    locationId: uuid().notNull(),
    kind: text({ enum: ['opening', 'in', 'out', 'payout'] }).notNull(),
    amountCents: column.cents().notNull(),
    reason: text().notNull().default(''),
    memberId: uuid().notNull(),
    businessDate: column.plainDate().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    defineCheck(
      'cash_movements_amount_cents_sign_matches_kind',
      `case kind when 'out' then amount_cents <= 0 when 'payout' then true ` +
        'else amount_cents >= 0 end',
    ),
  ],
);

export const registerClosings = pgTable(
  'register_closings',
  {
    ...shopColumns.synced(),
    locationId: uuid().notNull(),
    memberId: uuid().notNull(),
    businessDate: column.plainDate().notNull(),
    openedAt: column.instant().notNull(),
    createdAt: column.instant().notNull(),
    openingCashCents: column.cents().notNull(),
    cashSalesCents: column.cents().notNull(),
    cardSalesCents: column.cents().notNull(),
    otherSalesCents: column.cents().notNull(),
    cashRefundsCents: column.cents().notNull(),
    cardRefundsCents: column.cents().notNull(),
    otherRefundsCents: column.cents().notNull(),
    cashPayoutsCents: column.cents().notNull(),
    cashInCents: column.cents().notNull(),
    cashOutCents: column.cents().notNull(),
    expectedCashCents: column.cents().notNull(),
    countedCashCents: column.cents().notNull(),
    saleIds: column.idList(),
    refundIds: column.idList(),
    cashMovementIds: column.idList(),
    note: text().notNull().default(''),
  },
  (table) => [
    ...defineSyncKeys(table),
    defineCheck(
      'register_closings_expected_cash_cents_matches_totals',
      'expected_cash_cents = opening_cash_cents + cash_sales_cents - cash_refunds_cents ' +
        '- cash_payouts_cents + cash_in_cents - cash_out_cents',
    ),
  ],
);
