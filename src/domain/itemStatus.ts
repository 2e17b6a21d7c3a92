export type StoredItemStatus = 'draft' | 'in_stock' | 'sold' | 'returned_to_consignor' | 'removed';

export type ItemStatus = StoredItemStatus | 'reserved';

export interface LeasedItem {
  status: StoredItemStatus;
  reservedUntil: string | null;
}

/** Returns the status at `now`: an item in stock reads `reserved` while its lease runs. */
export function getItemStatus({ status, reservedUntil }: LeasedItem, now: Date): ItemStatus {
  const isLeaseRunning = reservedUntil !== null && Date.parse(reservedUntil) > now.getTime();
  return status === 'in_stock' && isLeaseRunning ? 'reserved' : status;
}

/** Tells whether a device other than `deviceId` holds a running lease on `item`. */
export function isReservedByOtherDevice(
  item: LeasedItem & { reservedByDeviceId: string | null },
  deviceId: string,
  now: Date,
): boolean {
  return getItemStatus(item, now) === 'reserved' && item.reservedByDeviceId !== deviceId;
}

/** Tells whether an item with `status` is physically in the shop. */
export function isActiveStatus(status: ItemStatus): boolean {
  return status === 'draft' || status === 'in_stock' || status === 'reserved';
}
