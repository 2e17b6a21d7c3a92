import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useSession } from '@/components/providers/SessionProvider';
import { lookUpCode, type CodeMatch } from '@/db/queries/codes';
import {
  getStockSummary,
  listItemEntries,
  type ItemEntry,
  type StockSummary,
} from '@/db/queries/itemEntries';
import { categories, consignors, containers, items } from '@/db/schema';
import type { ItemCriteria } from '@/db/search/criteria';
import { searchItemIds, searchItems, type ItemCursor } from '@/db/search/searchItems';
import { updateConsignorTexts } from '@/db/search/updateConsignorTexts';
import { updateSearchIndex } from '@/db/search/updateSearchIndex';

import { useGetNow } from './useGetNow';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';

/** Pages through the items that match `criteria`, and keeps the last result while text is typed. */
export function useItemSearch(
  criteria: ItemCriteria,
  { isEnabled }: { isEnabled?: boolean } = {},
): UseInfiniteQueryResult<ItemEntry[]> {
  const { database } = useSession();
  const getNow = useGetNow();
  return usePagedLocalQuery<ItemEntry, ItemCursor>({
    key: ['itemSearch', criteria],
    tables: [items, consignors, containers, categories],
    isEnabled,
    keepsPreviousData: true,
    query: (_db, cursor) => searchItems(database, criteria, { now: getNow(), cursor }),
  });
}

/** Returns a function that resolves to the ids of the first `limit` matches. */
export function useFindItemIds(): (criteria: ItemCriteria, limit: number) => Promise<string[]> {
  const { database } = useSession();
  const getNow = useGetNow();
  return (criteria, limit) => searchItemIds(database, criteria, { now: getNow(), limit });
}

export function useStockSummary(): UseQueryResult<StockSummary> {
  return useLocalQuery({ key: ['stockSummary'], tables: [items], query: getStockSummary });
}

/** The items that are not deleted, in the order of `itemIds`. */
export function useItemEntries(itemIds: readonly string[]): UseQueryResult<ItemEntry[]> {
  return useLocalQuery({
    key: ['itemEntries', itemIds],
    tables: [items, containers],
    keepsPreviousData: true,
    query: (db) => listItemEntries(db, itemIds),
  });
}

export function useLookUpCode(): (code: string) => Promise<CodeMatch> {
  const { db } = useSession().database;
  return useCallback((code) => lookUpCode(db, code), [db]);
}

/** Keeps the search index current in the background, so that a search seldom has to update it. */
export function useSearchIndexUpdates(): void {
  const { database } = useSession();
  useEffect(() => {
    // After a failure the rows stay queued; the next search retries and reports the error.
    const updateIndex = (): void =>
      void updateSearchIndex(database)
        .then(() => updateConsignorTexts(database))
        .catch(() => undefined);
    updateIndex();
    return database.onCommit(({ changedTableNames }) => {
      if (changedTableNames.has('items') || changedTableNames.has('consignors')) updateIndex();
    });
  }, [database]);
}
