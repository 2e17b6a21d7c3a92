import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PulledRow } from '@/api/types';

import { booleanColumn, idListColumn, jsonColumn } from './columns';

export const payouts = sqliteTable(
  'payouts',
  {
    id: text().primaryKey(),
    consignorId: text().notNull(),
    locationId: text().notNull(),
    memberId: text().notNull(),
    amountCents: integer().notNull(),
    periodFrom: text().notNull(),
    periodTo: text().notNull(),
    method: text({ enum: ['cash', 'transfer'] }).notNull(),
    lineIds: idListColumn(),
    entries: jsonColumn<PulledRow<'payouts'>['entries']>().notNull(),
    parties: jsonColumn<PulledRow<'payouts'>['parties']>().notNull(),
    localization: jsonColumn<PulledRow<'payouts'>['localization']>(),
    iban: text(),
    batchId: text(),
    batch: jsonColumn<PulledRow<'payouts'>['batch']>(),
    cashMovementId: text(),
    duplicateOfPayoutId: text(),
    duplicateDismissed: booleanColumn(),
    businessDate: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('payouts_consignor').on(table.consignorId, table.createdAt),
    index('payouts_created').on(table.createdAt, table.id),
    index('payouts_period_end').on(table.periodTo, table.consignorId),
    index('payouts_batch').on(table.batchId).where(isNotNull(table.batchId)),
    index('payouts_duplicate')
      .on(table.duplicateOfPayoutId)
      .where(isNotNull(table.duplicateOfPayoutId)),
  ],
);

export const consignorAdjustments = sqliteTable(
  'consignor_adjustments',
  {
    id: text().primaryKey(),
    consignorId: text().notNull(),
    amountCents: integer().notNull(),
    reason: text().notNull(),
    itemId: text(),
    payoutId: text(),
    cashMovementId: text(),
    memberId: text().notNull(),
    businessDate: text().notNull(),
    createdAt: text().notNull(),
    deletedAt: text(),
  },
  (table) => [
    index('consignor_adjustments_consignor').on(table.consignorId),
    index('consignor_adjustments_payout').on(table.payoutId),
  ],
);

/** Local only. Triggers derive it from sale lines, adjustments and payouts; never write to it. */
export const consignorBalances = sqliteTable('consignor_balances', {
  consignorId: text().primaryKey(),
  balanceCents: integer().notNull(),
});

export type Payout = typeof payouts.$inferSelect;
export type ConsignorAdjustment = typeof consignorAdjustments.$inferSelect;
