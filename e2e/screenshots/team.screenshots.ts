import type { Route } from '@playwright/test';

import type { ResponseBody } from '@/api/types';

import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { joinShop } from '../../tests/helpers/teamAccounts';
import { expect, test } from '../support/fixtures';
import { LONG_TITLE } from '../support/longTitle';
import { closeSheet, pressLastButton, waitForText } from '../support/screenSteps';

test('team', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  const staffDevice = await openDevice(await joinShop(apiUrl, owner));
  await staffDevice.navigate('/team');
  await waitForText(staffDevice.page, 'Only for owners');
  await staffDevice.capture('not-allowed');

  const device = await openDevice(owner);
  const { page } = device;
  await device.navigate('/team');
  await pressLastButton(page, 'Invite someone');
  await waitForText(page, /For one person/);
  await expect(page.getByRole('button', { name: 'Invite someone' })).toBeEnabled();
  await device.capture('members');

  await pressLastButton(page, /^Revoke/);
  await waitForText(page, /Nobody will be able to join/);
  await device.capture('invite-revoke');
  await closeSheet(page);

  await pressLastButton(page, /Signed-in devices/);
  await waitForText(page, 'This device');
  await device.capture('devices');
  await pressLastButton(page, /^Sign out .* of Jonas Berg/);
  await waitForText(page, /has to sign in again/);
  await device.capture('device-sign-out');
  await closeSheet(page);
  await pressLastButton(page, 'Back to Team');

  await pressLastButton(page, /Jonas Berg/);
  await waitForText(page, 'Remove from team');
  await device.capture('member-actions');
  await pressLastButton(page, 'Make owner');
  await waitForText(page, 'Make Jonas Berg an owner?');
  await device.capture('member-role');
  await closeSheet(page);

  await pressLastButton(page, /Jonas Berg/);
  await pressLastButton(page, 'Remove from team');
  await waitForText(page, 'Remove Jonas Berg?');
  await device.capture('member-remove');

  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await waitForText(staffDevice.page, /no longer on this shop’s team/);
  await staffDevice.capture('sign-in-removed');

  await device.setOffline(true);
  await waitForText(page, 'You’re offline');
  await device.capture('offline');
});

test('failed requests and a long name', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  await joinShop(apiUrl, owner);
  const device = await openDevice(owner);
  const { page } = device;
  const membersRoute = new Promise<Route>(
    (resolve) => void page.route(`${apiUrl}/members`, resolve),
  );
  await device.navigate('/team');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await device.capture('loading');

  await page.route(`${apiUrl}/members`, (route) => route.abort());
  await (await membersRoute).abort();
  await waitForText(page, /Can’t reach Relot/);
  await device.capture('load-error');

  await page.route(`${apiUrl}/members`, async (route) => {
    const response = await route.fetch();
    const { members } = (await response.json()) as ResponseBody<'/members', 'get'>;
    const renamedMembers = members.map((member) => ({ ...member, displayName: LONG_TITLE }));
    await route.fulfill({ response, json: { members: renamedMembers } });
  });
  await pressLastButton(page, 'Try again');
  await waitForText(page, LONG_TITLE);
  await page.route(`${apiUrl}/invites`, (route) => route.abort());
  await device.capture('long-names-invite-failed', {
    trigger: page.getByRole('button', { name: 'Invite someone' }),
  });

  await pressLastButton(page, /Staff staff-/);
  await pressLastButton(page, 'Remove from team');
  await waitForText(page, /They lose access at once/);
  await device.capture('long-name-remove');
});
