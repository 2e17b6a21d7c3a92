import { act, screen } from '@testing-library/react-native';

import { createItem } from '@/db/mutations/items';

import { renderAppWithServer } from '../helpers/renderApp';
import { sellItems } from '../helpers/sellItems';
import { startServer, type TestServer } from '../helpers/startServer';
import { createDevice } from '../sync/fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

it('acceptance 8: an item sold offline on two devices gives one completed sale and one conflict', async () => {
  const first = createDevice(server.apiUrl);
  const second = createDevice(server.apiUrl);
  const login = await first.createShop();
  const item = await first.mutate(createItem, { title: 'Wristwatch', priceCents: 6000 });
  await first.sync();
  await second.logIn(login);
  await second.sync();
  const { user } = await renderAppWithServer(server.apiUrl, { login, url: '/sales' });
  await screen.findByText('No sales yet');

  for (const device of [first, second]) {
    device.adapters.network.setOnline(false);
    await device.mutate(sellItems, [item.id]);
  }
  await act(async () => {
    for (const device of [first, second]) {
      device.adapters.network.setOnline(true);
      await device.sync();
    }
  });

  await user.press(await screen.findByText('Refund or resolve sale B-000001'));
  expect(await screen.findByRole('button', { name: /First sale/ })).toHaveTextContent(
    /A-000001.*Has the item/,
  );
  expect(screen.getByRole('button', { name: /Second sale/ })).toHaveTextContent(
    /B-000001.*Conflict/,
  );
});
