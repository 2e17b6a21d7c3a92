import { buildCategory, buildContainer, buildItem } from '../../../tests/helpers/builders';
import { claire, MARCH } from '../../../tests/helpers/exportRows';
import { readExport } from '../../../tests/helpers/readExport';
import { buildDatedSaleRows, mergeRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';

describe('items', () => {
  it('names the category path, location, container and consignor', async () => {
    const parent = buildCategory({ name: 'Clothing' });
    const category = buildCategory({ parentId: parent.id });
    const container = buildContainer();
    const item = buildItem({
      barcode: '0012345678905',
      categoryId: category.id,
      containerId: container.id,
      consignorId: claire.id,
      commissionPct: 37.5,
      notes: 'Line one\nLine "two"',
    });
    const { db } = await createTestDatabase({
      categories: [parent, category],
      containers: [container],
      consignors: [claire],
      items: [item],
    });
    expect(await readExport(db, 'items', MARCH)).toMatchObject([
      {
        barcode: '0012345678905',
        category: 'Clothing › Jackets',
        location: 'Main store',
        container: 'Rail 1',
        container_code: 'BOX-1',
        consignor: 'Claire Martin',
        commission_pct: '37.5',
        notes: 'Line one\nLine "two"',
      },
    ]);
  });

  it('lists the items that were in the shop during the period', async () => {
    const rows = mergeRows(
      buildDatedSaleRows('2027-02-28', [{ id: 'february' }]),
      buildDatedSaleRows('2027-03-01', [{ id: 'march' }]),
    );
    const intakeDate = '2027-01-05';
    const { db } = await createTestDatabase({
      ...rows,
      items: [
        buildItem({ title: 'In stock', intakeDate }),
        buildItem({ title: 'Sold during', intakeDate, status: 'sold', soldByLineId: 'march' }),
        buildItem({ title: 'Sold before', intakeDate, status: 'sold', soldByLineId: 'february' }),
        buildItem({
          title: 'Removed before',
          intakeDate,
          status: 'removed',
          removedDate: intakeDate,
        }),
        buildItem({ title: 'Taken in after', intakeDate: '2027-04-01' }),
        buildItem({ title: 'Deleted', intakeDate, deletedAt: '2027-03-05T10:00:00.000Z' }),
      ],
    });
    const titles = (await readExport(db, 'items', MARCH)).map((row) => row.title);
    expect(titles).toEqual(['In stock', 'Sold during']);
  });
});
