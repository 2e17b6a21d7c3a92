import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { CodeMatch } from '@/db/queries/codes';
import type { Item } from '@/db/schema';
import type { ItemCriteria } from '@/db/search/criteria';
import { isActiveStatus } from '@/domain/itemStatus';
import { shortenName } from '@/domain/shortenName';
import { useFindItemIds } from '@/hooks/useItemSearch';

export interface ItemSelection {
  /** In the order of selection. */
  selectedIds: ReadonlySet<string>;
  toggleItem: (item: Item) => void;
  /** Adds the active items that match, and resolves to their number. */
  selectMatches: (criteria: ItemCriteria) => Promise<number>;
  /** Adds an item or a container's items. Resolves to false, after a toast, when there is none. */
  selectCodeMatch: (match: CodeMatch) => Promise<boolean>;
  clearSelection: () => void;
}

export function useItemSelection(initialIds: string[]): ItemSelection {
  const { t } = useTranslation();
  const showToast = useToast();
  const findItemIds = useFindItemIds();
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialIds));
  // Two scans can resolve before the next render.
  const latestIds = useRef(selectedIds);
  const limit = LIMITS.maxSelectedItemCount;

  const replaceIds = useCallback(
    (itemIds: string[]) => {
      const uniqueIds = [...new Set(itemIds)];
      if (uniqueIds.length > limit)
        showToast(t('inventory.selection.limitReached', { limit }), { isError: true });
      latestIds.current = new Set(uniqueIds.slice(0, limit));
      setSelectedIds(latestIds.current);
    },
    [limit, showToast, t],
  );

  const toggleItem = useCallback(
    ({ id }: Item) => {
      const itemIds = [...latestIds.current];
      replaceIds(
        itemIds.includes(id) ? itemIds.filter((itemId) => itemId !== id) : [...itemIds, id],
      );
    },
    [replaceIds],
  );

  async function selectMatches(criteria: ItemCriteria): Promise<number> {
    const itemIds = await findItemIds({ ...criteria, isActiveOnly: true }, limit + 1);
    replaceIds([...latestIds.current, ...itemIds]);
    return itemIds.length;
  }

  function refuseCode(message: string): false {
    showToast(message, { isError: true });
    return false;
  }

  async function selectCodeMatch(match: CodeMatch): Promise<boolean> {
    if (match.kind === 'unknown')
      return refuseCode(t('inventory.selection.unknownCode', { code: match.barcode }));
    if (match.kind === 'container') {
      const { id, name } = match.container;
      return (
        (await selectMatches({ containerId: id })) > 0 ||
        refuseCode(t('inventory.selection.emptyContainer', { name: shortenName(name) }))
      );
    }
    const { id, title, status } = match.item;
    if (!isActiveStatus(status))
      return refuseCode(t('inventory.selection.leftStock', { title: shortenName(title) }));
    replaceIds([...latestIds.current, id]);
    return true;
  }

  return {
    selectedIds,
    toggleItem,
    selectMatches,
    selectCodeMatch,
    clearSelection: () => replaceIds([]),
  };
}
