import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import {
  addAdjustment,
  keepDuplicatePayout,
  recordPayout,
  voidPayout,
  type PayoutInput,
} from '@/db/mutations/payouts';
import { BALANCE_TABLES } from '@/db/queries/balances';
import {
  getOpenBalance,
  getPayoutPreview,
  type OpenBalance,
  type PayoutPreview,
} from '@/db/queries/ledger';
import {
  getPaidCents,
  listBalances,
  listOpenDuplicates,
  listPayouts,
  PAYOUT_TABLES,
  type ConsignorBalance,
  type PayoutSummary,
} from '@/db/queries/payouts';
import { getStatement, type Statement } from '@/db/queries/statement';
import { consignors, items, members } from '@/db/schema';
import type { PlainDate } from '@/domain/period';

import { useLocalization } from './useLocalization';
import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';

export { PayoutChangedError } from '@/db/mutations/payouts';

export function useBalances(): UseInfiniteQueryResult<ConsignorBalance[]> {
  return usePagedLocalQuery<ConsignorBalance, ConsignorBalance>({
    key: ['balances'],
    tables: [...BALANCE_TABLES, consignors],
    query: listBalances,
  });
}

export function useOpenBalance(consignorId: string): UseQueryResult<OpenBalance> {
  return useLocalQuery({
    key: ['openBalance', consignorId],
    tables: [...BALANCE_TABLES, items],
    query: (db) => getOpenBalance(db, consignorId),
  });
}

export function usePayoutPreview(
  consignorId: string,
  periodTo: PlainDate,
): UseQueryResult<PayoutPreview | null> {
  return useLocalQuery({
    key: ['payoutPreview', consignorId, periodTo],
    tables: [...BALANCE_TABLES, consignors, items],
    query: (db) => getPayoutPreview(db, consignorId, periodTo),
    keepsPreviousData: true,
  });
}

/** The payouts of one consignor, or of all. */
export function usePayouts(consignorId?: string): UseInfiniteQueryResult<PayoutSummary[]> {
  return usePagedLocalQuery<PayoutSummary, PayoutSummary>({
    key: ['payouts', consignorId],
    tables: PAYOUT_TABLES,
    query: (db, cursor) => listPayouts(db, consignorId, cursor),
  });
}

export function usePaidCents(consignorId: string): UseQueryResult<number> {
  return useLocalQuery({
    key: ['paidCents', consignorId],
    tables: PAYOUT_TABLES,
    query: (db) => getPaidCents(db, consignorId),
  });
}

export function useDuplicatePayouts(): UseQueryResult<PayoutSummary[]> {
  return useLocalQuery({
    key: ['duplicatePayouts'],
    tables: PAYOUT_TABLES,
    query: listOpenDuplicates,
  });
}

export function useStatement(payoutId: string): UseQueryResult<Statement | null> {
  return useLocalQuery({
    key: ['statement', payoutId],
    tables: [...BALANCE_TABLES, items, members],
    query: (db) => getStatement(db, payoutId),
  });
}

export function useRecordPayout(): UseMutationResult<void, Error, PayoutInput> {
  const localization = useLocalization();
  return useLocalMutation((context, input) => recordPayout(context, { ...input, localization }));
}

export function useAddAdjustment(): LocalMutationResult<typeof addAdjustment> {
  return useLocalMutation(addAdjustment);
}

export function useVoidPayout(): LocalMutationResult<typeof voidPayout> {
  return useLocalMutation(voidPayout);
}

export function useKeepDuplicatePayout(): LocalMutationResult<typeof keepDuplicatePayout> {
  return useLocalMutation(keepDuplicatePayout);
}
