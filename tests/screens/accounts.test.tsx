import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { getDatabaseName } from '@/session/memberDatabase';

import { createShopAccount, type Login } from '../helpers/createShopAccount';
import { renderAppWithServer, type RenderedApp } from '../helpers/renderApp';
import { startServer, type TestServer } from '../helpers/startServer';
import { createInviteCode, joinShop, requestAs } from '../helpers/teamAccounts';

let server: TestServer;
let owner: Login;

beforeAll(async () => {
  server = await startServer();
});

beforeEach(async () => {
  owner = await createShopAccount(server.apiUrl);
});

afterAll(() => server.stop());

function openApp(login: Login | undefined, url = '/') {
  return renderAppWithServer(server.apiUrl, { login, url });
}

function requestAsOwner<Body>(method: string, url: string) {
  return requestAs<Body>(server.apiUrl, owner, { method, url });
}

async function listMembers() {
  return (await requestAsOwner<{ members: Schemas['TeamMember'][] }>('GET', '/members')).members;
}

async function getStaffId() {
  return (await listMembers()).find(({ role }) => role === 'staff')!.id;
}

async function pressButtons({ user }: RenderedApp, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await user.press((await screen.findAllByRole('button', { name })).at(-1)!);
  }
}

async function readMail(recipient: string) {
  const fileNames = await readdir(server.mailDirectory);
  const messages = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(server.mailDirectory, fileName), 'utf8')),
  );
  return messages.find((message) => message.startsWith(`To: ${recipient}`)) ?? '';
}

describe('passwords', () => {
  it('signs in with the emailed code and a new password', async () => {
    const app = await openApp(undefined);
    await app.fillFields({ Email: owner.email });
    await pressButtons(app, 'Forgot password?', 'Send code');
    await screen.findByText('Check your email');
    const [code] = /^\d{8}$/m.exec(await readMail(owner.email))!;

    await app.fillFields({ Code: code, 'New password': 'correct horse' });
    await pressButtons(app, 'Save and sign in');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    const app = await openApp(owner, '/settings/password');

    await app.fillFields({ 'Current password': owner.password, 'New password': 'correct horse' });
    await pressButtons(app, 'Save');
    await screen.findByText('Password changed');

    owner = { ...owner, password: 'correct horse' };
    expect(await listMembers()).toHaveLength(1);
  });

  it('says when the current password is incorrect', async () => {
    const app = await openApp(owner, '/settings/password');

    await app.fillFields({ 'Current password': 'incorrect', 'New password': 'correct horse' });
    await pressButtons(app, 'Save');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});

describe('the team', () => {
  it('joins a shop with an invite code', async () => {
    const code = await createInviteCode(server.apiUrl, owner);
    const app = await openApp(undefined);

    await pressButtons(app, 'Join with invite code');
    await app.fillFields({
      'Your name': 'Ida',
      Email: 'ida@example.com',
      Password: 'correct horse',
    });
    await pressButtons(app, 'Continue');
    await app.fillFields({ 'Invite code': code.toLowerCase() });
    await pressButtons(app, 'Join shop');

    expect(await screen.findByRole('heading', { name: 'Second Story' })).toBeOnTheScreen();
  });

  it('copies a new invite code', async () => {
    const app = await openApp(owner, '/team');

    await pressButtons(app, 'Invite someone', 'Copy');

    expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/^\w{5}-\w{5}$/),
    );
  });

  it('shares an invite code with the shop’s name', async () => {
    const code = await createInviteCode(server.apiUrl, owner);
    const app = await openApp(owner, '/team');

    await pressButtons(app, 'Share');

    expect(app.adapters.sharing.sharedTexts[0]).toMatch(
      new RegExp(`Second Story.*${code.slice(0, 5)}-${code.slice(5)}`),
    );
  });

  it('revokes an invite code', async () => {
    await createInviteCode(server.apiUrl, owner);
    const app = await openApp(owner, '/team');

    await pressButtons(app, /^Revoke /, 'Revoke');
    await screen.findByText('Code revoked');

    expect(await requestAsOwner('GET', '/invites')).toEqual({ invites: [] });
  });

  it('makes a staff member an owner', async () => {
    await joinShop(server.apiUrl, owner);
    const app = await openApp(owner, '/team');

    await pressButtons(app, /Jonas Berg/, 'Make owner');
    await screen.findByText('Make Jonas Berg an owner?');
    await pressButtons(app, 'Make owner');
    await screen.findByText('Role changed');

    expect(await listMembers()).toMatchObject([{ role: 'owner' }, { role: 'owner' }]);
  });

  it('removes a member', async () => {
    await joinShop(server.apiUrl, owner);
    const app = await openApp(owner, '/team');

    await pressButtons(app, /Jonas Berg/, 'Remove from team', 'Remove');
    await screen.findByText('Jonas Berg was removed');

    expect(await listMembers()).toMatchObject([{ displayName: 'Nora Lang' }]);
  });

  it('signs out another device', async () => {
    const app = await openApp(owner, '/team/devices');

    await pressButtons(app, 'Sign out New device of Nora Lang', 'Sign out');
    await screen.findByText('Device signed out');

    expect(screen.queryByText('New device')).not.toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  it('tells a removed member why the app signed out', async () => {
    await openApp(await joinShop(server.apiUrl, owner));
    await screen.findByRole('tab', { name: 'Dashboard' });

    await requestAsOwner('DELETE', `/members/${await getStaffId()}`);

    expect(await screen.findByText(/no longer on this shop’s team/)).toBeOnTheScreen();
  });

  it('asks for a new sign-in after a password change on another device', async () => {
    await openApp(owner);
    await screen.findByRole('tab', { name: 'Dashboard' });

    const data = { currentPassword: owner.password, newPassword: 'correct horse' };
    await requestAs(server.apiUrl, owner, { method: 'POST', url: '/auth/password/change', data });

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });

  it('locks a device that an owner signs out', async () => {
    await openApp(await joinShop(server.apiUrl, owner));
    await screen.findByRole('tab', { name: 'Dashboard' });
    const { devices } = await requestAsOwner<{ devices: Schemas['SignedInDevice'][] }>(
      'GET',
      '/devices',
    );
    const lostDevice = devices.find(({ registerCode }) => registerCode !== null)!;

    await requestAsOwner('DELETE', `/sessions/${lostDevice.sessionId}`);
    await screen.findByText(/Please sign in again/);
    act(() => router.navigate('/inventory'));

    expect(screen.queryByRole('tab', { name: 'Inventory' })).not.toBeOnTheScreen();
  });

  it('erases the device’s copy of a deleted shop', async () => {
    const [member] = await listMembers();
    const { adapters } = await openApp(owner);
    await screen.findByRole('tab', { name: 'Dashboard' });

    await requestAsOwner('POST', '/dev/purge-shop');
    await screen.findByText(/This shop has been deleted/);

    expect(adapters.databases.hasDatabase(getDatabaseName(member!.id))).toBe(false);
  });

  it('erases the shop from the device of a member who deletes their account', async () => {
    const staff = await joinShop(server.apiUrl, owner);
    const staffId = await getStaffId();
    const app = await openApp(staff, '/settings');

    await pressButtons(app, 'Delete my account', 'Delete account');
    await screen.findByText('Your account has been deleted.');

    expect(app.adapters.databases.hasDatabase(getDatabaseName(staffId))).toBe(false);
  });
});

describe('the plan', () => {
  it('allows items again after a purchase', async () => {
    await requestAsOwner('POST', '/dev/trial');
    const app = await openApp(owner, '/items/new');

    await pressButtons(app, 'See plans', 'Choose Network');
    await screen.findByText('You’re on the Network plan');
    await pressButtons(app, 'Back');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });

  it('pushes a rejected item after a purchase', async () => {
    const app = await openApp(owner, '/items/new');
    await app.fillFields({ Title: 'Denim jacket', Price: '45' });
    act(() => app.adapters.network.setOnline(false));
    await pressButtons(app, 'Save');
    const data = { endsAt: '2020-01-01T00:00:00.000Z' };
    await requestAs(server.apiUrl, owner, { method: 'POST', url: '/dev/trial', data });
    act(() => app.adapters.network.setOnline(true));
    await screen.findByText('1 change wasn’t accepted', { includeHiddenElements: true });

    act(() => router.push('/plan'));
    await pressButtons(app, 'Choose Network');
    await screen.findByText('You’re on the Network plan');

    expect(await requestAsOwner('GET', '/sync/pull')).toMatchObject({
      rows: { items: [{ title: 'Denim jacket' }] },
    });
  });

  it('restores the store account’s subscription', async () => {
    const app = await renderAppWithServer(server.apiUrl, {
      login: owner,
      url: '/plan',
      prepare: ({ billing }) => billing.purchase('single'),
    });

    await pressButtons(app, 'Restore purchase');

    expect(await screen.findByText('Your plan')).toBeOnTheScreen();
  });

  it('ends when the store reports the expiry', async () => {
    const app = await openApp(owner, '/plan');
    await pressButtons(app, 'Choose Network');
    await screen.findByText('Your plan');

    app.adapters.billing.expireSubscription();

    expect(await screen.findAllByText('Your plan has ended')).not.toHaveLength(0);
  });
});

describe('shop deletion', () => {
  it('confirms the request by email', async () => {
    const app = await openApp(owner, '/settings/delete-shop');

    await pressButtons(app, 'Delete shop', 'Delete in 30 days');
    await screen.findByRole('button', { name: 'Cancel deletion' });

    expect(await readMail(owner.email)).toContain('Second Story will be deleted on');
  });

  it('is cancelled from the notice', async () => {
    await requestAsOwner('POST', '/shop/deletion');
    const app = await openApp(owner, '/more');

    await pressButtons(app, 'Cancel deletion');

    await waitFor(() => expect(screen.queryByText(/will be deleted on/)).not.toBeOnTheScreen());
  });
});
