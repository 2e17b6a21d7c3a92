import { beforeEach, expect, it } from 'vitest';
import { signUpOwner, signUpStaff, type TestMember } from '../../../tests/helpers/accounts.js';
import { buildItem, buildLine, buildSale } from '../../../tests/helpers/changes.js';
import { pullCursor, pullRows, pushAccepted } from '../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { MINUTE_MS } from '../../time.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

const pushItem = (fields = {}) => pushAccepted(owner, buildItem(owner, fields));

async function reserveItems(member: TestMember, itemIds: string[], takeOverItemIds?: string[]) {
  const request = { deviceId: member.deviceId, itemIds, takeOverItemIds };
  return (await member.client.put('/reservations').send(request).expect(200)).body;
}

async function reserveOnOtherDevice() {
  const itemId = await pushItem();
  const staff = await signUpStaff(server, owner);
  await reserveItems(staff, [itemId]);
  return { itemId, staff };
}

it('shows the lease in the next pull', async () => {
  const itemId = await pushItem();
  const cursor = await pullCursor(owner);
  const { reservedUntil } = await reserveItems(owner, [itemId]);
  expect(await pullRows(owner, 'items', cursor)).toMatchObject([
    { status: 'in_stock', reservedByDeviceId: owner.deviceId, reservedUntil },
  ]);
});

it('releases the items that are no longer listed', async () => {
  await reserveItems(owner, [await pushItem()]);
  await reserveItems(owner, []);
  expect(await pullRows(owner, 'items')).toMatchObject([
    { reservedByDeviceId: null, reservedUntil: null },
  ]);
});

it('names the device that holds an item', async () => {
  const { itemId, staff } = await reserveOnOtherDevice();
  server.clock.advance(14 * MINUTE_MS);
  expect(await reserveItems(owner, [itemId])).toMatchObject({
    reservedItemIds: [],
    heldElsewhere: [{ itemId, deviceId: staff.deviceId }],
  });
});

it('frees an item after 15 minutes', async () => {
  const { itemId } = await reserveOnOtherDevice();
  server.clock.advance(15 * MINUTE_MS);
  await owner.refreshTokens();
  expect((await reserveItems(owner, [itemId])).reservedItemIds).toEqual([itemId]);
});

it('lets a device take an item over', async () => {
  const { itemId } = await reserveOnOtherDevice();
  expect((await reserveItems(owner, [itemId], [itemId])).reservedItemIds).toEqual([itemId]);
});

it("lets another device's sale stand, and ends the lease", async () => {
  const { itemId } = await reserveOnOtherDevice();
  await pushAccepted(owner, buildSale(owner, [buildLine(itemId)]));
  expect(await pullRows(owner, 'items')).toMatchObject([
    { status: 'sold', reservedByDeviceId: null },
  ]);
});

it("reports a draft and another shop's item as unavailable", async () => {
  const otherOwner = await signUpOwner(server);
  const itemIds = [
    await pushItem({ status: 'draft' }),
    await pushAccepted(otherOwner, buildItem(otherOwner)),
  ];
  expect((await reserveItems(owner, itemIds)).unavailableItemIds).toEqual(itemIds);
});

it("refuses the id of another member's device", async () => {
  const { staff } = await reserveOnOtherDevice();
  const { body } = await owner.client
    .put('/reservations')
    .send({ deviceId: staff.deviceId, itemIds: [] })
    .expect(422);
  expect(body.errors).toMatchObject([{ field: 'deviceId' }]);
});
