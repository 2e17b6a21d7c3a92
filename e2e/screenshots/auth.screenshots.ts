import { randomUUID } from 'node:crypto';

import type { Page, Route } from '@playwright/test';

import { DEMO_LOGINS, seedDemoShop } from '../../dev/demo';
import { createShopAccount, type Login } from '../../tests/helpers/createShopAccount';
import { expect, test } from '../support/fixtures';

async function submitLogin(page: Page, { email, password }: Login) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('sign-in', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await expect(page.getByRole('heading', { name: 'Relot' })).toBeVisible();
  await device.capture('sign-in');

  await submitLogin(page, { email: 'nobody@shop.example', password: 'incorrect password' });
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await device.capture('sign-in-refused', {
    trigger: page.getByRole('button', { name: 'Sign in' }),
  });
});

test('sign-in with Apple', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await page.goto('/sign-in?apple');
  const appleButton = page.getByRole('button', { name: 'Sign in with Apple' });
  await expect(appleButton).toBeVisible();
  await device.capture('sign-in-apple');

  await page.getByRole('button', { name: 'Create shop' }).click();
  await appleButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await device.capture('sign-up-apple-failed');
});

test('sign-up, shop creation and sign-out', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByRole('button', { name: 'Create shop' }).click();
  await device.capture('sign-up-invalid', {
    trigger: page.getByRole('button', { name: 'Continue' }),
  });

  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@shop.example`);
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID());
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Shop name' }).fill('Vintage Nord');
  await device.capture('create-shop');

  await page.getByRole('button', { name: /^Currency/ }).click();
  const currencyOption = page.getByRole('radio', { name: /Swiss Franc/ });
  await expect(currencyOption).toBeVisible();
  await device.capture('currency');
  await currencyOption.click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('textbox', { name: 'First location' }).fill('High Street');
  await page.getByRole('button', { name: 'Create shop' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await device.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await device.capture('more-offline');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign out?' })).toBeVisible();
  await device.capture('sign-out');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Relot' })).toBeVisible();
});

test('first sync', async ({ openDevice, apiUrl }) => {
  const login = await createShopAccount(apiUrl);
  const device = await openDevice();
  const { page } = device;
  const pullRoute = new Promise<Route>((resolve) => void page.route('**/sync/pull*', resolve));
  await submitLogin(page, login);
  await expect(page.getByText('Getting your shop')).toBeVisible();
  await device.capture('first-sync');

  await page.route('**/sync/pull*', (route) => route.abort());
  await (await pullRoute).abort();
  await expect(page.getByText('Can’t get your shop')).toBeVisible();
  await device.capture('first-sync-failed');

  await device.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await device.capture('first-sync-offline');
});

test('device location', async ({ openDevice, apiUrl }) => {
  await seedDemoShop(apiUrl);
  const device = await openDevice();
  const { page } = device;
  await submitLogin(page, DEMO_LOGINS.staff);
  await page.getByRole('radio').first().waitFor({ timeout: 120_000 });
  await device.capture('device-location');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Checkout' }).click();
  await expect(page.getByRole('button', { name: /^Close Checkout/ })).toBeVisible();
});
