import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { requestAs } from '../../tests/helpers/teamAccounts';
import { test } from '../support/fixtures';
import { LONG_TITLE } from '../support/longTitle';
import { fillField, pressButton } from '../support/salesSteps';
import { waitForText } from '../support/screenSteps';

test('unreachable server and a discarded change', async ({ openDevice, apiUrl }) => {
  const login = await createShopAccount(apiUrl);
  const device = await openDevice(login);
  const { page } = device;
  await page.route(`${apiUrl}/sync/**`, (route) => route.abort());
  // The device does not learn that the trial ends, so the server rejects the item later.
  await requestAs(apiUrl, login, { method: 'POST', url: '/dev/trial' });
  await device.navigate('/items/new');
  await fillField(page, 'Title', LONG_TITLE);
  await fillField(page, 'Price', '99999.99');
  await pressButton(page, 'Save');
  await waitForText(page, /^Saved as/);
  await device.navigate('/sync');
  await waitForText(page, 'Everything is saved on this device, and Relot keeps trying.');
  await device.capture('unreachable');

  await page.unrouteAll();
  await pressButton(page, 'Sync now');
  await pressButton(page, 'Discard');
  await waitForText(page, 'Discard this change?');
  await device.capture('discard');
});
