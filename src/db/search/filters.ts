import { isNull, sql, type Column, type SQL } from 'drizzle-orm';

import { categories, items } from '../schema';
import type { ItemCriteria } from './criteria';

export interface Filter {
  /** Lets SQLite read the matching rows through the column's index. */
  indexedCondition: SQL;
  /** The same test behind a unary plus, which keeps SQLite from choosing that index. */
  residualCondition: SQL;
}

function createFilter(column: Column, comparison: SQL): Filter {
  return {
    indexedCondition: sql`${column} ${comparison}`,
    residualCondition: sql`+${column} ${comparison}`,
  };
}

function createCategoryFilter(categoryId: string): Filter {
  // UNION discards repeated rows, so the recursion also ends on a cycle.
  const subtree = sql`with recursive subtree(id) as (
      select ${categoryId}
      union select ${categories.id} from ${categories}, subtree where ${categories.parentId} = subtree.id
    ) select id from subtree`;
  return createFilter(items.categoryId, sql`in (${subtree})`);
}

function createStatusFilter({ status, sort, isActiveOnly }: ItemCriteria): Filter | null {
  const hasSingleStatus = Boolean(status) || sort === 'longestInStock';
  if (!hasSingleStatus && !isActiveOnly) return null;
  const storedStatus = !status || status === 'reserved' ? 'in_stock' : status;
  const filter = createFilter(
    items.status,
    hasSingleStatus ? sql`= ${storedStatus}` : sql`in ('draft', 'in_stock')`,
  );
  // items_status_intake is a partial index, and also gives the order of `longestInStock`.
  const indexedCondition = sql`${filter.indexedCondition} and ${isNull(items.deletedAt)}`;
  const residualCondition = sort === 'longestInStock' ? indexedCondition : filter.residualCondition;
  return { indexedCondition, residualCondition };
}

/** Returns the filters of `criteria`, the one that is usually most selective first. */
export function listFilters(criteria: ItemCriteria, now: Date): Filter[] {
  const { status, containerId, consignorId, categoryId, locationId } = criteria;
  return [
    status === 'reserved' ? createFilter(items.reservedUntil, sql`> ${now.toISOString()}`) : null,
    containerId ? createFilter(items.containerId, sql`= ${containerId}`) : null,
    consignorId ? createFilter(items.consignorId, sql`= ${consignorId}`) : null,
    categoryId ? createCategoryFilter(categoryId) : null,
    createStatusFilter(criteria),
    locationId ? createFilter(items.locationId, sql`= ${locationId}`) : null,
  ].filter((filter) => filter !== null);
}
