import { replaceReservations } from '@/api/endpoints/reservations';
import { getCart, listItemIds } from '@/db/queries/cart';

import type { SyncContext } from './context';

async function sendReservations(
  { adapters, api, database, signal }: SyncContext,
  deviceId: string,
): Promise<void> {
  const cart = await getCart(database.db, { deviceId, now: adapters.clock.now() });
  const lines = cart?.lines ?? [];
  // A take-over applies to one lease only, so two registers never take an item back and forth.
  const takenOverLines = lines.filter(
    ({ item, overriddenLease }) => item?.reservedUntil === overriddenLease,
  );
  await replaceReservations(
    api,
    { deviceId, itemIds: listItemIds(lines), takeOverItemIds: listItemIds(takenOverLines) },
    signal,
  );
}

/**
 * Reserves the cart's items after each change to the cart, without delaying it. A request that
 * fails is repeated after the next commit, which every successful sync makes.
 */
export function startReservationUpdates(context: SyncContext, deviceId: string): void {
  let isOutdated = false;
  let isSending = false;

  async function sendWhileOutdated(): Promise<void> {
    isSending = true;
    try {
      while (isOutdated && (await context.adapters.network.isOnline())) {
        isOutdated = false;
        await sendReservations(context, deviceId);
      }
    } catch {
      isOutdated = true;
    } finally {
      isSending = false;
    }
  }

  const unsubscribe = context.database.onCommit(({ changedTableNames }) => {
    isOutdated ||= changedTableNames.has('carts');
    if (isOutdated && !isSending) void sendWhileOutdated();
  });
  context.signal.addEventListener('abort', unsubscribe);
}
