import {
  buildCategory,
  buildConsignor,
  buildContainer,
  buildItem,
  buildLocation,
  buildMember,
  buildShop,
  LOCATION_ID,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { BarcodeTakenError, ItemStatusError } from '../catalogErrors';
import { RowNotFoundError } from '../errors';
import { items } from '../schema';
import {
  createItem,
  createItems,
  deleteItem,
  moveItems,
  removeItems,
  restockItems,
  updateItem,
} from './items';

const COAT = { title: 'Coat', priceCents: 4000 };
const BARCODE = '884912129741';
const annex = buildLocation({ name: 'Annex' });
const locations = [buildLocation({ id: LOCATION_ID }), annex];

describe('createItem', () => {
  it('puts an item with a price in stock at the location of the device', async () => {
    const { mutate } = await createTestDatabase();
    expect(await mutate(createItem, COAT)).toMatchObject({
      sku: 'VIN-A0001',
      status: 'in_stock',
      locationId: LOCATION_ID,
      intakeDate: '2027-03-15',
    });
  });

  it('makes an item without a price a draft', async () => {
    const { mutate } = await createTestDatabase();
    expect((await mutate(createItem, { title: 'Coat' })).status).toBe('draft');
  });

  it('puts an item with a price of zero in stock', async () => {
    const { mutate } = await createTestDatabase();
    expect((await mutate(createItem, { ...COAT, priceCents: 0 })).status).toBe('in_stock');
  });

  it('skips SKUs that are taken as a SKU or as a barcode', async () => {
    const { mutate } = await createTestDatabase({
      items: [buildItem({ sku: 'VIN-A0001' }), buildItem({ barcode: 'VIN-A0003' })],
    });
    const created = await mutate(createItems, {
      items: [COAT, { ...COAT, sku: 'VIN-A0004' }, COAT],
    });
    expect(created.map(({ sku }) => sku)).toEqual(['VIN-A0002', 'VIN-A0004', 'VIN-A0005']);
  });

  it('refuses another spelling of the barcode of an item in stock', async () => {
    const { mutate } = await createTestDatabase({ items: [buildItem({ barcode: BARCODE })] });
    await expect(mutate(createItem, { ...COAT, barcode: ` 0${BARCODE}` })).rejects.toThrow(
      BarcodeTakenError,
    );
  });

  it('refuses one barcode twice in a batch', async () => {
    const { mutate } = await createTestDatabase();
    const newItem = { ...COAT, barcode: BARCODE };
    await expect(mutate(createItems, { items: [newItem, newItem] })).rejects.toThrow(
      BarcodeTakenError,
    );
  });

  it('takes the barcode over from a sold item', async () => {
    const sold = buildItem({ barcode: BARCODE, status: 'sold' });
    const { db, mutate, listQueuedChanges } = await createTestDatabase({ items: [sold] });
    await mutate(createItem, { ...COAT, barcode: BARCODE });
    expect(await db.select().from(items)).toMatchObject([{ barcode: null }, { barcode: BARCODE }]);
    expect(await listQueuedChanges()).toMatchObject([{ relatedRows: { items: [sold.id] } }]);
  });

  it.each([
    ['maxNameLength', { title: 'x'.repeat(201) }],
    ['maxBarcodeLength', { barcode: 'x'.repeat(513) }],
    ['maxNotesLength', { notes: 'x'.repeat(10_001) }],
    ['maxAmountCents', { priceCents: 100_000_000 }],
    ['maxPhotosPerItem', { photoIds: Array.from({ length: 11 }, String) }],
  ])('refuses input past %s', async (limitName, fields) => {
    const { mutate } = await createTestDatabase();
    await expect(mutate(createItem, { ...COAT, ...fields })).rejects.toMatchObject({ limitName });
  });

  it('refuses a deleted category', async () => {
    const category = buildCategory({ deletedAt: '2027-03-01T00:00:00.000Z' });
    const { mutate } = await createTestDatabase({ categories: [category] });
    await expect(mutate(createItem, { ...COAT, categoryId: category.id })).rejects.toThrow(
      RowNotFoundError,
    );
  });

  it('is blocked once the plan has expired', async () => {
    const { mutate } = await createTestDatabase({ shops: [buildShop({ plan: 'expired' })] });
    await expect(mutate(createItem, COAT)).rejects.toMatchObject({ reason: 'plan_expired' });
  });

  it('is blocked at a location other than the primary one on the single plan', async () => {
    const shops = [buildShop({ plan: 'single', primaryLocationId: LOCATION_ID })];
    const { mutate, putRows } = await createTestDatabase({ shops });
    await putRows({ locations });
    await expect(mutate(createItem, { ...COAT, locationId: annex.id })).rejects.toMatchObject({
      reason: 'plan_limit',
    });
  });
});

describe('updateItem', () => {
  it('queues only the fields whose value differs', async () => {
    const item = buildItem({ title: 'Coat' });
    const { mutate, listQueuedChanges } = await createTestDatabase({ items: [item] });
    await mutate(updateItem, { id: item.id, fields: COAT });
    expect((await listQueuedChanges()).map(({ payload }) => payload)).toEqual([
      { priceCents: 4000 },
    ]);
  });

  it('queues nothing when no value differs', async () => {
    const item = buildItem({ barcode: BARCODE });
    const { mutate, listQueuedChanges } = await createTestDatabase({ items: [item] });
    await mutate(updateItem, { id: item.id, fields: { barcode: `0${BARCODE}` } });
    expect(await listQueuedChanges()).toEqual([]);
  });

  it('takes the item off its contract when the consignor changes', async () => {
    const [first, second] = [buildConsignor(), buildConsignor()];
    const item = buildItem({ consignorId: first.id, contractId: 'contract' });
    const { db, mutate } = await createTestDatabase({ items: [item], consignors: [first, second] });
    await mutate(updateItem, { id: item.id, fields: { consignorId: second.id } });
    expect(await db.select().from(items)).toMatchObject([{ contractId: null }]);
  });

  it('refuses to clear the price of an item in stock', async () => {
    const item = buildItem();
    const { mutate } = await createTestDatabase({ items: [item] });
    await expect(mutate(updateItem, { id: item.id, fields: { priceCents: null } })).rejects.toThrow(
      'priceCents must be set for status in_stock',
    );
  });

  it('is blocked for a read-only member', async () => {
    const item = buildItem();
    const members = [buildMember({ role: 'staff', isReadOnly: true })];
    const { mutate } = await createTestDatabase({ items: [item], members });
    await expect(mutate(updateItem, { id: item.id, fields: COAT })).rejects.toMatchObject({
      reason: 'plan_limit',
    });
  });
});

describe('placement', () => {
  it('moves an item to the location of its new container', async () => {
    const [item, container] = [buildItem(), buildContainer({ locationId: annex.id })];
    const { db, mutate } = await createTestDatabase({
      items: [item],
      containers: [container],
      locations,
    });
    await mutate(moveItems, {
      itemIds: [item.id],
      locationId: LOCATION_ID,
      containerId: container.id,
    });
    expect(await db.select().from(items)).toMatchObject([{ locationId: annex.id }]);
  });

  it('takes an item out of its container when only its location changes', async () => {
    const container = buildContainer();
    const item = buildItem({ containerId: container.id });
    const { db, mutate } = await createTestDatabase({
      items: [item],
      containers: [container],
      locations,
    });
    await mutate(updateItem, { id: item.id, fields: { locationId: annex.id } });
    expect(await db.select().from(items)).toMatchObject([{ containerId: null }]);
  });
});

describe('status', () => {
  it('records the reason and the date of a removal', async () => {
    const item = buildItem();
    const { db, mutate } = await createTestDatabase({ items: [item] });
    await mutate(removeItems, { itemIds: [item.id], reason: 'lost' });
    expect(await db.select().from(items)).toMatchObject([
      { status: 'removed', removalReason: 'lost', removedDate: '2027-03-15' },
    ]);
  });

  it('restocks an item without a price as a draft', async () => {
    const item = buildItem({ status: 'removed', removalReason: 'lost', priceCents: null });
    const { db, mutate } = await createTestDatabase({ items: [item] });
    await mutate(restockItems, { itemIds: [item.id] });
    expect(await db.select().from(items)).toMatchObject([{ status: 'draft', removalReason: null }]);
  });

  it('refuses to remove a sold item', async () => {
    const item = buildItem({ status: 'sold' });
    const { mutate } = await createTestDatabase({ items: [item] });
    await expect(mutate(removeItems, { itemIds: [item.id], reason: 'lost' })).rejects.toThrow(
      ItemStatusError,
    );
  });

  it('refuses to delete a sold item', async () => {
    const item = buildItem({ status: 'sold' });
    const { mutate } = await createTestDatabase({ items: [item] });
    await expect(mutate(deleteItem, item.id)).rejects.toThrow(ItemStatusError);
  });
});
