import { beforeAll, describe, expect, it } from 'vitest';
import { signUpOwner, signUpStaff, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildAdjustment,
  buildCashMovement,
  buildConsignor,
  buildContainer,
  buildContract,
  buildCreate,
  buildDelete,
  buildHeldCart,
  buildItem,
  buildLine,
  buildPayout,
  buildRefund,
  buildRegisterClosing,
  buildSale,
  buildUpdate,
  type TestChange,
} from '../../../../tests/helpers/changes.js';
import { populateShop, type PopulatedShop } from '../../../../tests/helpers/populatedShop.js';
import {
  pullCursor,
  pullPage,
  pullRow,
  pushAccepted,
  pushChange,
  pushChanges,
} from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';
import { OPERATION_NAMES } from '../entity.js';
import { ENTITIES } from '../handlers/index.js';

const server = setUpTestServer();

type Role = 'owner' | 'staff';
type BuildChange = (shop: PopulatedShop, member: TestMember) => TestChange;

/** Every kind of change, with the lowest role that may push it. */
const CHANGE_KINDS: [name: string, lowestRole: Role, buildChange: BuildChange][] = [
  ['shop update', 'owner', (shop) => buildUpdate('shop', shop.shopId, { name: 'New' })],
  ['location create', 'owner', () => buildCreate('location', { name: 'New' })],
  ['location update', 'owner', (shop) => buildUpdate('location', shop.locationId, { name: 'New' })],
  ['location delete', 'owner', (shop) => buildDelete('location', shop.locationId)],
  ['category create', 'staff', () => buildCreate('category', { name: 'New' })],
  ['category update', 'staff', (shop) => buildUpdate('category', shop.categoryId, { name: 'New' })],
  ['category delete', 'staff', (shop) => buildDelete('category', shop.categoryId)],
  ['container create', 'staff', (_, member) => buildContainer(member)],
  [
    'container update',
    'staff',
    (shop) => buildUpdate('container', shop.containerId, { name: 'New' }),
  ],
  ['container delete', 'staff', (shop) => buildDelete('container', shop.containerId)],
  ['item create', 'staff', (_, member) => buildItem(member)],
  ['item update', 'staff', (shop) => buildUpdate('item', shop.itemId, { title: 'New' })],
  ['item delete', 'staff', (shop) => buildDelete('item', shop.itemId)],
  ['consignor create', 'owner', () => buildConsignor()],
  [
    'consignor update',
    'owner',
    (shop) => buildUpdate('consignor', shop.consignorId, { iban: null }),
  ],
  ['consignor delete', 'owner', (shop) => buildDelete('consignor', shop.idleConsignorId)],
  ['contract create', 'owner', (shop) => buildContract(shop.consignorId, [])],
  [
    'contract update',
    'owner',
    (shop) => buildUpdate('contract', shop.contractId, { terms: 'New' }),
  ],
  ['contract delete', 'owner', (shop) => buildDelete('contract', shop.contractId)],
  ['sale create', 'staff', (_, member) => buildSale(member, [buildLine(null)])],
  [
    'saleLine update',
    'owner',
    (shop) => buildUpdate('saleLine', shop.conflictLineId, { resolution: 'keep' }),
  ],
  ['refund create', 'owner', (shop) => buildRefund(shop.saleId, [shop.line])],
  [
    'refundLine update',
    'owner',
    (shop) => buildUpdate('refundLine', shop.refundLineId, { resolution: 'void' }),
  ],
  ['payout create', 'owner', (shop) => buildPayout(shop.consignorId, [])],
  [
    'payout update',
    'owner',
    (shop) => buildUpdate('payout', shop.payoutId, { duplicateDismissed: true }),
  ],
  ['consignorAdjustment create', 'owner', (shop) => buildAdjustment(shop.consignorId)],
  ['heldCart create', 'staff', (_, member) => buildHeldCart(member)],
  ['heldCart delete', 'staff', (shop) => buildDelete('heldCart', shop.heldCartId)],
  ['cashMovement create', 'staff', (_, member) => buildCashMovement(member)],
  ['registerClosing create', 'staff', (_, member) => buildRegisterClosing(member)],
];

/** These refer to no row that has to exist, so another shop's member creates its own row. */
const SELF_CONTAINED_ENTITIES = [
  'location',
  'category',
  'consignor',
  'sale',
  'heldCart',
  'cashMovement',
  'registerClosing',
];

let owner: TestMember;
let staff: TestMember;
let removedMember: TestMember;
let otherOwner: TestMember;
/** Rows for the changes that must have no effect. */
let sharedRows: PopulatedShop;

beforeAll(async () => {
  owner = await signUpOwner(server);
  staff = await signUpStaff(server, owner);
  removedMember = await signUpStaff(server, owner);
  otherOwner = await signUpOwner(server);
  sharedRows = await populateShop(owner);
  await owner.client.delete(`/members/${removedMember.memberId}`).expect(204);
});

it('lists every kind of change that the server handles', () => {
  const handledKinds = Object.entries(ENTITIES).flatMap(([name, entity]) =>
    OPERATION_NAMES.filter((op) => entity[op]).map((op) => `${name} ${op}`),
  );
  expect(CHANGE_KINDS.map(([name]) => name)).toEqual(handledKinds);
});

describe.each(CHANGE_KINDS)('%s', (_, lowestRole, buildChange) => {
  const prepareChange = async () => buildChange(await populateShop(owner), owner);
  const expectedForStaff = lowestRole === 'staff' ? 'accepted' : 'rejected role_forbidden';

  it('is accepted from an owner', async () => {
    expect(await pushChange(owner, await prepareChange())).toBe('accepted');
  });

  it(`is ${expectedForStaff} from staff`, async () => {
    expect(await pushChange(staff, await prepareChange())).toBe(expectedForStaff);
  });

  it('is rejected from a removed member', async () => {
    expect(await pushChanges(removedMember, [buildChange(sharedRows, owner)])).toMatchObject([
      { outcome: 'rejected', httpStatus: 403, code: 'member_removed' },
    ]);
  });

  it('leaves the shop untouched when another shop pushes it', async () => {
    const change = buildChange(sharedRows, owner);
    const cursor = await pullCursor(owner);
    const isOwnRow = change.op === 'create' && SELF_CONTAINED_ENTITIES.includes(change.entity);
    expect(await pushChange(otherOwner, change)).toBe(
      isOwnRow ? 'accepted' : 'rejected unknown_reference',
    );
    expect(Object.values((await pullPage(owner, cursor)).rows).flat()).toEqual([]);
  });

  it('gets 401 without a token', async () => {
    const body = { deviceId: owner.deviceId, changes: [buildChange(sharedRows, owner)] };
    expect((await server.createClient().post('/sync/push').send(body)).status).toBe(401);
  });
});

describe('another shop', () => {
  it("pulls none of the shop's rows", async () => {
    const newOwner = await signUpOwner(server);
    const pulledIds = Object.values((await pullPage(newOwner)).rows)
      .flat()
      .map(({ id }) => id);
    expect(pulledIds).toEqual([
      newOwner.shopId,
      newOwner.memberId,
      newOwner.deviceId,
      newOwner.locationId,
    ]);
  });

  it("cannot sell the shop's item", async () => {
    const itemId = await pushAccepted(owner, buildItem(owner));
    const sale = buildSale(otherOwner, [buildLine(itemId)]);
    expect(await pushChange(otherOwner, sale)).toBe('conflict item_unknown');
    expect(await pullRow(owner, 'items', itemId)).toMatchObject({ status: 'in_stock' });
  });

  it('gets a row of its own when it reuses the ids of a change', async () => {
    const { id, entityId } = buildItem(owner);
    await pushAccepted(owner, { ...buildItem(owner), id, entityId });
    await pushAccepted(otherOwner, { ...buildItem(otherOwner, { title: 'Other' }), id, entityId });
    expect(await pullRow(owner, 'items', entityId)).toMatchObject({ title: 'Wool coat' });
    expect(await pullRow(otherOwner, 'items', entityId)).toMatchObject({ title: 'Other' });
  });
});

it('refuses a pull without a token', async () => {
  expect((await server.createClient().get('/sync/pull')).status).toBe(401);
});

it('refuses a pull by a removed member', async () => {
  expect((await removedMember.client.get('/sync/pull').expect(403)).body.code).toBe(
    'member_removed',
  );
});
