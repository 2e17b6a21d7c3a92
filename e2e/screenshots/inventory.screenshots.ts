import type { Page } from '@playwright/test';

import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { joinShop } from '../../tests/helpers/teamAccounts';
import { expect, test } from '../support/fixtures';
import { LONG_TITLE } from '../support/longTitle';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('list, detail and labels', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await device.navigate('/inventory');
  await expect(page.getByText('Camel wool coat').last()).toBeVisible();
  await expect(page.getByRole('button', { name: /Finel teapot/ }).locator('img')).toBeVisible();
  await device.capture('list');

  await pressButton(page, 'Status');
  await page.getByRole('radio', { name: 'In stock' }).click();
  await pressButton(page, 'Newest first');
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await device.capture('list-sorted');

  await page.getByRole('searchbox').fill('wool');
  await expect(page.getByRole('button', { name: /Silk twill scarf/ })).toHaveCount(0);
  await device.capture('list-search');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No items found')).toBeVisible();
  await device.capture('list-no-results');

  await pressButton(page, 'Show all items');
  await page
    .getByRole('button', { name: /Camel wool coat/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Camel wool coat' })).toBeVisible();
  await device.capture('detail');

  await pressButton(page, 'Print label code');
  await pressButton(page, 'Next row');
  await device.capture('label');
  await pressButton(page, /^Printer offset/);
  await pressButton(page, 'Move left');
  await device.capture('label-offset');
  await closeSheet(page);
  await pressButton(page, /^Label paper/);
  await expect(page.getByRole('radio', { name: /Dymo/ })).toBeVisible();
  await device.capture('label-stock');
  await closeSheet(page);
  await pressButton(page, /^Back$/);

  // The demo shop is shared by the run, so the changes below must not reach the server.
  await device.setOffline(true);
  await pressButton(page, 'Add to cart');
  await expect(page.getByText('In your cart')).toBeVisible();
  await device.capture('detail-reserved');

  await pressButton(page, 'More actions');
  await expect(page.getByText('Remove from stock')).toBeVisible();
  await device.capture('detail-menu');
  await pressButton(page, /^\W*Move/);
  await expect(page.getByRole('heading', { name: 'Move to' })).toBeVisible();
  await device.capture('detail-move');
  await closeSheet(page);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Remove from stock');
  await page.getByRole('radio', { name: 'Lost' }).click();
  await device.capture('detail-remove');
  await pressButton(page, /^Remove$/);
  await expect(page.getByRole('heading', { name: 'Adjust balance' })).toBeVisible();
  await device.capture('detail-adjustment');
  await closeSheet(page);
  await page.getByText('Put in stock').scrollIntoViewIfNeeded();
  await device.capture('detail-history');
  await pressButton(page, 'Back to Inventory');

  await pressButton(page, /^Select$/);
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await device.capture('selection');
  await pressButton(page, 'Select by scanning');
  await device.scanCode('884912129741');
  await expect(page.getByText('3 selected')).toBeVisible();
  await device.capture('selection-scanning');
  await pressButton(page, 'Change…');
  await pressButton(page, 'Reduce prices');
  await pressButton(page, '20%');
  await device.capture('selection-reduce');
  await closeSheet(page);
  await pressButton(page, 'Change…');
  await pressButton(page, 'Remove from stock');
  await page.getByRole('radio', { name: 'Lost' }).click();
  await device.capture('selection-remove');
  await closeSheet(page);
  await pressButton(page, 'Print labels');
  await expect(page.getByRole('button', { name: 'Print 3 labels' })).toBeVisible();
  await device.capture('labels');
});

test('empty shop and scanner', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  const device = await openDevice(owner);
  const { page } = device;
  await device.navigate('/inventory');
  await expect(page.getByText('No items yet')).toBeVisible();
  await device.capture('list-empty');

  await pressButton(page, /^Scan$/);
  await expect(page.getByLabel('Simulated camera')).toBeVisible();
  await device.capture('scanner');

  await device.scanCode('4006381333931');
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await page.getByRole('textbox', { name: 'Price' }).fill('99999.99');
  await pressButton(page, /^Save$/);
  await expect(page.getByText(/^Saved as/)).toBeVisible();
  await device.navigate('/scan');
  await device.scanCode('4006381333931');
  await expect(page.getByRole('heading', { name: /^Hand-embroidered/ })).toBeVisible();
  await device.capture('detail-long-title');

  const staffDevice = await openDevice(await joinShop(apiUrl, owner));
  await staffDevice.stallQueries(/from "items" left join "containers"/);
  await staffDevice.navigate('/inventory?status=in_stock&sort=priceDescending');
  await expect(staffDevice.page.getByRole('searchbox')).toBeVisible();
  await staffDevice.capture('list-loading');
  await staffDevice.restoreQueries();
  await expect(staffDevice.page.getByText(/^Hand-embroidered/)).toBeVisible();
  await staffDevice.setOffline(true);
  await expect(staffDevice.page.getByText(/^Offline/)).toBeVisible();
  await staffDevice.capture('list-offline-long-title');
  await staffDevice.setOffline(false);

  await staffDevice.failQueries(/"item_events"/);
  await pressButton(staffDevice.page, /Hand-embroidered/);
  await expect(staffDevice.page.getByText('This didn’t load')).toBeVisible();
  await staffDevice.capture('detail-error');
  await staffDevice.restoreQueries();
  await pressButton(staffDevice.page, 'Try again');
  await pressButton(staffDevice.page, 'Add to cart');
  const reservationNotice = page.getByText(/^In the cart at register/).last();
  await reservationNotice.scrollIntoViewIfNeeded();
  await device.capture('detail-reserved-elsewhere');

  await pressButton(page, 'Print label code');
  await expect(page.getByRole('heading', { name: 'Label code' })).toBeVisible();
  await device.capture('label-long-title');

  await device.navigate('/items/unknown');
  await expect(page.getByText('This item was deleted')).toBeVisible();
  await device.capture('detail-deleted');

  await page.evaluate(() => {
    window.relot.scanner.permission = 'denied';
  });
  await device.navigate('/scan');
  await expect(page.getByText('Relot can’t use the camera')).toBeVisible();
  await device.capture('scanner-denied');
});
