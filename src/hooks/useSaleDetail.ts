import type { UseQueryResult } from '@tanstack/react-query';

import { listPaidShares, type PaidShare } from '@/db/queries/paidShares';
import { getSaleDetail, SALE_DETAIL_TABLES, type SaleDetail } from '@/db/queries/saleDetail';
import { consignorAdjustments, consignors, payouts, saleLines } from '@/db/schema';

import { useLocalQuery } from './useLocalQuery';

export function useSaleDetail(saleId: string): UseQueryResult<SaleDetail | null> {
  return useLocalQuery({
    key: ['saleDetail', saleId],
    tables: SALE_DETAIL_TABLES,
    query: (db) => getSaleDetail(db, saleId),
  });
}

export function usePaidShares(lineIds: string[]): UseQueryResult<PaidShare[]> {
  return useLocalQuery({
    key: ['paidShares', lineIds],
    tables: [saleLines, consignors, consignorAdjustments, payouts],
    keepsPreviousData: true,
    query: (db) => listPaidShares(db, lineIds),
  });
}
