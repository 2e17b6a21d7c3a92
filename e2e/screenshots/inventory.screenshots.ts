import { captureQueryStates } from '../support/captureQueryStates';
import { createEdgeCaseShop } from '../support/createEdgeCaseShop';
import { createReadOnlyOwner } from '../support/createReadOnlyOwner';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { closeSheet } from '../support/screenSteps';

test('list', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, capture } = getControls(device);
  await device.navigate('/inventory');
  await expect(page.getByRole('button', { name: /Finel teapot/ }).locator('img')).toBeVisible();
  await device.capture('list');

  await press(/^Status/);
  await capture('filter', 'Returned');
  await choose('In stock');
  await press('Newest first');
  await capture('sort', 'Sort by');
  await choose('Highest price');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('searchbox').fill('wool');
  await expect(page.getByRole('button', { name: /Silk twill scarf/ })).toHaveCount(0);
  await device.capture('list-filtered');

  await page.getByRole('searchbox').fill('zeppelin');
  await capture('list-no-results', 'No items found');
});

test('selection', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, capture } = getControls(device);
  await device.navigate('/items/select');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await device.capture('selection');
  await press('Select by scanning');
  await device.scanCode('884912129741');
  await capture('selection-scanning', '3 selected');

  await press('Change…');
  await capture('selection-menu', 'Change category');
  await press(/Reduce prices/);
  await press('20%');
  await device.capture('selection-reduce');
  await closeSheet(page);
  await press('Change…');
  await press(/Remove from stock/);
  await choose('Lost');
  await device.capture('selection-remove');
  await closeSheet(page);

  await press('Clear');
  await capture('selection-scanning-empty', 'Scan the first item');
});

test('empty shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  await device.navigate('/inventory');
  await getControls(device).capture('list-empty', 'No items yet');
});

test('failures and long names', async ({ openDevice, apiUrl }) => {
  const { login, container } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(await createReadOnlyOwner(apiUrl, login));
  const { page, press, capture } = getControls(device);
  await captureQueryStates(device, 'selection', '/items/select');
  await page.getByRole('checkbox', { name: /Hand-embroidered/ }).click();
  await device.capture('selection-long-title');
  await press('Change…');
  await capture('selection-read-only', 'You can only view');
  await closeSheet(page);

  await page.evaluate(() => (window.relot.scanner.permission = 'denied'));
  await press('Select by scanning');
  await capture('selection-camera-denied', 'Relot can’t use the camera');
  await press(/^Close/);

  await captureQueryStates(device, 'list', `/inventory?containerId=${container.id}`);
  await device.setOffline(true);
  await capture('list-offline-long-title', /^Offline/);
});
