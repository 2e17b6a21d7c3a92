import { isNull } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { categories, consignors, containers, locations } from '../schema';

export const COUNTED_TABLES = { categories, consignors, containers, locations };

export type CountedTableKey = keyof typeof COUNTED_TABLES;

/** Counts the rows that are not deleted. */
export function countRows(db: Db, tableKey: CountedTableKey): Promise<number> {
  const table = COUNTED_TABLES[tableKey];
  return db.$count(table, isNull(table.deletedAt));
}
