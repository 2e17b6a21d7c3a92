import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { joinShop, requestAs } from '../../tests/helpers/teamAccounts';
import { expect, test } from '../support/fixtures';
import { closeSheet, pressLastButton, waitForText } from '../support/screenSteps';

test('plan', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await device.navigate('/plan');
  await waitForText(page, 'Restore purchase');
  await device.capture('plans');
  await device.capture('plans-end', {
    scrollTo: page.getByRole('heading', { name: 'Single store' }),
  });

  await pressLastButton(page, 'Choose Single store');
  await waitForText(page, 'Switch to Single store?');
  await device.capture('downgrade');
  await closeSheet(page);

  await device.setOffline(true);
  await waitForText(page, /to change your plan/);
  await device.capture('offline');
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
  await pressLastButton(page, 'Restore purchase');
  await waitForText(page, /no running subscription/);
  await device.capture('expired-nothing-to-restore');

  await pressLastButton(page, 'Choose Single store');
  await waitForText(page, /^Your plan$/);
  await device.capture('subscribed');

  await device.navigate('/team');
  await pressLastButton(page, 'Invite someone');
  await waitForText(page, 'Upgrade to add your team');
  await device.capture('upgrade-prompt');

  await page.evaluate(() => window.relot.billing.setPurchaseOutcome('unavailable'));
  await pressLastButton(page, 'See plans');
  await waitForText(page, /can’t subscribe in the app yet/);
  await device.capture('store-unavailable');
});

test('staff on the single plan', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  const staffDevice = await openDevice(await joinShop(apiUrl, owner));
  const ownerDevice = await openDevice(owner);
  await ownerDevice.navigate('/plan');
  await pressLastButton(ownerDevice.page, 'Choose Single store');
  await pressLastButton(ownerDevice.page, 'Continue');
  await waitForText(staffDevice.page, 'You can only view');
  await staffDevice.capture('dashboard-view-only');
  await staffDevice.navigate('/more');
  await waitForText(staffDevice.page, 'Jonas Berg · Staff');
  await staffDevice.capture('more-view-only');
  await staffDevice.navigate('/settings');
  await waitForText(staffDevice.page, 'Appearance');
  await staffDevice.capture('settings-staff');

  await ownerDevice.navigate('/team');
  await waitForText(ownerDevice.page, 'View only');
  await ownerDevice.capture('team-view-only');
});

test('staff after the plan has ended', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  const staff = await joinShop(apiUrl, owner);
  await requestAs(apiUrl, owner, { method: 'POST', url: '/dev/trial' });
  const device = await openDevice(staff);
  await waitForText(device.page, /Ask the shop’s owner to choose one/);
  await device.capture('dashboard-expired-staff');
});
