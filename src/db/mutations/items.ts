import { and, isNull } from 'drizzle-orm';

import { pickChangedFields } from '@/domain/changedFields';
import { getDefaultLocationId } from '@/domain/plan';

import { inList, insertRows, upsertRows } from '../bulk';
import { ItemStatusError } from '../catalogErrors';
import { RowNotFoundError } from '../errors';
import type { Db } from '../localDatabase';
import { items, type Item } from '../schema';
import { assertLocationTakesItems } from './catalogRules';
import type { MutationContext } from './context';
import { allocateSkus, claimBarcodes } from './itemCodes';
import {
  assertReferencesExist,
  assertValidItem,
  loadPlacementResolver,
  normalizeItemFields,
  type ItemFields,
} from './itemFields';

/** Without `status`, an item with a price is in stock and one without is a draft. */
export type NewItem = ItemFields & Pick<Item, 'title'> & Partial<Pick<Item, 'id' | 'sku'>>;

export interface ItemUpdate {
  id: string;
  /** Only the edited fields: the last write wins per field. */
  fields: ItemFields;
}

export type RemovalReason = NonNullable<Item['removalReason']>;

const NO_RESERVATION = { reservedByDeviceId: null, reservedUntil: null };

const DEFAULT_FIELDS: Omit<Item, keyof GeneratedFields | 'title' | 'locationId'> = {
  barcode: null,
  brand: null,
  size: null,
  condition: 'good',
  categoryId: null,
  containerId: null,
  costCents: null,
  priceCents: null,
  consignorId: null,
  commissionPct: null,
  contractId: null,
  photoIds: [],
  notes: '',
  removalReason: null,
  removedDate: null,
  soldByLineId: null,
  deletedAt: null,
  ...NO_RESERVATION,
};

type GeneratedFields = Pick<
  Item,
  'id' | 'sku' | 'status' | 'intakeDate' | 'createdAt' | 'createdBy' | 'updatedAt' | 'updatedBy'
>;

/** Queues one change per item. The caller guarantees that a given `id` or `sku` is unused. */
export async function createItems(
  context: MutationContext,
  { items: newItems, isBulk = false }: { items: readonly NewItem[]; isBulk?: boolean },
): Promise<Item[]> {
  const { db, member, now } = context;
  context.assertAllowed('createItem');
  const inputs = newItems.map(normalizeItemFields);
  await assertReferencesExist(db, inputs);
  const resolvePlacement = await loadPlacementResolver(db);
  const locationId = getDefaultLocationId(context.shop, await context.getLocationId());
  const defaultPlacement = { locationId, containerId: null };
  const givenCodes = inputs.flatMap(({ sku, barcode }) => [sku, barcode]);
  const skus = await allocateSkus(context, inputs.filter(({ sku }) => !sku).length, givenCodes);
  skus.reverse();

  const creations = inputs.map(({ id = context.createId(), ...input }) => {
    const payload = {
      ...pickChangedFields(DEFAULT_FIELDS, input),
      ...resolvePlacement(defaultPlacement, input),
      title: input.title,
      sku: input.sku || skus.pop()!,
      condition: input.condition ?? DEFAULT_FIELDS.condition,
      status: input.status ?? (typeof input.priceCents === 'number' ? 'in_stock' : 'draft'),
      intakeDate: input.intakeDate ?? context.businessDate,
      createdAt: now,
    };
    const stamps = { createdBy: member.id, updatedAt: now, updatedBy: member.id };
    const row: Item = { ...DEFAULT_FIELDS, ...payload, ...stamps, id };
    assertValidItem(row);
    assertLocationTakesItems(context, row.locationId);
    return { row, payload };
  });

  const rows = creations.map(({ row }) => row);
  const formerHolderIds = await claimBarcodes(db, rows);
  await insertRows(db, items, rows);
  await context.queueChanges(
    creations.map(({ row: { id }, payload }) => ({
      entity: 'item',
      entityId: id,
      op: 'create',
      payload,
      relatedRows: { items: formerHolderIds.get(id) },
    })),
    { isBulk },
  );
  return rows;
}

export async function createItem(context: MutationContext, newItem: NewItem): Promise<Item> {
  const [item] = await createItems(context, { items: [newItem] });
  return item!;
}

/** Resolves to a lookup that throws RowNotFoundError for an unknown or deleted item. */
async function loadItems(db: Db, ids: readonly string[]): Promise<(id: string) => Item> {
  const rows = await db
    .select()
    .from(items)
    .where(and(inList(items.id, ids), isNull(items.deletedAt)));
  const itemsById = new Map(rows.map((item) => [item.id, item]));
  return (id) => {
    const item = itemsById.get(id);
    if (!item) throw new RowNotFoundError('items', id);
    return item;
  };
}

/** The fields that follow from a change of consignor. */
function getConsignmentFields(item: Item, { consignorId }: ItemFields): ItemFields {
  if (consignorId === undefined || consignorId === item.consignorId) return {};
  return consignorId === null ? { contractId: null, commissionPct: null } : { contractId: null };
}

/** Queues one change per item, with the fields whose value differs. Ids must be distinct. */
export async function updateItems(
  context: MutationContext,
  { updates, isBulk = false }: { updates: readonly ItemUpdate[]; isBulk?: boolean },
): Promise<void> {
  const { db, member, now } = context;
  context.assertAllowed('editItem');
  const ids = updates.map(({ id }) => id);
  const getItem = await loadItems(db, ids);
  const resolvePlacement = await loadPlacementResolver(db);

  const edits = updates.flatMap(({ id, fields }) => {
    const item = getItem(id);
    if (item.status === 'sold' && fields.status) throw new ItemStatusError(item);
    const payload = pickChangedFields<ItemFields>(item, {
      ...normalizeItemFields(fields),
      ...getConsignmentFields(item, fields),
      ...resolvePlacement(item, fields),
    });
    if (Object.keys(payload).length === 0) return [];
    if (payload.locationId) assertLocationTakesItems(context, payload.locationId);
    const reservation = payload.status ? NO_RESERVATION : {};
    const row = { ...item, ...payload, ...reservation, updatedAt: now, updatedBy: member.id };
    assertValidItem(row);
    return [{ row, payload }];
  });

  const payloads = edits.map(({ payload }) => payload);
  const rows = edits.map(({ row }) => row);
  await assertReferencesExist(db, payloads);
  const claimants = edits.filter(({ payload }) => payload.barcode).map(({ row }) => row);
  const formerHolderIds = await claimBarcodes(db, claimants);
  await upsertRows(db, items, rows);
  await context.queueChanges(
    edits.map(({ row: { id }, payload }) => ({
      entity: 'item',
      entityId: id,
      op: 'update',
      payload,
      relatedRows: { items: formerHolderIds.get(id) },
    })),
    { isBulk },
  );
}

export function updateItem(context: MutationContext, update: ItemUpdate): Promise<void> {
  return updateItems(context, { updates: [update] });
}

function setFields(
  context: MutationContext,
  itemIds: readonly string[],
  fields: ItemFields,
): Promise<void> {
  return updateItems(context, { updates: itemIds.map((id) => ({ id, fields })) });
}

export function moveItems(
  context: MutationContext,
  { itemIds, ...placement }: { itemIds: string[] } & Pick<Item, 'locationId' | 'containerId'>,
): Promise<void> {
  return setFields(context, itemIds, placement);
}

export function removeItems(
  context: MutationContext,
  { itemIds, reason }: { itemIds: string[]; reason: RemovalReason },
): Promise<void> {
  const removal = { removalReason: reason, removedDate: context.businessDate };
  return setFields(context, itemIds, { status: 'removed', ...removal });
}

/** Marks the items as returned to their consignor. */
export function returnItems(
  context: MutationContext,
  { itemIds }: { itemIds: string[] },
): Promise<void> {
  const removal = { removalReason: null, removedDate: context.businessDate };
  return setFields(context, itemIds, { status: 'returned_to_consignor', ...removal });
}

/** The fields that reverse a removal or a return. An item without a price becomes a draft. */
export function getRestockFields({ priceCents }: Item): ItemFields {
  const status = priceCents === null ? 'draft' : 'in_stock';
  return { status, removalReason: null, removedDate: null };
}

export async function restockItems(
  context: MutationContext,
  { itemIds }: { itemIds: string[] },
): Promise<void> {
  const getItem = await loadItems(context.db, itemIds);
  const updates = itemIds.map((id) => ({ id, fields: getRestockFields(getItem(id)) }));
  await updateItems(context, { updates });
}

export async function deleteItem(context: MutationContext, id: string): Promise<void> {
  context.assertAllowed('editItem');
  const item = (await loadItems(context.db, [id]))(id);
  if (item.status === 'sold') throw new ItemStatusError(item);
  await context.deleteRow('item', id);
}
