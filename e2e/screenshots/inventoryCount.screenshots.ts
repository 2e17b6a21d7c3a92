import { joinShop } from '../../tests/helpers/teamAccounts';
import { captureQueryStates } from '../support/captureQueryStates';
import { createEdgeCaseShop } from '../support/createEdgeCaseShop';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { closeSheet } from '../support/screenSteps';

test('inventory count', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, waitForText, capture } = getControls(device);
  await device.navigate('/inventory-count');
  await capture('empty', 'No stocktakes yet');

  await press('New stocktake');
  await capture('scope', 'Rail 2');
  await page
    .getByRole('radio', { name: /^Rail 2/ })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('scanner-start', /Scan each label in turn/);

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
  await press(/Rail 2.*Missing$/);
  await capture('entry-menu', 'Count it without scanning');
  await closeSheet(page);
  await press('Finish');
  await capture('corrections', 'Finish this stocktake?');
  // Offline, so that the corrections do not change the shop that other tests share.
  await device.setOffline(true);
  await press('Apply corrections');
  await waitForText(/removed as lost\./);
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.capture('finished');
  await press('Delete stocktake');
  await capture('delete', 'Delete this stocktake?');
  await closeSheet(page);

  await press('Back to Stocktake');
  await capture('list', /5 counted/);
});

test('staff, failures and long names', async ({ openDevice, apiUrl }) => {
  const { login } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(await joinShop(apiUrl, login));
  const { page, press, choose, capture } = getControls(device);
  await captureQueryStates(device, 'list', '/inventory-count');
  await press('New stocktake');
  await choose('The whole location');
  await device.scanCode('9783257230475');
  await capture('scanner-unknown-code', 'No item has this code');
  await press('Pause');
  await capture('list-paused', 'Paused');

  await page.evaluate(() => (window.relot.scanner.permission = 'denied'));
  await press(/Paused/);
  await capture('camera-denied', 'Relot can’t use the camera');
  await press('See result');
  await expect(page.getByRole('radio', { name: 'Missing' })).toBeChecked();
  await device.capture('result-long-title');
  await choose('Misplaced');
  await capture('result-no-entries', 'Nothing is misplaced');
  await press('Finish');
  await capture('finish-staff', /Share the report with the owner/);
  await closeSheet(page);

  await captureQueryStates(device, 'result', '/inventory-count/unknown');
  await capture('deleted', 'No longer here');
});
