import type { UseQueryResult } from '@tanstack/react-query';

import { useShopContext } from '@/components/providers/ShopProvider';
import { setDeviceLocation } from '@/db/mutations/device';
import { createLocation, deleteLocation, updateLocation } from '@/db/mutations/locations';
import { listLocations } from '@/db/queries/device';
import { locations, type Location } from '@/db/schema';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

/** The locations that are not deleted, by name. */
export function useLocations(): UseQueryResult<Location[]> {
  return useLocalQuery({ key: ['locations'], tables: [locations], query: listLocations });
}

/** Null when the shop has several locations and the member has yet to pick one. */
export function useDeviceLocationId(): string | null {
  return useShopContext().locationId;
}

export function useSetDeviceLocation(): LocalMutationResult<typeof setDeviceLocation> {
  return useLocalMutation(setDeviceLocation);
}

export function useCreateLocation(): LocalMutationResult<typeof createLocation> {
  return useLocalMutation(createLocation);
}

export function useUpdateLocation(): LocalMutationResult<typeof updateLocation> {
  return useLocalMutation(updateLocation);
}

export function useDeleteLocation(): LocalMutationResult<typeof deleteLocation> {
  return useLocalMutation(deleteLocation);
}
