import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { createContainer, deleteContainer, updateContainer } from '@/db/mutations/containers';
import { listContainers } from '@/db/queries/catalog';
import {
  getContainerSummary,
  listContainerItems,
  type ContainerItemCursor,
  type ContainerSummary,
} from '@/db/queries/containerContents';
import { containers, items, locations, type Container, type Item } from '@/db/schema';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';

/** The containers of all locations that are not deleted, by name. */
export function useContainers(): UseQueryResult<Container[]> {
  return useLocalQuery({ key: ['containers'], tables: [containers], query: listContainers });
}

export function useContainerSummary(id: string): UseQueryResult<ContainerSummary | null> {
  return useLocalQuery({
    key: ['containerSummary', id],
    tables: [containers, locations, items],
    query: (db) => getContainerSummary(db, id),
  });
}

export function useContainerItems(id: string): UseInfiniteQueryResult<Item[]> {
  return usePagedLocalQuery<Item, ContainerItemCursor>({
    key: ['containerItems', id],
    tables: [items],
    query: (db, cursor) => listContainerItems(db, id, cursor),
  });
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
