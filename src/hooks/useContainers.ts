import type { UseQueryResult } from '@tanstack/react-query';

import { createContainer, deleteContainer, updateContainer } from '@/db/mutations/containers';
import { listContainers } from '@/db/queries/catalog';
import { containers, type Container } from '@/db/schema';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

/** The containers of all locations that are not deleted, by name. */
export function useContainers(): UseQueryResult<Container[]> {
  return useLocalQuery({ key: ['containers'], tables: [containers], query: listContainers });
}

export function useCreateContainer(): LocalMutationResult<typeof createContainer> {
  return useLocalMutation(createContainer);
}

export function useUpdateContainer(): LocalMutationResult<typeof updateContainer> {
  return useLocalMutation(updateContainer);
}

export function useDeleteContainer(): LocalMutationResult<typeof deleteContainer> {
  return useLocalMutation(deleteContainer);
}
