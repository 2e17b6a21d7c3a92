import { createFakeCoreAdapters } from '../../tests/fakes/createFakeCoreAdapters';
import { migrateDatabase } from './migrate';
import migrations from './migrations/bundle.json';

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
