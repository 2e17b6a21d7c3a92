import { expect, test } from '../support/fixtures';
import {
  chargeCart,
  createStockedShop,
  fillField,
  openDay,
  pressButton,
  refundSale,
  sellItem,
  startCart,
  submitSheet,
} from '../support/salesSteps';

test('a whole day closes with a difference of zero', async ({ openDevice, apiUrl }) => {
  const login = await createStockedShop(apiUrl, [
    { title: 'Wool coat', priceCents: 10000, isConsigned: true },
    { title: 'Table radio', priceCents: 4550 },
    { title: 'Teapot', priceCents: 1800 },
    { title: 'Hiking boots', priceCents: 5400 },
    { title: 'Silk scarf', priceCents: 1525 },
  ]);
  const device = await openDevice(login);
  const { page } = device;
  await openDay(device, '150');
  await pressButton(page, /^Back/);

  await startCart(device, 'VIN-A0005');
  await pressButton(page, 'Hold');
  await fillField(page, 'Name', 'Red hat');
  await submitSheet(page, 'Hold cart');
  await device.scanCode('VIN-A0001');
  await chargeCart(device, 'Cash');
  await sellItem(device, 'VIN-A0002', 'Card');
  await sellItem(device, 'VIN-A0003', 'Other');
  await sellItem(device, 'VIN-A0004', 'Split');
  await device.navigate('/checkout');
  await pressButton(page, /^Held/);
  await pressButton(page, /^Red hat/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await chargeCart(device, 'Cash');

  await refundSale(device, 'Silk scarf');

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await pressButton(page, 'Payouts due €60.00');
  await pressButton(page, /^Anna Weber/);
  await page.getByRole('radio', { name: 'Cash' }).click();
  await pressButton(page, 'Record payout €60.00');
  await expect(page.getByText('Payout recorded')).toBeVisible();

  await device.navigate('/register');
  await pressButton(page, 'Cash out');
  await fillField(page, 'Amount', '4,20');
  await fillField(page, 'Reason', 'Stamps');
  await submitSheet(page, 'Save');

  // 150.00 + (100.00 + 10.00 + 15.25) − 15.25 − 60.00 − 4.20
  await pressButton(page, 'Close the day');
  await fillField(page, 'Counted cash', '195.80');
  await pressButton(page, 'Close day');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();

  const secondDevice = await openDevice(login);
  await secondDevice.navigate('/register');
  await pressButton(secondDevice.page, /5 sales €195\.80 Adds up$/);
  await expect(secondDevice.page.getByText('Difference€0.00', { exact: true })).toBeVisible();
  await expect(
    secondDevice.page.getByText('Cash€110.00Card€89.50Other€18.00Total€217.50', { exact: true }),
  ).toBeVisible();
});
