import { buildItem } from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { reducePrices } from './prices';

it('rounds the reduction half up', async () => {
  const item = buildItem({ priceCents: 230 });
  const { mutate, listQueuedChanges } = await createTestDatabase({ items: [item] });
  await mutate(reducePrices, { itemIds: [item.id], percentage: 5 });
  expect(await listQueuedChanges()).toMatchObject([{ payload: { priceCents: 218 } }]);
});

it('skips a sold item and a draft without a price', async () => {
  const items = [buildItem({ status: 'sold' }), buildItem({ status: 'draft', priceCents: null })];
  const { mutate, listQueuedChanges } = await createTestDatabase({ items });
  await mutate(reducePrices, { itemIds: items.map(({ id }) => id), percentage: 20 });
  expect(await listQueuedChanges()).toEqual([]);
});

it.each([0, 100, Number.NaN])('refuses a percentage of %d', async (percentage) => {
  const item = buildItem();
  const { mutate } = await createTestDatabase({ items: [item] });
  await expect(mutate(reducePrices, { itemIds: [item.id], percentage })).rejects.toThrow(
    RangeError,
  );
});
