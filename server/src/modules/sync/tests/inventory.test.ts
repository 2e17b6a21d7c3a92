import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildConsignor,
  buildContainer,
  buildCreate,
  buildDelete,
  buildItem,
  buildLine,
  buildSale,
  buildUpdate,
  withTimeOffset,
} from '../../../../tests/helpers/changes.js';
import { pushItem } from '../../../../tests/helpers/sales.js';
import {
  formatResult,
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

const pullItem = (itemId: string) => pullRow(owner, 'items', itemId);
const pushCategory = (parentId?: string) =>
  pushAccepted(owner, buildCreate('category', { name: 'Coats', parentId }));
const pushLocation = () => pushAccepted(owner, buildCreate('location', { name: 'Stall' }));

describe('barcodes', () => {
  it('stores a second item without the barcode', async () => {
    const items = [1, 2].map(() => buildItem(owner, { barcode: '884912129741' }));
    expect((await pushChanges(owner, items)).map(formatResult)).toEqual([
      'accepted',
      'conflict barcode_taken',
    ]);
    expect(await pullRows(owner, 'items')).toMatchObject([
      { barcode: '884912129741' },
      { barcode: null },
    ]);
  });

  it("applies the rest of an edit that asks for another item's barcode", async () => {
    await pushItem(owner, { barcode: 'A' });
    const itemId = await pushItem(owner, { barcode: 'B' });
    expect(
      await pushChange(owner, buildUpdate('item', itemId, { barcode: 'A', title: 'Hat' })),
    ).toBe('conflict barcode_taken');
    expect(await pullItem(itemId)).toMatchObject({ barcode: 'B', title: 'Hat' });
  });

  it('passes the barcode of a sold item to a new copy', async () => {
    const soldId = await pushItem(owner, { barcode: 'A' });
    await pushAccepted(owner, buildSale(owner, [buildLine(soldId)]));
    const copyId = await pushItem(owner, { barcode: 'A' });
    expect([await pullItem(soldId), await pullItem(copyId)]).toMatchObject([
      { barcode: null },
      { barcode: 'A' },
    ]);
  });

  it('frees a barcode within one push', async () => {
    const release = buildUpdate('item', await pushItem(owner, { barcode: 'A' }), { barcode: null });
    const results = await pushChanges(owner, [release, buildItem(owner, { barcode: 'A' })]);
    expect(results.map(formatResult)).toEqual(['accepted', 'accepted']);
  });
});

describe.each([
  ['container', 'containers', () => pushAccepted(owner, buildContainer(owner))],
  ['category', 'categories', () => pushCategory()],
  ['location', 'locations', pushLocation],
  ['consignor', 'consignors', () => pushAccepted(owner, buildConsignor())],
])('a %s', (entity, key, pushRow) => {
  it('is not deleted while it holds an item', async () => {
    const id = await pushRow();
    await pushItem(owner, { [`${entity}Id`]: id });
    expect(await pushChange(owner, buildDelete(entity, id))).toBe('conflict row_in_use');
    expect(await pullRow(owner, key, id)).toMatchObject({ deletedAt: null });
  });

  it('is deleted in the push that removes its last item', async () => {
    const id = await pushRow();
    const itemId = await pushItem(owner, { [`${entity}Id`]: id });
    await pushChanges(owner, [
      buildUpdate('item', itemId, { status: 'removed' }),
      buildDelete(entity, id),
    ]);
    expect(await pullRow(owner, key, id)).toMatchObject({ deletedAt: expect.any(String) });
  });

  it('is restored when an item is put in it', async () => {
    const id = await pushAccepted(owner, buildDelete(entity, await pushRow()));
    await pushAccepted(owner, buildUpdate('item', await pushItem(owner), { [`${entity}Id`]: id }));
    expect(await pullRow(owner, key, id)).toMatchObject({ deletedAt: null });
  });

  it('stays deleted when it is edited', async () => {
    const id = await pushAccepted(owner, buildDelete(entity, await pushRow()));
    expect(await pushChange(owner, buildUpdate(entity, id, { name: 'New' }))).toBe(
      'conflict row_deleted',
    );
    expect(await pullRow(owner, key, id)).toMatchObject({ deletedAt: expect.any(String) });
  });
});

it('keeps a deleted item deleted when it is edited', async () => {
  const itemId = await pushAccepted(owner, buildDelete('item', await pushItem(owner)));
  expect(await pushChange(owner, buildUpdate('item', itemId, { title: 'Hat' }))).toBe(
    'conflict row_deleted',
  );
  expect(await pullItem(itemId)).toMatchObject({
    title: 'Wool coat',
    deletedAt: expect.any(String),
  });
});

it('keeps one location when two devices each delete one', async () => {
  await pushAccepted(owner, buildDelete('location', await pushLocation()));
  expect(await pushChange(owner, buildDelete('location', owner.locationId))).toBe(
    'conflict last_location',
  );
});

it("deletes a location's empty containers with it", async () => {
  const locationId = await pushLocation();
  await pushAccepted(owner, buildContainer(owner, { locationId }));
  await pushAccepted(owner, buildDelete('location', locationId));
  expect(await pullRows(owner, 'containers')).toMatchObject([{ deletedAt: expect.any(String) }]);
});

it('refuses the move that would close a cycle of categories', async () => {
  const rootId = await pushCategory();
  const leafId = await pushCategory(await pushCategory(rootId));
  expect(await pushChange(owner, buildUpdate('category', rootId, { parentId: leafId }))).toBe(
    'conflict category_cycle',
  );
  expect(await pullRow(owner, 'categories', rootId)).toMatchObject({ parentId: null });
});

it("moves a deleted category's children to its parent", async () => {
  const rootId = await pushCategory();
  const middleId = await pushCategory(rootId);
  const leafId = await pushCategory(middleId);
  await pushAccepted(owner, buildDelete('category', middleId));
  expect(await pullRow(owner, 'categories', leafId)).toMatchObject({ parentId: rootId });
});

describe('an item in a container', () => {
  it('moves with the container', async () => {
    const containerId = await pushAccepted(owner, buildContainer(owner));
    const itemId = await pushItem(owner, { containerId });
    const locationId = await pushLocation();
    await pushAccepted(owner, buildUpdate('container', containerId, { locationId }));
    expect(await pullItem(itemId)).toMatchObject({ locationId, containerId });
  });

  it('leaves the container when it moves alone', async () => {
    const itemId = await pushItem(owner, {
      containerId: await pushAccepted(owner, buildContainer(owner)),
    });
    const locationId = await pushLocation();
    await pushAccepted(owner, buildUpdate('item', itemId, { locationId }));
    expect(await pullItem(itemId)).toMatchObject({ locationId, containerId: null });
  });

  it("takes the container's location", async () => {
    const locationId = await pushLocation();
    const containerId = await pushAccepted(owner, buildContainer(owner, { locationId }));
    expect(await pullItem(await pushItem(owner, { containerId }))).toMatchObject({ locationId });
  });
});

it('drops the reason of a removal that lost to a later status', async () => {
  const itemId = await pushItem(owner);
  await pushAccepted(owner, buildUpdate('item', itemId, { status: 'in_stock' }));
  const removal = buildUpdate('item', itemId, { status: 'removed', removalReason: 'lost' });
  await pushAccepted(owner, withTimeOffset(removal, -DAY_MS));
  expect(await pullItem(itemId)).toMatchObject({
    status: 'in_stock',
    removalReason: null,
    removedDate: null,
  });
});

it('records an event for each tracked field that an edit changes', async () => {
  const itemId = await pushItem(owner);
  await pushAccepted(
    owner,
    buildUpdate('item', itemId, { priceCents: 8000, status: 'in_stock', title: 'Hat' }),
  );
  expect(await pullRows(owner, 'itemEvents')).toMatchObject([
    { itemId, field: 'priceCents', oldValue: '10000', newValue: '8000', memberId: owner.memberId },
  ]);
});

describe('the currency', () => {
  const buildCurrencyEdit = () =>
    buildUpdate('shop', owner.shopId, { currency: 'JPY', fractionDigits: 0, name: 'New' });

  it('can change while the shop has no item', async () => {
    await pushAccepted(owner, buildCurrencyEdit());
    expect(await pullRows(owner, 'shops')).toMatchObject([{ currency: 'JPY', fractionDigits: 0 }]);
  });

  it('is fixed once an item exists', async () => {
    await pushItem(owner);
    expect(await pushChange(owner, buildCurrencyEdit())).toBe('conflict currency_fixed');
    expect(await pullRows(owner, 'shops')).toMatchObject([
      { currency: 'EUR', fractionDigits: 2, name: 'New' },
    ]);
  });
});
