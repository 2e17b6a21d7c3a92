import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { createRefund } from '@/db/mutations/refunds';
import { HISTORY_TABLES, listHistory } from '@/db/queries/saleHistory';
import type { HistoryCursor, HistoryFilter, HistoryRow } from '@/db/queries/saleHistory';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { usePagedLocalQuery } from './useLocalQuery';

export function useSalesHistory(filter: HistoryFilter): UseInfiniteQueryResult<HistoryRow[]> {
  return usePagedLocalQuery({
    key: ['salesHistory', filter],
    tables: HISTORY_TABLES,
    keepsPreviousData: true,
    query: (db, cursor?: HistoryCursor) => listHistory(db, filter, cursor),
  });
}

export function useCreateRefund(): LocalMutationResult<typeof createRefund> {
  return useLocalMutation(createRefund);
}
