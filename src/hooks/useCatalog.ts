import type { UseQueryResult } from '@tanstack/react-query';

import { countActiveItemsBy, type CatalogField } from '@/db/queries/catalog';
import { items } from '@/db/schema';

import { useLocalQuery } from './useLocalQuery';

export { DuplicateNameError, RowInUseError } from '@/db/catalogErrors';

/** The number of items in the shop by category, location or container id. */
export function useActiveItemCounts(field: CatalogField): UseQueryResult<Record<string, number>> {
  return useLocalQuery({
    key: ['activeItemCounts', field],
    tables: [items],
    query: (db) => countActiveItemsBy(db, field),
  });
}
