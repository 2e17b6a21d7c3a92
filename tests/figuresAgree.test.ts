import type { Db } from '@/db/localDatabase';
import { getBalanceCents } from '@/db/queries/balances';
import { getDashboard } from '@/db/queries/dashboard';
import type { Page } from '@/db/queries/page';
import { listHistory, type HistoryCursor } from '@/db/queries/saleHistory';
import { getStatistics } from '@/db/statistics';
import { listLineEntries, type LineCursor } from '@/db/statistics/lineEntries';
import type { DataSetName } from '@/domain/exportRequest';
import { sumCents } from '@/domain/money';
import { createPeriod, type ReportPeriod } from '@/domain/reportPeriod';

import { SHOP_SETTINGS } from '../dev/demo/generator/context';
import { generateShopHistory } from '../dev/demo/generator/generateShopHistory';
import { createFakeCoreAdapters } from './fakes/createFakeCoreAdapters';
import { DEVICE_ID, LOCATION_ID, MEMBER_ID, SHOP_ID } from './helpers/builders';
import { readExport, type CsvRecord } from './helpers/readExport';
import { openSeededDatabase } from './helpers/seedDevice';

const NOW = new Date('2027-12-18T16:00:00.000Z');
const TODAY = '2027-12-18';
const MONDAY = 1;
const YEAR = createPeriod('year', TODAY, MONDAY);
const { timeZone } = SHOP_SETTINGS;

const ownerRegister = {
  registerCode: 'A',
  deviceId: DEVICE_ID,
  memberId: MEMBER_ID,
  locationId: LOCATION_ID,
};
const { rows } = generateShopHistory({
  seed: 1,
  size: { unsoldItemCount: 320, saleLineCount: 2200, consignorCount: 30 },
  now: NOW,
  shopId: SHOP_ID,
  ownerRegister,
  staffRegister: {
    ...ownerRegister,
    registerCode: 'B',
    deviceId: 'register-b',
    locationId: 'branch',
  },
});

const adapters = createFakeCoreAdapters();
let db: Db;

beforeAll(async () => {
  ({ db } = await openSeededDatabase(adapters, rows));
});
afterAll(adapters.dispose);

function readStatistics(period: ReportPeriod) {
  return getStatistics(db, { period, locationId: null, timeZone });
}

/** Sums the generated rows directly, without any query of the app. */
function calculateExpectedRevenue({ from, to }: ReportPeriod) {
  const isInPeriod = ({ businessDate }: { businessDate: string }) =>
    from <= businessDate && businessDate <= to;
  const salesCents = sumCents(rows.sales.filter(isInPeriod).map((sale) => sale.totalCents));
  return salesCents - sumCents(rows.refunds.filter(isInPeriod).map((refund) => refund.amountCents));
}

async function readAllPages<Row, Cursor>(
  readPage: (cursor?: Cursor) => Promise<Page<Row, Cursor>>,
) {
  let page = await readPage();
  const allRows = [...page.rows];
  while (page.nextCursor) {
    page = await readPage(page.nextCursor);
    allRows.push(...page.rows);
  }
  return allRows;
}

function sumHeader(records: CsvRecord[], header: string) {
  return sumCents(records.map((record) => Number(record[header]?.replace('.', ''))));
}

it('shows the same revenue for today on the dashboard and in the statistics', async () => {
  const day = createPeriod('day', TODAY, MONDAY);
  const { today } = await getDashboard(db, NOW, timeZone);
  expect(today.saleCount).toBeGreaterThan(0);
  expect(today).toEqual((await readStatistics(day)).totals);
});

it('closes each consignor’s exported balance at the balance that the app shows', async () => {
  const records = await readExport(db, 'consignor-balances', YEAR);
  const closings = records.map((record) => [record.consignor, sumHeader([record], 'closing')]);
  const balances = await Promise.all(
    rows.consignors.map(async ({ id, name }) => [name, await getBalanceCents(db, id)]),
  );
  expect(Object.fromEntries(closings)).toEqual(Object.fromEntries(balances));
});

describe.each<ReportPeriod>([
  createPeriod('day', TODAY, MONDAY),
  createPeriod('week', '2027-03-28', MONDAY),
  createPeriod('month', '2027-10-01', MONDAY),
  YEAR,
  { kind: 'custom', from: '2027-05-20', to: '2027-09-10' },
])('the demo shop’s $kind from $from', (period) => {
  const expectedCents = calculateExpectedRevenue(period);
  const sumExport = async (name: DataSetName, header: string) =>
    sumHeader(await readExport(db, name, period), header);

  it('has the revenue of its records in the statistics', async () => {
    expect(expectedCents).toBeGreaterThan(0);
    expect((await readStatistics(period)).totals.revenueCents).toBe(expectedCents);
  });

  it('has that revenue in the history', async () => {
    const entries = await readAllPages((cursor?: HistoryCursor) =>
      listHistory(db, { period }, cursor),
    );
    const amountsCents = entries.map((entry) =>
      entry.kind === 'sale' ? entry.sale.totalCents : -entry.amountCents,
    );
    expect(sumCents(amountsCents)).toBe(expectedCents);
  });

  it.each([
    ['sale-lines', 'net'],
    ['sales', 'total'],
  ] as const)('has that revenue in the %s and refunds exports', async (name, header) => {
    expect((await sumExport(name, header)) + (await sumExport('refunds', 'amount'))).toBe(
      expectedCents,
    );
  });

  it('has that revenue across the payment methods', async () => {
    const { methods } = await readStatistics(period);
    expect(sumCents(methods.map((method) => method.revenueCents))).toBe(expectedCents);
  });

  it('keeps the sum of the lines behind that figure', async () => {
    const entries = await readAllPages((cursor?: LineCursor) =>
      listLineEntries(db, period, cursor),
    );
    expect(sumCents(entries.map((entry) => entry.keptCents))).toBe(
      (await readStatistics(period)).earnings.keptCents,
    );
  });

  it.each(['category', 'consignor', 'brand'] as const)(
    'ranks the top %s by the sum of its lines',
    async (dimension) => {
      const [top] = (await readStatistics(period)).rankings[dimension];
      const filter = { ...period, rankingEntry: { dimension, key: top?.key ?? '' } };
      const entries = await readAllPages((cursor?: LineCursor) =>
        listLineEntries(db, filter, cursor),
      );
      expect(sumCents(entries.map((entry) => entry.revenueCents))).toBe(top?.revenueCents);
    },
  );

  it('has the same consignor shares in the statistics and the balance export', async () => {
    expect(await sumExport('consignor-balances', 'shares')).toBe(
      (await readStatistics(period)).earnings.shareCents,
    );
  });

  it('has the same payouts in the payout and balance exports', async () => {
    expect(await sumExport('consignor-balances', 'payouts')).toBe(
      await sumExport('payouts', 'amount'),
    );
  });

  it('has the same VAT in the statistics and the VAT summary', async () => {
    expect(await sumExport('vat-summary', 'vat')).toBe(
      (await readStatistics(period)).earnings.vatCents,
    );
  });
});
