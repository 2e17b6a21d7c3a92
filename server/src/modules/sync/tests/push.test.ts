import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildCreate,
  buildItem,
  buildLine,
  buildSale,
  buildUpdate,
  withTimeOffset,
} from '../../../../tests/helpers/changes.js';
import {
  formatResult,
  pullCursor,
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

describe('a replayed push', () => {
  async function pushTwoSales() {
    const item = buildItem(owner);
    const sales = [1, 2].map(() => buildSale(owner, [buildLine(item.entityId)]));
    const changes = [item, ...sales];
    return { changes, results: await pushChanges(owner, changes) };
  }

  it('returns the same results', async () => {
    const { changes, results } = await pushTwoSales();
    expect(results.map(formatResult)).toEqual([
      'accepted',
      'accepted',
      'conflict item_already_sold',
    ]);
    expect(await pushChanges(owner, changes)).toEqual(results);
  });

  it('changes neither a row nor the cursor', async () => {
    const { changes } = await pushTwoSales();
    const { rows, cursor } = await pullPage(owner);
    await pushChanges(owner, changes);
    expect(await pullPage(owner)).toMatchObject({ rows, cursor });
  });

  it('does not repeat an edit over a later one', async () => {
    const itemId = await pushAccepted(owner, buildItem(owner));
    const edit = buildUpdate('item', itemId, { title: 'First' });
    await pushAccepted(owner, edit);
    await pushAccepted(owner, buildUpdate('item', itemId, { title: 'Second' }));
    await pushAccepted(owner, edit);
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({ title: 'Second' });
  });

  it('sends the rows again to a device that pulled while the change was pending', async () => {
    const item = buildItem(owner);
    await pushAccepted(owner, item);
    const cursor = await pullCursor(owner);
    await pushChanges(owner, [item], cursor);
    expect(await pullRows(owner, 'items', cursor)).toMatchObject([{ id: item.entityId }]);
  });

  it('stores a sale once when its deliveries overlap', async () => {
    const sale = buildSale(owner, [buildLine(await pushAccepted(owner, buildItem(owner)))]);
    const results = await Promise.all([1, 2, 3, 4].map(() => pushChange(owner, sale)));
    expect(results).toEqual(['accepted', 'accepted', 'accepted', 'accepted']);
    expect(await pullRows(owner, 'saleLines')).toMatchObject([{ conflictStatus: null }]);
  });

  it('applies an edit once when one push holds it twice', async () => {
    const itemId = await pushAccepted(owner, buildItem(owner));
    const edit = buildUpdate('item', itemId, { priceCents: 1 });
    await pushChanges(owner, [edit, buildUpdate('item', itemId, { priceCents: 2 }), edit]);
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({ priceCents: 2 });
  });
});

it('ignores a create for an id that exists', async () => {
  const entityId = await pushAccepted(owner, buildItem(owner));
  await pushAccepted(owner, { ...buildItem(owner, { title: 'Other' }), entityId });
  expect(await pullRows(owner, 'items')).toMatchObject([{ title: 'Wool coat' }]);
});

it('accepts a retry of a change that was rejected for an unknown reference', async () => {
  const category = buildCreate('category', { name: 'Coats' });
  const item = buildItem(owner, { categoryId: category.entityId });
  expect(await pushChange(owner, item)).toBe('rejected unknown_reference');
  await pushAccepted(owner, category);
  expect(await pushChange(owner, item)).toBe('accepted');
});

it('renews the related rows of a rejected change', async () => {
  const itemId = await pushAccepted(owner, buildItem(owner));
  const cursor = await pullCursor(owner);
  const sale = buildSale(owner, [buildLine(itemId)], { cashReceivedCents: 1 });
  await pushChange(owner, { ...sale, relatedRows: { items: [itemId] } });
  expect(await pullRows(owner, 'items', cursor)).toMatchObject([{ status: 'in_stock' }]);
});

it('resends a row unchanged after an update without fields', async () => {
  const itemId = await pushAccepted(owner, buildItem(owner));
  const { rows, cursor } = await pullPage(owner);
  await pushAccepted(owner, buildUpdate('item', itemId, {}));
  expect(await pullRows(owner, 'items', cursor)).toEqual(rows.items);
});

it('takes the shop and the member from the token', async () => {
  const otherId = randomUUID();
  const fields = { id: otherId, shopId: otherId, memberId: otherId, status: 'refunded' };
  const id = await pushAccepted(owner, buildSale(owner, [buildLine(null)], fields));
  expect(await pullRows(owner, 'sales')).toMatchObject([
    { id, shopId: owner.shopId, memberId: owner.memberId, status: 'completed' },
  ]);
});

it('accepts 500 changes', async () => {
  const items = Array.from({ length: 500 }, (_, index) =>
    buildItem(owner, { barcode: `${index}` }),
  );
  await pushChanges(owner, items);
  expect(await pullRows(owner, 'items')).toHaveLength(500);
});

describe('last write wins', () => {
  const pushEdit = (itemId: string, payload: Record<string, unknown>, offsetMs: number) =>
    pushAccepted(owner, withTimeOffset(buildUpdate('item', itemId, payload), offsetMs));

  it('keeps the later value of each field, whatever the order of arrival', async () => {
    const itemId = await pushAccepted(owner, buildItem(owner));
    await pushEdit(itemId, { title: 'Tuesday' }, -DAY_MS);
    await pushEdit(itemId, { title: 'Monday', brand: 'Acme' }, -2 * DAY_MS);
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({
      title: 'Tuesday',
      brand: 'Acme',
    });
  });

  it('gives a tie to the later arrival', async () => {
    const itemId = await pushAccepted(owner, buildItem(owner));
    const edits = ['First', 'Second'].map((title) => buildUpdate('item', itemId, { title }));
    await pushChanges(owner, edits);
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({ title: 'Second' });
  });

  it('caps the time of an edit from a clock that runs ahead', async () => {
    const itemId = await pushAccepted(owner, buildItem(owner));
    await pushEdit(itemId, { title: 'Ahead' }, DAY_MS);
    await pushEdit(itemId, { title: 'Later' }, 0);
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({ title: 'Later' });
  });

  it("sends the server's copy to the device whose edit lost", async () => {
    const itemId = await pushAccepted(owner, buildItem(owner));
    await pushEdit(itemId, { title: 'Tuesday' }, -DAY_MS);
    const cursor = await pullCursor(owner);
    await pushEdit(itemId, { title: 'Monday' }, -2 * DAY_MS);
    expect(await pullRows(owner, 'items', cursor)).toMatchObject([{ title: 'Tuesday' }]);
  });
});
