import { expect, test } from '../support/fixtures';
import { createStockedShop, pressButton, sellItem } from '../support/salesSteps';

test('an item sold offline on two devices gives one sale and one conflict, which the owner refunds', async ({
  openDevice,
  apiUrl,
}) => {
  const login = await createStockedShop(apiUrl, [{ title: 'Wristwatch', priceCents: 6000 }]);
  const first = await openDevice(login);
  const second = await openDevice(login);
  for (const device of [first, second]) {
    await device.setOffline(true);
    await sellItem(device, 'VIN-A0001');
  }

  await first.setOffline(false);
  await expect(first.page.getByText(/Offline|unsynced/)).toHaveCount(0);
  await first.navigate('/sync');
  await expect(first.page.getByText('Up to date')).toBeVisible();
  await pressButton(first.page, 'Back');
  await second.setOffline(false);

  await pressButton(first.page, '1 sale conflict');
  await expect(
    first.page.getByRole('button', { name: /^First sale.*B-000001 Has the item/ }),
  ).toBeVisible();
  await expect(
    first.page.getByRole('button', { name: /^Second sale.*C-000001 Conflict/ }),
  ).toBeVisible();
  await pressButton(first.page, /^Refund the customer/);
  await pressButton(first.page, 'Refund €60.00');
  await pressButton(first.page, 'Confirm refund');
  await pressButton(first.page, 'Done');
  await expect(first.page.getByRole('heading', { name: 'Resolved' })).toBeVisible();

  await expect(second.page.getByRole('button', { name: /: €60\.00, 2 sales$/ })).toBeVisible();
  await expect(second.page.getByRole('button', { name: '1 sale conflict' })).toBeHidden();
});
