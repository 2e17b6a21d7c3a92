import { buildItem, buildRefund, buildRefundLine } from '../../../tests/helpers/builders';
import { buildSaleRows, mergeRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { assignSaleLineItem } from '../mutations/saleLines';
import { listHistory, type HistoryFilter } from './saleHistory';

const buildRecordTime = (businessDate: string, time: string) => ({
  businessDate,
  createdAt: `${businessDate}T${time}:00.000Z`,
});

const ROWS = mergeRows(
  buildSaleRows({ id: 'scarf', number: 'A-000319', ...buildRecordTime('2027-03-14', '09:00') }, [
    { id: 'scarf-line', titleSnapshot: 'Silk scarf', brandSnapshot: 'Hermès', priceCents: 8000 },
    { titleSnapshot: 'Levi’s 501 jeans', skuSnapshot: 'VIN-A0041', priceCents: 2000 },
  ]),
  buildSaleRows(
    {
      id: 'radio',
      number: 'B-000319',
      method: 'card',
      locationId: 'branch',
      ...buildRecordTime('2027-03-15', '09:00'),
    },
    [{ id: 'radio-line', titleSnapshot: 'TV radio 100%', priceCents: 4500 }],
  ),
  buildSaleRows({
    id: 'split',
    number: 'A-000320',
    method: 'split',
    cashCents: 1000,
    cardCents: 1500,
    ...buildRecordTime('2027-03-15', '11:00'),
  }),
  {
    refunds: [
      buildRefund({
        id: 'refund',
        saleId: 'scarf',
        amountCents: 8000,
        ...buildRecordTime('2027-03-15', '10:00'),
      }),
    ],
    refundLines: [
      buildRefundLine({
        refundId: 'refund',
        saleLineId: 'scarf-line',
        amountCents: 8000,
        cashCents: 8000,
      }),
    ],
  },
);

async function listRows(filter: HistoryFilter) {
  const { db } = await createTestDatabase(ROWS);
  return (await listHistory(db, filter)).rows;
}

async function listIds(filter: HistoryFilter) {
  return (await listRows(filter)).map(({ id }) => id);
}

describe('listHistory', () => {
  it('lists sales and refunds together, newest first', async () => {
    expect(await listIds({})).toEqual(['split', 'refund', 'radio', 'scarf']);
  });

  it('describes a sale by its first line and its seller', async () => {
    expect((await listRows({})).at(-1)).toMatchObject({
      title: 'Silk scarf',
      lineCount: 2,
      memberName: 'Olivia',
    });
  });

  it('totals a day as its sales less its refunds', async () => {
    expect((await listRows({}))[0]?.dayTotals).toMatchObject({ saleCount: 2, revenueCents: -1000 });
  });

  it('totals only the card parts under the card filter', async () => {
    expect((await listRows({ method: 'card' }))[0]?.dayTotals?.revenueCents).toBe(6000);
  });

  it.each<[HistoryFilter, string[]]>([
    [{ period: { from: '2027-03-14', to: '2027-03-14' } }, ['scarf']],
    [{ locationId: 'branch' }, ['radio']],
    [{ method: 'cash' }, ['split', 'refund', 'scarf']],
    [{ method: 'card' }, ['split', 'radio']],
    [{ method: 'split' }, ['split']],
  ])('filters by %j', async (filter, expectedIds) => {
    expect(await listIds(filter)).toEqual(expectedIds);
  });

  it.each([
    ['A-000319', ['scarf']],
    [' a319 ', ['scarf']],
    ['319', ['radio', 'scarf']],
    ['hermes SCARF', ['scarf']],
    ["levi's", ['scarf']],
    ['501', ['scarf']],
    ['vin-a0041', ['scarf']],
    ['tv', ['radio']],
    ['%', ['radio']],
    ['"radio" OR scarf*', []],
  ])('finds %j', async (searchText, expectedIds) => {
    expect(await listIds({ searchText })).toEqual(expectedIds);
  });

  it('finds only the matching sales of a word that more than 1,500 lines have', async () => {
    const lines = Array.from({ length: 1501 }, () => ({ titleSnapshot: 'Teacup' }));
    const { db } = await createTestDatabase(mergeRows(ROWS, buildSaleRows({ id: 'cups' }, lines)));
    expect((await listHistory(db, { searchText: 'teacup' })).rows).toMatchObject([{ id: 'cups' }]);
  });

  it('finds a line by the SKU of the item that was linked to it', async () => {
    const { db, mutate } = await createTestDatabase({
      ...ROWS,
      items: [buildItem({ id: 'item', sku: 'VIN-B0777' })],
    });
    await mutate(assignSaleLineItem, { lineId: 'radio-line', itemId: 'item' });
    expect((await listHistory(db, { searchText: 'B0777' })).rows).toMatchObject([{ id: 'radio' }]);
  });

  it('pages through sales of the same instant without a gap or a repeat', async () => {
    const { db } = await createTestDatabase(
      mergeRows(...Array.from({ length: 70 }, () => buildSaleRows())),
    );
    const firstPage = await listHistory(db, {});
    const secondPage = await listHistory(db, {}, firstPage.nextCursor);
    const ids = [...firstPage.rows, ...secondPage.rows].map(({ id }) => id);
    expect([ids.length, new Set(ids).size, secondPage.nextCursor]).toEqual([70, 70, undefined]);
  });
});
