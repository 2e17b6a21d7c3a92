import type { Page } from '@playwright/test';

import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/salesSteps';

async function addBySearch(page: Page, title: string) {
  await page.getByRole('searchbox', { name: 'Search or type a code' }).fill(title);
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .click();
}

async function addCustomLine(page: Page, price: string, title = '') {
  await page.getByLabel('Sell without a label').first().click();
  await page.getByRole('textbox', { name: 'Price' }).fill(price);
  await page.getByRole('textbox', { name: 'Description' }).fill(title);
  await pressButton(page, 'Add to cart');
  await expect(page.getByRole('dialog')).toBeHidden();
}

// The sale has only custom lines, because all screenshot files share the demo shop.
test('cart and payment', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await page.getByRole('tab', { name: 'Checkout' }).click();
  await expect(page.getByText('Scan the first item')).toBeVisible();
  await device.capture('cart-empty');

  await page.getByRole('searchbox').fill('wool');
  await expect(page.getByText('Camel wool coat').first()).toBeVisible();
  await device.capture('search');
  await page.getByRole('searchbox').fill('theremin');
  await expect(page.getByText('Nothing in stock matches')).toBeVisible();
  await device.capture('search-no-results');

  await addBySearch(page, 'Finel teapot');
  await device.scanCode('4006381333931');
  await page.getByRole('button', { name: /^Finel teapot.*discount/ }).click();
  await page.getByRole('textbox', { name: /^Amount off/ }).fill('8');
  await device.capture('discount');
  await pressButton(page, 'Apply');
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.capture('cart');

  await device.scanCode('9780140449136');
  await expect(page.getByText('No item has this code')).toBeVisible();
  await device.capture('scan-unknown');

  await pressButton(page, /^Charge/);
  await page.getByRole('radio', { name: '€50' }).click();
  await device.capture('payment-cash');
  await page.getByRole('radio', { name: 'Card' }).click();
  await device.capture('payment-card');
  await page.getByRole('radio', { name: 'Split' }).click();
  await pressButton(page, '2');
  await pressButton(page, '0');
  await device.capture('payment-split');
  await page.getByRole('radio', { name: 'Cash', exact: true }).click();
  await device.setOffline(true);
  await pressButton(page, '4');
  await expect(page.getByText(/^Card needs a connection/)).toBeVisible();
  await device.capture('payment-offline');
  await device.setOffline(false);
  await pressButton(page, /^Back to Cart/);

  await pressButton(page, 'Hold');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lady with the red hat');
  await device.capture('hold');
  await pressButton(page, 'Hold cart');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Sell without a label').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('12.50');
  await device.capture('custom-line');
  await pressButton(page, 'Add to cart');
  await expect(page.getByRole('dialog')).toBeHidden();
  await addCustomLine(page, '30', 'Box of records');
  await pressButton(page, /^Held/);
  await expect(page.getByText('Lady with the red hat')).toBeVisible();
  await device.capture('held-carts');
  await pressButton(page, 'Discard Lady with the red hat');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, /^Charge/);
  await page.getByRole('radio', { name: '€50' }).click();
  await device.failQueries(/^insert into "sales"/i);
  await pressButton(page, 'Confirm cash payment');
  await expect(page.getByText(/^The sale wasn’t saved/)).toBeVisible();
  await device.capture('payment-failed');
  await device.restoreQueries();
  await pressButton(page, 'Confirm cash payment');
  await expect(page.getByText('Give change')).toBeVisible();
  await device.capture('receipt');

  await device.navigate('/settings/vat');
  await expect(page.getByRole('textbox', { name: 'VAT rate' })).toBeVisible();
  await device.capture('vat');
});

test('an item in two carts', async ({ openDevice, apiUrl }) => {
  const login = await createShopAccount(apiUrl);
  const first = await openDevice(login);
  const second = await openDevice(login);
  const title = 'Hand-embroidered silk evening coat with a velvet collar '.repeat(4).slice(0, 200);
  await first.navigate('/items/new?barcode=4006381333931');
  await first.page.getByRole('textbox', { name: 'Title' }).fill(title);
  await first.page.getByRole('textbox', { name: 'Price' }).fill('99999.99');
  await pressButton(first.page, 'Save');
  await expect(first.page.getByRole('button', { name: 'Add to cart' })).toBeVisible();
  await first.navigate('/checkout');
  await first.scanCode('4006381333931');

  await second.navigate('/inventory');
  await expect(second.page.getByText('Reserved', { exact: true })).toBeVisible();
  await second.navigate('/checkout');
  await second.scanCode('4006381333931');
  await expect(second.page.getByText(/has it at register A/)).toBeVisible();
  await second.capture('scan-reserved');

  await pressButton(first.page, /^Charge/);
  await first.capture('payment-large');
  await first.page.getByRole('radio', { name: 'Split' }).click();
  await pressButton(first.page, '5');
  await first.capture('payment-split-large');
  await pressButton(second.page, 'Take over');
  await expect(first.page.getByText('The cart has changed')).toBeVisible();
  await first.capture('payment-cart-changed');

  await pressButton(second.page, /^Charge/);
  await pressButton(second.page, 'Confirm cash payment');
  await expect(second.page.getByText('In cash, no change due')).toBeVisible();
  await second.capture('receipt-large');

  await pressButton(first.page, 'Review the cart');
  await expect(first.page.getByText('Already sold', { exact: true })).toBeVisible();
  await first.capture('cart-item-sold');

  await second.page.evaluate(() => (window.relot.scanner.permission = 'denied'));
  await pressButton(second.page, 'New sale');
  await pressButton(second.page, /^Close Checkout/);
  await second.navigate('/checkout');
  await expect(second.page.getByText('Relot can’t use the camera')).toBeVisible();
  await second.capture('camera-denied');
});
