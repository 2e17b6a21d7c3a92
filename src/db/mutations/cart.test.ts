import { buildItem, buildShop, DEVICE_ID, TEST_INSTANT } from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { AccessDeniedError } from '../errors';
import type { Db } from '../localDatabase';
import { getCart } from '../queries/cart';
import { items, type Item } from '../schema';
import {
  addCustomSaleLine,
  addItemToCart,
  clearCart,
  removeCartLine,
  replaceCart,
  setDiscount,
} from './cart';

const LEASE = { reservedByDeviceId: 'other-device', reservedUntil: '2027-03-15T10:10:00.000Z' };
const CUSTOM_LINE = { title: 'Button', priceCents: 100, categoryId: null };

function readCart(db: Db) {
  return getCart(db, { deviceId: DEVICE_ID, now: new Date(TEST_INSTANT) });
}

async function setUpItem(fields: Partial<Item> = {}) {
  const item = buildItem(fields);
  return { item, itemId: item.id, ...(await createTestDatabase({ items: [item] })) };
}

describe('addItemToCart', () => {
  it('adds an item once', async () => {
    const { db, mutate, itemId } = await setUpItem();
    await mutate(addItemToCart, { itemId });
    expect(await mutate(addItemToCart, { itemId })).toMatchObject({ outcome: 'already_in_cart' });
    expect((await readCart(db))?.totalCents).toBe(2500);
  });

  it('reserves the item on this device for 15 minutes', async () => {
    const { db, mutate, itemId } = await setUpItem();
    await mutate(addItemToCart, { itemId });
    expect(await db.select().from(items)).toMatchObject([
      { reservedByDeviceId: DEVICE_ID, reservedUntil: '2027-03-15T10:15:00.000Z' },
    ]);
  });

  it('queues no change', async () => {
    const { mutate, itemId, listQueuedChanges } = await setUpItem();
    await mutate(addItemToCart, { itemId });
    expect(await listQueuedChanges()).toEqual([]);
  });

  it.each<[string, Partial<Item>]>([
    ['sold', { status: 'sold' }],
    ['draft', { status: 'draft', priceCents: null }],
    ['removed', { status: 'removed' }],
    ['returned_to_consignor', { status: 'returned_to_consignor' }],
    ['deleted', { deletedAt: TEST_INSTANT }],
    ['reserved', LEASE],
  ])('refuses an item that is %s', async (outcome, fields) => {
    const { db, mutate, itemId } = await setUpItem(fields);
    expect(await mutate(addItemToCart, { itemId })).toMatchObject({ outcome });
    expect(await readCart(db)).toBeNull();
  });

  it('adds an item whose lease has ended', async () => {
    const { mutate, itemId } = await setUpItem({ ...LEASE, reservedUntil: TEST_INSTANT });
    expect(await mutate(addItemToCart, { itemId })).toMatchObject({ outcome: 'added' });
  });

  it('takes over a reserved item', async () => {
    const { db, mutate, itemId } = await setUpItem(LEASE);
    await mutate(addItemToCart, { itemId, isTakeOver: true });
    expect((await readCart(db))?.lines).toMatchObject([{ itemId, unavailableReason: null }]);
  });

  it('does not take over a sold item', async () => {
    const { mutate, itemId } = await setUpItem({ status: 'sold' });
    expect(await mutate(addItemToCart, { itemId, isTakeOver: true })).toMatchObject({
      outcome: 'sold',
    });
  });

  it('is denied once the plan has expired', async () => {
    const { mutate, putRows, itemId } = await setUpItem();
    await putRows({ shops: [buildShop({ plan: 'expired' })] });
    await expect(mutate(addItemToCart, { itemId })).rejects.toThrow(AccessDeniedError);
  });
});

describe('the cart', () => {
  it('marks an item that the other device took back', async () => {
    const { db, mutate, putRows, item, itemId } = await setUpItem(LEASE);
    await mutate(addItemToCart, { itemId, isTakeOver: true });
    await putRows({ items: [{ ...item, reservedUntil: '2027-03-15T10:15:00.000Z' }] });
    expect((await readCart(db))?.lines).toMatchObject([{ unavailableReason: 'reserved' }]);
  });

  it('releases its items when cleared', async () => {
    const { db, mutate, itemId } = await setUpItem();
    await mutate(addItemToCart, { itemId });
    await mutate(clearCart, undefined);
    expect(await db.select().from(items)).toMatchObject([{ reservedUntil: null }]);
  });

  it('follows a price edit', async () => {
    const { db, mutate, putRows, item, itemId } = await setUpItem();
    await mutate(addItemToCart, { itemId });
    await putRows({ items: [{ ...item, priceCents: 1900 }] });
    expect((await readCart(db))?.totalCents).toBe(1900);
  });

  it('drops its discount with its last line', async () => {
    const { db, mutate } = await createTestDatabase();
    await mutate(addCustomSaleLine, CUSTOM_LINE);
    await mutate(setDiscount, { lineId: null, discount: { kind: 'percentage', percentage: 50 } });
    await mutate(removeCartLine, (await readCart(db))!.lines[0]!.id);
    await mutate(addCustomSaleLine, CUSTOM_LINE);
    expect((await readCart(db))?.totalCents).toBe(100);
  });

  it('refuses line 501', async () => {
    const { mutate } = await createTestDatabase();
    const line = { ...CUSTOM_LINE, itemId: null, discount: null };
    const lines = Array.from({ length: 500 }, (_, index) => ({ ...line, id: String(index) }));
    await mutate(replaceCart, { saleId: 'sale', lines, discount: null });
    await expect(mutate(addCustomSaleLine, CUSTOM_LINE)).rejects.toMatchObject({
      limitName: 'maxSaleLineCount',
    });
  });

  it('refuses a total above the limit', async () => {
    const { mutate } = await createTestDatabase();
    await mutate(addCustomSaleLine, { ...CUSTOM_LINE, priceCents: 99_999_999 });
    await expect(mutate(addCustomSaleLine, CUSTOM_LINE)).rejects.toMatchObject({
      limitName: 'maxAmountCents',
    });
  });
});
