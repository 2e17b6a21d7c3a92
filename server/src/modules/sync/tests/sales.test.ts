import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildConsignor,
  buildDelete,
  buildItem,
  buildLine,
  buildRefund,
  buildSale,
  buildUpdate,
  withTimeOffset,
  type TestChange,
} from '../../../../tests/helpers/changes.js';
import { populateShop } from '../../../../tests/helpers/populatedShop.js';
import {
  formatResult,
  pullPage,
  pullRow,
  pullRows,
  pushAccepted,
  pushChange,
  pushChanges,
} from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';
import { DAY_MS, HOUR_MS } from '../../../time.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

const pushItem = (fields = {}) => pushAccepted(owner, buildItem(owner, fields));
const pullItem = (itemId: string) => pullRow(owner, 'items', itemId);
const pullLine = ({ id }: { id: string }) => pullRow(owner, 'saleLines', id);

async function sellItem(itemId: string | null, lineFields = {}) {
  const line = buildLine(itemId, lineFields);
  const sale = buildSale(owner, [line]);
  return { line, saleId: sale.entityId, result: await pushChange(owner, sale) };
}

async function sellItemTwice() {
  const itemId = await pushItem({ consignorId: await pushAccepted(owner, buildConsignor()) });
  return { itemId, first: await sellItem(itemId), second: await sellItem(itemId) };
}

const buildReassignment = ({ id }: { id: string }, itemId: string) =>
  buildUpdate('saleLine', id, { resolution: 'reassign', itemId });

describe('a sale', () => {
  it('flags only the line whose item was already sold', async () => {
    const [soldId, freeId] = [await pushItem(), await pushItem()];
    const first = await sellItem(soldId);
    const [conflictLine, freeLine] = [buildLine(soldId), buildLine(freeId)];
    expect(await pushChange(owner, buildSale(owner, [conflictLine, freeLine]))).toBe(
      'conflict item_already_sold',
    );
    expect(await pullRows(owner, 'sales')).toHaveLength(2);
    expect([await pullLine(conflictLine), await pullLine(freeLine)]).toMatchObject([
      { conflictStatus: 'open' },
      { conflictStatus: null },
    ]);
    expect(await pullRows(owner, 'items')).toMatchObject([
      { soldByLineId: first.line.id },
      { soldByLineId: freeLine.id },
    ]);
  });

  it('sells an item once when two devices push at the same moment', async () => {
    const itemId = await pushItem();
    const sales = await Promise.all([sellItem(itemId), sellItem(itemId)]);
    expect(sales.map(({ result }) => result).sort()).toEqual([
      'accepted',
      'conflict item_already_sold',
    ]);
  });

  it('is stored when its item is unknown', async () => {
    const { line, result } = await sellItem(randomUUID());
    expect(result).toBe('conflict item_unknown');
    expect(await pullLine(line)).toMatchObject({ priceCents: 10000, conflictStatus: 'open' });
  });

  const WITHDRAWALS: [string, (itemId: string) => TestChange][] = [
    ['return', (id) => buildUpdate('item', id, { status: 'returned_to_consignor' })],
    ['removal', (id) => buildUpdate('item', id, { status: 'removed', removalReason: 'lost' })],
    ['change to a draft', (id) => buildUpdate('item', id, { status: 'draft' })],
    ['deletion', (id) => buildDelete('item', id)],
  ];
  const SOLD_ITEM = { status: 'sold', removalReason: null, removedDate: null, deletedAt: null };

  it.each(WITHDRAWALS)('stands against a later %s of its item', async (_, buildChange) => {
    const itemId = await pushItem();
    await sellItem(itemId);
    expect(await pushChange(owner, buildChange(itemId))).toBe('conflict item_already_sold');
    expect(await pullItem(itemId)).toMatchObject(SOLD_ITEM);
  });

  it.each(WITHDRAWALS)('overrides an earlier %s of its item', async (_, buildChange) => {
    const itemId = await pushAccepted(owner, buildChange(await pushItem()));
    expect((await sellItem(itemId)).result).toBe('accepted');
    expect(await pullItem(itemId)).toMatchObject(SOLD_ITEM);
  });

  it('stands at the price charged after a price edit', async () => {
    const itemId = await pushAccepted(
      owner,
      buildUpdate('item', await pushItem(), { priceCents: 5000 }),
    );
    const { line } = await sellItem(itemId);
    expect(await pullLine(line)).toMatchObject({ priceCents: 10000, conflictStatus: null });
  });

  it('keeps the snapshot that the device took before the item was edited', async () => {
    const itemId = await pushItem({
      consignorId: await pushAccepted(owner, buildConsignor()),
      costCents: 1,
    });
    const { line } = await sellItem(itemId, { consignorId: null, costCents: null });
    expect(await pullLine(line)).toMatchObject({
      consignorId: null,
      costCents: null,
      consignorShareCents: 0,
    });
  });

  it.each([
    [10000, 40, 6000],
    [645, 30, 452],
    [99_999_999, 33.33, 66_669_999],
  ])(
    'derives the share of %i at %d percent as %i',
    async (priceCents, commissionPct, consignorShareCents) => {
      const consignorId = await pushAccepted(owner, buildConsignor());
      const { line } = await sellItem(await pushItem(), { priceCents, consignorId, commissionPct });
      expect(await pullLine(line)).toMatchObject({ consignorShareCents });
    },
  );

  it("derives the business date in the shop's time zone", async () => {
    await pushAccepted(
      owner,
      buildSale(owner, [buildLine(null)], { createdAt: '2027-03-31T22:30:00Z' }),
    );
    expect(await pullRows(owner, 'sales')).toMatchObject([{ businessDate: '2027-04-01' }]);
  });

  it('stores the parts of a split payment', async () => {
    const payment = { method: 'split', cashCents: 3000, cardCents: 7000, cashReceivedCents: 5000 };
    await pushAccepted(owner, buildSale(owner, [buildLine(null)], payment));
    expect(await pullRows(owner, 'sales')).toMatchObject([{ ...payment, otherCents: 0 }]);
  });
});

describe('a refund', () => {
  it('restocks the item', async () => {
    const itemId = await pushItem();
    const { saleId, line } = await sellItem(itemId);
    await pushAccepted(owner, buildRefund(saleId, [line]));
    expect(await pullItem(itemId)).toMatchObject({ status: 'in_stock', soldByLineId: null });
  });

  it('removes a damaged item', async () => {
    const itemId = await pushItem();
    const { saleId, line } = await sellItem(itemId);
    await pushAccepted(owner, buildRefund(saleId, [line], { removeItem: true }));
    expect(await pullItem(itemId)).toMatchObject({ status: 'removed', removalReason: 'damaged' });
  });

  it("sets the sale's status by the lines that are left", async () => {
    const [firstLine, secondLine] = [buildLine(null), buildLine(null)];
    const saleId = await pushAccepted(owner, buildSale(owner, [firstLine, secondLine]));
    await pushAccepted(owner, buildRefund(saleId, [firstLine]));
    expect(await pullRows(owner, 'sales')).toMatchObject([{ status: 'partially_refunded' }]);
    await pushAccepted(owner, buildRefund(saleId, [secondLine]));
    expect(await pullRows(owner, 'sales')).toMatchObject([{ status: 'refunded' }]);
  });

  it('must return what was paid', async () => {
    const { saleId, line } = await sellItem(null, { priceCents: 8000, discountCents: 1500 });
    const refunds = [8000, 6500].map((amountCents) => buildRefund(saleId, [line], { amountCents }));
    expect((await pushChanges(owner, refunds)).map(formatResult)).toEqual([
      'rejected invalid_change',
      'accepted',
    ]);
  });

  it('keeps the parts of a split refund', async () => {
    const { saleId, line } = await sellItem(null, { priceCents: 5000 });
    const refund = buildRefund(saleId, [line], { cashCents: 2000, cardCents: 3000 });
    await pushAccepted(owner, { ...refund, payload: { ...refund.payload, method: 'split' } });
    expect(await pullRows(owner, 'refundLines')).toMatchObject([
      { cashCents: 2000, cardCents: 3000, otherCents: 0 },
    ]);
  });

  it.each([
    ['contradict its method', 'cash', { cashCents: 2000, cardCents: 3000 }],
    ['do not sum to the amount', 'split', { cashCents: 2000, cardCents: 2000 }],
  ])('is rejected when its parts %s', async (_, method, parts) => {
    const { saleId, line } = await sellItem(null, { priceCents: 5000 });
    const refund = buildRefund(saleId, [line], parts);
    expect(await pushChange(owner, { ...refund, payload: { ...refund.payload, method } })).toBe(
      'rejected invalid_change',
    );
  });

  it('cannot name a line of another sale', async () => {
    const [first, second] = [await sellItem(null), await sellItem(null)];
    expect(await pushChange(owner, buildRefund(first.saleId, [second.line]))).toBe(
      'rejected invalid_change',
    );
  });

  it('of a refunded line is stored as a conflict, and leaves the resold item sold', async () => {
    const itemId = await pushItem();
    const { saleId, line } = await sellItem(itemId);
    await pushAccepted(owner, buildRefund(saleId, [line]));
    await sellItem(itemId);
    expect(await pushChange(owner, buildRefund(saleId, [line]))).toBe(
      'conflict line_already_refunded',
    );
    expect((await pullPage(owner)).rows).toMatchObject({
      refundLines: [{ conflictStatus: null }, { conflictStatus: 'open', amountCents: 10000 }],
      items: [{ status: 'sold' }],
    });
  });

  it('in conflict keeps its first resolution', async () => {
    const { refundLineId } = await populateShop(owner);
    await pushAccepted(owner, buildUpdate('refundLine', refundLineId, { resolution: 'void' }));
    expect(
      await pushChange(owner, buildUpdate('refundLine', refundLineId, { resolution: 'keep' })),
    ).toBe('conflict already_resolved');
    expect(await pullRow(owner, 'refundLines', refundLineId)).toMatchObject({
      conflictStatus: 'voided',
    });
  });

  it('is not undone by a status edit from before the sale', async () => {
    const itemId = await pushItem();
    const { saleId, line } = await sellItem(itemId);
    await pushAccepted(owner, buildRefund(saleId, [line]));
    await pushAccepted(
      owner,
      withTimeOffset(buildUpdate('item', itemId, { status: 'draft' }), -DAY_MS),
    );
    expect(await pullItem(itemId)).toMatchObject({ status: 'in_stock' });
  });
});

describe('a conflict line', () => {
  it('leaves the item sold to the first sale when it is refunded', async () => {
    const { itemId, first, second } = await sellItemTwice();
    await pushAccepted(owner, buildRefund(second.saleId, [second.line]));
    expect(await pullLine(second.line)).toMatchObject({
      refunded: true,
      conflictStatus: 'refunded',
    });
    expect(await pullItem(itemId)).toMatchObject({ status: 'sold', soldByLineId: first.line.id });
  });

  it.each([
    ['before', -HOUR_MS, null, 'sold'],
    ['after', HOUR_MS, 'open', 'in_stock'],
  ])(
    'is settled by time when the first sale was refunded %s it',
    async (_, offsetMs, conflictStatus, status) => {
      const { itemId, first, second } = await sellItemTwice();
      await pushAccepted(owner, withTimeOffset(buildRefund(first.saleId, [first.line]), offsetMs));
      expect([await pullLine(second.line), await pullItem(itemId)]).toMatchObject([
        { conflictStatus },
        { status },
      ]);
    },
  );

  it('loses its item and consignor when it is kept', async () => {
    const { second } = await sellItemTwice();
    await pushAccepted(owner, buildUpdate('saleLine', second.line.id, { resolution: 'keep' }));
    expect(await pullLine(second.line)).toMatchObject({
      conflictStatus: 'kept',
      itemId: null,
      consignorId: null,
      consignorShareCents: 0,
      priceCents: 10000,
    });
  });

  it('sells the item that it is reassigned to, at that commission', async () => {
    const { second } = await sellItemTwice();
    const consignorId = await pushAccepted(owner, buildConsignor());
    const itemId = await pushItem({ consignorId, commissionPct: 25 });
    await pushAccepted(owner, buildReassignment(second.line, itemId));
    expect(await pullLine(second.line)).toMatchObject({
      conflictStatus: 'reassigned',
      itemId,
      consignorId,
      consignorShareCents: 7500,
    });
    expect(await pullItem(itemId)).toMatchObject({ soldByLineId: second.line.id });
  });

  it('stays open when it is reassigned to a sold item', async () => {
    const { itemId, second } = await sellItemTwice();
    expect(await pushChange(owner, buildReassignment(second.line, itemId))).toBe(
      'conflict item_already_sold',
    );
    expect(await pullLine(second.line)).toMatchObject({ conflictStatus: 'open' });
  });

  it.each([
    ['before', ['accepted', 'conflict line_already_refunded']],
    ['after', ['accepted', 'accepted']],
  ])(
    'ends with the other item in stock when a refund syncs %s a reassignment',
    async (order, expected) => {
      const { second } = await sellItemTwice();
      const itemId = await pushItem();
      const changes = [
        buildRefund(second.saleId, [second.line]),
        buildReassignment(second.line, itemId),
      ];
      const results = await pushChanges(owner, order === 'before' ? changes : changes.reverse());
      expect(results.map(formatResult)).toEqual(expected);
      expect(await pullItem(itemId)).toMatchObject({ status: 'in_stock' });
    },
  );
});

it('links a custom line to an item only once', async () => {
  const { line } = await sellItem(null);
  const itemId = await pushItem();
  await pushAccepted(owner, buildReassignment(line, itemId));
  expect(await pushChange(owner, buildReassignment(line, await pushItem()))).toBe(
    'conflict already_resolved',
  );
  expect(await pullLine(line)).toMatchObject({ itemId, conflictStatus: null });
});
