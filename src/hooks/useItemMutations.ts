import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/components/providers/SessionProvider';
import {
  deleteItem,
  moveItems,
  removeItems,
  restockItems,
  returnItems,
  updateItems,
} from '@/db/mutations/items';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';

export { BarcodeTakenError, ItemStatusError } from '@/db/catalogErrors';

export function useUpdateItems(): LocalMutationResult<typeof updateItems> {
  return useLocalMutation(updateItems);
}

export function useMoveItems(): LocalMutationResult<typeof moveItems> {
  return useLocalMutation(moveItems);
}

export function useRemoveItems(): LocalMutationResult<typeof removeItems> {
  return useLocalMutation(removeItems);
}

export function useReturnItems(): LocalMutationResult<typeof returnItems> {
  return useLocalMutation(returnItems);
}

export function useRestockItems(): LocalMutationResult<typeof restockItems> {
  return useLocalMutation(restockItems);
}

/** Also deletes the item's photo files. */
export function useDeleteItem(): UseMutationResult<void, Error, string> {
  const { mutate, photoStore } = useSession();
  return useMutation({
    mutationFn: (id: string) => mutate((context) => deleteItem(context, id)),
    onSuccess: () => void photoStore.deleteUnusedFiles(),
  });
}
