import type { UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/components/providers/SessionProvider';
import { createConsignor, deleteConsignor, updateConsignor } from '@/db/mutations/consignors';
import { BALANCE_TABLES } from '@/db/queries/balances';
import {
  countSoldItems,
  getConsignorUsage,
  listConsignorEntries,
  type ConsignorEntry,
  type ConsignorUsage,
  findConsignor,
  findContractCommissionPct,
  listConsignorNames,
  type ConsignorName,
} from '@/db/queries/consignors';
import { consignors, items, type Consignor } from '@/db/schema';
import { getBusinessDate } from '@/domain/period';

import { useGetNow } from './useGetNow';
import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useShop } from './useShop';

/** The consignors that are not deleted, by name. */
export function useConsignorNames(): UseQueryResult<ConsignorName[]> {
  return useLocalQuery({
    key: ['consignorNames'],
    tables: [consignors],
    query: listConsignorNames,
  });
}

export function useConsignorEntries(): UseQueryResult<ConsignorEntry[]> {
  return useLocalQuery({
    key: ['consignorEntries'],
    tables: [consignors, ...BALANCE_TABLES],
    query: listConsignorEntries,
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
