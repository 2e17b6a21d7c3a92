import { isNotNull } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { VatScheme } from '@/domain/vat';

import { booleanColumn } from './columns';

export const sales = sqliteTable(
  'sales',
  {
    id: text().primaryKey(),
    locationId: text().notNull(),
    memberId: text().notNull(),
    deviceId: text().notNull(),
    number: text().notNull(),
    totalCents: integer().notNull(),
    discountCents: integer().notNull(),
    method: text({ enum: ['cash', 'card', 'other', 'split'] }).notNull(),
    cashCents: integer().notNull(),
    cardCents: integer().notNull(),
    otherCents: integer().notNull(),
    cashReceivedCents: integer(),
    cardPaymentRef: text(),
    status: text({ enum: ['completed', 'partially_refunded', 'refunded'] }).notNull(),
    businessDate: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    // The last two columns make it a covering index for revenue.
    index('sales_business_date').on(
      table.businessDate,
      table.createdAt,
      table.locationId,
      table.totalCents,
    ),
  ],
);

export const saleLines = sqliteTable(
  'sale_lines',
  {
    id: text().primaryKey(),
    saleId: text().notNull(),
    lineIndex: integer().notNull(),
    businessDate: text().notNull(),
    locationId: text().notNull(),
    itemId: text(),
    skuSnapshot: text(),
    titleSnapshot: text().notNull(),
    brandSnapshot: text(),
    categoryId: text(),
    priceCents: integer().notNull(),
    discountCents: integer().notNull(),
    costCents: integer(),
    consignorId: text(),
    commissionPct: real(),
    consignorShareCents: integer().notNull(),
    vatScheme: text().$type<VatScheme>().notNull(),
    vatRatePct: real().notNull(),
    vatCents: integer().notNull(),
    refunded: booleanColumn(),
    conflictStatus: text({ enum: ['open', 'refunded', 'reassigned', 'kept'] }),
  },
  (table) => [
    index('sale_lines_sale').on(table.saleId),
    index('sale_lines_item').on(table.itemId),
    index('sale_lines_conflict').on(table.conflictStatus).where(isNotNull(table.conflictStatus)),
  ],
);

export type Sale = typeof sales.$inferSelect;
export type SaleLine = typeof saleLines.$inferSelect;
