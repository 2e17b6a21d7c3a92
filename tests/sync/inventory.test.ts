import { createItem } from '@/db/mutations/items';
import { reducePrices } from '@/db/mutations/prices';
import { getItemDetail } from '@/db/queries/itemDetail';
import { searchItems } from '@/db/search/searchItems';

import { startServer, type TestServer } from '../helpers/startServer';
import { createDevice } from './fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

async function createShopWithItem() {
  const device = createDevice(server.apiUrl);
  const credentials = await device.createShop();
  const item = await device.mutate(createItem, { title: 'Hermès scarf', priceCents: 10000 });
  return { device, credentials, item };
}

it('lists a price reduction once in the history after it has synced', async () => {
  const { device, item } = await createShopWithItem();
  await device.mutate(reducePrices, { itemIds: [item.id], percentage: 20 });
  await device.sync();

  expect((await getItemDetail(device.db, item.id))?.history.events).toMatchObject([
    { kind: 'edit', field: 'priceCents', oldValue: '10000', newValue: '8000' },
    { kind: 'creation', isDraft: false },
  ]);
});

it('finds an item after another device’s first sync', async () => {
  const { device, credentials } = await createShopWithItem();
  await device.sync();
  const secondDevice = createDevice(server.apiUrl);
  await secondDevice.logIn(credentials);
  await secondDevice.sync();

  const page = await searchItems(
    secondDevice.session.database,
    { text: 'hermes' },
    { now: new Date() },
  );
  expect(page.rows).toMatchObject([{ title: 'Hermès scarf' }]);
});
