import { buildSaleRows, mergeRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { getDashboard } from './dashboard';

function buildSaleAt(businessDate: string, createdAt: string, priceCents: number) {
  return buildSaleRows({ businessDate, createdAt }, [{ priceCents }]);
}

async function getDashboardAt(instant: string) {
  const { db } = await createTestDatabase(
    mergeRows(
      buildSaleAt('2027-03-24', '2027-03-24T10:30:00.000Z', 1000),
      buildSaleAt('2027-03-24', '2027-03-24T11:30:00.000Z', 2000),
      buildSaleAt('2027-03-25', '2027-03-25T10:00:00.000Z', 300),
      buildSaleAt('2027-03-28', '2027-03-28T10:00:00.000Z', 400),
      buildSaleAt('2027-03-31', '2027-03-31T08:00:00.000Z', 4250),
      buildSaleAt('2027-03-31', '2027-03-31T09:00:00.000Z', 750),
    ),
  );
  return getDashboard(db, new Date(instant), 'Europe/Berlin');
}

describe('getDashboard', () => {
  it('totals today’s sales', async () => {
    expect((await getDashboardAt('2027-03-31T10:00Z')).today).toMatchObject({
      saleCount: 2,
      revenueCents: 5000,
    });
  });

  it('compares with last week up to the same local time, across a clock change', async () => {
    expect((await getDashboardAt('2027-03-31T10:00Z')).lastWeekRevenueCents).toBe(1000);
  });

  it('has a bar for each of the last seven days', async () => {
    const { days } = await getDashboardAt('2027-03-31T10:00Z');
    expect(days.map((day) => day.revenueCents)).toEqual([300, 0, 0, 400, 0, 0, 5000]);
  });

  it('lists the five latest sales', async () => {
    const { latestSales } = await getDashboardAt('2027-03-31T10:00Z');
    expect(latestSales.map(({ sale }) => sale.totalCents)).toEqual([750, 4250, 400, 300, 2000]);
  });

  it('starts a new day at the shop’s midnight', async () => {
    expect((await getDashboardAt('2027-03-31T22:00Z')).today.saleCount).toBe(0);
  });
});
