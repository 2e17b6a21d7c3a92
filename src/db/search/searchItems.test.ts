import { eq } from 'drizzle-orm';

import {
  buildCategory,
  buildConsignor,
  buildContainer,
  buildItem,
  buildLocation,
  TEST_INSTANT,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import type { ItemEntry } from '../queries/itemEntries';
import { items, type Item } from '../schema';
import type { SyncedRows } from '../syncedTables';
import type { ItemCriteria } from './criteria';
import { searchItems, type ItemCursor } from './searchItems';

const now = new Date(TEST_INSTANT);

async function createShop(rows: SyncedRows) {
  const testDatabase = await createTestDatabase(rows);
  async function listAllPages(criteria: ItemCriteria) {
    const entries: ItemEntry[] = [];
    let cursor: ItemCursor | undefined;
    do {
      const page = await searchItems(testDatabase.database, criteria, { now, cursor });
      entries.push(...page.rows);
      cursor = page.nextCursor;
    } while (cursor);
    return entries;
  }
  const findTitles = async (criteria: ItemCriteria) =>
    (await listAllPages(criteria)).map(({ title }) => title);
  return { ...testDatabase, listAllPages, findTitles };
}

describe('text', () => {
  const consignor = buildConsignor({ name: 'Søren Weiß' });
  const scarf = buildItem({ title: 'Silk scarf', brand: 'Hermès', sku: 'VIN-A0412' });
  const jeans = buildItem({
    title: 'Jeans',
    sku: 'VIN-B7',
    barcode: '884912129741',
    consignorId: consignor.id,
  });
  const record = buildItem({ title: '12" single, 100% *rare*', sku: 'VIN-C8' });
  const rows = { consignors: [consignor], items: [scarf, jeans, record] };

  it.each([
    ['HERMES', 'Silk scarf'],
    ['hermès', 'Silk scarf'],
    ['scarf silk', 'Silk scarf'],
    ['a041', 'Silk scarf'],
    ['k', 'Silk scarf'],
    ['scarf si', 'Silk scarf'],
    ['4912129', 'Jeans'],
    ['0884912129741', 'Jeans'],
    ['soren weiss', 'Jeans'],
    ['12"', record.title],
    ['%', record.title],
    ['*rare*', record.title],
    ['\0single', record.title],
  ])('finds %j in %j only', async (text, expectedTitle) => {
    const { findTitles } = await createShop(rows);
    expect(await findTitles({ text })).toEqual([expectedTitle]);
  });

  it.each(['silk OR jeans', 'sil*', 's_lk', 'text:silk', "'; --", 'silk zz'])(
    'takes %j as text and not as syntax',
    async (text) => {
      const { findTitles } = await createShop(rows);
      expect(await findTitles({ text })).toEqual([]);
    },
  );

  it('lists every item for blank text', async () => {
    const { findTitles } = await createShop(rows);
    expect(await findTitles({ text: '  ' })).toHaveLength(3);
  });

  it('follows an edited title', async () => {
    const { findTitles, putRows } = await createShop(rows);
    await findTitles({ text: 'silk' });
    await putRows({ items: [{ ...scarf, title: 'Wool shawl' }] });
    expect(await findTitles({ text: 'silk' })).toEqual([]);
    expect(await findTitles({ text: 'shawl' })).toEqual(['Wool shawl']);
  });

  it('follows a renamed consignor', async () => {
    const { findTitles, putRows } = await createShop(rows);
    await findTitles({ text: 'weiss' });
    await putRows({ consignors: [{ ...consignor, name: 'Søren Lund' }] });
    expect(await findTitles({ text: 'weiss' })).toEqual([]);
    expect(await findTitles({ text: 'lund' })).toEqual(['Jeans']);
  });

  it('finds an item by a consignor that was pulled after it', async () => {
    const { findTitles, putRows } = await createShop({ items: [jeans] });
    await findTitles({ text: 'weiss' });
    await putRows({ consignors: [consignor] });
    expect(await findTitles({ text: 'weiss' })).toEqual(['Jeans']);
  });

  it('accepts a second pull of an item that is still queued', async () => {
    const { findTitles, putRows } = await createShop(rows);
    await putRows({ items: [{ ...scarf, title: 'Wool shawl' }] });
    expect(await findTitles({ text: 'hermes' })).toEqual(['Wool shawl']);
  });

  it('omits a deleted item', async () => {
    const { findTitles } = await createShop({ items: [{ ...scarf, deletedAt: TEST_INSTANT }] });
    expect(await findTitles({ text: 'silk' })).toEqual([]);
  });

  it('does not give the text of a swept item to the next one', async () => {
    const { findTitles, database, putRows } = await createShop({ items: [scarf] });
    await findTitles({ text: 'silk' });
    await database.runTransaction((db) => db.delete(items).where(eq(items.id, scarf.id)));
    await putRows({ items: [jeans] });
    expect(await findTitles({ text: 'silk' })).toEqual([]);
  });
});

describe('filters', () => {
  const clothing = buildCategory({ name: 'Clothing' });
  const coats = buildCategory({ name: 'Coats', parentId: clothing.id });
  const rail = buildContainer();
  const warehouse = buildLocation();
  const rows = {
    categories: [clothing, coats],
    containers: [rail],
    items: [
      buildItem({ title: 'Red coat', categoryId: coats.id, containerId: rail.id }),
      buildItem({ title: 'Red hat', categoryId: clothing.id, status: 'sold' }),
      buildItem({
        title: 'Lamp',
        locationId: warehouse.id,
        reservedUntil: '2027-03-15T10:05:00.000Z',
      }),
      buildItem({ title: 'Vase', reservedUntil: '2027-03-15T09:55:00.000Z' }),
    ],
  };

  it.each<[string, ItemCriteria, string[]]>([
    ['a category with its subcategories', { categoryId: clothing.id }, ['Red coat', 'Red hat']],
    ['a container', { containerId: rail.id }, ['Red coat']],
    ['a location', { locationId: warehouse.id }, ['Lamp']],
    ['running leases', { status: 'reserved' }, ['Lamp']],
    ['stock, reserved or not', { status: 'in_stock' }, ['Lamp', 'Red coat', 'Vase']],
    ['active items', { text: 'red', isActiveOnly: true }, ['Red coat']],
    ['text and two filters', { text: 'red', categoryId: clothing.id, status: 'sold' }, ['Red hat']],
    ['only stock when sorted by age', { text: 'red', sort: 'longestInStock' }, ['Red coat']],
  ])('selects %s', async (_name, criteria, expectedTitles) => {
    const { findTitles } = await createShop(rows);
    expect((await findTitles(criteria)).sort()).toEqual(expectedTitles);
  });
});

describe('paging', () => {
  // Enough rows for each query plan, with ties, drafts, and an insertion order unlike any sort.
  const stock = Array.from({ length: 1_800 }, (_, index) => {
    const isDraft = index % 25 === 0;
    return buildItem({
      title: index % 10 === 0 ? 'Rare coat' : 'Common coat',
      status: isDraft ? 'draft' : 'in_stock',
      priceCents: isDraft ? null : (index % 7) * 100,
      intakeDate: `2027-01-1${index % 9}`,
      createdAt: new Date(now.getTime() - ((index * 37) % 600) * 1000).toISOString(),
    });
  });
  const SORT_KEYS = {
    newest: (item: Item) => -Date.parse(item.createdAt),
    priceAscending: (item: Item) => item.priceCents ?? -1,
    priceDescending: (item: Item) => -(item.priceCents ?? -1),
    longestInStock: (item: Item) => Date.parse(item.intakeDate),
  };

  it.each([
    ['newest', '', 1_800],
    ['newest', 'coat', 1_800],
    ['newest', 'ra', 180],
    ['priceAscending', '', 1_800],
    ['priceAscending', 'rare', 180],
    ['priceDescending', 'coat', 1_800],
    ['longestInStock', 'c', 1_728],
  ] as const)('lists each match once, sorted by %s, for %j', async (sort, text, expectedCount) => {
    const { listAllPages } = await createShop({ items: stock });
    const entries = await listAllPages({ sort, text });
    const keys = entries.map(SORT_KEYS[sort]);
    expect(entries).toHaveLength(expectedCount);
    expect(new Set(entries.map(({ id }) => id)).size).toBe(expectedCount);
    expect(keys).toEqual([...keys].sort((first, second) => first - second));
  });
});
