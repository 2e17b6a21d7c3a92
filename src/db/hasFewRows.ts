import { sql, type SQL } from 'drizzle-orm';

import type { Db } from './localDatabase';

const MAX_SORTED_ROW_COUNT = 1_500;

/**
 * SQLite has no statistics for a search term or a filter value. A few matches are best read through
 * their own index and then sorted; many are best found by reading the sort index until a page is
 * full. This bounded count of `query` decides between the two.
 */
export async function hasFewRows(db: Db, query: SQL): Promise<boolean> {
  const rows = await db.values(sql`${query} limit 1 offset ${MAX_SORTED_ROW_COUNT}`);
  return rows.length === 0;
}
