import { eq } from 'drizzle-orm';

import { buildItem } from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { upsertRows } from '../bulk';
import { items, type Item } from '../schema';
import { countActiveItemsBy } from './catalog';
import { getStockSummary } from './itemEntries';

const coat = buildItem({ categoryId: 'coats' });
const rows = { items: [coat, buildItem({ categoryId: 'coats' }), buildItem({ categoryId: null })] };

it.each<[string, Partial<Item>, Record<string, number>, number]>([
  ['is pulled again unchanged', {}, { coats: 2 }, 3],
  ['is sold', { status: 'sold' }, { coats: 1 }, 2],
  ['becomes a draft', { status: 'draft' }, { coats: 2 }, 2],
  ['is deleted', { deletedAt: '2027-03-14T10:00:00.000Z' }, { coats: 1 }, 2],
  ['changes its category', { categoryId: 'hats' }, { coats: 1, hats: 1 }, 3],
])('counts the stock after an item %s', async (_event, fields, expectedCounts, inStockCount) => {
  const { db } = await createTestDatabase(rows);

  await upsertRows(db, items, [{ ...coat, ...fields }]);

  expect(await countActiveItemsBy(db, 'categoryId')).toEqual(expectedCounts);
  expect(await getStockSummary(db)).toMatchObject({ inStockCount });
});

it('counts an item again when it returns to stock', async () => {
  const { db } = await createTestDatabase({ items: [{ ...coat, status: 'sold' }] });

  await upsertRows(db, items, [coat]);

  expect(await countActiveItemsBy(db, 'categoryId')).toEqual({ coats: 1 });
});

it('stops counting an item whose row is removed', async () => {
  const { db } = await createTestDatabase(rows);

  await db.delete(items).where(eq(items.id, coat.id));

  expect(await countActiveItemsBy(db, 'categoryId')).toEqual({ coats: 1 });
});
