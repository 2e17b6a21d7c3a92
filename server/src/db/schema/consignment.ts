import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type {
  ContractItem,
  Localization,
  Parties,
  PayoutBatch,
  PayoutEntry,
} from '../../modules/sync/schemas/embedded.js';
import { column, defineCheck, defineSyncKeys } from './columns.js';
import { shopColumns } from './shops.js';

export const consignors = pgTable(
  'consignors',
  {
    ...shopColumns.editable(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    iban: text(),
    address: text(),
    createdAt: column.instant().notNull(),
  },
  (table) => defineSyncKeys(table),
);

export const contracts = pgTable(
  'contracts',
  {
    ...shopColumns.editable(),
    consignorId: uuid().notNull(),
    number: text().notNull(),
    commissionPct: column.percentage().notNull(),
    durationDays: integer().notNull(),
    unsoldRule: text({ enum: ['return', 'donate', 'reduce_price'] }).notNull(),
    itemIds: column.idList(),
    items: jsonb().$type<ContractItem[]>(),
    terms: text(),
    parties: jsonb().$type<Parties>(),
    localization: jsonb().$type<Localization>(),
    status: text({ enum: ['draft', 'signed'] })
      .notNull()
      .default('draft'),
    signedAt: column.instant(),
    endDate: column.plainDate(),
    decidedItemIds: column.idList(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    defineCheck('contracts_commission_pct_in_range', 'commission_pct between 0 and 100'),
    defineCheck(
      'contracts_signed_with_dates',
      `status = 'draft' or (signed_at is not null and end_date is not null)`,
    ),
  ],
);

export const payouts = pgTable(
  'payouts',
  {
    ...shopColumns.synced(),
    fieldTimes: column.fieldTimes(),
    consignorId: uuid().notNull(),
    locationId: uuid().notNull(),
    memberId: uuid().notNull(),
    amountCents: column.cents().notNull(),
    periodFrom: column.plainDate().notNull(),
    periodTo: column.plainDate().notNull(),
    method: text({ enum: ['cash', 'transfer'] }).notNull(),
    lineIds: column.idList(),
    entries: jsonb().$type<PayoutEntry[]>().notNull().default([]),
    parties: jsonb().$type<Parties>().notNull(),
    localization: jsonb().$type<Localization>(),
    iban: text(),
    batchId: uuid(),
    batch: jsonb().$type<PayoutBatch>(),
    cashMovementId: uuid(),
    duplicateOfPayoutId: uuid(),
    duplicateDismissed: boolean().notNull().default(false),
    businessDate: column.plainDate().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    index().on(table.shopId, table.consignorId),
    defineCheck('payouts_amount_cents_positive', 'amount_cents > 0'),
    defineCheck('payouts_cash_movement_for_cash', `cash_movement_id is null or method = 'cash'`),
  ],
);

export const consignorAdjustments = pgTable(
  'consignor_adjustments',
  {
    ...shopColumns.synced(),
    consignorId: uuid().notNull(),
    amountCents: column.cents().notNull(),
    reason: text().notNull().default(''),
    itemId: uuid(),
    payoutId: uuid(),
    cashMovementId: uuid(),
    memberId: uuid().notNull(),
    businessDate: column.plainDate().notNull(),
    createdAt: column.instant().notNull(),
    deletedAt: column.instant(),
  },
  (table) => [
    ...defineSyncKeys(table),
    index().on(table.shopId, table.consignorId),
    defineCheck(
      'consignor_adjustments_cash_movement_for_payout',
      'cash_movement_id is null or payout_id is not null',
    ),
  ],
);
