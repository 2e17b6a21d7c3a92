import type { Page } from '@playwright/test';

import { changeRole } from '@/api/endpoints/team';

import { joinShop } from '../../tests/helpers/teamAccounts';
import { TestDevice } from '../../tests/helpers/TestDevice';
import { expect, test } from '../support/fixtures';
import {
  createStockedShop,
  fillField,
  openDay,
  pressButton,
  refundSale,
  sellItem,
  submitSheet,
} from '../support/salesSteps';

const LONG_TITLE = 'Hand-embroidered silk evening coat with a velvet collar '
  .repeat(4)
  .slice(0, 200);

function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await waitForText(page, '1 sale conflict');
  await device.capture('dashboard');

  await pressButton(page, '1 sale conflict');
  await waitForText(page, 'Has the item');
  await device.capture('conflict');
  await pressButton(page, /^Reassign/);
  await page.getByRole('searchbox').fill('wool');
  await waitForText(page, 'Camel wool coat');
  await device.capture('link-item');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Sales' }).click();
  await waitForText(page, 'An item was sold twice');
  await device.capture('history');
  await pressButton(page, 'Period');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await waitForText(page, 'Show sales');
  await device.capture('history-dates');
  await submitSheet(page, 'Close');
  await page.getByRole('searchbox').fill('theremin');
  await waitForText(page, 'No sales found');
  await device.capture('history-no-results');
  await pressButton(page, 'Show all sales');
  await pressButton(page, 'Payment');
  await page.getByRole('radio', { name: 'Split' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('button', { name: /\+ \d more.*Split/ })
    .first()
    .click();
  await waitForText(page, 'Share receipt');
  await device.capture('sale');
  await pressButton(page, 'Refund');
  await pressButton(page, 'Whole sale');
  await device.capture('refund');
  await pressButton(page, /^Refund €/);
  await waitForText(page, 'Confirm refund');
  await device.capture('refund-confirm');
  await submitSheet(page, 'Cancel');

  await device.navigate('/register');
  await waitForText(page, 'Adds up');
  await device.capture('register-closed');
  await page
    .getByRole('button', { name: /sales €/ })
    .nth(1)
    .click();
  await waitForText(page, 'Share PDF');
  await device.capture('closing');
});

test('staff', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await waitForText(device.page, 'Latest sales');
  await device.capture('dashboard-staff');
  await device.navigate('/conflicts');
  await waitForText(device.page, 'Only for owners');
  await device.capture('conflicts-staff');
});

test('first use', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  await waitForText(page, 'Add your first item');
  await device.capture('dashboard-first-use');
  await page.getByRole('tab', { name: 'Sales' }).click();
  await waitForText(page, 'No sales yet');
  await device.capture('history-empty');
  await device.navigate('/conflicts');
  await waitForText(page, 'No conflicts');
  await device.capture('conflicts-empty');
  await device.navigate('/sync');
  await waitForText(page, 'Up to date');
  await device.capture('sync-up-to-date');
  await device.stallQueries(/from "sales"/);
  await device.navigate('/sales/unknown');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await device.capture('sale-loading');
  await device.restoreQueries();
  await waitForText(page, 'Sale not found');
  await device.capture('sale-not-found');
  await device.failQueries(/from "sales"/);
  await device.navigate('/sales?from=2027-01-01&to=2027-01-31');
  await waitForText(page, 'Try again');
  await device.capture('history-error');
  await device.restoreQueries();
  await device.navigate('/register');
  await pressButton(page, 'Open the day');
  await pressButton(page, 'Open day');
  await waitForText(page, /^Enter the cash in the drawer/);
  await device.capture('register-open-sheet');
});

test('two devices', async ({ openDevice, apiUrl }) => {
  const login = await createStockedShop(apiUrl, [
    { title: 'Table radio', priceCents: 4500 },
    { title: LONG_TITLE, priceCents: 9_999_999 },
    { title: 'Stoneware teapot', priceCents: 1800 },
  ]);
  const first = await openDevice(login);
  const second = await openDevice(login);
  const { page } = first;
  await openDay(first, '150');
  await pressButton(page, 'Cash out');
  await fillField(page, 'Amount', '12.50');
  await fillField(page, 'Reason', 'Window cleaner');
  await first.capture('register-cash-out');
  await submitSheet(page, 'Save');
  await pressButton(page, 'Back');
  await sellItem(first, 'VIN-A0001');
  await waitForText(second.page, 'Table radio');

  await second.setOffline(true);
  for (const device of [first, second]) {
    await sellItem(device, 'VIN-A0002', 'Other');
    await refundSale(device, 'Table radio');
  }
  await sellItem(second, 'VIN-A0003');
  await second.page.getByRole('tab', { name: 'Dashboard' }).click();
  await second.capture('dashboard-offline');
  await pressButton(second.page, /^Offline/);
  await waitForText(second.page, 'You’re offline');
  await second.capture('sync-offline');

  await first.navigate('/register');
  await waitForText(page, 'Window cleaner');
  await first.capture('register-open');
  await pressButton(page, 'Close the day');
  await fillField(page, 'Counted cash', '155.50');
  await first.capture('register-close');
  await pressButton(page, 'Close day');
  await waitForText(page, 'Share PDF');
  await second.setOffline(false);
  await waitForText(page, /came in after this close/);
  await first.capture('closing-late');
  await waitForText(second.page, 'Dismiss all');
  await second.capture('sync-conflicts');

  await first.navigate('/sales');
  await waitForText(page, 'Refunded');
  await first.capture('history-badges');
  await first.navigate('/conflicts');
  await waitForText(page, 'Refunded twice');
  await first.capture('conflicts');
  await pressButton(page, /Sold twice$/);
  await waitForText(page, 'Has the item');
  await first.capture('conflict-large');
  await pressButton(page, 'Back');
  await pressButton(page, /Refunded twice$/);
  await waitForText(page, 'Stands');
  await first.capture('conflict-refund');
  await pressButton(page, /^First refund/);
  await waitForText(page, 'Share receipt');
  await first.capture('sale-refunded');
  await page
    .getByRole('button', { name: /-€45\.00$/ })
    .first()
    .click();
  await waitForText(page, 'Refunded in cash');
  await first.capture('refund-receipt');
});

test('refused changes', async ({ openDevice, apiUrl }) => {
  const login = await createStockedShop(apiUrl, [{ title: 'Table radio', priceCents: 4500 }]);
  const device = await openDevice(login);
  const { page } = device;
  await device.setOffline(true);
  const ownerDevice = new TestDevice(apiUrl);
  await ownerDevice.logIn(login);
  await ownerDevice.session.api.request({ method: 'POST', url: '/dev/trial', data: {} });
  await ownerDevice.dispose();

  await sellItem(device, 'VIN-A0001');
  await device.navigate('/items/new');
  await fillField(page, 'Title', 'Linen dress');
  await fillField(page, 'Price', '45');
  await pressButton(page, 'Save');
  await waitForText(page, /^Saved as/);
  await device.setOffline(false);
  await device.navigate('/sync');
  await waitForText(page, 'Not accepted');
  await device.capture('sync-rejected');
  await device.navigate('/checkout');
  await expect(page.getByText('Not accepted')).toBeHidden();
  await device.capture('checkout-expired');
});

test('refused consignor', async ({ openDevice, apiUrl }) => {
  const owner = new TestDevice(apiUrl);
  const login = await joinShop(apiUrl, await owner.createShop());
  await owner.sync();
  const { id } = (await owner.listRows('members')).find(({ role }) => role === 'staff')!;
  await changeRole(owner.session.api, { id, role: 'owner' });

  const device = await openDevice(login);
  const { page } = device;
  await device.setOffline(true);
  await changeRole(owner.session.api, { id, role: 'staff' });
  await owner.dispose();
  await device.navigate('/consignors/new');
  await fillField(page, 'Name', 'Anna Weber');
  await pressButton(page, 'Save');
  await waitForText(page, 'Anna Weber');
  await device.navigate('/sync');
  await device.setOffline(false);
  await waitForText(page, /^Sales and payouts may belong to this consignor/);
  await device.capture('sync-consignor-kept');
});
