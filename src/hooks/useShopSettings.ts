import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { getBackupStatus, getPublicConfig } from '@/api/endpoints/operations';
import { cancelShopDeletion, scheduleShopDeletion } from '@/api/endpoints/shops';
import type { Schemas } from '@/api/types';
import { updateShop } from '@/db/mutations/shop';
import { isCurrencyFixed } from '@/db/queries/shop';
import { items, sales } from '@/db/schema';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useServerMutation, useServerQuery } from './useServerQuery';

export { CurrencyFixedError } from '@/db/mutations/shop';

export function useUpdateShop(): LocalMutationResult<typeof updateShop> {
  return useLocalMutation(updateShop);
}

export function useIsCurrencyFixed(): UseQueryResult<boolean> {
  return useLocalQuery({
    key: ['isCurrencyFixed'],
    tables: [items, sales],
    query: isCurrencyFixed,
  });
}

export function useBackupStatus(): UseQueryResult<Schemas['BackupStatus']> {
  return useServerQuery({ key: 'backupStatus', query: getBackupStatus });
}

export function useSupportEmail(): UseQueryResult<string> {
  return useServerQuery({
    key: 'supportEmail',
    query: async (api) => (await getPublicConfig(api)).supportEmail,
  });
}

export function useScheduleShopDeletion(): UseMutationResult<unknown, Error, void> {
  return useServerMutation(scheduleShopDeletion);
}

export function useCancelShopDeletion(): UseMutationResult<unknown, Error, void> {
  return useServerMutation(cancelShopDeletion);
}
