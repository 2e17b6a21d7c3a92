import type { UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/components/providers/SessionProvider';
import { createConsignor, deleteConsignor, updateConsignor } from '@/db/mutations/consignors';
import {
  findConsignor,
  findContractCommissionPct,
  listConsignorNames,
  type ConsignorName,
} from '@/db/queries/consignors';
import { consignors, type Consignor } from '@/db/schema';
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
