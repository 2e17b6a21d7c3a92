import { screen } from '@testing-library/react-native';

import { onTestFinished } from './cleanup';
import { createShopAccount } from './createShopAccount';
import { renderApp, renderAppWithServer } from './renderApp';
import { startServer } from './startServer';

it('opens the requested route for the signed-in member', async () => {
  await renderApp({ url: '/inventory' });

  expect(await screen.findByRole('tab', { name: 'Inventory', selected: true })).toBeOnTheScreen();
});

it('opens the sign-in screen when isSignedIn is false', async () => {
  await renderApp({ isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('completes the first sync against the real server', async () => {
  const server = await startServer();
  onTestFinished(server.stop);

  await renderAppWithServer(server.apiUrl, { login: await createShopAccount(server.apiUrl) });

  expect(await screen.findByRole('tab', { name: 'Dashboard', selected: true })).toBeOnTheScreen();
});
