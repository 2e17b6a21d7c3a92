import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/components/providers/SessionProvider';
import {
  completeInventoryCount,
  countCode,
  countItem,
  deleteInventoryCount,
  startInventoryCount,
  undoScan,
} from '@/db/mutations/inventoryCounts';
import {
  getCountProgress,
  getCountSummary,
  INVENTORY_COUNT_TABLES as tables,
  listEntries,
  listEntriesByOutcome,
  listInventoryCounts,
  listLatestScans,
  type CountEntry,
  type CountProgress,
  type CountSummary,
} from '@/db/queries/inventoryCounts';
import type { CountOutcome, InventoryCount } from '@/db/schema';
import { renderInventoryCountReport } from '@/documents/inventoryCountReport';
import { t } from '@/i18n';

import type { DocumentSource } from './useDocumentActions';
import { useFormatters } from './useFormatters';
import { useGetNow } from './useGetNow';
import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';
import { useMember, useShop } from './useShop';

export function useInventoryCounts(): UseInfiniteQueryResult<
  (InventoryCount & { scanCount: number })[]
> {
  return usePagedLocalQuery({ key: ['inventoryCounts'], tables, query: listInventoryCounts });
}

export function useCountProgress(id: string): UseQueryResult<CountProgress | null> {
  return useLocalQuery({
    key: ['countProgress', id],
    tables,
    query: (db) => getCountProgress(db, id),
  });
}

export function useCountSummary(id: string): UseQueryResult<CountSummary | null> {
  const getNow = useGetNow();
  return useLocalQuery({
    key: ['countSummary', id],
    tables,
    query: (db) => getCountSummary(db, id, getNow().toISOString()),
  });
}

export function useLatestScans(count: InventoryCount): UseQueryResult<CountEntry[]> {
  const getNow = useGetNow();
  return useLocalQuery({
    key: ['latestScans', count],
    tables,
    query: (db) => listLatestScans(db, count, getNow().toISOString()),
  });
}

export function useCountEntries(
  count: InventoryCount,
  outcome: CountOutcome,
): UseInfiniteQueryResult<CountEntry[]> {
  const getNow = useGetNow();
  return usePagedLocalQuery<CountEntry, number>({
    key: ['countEntries', count, outcome],
    tables,
    query: (db, cursor) =>
      listEntriesByOutcome(db, { count, outcome, now: getNow().toISOString() }, cursor),
  });
}

export function useCountReport(count: InventoryCount): DocumentSource {
  const { db } = useSession().database;
  const shop = useShop();
  const member = useMember();
  const formatter = useFormatters();
  const getNow = useGetNow();
  return {
    name: t('inventoryCount.report.fileName', { name: count.scopeName }),
    async render() {
      const entries = await listEntries(db, { count, now: getNow().toISOString() });
      return renderInventoryCountReport(
        { shop, count, entries, memberName: member.displayName },
        formatter,
      );
    },
  };
}

export function useStartInventoryCount(): LocalMutationResult<typeof startInventoryCount> {
  return useLocalMutation(startInventoryCount);
}

export function useCountCode(): LocalMutationResult<typeof countCode> {
  return useLocalMutation(countCode);
}

export function useCountItem(): LocalMutationResult<typeof countItem> {
  return useLocalMutation(countItem);
}

export function useUndoScan(): LocalMutationResult<typeof undoScan> {
  return useLocalMutation(undoScan);
}

export function useCompleteInventoryCount(): LocalMutationResult<typeof completeInventoryCount> {
  return useLocalMutation(completeInventoryCount);
}

export function useDeleteInventoryCount(): LocalMutationResult<typeof deleteInventoryCount> {
  return useLocalMutation(deleteInventoryCount);
}
