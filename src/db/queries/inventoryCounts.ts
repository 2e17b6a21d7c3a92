import {
  and,
  asc,
  count as countRows,
  desc,
  eq,
  gt,
  isNotNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Db } from '../localDatabase';
import {
  containers,
  inventoryCountEntries as entries,
  inventoryCounts,
  items,
  locations,
  saleLines,
  sales,
  type CountOutcome,
  type InventoryCount,
  type Item,
} from '../schema';
import { sumColumn } from '../sumColumn';
import { buildOutcomeSql, buildPriceSql, cachedOutcome } from './inventoryCountOutcome';
import { createPage, PAGE_SIZE, type Page } from './page';

export const INVENTORY_COUNT_TABLES = [
  inventoryCounts,
  entries,
  items,
  containers,
  locations,
  sales,
  saleLines,
];

export interface OutcomeTotal {
  entryCount: number;
  valueCents: number;
  consignedCount: number;
}

export interface CountSummary {
  count: InventoryCount;
  totals: Record<CountOutcome, OutcomeTotal>;
}

export interface CountProgress {
  count: InventoryCount;
  /** The scans by their outcome at that time, and the expected items that are left. */
  entryCounts: Partial<Record<CountOutcome | 'unscanned', number>>;
}

export interface CountEntry {
  id: number;
  key: string;
  outcome: CountOutcome | null;
  scannedAt: string | null;
  wasActive: boolean;
  priceCents: number | null;
  /** Where the item was recorded; null for an unknown code. */
  locationName: string | null;
  containerName: string | null;
  item: Item | null;
}

const EMPTY_TOTAL: OutcomeTotal = { entryCount: 0, valueCents: 0, consignedCount: 0 };

export function findInventoryCount(db: Db, id: string): Promise<InventoryCount | undefined> {
  return db.select().from(inventoryCounts).where(eq(inventoryCounts.id, id)).get();
}

/** Newest first. */
export async function listInventoryCounts(
  db: Db,
  cursor: string | undefined,
): Promise<Page<InventoryCount & { scanCount: number }, string>> {
  const isScan = and(eq(entries.countId, inventoryCounts.id), isNotNull(entries.scannedAt));
  const rows = await db
    .select({ count: inventoryCounts, scanCount: db.$count(entries, isScan) })
    .from(inventoryCounts)
    .where(cursor === undefined ? undefined : lt(inventoryCounts.createdAt, cursor))
    .orderBy(desc(inventoryCounts.createdAt))
    .limit(PAGE_SIZE);
  const counts = rows.map(({ count, scanCount }) => ({ ...count, scanCount }));
  return createPage(counts, ({ createdAt }) => createdAt);
}

/** Reads only an index, so it can follow every scan in a large location. */
export async function getCountProgress(db: Db, id: string): Promise<CountProgress | null> {
  const count = await findInventoryCount(db, id);
  if (!count) return null;
  const rows = await db
    .select({ outcome: entries.outcome, entryCount: countRows() })
    .from(entries)
    .where(eq(entries.countId, id))
    .groupBy(entries.outcome);
  const pairs = rows.map(
    ({ outcome, entryCount }) => [outcome ?? 'unscanned', entryCount] as const,
  );
  return { count, entryCounts: Object.fromEntries(pairs) };
}

type OutcomeRow = OutcomeTotal & { outcome: CountOutcome | null };

function sumCachedEntries(db: Db, count: InventoryCount): Promise<OutcomeRow[]> {
  return db
    .select({
      outcome: cachedOutcome,
      entryCount: countRows(),
      valueCents: sumColumn(entries.priceCents),
      consignedCount: sumColumn(entries.isConsigned),
    })
    .from(entries)
    .where(and(eq(entries.countId, count.id), eq(entries.isCached, true)))
    .groupBy(entries.outcome);
}

function sumUncachedEntries(db: Db, count: InventoryCount, now: string): Promise<OutcomeRow[]> {
  return db
    .select({
      outcome: buildOutcomeSql(count, now),
      entryCount: countRows(),
      valueCents: sumColumn(buildPriceSql(count)),
      consignedCount: countRows(items.consignorId),
    })
    .from(entries)
    .leftJoin(items, eq(items.id, entries.key))
    .where(and(eq(entries.countId, count.id), eq(entries.isCached, false)))
    .groupBy(sql`1`);
}

export async function getCountSummary(
  db: Db,
  id: string,
  now: string,
): Promise<CountSummary | null> {
  const count = await findInventoryCount(db, id);
  if (!count) return null;
  const rows = [
    ...(await sumCachedEntries(db, count)),
    ...(await sumUncachedEntries(db, count, now)),
  ];
  const totals = {
    found: EMPTY_TOTAL,
    missing: EMPTY_TOTAL,
    misplaced: EMPTY_TOTAL,
    unknown: EMPTY_TOTAL,
  };
  for (const { outcome, entryCount, valueCents, consignedCount } of rows) {
    if (outcome === null) continue;
    const total = totals[outcome];
    totals[outcome] = {
      entryCount: total.entryCount + entryCount,
      valueCents: total.valueCents + valueCents,
      consignedCount: total.consignedCount + consignedCount,
    };
  }
  return { count, totals };
}

interface EntrySelection {
  count: InventoryCount;
  now: string;
  condition?: SQL;
  order?: SQL;
  /** Defaults to all entries. */
  limit?: number;
}

export function listEntries(
  db: Db,
  { count, now, condition, order = asc(entries.id), limit = -1 }: EntrySelection,
): Promise<CountEntry[]> {
  return db
    .select({
      id: entries.id,
      key: entries.key,
      outcome: buildOutcomeSql(count, now),
      scannedAt: entries.scannedAt,
      wasActive: entries.wasActive,
      priceCents: buildPriceSql(count),
      locationName: locations.name,
      containerName: containers.name,
      item: items,
    })
    .from(entries)
    .leftJoin(items, eq(items.id, entries.key))
    .leftJoin(locations, eq(locations.id, entries.locationId))
    .leftJoin(containers, eq(containers.id, entries.containerId))
    .where(and(eq(entries.countId, count.id), condition))
    .orderBy(order)
    .limit(limit);
}

export async function listEntriesByOutcome(
  db: Db,
  { count, now, outcome }: { count: InventoryCount; now: string; outcome: CountOutcome },
  afterId = 0,
): Promise<Page<CountEntry, number>> {
  const condition = and(
    gt(entries.id, afterId),
    // SQLite tests this before the join, so it reads the items of few entries.
    or(eq(entries.isCached, false), eq(cachedOutcome, outcome)),
    eq(buildOutcomeSql(count, now), outcome),
  );
  const rows = await listEntries(db, { count, now, condition, limit: PAGE_SIZE });
  return createPage(rows, ({ id }) => id);
}

/** The most recent scans, newest first. */
export function listLatestScans(db: Db, count: InventoryCount, now: string): Promise<CountEntry[]> {
  const condition = and(isNotNull(entries.scannedAt), isNotNull(buildOutcomeSql(count, now)));
  return listEntries(db, {
    count,
    now,
    condition,
    order: desc(entries.scannedAt),
    limit: PAGE_SIZE,
  });
}
