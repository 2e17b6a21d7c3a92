import type { AuthSession } from '@/api/types';

import { joinShop, requestAs } from '../../tests/helpers/teamAccounts';
import { expect, test } from '../support/fixtures';
import { createStockedShop, pressButton, sellItem, submitSheet } from '../support/salesSteps';

test('payment list', async ({ openDevice, apiUrl }) => {
  const owner = await createStockedShop(apiUrl, [{ title: 'Wool coat', priceCents: 4500 }]);
  const staff = await joinShop(apiUrl, owner);
  const { member } = await requestAs<AuthSession>(apiUrl, staff, {
    method: 'POST',
    url: '/auth/login',
    data: staff,
  });
  const device = await openDevice(staff);
  const { page } = device;
  await device.setOffline(true);
  await requestAs(apiUrl, owner, { method: 'DELETE', url: `/members/${member!.id}` });
  await sellItem(device, 'VIN-A0001');
  await device.setOffline(false);
  await expect(page.getByText('1 payment didn’t reach the shop')).toBeVisible();
  await device.capture('payment-list');

  await pressButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Delete the list?' })).toBeVisible();
  await device.capture('payment-list-delete');

  await submitSheet(page, 'Delete');
  await expect(page.getByText('1 payment didn’t reach the shop')).toBeHidden();
});
