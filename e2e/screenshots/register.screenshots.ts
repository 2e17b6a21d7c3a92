import { captureQueryStates } from '../support/captureQueryStates';
import { createReadOnlyOwner } from '../support/createReadOnlyOwner';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { LONG_TITLE } from '../support/longTitle';
import { createStockedShop, openDay, sellItem, submitSheet } from '../support/salesSteps';

test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, capture } = getControls(device);
  await device.navigate('/register');
  await capture('closed', 'Adds up');
  await page
    .getByRole('button', { name: /sales €/ })
    .nth(1)
    .click();
  await capture('closing', 'Share PDF');
});

test('new shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page, press, capture, captureErrors } = getControls(device);
  await captureQueryStates(device, 'history', '/register');
  await capture('first-use', /^Each day that you close/);
  await press('Open the day');
  await captureErrors('open-day-error', 'Open day', /^Enter the cash in the drawer/);
  await submitSheet(page, 'Close');
  await device.navigate('/register/close');
  await capture('close-not-open', /already been closed/);
  await device.navigate('/register/unknown');
  await capture('closing-deleted', 'No longer here');
});

test('a day with a late sale', async ({ openDevice, apiUrl }) => {
  const login = await createStockedShop(apiUrl, [
    { title: LONG_TITLE, priceCents: 9_999_999 },
    { title: 'Stoneware teapot', priceCents: 1800 },
  ]);
  const first = await openDevice(login);
  const second = await openDevice(login);
  const { page, press, fill, capture, captureFrom } = getControls(first);
  await openDay(first, '150');
  await press('Cash out');
  await fill('Amount', '12.50');
  await fill('Reason', 'Window cleaner');
  await first.capture('cash-out');
  await submitSheet(page, 'Save');
  await press(/^Back/);
  await sellItem(first, 'VIN-A0001');
  await second.setOffline(true);
  await sellItem(second, 'VIN-A0002');

  await first.navigate('/register');
  await capture('open', 'Window cleaner');
  await press('Close the day');
  await fill('Counted cash', '155.50');
  await first.capture('close');
  await first.setOffline(true);
  await captureFrom('close-offline', 'This device is offline');
  await first.setOffline(false);
  await press('Close day');
  await expect(page.getByText('Share PDF')).toBeVisible();
  await second.setOffline(false);
  await capture('closing-late', /came in after this close/);
  await press(/^Back/);
  await capture('history-late', '1 late');
});

test('a day opened after its first sale', async ({ apiUrl, openDevice }) => {
  const login = await createStockedShop(apiUrl, [{ title: 'Table radio', priceCents: 4500 }]);
  const device = await openDevice(login);
  const { press, capture } = getControls(device);
  await sellItem(device, 'VIN-A0001');
  await device.navigate('/register');
  await press('Open the day');
  await capture('open-day-with-sales', 'Include today’s 1 sale');
});

test('read-only owner', async ({ apiUrl, openDevice }) => {
  const login = await createStockedShop(apiUrl, []);
  const device = await openDevice(await createReadOnlyOwner(apiUrl, login));
  const { press, capture } = getControls(device);
  await device.navigate('/register');
  await press('Open the day');
  await capture('blocked-by-plan', 'You can only view');
});
