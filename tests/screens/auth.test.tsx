import { screen, waitFor } from '@testing-library/react-native';

import { runMutation } from '@/db/mutations/context';

import { buildProblem } from '../../dev/memory-server/MemoryServer';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { buildItem, buildLocation } from '../helpers/builders';
import { renderApp, type RenderedApp } from '../helpers/renderApp';
import { openSeededDatabase } from '../helpers/seedDevice';
import { sellItem } from '../sync/fixtures';

async function signIn({ user }: RenderedApp) {
  await user.paste(await screen.findByLabelText('Email'), 'maya@shop.example');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function queueChangeOffline(adapters: FakeAdapters) {
  adapters.network.setOnline(false);
  const database = await openSeededDatabase(adapters, {});
  await runMutation(database, adapters, (context) =>
    context.createRow('category', { id: context.createId(), name: 'Coats' }),
  );
  await database.close();
}

async function confirmSignOut({ user }: RenderedApp) {
  await user.press(await screen.findByRole('button', { name: /^Sign out/ }));
  await screen.findByText('Sign out?');
  await user.press(screen.getByLabelText('Sign out'));
}

describe('signing in', () => {
  it('opens the dashboard after the first sync', async () => {
    await signIn(await renderApp({ isSignedIn: false }));

    expect(await screen.findByRole('tab', { name: 'Dashboard', selected: true })).toBeOnTheScreen();
  });

  it('keeps the typed email when the credentials are refused', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.server.intercept = () => buildProblem(401, 'invalid_credentials');

    await signIn(app);
    await screen.findByText(/email and password don’t match/);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@shop.example');
  });

  it('offers a retry when the first sync fails', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.server.intercept = ({ path }) =>
      path === '/sync/pull' ? buildProblem(500, 'internal_error') : undefined;

    await signIn(app);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('points to the storage when the first sync fails on the device', async () => {
    const app = await renderApp({ isSignedIn: false });
    await screen.findByLabelText('Email');
    app.adapters.keyValueStorage.getItem = () => Promise.reject(new Error('disk I/O error'));

    await signIn(app);

    expect(await screen.findByText(/Check that there is free storage/)).toBeOnTheScreen();
  });

  it('asks for the location before opening a shop that has several', async () => {
    const app = await renderApp({
      isSignedIn: false,
      rows: { locations: [buildLocation({ name: 'Harbour' })] },
    });

    await signIn(app);
    await app.user.press(await screen.findByRole('radio', { name: /Harbour/ }));
    await app.user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });
});

describe('Apple sign-in', () => {
  it('sends the token, nonce and name', async () => {
    const { user, server } = await renderApp({
      isSignedIn: false,
      prepare: ({ appleSignIn }) => {
        appleSignIn.isSupported = true;
        appleSignIn.credential = { identityToken: 'token', nonce: 'nonce', fullName: 'Maya' };
      },
    });
    const body = { accessToken: 'a', refreshToken: 'r', user: { id: 'u' }, member: null };
    server.intercept = () => ({ status: 200, body });

    await user.press(await screen.findByRole('button', { name: 'Sign in with Apple' }));
    await screen.findByLabelText('Shop name');

    expect(server.requests).toMatchObject([
      {
        path: '/auth/apple',
        body: { identityToken: 'token', nonce: 'nonce', displayName: 'Maya' },
      },
    ]);
  });

  it('is not offered on a device without it', async () => {
    await renderApp({ isSignedIn: false });
    await screen.findByRole('button', { name: 'Sign in' });

    expect(screen.queryByText('Sign in with Apple')).not.toBeOnTheScreen();
  });
});

describe('leaving an edited form', () => {
  async function editAndGoBack() {
    const app = await renderApp({ isSignedIn: false });
    await app.user.press(await screen.findByRole('button', { name: 'Create shop' }));
    await app.user.paste(await screen.findByLabelText('Your name'), 'Maya');
    await app.user.press(screen.getByRole('button', { name: 'Back to Sign in' }));
    return app;
  }

  it('keeps the text when editing continues', async () => {
    const { user } = await editAndGoBack();

    await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya');
  });

  it('goes back when the changes are discarded', async () => {
    const { user } = await editAndGoBack();

    await user.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByRole('button', { name: 'Create shop' })).toBeOnTheScreen();
  });
});

describe('the sync banner', () => {
  it('counts the unsynced changes while offline', async () => {
    await renderApp({ prepare: queueChangeOffline });

    expect(await screen.findByText('Offline · 1 unsynced change')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('returns to sign-in when everything is synced', async () => {
    await confirmSignOut(await renderApp({ url: '/settings' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('warns with the count of unsynced changes', async () => {
    await confirmSignOut(await renderApp({ url: '/settings', prepare: queueChangeOffline }));

    expect(await screen.findByText('1 change isn’t synced')).toBeOnTheScreen();
  });

  it('keeps unsynced changes for the next sign-in', async () => {
    const app = await renderApp({ url: '/settings', prepare: queueChangeOffline });
    await confirmSignOut(app);
    await app.user.press(await screen.findByRole('button', { name: 'Sign out anyway' }));
    await screen.findByRole('button', { name: 'Sign in' });

    app.adapters.network.setOnline(true);
    await signIn(app);

    await waitFor(() =>
      expect(app.server.shop.getRows('categories')).toMatchObject([{ name: 'Coats' }]),
    );
  });
});

describe('a removed member with a refused sale', () => {
  async function removeMemberWithRefusedSale() {
    const item = buildItem({ title: 'Wool coat' });
    const app = await renderApp({
      rows: { items: [item] },
      async prepare(adapters) {
        adapters.network.setOnline(false);
        const database = await openSeededDatabase(adapters, {});
        await runMutation(database, adapters, (context) => sellItem(context, item.id));
        await database.close();
      },
    });
    app.server.shop.decideOutcome = () => ({ outcome: 'rejected', code: 'member_removed' });
    app.server.intercept = ({ path }) =>
      path === '/sync/push' ? undefined : buildProblem(403, 'member_removed');
    app.adapters.network.setOnline(true);
    await screen.findByText('1 payment didn’t reach the shop');
    return app;
  }

  it('shares the payment list', async () => {
    const { user, adapters } = await removeMemberWithRefusedSale();

    await user.press(screen.getByText('Send the list'));

    await waitFor(() =>
      expect(adapters.sharing.sharedTexts).toEqual([
        expect.stringMatching(/Sale · A-000001 .* €25.00/),
      ]),
    );
  });

  it('deletes the payment list after a confirmation', async () => {
    const { user } = await removeMemberWithRefusedSale();

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(screen.queryByText('Send the list')).not.toBeOnTheScreen());
  });
});
