import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { joinShop, requestAs } from '../../tests/helpers/teamAccounts';
import { expect, test } from '../support/fixtures';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
}

async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('password reset and joining', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@shop.example');
  await pressButton(page, 'Forgot password?');
  await waitForText(page, /send you a code/);
  await device.capture('forgot-password');

  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill('1234 5678');
  await page.getByRole('textbox', { name: 'New password' }).fill(randomUUID());
  await pressButton(page, 'Save and sign in');
  await waitForText(page, /code is wrong/);
  await device.capture('reset-password-refused');

  await page.goto('/');
  await pressButton(page, 'Join with invite code');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Jonas');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@shop.example`);
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID());
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('K7M2P-9XWQ4');
  await pressButton(page, 'Join shop');
  await waitForText(page, /wrong, used or expired/);
  await device.capture('join-refused');

  await pressButton(page, 'Cancel');
  await waitForText(page, 'Stop here?');
  await device.capture('join-leave');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete account');
  await waitForText(page, 'Your account has been deleted.');
  await device.capture('sign-in-account-deleted');
});

test('team', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  const staffDevice = await openDevice(await joinShop(apiUrl, owner));
  await staffDevice.navigate('/settings');
  await pressButton(staffDevice.page, 'Delete my account');
  await waitForText(staffDevice.page, 'Delete your account?');
  await staffDevice.capture('delete-account');
  await closeSheet(staffDevice.page);
  await staffDevice.navigate('/team');
  await waitForText(staffDevice.page, 'Only for owners');
  await staffDevice.capture('team-not-allowed');

  const device = await openDevice(owner);
  const { page } = device;
  await device.navigate('/team');
  await pressButton(page, 'Invite someone');
  await waitForText(page, /For one person/);
  await expect(page.getByRole('button', { name: 'Invite someone' })).toBeEnabled();
  await device.capture('team');

  await pressButton(page, /Signed-in devices/);
  await waitForText(page, 'This device');
  await device.capture('team-devices');
  await pressButton(page, 'Back to Team');

  await pressButton(page, /Jonas Berg/);
  await pressButton(page, 'Remove from team');
  await waitForText(page, 'Remove Jonas Berg?');
  await device.capture('team-remove');

  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await waitForText(staffDevice.page, /no longer on this shop’s team/);
  await staffDevice.capture('sign-in-removed');

  await device.setOffline(true);
  await waitForText(page, 'You’re offline');
  await device.capture('team-offline');
});

test('settings', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  await requestAs(apiUrl, owner, { method: 'POST', url: '/dev/backup' });
  const device = await openDevice(owner);
  const { page } = device;
  await device.navigate('/settings');
  await waitForText(page, 'Appearance');
  await device.capture('settings');

  await pressButton(page, /Backups/);
  await waitForText(page, 'Your shop is backed up');
  await device.capture('backups');

  await page.route('**/config', (route) => route.abort(), { times: 1 });
  await device.navigate('/settings/support');
  await waitForText(page, /Can’t reach Relot/);
  await device.capture('support-failed');
  await pressButton(page, 'Try again');
  await waitForText(page, 'You have priority support');
  await device.capture('support');

  await device.navigate('/settings/password');
  await waitForText(page, 'Current password');
  await device.capture('change-password');

  await device.navigate('/settings/shop');
  await waitForText(page, 'SKU prefix');
  await device.capture('shop-details');
  await pressButton(page, /Time zone/);
  await waitForText(page, 'Africa/Abidjan');
  await device.capture('time-zone');
  await closeSheet(page);

  await device.navigate('/settings/delete-shop');
  await waitForText(page, 'Export your records first');
  await device.capture('delete-shop');
  await pressButton(page, 'Delete shop');
  await pressButton(page, 'Delete in 30 days');
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.capture('delete-shop-scheduled');

  await device.navigate('/more');
  await waitForText(page, 'Free trial · 30 days left');
  await device.capture('more-deletion-scheduled');
});

test('plan', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await device.navigate('/plan');
  await waitForText(page, 'Restore purchase');
  await device.capture('plan');

  await pressButton(page, 'Choose Single store');
  await waitForText(page, 'Switch to Single store?');
  await device.capture('plan-downgrade');
});

test('plan limits', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  await requestAs(apiUrl, owner, { method: 'POST', url: '/dev/trial' });
  const device = await openDevice(owner);
  const { page } = device;
  await device.navigate('/more');
  await waitForText(page, 'Your plan has ended');
  await device.capture('more-expired');

  await device.navigate('/items/new');
  await expect(page.getByRole('heading', { name: 'Your plan has ended' })).toBeVisible();
  await device.capture('blocked-by-plan');

  await device.navigate('/plan');
  await pressButton(page, 'Choose Single store');
  await waitForText(page, /^Your plan$/);
  await device.navigate('/team');
  await pressButton(page, 'Invite someone');
  await waitForText(page, 'Upgrade to add your team');
  await device.capture('upgrade-prompt');

  await page.evaluate(() => window.relot.billing.setPurchaseOutcome('unavailable'));
  await pressButton(page, 'See plans');
  await waitForText(page, /can’t subscribe in the app yet/);
  await device.capture('plan-store-unavailable');
});
