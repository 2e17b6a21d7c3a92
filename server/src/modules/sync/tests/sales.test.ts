import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildConsignor,
  buildDelete,
  buildLine,
  buildSale,
  buildUpdate,
  type TestChange,
} from '../../../../tests/helpers/changes.js';
import { pushItem, sellItem } from '../../../../tests/helpers/sales.js';
import { pullRow, pullRows, pushAccepted, pushChange } from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

describe('a sale', () => {
  it('flags only the line whose item was already sold', async () => {
    const [soldId, freeId] = [await pushItem(owner), await pushItem(owner)];
    const first = await sellItem(owner, soldId);
    const [conflictLine, freeLine] = [buildLine(soldId), buildLine(freeId)];
    expect(await pushChange(owner, buildSale(owner, [conflictLine, freeLine]))).toBe(
      'conflict item_already_sold',
    );
    expect(await pullRows(owner, 'sales')).toHaveLength(2);
    expect([
      await pullRow(owner, 'saleLines', conflictLine.id),
      await pullRow(owner, 'saleLines', freeLine.id),
    ]).toMatchObject([{ conflictStatus: 'open' }, { conflictStatus: null }]);
    expect(await pullRows(owner, 'items')).toMatchObject([
      { soldByLineId: first.line.id },
      { soldByLineId: freeLine.id },
    ]);
  });

  it('sells an item once when two devices push at the same moment', async () => {
    const itemId = await pushItem(owner);
    const sales = await Promise.all([sellItem(owner, itemId), sellItem(owner, itemId)]);
    expect(sales.map(({ result }) => result).sort()).toEqual([
      'accepted',
      'conflict item_already_sold',
    ]);
  });

  it('is stored when its item is unknown', async () => {
    const { line, result } = await sellItem(owner, randomUUID());
    expect(result).toBe('conflict item_unknown');
    expect(await pullRow(owner, 'saleLines', line.id)).toMatchObject({
      priceCents: 10000,
      conflictStatus: 'open',
    });
  });

  const WITHDRAWALS: [string, (itemId: string) => TestChange][] = [
    ['return', (id) => buildUpdate('item', id, { status: 'returned_to_consignor' })],
    ['removal', (id) => buildUpdate('item', id, { status: 'removed', removalReason: 'lost' })],
    ['change to a draft', (id) => buildUpdate('item', id, { status: 'draft' })],
    ['deletion', (id) => buildDelete('item', id)],
  ];
  const SOLD_ITEM = { status: 'sold', removalReason: null, removedDate: null, deletedAt: null };

  it.each(WITHDRAWALS)('stands against a later %s of its item', async (_, buildChange) => {
    const itemId = await pushItem(owner);
    await sellItem(owner, itemId);
    expect(await pushChange(owner, buildChange(itemId))).toBe('conflict item_already_sold');
    expect(await pullRow(owner, 'items', itemId)).toMatchObject(SOLD_ITEM);
  });

  it.each(WITHDRAWALS)('overrides an earlier %s of its item', async (_, buildChange) => {
    const itemId = await pushAccepted(owner, buildChange(await pushItem(owner)));
    expect((await sellItem(owner, itemId)).result).toBe('accepted');
    expect(await pullRow(owner, 'items', itemId)).toMatchObject(SOLD_ITEM);
  });

  it('stands at the price charged after a price edit', async () => {
    const itemId = await pushAccepted(
      owner,
      buildUpdate('item', await pushItem(owner), { priceCents: 5000 }),
    );
    const { line } = await sellItem(owner, itemId);
    expect(await pullRow(owner, 'saleLines', line.id)).toMatchObject({
      priceCents: 10000,
      conflictStatus: null,
    });
  });

  it('keeps the snapshot that the device took before the item was edited', async () => {
    const itemId = await pushItem(owner, {
      consignorId: await pushAccepted(owner, buildConsignor()),
      costCents: 1,
    });
    const { line } = await sellItem(owner, itemId, { consignorId: null, costCents: null });
    expect(await pullRow(owner, 'saleLines', line.id)).toMatchObject({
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
      const { line } = await sellItem(owner, await pushItem(owner), {
        priceCents,
        consignorId,
        commissionPct,
      });
      expect(await pullRow(owner, 'saleLines', line.id)).toMatchObject({ consignorShareCents });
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
