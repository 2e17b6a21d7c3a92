import type { FieldTimes } from '../../../db/schema/columns.js';
import { containers, items, saleLines, sales } from '../../../db/schema/index.js';
import type { ChangeContext } from '../entity.js';
import type { Row } from '../shopStore.js';
import { checkItemReferences } from './references.js';

type Item = Row<typeof items>;

export const NO_RESERVATION = { reservedByDeviceId: null, reservedUntil: null };
export const NO_REMOVAL = { removalReason: null, removedDate: null };

export function getUpdateStamp(
  { caller, changeTime }: ChangeContext,
  item: Item,
): Pick<Item, 'updatedAt' | 'updatedBy'> {
  const isLatest = changeTime >= item.updatedAt;
  return isLatest
    ? { updatedAt: changeTime, updatedBy: caller.memberId }
    : { updatedAt: item.updatedAt, updatedBy: item.updatedBy };
}

/** Makes a status edit that predates this sale or refund lose, whenever it arrives. */
function stampStatusTime({ changeTime }: ChangeContext, { fieldTimes }: Item): FieldTimes {
  return { ...fieldTimes, status: Math.max(changeTime.getTime(), fieldTimes.status ?? 0) };
}

/** The item has left the shop, even if another device had removed, returned or deleted it. */
export function markItemSold(
  context: ChangeContext,
  item: Item,
  line: Pick<Row<typeof saleLines>, 'id' | 'priceCents'>,
): void {
  context.store.update(items, item.id, {
    status: 'sold',
    soldByLineId: line.id,
    priceCents: item.priceCents ?? line.priceCents,
    deletedAt: null,
    fieldTimes: stampStatusTime(context, item),
    ...NO_REMOVAL,
    ...NO_RESERVATION,
    ...getUpdateStamp(context, item),
  });
}

/**
 * A sale can arrive before the change that put its item in stock, which another device made.
 * When that change arrives, the first such line sold after `inStockSince` leaves its conflict.
 */
export async function settleOpenLine(
  context: ChangeContext,
  item: Item,
  inStockSince?: Date,
): Promise<void> {
  const { store } = context;
  for (const line of await store.findWhere(saleLines, { conflictStatus: 'open' })) {
    if (line.itemId !== item.id) continue;
    const sale = await store.get(sales, line.saleId);
    if (inStockSince && sale.createdAt <= inStockSince) continue;
    store.update(saleLines, line.id, { conflictStatus: null });
    markItemSold(context, item, line);
    return;
  }
}

/** Puts a refunded item back in stock, or removes it as damaged. */
export async function returnSoldItem(
  context: ChangeContext,
  item: Item,
  refund: { businessDate: string; createdAt: Date },
  isDamaged: boolean,
): Promise<void> {
  const { store } = context;
  const container = await store.find(containers, item.containerId);
  const isContainerInPlace = !container?.deletedAt && container?.locationId === item.locationId;
  const returnedItem = store.update(items, item.id, {
    status: isDamaged ? 'removed' : 'in_stock',
    removalReason: isDamaged ? 'damaged' : null,
    removedDate: isDamaged ? refund.businessDate : null,
    soldByLineId: null,
    containerId: isContainerInPlace ? item.containerId : null,
    fieldTimes: stampStatusTime(context, item),
    ...getUpdateStamp(context, item),
  });
  await checkItemReferences(store, returnedItem);
  await settleOpenLine(context, returnedItem, refund.createdAt);
}
