import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';

/** Mounts a query whose first fetch fails. */
async function mountFailedQuery(queryClient: QueryClient, key: string) {
  const queryFn = jest.fn().mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue(1);
  const observer = new QueryObserver(queryClient, { queryKey: [key], queryFn });
  observer.subscribe(() => undefined);
  await observer.refetch();
  return { observer, queryFn };
}

describe('createQueryClient', () => {
  it('fetches the other failed queries again when one recovers', async () => {
    const queryClient = createQueryClient();
    const list = await mountFailedQuery(queryClient, 'list');
    const counts = await mountFailedQuery(queryClient, 'counts');

    await list.observer.refetch();

    expect(counts.queryFn).toHaveBeenCalledTimes(2);
  });

  it('leaves a failed query alone when an unrelated one succeeds', async () => {
    const queryClient = createQueryClient();
    const counts = await mountFailedQuery(queryClient, 'counts');

    await queryClient.fetchQuery({ queryKey: ['list'], queryFn: () => 1, gcTime: Infinity });

    expect(counts.queryFn).toHaveBeenCalledTimes(1);
  });
});
