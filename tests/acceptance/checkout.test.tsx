import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildItem } from '../helpers/builders';
import { onTestFinished } from '../helpers/cleanup';
import { createShopAccount } from '../helpers/createShopAccount';
import { renderApp, renderAppWithServer, type RenderedApp } from '../helpers/renderApp';
import { startServer, type TestServer } from '../helpers/startServer';
import { TestDevice } from '../helpers/TestDevice';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

async function press({ user }: RenderedApp, name: string | RegExp, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

async function scanCodes({ adapters }: RenderedApp, ...codes: string[]) {
  await screen.findByTestId('camera');
  for (const code of codes) act(() => adapters.scanner.scanCode(code));
}

it('acceptance 6: 50.00 in cash for 42.50 shows 7.50 change, and the sale is in the history', async () => {
  const items = [
    buildItem({ title: 'Midi dress', sku: 'VIN-A0001', priceCents: 3250 }),
    buildItem({ title: 'Silk scarf', sku: 'VIN-A0002', priceCents: 1000 }),
  ];
  const app = await renderApp({ url: '/checkout', rows: { items } });
  await scanCodes(app, 'VIN-A0001', 'VIN-A0002');
  await press(app, 'Charge €42.50');
  await press(app, '€50', 'radio');
  expect(screen.getByText('€7.50')).toBeOnTheScreen();

  await press(app, 'Confirm cash payment');
  await screen.findByText('Give change');
  expect(screen.getByText('€7.50')).toBeOnTheScreen();

  await press(app, 'New sale');
  await press(app, 'Close Checkout');
  await press(app, 'Sales', 'tab');
  expect(await screen.findByRole('button', { name: /Midi dress/ })).toHaveTextContent(/€42\.50/);
});

it('acceptance 7: an item and a cash sale made offline reach a second device', async () => {
  const login = await createShopAccount(server.apiUrl);
  const app = await renderAppWithServer(server.apiUrl, { login });
  await screen.findByRole('tab', { name: 'Checkout' });
  act(() => app.adapters.network.setOnline(false));

  await press(app, /Add your first item/);
  await app.user.type(await screen.findByLabelText('Title'), 'Table radio');
  await app.user.type(screen.getByLabelText('Price'), '45');
  await press(app, 'Save');
  await press(app, 'Add to cart');
  act(() => router.dismissTo('/'));
  await press(app, 'Checkout', 'tab');
  await press(app, 'Charge €45.00');
  await press(app, 'Confirm cash payment');
  await press(app, 'New sale');
  await press(app, 'Close Checkout');

  expect(await screen.findByRole('button', { name: 'Table radio' })).toHaveTextContent(/Cash/);
  expect(await screen.findByText('Offline · 2 unsynced changes')).toBeOnTheScreen();
  act(() => router.navigate('/inventory?status=sold'));
  expect(await screen.findByRole('button', { name: 'Table radio' })).toHaveTextContent(/Sold/);

  act(() => app.adapters.network.setOnline(true));
  await waitFor(() => expect(screen.queryByText(/unsynced/)).not.toBeOnTheScreen());

  const secondDevice = new TestDevice(server.apiUrl);
  onTestFinished(() => secondDevice.dispose());
  await secondDevice.logIn(login);
  await waitFor(async () => {
    await secondDevice.sync();
    expect(await secondDevice.listRows('sales')).toMatchObject([
      { totalCents: 4500, method: 'cash' },
    ]);
  });
  expect(await secondDevice.listRows('items')).toMatchObject([
    { title: 'Table radio', status: 'sold' },
  ]);
});
