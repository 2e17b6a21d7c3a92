import { expect, test } from '../support/fixtures';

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
