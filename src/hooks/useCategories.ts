import type { UseQueryResult } from '@tanstack/react-query';

import { createCategory, deleteCategory, updateCategory } from '@/db/mutations/categories';
import { listCategories } from '@/db/queries/catalog';
import { categories } from '@/db/schema';
import type { CategoryNode } from '@/domain/categoryTree';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

/** The categories that are not deleted, each followed by its subcategories. */
export function useCategories(): UseQueryResult<CategoryNode[]> {
  return useLocalQuery({ key: ['categories'], tables: [categories], query: listCategories });
}

export function useCreateCategory(): LocalMutationResult<typeof createCategory> {
  return useLocalMutation(createCategory);
}

export function useUpdateCategory(): LocalMutationResult<typeof updateCategory> {
  return useLocalMutation(updateCategory);
}

export function useDeleteCategory(): LocalMutationResult<typeof deleteCategory> {
  return useLocalMutation(deleteCategory);
}
