import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { COUNT_OUTCOMES } from '@/documents/inventoryCountReport';
import { sumCents } from '@/domain/money';

import {
  buildContainer,
  buildItem,
  buildSale,
  buildSaleLine,
  LOCATION_ID,
  TEST_INSTANT,
} from '../../../tests/helpers/builders';
import { createTestDatabase, type TestDatabase } from '../../../tests/helpers/testDatabase';
import {
  completeInventoryCount,
  countCode,
  startInventoryCount,
  undoScan,
} from '../mutations/inventoryCounts';
import { items, type Item } from '../schema';
import { getCountSummary, listEntries, listEntriesByOutcome } from './inventoryCounts';

const DURING_LEASE = '2027-03-15T10:05:00.000Z';
const LEASE_END = '2027-03-15T10:10:00.000Z';
const AFTER_LEASE = '2027-03-15T10:20:00.000Z';

const rail = buildContainer();
const ITEMS = [
  buildItem({ containerId: rail.id, priceCents: 100 }),
  buildItem({ containerId: rail.id, priceCents: 200, consignorId: 'consignor' }),
  buildItem({ containerId: rail.id, priceCents: 400, reservedUntil: LEASE_END }),
  buildItem({ containerId: rail.id, priceCents: null, status: 'draft' }),
  buildItem({ containerId: null, priceCents: 800 }),
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(...(['scan', 'scanBarcode', 'undo', 'edit', 'sell', 'sweep'] as const)),
  item: fc.constantFrom(...ITEMS),
  fields: fc.constantFrom<Partial<Item>[]>(
    { priceCents: 1600 },
    { consignorId: null },
    { barcode: 'X1' },
    { containerId: null },
    { status: 'sold' },
    { reservedUntil: LEASE_END },
    { deletedAt: TEST_INSTANT },
  ),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Action = (shop: TestDatabase, countId: string, step: Step) => Promise<unknown>;

const ACTIONS: Record<Step['action'], Action> = {
  scan: ({ mutate }, countId, { item }) => mutate(countCode, { countId, code: item.sku }),
  scanBarcode: ({ mutate }, countId) => mutate(countCode, { countId, code: 'X1' }),
  undo: ({ mutate }, countId, { item }) =>
    mutate(undoScan, { countId, entryId: ITEMS.indexOf(item) + 1 }),
  edit: ({ putRows }, _countId, { item, fields }) => putRows({ items: [{ ...item, ...fields }] }),
  sell({ putRows }, _countId, { item }) {
    const sale = buildSale({ createdAt: DURING_LEASE });
    return putRows({
      sales: [sale],
      saleLines: [buildSaleLine({ saleId: sale.id, itemId: item.id })],
    });
  },
  sweep: ({ database }, _countId, { item }) =>
    database.runTransaction((db) => db.delete(items).where(eq(items.id, item.id))),
};

/** `listEntries` classifies every entry by its item, without the cached values. */
async function expectToMatchEntries({ db }: TestDatabase, countId: string, now: string) {
  const { count, totals } = (await getCountSummary(db, countId, now))!;
  const entries = await listEntries(db, { count, now });
  for (const outcome of COUNT_OUTCOMES) {
    const expectedEntries = entries.filter((entry) => entry.outcome === outcome);
    expect((await listEntriesByOutcome(db, { count, now, outcome })).rows).toEqual(expectedEntries);
    expect(totals[outcome]).toEqual({
      entryCount: expectedEntries.length,
      valueCents: sumCents(expectedEntries.map(({ priceCents }) => priceCents ?? 0)),
      consignedCount: expectedEntries.filter(({ item }) => item?.consignorId).length,
    });
  }
}

it('gives the same totals and lists from cached entries as from the items', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8 }), async (steps) => {
    const shop = await createTestDatabase({ containers: [rail], items: ITEMS });
    const scope = { locationId: LOCATION_ID, containerId: rail.id };
    const countId = await shop.mutate(startInventoryCount, scope);
    for (const step of steps) {
      await ACTIONS[step.action](shop, countId, step);
      await expectToMatchEntries(shop, countId, DURING_LEASE);
    }
    await expectToMatchEntries(shop, countId, AFTER_LEASE);
    const corrections = { movesMisplaced: false, removesMissing: false };
    await shop.mutate(completeInventoryCount, { countId, ...corrections });
    await expectToMatchEntries(shop, countId, AFTER_LEASE);
  });
  await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
}, 120_000);
