import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { ApiClient } from '@/api/client';
import { useSession } from '@/components/providers/SessionProvider';

import { useSyncStatus } from './useSyncStatus';

const SERVER_KEY = 'server';

interface ServerQueryOptions<Data> {
  key: string;
  /** Synced tables whose changes make the response stale. */
  tables?: Table[];
  query: (api: ApiClient) => Promise<Data>;
}

/** Reads data that the device does not store. Waits while offline and refetches on reconnection. */
export function useServerQuery<Data>({
  key,
  tables = [],
  query,
}: ServerQueryOptions<Data>): UseQueryResult<Data> {
  const { api } = useSession();
  const isOnline = useSyncStatus((status) => status.isOnline);
  return useQuery({
    queryKey: [SERVER_KEY, key],
    queryFn: () => query(api),
    meta: { tableNames: tables.map((table) => getTableName(table)) },
    enabled: isOnline,
    gcTime: 0,
  });
}

/**
 * Sends a request that is not queued. Afterwards it pulls and refetches the server queries, also
 * after a refusal, which usually means that the device's copy was stale.
 */
export function useServerMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, syncNow } = useSession();
  const queryClient = useQueryClient();
  const refreshData = (): Promise<unknown> =>
    Promise.all([syncNow(), queryClient.invalidateQueries({ queryKey: [SERVER_KEY] })]);
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: refreshData,
    onError: () => void refreshData(),
  });
}
