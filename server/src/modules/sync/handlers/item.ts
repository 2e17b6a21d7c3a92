import { z } from 'zod';
import { containers, items } from '../../../db/schema/index.js';
import { findUnsafeInput } from '../../../http/inputScan.js';
import { getBusinessDate } from '../businessDate.js';
import { defineEntity, type ChangeContext } from '../entity.js';
import { resolveFieldEdits } from '../fieldEdits.js';
import type { ConflictCode } from '../outcomes.js';
import { assertLocationTakesItems, assertPlanActive } from '../permissions.js';
import { recordItemEvents } from '../rules/itemEvents.js';
import { checkItemReferences, isActiveItem, preloadConsignors } from '../rules/references.js';
import { getUpdateStamp, NO_REMOVAL, NO_RESERVATION, settleOpenLine } from '../rules/stock.js';
import { itemCreateSchema, itemUpdateSchema } from '../schemas/inventory.js';
import type { Row, ShopStore } from '../shopStore.js';

type Item = Row<typeof items>;
type ItemEdits = z.output<typeof itemUpdateSchema>;

const barcodePayloadSchema = z.object({ barcode: z.string().nullish() });

function preloadBarcodeHolders(store: ShopStore, payloads: unknown[]): Promise<void> {
  const barcodes = payloads
    .flatMap((payload) => barcodePayloadSchema.safeParse(payload).data?.barcode ?? [])
    .filter((barcode) => !findUnsafeInput(barcode));
  return store.preloadWhere(items, 'barcode', barcodes);
}

/** Takes the barcode over from an item that has left the shop. False when it is taken. */
async function claimBarcode(
  { store, entityId }: ChangeContext,
  barcode: string | null | undefined,
): Promise<boolean> {
  if (!barcode) return true;
  const holder = (await store.findWhere(items, { barcode })).find(({ id }) => id !== entityId);
  if (!holder) return true;
  if (isActiveItem(holder)) return false;
  store.update(items, holder.id, { barcode: null });
  return true;
}

/** The fields that follow from a new status. */
function getStatusFields({ shop, changeTime }: ChangeContext, edits: ItemEdits): Partial<Item> {
  if (!edits.status) return {};
  if (edits.status === 'in_stock') return NO_REMOVAL;
  if (edits.status === 'draft') return { ...NO_REMOVAL, ...NO_RESERVATION };
  return {
    removalReason: edits.status === 'removed' ? edits.removalReason : null,
    removedDate: edits.removedDate ?? getBusinessDate(changeTime, shop.timeZone),
    ...NO_RESERVATION,
  };
}

/**
 * Keeps an item and its container at one location: an item follows the container that it is put
 * in, and leaves the container when it is moved.
 */
async function resolvePlacement(
  { store }: ChangeContext,
  placement: Pick<Item, 'locationId' | 'containerId'>,
  isContainerEdited: boolean,
): Promise<Pick<Item, 'locationId' | 'containerId'>> {
  const { locationId, containerId } = placement;
  if (!containerId) return placement;
  const container = await store.get(containers, containerId);
  if (container.locationId === locationId) return placement;
  return isContainerEdited
    ? { locationId: container.locationId, containerId }
    : { locationId, containerId: null };
}

async function createItem(
  context: ChangeContext,
  payload: z.output<typeof itemCreateSchema>,
): Promise<ConflictCode | undefined> {
  const { store, shop, caller } = context;
  const { locationId, containerId = null, createdAt = context.changeTime } = payload;
  assertPlanActive(context);
  const placement = await resolvePlacement(context, { locationId, containerId }, true);
  assertLocationTakesItems(context, placement.locationId);

  const hasBarcode = await claimBarcode(context, payload.barcode);
  const item = store.insert(items, {
    ...payload,
    ...placement,
    ...getStatusFields(context, payload),
    id: context.entityId,
    barcode: (hasBarcode && payload.barcode) || null,
    status: payload.status ?? (payload.priceCents == null ? 'draft' : 'in_stock'),
    intakeDate: payload.intakeDate ?? getBusinessDate(createdAt, shop.timeZone),
    createdAt,
    createdBy: caller.memberId,
    updatedAt: createdAt,
    updatedBy: caller.memberId,
  });
  await checkItemReferences(store, item);
  await settleOpenLine(context, item);
  return hasBarcode ? undefined : 'barcode_taken';
}

async function updateItem(
  context: ChangeContext,
  item: Item,
  payload: ItemEdits,
): Promise<ConflictCode | undefined> {
  const { store } = context;
  const { status, removalReason, removedDate, ...otherFields } = payload;
  const isSold = item.status === 'sold';
  // The removal fields describe the status, so they win or lose with it.
  const isStatusDropped =
    isSold || (status && !resolveFieldEdits(context, item, { status }).status);
  const edits = resolveFieldEdits<ItemEdits>(
    context,
    item,
    isStatusDropped ? otherFields : payload,
  );

  const hasBarcode = await claimBarcode(context, edits.barcode);
  if (!hasBarcode) {
    edits.barcode = undefined;
    edits.fieldTimes.barcode = item.fieldTimes.barcode;
  }

  const { locationId = item.locationId, containerId = item.containerId } = edits;
  const placement = await resolvePlacement(
    context,
    { locationId, containerId },
    !!edits.containerId,
  );
  if (placement.locationId !== item.locationId) {
    assertLocationTakesItems(context, placement.locationId);
  }

  const updatedItem = store.update(items, item.id, {
    ...edits,
    ...placement,
    ...getStatusFields(context, edits),
    ...getUpdateStamp(context, item),
  });
  await checkItemReferences(store, updatedItem);
  recordItemEvents(context, item, updatedItem);

  if (isSold && status) return 'item_already_sold';
  return hasBarcode ? undefined : 'barcode_taken';
}

export const itemEntity = defineEntity({
  table: items,
  access: 'member',
  async preloadRows(store, payloads) {
    await preloadBarcodeHolders(store, payloads);
    await preloadConsignors(store, payloads);
  },
  create: { payloadSchema: itemCreateSchema, apply: createItem },
  update: { payloadSchema: itemUpdateSchema, apply: updateItem },
  delete(context, item) {
    if (item.status === 'sold') return 'item_already_sold';
    context.store.update(items, item.id, {
      deletedAt: context.changeTime,
      ...NO_RESERVATION,
      ...getUpdateStamp(context, item),
    });
  },
});
