import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Like drizzle's `sum`, but a number, and 0 for no rows. */
export function sumColumn(column: SQLiteColumn | SQL): SQL<number> {
  return sql<number>`coalesce(sum(${column}), 0)`;
}
