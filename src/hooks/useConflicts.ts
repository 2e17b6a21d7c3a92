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
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

export { canAssignItem } from '@/db/mutations/saleLines';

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

export function useKeepSaleLine(): UseMutationResult<void, Error, string> {
  return useLocalMutation(keepSaleLine);
}

export function useAssignSaleLineItem(): UseMutationResult<
  void,
  Error,
  Parameters<typeof assignSaleLineItem>[1]
> {
  return useLocalMutation(assignSaleLineItem);
}

export function useResolveDuplicateRefund(): UseMutationResult<
  void,
  Error,
  Parameters<typeof resolveDuplicateRefund>[1]
> {
  return useLocalMutation(resolveDuplicateRefund);
}
