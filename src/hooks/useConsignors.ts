import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/components/providers/SessionProvider';
import { createConsignor, deleteConsignor, updateConsignor } from '@/db/mutations/consignors';
import { BALANCE_TABLES } from '@/db/queries/balances';
import {
  countSoldItems,
  getConsignorUsage,
  type ConsignorEntry,
  type ConsignorUsage,
  findConsignor,
  findContractCommissionPct,
  type ConsignorName,
} from '@/db/queries/consignors';
import { consignors, items, type Consignor } from '@/db/schema';
import {
  getConsignorTotals,
  listConsignorNames,
  searchConsignors,
  type ConsignorCursor,
  type ConsignorTotals,
} from '@/db/search/searchConsignors';
import { getBusinessDate } from '@/domain/period';

import { useGetNow } from './useGetNow';
import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';
import { useShop } from './useShop';

/** The consignors that are not deleted, by name. */
export function useConsignorNames(): UseQueryResult<ConsignorName[]> {
  const { database } = useSession();
  return useLocalQuery({
    key: ['consignorNames'],
    tables: [consignors],
    query: () => listConsignorNames(database),
  });
}

/** Keeps the last result while text is typed. */
export function useConsignorSearch(searchText: string): UseInfiniteQueryResult<ConsignorEntry[]> {
  const { database } = useSession();
  return usePagedLocalQuery<ConsignorEntry, ConsignorCursor>({
    key: ['consignorSearch', searchText],
    tables: [consignors, ...BALANCE_TABLES],
    keepsPreviousData: true,
    query: (_db, cursor) => searchConsignors(database, searchText, cursor),
  });
}

export function useConsignorTotals(searchText: string): UseQueryResult<ConsignorTotals> {
  const { database } = useSession();
  return useLocalQuery({
    key: ['consignorTotals', searchText],
    tables: [consignors, ...BALANCE_TABLES],
    keepsPreviousData: true,
    query: () => getConsignorTotals(database, searchText),
  });
}

export interface ConsignorDetail extends ConsignorUsage {
  consignor: Consignor;
  soldItemCount: number;
}

/** The data is null for a deleted consignor, unless its balance is still to be settled. */
export function useConsignorDetail(id: string): UseQueryResult<ConsignorDetail | null> {
  return useLocalQuery({
    key: ['consignorDetail', id],
    tables: [consignors, items, ...BALANCE_TABLES],
    async query(db) {
      const consignor = await findConsignor(db, id);
      const usage = await getConsignorUsage(db, id);
      if (!consignor || (consignor.deletedAt && usage.balanceCents === 0)) return null;
      return { ...usage, consignor, soldItemCount: await countSoldItems(db, id) };
    },
  });
}

/** A deleted consignor has `deletedAt` set. */
export function useConsignor(id: string | null): UseQueryResult<Consignor | null> {
  return useLocalQuery({
    key: ['consignor', id],
    tables: [consignors],
    query: async (db) => (id === null ? null : findConsignor(db, id)),
  });
}

/** The function resolves to the commission of the running contract, else the shop's default. */
export function useGetPrefilledCommission(): (consignorId: string) => Promise<number> {
  const { db } = useSession().database;
  const { defaultCommissionPct, timeZone } = useShop();
  const getNow = useGetNow();
  return async (consignorId) => {
    const today = getBusinessDate(getNow(), timeZone);
    return (await findContractCommissionPct(db, consignorId, today)) ?? defaultCommissionPct;
  };
}

export function useCreateConsignor(): LocalMutationResult<typeof createConsignor> {
  return useLocalMutation(createConsignor);
}

export function useUpdateConsignor(): LocalMutationResult<typeof updateConsignor> {
  return useLocalMutation(updateConsignor);
}

export function useDeleteConsignor(): LocalMutationResult<typeof deleteConsignor> {
  return useLocalMutation(deleteConsignor);
}
