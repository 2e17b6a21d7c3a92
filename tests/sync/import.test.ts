import { runImport } from '@/db/imports/runImport';
import { createItem } from '@/db/mutations/items';
import { consignorBalances, pendingChanges } from '@/db/schema';

import { readImportFixture, readTable } from '../helpers/importFiles';
import { sellItems } from '../helpers/sellItems';
import { startServer, type TestServer } from '../helpers/startServer';
import type { TestDevice } from '../helpers/TestDevice';
import { createDevicePair } from './fixtures';

let server: TestServer;
let first: TestDevice;
let second: TestDevice;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  [first, second] = await createDevicePair(server.apiUrl);
  await second.sync();
});

async function importFixtures({ session }: TestDevice) {
  for (const fileName of ['consignors.csv', 'english.csv', 'sortly.csv']) {
    await runImport(session, await readTable(readImportFixture(fileName)));
  }
}

it('has every change of an import accepted', async () => {
  await importFixtures(first);
  await first.sync();
  const changes = await first.db
    .selectDistinct({ status: pendingChanges.status })
    .from(pendingChanges);
  expect(changes).toEqual([{ status: 'accepted' }]);
});

it('creates nothing twice when two offline devices import the same files', async () => {
  await importFixtures(first);
  await importFixtures(second);
  await first.sync();
  await second.sync();
  const balances = await second.db.select().from(consignorBalances);
  expect({
    itemCount: (await second.listRows('items')).length,
    consignorCount: (await second.listRows('consignors')).length,
    totalCents: balances.reduce((total, { balanceCents }) => total + balanceCents, 0),
  }).toEqual({ itemCount: 5, consignorCount: 4, totalCents: 6050 });
});

it('syncs a sale that is made while an import runs', async () => {
  const coat = await first.mutate(createItem, { title: 'Coat', priceCents: 4000 });
  const table = await readTable('Title,Price,Qty\nMug,3,750');
  const completions: string[] = [];
  await Promise.all([
    runImport(first.session, table).then(() => completions.push('import')),
    first.mutate(sellItems, [coat.id]).then(() => completions.push('sale')),
  ]);
  await first.sync();
  await second.sync();
  expect([completions, (await second.listRows('sales')).length]).toEqual([['sale', 'import'], 1]);
});
