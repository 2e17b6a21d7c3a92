import { expect, it } from 'vitest';
import {
  signUpOwner,
  signUpStaff,
  subscribe,
  type TestMember,
} from '../../../tests/helpers/accounts.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { DAY_MS } from '../../time.js';

const server = setUpTestServer();

async function isReadOnly(member: TestMember) {
  return (await member.sendRefresh()).body.member.isReadOnly;
}

async function signUpTeamOnSinglePlan() {
  const owner = await signUpOwner(server);
  const staff = await signUpStaff(server, owner);
  await subscribe(owner, 'single');
  return { owner, staff };
}

it('gives network features until the trial ends', async () => {
  const owner = await signUpOwner(server);
  server.clock.advance(29 * DAY_MS);
  await owner.refreshTokens();
  expect(await getOutcome(owner.client.post('/invites'))).toBe('201');
  server.clock.advance(DAY_MS);
  await owner.refreshTokens();
  expect(await getOutcome(owner.client.post('/invites'))).toBe('403 plan_expired');
});

it('keeps a paid plan past the end of the trial', async () => {
  const owner = await signUpOwner(server);
  await subscribe(owner, 'network');
  server.clock.advance(60 * DAY_MS);
  await owner.refreshTokens();
  expect(await getOutcome(owner.client.post('/invites'))).toBe('201');
});

it('expires a paid plan when the store reports a lapse', async () => {
  const owner = await signUpOwner(server);
  await subscribe(owner, 'network');
  expect((await subscribe(owner, 'expired')).plan).toBe('expired');
});

it('leaves a trial running when the store reports a lapse', async () => {
  expect((await subscribe(await signUpOwner(server), 'expired')).plan).toBe('trial');
});

it('keeps planChangedAt when a receipt is verified again', async () => {
  const owner = await signUpOwner(server);
  const { planChangedAt } = await subscribe(owner, 'single');
  server.clock.advance(60_000);
  expect((await subscribe(owner, 'single')).planChangedAt).toBe(planChangedAt);
});

it('picks a primary location for the single plan', async () => {
  const owner = await signUpOwner(server);
  expect((await subscribe(owner, 'single')).primaryLocationId).toBe(owner.locationId);
});

it('makes everyone but the subscriber read-only on the single plan', async () => {
  const { owner, staff } = await signUpTeamOnSinglePlan();
  expect([await isReadOnly(owner), await isReadOnly(staff)]).toEqual([false, true]);
});

it('restores write access on the network plan', async () => {
  const { owner, staff } = await signUpTeamOnSinglePlan();
  await subscribe(owner, 'network');
  expect(await isReadOnly(staff)).toBe(false);
});

it('gives a second owner no seat on the single plan', async () => {
  const { owner, staff } = await signUpTeamOnSinglePlan();
  await owner.client.patch(`/members/${staff.memberId}`).send({ role: 'owner' }).expect(204);
  expect([await isReadOnly(owner), await isReadOnly(staff)]).toEqual([false, true]);
});

it.each(['single', 'expired'] as const)(
  'passes the seat on when its holder hands over on the %s plan',
  async (plan) => {
    const { owner, staff } = await signUpTeamOnSinglePlan();
    await subscribe(owner, plan);
    await owner.client.patch(`/members/${staff.memberId}`).send({ role: 'owner' }).expect(204);
    await owner.client.delete('/account').expect(204);
    expect(await isReadOnly(staff)).toBe(false);
  },
);
