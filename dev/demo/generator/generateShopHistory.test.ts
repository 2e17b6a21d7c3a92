import { isValidIBAN } from 'ibantools';

import { sumCents } from '@/domain/money';
import { getBusinessDate, getWeekday } from '@/domain/period';

import { generateShopHistory } from './generateShopHistory';

const OPTIONS = {
  seed: 1,
  now: new Date('2027-03-17T14:00:00.000Z'),
  size: { unsoldItemCount: 320, saleLineCount: 2200, consignorCount: 30 },
  shopId: 'shop',
  ownerRegister: { deviceId: 'a', registerCode: 'A', memberId: 'owner', locationId: 'main' },
  staffRegister: { deviceId: 'b', registerCode: 'B', memberId: 'staff', locationId: 'branch' },
};

describe('generateShopHistory', () => {
  const { rows } = generateShopHistory(OPTIONS);
  const itemsById = new Map(rows.items.map((item) => [item.id, item]));

  it('gives the same rows for the same seed', () => {
    expect(JSON.stringify(generateShopHistory(OPTIONS).rows)).toBe(JSON.stringify(rows));
  });

  it('gives other rows for another seed', () => {
    expect(generateShopHistory({ ...OPTIONS, seed: 2 }).rows.sales[0]).not.toEqual(rows.sales[0]);
  });

  describe.each([
    '2027-03-27T23:00:05.000Z',
    '2027-03-28T10:00:00.000Z',
    '2027-12-31T22:59:00.000Z',
  ])('ending at %s', (instant) => {
    const now = new Date(instant);
    const history = generateShopHistory({ ...OPTIONS, now });

    it('has sales on the last day', () => {
      const today = getBusinessDate(now, 'Europe/Berlin');
      expect(history.rows.sales.filter((sale) => sale.businessDate === today)).toHaveLength(7);
    });

    it('has no later record', () => {
      const { items, itemEvents, contracts, sales, refunds, payouts } = history.rows;
      const records = [...items, ...itemEvents, ...contracts, ...sales, ...refunds, ...payouts];
      expect(records.filter((record) => record.createdAt > instant)).toEqual([]);
    });
  });

  it('has as many sales a week earlier up to the same time as on the last day', () => {
    const sales = rows.sales.filter(
      (sale) => sale.businessDate === '2027-03-10' && sale.createdAt <= '2027-03-10T14:00:00.000Z',
    );
    expect(sales).toHaveLength(7);
  });

  it('sells more than twice as much on Saturdays as on Mondays', () => {
    const countSales = (weekday: number) =>
      rows.sales.filter((sale) => getWeekday(sale.businessDate) === weekday).length;
    expect(countSales(6)).toBeGreaterThan(2 * countSales(1));
  });

  it('sells no item before its intake', () => {
    const earlyLines = rows.saleLines.filter(
      (line) => line.businessDate <= itemsById.get(line.itemId!)!.intakeDate,
    );
    expect(earlyLines).toEqual([]);
  });

  it('repeats no SKU', () => {
    expect(new Set(rows.items.map((item) => item.sku)).size).toBe(2520);
  });

  it('leaves only one item without a photo', () => {
    const titles = rows.items
      .filter((item) => item.photoIds.length === 0)
      .map(({ title }) => title);
    expect(titles).toEqual(['Studio pottery jug']);
  });

  it('has more than 200 different titles in stock', () => {
    const stock = rows.items.filter((item) => item.status === 'in_stock');
    expect(new Set(stock.map((item) => item.title)).size).toBeGreaterThan(200);
  });

  it('has one open conflict', () => {
    expect(rows.saleLines.filter((line) => line.conflictStatus === 'open')).toHaveLength(1);
  });

  it('has valid IBANs for five in six consignors', () => {
    expect(rows.consignors.filter(({ iban }) => iban && isValidIBAN(iban))).toHaveLength(25);
  });

  it('pays no line twice', () => {
    const lineIds = rows.payouts.flatMap((payout) => payout.lineIds);
    expect(new Set(lineIds).size).toBe(lineIds.length);
  });

  it('has payouts whose entries sum to their amount', () => {
    const sums = rows.payouts.map(({ entries }) =>
      sumCents(entries.map((entry) => entry.amountCents)),
    );
    expect(sums).toEqual(rows.payouts.map((payout) => payout.amountCents));
  });

  it('has two expired contracts with unsold items', () => {
    const expiredContracts = rows.contracts.filter(
      ({ endDate, itemIds }) =>
        endDate !== null &&
        endDate < '2027-03-17' &&
        itemIds.some((id) => itemsById.get(id)?.status === 'in_stock'),
    );
    expect(expiredContracts).toHaveLength(2);
  });

  it('has a contract that ends within a week', () => {
    const endDates = rows.contracts.map((contract) => contract.endDate ?? '');
    expect(endDates.some((date) => date > '2027-03-17' && date <= '2027-03-24')).toBe(true);
  });
});
