import { screen, waitFor } from '@testing-library/react-native';

import { createItem } from '@/db/mutations/items';

import { onTestFinished } from '../helpers/cleanup';
import { createShopAccount, type Login } from '../helpers/createShopAccount';
import { renderAppWithServer } from '../helpers/renderApp';
import { sellItems } from '../helpers/sellItems';
import { startServer, type TestServer } from '../helpers/startServer';
import { requestAs } from '../helpers/teamAccounts';
import { TestDevice } from '../helpers/TestDevice';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

function endTrial(login: Login) {
  return requestAs(server.apiUrl, login, { method: 'POST', url: '/dev/trial' });
}

it('acceptance 9: an invite on the single plan shows the upgrade prompt and issues no code', async () => {
  const login = await createShopAccount(server.apiUrl);
  const data = { plan: 'single', receipt: 'fake-receipt:single:active' };
  await requestAs(server.apiUrl, login, { method: 'POST', url: '/subscription/verify', data });
  const { user } = await renderAppWithServer(server.apiUrl, { login, url: '/team' });

  await user.press(await screen.findByRole('button', { name: 'Invite someone' }));

  expect(await screen.findByText('Upgrade to add your team')).toBeOnTheScreen();
  expect(await requestAs(server.apiUrl, login, { url: '/invites' })).toEqual({ invites: [] });
});

it('acceptance 12: adding an item is blocked after the trial', async () => {
  const login = await createShopAccount(server.apiUrl);
  await endTrial(login);
  const { user } = await renderAppWithServer(server.apiUrl, { login, url: '/inventory' });

  await user.press(await screen.findByRole('button', { name: 'Add' }));

  expect(await screen.findByRole('heading', { name: 'Your plan has ended' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

it('acceptance 12: the export works after the trial', async () => {
  const login = await createShopAccount(server.apiUrl);
  const device = new TestDevice(server.apiUrl);
  onTestFinished(() => device.dispose());
  await device.logIn(login);
  await device.sync();
  const item = await device.mutate(createItem, { title: 'Denim jacket', priceCents: 4500 });
  await device.mutate(sellItems, [item.id]);
  await device.sync();
  await endTrial(login);
  const { user, adapters } = await renderAppWithServer(server.apiUrl, { login, url: '/export' });

  await user.press(await screen.findByRole('button', { name: 'Export CSV' }));

  await waitFor(() => expect(adapters.sharing.sharedFiles[0]?.text).toContain('Denim jacket'));
});
