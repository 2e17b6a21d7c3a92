import { joinShop, requestAs } from '../../tests/helpers/teamAccounts';
import { captureQueryStates } from '../support/captureQueryStates';
import { createEdgeCaseShop } from '../support/createEdgeCaseShop';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { LONG_TITLE } from '../support/longTitle';
import { startCart, submitSheet } from '../support/salesSteps';
import { closeSheet } from '../support/screenSteps';

// Nothing is sold, because all screenshot files share the demo shop.
test('cart', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, fill, capture, captureErrors } = getControls(device);
  const searchField = page.getByRole('searchbox');
  await page.getByRole('tab', { name: 'Checkout' }).click();
  await capture('cart-empty', 'Scan the first item');

  await searchField.fill('wool');
  await capture('search', 'Camel wool coat');
  await searchField.fill('theremin');
  await capture('search-no-results', 'Nothing in stock matches');

  await searchField.fill('Finel teapot');
  await press(/^Finel teapot/);
  await device.scanCode('4006381333931');
  await press(/^Finel teapot.*discount/);
  const discountField = page.getByRole('textbox', { name: /^Amount off/ });
  await discountField.fill('80');
  await captureErrors('discount-invalid', 'Apply', /^The discount can’t be more/);
  await discountField.fill('8');
  await device.capture('discount');
  await submitSheet(page, 'Apply');
  await device.capture('cart');

  await device.scanCode('9780140449136');
  await capture('scan-unknown', 'No item has this code');
  await press('Add it as a new item');
  await capture('new-item', 'Save and add to cart');
  await press('Cancel');
  await press('Clear');
  await capture('clear', 'Clear the cart?');
  await closeSheet(page);

  await press('Hold');
  await fill('Name', 'Lady with the red hat');
  await device.capture('hold');
  await submitSheet(page, 'Hold cart');
  await press('Sell without a label');
  await fill('Price', '12.50');
  await device.capture('custom-line');
  await submitSheet(page, 'Add to cart');
  await press(/^Held/);
  await capture('held-carts', 'Lady with the red hat');
  await press('Discard Lady with the red hat');
  await capture('held-cart-discard', 'Discard this held cart?');
  await submitSheet(page, 'Discard');
});

test('refused codes and long names', async ({ openDevice, apiUrl }) => {
  const { login, item, draft, container } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(login);
  const { page, press, fill, capture } = getControls(device);
  await captureQueryStates(device, 'cart', '/checkout');
  await device.scanCode(draft.sku);
  await capture('scan-draft', /is still a draft/);
  await device.scanCode(container.code);
  await capture('scan-container', /is a container/);
  await device.scanCode(item.sku);
  await capture('cart-long-title', 'Tap for a discount');
  await press(/^\W*Hand-embroidered.*discount/);
  await capture('discount-long-title', /^Amount off/);
  await closeSheet(page);

  await press('Hold');
  await fill('Name', LONG_TITLE);
  await submitSheet(page, 'Hold cart');
  await press(/^Held/);
  await capture('held-carts-long-name', 'Held carts');
  await closeSheet(page);

  await page.evaluate(() => (window.relot.scanner.permission = 'denied'));
  await press(/^Close Checkout/);
  await device.navigate('/checkout');
  await capture('camera-denied', 'Relot can’t use the camera');
});

test('an item in two carts', async ({ openDevice, apiUrl }) => {
  const { login, item } = await createEdgeCaseShop(apiUrl);
  const firstDevice = await openDevice(login);
  const secondDevice = await openDevice(login);
  const first = getControls(firstDevice);
  const second = getControls(secondDevice);
  await startCart(firstDevice, item.sku);
  await secondDevice.navigate('/inventory');
  await expect(second.page.getByText('Reserved', { exact: true })).toBeVisible();
  await startCart(secondDevice, item.sku);
  await second.capture('scan-reserved', /has it at register/);

  await first.press(/^Charge/);
  await second.press('Take over');
  await first.capture('cart-changed', 'The cart has changed');
  await first.press('Review the cart');
  await first.capture('cart-item-reserved', /^In another cart$/);

  await second.press(/^Charge/);
  await second.press('Confirm cash payment');
  await first.capture('cart-item-sold', /^Already sold$/);
});

test('expired plan', async ({ openDevice, apiUrl }) => {
  const { login } = await createEdgeCaseShop(apiUrl);
  const staffLogin = await joinShop(apiUrl, login);
  await requestAs(apiUrl, login, { method: 'POST', url: '/dev/trial' });
  const device = await openDevice(staffLogin);
  await device.navigate('/checkout');
  await getControls(device).capture('blocked-by-plan', /Ask the shop’s owner/);
});
