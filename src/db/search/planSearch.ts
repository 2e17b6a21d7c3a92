import { isNull, sql, type SQL } from 'drizzle-orm';

import { hasFewRows } from '../hasFewRows';
import type { Db } from '../localDatabase';
import { items } from '../schema';
import type { ItemCriteria, ItemSort } from './criteria';
import { listFilters, type Filter } from './filters';
import { itemSearchTexts } from './tables';
import { buildTextMatch, type TextMatch } from './textMatch';

export interface SearchPlan {
  source: SQL;
  conditions: SQL[];
  sortKey: SQL;
  /** Unique per row. */
  tieBreaker: SQL;
  isDescending: boolean;
}

const SORT_ORDERS: Record<ItemSort, Pick<SearchPlan, 'sortKey' | 'isDescending'>> = {
  newest: { sortKey: sql`${items.createdAt}`, isDescending: true },
  priceAscending: { sortKey: sql`${items.priceCents}`, isDescending: false },
  priceDescending: { sortKey: sql`${items.priceCents}`, isDescending: true },
  longestInStock: { sortKey: sql`${items.intakeDate}`, isDescending: false },
};

const ITEM_ROWID = sql`${items}.rowid`;
const TEXT_JOIN = sql`${itemSearchTexts.itemId} = ${items.id}`;

async function findSelectiveFilter(db: Db, filters: Filter[]): Promise<Filter | undefined> {
  for (const filter of filters) {
    if (await hasFewRows(db, sql`select 1 from ${items} where ${filter.indexedCondition}`))
      return filter;
  }
  return undefined;
}

function planItemScan(sort: ItemSort, conditions: SQL[], match: TextMatch | null): SearchPlan {
  return {
    source: match ? sql`${items} cross join ${itemSearchTexts} on ${TEXT_JOIN}` : sql`${items}`,
    conditions: match ? [...conditions, match.residualCondition] : conditions,
    tieBreaker: ITEM_ROWID,
    ...SORT_ORDERS[sort],
  };
}

function planTextScan(sort: ItemSort, conditions: SQL[], match: TextMatch): SearchPlan {
  return {
    source: sql`${match.source} cross join ${items} on ${TEXT_JOIN}`,
    conditions: [...conditions, match.sourceCondition],
    tieBreaker: ITEM_ROWID,
    ...SORT_ORDERS[sort],
  };
}

export async function planSearch(db: Db, criteria: ItemCriteria, now: Date): Promise<SearchPlan> {
  const { text = '', sort = 'newest' } = criteria;
  const match = buildTextMatch(text);
  const filters = listFilters(criteria, now);
  const selectiveFilter = await findSelectiveFilter(db, filters);
  const conditions = [
    isNull(items.deletedAt),
    ...filters.map((filter) =>
      // Without the subquery, SQLite prefers the sort index to a range of the filter's.
      filter === selectiveFilter
        ? sql`${ITEM_ROWID} in (select rowid from ${items} where ${filter.indexedCondition})`
        : filter.residualCondition,
    ),
  ];
  if (!match) return planItemScan(sort, conditions, null);

  const isTextFirst =
    !selectiveFilter && (sort === 'newest' || (await hasFewRows(db, match.countingQuery)));
  const plan = (isTextFirst ? planTextScan : planItemScan)(sort, conditions, match);
  if (sort !== 'newest') return plan;

  // Both plans order by sequence, so a cursor stays valid when the next page takes the other one.
  const sequence = isTextFirst ? match.sequence : sql`${itemSearchTexts.sequence}`;
  return { ...plan, sortKey: sequence, tieBreaker: sequence };
}
