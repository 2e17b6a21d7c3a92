import { COUNTED_TABLES, countRows, type CountedTableKey } from '@/db/queries/rowCounts';

import { useFormatters } from './useFormatters';
import { useLocalQuery } from './useLocalQuery';

/** The formatted number of rows for a menu; undefined while loading and for an empty table. */
export function useRowCountText(tableKey: CountedTableKey): string | undefined {
  const { formatCount } = useFormatters();
  const { data: rowCount } = useLocalQuery({
    key: ['rowCount', tableKey],
    tables: [COUNTED_TABLES[tableKey]],
    query: (db) => countRows(db, tableKey),
  });
  return rowCount ? formatCount(rowCount) : undefined;
}
