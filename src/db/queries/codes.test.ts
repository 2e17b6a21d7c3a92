import { buildContainer, buildItem, TEST_INSTANT } from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { lookUpCode } from './codes';

it('prefers a SKU to a barcode and a container code', async () => {
  const { db } = await createTestDatabase({
    items: [buildItem({ barcode: 'X-1' }), buildItem({ sku: 'X-1', title: 'By SKU' })],
    containers: [buildContainer({ code: 'X-1' })],
  });
  expect(await lookUpCode(db, ' x-1\n')).toMatchObject({ item: { title: 'By SKU' } });
});

it('finds a UPC-A that is reported with a leading zero', async () => {
  const { db } = await createTestDatabase({ items: [buildItem({ barcode: '884912129741' })] });
  expect(await lookUpCode(db, '0884912129741')).toMatchObject({ kind: 'item' });
});

it('prefers the copy that is in stock', async () => {
  const { db } = await createTestDatabase({
    items: [buildItem({ barcode: 'B1', status: 'sold' }), buildItem({ barcode: 'B1' })],
  });
  expect(await lookUpCode(db, 'B1')).toMatchObject({ item: { status: 'in_stock' } });
});

it('finds a container', async () => {
  const { db } = await createTestDatabase({ containers: [buildContainer({ code: 'BOX-1' })] });
  expect(await lookUpCode(db, 'box-1')).toMatchObject({ container: { name: 'Rail 1' } });
});

it('reports the barcode of a deleted item as unknown', async () => {
  const { db } = await createTestDatabase({
    items: [buildItem({ barcode: 'B1', deletedAt: TEST_INSTANT })],
  });
  expect(await lookUpCode(db, 'b1')).toEqual({ kind: 'unknown', barcode: 'B1' });
});
