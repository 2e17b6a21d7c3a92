import { sql } from 'drizzle-orm';

import { buildCategory, buildItem } from '../../tests/helpers/builders';
import { createTestDatabase } from '../../tests/helpers/testDatabase';
import { insertRows, upsertRows } from './bulk';
import { categories, items } from './schema';

it('keeps a write that was issued while another transaction rolled back', async () => {
  const { db, database } = await createTestDatabase();
  await Promise.allSettled([
    database.runTransaction(async (tx) => {
      await tx.insert(categories).values(buildCategory({ name: 'Rolled back' }));
      throw new Error('failure');
    }),
    database.runTransaction((tx) => tx.insert(categories).values(buildCategory({ name: 'Kept' }))),
  ]);
  expect(await db.select().from(categories)).toMatchObject([{ name: 'Kept' }]);
});

it('reports the tables that a commit wrote to', async () => {
  const { database } = await createTestDatabase();
  const listener = jest.fn();
  database.onCommit(listener);
  await database.runTransaction(async (db) => {
    await upsertRows(db, items, [buildItem({ title: 'update "sales"' })]);
    await db.delete(categories);
  });
  expect(listener.mock.calls).toEqual([
    [
      {
        changedTableNames: new Set(['items', 'categories']),
        insertedTableNames: new Set(['items']),
      },
    ],
  ]);
});

it('keeps the rowid of an upserted row', async () => {
  const item = buildItem();
  const { db, putRows } = await createTestDatabase({ items: [item, buildItem()] });
  await putRows({ items: [{ ...item, title: 'Renamed' }] });
  expect(await db.values(sql`select rowid from items where title = 'Renamed'`)).toEqual([[1]]);
});

it('inserts more values than a statement can bind', async () => {
  const { db, database } = await createTestDatabase();
  const rows = Array.from({ length: 2000 }, () => buildItem());
  await database.runTransaction((tx) => insertRows(tx, items, rows));
  expect(await db.$count(items)).toBe(2000);
});
