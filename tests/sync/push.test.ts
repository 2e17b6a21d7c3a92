import { listChanges } from '@/db/queries/changes';

import { buildProblem } from '../../dev/memory-server/MemoryServer';
import { buildItem } from '../helpers/builders';
import { addItem, editItem, importItems, sellItem, startShop } from './fixtures';

const item = buildItem();

it('counts an item and a sale made offline as two changes', async () => {
  const { device } = await startShop();
  device.adapters.network.setOnline(false);
  await device.mutate(sellItem, await device.mutate(addItem, 'Scarf'));
  await device.sync();
  expect(device.status).toMatchObject({ isOnline: false, pendingChangeCount: 2 });
});

it('pushes changes in the order of writing', async () => {
  const { server, device } = await startShop();
  await device.mutate(sellItem, await device.mutate(addItem, 'Scarf'));
  await device.sync();
  expect(server.pushedChanges.map(({ entity }) => entity)).toEqual(['item', 'sale']);
  expect(device.status.pendingChangeCount).toBe(0);
});

it('keeps the change and raises attempts when the push fails', async () => {
  const { server, device } = await startShop();
  server.intercept = () => buildProblem(503, 'service_unavailable');
  await device.mutate(addItem, 'Scarf');
  await expect(device.sync()).rejects.toMatchObject({ status: 503 });
  expect((await listChanges(device.db, 'pending')).rows).toMatchObject([{ attempts: 1 }]);
});

it('resends the same change id after a lost response and a restart', async () => {
  const { server, device } = await startShop({ items: [item] });
  await device.mutate(sellItem, item.id);
  device.adapters.network.dropNextResponse(/push/);
  await expect(device.sync()).rejects.toMatchObject({ code: 'network_error' });
  await device.restart();
  await device.sync();
  const [firstId, secondId] = server.pushedChanges.map(({ id }) => id);
  expect(secondId).toBe(firstId);
  expect(device.status.pendingChangeCount).toBe(0);
});

it('keeps the change when the response has no result for it', async () => {
  const { server, device } = await startShop();
  server.intercept = () => ({ status: 200, body: { results: [] } });
  await device.mutate(addItem, 'Scarf');
  await expect(device.sync()).rejects.toThrow('no result for changeId');
  expect(device.status.pendingChangeCount).toBe(1);
});

it('does not acknowledge a change that was written during the push', async () => {
  const { server, device } = await startShop({ items: [item] });
  await device.mutate(editItem, { id: item.id, title: 'First' });
  server.beforeReply = () => {
    server.beforeReply = () => undefined;
    return device.mutate(editItem, { id: item.id, title: 'Second' });
  };
  await device.sync();
  expect(server.shop.getRows('items')).toMatchObject([{ title: 'Second' }]);
});

it('splits the queue into batches of 500 changes', async () => {
  const { server, device } = await startShop();
  await device.mutate(importItems, 1200);
  await device.sync();
  expect(server.requests.flatMap(({ body }) => body.changes?.length ?? [])).toEqual([
    500, 500, 200,
  ]);
});

it('splits the queue by size in UTF-8 bytes', async () => {
  const { server, device } = await startShop({ items: [item] });
  for (let count = 0; count < 4; count++) {
    await device.mutate(editItem, { id: item.id, title: '€'.repeat(150_000) });
  }
  await device.sync();
  expect(server.requests.flatMap(({ body }) => body.changes?.length ?? [])).toEqual([2, 2]);
});

it('sends a sale ahead of an import, after only the item that it sells', async () => {
  const { server, device } = await startShop();
  const itemId = (await device.mutate(importItems, 1200))[1100]!;
  const saleId = await device.mutate(sellItem, itemId);
  await device.sync();
  const firstPush = server.requests.find(({ path }) => path === '/sync/push');
  expect(firstPush?.body.changes?.map(({ entityId }) => entityId)).toEqual([itemId, saleId]);
});

it('pulls between the batches of an import', async () => {
  const { server, device } = await startShop();
  await device.mutate(importItems, 501);
  server.requests.length = 0;
  await device.sync();
  expect(server.requests.map(({ path }) => path.slice(6))).toEqual([
    'pull',
    'push',
    'pull',
    'push',
    'pull',
  ]);
});

it('resends an unacknowledged import batch before it pulls', async () => {
  const { server, device } = await startShop();
  await device.mutate(importItems, 2);
  device.adapters.network.dropNextResponse(/push/);
  await device.session.syncNow();
  server.requests.length = 0;
  await device.sync();
  expect(server.requests.map(({ path }) => path)).toEqual(['/sync/push', '/sync/pull']);
});
