import { randomUUID } from 'node:crypto';

import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { joinShop } from '../../tests/helpers/teamAccounts';
import { test } from '../support/fixtures';
import { fillField } from '../support/salesSteps';
import { closeSheet, pressLastButton, waitForText } from '../support/screenSteps';

test('password reset and joining', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@shop.example');
  await pressLastButton(page, 'Forgot password?');
  await waitForText(page, /send you a code/);
  await device.capture('forgot-password');

  await pressLastButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill('1234 5678');
  await page.getByRole('textbox', { name: 'New password' }).fill(randomUUID());
  await pressLastButton(page, 'Save and sign in');
  await waitForText(page, /code is wrong/);
  await device.capture('reset-password-refused', {
    trigger: page.getByRole('button', { name: 'Save and sign in' }),
  });

  await page.goto('/');
  await pressLastButton(page, 'Join with invite code');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Jonas');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@shop.example`);
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID());
  await pressLastButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('K7M2P-9XWQ4');
  await pressLastButton(page, 'Join shop');
  await waitForText(page, /wrong, used or expired/);
  await device.capture('join-refused', {
    trigger: page.getByRole('button', { name: 'Join shop' }),
  });

  await pressLastButton(page, 'Cancel');
  await waitForText(page, 'Stop here?');
  await device.capture('join-leave');

  await pressLastButton(page, 'Delete my account');
  await pressLastButton(page, 'Delete account');
  await waitForText(page, 'Your account has been deleted.');
  await device.capture('sign-in-account-deleted');
});

test('owner account', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  await device.navigate('/settings');
  await pressLastButton(page, 'Delete my account');
  await waitForText(page, 'You’re the only owner');
  await device.capture('delete-account-only-owner');
  await closeSheet(page);

  await pressLastButton(page, 'Change password');
  await waitForText(page, 'Current password');
  await device.capture('change-password');

  await device.setOffline(true);
  await fillField(page, 'Current password', randomUUID());
  await fillField(page, 'New password', randomUUID());
  await device.capture('change-password-offline', {
    trigger: page.getByRole('button', { name: 'Save' }),
  });
});

test('staff account with an unsynced change', async ({ openDevice, apiUrl }) => {
  const device = await openDevice(await joinShop(apiUrl, await createShopAccount(apiUrl)));
  const { page } = device;
  await device.setOffline(true);
  await device.navigate('/items/new');
  await fillField(page, 'Title', 'Linen dress');
  await fillField(page, 'Price', '45');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await waitForText(page, /^Saved as/);

  await device.navigate('/settings');
  await pressLastButton(page, 'Delete my account');
  await waitForText(page, 'Delete your account?');
  await device.capture('delete-account');
  await closeSheet(page);

  await pressLastButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await waitForText(page, 'Sign out anyway');
  await device.capture('sign-out-unsynced');
});
