import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PulledRow } from '@/api/types';

import { idListColumn, jsonColumn } from './columns';

export const contracts = sqliteTable(
  'contracts',
  {
    id: text().primaryKey(),
    consignorId: text().notNull(),
    number: text().notNull(),
    commissionPct: real().notNull(),
    durationDays: integer().notNull(),
    unsoldRule: text({ enum: ['return', 'donate', 'reduce_price'] }).notNull(),
    itemIds: idListColumn(),
    items: jsonColumn<PulledRow<'contracts'>['items']>(),
    terms: text(),
    parties: jsonColumn<PulledRow<'contracts'>['parties']>(),
    localization: jsonColumn<PulledRow<'contracts'>['localization']>(),
    status: text({ enum: ['draft', 'signed'] }).notNull(),
    signedAt: text(),
    endDate: text(),
    decidedItemIds: idListColumn(),
    createdAt: text().notNull(),
    deletedAt: text(),
  },
  (table) => [
    index('contracts_consignor').on(table.consignorId),
    index('contracts_created').on(table.createdAt, table.id),
    // Covers the attention counts, which would otherwise read past each row's frozen items.
    index('contracts_end').on(table.endDate, table.id, table.decidedItemIds),
  ],
);

export type Contract = typeof contracts.$inferSelect;
