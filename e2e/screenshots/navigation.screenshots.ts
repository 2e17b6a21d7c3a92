import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { expect, test } from '../support/fixtures';

test('more', async ({ openDevice }) => {
  const device = await openDevice('owner');
  await device.navigate('/more');
  await expect(device.page.getByRole('button', { name: /^Payouts.* due/ })).toBeVisible();
  await expect(device.page.getByRole('button', { name: /^Containers\s*\d/ })).toBeVisible();
  await device.capture('more');
  await device.capture('more-end', {
    scrollTo: device.page.getByRole('button', { name: 'Settings' }),
  });
});

test('shared states', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  await device.stallQueries(/consignors/);
  await device.navigate('/consignors');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCSS('opacity', '1');
  await device.capture('loading');
  await device.restoreQueries();

  await page.goto('/unknown-route');
  await expect(page.getByText('Page not found')).toBeVisible();
  await device.capture('not-found');

  await page.getByRole('button', { name: 'Go to start' }).click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('failed start', async ({ openDevice, apiUrl }) => {
  const { email, password } = await createShopAccount(apiUrl);
  const device = await openDevice({ email, password });
  const { page } = device;
  await device.navigate('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await device.failQueries(/user_version/);
  await page.getByRole('button', { name: 'Sign in' }).click();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await device.capture('session-error');

  await device.failQueries(/^select .* from "locations"/);
  await retryButton.click();
  await expect(page.getByText('Everything you saved is still on this device.')).toBeVisible();
  await device.capture('crash');

  await device.restoreQueries();
  await retryButton.click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('missing API address', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.addInitScript(() => (globalThis.relotApiUrl = ''));
  await device.page.reload();
  await expect(device.page.getByRole('alert')).toContainText('EXPO_PUBLIC_API_URL');
  await device.capture('missing-api-address');
});
