import { normalizeBarcode } from '@/domain/barcode';
import type { StoredItemStatus } from '@/domain/itemStatus';

import type { Db } from '../localDatabase';
import { categories, consignors, containers, locations, type Item } from '../schema';
import { assertRowsExist, validateName } from './catalogRules';
import { assertWithinLimit } from './context';

/** The fields that a member can set. Only a sale makes an item `sold`. */
export type ItemFields = Partial<
  Pick<
    Item,
    | 'barcode'
    | 'title'
    | 'brand'
    | 'size'
    | 'condition'
    | 'categoryId'
    | 'locationId'
    | 'containerId'
    | 'costCents'
    | 'priceCents'
    | 'consignorId'
    | 'commissionPct'
    | 'contractId'
    | 'photoIds'
    | 'notes'
    | 'intakeDate'
    | 'removalReason'
    | 'removedDate'
  > & { status: Exclude<StoredItemStatus, 'sold'> }
>;

type Placement = Pick<Item, 'locationId' | 'containerId'>;

/** Trims the title and normalizes the barcode; a blank barcode becomes null. */
export function normalizeItemFields<Fields extends ItemFields>(fields: Fields): Fields {
  const { title, barcode } = fields;
  return {
    ...fields,
    ...(title !== undefined && { title: validateName(title) }),
    ...(typeof barcode === 'string' && { barcode: normalizeBarcode(barcode) || null }),
  };
}

export function assertValidItem(item: Item): void {
  for (const text of [item.sku, item.brand, item.size]) {
    assertWithinLimit('maxNameLength', text?.length ?? 0);
  }
  assertWithinLimit('maxBarcodeLength', item.barcode?.length ?? 0);
  assertWithinLimit('maxNotesLength', item.notes.length);
  assertWithinLimit('maxPhotosPerItem', item.photoIds.length);
  for (const field of ['priceCents', 'costCents'] as const) {
    const amountCents = item[field] ?? 0;
    if (!Number.isInteger(amountCents) || amountCents < 0) {
      throw new RangeError(`${field} (${amountCents}) must be a non-negative integer`);
    }
    assertWithinLimit('maxAmountCents', amountCents);
  }
  if (item.commissionPct !== null && !(item.commissionPct >= 0 && item.commissionPct <= 100)) {
    throw new RangeError(`commissionPct (${item.commissionPct}) must be from 0 to 100`);
  }
  if (item.priceCents === null && (item.status === 'in_stock' || item.status === 'sold')) {
    throw new RangeError(`priceCents must be set for status ${item.status}`);
  }
}

export async function assertReferencesExist(db: Db, rows: readonly ItemFields[]): Promise<void> {
  const references = [
    [categories, 'categoryId'],
    [locations, 'locationId'],
    [containers, 'containerId'],
    [consignors, 'consignorId'],
  ] as const;
  for (const [table, field] of references) {
    const ids = rows.map((row) => row[field]);
    await assertRowsExist(db, table, ids);
  }
}

/**
 * Resolves to a function that keeps an item and its container at one location: the item follows
 * a container that `fields` sets, and leaves its container when only the location changes.
 */
export async function loadPlacementResolver(
  db: Db,
): Promise<(current: Placement, fields: ItemFields) => Placement> {
  const rows = await db.select().from(containers);
  const locationIds = new Map(rows.map(({ id, locationId }) => [id, locationId]));
  return (current, fields) => {
    const { locationId = current.locationId, containerId = current.containerId } = fields;
    const containerLocationId = locationIds.get(containerId ?? '') ?? locationId;
    if (fields.containerId) return { locationId: containerLocationId, containerId };
    const hasLeftContainer =
      locationId !== current.locationId && locationId !== containerLocationId;
    return { locationId, containerId: hasLeftContainer ? null : containerId };
  };
}
