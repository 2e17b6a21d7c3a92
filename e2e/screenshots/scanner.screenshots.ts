import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';

test('scanner', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page, press, fill, capture, captureErrors } = getControls(device);
  await device.navigate('/scan');
  await expect(page.getByLabel('Simulated camera')).toBeVisible();
  await device.capture('camera');

  await device.failQueries(/from "items"/);
  await fill('Or type the code', '4006381333931');
  await captureErrors('lookup-failed', 'Look up', /^That code couldn’t be looked up/);
  await device.restoreQueries();
  await expect(page.getByRole('status')).toBeHidden();
  await press('Close Scanner');

  await page.evaluate(() => (window.relot.scanner.permission = 'denied'));
  await device.navigate('/scan');
  await capture('camera-denied', 'Relot can’t use the camera');
});
