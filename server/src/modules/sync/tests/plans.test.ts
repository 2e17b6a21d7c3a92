import { beforeEach, describe, expect, it } from 'vitest';
import {
  signUpOwner,
  signUpStaff,
  subscribe,
  type TestMember,
} from '../../../../tests/helpers/accounts.js';
import {
  buildCreate,
  buildItem,
  buildLine,
  buildPayout,
  buildRefund,
  buildSale,
  buildUpdate,
  withTimeOffset,
} from '../../../../tests/helpers/changes.js';
import { populateShop } from '../../../../tests/helpers/populatedShop.js';
import {
  formatResult,
  pullRows,
  pushAccepted,
  pushChange,
  pushChanges,
  subscribeToPlan,
} from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../time.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

const buildCustomSale = (member: TestMember) => buildSale(member, [buildLine(null)]);

async function advanceDays(member: TestMember, dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  await member.refreshTokens();
}

describe('after the trial', () => {
  it('rejects new items and sales with 403', async () => {
    await advanceDays(owner, 31);
    const expected = { outcome: 'rejected', httpStatus: 403, code: 'plan_expired' };
    const results = await pushChanges(owner, [buildItem(owner), buildCustomSale(owner)]);
    expect(results).toMatchObject([expected, expected]);
  });

  it('accepts refunds, payouts and returns to a consignor', async () => {
    const shop = await populateShop(owner);
    await advanceDays(owner, 31);
    const results = await pushChanges(owner, [
      buildRefund(shop.saleId, [shop.line]),
      buildPayout(shop.consignorId, []),
      buildUpdate('item', shop.itemId, { status: 'returned_to_consignor' }),
    ]);
    expect(results.map(formatResult)).toEqual(['accepted', 'accepted', 'accepted']);
  });

  it.each([
    [59, 'accepted'],
    [60, 'rejected plan_expired'],
  ])('gives a sale from the last day that arrives on day %i: %s', async (dayCount, expected) => {
    const sale = withTimeOffset(buildCustomSale(owner), 29.5 * DAY_MS);
    await advanceDays(owner, dayCount);
    expect(await pushChange(owner, sale)).toBe(expected);
  });

  it('accepts a rejected sale once the shop has subscribed', async () => {
    await advanceDays(owner, 31);
    const sale = withTimeOffset(buildCustomSale(owner), 31 * DAY_MS);
    expect(await pushChange(owner, sale)).toBe('rejected plan_expired');
    await subscribeToPlan(owner, 'single');
    expect(await pushChange(owner, sale)).toBe('accepted');
  });
});

describe('on the single plan', () => {
  async function subscribeWithTwoLocations() {
    const locationId = await pushAccepted(owner, buildCreate('location', { name: 'Stall' }));
    const itemId = await pushAccepted(owner, buildItem(owner, { locationId }));
    await pushAccepted(
      owner,
      buildUpdate('shop', owner.shopId, { primaryLocationId: owner.locationId }),
    );
    await subscribeToPlan(owner, 'single');
    return { locationId, itemId };
  }

  it('rejects a second location', async () => {
    await subscribeToPlan(owner, 'single');
    expect(await pushChange(owner, buildCreate('location', { name: 'Stall' }))).toBe(
      'rejected plan_limit',
    );
  });

  it('takes new items at the primary location only', async () => {
    const { locationId } = await subscribeWithTwoLocations();
    const results = await pushChanges(owner, [buildItem(owner), buildItem(owner, { locationId })]);
    expect(results.map(formatResult)).toEqual(['accepted', 'rejected plan_limit']);
  });

  it('lets stock elsewhere be sold', async () => {
    const { locationId, itemId } = await subscribeWithTwoLocations();
    expect(await pushChange(owner, buildSale(owner, [buildLine(itemId)], { locationId }))).toBe(
      'accepted',
    );
  });

  it('lets stock move to the primary location and not back', async () => {
    const { locationId, itemId } = await subscribeWithTwoLocations();
    const moves = [owner.locationId, locationId].map((id) =>
      buildUpdate('item', itemId, { locationId: id }),
    );
    expect((await pushChanges(owner, moves)).map(formatResult)).toEqual([
      'accepted',
      'rejected plan_limit',
    ]);
  });

  it('keeps a primary location', async () => {
    await subscribeWithTwoLocations();
    const edit = buildUpdate('shop', owner.shopId, { primaryLocationId: null });
    expect(await pushChange(owner, edit)).toBe('rejected plan_limit');
  });

  it("ignores a plan in the shop's settings", async () => {
    await subscribeToPlan(owner, 'single');
    await pushAccepted(owner, buildUpdate('shop', owner.shopId, { plan: 'network' }));
    expect(await pullRows(owner, 'shops')).toMatchObject([{ plan: 'single' }]);
  });

  it.each([
    ['after the downgrade', HOUR_MS, 1, 'rejected plan_limit'],
    ['before it, 29 days later', -HOUR_MS, 29, 'accepted'],
    ['before it, 30 days later', -HOUR_MS, 30, 'rejected plan_limit'],
  ])("judges another member's sale made %s", async (_, offsetMs, dayCount, expected) => {
    const staff = await signUpStaff(server, owner);
    await subscribeToPlan(owner, 'single');
    await advanceDays(staff, dayCount);
    expect(await pushChange(staff, withTimeOffset(buildCustomSale(staff), offsetMs))).toBe(
      expected,
    );
  });
});

describe('a change that predates the last change of plan', () => {
  const buildEarlierLocation = (offsetMs: number) =>
    withTimeOffset(buildCreate('location', { name: 'Stall' }), offsetMs);

  it('is not exempt when an expired trial preceded the single plan', async () => {
    await advanceDays(owner, 40);
    await subscribe(owner, 'single');
    expect(await pushChange(owner, buildEarlierLocation(39 * DAY_MS))).toBe('rejected plan_limit');
  });

  it('is not exempt when the single plan was renewed', async () => {
    await subscribe(owner, 'single');
    await advanceDays(owner, 2);
    await subscribe(owner, 'expired');
    await subscribe(owner, 'single');
    expect(await pushChange(owner, buildEarlierLocation(DAY_MS))).toBe('rejected plan_limit');
  });

  it('keeps the limits of the single plan that has expired since', async () => {
    const staff = await signUpStaff(server, owner);
    await subscribe(owner, 'single');
    await advanceDays(owner, 2);
    await subscribe(owner, 'expired');
    await staff.refreshTokens();
    expect([
      await pushChange(owner, buildEarlierLocation(DAY_MS)),
      await pushChange(staff, withTimeOffset(buildCustomSale(staff), DAY_MS)),
      await pushChange(owner, withTimeOffset(buildCustomSale(owner), DAY_MS)),
    ]).toEqual(['rejected plan_limit', 'rejected plan_limit', 'accepted']);
  });

  it('is exempt when it was made on the network plan, two changes of plan ago', async () => {
    await subscribe(owner, 'network');
    await advanceDays(owner, 2);
    await subscribe(owner, 'expired');
    await subscribe(owner, 'single');
    expect(await pushChange(owner, buildEarlierLocation(DAY_MS))).toBe('accepted');
  });
});

describe('a removed member', () => {
  let staff: TestMember;

  beforeEach(async () => {
    staff = await signUpStaff(server, owner);
    await owner.client.delete(`/members/${staff.memberId}`).expect(204);
  });

  it('can push an earlier sale 6 days later', async () => {
    await advanceDays(staff, 6);
    await pushAccepted(staff, withTimeOffset(buildCustomSale(staff), -HOUR_MS));
    await owner.refreshTokens();
    expect(await pullRows(owner, 'sales')).toMatchObject([{ memberId: staff.memberId }]);
  });

  it('cannot push it after 7 days', async () => {
    await advanceDays(staff, 6.999);
    server.clock.advance(5 * MINUTE_MS);
    expect(await pushChange(staff, withTimeOffset(buildCustomSale(staff), -HOUR_MS))).toBe(
      'rejected member_removed',
    );
  });

  it('cannot push an earlier item', async () => {
    expect(await pushChange(staff, withTimeOffset(buildItem(staff), -HOUR_MS))).toBe(
      'rejected member_removed',
    );
  });
});
