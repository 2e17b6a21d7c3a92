import { captureQueryStates } from '../support/captureQueryStates';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { LONG_TITLE } from '../support/longTitle';
import { createStockedShop, refundSale, sellItem, submitSheet } from '../support/salesSteps';

test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, capture } = getControls(device);
  await press('1 sale conflict');
  await capture('sale', 'Has the item');
  await press(/^Reassign/);
  await page.getByRole('searchbox').fill('theremin');
  await capture('link-item-no-results', 'No item in stock matches');
  await page.getByRole('searchbox').fill('wool');
  await capture('link-item', 'Camel wool coat');
  await press(/Camel wool coat/);
  await capture('link-item-confirm', 'Link this item?');
});

test('staff', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.navigate('/conflicts');
  await getControls(device).capture('staff', 'Only for owners');
});

test('new shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { capture } = getControls(device);
  await device.navigate('/conflicts');
  await capture('list-empty', 'No conflicts');
  await captureQueryStates(device, 'sale', '/conflicts/sales/unknown');
  await capture('sale-deleted', 'No longer here');
});

test('two devices', async ({ openDevice, apiUrl }) => {
  const login = await createStockedShop(apiUrl, [
    { title: 'Table radio', priceCents: 4500 },
    { title: LONG_TITLE, priceCents: 9_999_999 },
  ]);
  const first = await openDevice(login);
  const second = await openDevice(login);
  const { page, press, capture, captureFrom } = getControls(first);
  const secondControls = getControls(second);
  await sellItem(first, 'VIN-A0001');
  await secondControls.waitForText('Table radio');

  await second.setOffline(true);
  for (const device of [first, second]) {
    await sellItem(device, 'VIN-A0002', 'Other');
    await refundSale(device, 'Table radio');
  }
  await second.navigate('/');
  await secondControls.capture('dashboard-offline', /^Offline/);
  await secondControls.press(/^Offline/);
  await secondControls.capture('sync-offline', 'You’re offline');
  await second.setOffline(false);
  await secondControls.capture('sync-conflicts', 'Dismiss all');

  await capture('history', '2 conflicts need a decision');
  await first.navigate('/conflicts');
  await capture('list', 'Refunded twice');
  await press(/Sold twice$/);
  await capture('sale-large', 'Has the item');
  await captureFrom('sale-decisions', 'What happened?');
  await press(/^Keep the sale/);
  await capture('sale-confirm', 'Keep this sale?');
  await submitSheet(page, 'Go back');
  await press('Back');
  await press(/Refunded twice$/);
  await capture('refund', 'Stands');
  await press(/^Void the second refund/);
  await capture('refund-confirm', 'Void this refund?');
  await submitSheet(page, 'Void refund');
  await expect(page.getByText('Refund voided')).toBeHidden();
  await capture('resolved', 'Resolved');
  await press('View sale');
  await capture('refund-voided', 'Voided');
});
