import { useReducer } from 'react';

import { getItemStatus, type ItemStatus, type LeasedItem } from '@/domain/itemStatus';
import { useGetNow } from '@/hooks/useGetNow';
import { useLeaseTimer } from '@/hooks/useLeaseExpiry';

/** Returns the current status, and renders again when the item's lease ends. */
export function useItemStatus(item: LeasedItem): ItemStatus {
  const getNow = useGetNow();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const status = getItemStatus(item, getNow());
  useLeaseTimer(status === 'reserved' ? item.reservedUntil : null, rerender);
  return status;
}
