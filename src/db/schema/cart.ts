import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Discount } from '@/domain/cart';

import { jsonColumn } from './columns';

export interface StoredCartLine {
  id: string;
  /** Null for a custom sale line. An item's current title and price replace the stored ones. */
  itemId: string | null;
  title: string;
  priceCents: number;
  categoryId: string | null;
  discount: Discount | null;
  /** `reservedUntil` of the other device's lease that the member chose to take over. */
  overriddenLease?: string;
}

/** Local. At most one row, which exists only while the cart has lines. */
export const carts = sqliteTable('carts', {
  /** The id of the future sale, which makes confirming idempotent. */
  saleId: text().primaryKey(),
  lines: jsonColumn<StoredCartLine[]>().notNull(),
  discount: jsonColumn<Discount>(),
});

export type StoredCart = typeof carts.$inferSelect;
