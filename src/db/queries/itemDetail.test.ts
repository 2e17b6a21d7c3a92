import {
  buildCategory,
  buildConsignor,
  buildItem,
  buildItemEvent,
  buildRefund,
  buildRefundLine,
  buildSale,
  buildSaleLine,
  MEMBER_ID,
  TEST_INSTANT,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { getItemDetail } from './itemDetail';

const item = buildItem({ createdAt: '2027-03-01T10:00:00.000Z' });

it('resolves to null for a deleted item', async () => {
  const { db } = await createTestDatabase({ items: [{ ...item, deletedAt: TEST_INSTANT }] });
  expect(await getItemDetail(db, item.id)).toBeNull();
});

it('keeps the name of a deleted category', async () => {
  const category = buildCategory({ name: 'Coats', deletedAt: TEST_INSTANT });
  const { db } = await createTestDatabase({
    categories: [category],
    items: [{ ...item, status: 'sold', categoryId: category.id }],
  });
  expect(await getItemDetail(db, item.id)).toMatchObject({ categoryName: 'Coats' });
});

it('gives the consignor’s share of the price', async () => {
  const consignor = buildConsignor();
  const { db } = await createTestDatabase({
    consignors: [consignor],
    items: [{ ...item, consignorId: consignor.id, priceCents: 12000, commissionPct: 40 }],
  });
  expect(await getItemDetail(db, item.id)).toMatchObject({ shareCents: 7200 });
});

it('lists creation, edits, sales and refunds, newest first', async () => {
  const sale = buildSale({ createdAt: '2027-03-03T10:00:00.000Z' });
  const line = buildSaleLine({
    saleId: sale.id,
    itemId: item.id,
    priceCents: 2500,
    discountCents: 500,
  });
  const refund = buildRefund({ saleId: sale.id, createdAt: '2027-03-04T10:00:00.000Z' });
  const { db } = await createTestDatabase({
    items: [item],
    itemEvents: [
      buildItemEvent({
        itemId: item.id,
        field: 'status',
        oldValue: 'draft',
        newValue: 'in_stock',
        createdAt: '2027-03-02T10:00:00.000Z',
      }),
    ],
    sales: [sale],
    saleLines: [line],
    refunds: [refund],
    refundLines: [buildRefundLine({ refundId: refund.id, saleLineId: line.id })],
  });
  expect((await getItemDetail(db, item.id))?.history.events).toMatchObject([
    { kind: 'refund' },
    { kind: 'sale', amountCents: 2000 },
    { kind: 'edit', newValue: 'in_stock' },
    { kind: 'creation', isDraft: true },
  ]);
});

it('lists an edit that has not synced yet', async () => {
  const consignor = buildConsignor({ name: 'Anna Weber' });
  const { db, mutate } = await createTestDatabase({ items: [item], consignors: [consignor] });
  const fields = { consignorId: consignor.id, title: 'Untracked' };
  await mutate((context) => context.updateRow('item', item.id, fields), undefined);
  expect((await getItemDetail(db, item.id))?.history).toMatchObject({
    events: [
      { field: 'consignorId', newValue: consignor.id, memberId: MEMBER_ID },
      { kind: 'creation' },
    ],
    namesById: { [MEMBER_ID]: 'Olivia', [consignor.id]: 'Anna Weber' },
  });
});
