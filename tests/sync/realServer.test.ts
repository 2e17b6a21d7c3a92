import { addHours } from 'date-fns';

import { discardChange } from '@/db/mutations/changes';
import { listChanges } from '@/db/queries/changes';
import { TABLE_KEYS } from '@/db/syncedTables';
import { readPaymentLists } from '@/session/paymentLists';

import { buildConsignor } from '../helpers/builders';
import { startServer, type TestServer } from '../helpers/startServer';
import { TEST_SHOP, type TestDevice } from '../helpers/TestDevice';
import { waitUntil } from '../helpers/waitUntil';
import {
  addItem,
  createDevice,
  createDevicePair,
  editItem,
  importItems,
  sellItem,
  syncInTurn,
} from './fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

/** Two devices of one shop that both know one item. */
async function startTwoDevices() {
  const [first, second] = await createDevicePair(server.apiUrl);
  const itemId = await first.mutate(addItem, 'Scarf');
  await syncInTurn(first, second);
  return { first, second, itemId };
}

async function addStaffDevice(owner: TestDevice) {
  const { code } = await owner.session.api.request<{ code: string }>({
    method: 'POST',
    url: '/invites',
    data: {},
  });
  const staff = createDevice(server.apiUrl);
  const { api, signUp, enterShop } = staff.auth.getState();
  await signUp({
    email: `${code}@example.com`,
    password: 'correct horse battery',
    displayName: 'Sam',
  });
  await enterShop(api.request({ method: 'POST', url: '/invites/accept', data: { code } }));
  await staff.restart();
  await staff.sync();
  return { staff, memberUrl: `/members/${staff.auth.getState().member?.id}` };
}

it('ends with the same rows on both devices after an offline sale', async () => {
  const { first, second } = await startTwoDevices();
  first.adapters.network.setOnline(false);
  await first.mutate(sellItem, await first.mutate(addItem, 'Hat'));
  first.adapters.network.setOnline(true);
  await syncInTurn(first, second);
  expect(await second.listRows('sales')).toMatchObject([{ number: 'A-000001' }]);
  for (const key of TABLE_KEYS)
    expect(await second.listRows(key)).toEqual(await first.listRows(key));
});

it('shows a sale on the other device through the live connection', async () => {
  const { first, second, itemId } = await startTwoDevices();
  first.session.start();
  second.session.start();
  await second.sync();
  await first.mutate(sellItem, itemId);
  await waitUntil(async () => (await second.listRows('sales')).length > 0);
  expect(await second.listRows('items')).toMatchObject([{ status: 'sold' }]);
});

it('stores a sale once when its push arrives twice', async () => {
  const { first, second, itemId } = await startTwoDevices();
  await first.mutate(sellItem, itemId);
  first.adapters.network.dropNextResponse(/push/);
  await first.session.syncNow();
  await syncInTurn(first, second);
  expect(await second.listRows('saleLines')).toMatchObject([{ conflictStatus: null }]);
});

it('records a conflict on the device that sold an item second', async () => {
  const { first, second, itemId } = await startTwoDevices();
  await first.mutate(sellItem, itemId);
  await second.mutate(sellItem, itemId);
  await syncInTurn(first, second, first);
  expect((await listChanges(second.db, 'conflict')).rows).toMatchObject([
    { code: 'item_already_sold' },
  ]);
  expect(await second.listRows('items')).toEqual(await first.listRows('items'));
});

it('merges edits of different fields', async () => {
  const { first, second, itemId } = await startTwoDevices();
  await first.mutate(editItem, { id: itemId, title: 'Silk scarf' });
  await second.mutate(editItem, { id: itemId, priceCents: 900 });
  await syncInTurn(first, second, first);
  expect(await first.listRows('items')).toMatchObject([{ title: 'Silk scarf', priceCents: 900 }]);
});

it("restores the server's copy when an invalid edit is discarded", async () => {
  const { first, itemId } = await startTwoDevices();
  await first.mutate(editItem, { id: itemId, priceCents: -1 });
  await first.sync();
  await first.mutate(discardChange, (await listChanges(first.db, 'rejected')).rows[0]!.id);
  await first.sync();
  expect(await first.listRows('items')).toMatchObject([{ priceCents: 2500 }]);
});

it('delivers an import of several batches and pages', async () => {
  const { first, second } = await startTwoDevices();
  await first.mutate(importItems, 2100);
  await syncInTurn(first, second);
  expect(await second.listRows('items')).toHaveLength(2101);
});

it('enters the shop when the response to its creation was lost', async () => {
  const device = createDevice(server.apiUrl);
  device.adapters.network.dropNextResponse(/shops/);
  await expect(device.createShop()).rejects.toMatchObject({ code: 'network_error' });
  await device.auth.getState().createShop(TEST_SHOP);
  expect(device.auth.getState().status).toBe('inShop');
});

it('follows a promotion and a demotion with the fields of the role', async () => {
  const { first } = await startTwoDevices();
  await first.session.mutate((context) =>
    context.createRow('consignor', buildConsignor({ phone: '0612345678' })),
  );
  await first.sync();
  const { staff, memberUrl } = await addStaffDevice(first);
  const phones = [];
  for (const role of ['owner', 'staff']) {
    await first.session.api.request({ method: 'PATCH', url: memberUrl, data: { role } });
    await staff.sync();
    phones.push((await staff.listRows('consignors'))[0]?.phone);
  }
  expect(phones).toEqual(['0612345678', null]);
});

it("keeps no owner's field from a page that was pulled during a brief promotion", async () => {
  const { first } = await startTwoDevices();
  const { staff, memberUrl } = await addStaffDevice(first);
  const setRole = (role: string) =>
    first.session.api.request({ method: 'PATCH', url: memberUrl, data: { role } });
  await first.session.mutate((context) =>
    context.createRow('consignor', buildConsignor({ phone: '0612345678' })),
  );
  await first.mutate(importItems, 2100);
  await first.sync();

  await setRole('owner');
  const { api } = staff.session;
  const sendRequest = api.request.bind(api);
  jest.spyOn(api, 'request').mockImplementationOnce(async (request) => {
    const firstPage = await sendRequest(request);
    await setRole('staff');
    return firstPage;
  });
  await staff.sync();

  expect(await staff.listRows('consignors')).toMatchObject([{ phone: null }]);
});

it('keeps the last sale of a removed member', async () => {
  const { first, itemId } = await startTwoDevices();
  const { staff, memberUrl } = await addStaffDevice(first);
  await staff.mutate(sellItem, itemId);
  await first.session.api.request({ method: 'DELETE', url: memberUrl });
  await staff.restart();
  await syncInTurn(staff, first);
  expect(await first.listRows('sales')).toMatchObject([{ number: 'C-000001' }]);
  expect(staff.auth.getState().signOutReason).toBe('member_removed');
});

it('keeps a list of only those sales of a removed member that the server refused', async () => {
  const { first, itemId } = await startTwoDevices();
  const laterItemId = await first.mutate(addItem, 'Hat');
  await first.sync();
  const { staff, memberUrl } = await addStaffDevice(first);
  await staff.mutate(sellItem, itemId);
  await first.session.api.request({ method: 'DELETE', url: memberUrl });
  staff.adapters.clock.setTime(addHours(new Date(), 1).toISOString());
  await staff.mutate(sellItem, laterItemId);

  await staff.sync();

  expect(await readPaymentLists(staff.adapters.keyValueStorage)).toMatchObject([
    { memberName: 'Sam', payments: [{ kind: 'sale', subject: 'C-000002' }] },
  ]);
});
