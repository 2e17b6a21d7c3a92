import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { joinShop } from '../../tests/helpers/teamAccounts';
import { expect, test } from '../support/fixtures';
import { LONG_TITLE } from '../support/longTitle';
import { fillField, pressButton } from '../support/salesSteps';

test('inventory count', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  await device.navigate('/inventory-count');
  await expect(page.getByText('No stocktakes yet')).toBeVisible();
  await device.capture('empty');

  await press('New stocktake');
  await expect(page.getByRole('radio', { name: /^Rail 2/ }).first()).toBeVisible();
  await device.capture('scope');
  await page
    .getByRole('radio', { name: /^Rail 2/ })
    .first()
    .click();
  await expect(page.getByText(/Scan each label in turn/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.capture('scanner-start');

  await press('See result');
  const captions = page.getByText(/^VIN-\w+ · .*Rail 2/);
  await expect(captions.nth(3)).toBeVisible();
  const skus = (await captions.allTextContents()).slice(0, 3).map((text) => text.split(' ')[0]!);
  await press('Keep counting');
  for (const code of ['9783257230475', '884912129741', ...skus]) await device.scanCode(code);
  await expect(page.getByText('Found', { exact: true })).toHaveCount(3);
  await device.capture('scanner');

  await press('See result');
  await expect(page.getByRole('radio', { name: 'Missing' })).toBeChecked();
  await device.capture('result');
  await press('Finish');
  await expect(page.getByText('Finish this stocktake?')).toBeVisible();
  await device.capture('corrections');
  // Offline, so that the corrections do not change the shop that other tests share.
  await device.setOffline(true);
  await press('Apply corrections');
  await expect(page.getByText(/removed as lost\./)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.capture('finished');

  await press('Back to Stocktake');
  await expect(page.getByText(/5 counted/)).toBeVisible();
  await device.capture('list');
});

test('inventory count by staff', async ({ openDevice, apiUrl }) => {
  const device = await openDevice(await joinShop(apiUrl, await createShopAccount(apiUrl)));
  const { page } = device;
  await device.navigate('/items/new');
  await fillField(page, 'Title', LONG_TITLE);
  await fillField(page, 'Price', '99999.99');
  await pressButton(page, 'Save');
  await expect(page.getByText(/^Saved as/)).toBeVisible();

  await device.navigate('/inventory-count');
  await pressButton(page, 'New stocktake');
  await page.getByRole('radio', { name: /^Main store/ }).click();
  await device.scanCode('9783257230475');
  await expect(page.getByText('No item has this code')).toBeVisible();
  await device.capture('scanner-unknown-code');
  await pressButton(page, 'See result');
  await expect(page.getByRole('radio', { name: 'Missing' })).toBeChecked();
  await device.capture('result-long-title');
  await pressButton(page, 'Finish');
  await expect(page.getByText(/Share the report with the owner/)).toBeVisible();
  await device.capture('finish-staff');
});
