import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildItem } from '../helpers/builders';
import { onTestFinished } from '../helpers/cleanup';
import { createShopAccount } from '../helpers/createShopAccount';
import { renderApp, renderAppWithServer } from '../helpers/renderApp';
import { startServer, type TestServer } from '../helpers/startServer';
import { TestDevice } from '../helpers/TestDevice';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

it('acceptance 6: 50.00 in cash for 42.50 shows 7.50 change, and the sale is in the history', async () => {
  const items = [
    buildItem({ title: 'Midi dress', sku: 'VIN-A0001', priceCents: 3250 }),
    buildItem({ title: 'Silk scarf', sku: 'VIN-A0002', priceCents: 1000 }),
  ];
  const app = await renderApp({ url: '/checkout', rows: { items } });
  await app.scanCodes('VIN-A0001', 'VIN-A0002');
  await app.pressButton('Charge €42.50');
  await app.chooseOption('€50');
  expect(screen.getByText('€7.50')).toBeOnTheScreen();

  await app.pressButton('Confirm cash payment');
  await screen.findByText('Give change');
  expect(screen.getByText('€7.50')).toBeOnTheScreen();

  await app.pressButton('New sale');
  await app.pressButton('Close Checkout');
  await app.pressControl('tab', 'Sales');
  expect(await screen.findByRole('button', { name: /Midi dress/ })).toHaveTextContent(/€42\.50/);
});

it('acceptance 7: an item and a cash sale made offline reach a second device', async () => {
  const login = await createShopAccount(server.apiUrl);
  const app = await renderAppWithServer(server.apiUrl, { login });
  await screen.findByRole('tab', { name: 'Checkout' });
  act(() => app.adapters.network.setOnline(false));

  await app.pressButton(/Add your first item/);
  await app.user.type(await screen.findByLabelText('Title'), 'Table radio');
  await app.user.type(screen.getByLabelText('Price'), '45');
  await app.pressButton('Save');
  await app.pressButton('Add to cart');
  act(() => router.dismissTo('/'));
  await app.pressControl('tab', 'Checkout');
  await app.pressButton('Charge €45.00');
  await app.pressButton('Confirm cash payment');
  await app.pressButton('New sale');
  await app.pressButton('Close Checkout');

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
