import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createContract,
  decideUnsoldItems,
  deleteContract,
  setContractTerms,
  signContract,
  updateContract,
} from '@/db/mutations/contracts';
import { findConsignor, findContractCommissionPct } from '@/db/queries/consignors';
import { getContractDetail, type ContractDetail } from '@/db/queries/contractDetail';
import { listEligibleItems, listIntakeItems, type PricedItem } from '@/db/queries/contractItems';
import {
  findContract,
  getContractAttention,
  listContracts,
  type ContractAttention,
  type ContractCriteria,
  type ContractCursor,
  type ContractEntry,
} from '@/db/queries/contracts';
import {
  consignors,
  contracts,
  items,
  type Consignor,
  type Contract,
  type Item,
} from '@/db/schema';
import { DEFAULT_DURATION_DAYS, findCommonCommissionPct } from '@/domain/contract';

import { useAccess } from './useAccess';
import { useLocalization } from './useLocalization';
import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';
import { useShop } from './useShop';
import { useToday } from './useToday';

export { ContractItemsError, ContractSignedError } from '@/db/consignmentErrors';

const CONTRACT_TABLES = [contracts, consignors, items];

export interface ContractFormData {
  consignor: Consignor;
  eligibleItems: PricedItem[];
  initialValues: Pick<Contract, 'commissionPct' | 'durationDays' | 'unsoldRule' | 'itemIds'>;
}

export function useContracts(
  criteria: Omit<ContractCriteria, 'today'>,
): UseInfiniteQueryResult<ContractEntry[]> {
  const today = useToday();
  return usePagedLocalQuery<ContractEntry, ContractCursor>({
    key: ['contracts', criteria, today],
    tables: CONTRACT_TABLES,
    query: (db, cursor) => listContracts(db, { ...criteria, today }, cursor),
  });
}

/** Disabled for staff. */
export function useContractAttention(): UseQueryResult<ContractAttention> {
  const today = useToday();
  return useLocalQuery({
    key: ['contractAttention', today],
    tables: [contracts, items],
    isEnabled: useAccess().isAllowedForRole('viewConsignors'),
    query: (db) => getContractAttention(db, today),
  });
}

export function useContractDetail(id: string): UseQueryResult<ContractDetail | null> {
  const { t } = useTranslation();
  const options = { shop: useShop(), today: useToday(), defaultTerms: t('contracts.defaultTerms') };
  return useLocalQuery({
    key: ['contractDetail', id, options],
    tables: CONTRACT_TABLES,
    keepsPreviousData: true,
    query: (db) => getContractDetail(db, id, options),
  });
}

export function useIntakeItems(consignorId: string): UseQueryResult<Item[]> {
  return useLocalQuery({
    key: ['intakeItems', consignorId],
    tables: [contracts, items],
    query: (db) => listIntakeItems(db, consignorId),
  });
}

/** Starts from the consignor's intake items, and from their commission when they share one. */
export function useNewContractData(consignorId: string): UseQueryResult<ContractFormData | null> {
  const today = useToday();
  const { defaultCommissionPct } = useShop();
  return useLocalQuery({
    key: ['newContractData', consignorId, today, defaultCommissionPct],
    tables: CONTRACT_TABLES,
    keepsPreviousData: true,
    async query(db) {
      const consignor = await findConsignor(db, consignorId);
      if (!consignor || consignor.deletedAt) return null;
      const intakeItems = await listIntakeItems(db, consignorId);
      const commissionPct =
        findCommonCommissionPct(intakeItems) ??
        (await findContractCommissionPct(db, consignorId, today)) ??
        defaultCommissionPct;
      return {
        consignor,
        eligibleItems: await listEligibleItems(db, { consignorId, today }),
        initialValues: {
          commissionPct,
          durationDays: DEFAULT_DURATION_DAYS,
          unsoldRule: 'return',
          itemIds: intakeItems.map(({ id }) => id),
        },
      };
    },
  });
}

export function useDraftContractData(id: string): UseQueryResult<ContractFormData | null> {
  const today = useToday();
  return useLocalQuery({
    key: ['draftContractData', id, today],
    tables: CONTRACT_TABLES,
    keepsPreviousData: true,
    async query(db) {
      const draft = await findContract(db, id);
      const consignor = draft && (await findConsignor(db, draft.consignorId));
      if (draft?.status !== 'draft' || !consignor) return null;
      const criteria = { consignorId: consignor.id, today, draftItemIds: draft.itemIds };
      const eligibleItems = await listEligibleItems(db, criteria);
      return { consignor, eligibleItems, initialValues: draft };
    },
  });
}

export function useCreateContract(): LocalMutationResult<typeof createContract> {
  return useLocalMutation(createContract);
}

export function useUpdateContract(): LocalMutationResult<typeof updateContract> {
  return useLocalMutation(updateContract);
}

export function useDeleteContract(): LocalMutationResult<typeof deleteContract> {
  return useLocalMutation(deleteContract);
}

export function useSignContract(): LocalMutationResult<typeof signContract> {
  const localization = useLocalization();
  return useLocalMutation((context, input) => signContract(context, { ...input, localization }));
}

export function useDecideUnsoldItems(): LocalMutationResult<typeof decideUnsoldItems> {
  return useLocalMutation(decideUnsoldItems);
}

export function useSetContractTerms(): LocalMutationResult<typeof setContractTerms> {
  return useLocalMutation(setContractTerms);
}
