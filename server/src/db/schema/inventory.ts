import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column, defineCheck, defineLookupIndex, defineSyncKeys } from './columns.js';
import { shopColumns } from './shops.js';

export const categories = pgTable(
  'categories',
  { ...shopColumns.editable(), name: text().notNull(), parentId: uuid() },
  (table) => defineSyncKeys(table),
);

export const containers = pgTable(
  'containers',
  {
    ...shopColumns.editable(),
    locationId: uuid().notNull(),
    name: text().notNull(),
    code: text().notNull(),
  },
  (table) => defineSyncKeys(table),
);

export const items = pgTable(
  'items',
  {
    ...shopColumns.editable(),
    sku: text().notNull(),
    barcode: text(),
    title: text().notNull(),
    brand: text(),
    size: text(),
    condition: text({ enum: ['new', 'excellent', 'good', 'fair'] })
      .notNull()
      .default('good'),
    categoryId: uuid(),
    locationId: uuid().notNull(),
    containerId: uuid(),
    costCents: column.cents(),
    priceCents: column.cents(),
    consignorId: uuid(),
    commissionPct: column.percentage(),
    contractId: uuid(),
    status: text({ enum: ['draft', 'in_stock', 'sold', 'returned_to_consignor', 'removed'] })
      .notNull()
      .default('in_stock'),
    photoIds: column.idList(),
    notes: text().notNull().default(''),
    intakeDate: column.plainDate().notNull(),
    removalReason: text({ enum: ['damaged', 'lost', 'donated', 'other'] }),
    removedDate: column.plainDate(),
    soldByLineId: uuid(),
    reservedByDeviceId: uuid(),
    reservedUntil: column.instant(),
    createdAt: column.instant().notNull(),
    createdBy: uuid().notNull(),
    updatedAt: column.instant().notNull(),
    updatedBy: uuid().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    defineLookupIndex(table.shopId, table.barcode),
    defineLookupIndex(table.shopId, table.reservedByDeviceId),
    defineCheck('items_amounts_not_negative', 'price_cents >= 0 and cost_cents >= 0'),
    defineCheck('items_commission_pct_in_range', 'commission_pct between 0 and 100'),
    defineCheck(
      'items_price_cents_set_when_for_sale',
      `price_cents is not null or status not in ('in_stock', 'sold')`,
    ),
    defineCheck('items_sold_by_a_line', `(status = 'sold') = (sold_by_line_id is not null)`),
  ],
);

export const itemEvents = pgTable(
  'item_events',
  {
    ...shopColumns.synced(),
    itemId: uuid().notNull(),
    field: text({ enum: ['status', 'priceCents', 'consignorId', 'commissionPct'] }).notNull(),
    oldValue: text(),
    newValue: text(),
    memberId: uuid().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => defineSyncKeys(table),
);

export const photos = pgTable(
  'photos',
  {
    ...shopColumns.synced(),
    itemId: uuid().notNull(),
    storagePath: text().notNull(),
    /** When the purge job first found that the item no longer shows the photo. Not synced. */
    removedAt: column.instant(),
    hasFiles: boolean().notNull().default(true),
  },
  (table) => [...defineSyncKeys(table), index().on(table.shopId, table.itemId)],
);
