import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { discardChange, dismissConflicts } from '@/db/mutations/changes';
import { dismissDatabaseReset } from '@/db/mutations/device';
import { listChanges } from '@/db/queries/changes';
import { pendingChanges, type PendingChange } from '@/db/schema';

import { useLocalMutation } from './useLocalMutation';
import { usePagedLocalQuery } from './useLocalQuery';

export { canDiscardChange } from '@/db/mutations/changes';

/** This device's changes with `status`, newest first. */
export function useChanges(
  status: PendingChange['status'],
): UseInfiniteQueryResult<PendingChange[]> {
  return usePagedLocalQuery({
    key: ['changes', status],
    tables: [pendingChanges],
    query: (db, cursor?: number) => listChanges(db, status, cursor),
  });
}

export function useDiscardChange(): UseMutationResult<void, Error, string> {
  return useLocalMutation(discardChange);
}

export function useDismissConflicts(): UseMutationResult<void, Error, string[]> {
  return useLocalMutation(dismissConflicts);
}

export function useDismissDatabaseReset(): UseMutationResult<void, Error, void> {
  return useLocalMutation(dismissDatabaseReset);
}
