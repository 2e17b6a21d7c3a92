import { addCustomSaleLine, addItemToCart, clearCart, setDiscount } from '@/db/mutations/cart';
import { createConsignor } from '@/db/mutations/consignors';
import { holdCart, resumeHeldCart } from '@/db/mutations/heldCarts';
import { createItem } from '@/db/mutations/items';
import { updateVatSettings } from '@/db/mutations/vat';
import { findStoredCart } from '@/db/queries/cart';

import { payForCart } from '../helpers/sellItems';
import { startServer, type TestServer } from '../helpers/startServer';
import type { TestDevice } from '../helpers/TestDevice';
import { waitUntil } from '../helpers/waitUntil';
import { createDevicePair } from './fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

/** Two devices of one shop that both know one consigned item. */
async function startRegisters() {
  const [first, second] = await createDevicePair(server.apiUrl);
  const consignorId = await first.mutate(createConsignor, { name: 'Anna Weber' });
  const fields = { title: 'Scarf', priceCents: 645, consignorId, commissionPct: 30 };
  const item = await first.mutate(createItem, fields);
  await first.sync();
  await second.sync();
  return { first, second, itemId: item.id };
}

async function getLeaseHolderId(device: TestDevice) {
  const [item] = await device.listRows('items');
  return item?.reservedByDeviceId;
}

async function startWithReservation() {
  const { first, second, itemId } = await startRegisters();
  first.session.start();
  second.session.start();
  await first.mutate(addItemToCart, { itemId });
  await waitUntil(async () => (await getLeaseHolderId(second)) === first.session.deviceId);
  return { first, second, itemId };
}

it('keeps the cart through process termination', async () => {
  const { first, itemId } = await startRegisters();
  await first.mutate(addItemToCart, { itemId });
  await first.restart();
  expect((await findStoredCart(first.db))?.lines).toMatchObject([{ itemId }]);
});

it('stores a discounted split sale with VAT and a custom line as the device did', async () => {
  const { first, second, itemId } = await startRegisters();
  await first.mutate(updateVatSettings, { vatScheme: 'margin', vatRatePct: 5.5 });
  await first.mutate(addItemToCart, { itemId });
  await first.mutate(addCustomSaleLine, { title: 'Mug', priceCents: 100, categoryId: null });
  await first.mutate(setDiscount, {
    lineId: null,
    discount: { kind: 'percentage', percentage: 5 },
  });
  await first.mutate(payForCart, {
    method: 'split',
    cashCents: 200,
    receivedCents: 500,
    remainderMethod: 'card',
  });
  const localRows = [await first.listRows('sales'), await first.listRows('saleLines')];
  await first.sync();
  await second.sync();
  expect([await second.listRows('sales'), await second.listRows('saleLines')]).toEqual(localRows);
});

it('keeps both sales when two offline devices resume one held cart', async () => {
  const { first, second, itemId } = await startRegisters();
  await first.mutate(addItemToCart, { itemId });
  await first.mutate(holdCart, null);
  await first.sync();
  await second.sync();
  const [heldCart] = await second.listRows('heldCarts');
  for (const device of [first, second]) {
    await device.mutate(resumeHeldCart, heldCart!.id);
    await device.mutate(payForCart, undefined);
  }
  await first.sync();
  await second.sync();
  const conflictStatuses = (await second.listRows('saleLines')).map((line) => line.conflictStatus);
  expect(conflictStatuses.sort()).toEqual([null, 'open']);
});

describe('a reservation', () => {
  it('keeps another device from adding the item', async () => {
    const { second, itemId } = await startWithReservation();
    expect(await second.mutate(addItemToCart, { itemId })).toMatchObject({ outcome: 'reserved' });
  });

  it('ends when the cart is cleared', async () => {
    const { first, second, itemId } = await startWithReservation();
    await first.mutate(clearCart, undefined);
    await waitUntil(async () => (await getLeaseHolderId(second)) === null);
    expect(await second.mutate(addItemToCart, { itemId })).toMatchObject({ outcome: 'added' });
  });

  it('keeps the first device from selling after a take-over', async () => {
    const { first, second, itemId } = await startWithReservation();
    await second.mutate(addItemToCart, { itemId, isTakeOver: true });
    await waitUntil(async () => (await getLeaseHolderId(first)) === second.session.deviceId);
    await expect(first.mutate(payForCart, undefined)).rejects.toThrow('unavailable: reserved');
  });

  it('is made after reconnecting for a cart that was filled offline', async () => {
    const { first, second, itemId } = await startRegisters();
    first.session.start();
    second.session.start();
    first.adapters.network.setOnline(false);
    await first.mutate(addItemToCart, { itemId });
    first.adapters.network.setOnline(true);
    await waitUntil(async () => (await getLeaseHolderId(second)) !== null);
    expect(await getLeaseHolderId(second)).toBe(first.session.deviceId);
  });
});
