import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { listDates } from '@/domain/period';
import { RANKING_LENGTH, type RankingDimension } from '@/domain/statistics';
import { normalizeSearchText } from '@/domain/text';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { getCategoryPaths } from '../queries/categoryPaths';
import { isUncontestedLine, lineNetCents, type ReportScope } from '../queries/lineFigures';
import { consignors, saleLines } from '../schema';
import { DIMENSION_COLUMNS, listValues, sumNetByValue } from './lineTotals';
import { selectLinesRefundedAfter, type RefundedAmounts } from './refundedLines';

/** The key of the lines without a category. */
const NO_CATEGORY_KEY = 'none';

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

function getKey(dimension: RankingDimension, value: string): string | null {
  if (dimension === 'brand') return normalizeSearchText(value) || null;
  return value || (dimension === 'category' ? NO_CATEGORY_KEY : null);
}

async function getNames(
  db: Db,
  dimension: RankingDimension,
  keys: string[],
): Promise<Map<string, string>> {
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
  const centsByValue = await sumNetByValue(db, scope, dimension);
  for (const refund of refundedAmounts) {
    const value = refund[dimension] ?? '';
    centsByValue.set(value, (centsByValue.get(value) ?? 0) - refund.amountCents);
  }

  const entriesByKey = new Map<string, RankingEntry>();
  for (const [value, cents] of [...centsByValue].sort((first, second) => second[1] - first[1])) {
    const key = getKey(dimension, value);
    if (key === null || (onlyKey !== undefined && key !== onlyKey)) continue;
    const entry = entriesByKey.get(key) ?? { key, name: value, revenueCents: 0 };
    entriesByKey.set(key, { ...entry, revenueCents: entry.revenueCents + cents });
  }
  const entries = [...entriesByKey.values()]
    .sort((first, second) => second.revenueCents - first.revenueCents)
    .slice(0, RANKING_LENGTH);
  if (dimension === 'brand') return entries;

  const names = await getNames(
    db,
    dimension,
    entries.map(({ key }) => key),
  );
  return entries.map((entry) => ({ ...entry, name: names.get(entry.key) ?? '' }));
}

/** Matches the sale lines behind the ranking entry with `key`. */
export async function matchRankingEntry(
  db: Db,
  dimension: RankingDimension,
  key: string,
): Promise<SQL> {
  const column = DIMENSION_COLUMNS[dimension];
  if (dimension !== 'brand')
    return key === NO_CATEGORY_KEY ? sql`${column} is null` : eq(column, key);
  const brands = await listValues(db, dimension);
  return inArray(
    column,
    brands.filter((brand) => getKey(dimension, brand) === key),
  );
}

/** Lists the lines with the highest net amounts, without those refunded within the period. */
export function listTopLines(db: Db, scope: ReportScope): Promise<TopLine[]> {
  // With a list of dates, SQLite reads each day from its highest amount down and stops early.
  const topRowIds = sql`select rowid from ${saleLines}
    where ${inList(saleLines.businessDate, listDates(scope))}
      and ${scope.locationId ? eq(saleLines.locationId, scope.locationId) : sql`true`}
      and ${isUncontestedLine}
      and (not ${saleLines.refunded} or rowid in (${selectLinesRefundedAfter(scope.to)}))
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
