import { captureQueryStates } from '../support/captureQueryStates';
import { createEdgeCaseShop } from '../support/createEdgeCaseShop';
import { test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { startCart, submitSheet } from '../support/salesSteps';

// The sale has only custom lines, because all screenshot files share the demo shop.
test('methods and receipt', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, fill, capture } = getControls(device);
  await device.navigate('/checkout');
  for (const [title, price] of Object.entries({ 'Box of records': '30', Poster: '12.50' })) {
    await press('Sell without a label');
    await fill('Price', price);
    await fill('Description', title);
    await submitSheet(page, 'Add to cart');
  }

  await press(/^Charge/);
  await choose('€50');
  await device.capture('cash');
  await choose('Other');
  await capture('other', /another way/);
  await choose('Card');
  await capture('card', /on your card terminal/);
  await device.setOffline(true);
  await capture('card-interrupted', /^The connection dropped/);
  await choose('Cash');
  await press('4');
  await capture('offline', /^Card needs a connection/);
  await device.setOffline(false);
  await choose('Split');
  for (const digit of '20') await press(digit);
  await device.capture('split');
  await press('0');
  await capture('split-invalid', 'Type a part below the total.');

  await page.getByRole('radio', { name: 'Cash', exact: true }).click();
  await choose('€50');
  await device.failQueries(/^insert into "sales"/i);
  await press('Confirm cash payment');
  await capture('failed', /^The sale wasn’t saved/);
  await device.restoreQueries();
  await press('Confirm cash payment');
  await capture('receipt', 'Give change');

  await device.navigate('/settings/vat');
  await capture('vat', 'VAT rate');
});

test('failures and the largest price', async ({ openDevice, apiUrl }) => {
  const { login, item } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(login);
  const { press, choose, capture } = getControls(device);
  await startCart(device, item.sku);
  await press(/^Charge/);
  await capture('cash-large', 'Change due');
  await choose('Split');
  await press('5');
  await device.capture('split-large');
  await press('Confirm split payment');
  await capture('receipt-large', /in cash and .* by card/);

  await press('New sale');
  await captureQueryStates(device, 'receipt', '/checkout/receipt?saleId=unknown');
});
