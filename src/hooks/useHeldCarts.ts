import type { UseQueryResult } from '@tanstack/react-query';

import { discardHeldCart, holdCart, resumeHeldCart } from '@/db/mutations/heldCarts';
import { listHeldCarts } from '@/db/queries/heldCarts';
import { heldCarts, type HeldCart } from '@/db/schema';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useDeviceLocationId } from './useLocations';

/** The carts held at this device's location. */
export function useHeldCarts(): UseQueryResult<HeldCart[]> {
  const locationId = useDeviceLocationId();
  return useLocalQuery({
    key: ['heldCarts', locationId],
    tables: [heldCarts],
    query: async (db) => (locationId === null ? [] : listHeldCarts(db, locationId)),
  });
}

export function useHoldCart(): LocalMutationResult<typeof holdCart> {
  return useLocalMutation(holdCart);
}

export function useResumeHeldCart(): LocalMutationResult<typeof resumeHeldCart> {
  return useLocalMutation(resumeHeldCart);
}

export function useDiscardHeldCart(): LocalMutationResult<typeof discardHeldCart> {
  return useLocalMutation(discardHeldCart);
}
