import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { RANKING_LENGTH, type RankingDimension } from '@/domain/statistics';
import { normalizeSearchText } from '@/domain/text';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { getCategoryPaths } from '../queries/categoryPaths';
import { lineNetCents, matchScope, type ReportScope } from '../queries/lineFigures';
import { consignors, saleLines } from '../schema';
import { matchStandingLines, type RefundedAmounts } from './refundedLines';

/** The key of the lines without a category. */
export const NO_CATEGORY_KEY = 'none';

const DIMENSION_COLUMNS = {
  category: saleLines.categoryId,
  consignor: saleLines.consignorId,
  brand: saleLines.brandSnapshot,
};

export interface RankingEntry {
  /** An id, NO_CATEGORY_KEY, or a brand without case and accents. */
  key: string;
  /** Empty for NO_CATEGORY_KEY. */
  name: string;
  revenueCents: number;
}

export interface TopLine {
  id: string;
  saleId: string;
  title: string;
  revenueCents: number;
}

/** Defines `distinct_values(value)` with one index seek for each value, instead of a scan. */
function withDistinctValues(dimension: RankingDimension): SQL {
  const column = DIMENSION_COLUMNS[dimension];
  return sql`with recursive distinct_values(value) as (
    select min(${column}) from ${saleLines} where ${column} is not null
    union all
    select (select min(${column}) from ${saleLines} where ${column} > value)
    from distinct_values where value is not null
  )`;
}

/** Sums one index range for each value. GROUP BY would first sort all lines of the period. */
async function sumSalesByValue(
  db: Db,
  scope: ReportScope,
  dimension: RankingDimension,
): Promise<[string | null, number | null][]> {
  const column = DIMENSION_COLUMNS[dimension];
  // The recursion ends with null. Only `is` matches it, which gives the lines without a category.
  const matchValue = dimension === 'category' ? sql`${column} is value` : sql`${column} = value`;
  return db.all(sql`${withDistinctValues(dimension)}
    select value, (
      select sum(${lineNetCents}) from ${saleLines} where ${matchValue} and ${matchScope(saleLines, scope)}
    ) from distinct_values`);
}

function getKey(dimension: RankingDimension, value: string | null): string | null {
  if (value === null) return dimension === 'category' ? NO_CATEGORY_KEY : null;
  return dimension === 'brand' ? normalizeSearchText(value) || null : value;
}

async function getNames(db: Db, dimension: RankingDimension, keys: string[]): Promise<Map<string, string>> {
  if (dimension === 'category') return getCategoryPaths(db);
  const rows = await db
    .select({ id: consignors.id, name: consignors.name })
    .from(consignors)
    .where(inList(consignors.id, keys));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

interface RankingOptions {
  dimension: RankingDimension;
  refundedAmounts: RefundedAmounts[];
  /** Returns only this entry, whatever its rank. */
  onlyKey?: string;
}

/** Lists the RANKING_LENGTH highest revenues. A brand is named by its best-selling spelling. */
export async function listRanking(
  db: Db,
  scope: ReportScope,
  { dimension, refundedAmounts, onlyKey }: RankingOptions,
): Promise<RankingEntry[]> {
  const centsByValue = new Map<string | null, number>();
  for (const [value, cents] of await sumSalesByValue(db, scope, dimension)) {
    if (cents !== null) centsByValue.set(value, cents);
  }
  for (const { [dimension]: value, amountCents } of refundedAmounts) {
    centsByValue.set(value, (centsByValue.get(value) ?? 0) - amountCents);
  }

  const entriesByKey = new Map<string, RankingEntry>();
  for (const [value, cents] of [...centsByValue].sort((first, second) => second[1] - first[1])) {
    const key = getKey(dimension, value);
    if (key === null || (onlyKey !== undefined && key !== onlyKey)) continue;
    const entry = entriesByKey.get(key) ?? { key, name: value ?? '', revenueCents: 0 };
    entriesByKey.set(key, { ...entry, revenueCents: entry.revenueCents + cents });
  }
  const entries = [...entriesByKey.values()]
    .sort((first, second) => second.revenueCents - first.revenueCents)
    .slice(0, RANKING_LENGTH);
  if (dimension === 'brand') return entries;

  const names = await getNames(db, dimension, entries.map(({ key }) => key));
  return entries.map((entry) => ({ ...entry, name: names.get(entry.key) ?? '' }));
}

/** Matches the sale lines behind the ranking entry with `key`. */
export async function matchRankingEntry(db: Db, dimension: RankingDimension, key: string): Promise<SQL> {
  const column = DIMENSION_COLUMNS[dimension];
  if (dimension !== 'brand') return key === NO_CATEGORY_KEY ? sql`${column} is null` : eq(column, key);
  const rows = await db.all<[string]>(
    sql`${withDistinctValues(dimension)} select value from distinct_values where value is not null`,
  );
  const spellings = rows.map(([brand]) => brand).filter((brand) => getKey(dimension, brand) === key);
  return inArray(column, spellings);
}

/** Lists the lines with the highest net amounts, without those refunded within the period. */
export function listTopLines(db: Db, scope: ReportScope): Promise<TopLine[]> {
  const topRowIds = sql`select rowid from ${saleLines}
    where ${matchScope(saleLines, scope)} and ${matchStandingLines(scope.to)}
    order by ${lineNetCents} desc limit ${RANKING_LENGTH}`;
  return db
    .select({
      id: saleLines.id,
      saleId: saleLines.saleId,
      title: saleLines.titleSnapshot,
      revenueCents: lineNetCents,
    })
    .from(saleLines)
    .where(sql`rowid in (${topRowIds})`)
    .orderBy(desc(lineNetCents), saleLines.titleSnapshot);
}
