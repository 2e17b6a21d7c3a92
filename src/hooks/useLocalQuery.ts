import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { useSession } from '@/components/providers/SessionProvider';
import type { Db } from '@/db/localDatabase';
import type { Page } from '@/db/queries/page';

interface LocalQueryOptions {
  /** Must contain every value that `query` depends on. */
  key: QueryKey;
  /** The query runs again after each commit that writes to one of these. */
  tables: SQLiteTable[];
  isEnabled?: boolean;
  /** Shows the previous key's result while loading, as a search box needs. */
  keepsPreviousData?: boolean;
}

interface SharedQueryOptions {
  queryKey: QueryKey;
  meta: { tableNames: string[] };
  enabled: boolean;
  staleTime: number;
}

function buildSharedOptions({
  key,
  tables,
  isEnabled = true,
}: LocalQueryOptions): SharedQueryOptions {
  return {
    queryKey: key,
    meta: { tableNames: tables.map((table) => getTableName(table)) },
    enabled: isEnabled,
    staleTime: Infinity,
  };
}

/** Reads from SQLite. For a missing row, `query` must resolve to null and not to undefined. */
export function useLocalQuery<Data extends NonNullable<unknown> | null>(
  options: LocalQueryOptions & { query: (db: Db) => Promise<Data> },
): UseQueryResult<Data> {
  const { db } = useSession().database;
  return useQuery({
    ...buildSharedOptions(options),
    queryFn: () => options.query(db),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Row>({ pages }: InfiniteData<Page<Row, unknown>, unknown>): Row[] {
  return pages.flatMap((page) => page.rows);
}

/** Reads a list page by page. `data` holds the rows of all loaded pages. */
export function usePagedLocalQuery<Row, Cursor>(
  options: LocalQueryOptions & {
    query: (db: Db, cursor: Cursor | undefined) => Promise<Page<Row, Cursor>>;
  },
): UseInfiniteQueryResult<Row[]> {
  const { db } = useSession().database;
  return useInfiniteQuery<Page<Row, Cursor>, Error, Row[], QueryKey, { cursor?: Cursor }>({
    ...buildSharedOptions(options),
    queryFn: ({ pageParam }) => options.query(db, pageParam.cursor),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) =>
      nextCursor === undefined ? null : { cursor: nextCursor },
    select: flattenPages,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
