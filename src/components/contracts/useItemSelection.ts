import { useState } from 'react';

import type { Item } from '@/db/schema';

export interface ItemSelection<Row extends Item> {
  items: readonly Row[];
  /** In the order of `items`. An item that leaves `items` leaves the selection too. */
  selectedItems: Row[];
  selectedIds: ReadonlySet<string>;
  isChanged: boolean;
  toggleItem: (id: string) => void;
  setSelectedIds: (ids: string[]) => void;
}

/** Follows `defaultIds` until the selection is first changed. */
export function useItemSelection<Row extends Item>(
  items: readonly Row[],
  defaultIds: readonly string[],
): ItemSelection<Row> {
  const [chosenIds, setChosenIds] = useState<readonly string[] | null>(null);
  const ids = chosenIds ?? defaultIds;
  const selectedIds = new Set(ids);
  return {
    items,
    selectedItems: items.filter(({ id }) => selectedIds.has(id)),
    selectedIds,
    isChanged: chosenIds !== null,
    toggleItem: (id) =>
      setChosenIds(selectedIds.has(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]),
    setSelectedIds: setChosenIds,
  };
}
