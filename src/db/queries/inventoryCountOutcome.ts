import { sql, type SQL } from 'drizzle-orm';

import { addPlainDays } from '@/domain/period';

import {
  inventoryCountEntries as entries,
  items,
  saleLines,
  sales,
  type CountOutcome,
  type InventoryCount,
} from '../schema';
import { isActiveItem } from './catalog';

export function isInScope({ locationId, containerId }: InventoryCount): SQL {
  return containerId === null
    ? sql`${items.locationId} is ${locationId}`
    : sql`${items.containerId} is ${containerId}`;
}

/** Matches an item that is in a cart, or that was sold since the count started. */
export function isReservedOrSold(count: InventoryCount, now: string): SQL {
  const isReserved = sql`coalesce(${items.reservedUntil} > ${now}, false)`;
  // Not correlated, so SQLite runs it once. In any time zone, the business date of a later sale is
  // at most a day before the UTC date; that bound selects the index.
  const earliestBusinessDate = addPlainDays(count.createdAt.slice(0, 10), -1);
  const wasSoldDuringCount = sql`${items.id} in (select ${saleLines.itemId} from ${sales}
    cross join ${saleLines} on ${saleLines.saleId} = ${sales.id}
    where ${sales.businessDate} >= ${earliestBusinessDate} and ${sales.createdAt} >= ${count.createdAt})`;
  // IN gives null for no match when a line has no item.
  return sql`(${isReserved} or (${wasSoldDuringCount}) is true)`;
}

/** What `buildOutcomeSql` gives for an entry with `isCached`. */
export const cachedOutcome = sql<CountOutcome>`coalesce(${entries.outcome}, 'missing')`;

/**
 * Classifies an entry that is left-joined to its item. Null excludes it from the result. The shop
 * keeps trading during a count, so an item that was sold, reserved or moved is not a discrepancy.
 */
export function buildOutcomeSql(count: InventoryCount, now: string): SQL<CountOutcome | null> {
  if (count.completedAt !== null) return sql`${entries.outcome}`;

  const wasMovedAfterScan = sql`(${items.locationId} is not ${entries.locationId}
    or ${items.containerId} is not ${entries.containerId})`;
  // An unknown code can become an item's SKU or barcode later in the count.
  const isCodeAssigned = sql`exists (select 1 from ${items} as holder
    where (holder.sku = ${entries.key} or holder.barcode = ${entries.key})
      and holder.deleted_at is null)`;
  const wasBarcodeScanned = sql`${items.barcode} is not null and exists (select 1 from ${entries} as scan
    where scan.count_id = ${count.id} and scan.key = ${items.barcode})`;

  return sql`case
    when ${entries.scannedAt} is null then case
      when ${items.id} is null or not ${isActiveItem} or not (${isInScope(count)}) then null
      when ${isReservedOrSold(count, now)} then null
      when ${wasBarcodeScanned} then 'found' else 'missing' end
    when ${items.id} is null then case when not ${isCodeAssigned} then 'unknown' end
    when ${items.deletedAt} is not null then null
    when ${isActiveItem} then case
      when ${isInScope(count)} or ${wasMovedAfterScan} then 'found' else 'misplaced' end
    when ${entries.wasActive} then 'found'
    when ${items.removalReason} = 'lost' then 'misplaced'
    else 'unknown' end`;
}

export function buildPriceSql({ completedAt }: InventoryCount): SQL<number | null> {
  return sql`${completedAt === null ? items.priceCents : entries.priceCents}`;
}
