import { isReservedByOtherDevice, type LeasedItem, type StoredItemStatus } from './itemStatus';

/** Why this device cannot sell an item. */
export type UnavailableReason = Exclude<StoredItemStatus, 'in_stock'> | 'deleted' | 'reserved';

interface CheckedItem extends LeasedItem {
  reservedByDeviceId: string | null;
  deletedAt: string | null;
}

export interface AvailabilityContext {
  deviceId: string;
  now: Date;
}

/** `overriddenLease` is the `reservedUntil` of a lease that was taken over; a newer one counts. */
export function findUnavailableReason(
  item: CheckedItem | undefined,
  { deviceId, now }: AvailabilityContext,
  overriddenLease?: string,
): UnavailableReason | null {
  if (!item || item.deletedAt !== null) return 'deleted';
  if (item.status !== 'in_stock') return item.status;
  const isReserved = isReservedByOtherDevice(item, deviceId, now);
  return isReserved && item.reservedUntil !== overriddenLease ? 'reserved' : null;
}

export function isCartPayable(cart: {
  lines: readonly { unavailableReason: UnavailableReason | null }[];
}): boolean {
  return cart.lines.every(({ unavailableReason }) => unavailableReason === null);
}
