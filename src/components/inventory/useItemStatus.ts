import { useEffect, useReducer } from 'react';

import { getItemStatus, type ItemStatus, type LeasedItem } from '@/domain/itemStatus';
import { useGetNow } from '@/hooks/useGetNow';

/** Returns the current status, and renders again when the item's lease ends. */
export function useItemStatus(item: LeasedItem): ItemStatus {
  const getNow = useGetNow();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const status = getItemStatus(item, getNow());
  const leaseEnd = status === 'reserved' ? item.reservedUntil : null;

  useEffect(() => {
    if (leaseEnd === null) return;
    const timer = setTimeout(rerender, Date.parse(leaseEnd) - getNow().getTime() + 1);
    return () => clearTimeout(timer);
  }, [leaseEnd, getNow]);

  return status;
}
