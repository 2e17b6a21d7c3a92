import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { booleanColumn } from './columns';

export const refunds = sqliteTable(
  'refunds',
  {
    id: text().primaryKey(),
    saleId: text().notNull(),
    locationId: text().notNull(),
    memberId: text().notNull(),
    deviceId: text().notNull(),
    amountCents: integer().notNull(),
    method: text({ enum: ['cash', 'card', 'other', 'split'] }).notNull(),
    reason: text().notNull(),
    businessDate: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('refunds_sale').on(table.saleId),
    index('refunds_business_date').on(table.businessDate, table.createdAt),
  ],
);

export const refundLines = sqliteTable(
  'refund_lines',
  {
    id: text().primaryKey(),
    refundId: text().notNull(),
    saleLineId: text().notNull(),
    amountCents: integer().notNull(),
    cashCents: integer().notNull(),
    cardCents: integer().notNull(),
    otherCents: integer().notNull(),
    removeItem: booleanColumn(),
    conflictStatus: text({ enum: ['open', 'voided', 'kept'] }),
  },
  (table) => [
    index('refund_lines_refund').on(table.refundId),
    index('refund_lines_sale_line').on(table.saleLineId),
    index('refund_lines_conflict').on(table.conflictStatus).where(isNotNull(table.conflictStatus)),
  ],
);

export type Refund = typeof refunds.$inferSelect;
export type RefundLine = typeof refundLines.$inferSelect;
