import { createPeriod, type ReportPeriod } from '@/domain/reportPeriod';

import {
  buildCategory,
  buildConsignor,
  buildItem,
  buildLocation,
} from '../../../tests/helpers/builders';
import { buildDatedSaleRows, mergeRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { saleLines } from '../schema';
import type { SyncedRows } from '../syncedTables';
import { getStatistics } from './index';
import { listLineEntries } from './lineEntries';

const MONDAY = 1;
const MARCH = createPeriod('month', '2027-03-01', MONDAY);
const REQUEST = { period: MARCH, locationId: null, timeZone: 'Europe/Paris' };
const claire = buildConsignor();
const CONSIGNED_LINE = { priceCents: 10_000, consignorId: claire.id, consignorShareCents: 6000 };

async function readStatistics(rows: SyncedRows, period = MARCH, locationId: string | null = null) {
  const { db } = await createTestDatabase(rows);
  return getStatistics(db, { ...REQUEST, period, locationId });
}

it('has no basket and no sell-through in an empty shop', async () => {
  expect(await readStatistics({})).toMatchObject({
    totals: { revenueCents: 0, saleCount: 0 },
    averageBasketCents: null,
    sellThroughPct: null,
  });
});

it('averages the basket before refunds', async () => {
  const rows = mergeRows(
    buildDatedSaleRows('2027-03-02', [{ priceCents: 1000, refundDate: '2027-03-03' }]),
    buildDatedSaleRows('2027-03-02', [{ priceCents: 2001 }]),
  );
  expect((await readStatistics(rows)).averageBasketCents).toBe(1501);
});

it('counts a split payment by its parts, less refunds by their method', async () => {
  const payment = { method: 'split', cashCents: 3000, cardCents: 2000 } as const;
  const rows = buildDatedSaleRows('2027-03-02', [{}, { refundDate: '2027-03-03' }], payment);
  expect((await readStatistics(rows)).methods).toEqual([
    { method: 'cash', revenueCents: 500 },
    { method: 'card', revenueCents: 2000 },
    { method: 'other', revenueCents: 0 },
  ]);
});

describe('series', () => {
  it('makes a day with only a refund negative', async () => {
    const { series } = await readStatistics(
      buildDatedSaleRows('2027-02-10', [{ refundDate: '2027-03-02' }]),
    );
    expect(series.points[1]?.totals.revenueCents).toBe(-2500);
  });

  it('has no previous revenue for the days that the previous month lacks', async () => {
    const { series } = await readStatistics(buildDatedSaleRows('2027-02-28', [{}]));
    const lastPoints = series.points.slice(27);
    expect(lastPoints.map((point) => point.previousRevenueCents)).toEqual([2500, null, null, null]);
  });

  it('groups a day by the hours of the shop, from its earliest sale', async () => {
    const rows = buildDatedSaleRows('2027-04-01', [{}], { createdAt: '2027-03-31T22:30:00.000Z' });
    const { series } = await readStatistics(rows, createPeriod('day', '2027-04-01', MONDAY));
    expect(series.points[0]).toMatchObject({ hour: 0, totals: { revenueCents: 2500 } });
  });

  it('pairs the months of a year with those of a leap year', async () => {
    const year = createPeriod('year', '2029-01-01', MONDAY);
    const { series } = await readStatistics(buildDatedSaleRows('2028-02-29', [{}]), year);
    expect(series.points[1]).toMatchObject({ from: '2029-02-01', previousRevenueCents: 2500 });
  });
});

// Whole months are read from the monthly totals, and other days from the lines.
describe.each<ReportPeriod>([MARCH, { kind: 'custom', from: '2027-03-01', to: '2027-03-30' }])(
  'breakdowns of a $kind period',
  (period) => {
    it('keeps revenue less shares and cost', async () => {
      const rows = buildDatedSaleRows('2027-03-02', [CONSIGNED_LINE, { costCents: 1000 }, {}]);
      expect((await readStatistics(rows, period)).earnings).toMatchObject({
        shareCents: 6000,
        costCents: 1000,
        keptCents: 8000,
        missingCostCount: 1,
      });
    });

    it('takes share and VAT back in the period of the refund', async () => {
      const line = { ...CONSIGNED_LINE, vatCents: 667, refundDate: '2027-03-02' };
      expect(
        (await readStatistics(buildDatedSaleRows('2027-02-10', [line]), period)).earnings,
      ).toMatchObject({
        shareCents: -6000,
        keptCents: -4000,
        vatCents: -667,
      });
    });

    it('owes no share for a line in open conflict', async () => {
      const rows = buildDatedSaleRows('2027-03-02', [
        { ...CONSIGNED_LINE, conflictStatus: 'open' },
      ]);
      expect((await readStatistics(rows, period)).earnings.keptCents).toBe(10_000);
    });

    it('ranks categories, with custom lines that have none', async () => {
      const category = buildCategory();
      const rows = buildDatedSaleRows('2027-03-02', [
        { categoryId: category.id, discountCents: 500 },
        { categoryId: category.id, refundDate: '2027-03-03' },
        { priceCents: 100 },
      ]);
      const { rankings } = await readStatistics({ ...rows, categories: [category] }, period);
      expect(rankings.category).toEqual([
        { key: category.id, name: 'Jackets', revenueCents: 2000 },
        { key: 'none', name: '', revenueCents: 100 },
      ]);
    });

    it('merges the spellings of a brand', async () => {
      const rows = buildDatedSaleRows('2027-03-02', [
        { brandSnapshot: 'Hermès' },
        { brandSnapshot: 'hermes', priceCents: 100 },
        {},
      ]);
      expect((await readStatistics(rows, period)).rankings.brand).toEqual([
        { key: 'hermes', name: 'Hermès', revenueCents: 2600 },
      ]);
    });

    it('counts only the chosen location', async () => {
      const branch = buildLocation();
      const rows = mergeRows(
        buildDatedSaleRows('2027-03-02', [CONSIGNED_LINE], { locationId: branch.id }),
        buildDatedSaleRows('2027-03-02', [{ ...CONSIGNED_LINE, priceCents: 20_000 }]),
      );
      expect(
        await readStatistics({ ...rows, consignors: [claire] }, period, branch.id),
      ).toMatchObject({
        totals: { revenueCents: 10_000 },
        rankings: { consignor: [{ name: 'Claire Martin', revenueCents: 10_000 }] },
        topLines: [{ revenueCents: 10_000 }],
      });
    });

    it('measures sell-through against the stock at the end of the period', async () => {
      const intakeDate = '2027-01-05';
      const rows = mergeRows(
        buildDatedSaleRows('2027-03-02', [
          { itemId: 'sold' },
          { itemId: 'refunded-later', refundDate: '2027-04-02' },
          { itemId: 'refunded', refundDate: '2027-03-03' },
          { itemId: null },
        ]),
        buildDatedSaleRows('2027-04-05', [{ itemId: 'sold-later' }]),
      );
      const items = [
        buildItem({ id: 'sold', intakeDate, status: 'sold' }),
        buildItem({ id: 'refunded-later', intakeDate }),
        buildItem({ id: 'refunded', intakeDate }),
        buildItem({ id: 'sold-later', intakeDate, status: 'sold' }),
        buildItem({ intakeDate, status: 'removed', removedDate: '2027-04-01' }),
        buildItem({ intakeDate, status: 'removed', removedDate: '2027-03-20' }),
        buildItem({ intakeDate, status: 'draft' }),
        buildItem({ intakeDate: '2027-04-01' }),
      ];
      // Sold: sold and refunded-later. In stock: refunded, sold-later and the one removed in April.
      expect((await readStatistics({ ...rows, items }, period)).sellThroughPct).toBe(40);
    });
  },
);

describe('monthly totals', () => {
  const rows = buildDatedSaleRows('2027-03-02', [{ id: 'line', brandSnapshot: 'Zara' }]);

  it('follow a line that is reassigned', async () => {
    const { db, putRows } = await createTestDatabase(rows);
    await putRows({
      saleLines: rows.saleLines.map((line) => ({ ...line, brandSnapshot: 'Mango' })),
    });
    expect((await getStatistics(db, REQUEST)).rankings.brand).toMatchObject([
      { name: 'Mango', revenueCents: 2500 },
    ]);
  });

  it('follow a line that is deleted', async () => {
    const { db } = await createTestDatabase(rows);
    await db.delete(saleLines);
    expect((await getStatistics(db, REQUEST)).rankings.brand).toEqual([]);
  });
});

describe('top lines', () => {
  it('are the ten highest', async () => {
    const days = Array.from({ length: 12 }, (_, index) =>
      buildDatedSaleRows(`2027-03-${10 + (index % 3)}`, [{ priceCents: index + 1 }]),
    );
    const { topLines } = await readStatistics(mergeRows(...days));
    expect(topLines.map((line) => line.revenueCents)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
  });

  it('leave out only the lines that were refunded within the period', async () => {
    const rows = buildDatedSaleRows('2027-03-02', [
      { titleSnapshot: 'Refunded', refundDate: '2027-03-03' },
      { titleSnapshot: 'Refunded later', refundDate: '2027-04-03' },
    ]);
    expect((await readStatistics(rows)).topLines).toMatchObject([{ title: 'Refunded later' }]);
  });
});

it('lists the lines of every spelling of a brand, with refunds', async () => {
  const { db } = await createTestDatabase(
    mergeRows(
      buildDatedSaleRows('2027-03-02', [{ brandSnapshot: 'Hermès', refundDate: '2027-03-09' }]),
      buildDatedSaleRows('2027-03-05', [
        { brandSnapshot: 'hermes', priceCents: 100 },
        { brandSnapshot: 'Zara' },
      ]),
    ),
  );
  const { rows } = await listLineEntries(db, {
    ...MARCH,
    rankingEntry: { dimension: 'brand', key: 'hermes' },
  });
  expect(rows.map((row) => row.revenueCents)).toEqual([-2500, 100, 2500]);
});
