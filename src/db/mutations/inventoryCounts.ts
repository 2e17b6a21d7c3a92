import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { isActiveStatus } from '@/domain/itemStatus';

import { RowNotFoundError } from '../errors';
import type { Db } from '../localDatabase';
import { isActiveItem } from '../queries/catalog';
import { lookUpCode } from '../queries/codes';
import { buildOutcomeSql, isInScope, isReservedOrSold } from '../queries/inventoryCountOutcome';
import { findInventoryCount, listEntries } from '../queries/inventoryCounts';
import {
  containers,
  inventoryCountEntries as entries,
  inventoryCounts,
  items,
  locations,
  type CountOutcome,
  type InventoryCount,
  type Item,
} from '../schema';
import { assertWithinLimit, type MutationContext } from './context';
import { getRestockFields, removeItems, updateItems } from './items';

type CountScope = Pick<InventoryCount, 'locationId' | 'containerId'>;

export type ScanResult = CountOutcome | 'repeated' | 'container';

export interface Corrections {
  movesMisplaced: boolean;
  removesMissing: boolean;
}

const isConsignedItem = isNotNull(items.consignorId);

async function getOpenCount(db: Db, countId: string): Promise<InventoryCount> {
  const count = await findInventoryCount(db, countId);
  if (!count || count.completedAt !== null) throw new RowNotFoundError('inventory_counts', countId);
  return count;
}

/** Resolves to the id of the scope's open count, which it creates when there is none. */
export async function startInventoryCount(
  context: MutationContext,
  { locationId, containerId }: CountScope,
): Promise<string> {
  const { db, now } = context;
  const hasSameScope =
    containerId === null
      ? and(eq(inventoryCounts.locationId, locationId), isNull(inventoryCounts.containerId))
      : eq(inventoryCounts.containerId, containerId);
  const openCount = await db
    .select()
    .from(inventoryCounts)
    .where(and(hasSameScope, isNull(inventoryCounts.completedAt)))
    .get();
  if (openCount) return openCount.id;

  const [table, scopeId] =
    containerId === null ? [locations, locationId] : [containers, containerId];
  const scope = await db
    .select({ name: table.name })
    .from(table)
    .where(eq(table.id, scopeId))
    .get();
  if (!scope)
    throw new RowNotFoundError(containerId === null ? 'locations' : 'containers', scopeId);
  const count = await db
    .insert(inventoryCounts)
    .values({
      id: context.createId(),
      locationId,
      containerId,
      scopeName: scope.name,
      createdAt: now,
    })
    .returning()
    .get();
  // This order groups the missing items by container.
  await db.run(sql`insert into ${entries}
    (count_id, key, is_expected, was_active, location_id, container_id,
      price_cents, is_consigned, is_cached)
    select ${count.id}, ${items.id}, true, true, ${items.locationId}, ${items.containerId},
      ${items.priceCents}, ${isConsignedItem}, not ${isReservedOrSold(count, now)}
    from ${items} where ${isActiveItem} and ${isInScope(count)}
    order by ${items.containerId}, ${items.sku}`);
  return count.id;
}

async function recordScan(
  { db, now }: MutationContext,
  count: InventoryCount,
  { key, item }: { key: string; item?: Item },
): Promise<ScanResult> {
  const scan = {
    scannedAt: now,
    wasActive: item !== undefined && isActiveStatus(item.status),
    locationId: item?.locationId,
    containerId: item?.containerId,
  };
  const [row] = await db
    .insert(entries)
    .values({ countId: count.id, key, ...scan })
    .onConflictDoUpdate({
      target: [entries.countId, entries.key],
      set: scan,
      setWhere: isNull(entries.scannedAt),
    })
    .returning({ id: entries.id });
  if (!row) return 'repeated';
  const [entry] = await listEntries(db, { count, now, condition: eq(entries.id, row.id) });
  const outcome = entry?.outcome ?? 'unknown';
  await db.update(entries).set({ outcome }).where(eq(entries.id, row.id));
  return outcome;
}

/** Counts an item once, whichever of its codes is scanned and however often. */
export async function countCode(
  context: MutationContext,
  { countId, code }: { countId: string; code: string },
): Promise<ScanResult> {
  assertWithinLimit('maxBarcodeLength', code.length);
  const count = await getOpenCount(context.db, countId);
  const match = await lookUpCode(context.db, code);
  if (match.kind === 'container') return 'container';
  const target =
    match.kind === 'item' ? { key: match.item.id, item: match.item } : { key: match.barcode };
  return recordScan(context, count, target);
}

/** Counts an item whose label cannot be scanned. */
export async function countItem(
  context: MutationContext,
  { countId, item }: { countId: string; item: Item },
): Promise<void> {
  await recordScan(context, await getOpenCount(context.db, countId), { key: item.id, item });
}

export async function undoScan(
  { db }: MutationContext,
  { countId, entryId }: { countId: string; entryId: number },
): Promise<void> {
  await getOpenCount(db, countId);
  const isEntry = and(eq(entries.countId, countId), eq(entries.id, entryId));
  await db.delete(entries).where(and(isEntry, eq(entries.isExpected, false)));
  await db.update(entries).set({ scannedAt: null, outcome: null }).where(isEntry);
}

/** Stores each entry's outcome and price, so that the report no longer follows the stock. */
async function freezeOutcomes(db: Db, count: InventoryCount, now: string): Promise<void> {
  const isOfCount = eq(entries.countId, count.id);
  await db.run(sql`update ${entries} set is_cached = true, (outcome, price_cents, is_consigned) = (
      select ${buildOutcomeSql(count, now)}, ${items.priceCents}, ${isConsignedItem}
      from (select 1) left join ${items} on ${items.id} = ${entries.key})
    where ${isOfCount}`);
  await db.delete(entries).where(and(isOfCount, isNull(entries.outcome)));
}

/** Ends the count, and applies the chosen corrections in the same transaction. */
export async function completeInventoryCount(
  context: MutationContext,
  { countId, movesMisplaced, removesMissing }: Corrections & { countId: string },
): Promise<void> {
  const { db, now } = context;
  if (movesMisplaced || removesMissing) context.assertAllowed('applyInventoryCount');
  const count = await getOpenCount(db, countId);
  await freezeOutcomes(db, count, now);

  async function listItems(outcome: CountOutcome): Promise<Item[]> {
    const rows = await listEntries(db, { count, now, condition: eq(entries.outcome, outcome) });
    return rows.flatMap(({ item }) => item ?? []);
  }
  const misplacedItems = movesMisplaced ? await listItems('misplaced') : [];
  const missingItems = removesMissing ? await listItems('missing') : [];

  if (misplacedItems.length > 0) {
    const placement = { locationId: count.locationId, containerId: count.containerId };
    const updates = misplacedItems.map((item) => ({
      id: item.id,
      fields: { ...placement, ...(item.status === 'removed' && getRestockFields(item)) },
    }));
    await updateItems(context, { updates });
  }
  if (missingItems.length > 0) {
    await removeItems(context, { itemIds: missingItems.map(({ id }) => id), reason: 'lost' });
  }
  await db
    .update(inventoryCounts)
    .set({
      completedAt: now,
      movedItemCount: misplacedItems.length,
      removedItemCount: missingItems.length,
    })
    .where(eq(inventoryCounts.id, countId));
}

export async function deleteInventoryCount({ db }: MutationContext, id: string): Promise<void> {
  await db.delete(entries).where(eq(entries.countId, id));
  await db.delete(inventoryCounts).where(eq(inventoryCounts.id, id));
}
