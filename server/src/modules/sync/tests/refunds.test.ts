import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildLine,
  buildRefund,
  buildSale,
  buildUpdate,
  withTimeOffset,
} from '../../../../tests/helpers/changes.js';
import { populateShop } from '../../../../tests/helpers/populatedShop.js';
import { pushItem, sellItem } from '../../../../tests/helpers/sales.js';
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
import { DAY_MS } from '../../../time.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

describe('a refund', () => {
  it('restocks the item', async () => {
    const itemId = await pushItem(owner);
    const { saleId, line } = await sellItem(owner, itemId);
    await pushAccepted(owner, buildRefund(saleId, [line]));
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({
      status: 'in_stock',
      soldByLineId: null,
    });
  });

  it('removes a damaged item', async () => {
    const itemId = await pushItem(owner);
    const { saleId, line } = await sellItem(owner, itemId);
    await pushAccepted(owner, buildRefund(saleId, [line], { removeItem: true }));
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({
      status: 'removed',
      removalReason: 'damaged',
    });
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
    const { saleId, line } = await sellItem(owner, null, { priceCents: 8000, discountCents: 1500 });
    const refunds = [8000, 6500].map((amountCents) => buildRefund(saleId, [line], { amountCents }));
    expect((await pushChanges(owner, refunds)).map(formatResult)).toEqual([
      'rejected invalid_change',
      'accepted',
    ]);
  });

  it('keeps the parts of a split refund', async () => {
    const { saleId, line } = await sellItem(owner, null, { priceCents: 5000 });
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
    const { saleId, line } = await sellItem(owner, null, { priceCents: 5000 });
    const refund = buildRefund(saleId, [line], parts);
    expect(await pushChange(owner, { ...refund, payload: { ...refund.payload, method } })).toBe(
      'rejected invalid_change',
    );
  });

  it('cannot name a line of another sale', async () => {
    const [first, second] = [await sellItem(owner, null), await sellItem(owner, null)];
    expect(await pushChange(owner, buildRefund(first.saleId, [second.line]))).toBe(
      'rejected invalid_change',
    );
  });

  it('of a refunded line is stored as a conflict, and leaves the resold item sold', async () => {
    const itemId = await pushItem(owner);
    const { saleId, line } = await sellItem(owner, itemId);
    await pushAccepted(owner, buildRefund(saleId, [line]));
    await sellItem(owner, itemId);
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
    const itemId = await pushItem(owner);
    const { saleId, line } = await sellItem(owner, itemId);
    await pushAccepted(owner, buildRefund(saleId, [line]));
    await pushAccepted(
      owner,
      withTimeOffset(buildUpdate('item', itemId, { status: 'draft' }), -DAY_MS),
    );
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({ status: 'in_stock' });
  });
});
