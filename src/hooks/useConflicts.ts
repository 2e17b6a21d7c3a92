import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { resolveDuplicateRefund } from '@/db/mutations/refunds';
import { assignSaleLineItem, keepSaleLine } from '@/db/mutations/saleLines';
import {
  CONFLICT_TABLES,
  getRefundConflict,
  getSaleConflict,
  listOpenConflicts,
  type OpenConflicts,
  type RefundConflict,
  type SaleConflict,
} from '@/db/queries/conflicts';
import { SALE_DETAIL_TABLES } from '@/db/queries/saleDetail';

import { useAccess } from './useAccess';
import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

export { canAssignItem } from '@/db/mutations/saleLines';

/** A decision that needs no further input, unlike a refund or a reassignment. */
export type Resolution = 'keepSale' | 'keepRefund' | 'voidRefund';

/** Has no data for staff. */
export function useOpenConflicts(): UseQueryResult<OpenConflicts> {
  return useLocalQuery({
    key: ['openConflicts'],
    tables: SALE_DETAIL_TABLES,
    isEnabled: useAccess().isAllowedForRole('resolveConflict'),
    query: listOpenConflicts,
  });
}

export function useSaleConflict(lineId: string): UseQueryResult<SaleConflict | null> {
  return useLocalQuery({
    key: ['saleConflict', lineId],
    tables: CONFLICT_TABLES,
    query: (db) => getSaleConflict(db, lineId),
  });
}

export function useRefundConflict(lineId: string): UseQueryResult<RefundConflict | null> {
  return useLocalQuery({
    key: ['refundConflict', lineId],
    tables: SALE_DETAIL_TABLES,
    query: (db) => getRefundConflict(db, lineId),
  });
}

export function useAssignSaleLineItem(): LocalMutationResult<typeof assignSaleLineItem> {
  return useLocalMutation(assignSaleLineItem);
}

/** `lineId` is a sale line for `keepSale`, and a refund line otherwise. */
export function useResolveConflict(lineId: string): UseMutationResult<void, Error, Resolution> {
  return useLocalMutation((context, resolution: Resolution) => {
    switch (resolution) {
      case 'keepSale':
        return keepSaleLine(context, lineId);
      case 'keepRefund':
        return resolveDuplicateRefund(context, { lineId, resolution: 'keep' });
      case 'voidRefund':
        return resolveDuplicateRefund(context, { lineId, resolution: 'void' });
    }
  });
}
