import { reducePrices } from '@/db/mutations/prices';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';

export function useReducePrices(): LocalMutationResult<typeof reducePrices> {
  return useLocalMutation(reducePrices);
}
