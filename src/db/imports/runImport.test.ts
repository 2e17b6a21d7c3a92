import { EARLIEST_DATE, LATEST_DATE } from '@/domain/period';
import type { Answers } from '@/import/settings';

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
import { readImportFixture, readTable } from '../../../tests/helpers/importFiles';
import { readExport } from '../../../tests/helpers/readExport';
import { createTestDatabase, type TestDatabase } from '../../../tests/helpers/testDatabase';
import { AccessDeniedError } from '../errors';
import { createDataSet, generateExport } from '../exports';
import { runMutation } from '../mutations/context';
import { deleteItem } from '../mutations/items';
import { lookUpCode } from '../queries/codes';
import { categories, consignorBalances, consignors, items } from '../schema';
import { runImport, type ImportTarget } from './runImport';

const ALL_DATES = { from: EARLIEST_DATE, to: LATEST_DATE };

function createTarget({ database, adapters }: TestDatabase): ImportTarget {
  return { database, mutate: (mutation) => runMutation(database, adapters, mutation) };
}

async function importFile(device: TestDatabase, content: string | Uint8Array, answers?: Answers) {
  await runImport(createTarget(device), await readTable(content, answers));
}

it('keeps the codes, so that old labels scan', async () => {
  const device = await createTestDatabase();
  await importFile(device, readImportFixture('english.csv'));
  expect(await lookUpCode(device.db, '0012345678905')).toMatchObject({ item: { sku: 'A-1' } });
});

it.each(['english.csv', 'french.csv', 'consignors.csv'])(
  'queues nothing when %s is imported again',
  async (fileName) => {
    const device = await createTestDatabase();
    await importFile(device, readImportFixture(fileName));
    const changes = await device.listQueuedChanges();
    await importFile(device, readImportFixture(fileName));
    expect(await device.listQueuedChanges()).toEqual(changes);
  },
);

it('creates nothing when a file is imported again with another meaning of its vendor', async () => {
  const device = await createTestDatabase();
  await importFile(device, 'Title,Vendor\nMug,Anna', { vendor: 'brand' });
  await importFile(device, 'Title,Vendor\nMug,Anna', { vendor: 'consignor' });
  expect(await device.db.$count(items)).toBe(1);
});

it.each([
  ['Title,Price,Dept,Our cost\nCoat,40,Coats,9', '1b12c538-ce05-5c5f-9cf0-e319403f6595'],
  [
    'Title,Price,Size,Category,Cost,Notes,Barcode,Consignor\nCoat,40,M,Coats,9,Lined,884912129741,Anna',
    '969c869d-ed45-57b1-8032-3fdf3a7c4375',
  ],
])('creates no item when version 0.1.0 has imported %j', async (content, id) => {
  const device = await createTestDatabase({ items: [buildItem({ id })] });
  await importFile(device, content);
  expect(await device.db.$count(items)).toBe(1);
});

it('creates an item for each of two identical rows', async () => {
  const device = await createTestDatabase();
  await importFile(device, 'Title,Price\nMug,3\nMug,3');
  expect(await device.db.$count(items)).toBe(2);
});

it('does not restore an imported item that was deleted', async () => {
  const device = await createTestDatabase();
  await importFile(device, 'Title,SKU\nMug,M1');
  const [mug] = await device.db.select().from(items);
  await device.mutate(deleteItem, mug!.id);
  await importFile(device, 'Title,SKU\nMug,M1');
  expect(await device.db.$count(items)).toBe(1);
});

it('completes an import that was interrupted within a row', async () => {
  const device = await createTestDatabase();
  const table = await readTable('Title,SKU,Qty,Category\nMug,M1,600,Home');
  const target = createTarget(device);
  const mutate: ImportTarget['mutate'] = async (mutation) => {
    if ((await device.db.$count(items)) > 0) throw new Error('process terminated');
    return target.mutate(mutation);
  };
  await expect(runImport({ ...target, mutate }, table)).rejects.toThrow('process terminated');
  await runImport(target, table);
  expect([await device.db.$count(items), await device.db.$count(categories)]).toEqual([600, 1]);
});

it('does not generate a SKU that a later batch brings', async () => {
  const device = await createTestDatabase({ shops: [buildShop({ skuPrefix: 'VIN' })] });
  await importFile(device, 'Title,SKU,Qty\nMug,,300\nCoat,VIN-A0001,1');
  expect(await lookUpCode(device.db, 'VIN-A0001')).toMatchObject({ item: { title: 'Coat' } });
});

it('adds the stock of a second store as further copies', async () => {
  const device = await createTestDatabase();
  const content = 'Name,SKU,In stock [North],In stock [South]\nCoat,C1,1,2';
  await importFile(device, content, { store: 'North' });
  await importFile(device, content, { store: 'South' });
  expect(await device.db.$count(items)).toBe(3);
});

it('queues items as bulk changes behind their category', async () => {
  const device = await createTestDatabase();
  await importFile(device, 'Title,Category\nMug,Home');
  expect(await device.listQueuedChanges()).toMatchObject([
    { entity: 'category', isBulk: false },
    { entity: 'item', isBulk: true },
  ]);
});

it('records opening balances', async () => {
  const device = await createTestDatabase();
  await importFile(device, 'Name;Solde\nAnna;72,50');
  expect(await device.db.select().from(consignorBalances)).toMatchObject([{ balanceCents: 7250 }]);
});

it('names the consignor that an item file created by account number', async () => {
  const device = await createTestDatabase();
  await importFile(device, readImportFixture('liberty.csv'));
  await importFile(device, readImportFixture('consignors.csv'));
  const rows = await device.db.select().from(consignors).orderBy(consignors.name);
  expect(rows.map(({ name }) => name)).toEqual(['Anna Weber', 'Mia Laurent', 'Tom Okafor']);
});

it.each([
  ['staff', { members: [buildMember({ role: 'staff' })] }],
  ['an expired plan', { shops: [buildShop({ plan: 'expired' })] }],
])('refuses an import for %s', async (_name, rows) => {
  const device = await createTestDatabase(rows);
  await expect(importFile(device, 'Title\nMug')).rejects.toThrow(AccessDeniedError);
});

it.each(['comma', 'semicolon'] as const)(
  'imports its own %s export into an empty shop unchanged',
  async (dialect) => {
    const annex = buildLocation({ id: '00000000-0000-4000-8000-0000000000aa', name: 'Annex' });
    const clothing = buildCategory({ name: 'Clothing' });
    const coats = buildCategory({ name: 'Coats; capes', parentId: clothing.id });
    const rail = buildContainer({ name: 'Rail 1', locationId: annex.id, code: 'OLD-BOX-B07' });
    const anna = buildConsignor({ name: 'Anna', email: 'anna@example.com', phone: '+49 30 123' });
    const namesake = buildConsignor({ name: 'Anna', email: null, phone: null });
    const source = await createTestDatabase({
      locations: [buildLocation({ id: LOCATION_ID }), annex],
      categories: [clothing, coats],
      containers: [rail],
      consignors: [anna, namesake],
      items: [
        buildItem({
          title: '=Coat, "camel"',
          barcode: '012345678905',
          brand: '@home',
          size: '-',
          categoryId: coats.id,
          locationId: annex.id,
          containerId: rail.id,
          consignorId: anna.id,
          commissionPct: 0.5,
          notes: "'=Lined\nNo belt",
          priceCents: 123_456,
          costCents: 0,
        }),
        buildItem({ title: 'Total', status: 'draft', priceCents: null, consignorId: namesake.id }),
        buildItem({ status: 'removed', removalReason: 'lost', removedDate: '2027-02-01' }),
        buildItem({
          status: 'returned_to_consignor',
          consignorId: anna.id,
          removedDate: '2027-02-02',
        }),
      ],
    });
    const options = { dialect, fractionDigits: 2, timeZone: 'UTC' };
    let text = '';
    for await (const chunk of generateExport(
      source.db,
      createDataSet('items', ALL_DATES),
      options,
    )) {
      text += chunk;
    }

    const target = await createTestDatabase();
    await importFile(target, text, { unknownLocations: 'create' });

    const expectedRows = await readExport(source.db, 'items', ALL_DATES);
    expect(expectedRows).toHaveLength(4);
    expect(await readExport(target.db, 'items', ALL_DATES)).toEqual(expectedRows);
  },
);
