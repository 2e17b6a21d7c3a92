import type { UseQueryResult } from '@tanstack/react-query';

import { getItemDetail, ITEM_DETAIL_TABLES, type ItemDetail } from '@/db/queries/itemDetail';

import { useLocalQuery } from './useLocalQuery';

export function useItemDetail(itemId: string): UseQueryResult<ItemDetail | null> {
  return useLocalQuery({
    key: ['itemDetail', itemId],
    tables: ITEM_DETAIL_TABLES,
    query: (db) => getItemDetail(db, itemId),
  });
}
