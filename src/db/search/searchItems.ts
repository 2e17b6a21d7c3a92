import { sql, type SQL } from 'drizzle-orm';

import type { LocalDatabase } from '../localDatabase';
import { listItemEntries, type ItemEntry } from '../queries/itemEntries';
import { createPage, PAGE_SIZE, type Page } from '../queries/page';
import { items } from '../schema';
import type { ItemCriteria } from './criteria';
import { planSearch, type SearchPlan } from './planSearch';
import { updateSearchIndex } from './updateSearchIndex';

/** The last row of a page. */
export type ItemCursor = [itemId: string, sortKey: string | number | null, tieBreaker: number];

interface SearchOptions {
  /** Decides which leases are running. */
  now: Date;
  cursor?: ItemCursor;
}

/**
 * Returns the conditions for the rows after `cursor`, in sort order. Each one is an index range,
 * which their disjunction is not. SQLite sorts a null key, the price of a draft, lowest.
 */
function listRangesAfter(plan: SearchPlan, [, keyValue, tieValue]: ItemCursor): SQL[] {
  const { sortKey, tieBreaker, isDescending } = plan;
  const follows = sql.raw(isDescending ? '<' : '>');
  const laterKeys = sql`${sortKey} ${follows} ${keyValue}`;
  if (sortKey === tieBreaker) return [laterKeys];

  const sameKey = sql`${sortKey} is ${keyValue} and ${tieBreaker} ${follows} ${tieValue}`;
  if (keyValue === null) return isDescending ? [sameKey] : [sameKey, sql`${sortKey} is not null`];
  return isDescending ? [sameKey, laterKeys, sql`${sortKey} is null`] : [sameKey, laterKeys];
}

async function findMatches(
  database: LocalDatabase,
  criteria: ItemCriteria,
  { now, cursor, limit }: SearchOptions & { limit: number },
): Promise<ItemCursor[]> {
  if (criteria.text) await updateSearchIndex(database);
  const plan = await planSearch(database.db, criteria, now);
  const { source, conditions, sortKey, tieBreaker } = plan;
  const direction = sql.raw(plan.isDescending ? 'desc' : 'asc');
  const order = [...new Set([sortKey, tieBreaker])].map((key) => sql`${key} ${direction}`);

  let matches: ItemCursor[] = [];
  for (const range of cursor ? listRangesAfter(plan, cursor) : [sql`true`]) {
    if (matches.length === limit) break;
    const rows = await database.db.values<ItemCursor>(sql`
      select ${items.id}, ${sortKey}, ${tieBreaker} from ${source}
      where ${sql.join([...conditions, range], sql` and `)}
      order by ${sql.join(order, sql`, `)} limit ${limit - matches.length}`);
    matches = matches.concat(rows);
  }
  return matches;
}

export async function searchItems(
  database: LocalDatabase,
  criteria: ItemCriteria,
  options: SearchOptions,
): Promise<Page<ItemEntry, ItemCursor>> {
  const matches = await findMatches(database, criteria, { ...options, limit: PAGE_SIZE });
  const itemIds = matches.map(([itemId]) => itemId);
  const { nextCursor } = createPage(matches, (lastMatch) => lastMatch);
  return { rows: await listItemEntries(database.db, itemIds), nextCursor };
}

/** Resolves to the ids of the first `limit` matches. */
export async function searchItemIds(
  database: LocalDatabase,
  criteria: ItemCriteria,
  options: { now: Date; limit: number },
): Promise<string[]> {
  return (await findMatches(database, criteria, options)).map(([itemId]) => itemId);
}
