import { requestAs } from '../../tests/helpers/teamAccounts';
import { captureQueryStates } from '../support/captureQueryStates';
import { createEdgeCaseShop } from '../support/createEdgeCaseShop';
import { createReadOnlyOwner } from '../support/createReadOnlyOwner';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { pickPhotos } from '../support/photoSteps';
import { closeSheet } from '../support/screenSteps';

test('new item', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, fill, waitForText, capture, captureErrors } = getControls(device);
  const getTile = (name: string) => page.getByRole('button', { name, exact: true });
  await device.navigate('/items/new');
  await capture('new', 'Save draft');
  await captureErrors('errors', 'Save', 'Enter a price.');

  await pickPhotos(page);
  await fill('Title', 'Pleated midi dress');
  await fill('Price', '32.50');
  await press(/^Consignor:/);
  await choose('Anna Weber');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('filled', /Anna Weber gets/);

  const draggedUri = (await getTile('Photo 3 of 3').locator('img').getAttribute('src'))!;
  await getTile('Photo 3 of 3').hover();
  await page.mouse.down();
  // Longer than the long press that starts a drag.
  await page.waitForTimeout(600);
  const coverBox = (await getTile('Photo 1 of 3').boundingBox())!;
  await page.mouse.move(coverBox.x + 40, coverBox.y + 40, { steps: 12 });
  await page.mouse.up();
  await expect(getTile('Photo 1 of 3').locator('img')).toHaveAttribute('src', draggedUri);
  await press('Photo 2 of 3');
  await capture('photo-menu', 'Make it the cover');
  await closeSheet(page);

  await press('Scan barcode');
  await capture('scan', 'Hold the barcode inside the frame.');
  await device.scanCode('4006381333931');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press('Save');
  await waitForText(/already has this barcode/);
  await device.capture('barcode-taken', {
    trigger: page.getByRole('button', { name: 'Save', exact: true }),
    scrollTo: page.getByText('Barcode', { exact: true }),
  });

  await fill('Barcode', '');
  await device.setOffline(true);
  await press('Save');
  await capture('waiting-to-upload', 'Waiting to upload');
  await page.route('**/photos', (route) => route.abort());
  await device.setOffline(false);
  await capture('upload-failed', 'Upload failed, trying again');
  await press('Edit');
  await capture('upload-failed-tiles', 'Edit item');

  // Other tests share this shop.
  await press('Delete item');
  await Promise.all([page.waitForResponse('**/sync/push'), press('Delete')]);
});

test('existing item and intake', async ({ openDevice }) => {
  const device = await openDevice('staff');
  const { page, press, fill, capture } = getControls(device);
  await device.navigate('/inventory');
  await press(/^Camel wool coat/);
  await press('Edit');
  await expect(
    page.getByRole('button', { name: 'Photo 4 of 4' }).last().locator('img'),
  ).toBeVisible();
  await capture('edit', /Anna Weber gets .* the shop keeps/);

  await device.navigate('/items/new?intake=1&barcode=9780141187761');
  await fill('Title', 'Linen shirt');
  await fill('Price', '18');
  await capture('scanned', 'New item');
  await press('Cancel');
  await capture('discard', 'Discard your changes?');
  await press('Keep editing');
  // Offline, so that the item stays out of the shop that other tests share.
  await device.setOffline(true);
  await press('Save, add next');
  await capture('intake', '1 added');
});

test('failures and long names', async ({ openDevice, apiUrl }) => {
  const { login, item } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(login);
  const { page, press, waitForText, capture, captureErrors } = getControls(device);
  await device.navigate('/items/unknown/edit');
  await capture('edit-deleted', 'No longer here');

  await captureQueryStates(device, 'edit', `/items/${item.id}/edit`);
  await device.capture('edit-long-names', { scrollTo: page.getByText('Title', { exact: true }) });
  await press('Delete item');
  await capture('delete', /deleted on every device/);
  await closeSheet(page);

  await device.navigate(`/items/new?copyOf=${item.id}`);
  await capture('copy', 'Another copy');
  await device.failQueries(/^insert/i);
  await captureErrors('save-failed', 'Save', /^That couldn’t be saved/);
  await device.restoreQueries();
  await press('Save');
  await waitForText('No photos');

  await device.navigate('/items/new');
  await page.evaluate(() => {
    window.relot.photos.takePhoto = () => Promise.resolve({ status: 'denied' });
    window.relot.scanner.permission = 'denied';
  });
  await press(/^Add photos/);
  await capture('photo-source', 'Choose from library');
  await press(/Take a photo/);
  await capture('camera-denied', 'Relot isn’t allowed to use the camera');
  await press('Scan barcode');
  await capture('scan-camera-denied', 'Relot can’t use the camera');
});

test('expired plan', async ({ openDevice, apiUrl }) => {
  const { login } = await createEdgeCaseShop(apiUrl);
  await requestAs(apiUrl, login, { method: 'POST', url: '/dev/trial' });
  const device = await openDevice(login);
  await device.navigate('/items/new');
  await getControls(device).capture('blocked-by-plan', 'See plans');
});

test('read-only member', async ({ openDevice, apiUrl }) => {
  const { login, item } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(await createReadOnlyOwner(apiUrl, login));
  await device.navigate(`/items/${item.id}/edit`);
  await getControls(device).capture('edit-read-only', 'You can only view');
});
