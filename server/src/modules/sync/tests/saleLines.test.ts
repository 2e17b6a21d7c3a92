import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildConsignor,
  buildRefund,
  buildUpdate,
  withTimeOffset,
} from '../../../../tests/helpers/changes.js';
import { pushItem, sellItem } from '../../../../tests/helpers/sales.js';
import {
  formatResult,
  pullRow,
  pushAccepted,
  pushChange,
  pushChanges,
} from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';
import { HOUR_MS } from '../../../time.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

async function sellItemTwice() {
  const itemId = await pushItem(owner, {
    consignorId: await pushAccepted(owner, buildConsignor()),
  });
  return { itemId, first: await sellItem(owner, itemId), second: await sellItem(owner, itemId) };
}

const buildReassignment = ({ id }: { id: string }, itemId: string) =>
  buildUpdate('saleLine', id, { resolution: 'reassign', itemId });

describe('a conflict line', () => {
  it('leaves the item sold to the first sale when it is refunded', async () => {
    const { itemId, first, second } = await sellItemTwice();
    await pushAccepted(owner, buildRefund(second.saleId, [second.line]));
    expect(await pullRow(owner, 'saleLines', second.line.id)).toMatchObject({
      refunded: true,
      conflictStatus: 'refunded',
    });
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({
      status: 'sold',
      soldByLineId: first.line.id,
    });
  });

  it.each([
    ['before', -HOUR_MS, null, 'sold'],
    ['after', HOUR_MS, 'open', 'in_stock'],
  ])(
    'is settled by time when the first sale was refunded %s it',
    async (_, offsetMs, conflictStatus, status) => {
      const { itemId, first, second } = await sellItemTwice();
      await pushAccepted(owner, withTimeOffset(buildRefund(first.saleId, [first.line]), offsetMs));
      expect([
        await pullRow(owner, 'saleLines', second.line.id),
        await pullRow(owner, 'items', itemId),
      ]).toMatchObject([{ conflictStatus }, { status }]);
    },
  );

  it('loses its item and consignor when it is kept', async () => {
    const { second } = await sellItemTwice();
    await pushAccepted(owner, buildUpdate('saleLine', second.line.id, { resolution: 'keep' }));
    expect(await pullRow(owner, 'saleLines', second.line.id)).toMatchObject({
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
    const itemId = await pushItem(owner, { consignorId, commissionPct: 25 });
    await pushAccepted(owner, buildReassignment(second.line, itemId));
    expect(await pullRow(owner, 'saleLines', second.line.id)).toMatchObject({
      conflictStatus: 'reassigned',
      itemId,
      consignorId,
      consignorShareCents: 7500,
    });
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({ soldByLineId: second.line.id });
  });

  it('stays open when it is reassigned to a sold item', async () => {
    const { itemId, second } = await sellItemTwice();
    expect(await pushChange(owner, buildReassignment(second.line, itemId))).toBe(
      'conflict item_already_sold',
    );
    expect(await pullRow(owner, 'saleLines', second.line.id)).toMatchObject({
      conflictStatus: 'open',
    });
  });

  it.each([
    ['before', ['accepted', 'conflict line_already_refunded']],
    ['after', ['accepted', 'accepted']],
  ])(
    'ends with the other item in stock when a refund syncs %s a reassignment',
    async (order, expected) => {
      const { second } = await sellItemTwice();
      const itemId = await pushItem(owner);
      const changes = [
        buildRefund(second.saleId, [second.line]),
        buildReassignment(second.line, itemId),
      ];
      const results = await pushChanges(owner, order === 'before' ? changes : changes.reverse());
      expect(results.map(formatResult)).toEqual(expected);
      expect(await pullRow(owner, 'items', itemId)).toMatchObject({ status: 'in_stock' });
    },
  );
});

it('links a custom line to an item only once', async () => {
  const { line } = await sellItem(owner, null);
  const itemId = await pushItem(owner);
  await pushAccepted(owner, buildReassignment(line, itemId));
  expect(await pushChange(owner, buildReassignment(line, await pushItem(owner)))).toBe(
    'conflict already_resolved',
  );
  expect(await pullRow(owner, 'saleLines', line.id)).toMatchObject({
    itemId,
    conflictStatus: null,
  });
});
