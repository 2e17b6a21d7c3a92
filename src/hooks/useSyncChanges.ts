import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { discardChange, dismissConflicts } from '@/db/mutations/changes';
import { dismissDatabaseReset } from '@/db/mutations/device';
import { listDescribedChanges, type DescribedChange } from '@/db/queries/changeSubjects';
import { listPendingUploads } from '@/db/queries/photoFiles';
import { items, pendingChanges, photoFiles, type PendingChange } from '@/db/schema';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';

export { canDiscardChange } from '@/db/mutations/changes';

/** This device's changes with `status`, newest first. */
export function useChanges(
  status: PendingChange['status'],
): UseInfiniteQueryResult<DescribedChange[]> {
  return usePagedLocalQuery({
    key: ['changes', status],
    tables: [pendingChanges],
    query: (db, cursor?: number) => listDescribedChanges(db, status, cursor),
  });
}

export function usePendingUploadCount(): number {
  const { data = 0 } = useLocalQuery({
    key: ['pendingUploadCount'],
    tables: [photoFiles, items],
    query: async (db) => (await listPendingUploads(db)).length,
  });
  return data;
}

export function useDiscardChange(): LocalMutationResult<typeof discardChange> {
  return useLocalMutation(discardChange);
}

export function useDismissConflicts(): LocalMutationResult<typeof dismissConflicts> {
  return useLocalMutation(dismissConflicts);
}

export function useDismissDatabaseReset(): LocalMutationResult<typeof dismissDatabaseReset> {
  return useLocalMutation(dismissDatabaseReset);
}
