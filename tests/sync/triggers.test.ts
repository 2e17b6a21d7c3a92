import { buildProblem } from '../../dev/memory-server/MemoryServer';
import { buildItem } from '../helpers/builders';
import type { TestDevice } from '../helpers/TestDevice';
import { waitUntil } from '../helpers/waitUntil';
import { addItem, startShop } from './fixtures';

async function startConnectedShop() {
  const { server, device } = await startShop();
  server.requests.length = 0;
  device.session.start();
  // One pull at start and one when the live connection opens.
  await waitUntil(() => server.requests.length === 2 && !device.status.isSyncing);
  return { server, device };
}

async function waitForTitles(device: TestDevice) {
  await waitUntil(async () => (await device.listRows('items')).length > 0);
  return (await device.listRows('items')).map(({ title }) => title);
}

it('pushes after a write', async () => {
  const { server, device } = await startConnectedShop();
  await device.mutate(addItem, 'Scarf');
  await waitUntil(() => server.shop.getRows('items').length > 0);
  expect(server.pushedChanges).toHaveLength(1);
});

it('pulls on a live event', async () => {
  const { server, device } = await startConnectedShop();
  server.shop.putRows({ items: [buildItem({ title: 'Scarf' })] });
  expect(await waitForTitles(device)).toEqual(['Scarf']);
});

it('pulls what it missed while the live connection was down', async () => {
  const { server, device } = await startConnectedShop();
  server.closeLiveConnections();
  server.shop.putRows({ items: [buildItem({ title: 'Scarf' })] });
  expect(await waitForTitles(device)).toEqual(['Scarf']);
});

it('pushes when the network returns', async () => {
  const { server, device } = await startConnectedShop();
  device.adapters.network.setOnline(false);
  await device.mutate(addItem, 'Scarf');
  device.adapters.network.setOnline(true);
  await waitUntil(() => server.shop.getRows('items').length > 0);
  expect(device.status.isOnline).toBe(true);
});

it('pulls on returning to the foreground', async () => {
  const { server, device } = await startConnectedShop();
  device.adapters.lifecycle.enterForeground();
  await waitUntil(() => server.requests.length > 2);
  expect(server.requests[2]?.path).toBe('/sync/pull');
});

it('retries a failed push by itself', async () => {
  const { server, device } = await startConnectedShop();
  server.intercept = () => {
    server.intercept = () => undefined;
    return buildProblem(500, 'internal_error');
  };
  await device.mutate(addItem, 'Scarf');
  await waitUntil(() => server.shop.getRows('items').length > 0);
  expect(server.pushedChanges).toHaveLength(2);
});

it('merges concurrent requests into one further sync', async () => {
  const { server, device } = await startShop();
  server.requests.length = 0;
  await Promise.all([device.sync(), device.sync(), device.sync()]);
  expect(server.requests).toHaveLength(2);
});
