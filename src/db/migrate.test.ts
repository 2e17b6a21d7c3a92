import { createFakeCoreAdapters } from '../../tests/fakes/createFakeCoreAdapters';
import {
  buildConsignor,
  buildItem,
  buildSaleLine,
  LOCATION_ID,
  TEST_INSTANT,
} from '../../tests/helpers/builders';
import { putRows } from '../../tests/helpers/seedDevice';
import { createLocalDatabase } from './localDatabase';
import { migrateDatabase } from './migrate';
import migrations from './migrations/bundle.json';
import { getCountSummary } from './queries/inventoryCounts';
import { searchConsignors } from './search/searchConsignors';

let adapters: ReturnType<typeof createFakeCoreAdapters>;

beforeEach(() => {
  adapters = createFakeCoreAdapters();
});

afterEach(() => adapters.dispose());

function openConnection() {
  return adapters.databases.open('shop', '0'.repeat(64));
}

it('keeps the rows of a database from an earlier version', async () => {
  const connection = await openConnection();
  await connection.executeScript(`${migrations[0]!.lines.join('\n')}; pragma user_version = 1`);
  await connection.query("insert into categories (id, name) values ('1', 'Coats')");
  await migrateDatabase(connection);
  expect(await connection.query('select name from categories')).toEqual([['Coats']]);
});

it('repeats a migration that failed before its commit', async () => {
  const connection = await openConnection();
  const executeScript = connection.executeScript.bind(connection);
  const spy = jest
    .spyOn(connection, 'executeScript')
    .mockImplementation((script) =>
      script === 'pragma user_version = 3'
        ? Promise.reject(new Error('disk is full'))
        : executeScript(script),
    );
  await expect(migrateDatabase(connection)).rejects.toThrow('disk is full');
  spy.mockRestore();
  await migrateDatabase(connection);
  expect(await connection.query('pragma user_version')).toEqual([[migrations.length]]);
});

describe('a database of version 0.1.0', () => {
  const MIGRATION_COUNT = 8;
  const zoe = buildConsignor({ name: 'Zoë' });
  const anna = buildConsignor({ name: 'Anna' });
  const coat = buildItem({ priceCents: 2500, consignorId: zoe.id });
  const vase = buildItem({ priceCents: 900 });

  /** Has an open and a completed count, each with the coat missing and the vase found. */
  async function openMigratedDatabase() {
    const connection = await openConnection();
    const script = migrations.slice(0, MIGRATION_COUNT).flatMap(({ lines }) => lines);
    await connection.executeScript(
      `${script.join('\n')}; pragma user_version = ${MIGRATION_COUNT}`,
    );
    const database = createLocalDatabase(connection);
    await putRows(database, {
      consignors: [zoe, anna],
      items: [coat, vase],
      saleLines: [buildSaleLine({ consignorId: zoe.id, consignorShareCents: 6000 })],
    });
    await connection.executeScript(`
      insert into inventory_counts (id, location_id, scope_name, created_at, completed_at) values
        ('open', '${LOCATION_ID}', 'Shop', '${TEST_INSTANT}', null),
        ('completed', '${LOCATION_ID}', 'Shop', '${TEST_INSTANT}', '${TEST_INSTANT}');
      insert into inventory_count_entries (count_id, key, scanned_at, outcome, price_cents) values
        ('open', '${coat.id}', null, null, null),
        ('open', '${vase.id}', '${TEST_INSTANT}', 'found', null),
        ('completed', '${coat.id}', null, 'missing', 2500),
        ('completed', '${vase.id}', '${TEST_INSTANT}', 'found', 900)`);
    await migrateDatabase(connection);
    return database;
  }

  it('lists its consignors by name, with their balances', async () => {
    const { rows } = await searchConsignors(await openMigratedDatabase(), '');
    expect(rows).toMatchObject([
      { name: 'Anna', balanceCents: 0 },
      { name: 'Zoë', balanceCents: 6000 },
    ]);
  });

  it.each(['open', 'completed'])('keeps the totals of its %s count', async (countId) => {
    const { db } = await openMigratedDatabase();
    expect((await getCountSummary(db, countId, TEST_INSTANT))?.totals).toMatchObject({
      missing: { entryCount: 1, valueCents: 2500, consignedCount: 1 },
      found: { entryCount: 1, valueCents: 900, consignedCount: 0 },
    });
  });
});
