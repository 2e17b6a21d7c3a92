import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { runClientTransaction } from '../../db/client.js';
import { devices, items } from '../../db/schema/index.js';
import { ApiError, createValidationError } from '../../errors.js';
import type { Caller } from '../../middleware/authenticate.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import { notifyRowsChanged } from '../live/channel.js';
import { NO_RESERVATION } from '../sync/rules/stock.js';
import { field, LIMITS } from '../sync/schemas/fields.js';
import { ShopStore } from '../sync/shopStore.js';

const LEASE_DURATION_MS = 15 * MINUTE_MS;

const itemIdsSchema = z.array(field.id).max(LIMITS.saleLineCount);

export const reservationRequestSchema = z
  .object({
    deviceId: field.id,
    itemIds: itemIdsSchema,
    takeOverItemIds: itemIdsSchema
      .optional()
      .meta({ description: 'Those of `itemIds` to reserve even if another device holds them.' }),
  })
  .meta({ id: 'ReservationRequest' });

export const reservationResponseSchema = z
  .object({
    reservedItemIds: z.array(field.id),
    reservedUntil: field.isoInstant,
    heldElsewhere: z.array(z.object({ itemId: field.id, deviceId: field.id })),
    unavailableItemIds: z.array(field.id).meta({ description: 'Unknown, or not in stock.' }),
  })
  .meta({ id: 'ReservationResponse' });

type ReservationRequest = z.output<typeof reservationRequestSchema>;
type ReservationResponse = z.output<typeof reservationResponseSchema>;

async function writeLeases(
  store: ShopStore,
  { deviceId, itemIds, takeOverItemIds = [] }: ReservationRequest,
  now: Date,
): Promise<ReservationResponse> {
  for (const { id } of await store.findWhere(items, { reservedByDeviceId: deviceId })) {
    if (!itemIds.includes(id)) store.update(items, id, NO_RESERVATION);
  }

  const reservedUntil = addMilliseconds(now, LEASE_DURATION_MS);
  const response: ReservationResponse = {
    reservedItemIds: [],
    reservedUntil: reservedUntil.toISOString(),
    heldElsewhere: [],
    unavailableItemIds: [],
  };
  await store.preloadIds([[items, itemIds]]);
  for (const itemId of new Set(itemIds)) {
    const item = await store.find(items, itemId);
    const holderId = item?.reservedUntil && item.reservedUntil > now && item.reservedByDeviceId;
    if (item?.status !== 'in_stock' || item.deletedAt) {
      response.unavailableItemIds.push(itemId);
    } else if (holderId && holderId !== deviceId && !takeOverItemIds.includes(itemId)) {
      response.heldElsewhere.push({ itemId, deviceId: holderId });
    } else {
      store.update(items, itemId, { reservedByDeviceId: deviceId, reservedUntil });
      response.reservedItemIds.push(itemId);
    }
  }
  return response;
}

/** Makes `request.itemIds` the device's reservations, and releases its others. */
export async function replaceReservations(
  { db, clock }: AppContext,
  { shopId, memberId, isReadOnly }: Caller,
  request: ReservationRequest,
): Promise<ReservationResponse> {
  if (isReadOnly && request.itemIds.length > 0) {
    throw new ApiError('plan_limit', 'The member is read-only on the single plan');
  }
  const { response, hasWritten } = await runClientTransaction(db, 'READ WRITE', async (client) => {
    const store = new ShopStore(client, shopId);
    await store.lockShop();
    if ((await store.find(devices, request.deviceId))?.memberId !== memberId) {
      const message = 'is not a registered device of this member';
      throw createValidationError([{ field: 'deviceId', message }]);
    }
    const response = await writeLeases(store, request, clock.now());
    await store.flush();
    return { response, hasWritten: store.writeCount > 0 };
  });
  if (hasWritten) await notifyRowsChanged(db, shopId);
  return response;
}
