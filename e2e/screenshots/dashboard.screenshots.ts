import { expect, test } from '../support/fixtures';
import { LONG_TITLE } from '../support/longTitle';
import { createStockedShop, fillField, pressButton, sellItem } from '../support/salesSteps';
import { waitForText } from '../support/screenSteps';

const DASHBOARD_QUERY_PATTERN = /from "refunds"/;

test('owner', async ({ openDevice }) => {
  const device = await openDevice('owner');
  await waitForText(device.page, '1 sale conflict');
  await device.capture('owner');
});

test('staff', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await waitForText(device.page, 'Latest sales');
  await device.capture('staff');
});

test('new shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  await waitForText(device.page, 'Add your first item');
  await device.capture('first-use');
});

test('loading and error', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  await page.goto('/more');
  await waitForText(page, 'Categories');
  await device.stallQueries(DASHBOARD_QUERY_PATTERN);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await device.capture('loading');

  await device.failQueries(/from "sales"/);
  await waitForText(page, 'This didn’t load');
  await device.capture('load-error');
});

test('largest amount and longest names', async ({ openDevice, apiUrl }) => {
  const stock = [{ title: LONG_TITLE, priceCents: 9_999_999, isConsigned: true }];
  const device = await openDevice(await createStockedShop(apiUrl, stock));
  const { page } = device;
  await device.navigate('/settings/shop');
  await fillField(page, 'Shop name', LONG_TITLE);
  await pressButton(page, 'Save');
  await waitForText(page, 'Shop details saved');
  await sellItem(device, 'VIN-A0001', 'Other');
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await waitForText(page, 'Latest sales');
  await device.capture('large');
  await device.navigate('/more');
  await waitForText(page, /€59,999\.99 due/);
  await device.capture('more-large');
});
