import { eq } from 'drizzle-orm';

import {
  buildContainer,
  buildItem,
  buildMember,
  buildSale,
  buildSaleLine,
  LOCATION_ID,
  TEST_INSTANT,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { getCountProgress, getCountSummary, listEntries } from '../queries/inventoryCounts';
import { items, type Item } from '../schema';
import type { SyncedRows } from '../syncedTables';
import {
  completeInventoryCount,
  countCode,
  startInventoryCount,
  undoScan,
} from './inventoryCounts';

const rail = buildContainer({ name: 'Rail', code: 'BOX-RAIL' });
const shelf = buildContainer({ name: 'Shelf', code: 'BOX-SHELF' });
const RAIL_SCOPE = { locationId: LOCATION_ID, containerId: rail.id };
const ALL_CORRECTIONS = { movesMisplaced: true, removesMissing: true };
const coat = buildItem({ title: 'Coat', barcode: '884912129741', containerId: rail.id });
const vase = buildItem({ title: 'Vase', priceCents: 900, containerId: shelf.id });

async function startCount(rows: SyncedRows = {}, containerId: string | null = rail.id) {
  const database = await createTestDatabase({
    containers: [rail, shelf],
    items: [coat, vase],
    ...rows,
  });
  const { db, mutate } = database;
  const countId = await mutate(startInventoryCount, { locationId: LOCATION_ID, containerId });
  const getSummary = async () => (await getCountSummary(db, countId, TEST_INSTANT))!;
  const getEntries = async () =>
    listEntries(db, { count: (await getSummary()).count, now: TEST_INSTANT });
  return {
    ...database,
    countId,
    getSummary,
    getEntries,
    scan: (code: string) => mutate(countCode, { countId, code }),
    complete: (corrections = ALL_CORRECTIONS) =>
      mutate(completeInventoryCount, { countId, ...corrections }),
    getItem: ({ id }: Item) => db.select().from(items).where(eq(items.id, id)).get(),
    async getOutcomes() {
      const entries = (await getEntries()).filter(({ outcome }) => outcome !== null);
      return Object.fromEntries(
        entries.map(({ item, key, outcome }) => [item?.title ?? key, outcome]),
      );
    },
  };
}

describe('scanning', () => {
  it('totals the number and value of each outcome', async () => {
    const dress = buildItem({ priceCents: 4000, containerId: rail.id });
    const count = await startCount({ items: [coat, vase, dress] });
    for (const code of [coat.sku, vase.sku, 'nothing']) await count.scan(code);
    expect((await count.getSummary()).totals).toMatchObject({
      found: { entryCount: 1, valueCents: 2500 },
      missing: { entryCount: 1, valueCents: 4000 },
      misplaced: { entryCount: 1, valueCents: 900 },
      unknown: { entryCount: 1, valueCents: 0 },
    });
  });

  it('keeps a running count of the scans and of the items that are left', async () => {
    const count = await startCount();
    for (const code of [vase.sku, vase.sku, 'nothing']) await count.scan(code);
    const progress = await getCountProgress(count.db, count.countId);
    expect(progress?.entryCounts).toEqual({ unscanned: 1, misplaced: 1, unknown: 1 });
  });

  it('expects the items of every container in a location', async () => {
    const count = await startCount({}, null);
    await count.scan(vase.sku);
    expect(await count.getOutcomes()).toEqual({ Coat: 'missing', Vase: 'found' });
  });

  it('counts an item once by its SKU and its barcode', async () => {
    const count = await startCount();
    await count.scan(coat.sku);
    expect(await count.scan('0884912129741')).toBe('repeated');
  });

  it('does not count a container label', async () => {
    const count = await startCount();
    await count.scan(rail.code);
    expect(await count.getOutcomes()).toEqual({ Coat: 'missing' });
  });

  it('reports the scan of a sold item as unknown', async () => {
    const count = await startCount({ items: [{ ...coat, status: 'sold' }] });
    expect(await count.scan(coat.sku)).toBe('unknown');
  });

  it('resumes the open count of the same scope', async () => {
    const { mutate, countId } = await startCount();
    expect(await mutate(startInventoryCount, RAIL_SCOPE)).toBe(countId);
  });

  it('undoes scans', async () => {
    const count = await startCount();
    for (const code of [coat.sku, vase.sku]) await count.scan(code);
    for (const { id } of await count.getEntries()) {
      await count.mutate(undoScan, { countId: count.countId, entryId: id });
    }
    expect(await count.getOutcomes()).toEqual({ Coat: 'missing' });
  });

  it('queues no change', async () => {
    const count = await startCount();
    await count.scan(coat.sku);
    expect(await count.listQueuedChanges()).toEqual([]);
  });
});

describe('changes during the count', () => {
  it.each<[string, Partial<Item>]>([
    ['sold', { status: 'sold' }],
    ['in a cart', { reservedUntil: '2027-03-15T10:10:00.000Z' }],
    ['moved away', { containerId: null }],
    ['deleted', { deletedAt: TEST_INSTANT }],
  ])('an unscanned item that is %s is not missing', async (_description, fields) => {
    const count = await startCount();
    await count.putRows({ items: [{ ...coat, ...fields }] });
    expect(await count.getOutcomes()).toEqual({});
  });

  it('an item that was sold and refunded is not missing', async () => {
    const count = await startCount();
    const sale = buildSale({ createdAt: '2027-03-15T10:05:00.000Z' });
    const saleLines = [buildSaleLine({ saleId: sale.id, itemId: coat.id, refunded: true })];
    await count.putRows({ sales: [sale], saleLines });
    expect(await count.getOutcomes()).toEqual({});
  });

  it('an item that arrives is not missing', async () => {
    const count = await startCount({ items: [] });
    await count.putRows({ items: [coat] });
    expect(await count.getOutcomes()).toEqual({});
  });

  it('a scanned item that is then sold stays found', async () => {
    const count = await startCount();
    await count.scan(coat.sku);
    await count.putRows({ items: [{ ...coat, status: 'sold' }] });
    expect(await count.getOutcomes()).toEqual({ Coat: 'found' });
  });

  it('an item that is moved after its scan is not moved back', async () => {
    const count = await startCount();
    await count.scan(coat.sku);
    await count.putRows({ items: [{ ...coat, containerId: shelf.id }] });
    await count.complete();
    expect(await count.getItem(coat)).toMatchObject({ containerId: shelf.id });
  });

  it('an unknown code that becomes the barcode of an expected item finds it', async () => {
    const count = await startCount();
    await count.scan('x1');
    await count.putRows({ items: [{ ...coat, barcode: 'X1' }] });
    expect(await count.getOutcomes()).toEqual({ Coat: 'found' });
  });
});

describe('completing', () => {
  it('moves misplaced items and removes missing ones as lost', async () => {
    const count = await startCount();
    await count.scan(vase.sku);
    await count.complete();
    expect(await count.getItem(vase)).toMatchObject({ containerId: rail.id });
    expect(await count.getItem(coat)).toMatchObject({ status: 'removed', removalReason: 'lost' });
  });

  it('leaves missing items in stock when that correction is not chosen', async () => {
    const count = await startCount();
    await count.complete({ movesMisplaced: true, removesMissing: false });
    expect(await count.getItem(coat)).toMatchObject({ status: 'in_stock' });
  });

  it('restocks a scanned item that was recorded as lost', async () => {
    const count = await startCount({
      items: [{ ...vase, status: 'removed', removalReason: 'lost' }],
    });
    await count.scan(vase.sku);
    await count.complete();
    expect(await count.getItem(vase)).toMatchObject({ status: 'in_stock', containerId: rail.id });
  });

  it('keeps the result when the stock changes afterwards', async () => {
    const count = await startCount();
    for (const code of [vase.sku, 'nothing']) await count.scan(code);
    const { totals } = await count.getSummary();
    await count.complete();
    await count.putRows({ items: [{ ...vase, priceCents: 100, status: 'sold' }] });
    expect((await count.getSummary()).totals).toEqual(totals);
  });

  it('refuses corrections from staff', async () => {
    const count = await startCount({ members: [buildMember({ role: 'staff' })] });
    await expect(count.complete()).rejects.toMatchObject({ reason: 'role_forbidden' });
  });
});
