import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column, defineCheck, defineLookupIndex, defineSyncKeys } from './columns.js';
import { shopColumns, VAT_SCHEMES } from './shops.js';

export const sales = pgTable(
  'sales',
  {
    ...shopColumns.synced(),
    locationId: uuid().notNull(),
    memberId: uuid().notNull(),
    deviceId: uuid().notNull(),
    number: text().notNull(),
    totalCents: column.cents().notNull(),
    discountCents: column.cents().notNull(),
    method: text({ enum: ['cash', 'card', 'other', 'split'] }).notNull(),
    cashCents: column.cents().notNull(),
    cardCents: column.cents().notNull(),
    otherCents: column.cents().notNull(),
    cashReceivedCents: column.cents(),
    cardPaymentRef: text(),
    status: text({ enum: ['completed', 'partially_refunded', 'refunded'] })
      .notNull()
      .default('completed'),
    businessDate: column.plainDate().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    defineCheck(
      'sales_amounts_not_negative',
      'least(discount_cents, cash_cents, card_cents, other_cents) >= 0',
    ),
    defineCheck(
      'sales_payment_parts_sum_to_total_cents',
      'cash_cents + card_cents + other_cents = total_cents',
    ),
    defineCheck(
      'sales_method_matches_payment_parts',
      `total_cents = case method when 'cash' then cash_cents when 'card' then card_cents ` +
        `when 'other' then other_cents else total_cents end`,
    ),
    defineCheck('sales_cash_received_cents_covers_cash_cents', 'cash_received_cents >= cash_cents'),
  ],
);

export const saleLines = pgTable(
  'sale_lines',
  {
    ...shopColumns.synced(),
    saleId: uuid().notNull(),
    lineIndex: integer().notNull(),
    businessDate: column.plainDate().notNull(),
    locationId: uuid().notNull(),
    itemId: uuid(),
    skuSnapshot: text(),
    titleSnapshot: text().notNull(),
    brandSnapshot: text(),
    categoryId: uuid(),
    priceCents: column.cents().notNull(),
    discountCents: column.cents().notNull(),
    costCents: column.cents(),
    consignorId: uuid(),
    commissionPct: column.percentage(),
    consignorShareCents: column.cents().notNull(),
    vatScheme: text({ enum: VAT_SCHEMES }).notNull().default('none'),
    vatRatePct: column.percentage().notNull().default(0),
    vatCents: column.cents().notNull().default(0),
    refunded: boolean().notNull().default(false),
    conflictStatus: text({ enum: ['open', 'refunded', 'reassigned', 'kept'] }),
  },
  (table) => [
    ...defineSyncKeys(table),
    index().on(table.shopId, table.saleId),
    defineLookupIndex(table.shopId, table.consignorId),
    defineLookupIndex(table.shopId, table.conflictStatus),
    defineCheck(
      'sale_lines_discount_cents_within_price_cents',
      'discount_cents between 0 and price_cents',
    ),
    // round() on numeric rounds half away from zero, which is half up for these amounts.
    defineCheck(
      'sale_lines_consignor_share_cents_matches_commission_pct',
      'case when consignor_id is null then consignor_share_cents = 0 ' +
        'else commission_pct is not null and consignor_share_cents = ' +
        'round((price_cents - discount_cents) * (100 - commission_pct) * 0.01) end',
    ),
    defineCheck(
      'sale_lines_vat_cents_within_net_price',
      'vat_cents between 0 and price_cents - discount_cents',
    ),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    ...shopColumns.synced(),
    saleId: uuid().notNull(),
    locationId: uuid().notNull(),
    memberId: uuid().notNull(),
    deviceId: uuid().notNull(),
    amountCents: column.cents().notNull(),
    method: text({ enum: ['cash', 'card', 'other', 'split'] }).notNull(),
    reason: text().notNull().default(''),
    businessDate: column.plainDate().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    defineCheck('refunds_amount_cents_not_negative', 'amount_cents >= 0'),
  ],
);

export const refundLines = pgTable(
  'refund_lines',
  {
    ...shopColumns.synced(),
    refundId: uuid().notNull(),
    saleLineId: uuid().notNull(),
    amountCents: column.cents().notNull(),
    cashCents: column.cents().notNull(),
    cardCents: column.cents().notNull(),
    otherCents: column.cents().notNull(),
    removeItem: boolean().notNull().default(false),
    conflictStatus: text({ enum: ['open', 'voided', 'kept'] }),
  },
  (table) => [
    ...defineSyncKeys(table),
    defineCheck(
      'refund_lines_amounts_not_negative',
      'least(cash_cents, card_cents, other_cents) >= 0',
    ),
    defineCheck(
      'refund_lines_payment_parts_sum_to_amount_cents',
      'cash_cents + card_cents + other_cents = amount_cents',
    ),
  ],
);
