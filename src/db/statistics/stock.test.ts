import { buildItem } from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { listBandItems, listStockBands } from './stock';

describe('stock by age', () => {
  const scope = { today: '2027-03-31', locationId: null };
  const items = [
    buildItem({ title: '30 days', intakeDate: '2027-03-01' }),
    buildItem({ title: '31 days', intakeDate: '2027-02-28' }),
    buildItem({ title: '60 days', intakeDate: '2027-01-30' }),
    buildItem({ intakeDate: '2025-01-01' }),
    buildItem({ intakeDate: '2025-01-01', status: 'sold' }),
  ];

  it('counts each item in stock in one band', async () => {
    const { db } = await createTestDatabase({ items });
    expect((await listStockBands(db, scope)).map((band) => band.itemCount)).toEqual([
      1, 2, 0, 0, 1,
    ]);
  });

  it('lists a band with its oldest item first', async () => {
    const { db } = await createTestDatabase({ items });
    const { rows } = await listBandItems(db, { ...scope, band: { minDays: 31, maxDays: 60 } });
    expect(rows.map((item) => item.title)).toEqual(['60 days', '31 days']);
  });
});
