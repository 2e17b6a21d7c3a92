import { subDays } from 'date-fns';

import type { Schemas } from '@/api/types';

import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { requestAs } from '../../tests/helpers/teamAccounts';
import { expect, test } from '../support/fixtures';
import { fillField } from '../support/salesSteps';
import { closeSheet, pressLastButton, waitForText } from '../support/screenSteps';

test('settings', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  await requestAs(apiUrl, owner, { method: 'POST', url: '/dev/backup' });
  const device = await openDevice(owner);
  const { page } = device;
  await device.navigate('/settings');
  await waitForText(page, 'Appearance');
  await device.capture('menu');
  await device.capture('menu-end', { scrollTo: page.getByRole('button', { name: 'Delete shop' }) });

  for (const [name, rowName] of [
    ['location', /^Location/],
    ['language', /^Language/],
    ['appearance', /^Appearance/],
  ] as const) {
    await pressLastButton(page, rowName);
    await expect(page.getByRole('radio').first()).toBeVisible();
    await device.capture(name);
    await closeSheet(page);
  }

  await pressLastButton(page, /Backups/);
  await waitForText(page, 'Your shop is backed up');
  await device.capture('backups');

  await page.route('**/config', (route) => route.abort(), { times: 1 });
  await device.navigate('/settings/support');
  await waitForText(page, /Can’t reach Relot/);
  await device.capture('support-failed');
  await pressLastButton(page, 'Try again');
  await waitForText(page, 'You have priority support');
  await device.capture('support');

  await device.navigate('/settings/shop');
  await waitForText(page, 'SKU prefix');
  await device.capture('shop-details');
  await pressLastButton(page, /Time zone/);
  await waitForText(page, 'Africa/Abidjan');
  await device.capture('time-zone');
  await closeSheet(page);

  await device.navigate('/settings/delete-shop');
  await waitForText(page, 'Export your records first');
  await device.capture('delete-shop');
  await pressLastButton(page, 'Delete shop');
  await pressLastButton(page, 'Delete in 30 days');
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.capture('delete-shop-scheduled');

  await device.navigate('/more');
  await waitForText(page, 'Free trial · 30 days left');
  await device.capture('more-deletion-scheduled');

  await device.setOffline(true);
  await device.navigate('/settings/delete-shop');
  await waitForText(page, /request or cancel the deletion/);
  await device.capture('delete-shop-offline');
});

test('failures', async ({ openDevice, apiUrl }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  const backupStatus: Schemas['BackupStatus'] = {
    lastSucceededAt: subDays(new Date(), 1).toISOString(),
    lastFailedAt: new Date().toISOString(),
    retentionDays: 30,
  };
  await page.route(`${apiUrl}/backups/status`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: backupStatus }),
  );
  await device.navigate('/settings/backups');
  await waitForText(page, 'The last backup failed');
  await device.capture('backups-failed');

  await device.navigate('/settings/support');
  await page.evaluate(() => {
    window.relot.links.openUrl = () => Promise.reject(new Error('No handler for mailto:'));
  });
  await pressLastButton(page, 'Write an email');
  await waitForText(page, /^No mail app/);
  await device.capture('support-no-mail-app');

  await device.setOffline(true);
  await waitForText(page, 'You’re offline');
  await device.capture('support-offline');

  await device.navigate('/settings/shop');
  await fillField(page, 'Shop name', '');
  await fillField(page, 'SKU prefix', 'A');
  await fillField(page, 'Commission', '140');
  await device.capture('shop-details-invalid', {
    trigger: page.getByRole('button', { name: 'Save' }),
    scrollTo: page.getByRole('textbox', { name: 'Tax number' }),
  });
});
