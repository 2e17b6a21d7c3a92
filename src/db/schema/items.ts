import { isNotNull, isNull, sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredItemStatus } from '@/domain/itemStatus';

import { idListColumn } from './columns';

/** Repeats `isActiveItem`, so that queries with that condition can use a partial index. */
const IS_ACTIVE = sql`status in ('draft', 'in_stock') and deleted_at is null`;

export const items = sqliteTable(
  'items',
  {
    id: text().primaryKey(),
    sku: text().notNull(),
    barcode: text(),
    title: text().notNull(),
    brand: text(),
    size: text(),
    condition: text({ enum: ['new', 'excellent', 'good', 'fair'] }).notNull(),
    categoryId: text(),
    locationId: text().notNull(),
    containerId: text(),
    costCents: integer(),
    priceCents: integer(),
    consignorId: text(),
    commissionPct: real(),
    contractId: text(),
    status: text().$type<StoredItemStatus>().notNull(),
    photoIds: idListColumn(),
    notes: text().notNull().default(''),
    intakeDate: text().notNull(),
    removalReason: text({ enum: ['damaged', 'lost', 'donated', 'other'] }),
    removedDate: text(),
    soldByLineId: text(),
    reservedByDeviceId: text(),
    reservedUntil: text(),
    createdAt: text().notNull(),
    createdBy: text().notNull(),
    updatedAt: text().notNull(),
    updatedBy: text().notNull(),
    deletedAt: text(),
  },
  (table) => [
    index('items_sku').on(table.sku),
    index('items_barcode').on(table.barcode),
    index('items_consignor').on(table.consignorId),
    index('items_category').on(table.categoryId),
    index('items_location').on(table.locationId),
    index('items_container').on(table.containerId),
    index('items_created').on(table.createdAt),
    index('items_price').on(table.priceCents),
    index('items_status_intake').on(table.status, table.intakeDate).where(isNull(table.deletedAt)),
    index('items_active_contract').on(table.contractId, table.id).where(IS_ACTIVE),
    // Covers a container's item count and value.
    index('items_active_container')
      .on(table.containerId, table.createdAt, table.priceCents, table.status, table.deletedAt)
      .where(IS_ACTIVE),
    index('items_reserved').on(table.reservedUntil).where(isNotNull(table.reservedUntil)),
  ],
);

export const itemEvents = sqliteTable(
  'item_events',
  {
    id: text().primaryKey(),
    itemId: text().notNull(),
    field: text({ enum: ['status', 'priceCents', 'consignorId', 'commissionPct'] }).notNull(),
    oldValue: text(),
    newValue: text(),
    memberId: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('item_events_item').on(table.itemId)],
);

export type Item = typeof items.$inferSelect;
export type ItemEvent = typeof itemEvents.$inferSelect;
