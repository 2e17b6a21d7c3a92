import type { UseQueryResult } from '@tanstack/react-query';

import { getSaleDetail, SALE_DETAIL_TABLES, type SaleDetail } from '@/db/queries/saleDetail';

import { useLocalQuery } from './useLocalQuery';

export function useSaleDetail(saleId: string): UseQueryResult<SaleDetail | null> {
  return useLocalQuery({
    key: ['saleDetail', saleId],
    tables: SALE_DETAIL_TABLES,
    query: (db) => getSaleDetail(db, saleId),
  });
}
