import { describe, expect, it } from 'vitest';
import {
  sendLogin,
  SHOP_INPUT,
  signUpOwner,
  signUpStaff,
  signUpUser,
  subscribe,
  type TestMember,
} from '../../../tests/helpers/accounts.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { DAY_MS } from '../../time.js';

const server = setUpTestServer();

async function signUpOwnerWithInvite() {
  const owner = await signUpOwner(server);
  return { owner, invite: (await owner.client.post('/invites').expect(201)).body };
}

async function joinAsNewUser(code: string) {
  const user = await signUpUser(server);
  return user.client.post('/invites/accept').send({ code });
}

async function signUpTeam() {
  const owner = await signUpOwner(server);
  return { owner, staff: await signUpStaff(server, owner) };
}

const sendRole = (caller: TestMember, member: TestMember, role: string) =>
  caller.client.patch(`/members/${member.memberId}`).send({ role });
const sendRemoval = (caller: TestMember, member: TestMember) =>
  caller.client.delete(`/members/${member.memberId}`);

describe('invites', () => {
  it('makes the invited user staff', async () => {
    const { owner, invite } = await signUpOwnerWithInvite();
    const { body } = await joinAsNewUser(invite.code);
    expect(body).toMatchObject({ shop: { id: owner.shopId }, member: { role: 'staff' } });
  });

  it('ignores case, spaces and dashes in a code', async () => {
    const { code } = (await signUpOwnerWithInvite()).invite;
    const typedCode = ` ${code.slice(0, 5)} – ${code.slice(5)}\n`.toLowerCase();
    expect(await getOutcome(joinAsNewUser(typedCode))).toBe('200');
  });

  it('admits one of two users who race for a code', async () => {
    const { code } = (await signUpOwnerWithInvite()).invite;
    const outcomes = await Promise.all([code, code].map((c) => getOutcome(joinAsNewUser(c))));
    expect(outcomes.sort()).toEqual(['200', '422 invalid_invite_code']);
  });

  it('expires a code after 7 days', async () => {
    const { invite } = await signUpOwnerWithInvite();
    server.clock.advance(7 * DAY_MS);
    expect(await getOutcome(joinAsNewUser(invite.code))).toBe('422 invalid_invite_code');
  });

  it('refuses a revoked code', async () => {
    const { owner, invite } = await signUpOwnerWithInvite();
    await owner.client.delete(`/invites/${invite.id}`).expect(204);
    expect(await getOutcome(joinAsNewUser(invite.code))).toBe('422 invalid_invite_code');
  });

  it('lists only the unused invites', async () => {
    const { owner, invite } = await signUpOwnerWithInvite();
    await signUpStaff(server, owner);
    expect((await owner.client.get('/invites')).body.invites).toEqual([invite]);
  });

  it('issues no code on the single plan', async () => {
    const owner = await signUpOwner(server);
    await subscribe(owner, 'single');
    expect(await getOutcome(owner.client.post('/invites'))).toBe('403 plan_limit');
    expect((await owner.client.get('/invites')).body.invites).toEqual([]);
  });

  it('refuses an earlier code while the shop is on the single plan', async () => {
    const { owner, invite } = await signUpOwnerWithInvite();
    await subscribe(owner, 'single');
    expect(await getOutcome(joinAsNewUser(invite.code))).toBe('403 plan_limit');
    await subscribe(owner, 'network');
    expect(await getOutcome(joinAsNewUser(invite.code))).toBe('200');
  });

  it('revokes the codes of an owner who is removed', async () => {
    const { owner, staff } = await signUpTeam();
    const { body: invite } = await owner.client.post('/invites');
    await sendRole(owner, staff, 'owner').expect(204);
    await sendRemoval(staff, owner).expect(204);
    expect(await getOutcome(joinAsNewUser(invite.code))).toBe('422 invalid_invite_code');
  });
});

describe('roles', () => {
  it('applies a demotion to a token issued before it', async () => {
    const { owner, staff } = await signUpTeam();
    await sendRole(owner, staff, 'owner').expect(204);
    await sendRole(staff, owner, 'staff').expect(204);
    expect(await getOutcome(owner.client.get('/members'))).toBe('403 role_forbidden');
  });

  it('refuses to demote the only owner', async () => {
    const { owner } = await signUpTeam();
    expect(await getOutcome(sendRole(owner, owner, 'staff'))).toBe('409 last_owner');
  });

  it('keeps an owner when two owners step down at once', async () => {
    const { owner, staff } = await signUpTeam();
    await sendRole(owner, staff, 'owner').expect(204);
    const outcomes = await Promise.all(
      [owner, staff].map((member) => getOutcome(sendRole(member, member, 'staff'))),
    );
    expect(outcomes.sort()).toEqual(['204', '409 last_owner']);
  });
});

describe('removal', () => {
  async function signUpRemovedStaff() {
    const { owner, staff } = await signUpTeam();
    await sendRemoval(owner, staff).expect(204);
    return { owner, staff };
  }

  it('refuses to remove the only owner', async () => {
    const { owner } = await signUpTeam();
    expect(await getOutcome(sendRemoval(owner, owner))).toBe('409 last_owner');
  });

  it('drops the member from the team list', async () => {
    const { owner } = await signUpRemovedStaff();
    const { body } = await owner.client.get('/members');
    expect(body.members).toMatchObject([{ id: owner.memberId, email: owner.email }]);
  });

  it('refreshes tokens for 7 days, so that remaining sales can be pushed', async () => {
    const { staff } = await signUpRemovedStaff();
    server.clock.advance(6 * DAY_MS);
    expect((await staff.sendRefresh()).body.member.active).toBe(false);
    server.clock.advance(DAY_MS);
    expect(await getOutcome(staff.sendRefresh())).toBe('403 member_removed');
  });

  it('lets the user start another shop after a new login', async () => {
    const { staff } = await signUpRemovedStaff();
    const { body } = await sendLogin(server, staff.email);
    const request = server.createClient(body.accessToken).post('/shops').send(SHOP_INPUT);
    expect(await getOutcome(request)).toBe('201');
  });
});
