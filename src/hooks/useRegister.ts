import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createRegisterClosing,
  openRegister,
  openRegisterRetroactively,
  recordCashMovement,
  RegisterStateError,
} from '@/db/mutations/register';
import { getClosingDetail, listClosings } from '@/db/queries/registerClosings';
import type { ClosingCursor, ClosingDetail, ClosingSummary } from '@/db/queries/registerClosings';
import {
  countUncountedSales,
  findLastClosing,
  findOpenDay,
  REGISTER_TABLES,
  type OpenDay,
} from '@/db/queries/registerDay';
import { locations, registerClosings, saleLines, sales } from '@/db/schema';
import type { PlainDate } from '@/domain/period';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';
import { useDeviceLocationId } from './useLocations';
import { useMutationErrorMessage } from './useMutationErrorMessage';
import { useShop } from './useShop';
import { useToday } from './useToday';

/** The day at this device's location. `day` is null while it is closed. */
export function useOpenDay(): UseQueryResult<{ day: OpenDay | null }> {
  const locationId = useDeviceLocationId();
  return useLocalQuery({
    key: ['openDay', locationId],
    tables: REGISTER_TABLES,
    query: async (db) => ({ day: locationId === null ? null : await findOpenDay(db, locationId) }),
  });
}

/** The business date of the latest close at this device's location. */
export function useLastClosingDate(): UseQueryResult<PlainDate | null> {
  const locationId = useDeviceLocationId() ?? '';
  return useLocalQuery({
    key: ['lastClosingDate', locationId],
    tables: [registerClosings],
    query: async (db) => (await findLastClosing(db, locationId))?.businessDate ?? null,
  });
}

export function useUncountedSaleCount(): UseQueryResult<number> {
  const locationDate = {
    locationId: useDeviceLocationId() ?? '',
    businessDate: useToday(),
    timeZone: useShop().timeZone,
  };
  return useLocalQuery({
    key: ['uncountedSaleCount', locationDate],
    tables: [sales, registerClosings],
    query: (db) => countUncountedSales(db, locationDate),
  });
}

export function useClosings(locationId: string): UseInfiniteQueryResult<ClosingSummary[]> {
  return usePagedLocalQuery({
    key: ['closings', locationId],
    tables: [...REGISTER_TABLES, locations],
    keepsPreviousData: true,
    query: (db, cursor?: ClosingCursor) => listClosings(db, locationId, cursor),
  });
}

export function useClosingDetail(closingId: string): UseQueryResult<ClosingDetail | null> {
  return useLocalQuery({
    key: ['closingDetail', closingId],
    tables: [...REGISTER_TABLES, locations, saleLines],
    query: (db) => getClosingDetail(db, closingId),
  });
}

export function useOpenRegister(isRetroactive: boolean): LocalMutationResult<typeof openRegister> {
  return useLocalMutation(isRetroactive ? openRegisterRetroactively : openRegister);
}

export function useRecordCashMovement(): LocalMutationResult<typeof recordCashMovement> {
  return useLocalMutation(recordCashMovement);
}

export function useCreateRegisterClosing(): LocalMutationResult<typeof createRegisterClosing> {
  return useLocalMutation(createRegisterClosing);
}

export function useRegisterErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  return useMutationErrorMessage(error, (cause) => {
    if (!(cause instanceof RegisterStateError)) return undefined;
    return t(cause.isOpen ? 'register.errors.alreadyOpen' : 'register.errors.notOpen');
  });
}
