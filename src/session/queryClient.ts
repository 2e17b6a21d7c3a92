import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `tableNames`: the SQL tables that a local query reads. */
    queryMeta: { tableNames?: string[] };
  }
}

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    // "Try again" refetches one query. The screen's other queries usually failed with it.
    onSuccess(_data, { state }) {
      const hasRecovered = state.errorUpdateCount > 0 && state.dataUpdateCount === 1;
      if (!hasRecovered) return;
      void queryClient.refetchQueries({
        type: 'active',
        predicate: (query) => query.state.status === 'error',
      });
    },
  });
  const queryClient: QueryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      // The default mode pauses offline. A server request should fail at once and say so instead.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

export async function invalidateTables(
  queryClient: QueryClient,
  changedTableNames: Set<string>,
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.tableNames?.some((name) => changedTableNames.has(name)) ?? false;
  // Invalidation alone does not restart a query's first fetch, which may predate the commit.
  void queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
