import type { Locator, Page } from '@playwright/test';

import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { joinShop, requestAs } from '../../tests/helpers/teamAccounts';
import { expect, test } from '../support/fixtures';
import { LONG_TITLE } from '../support/longTitle';
import { pickPhotos } from '../support/photoSteps';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('item editor', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await device.navigate('/items/new');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await device.capture('new');

  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a price.')).toBeVisible();
  await device.capture('errors');

  await pickPhotos(page);
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Pleated midi dress');
  await page.getByRole('textbox', { name: 'Price' }).fill('32.50');
  await getButton(page, /^Consignor:/).click();
  await page.getByRole('radio', { name: 'Anna Weber' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(/Anna Weber gets/)).toBeVisible();
  await device.capture('filled');

  const draggedUri = (await getButton(page, 'Photo 3 of 3').locator('img').getAttribute('src'))!;
  await getButton(page, 'Photo 3 of 3').hover();
  await page.mouse.down();
  // Longer than the long press that starts a drag.
  await page.waitForTimeout(600);
  const coverBox = (await getButton(page, 'Photo 1 of 3').boundingBox())!;
  await page.mouse.move(coverBox.x + 40, coverBox.y + 40, { steps: 12 });
  await page.mouse.up();
  await expect(getButton(page, 'Photo 1 of 3').locator('img')).toHaveAttribute('src', draggedUri);
  await getButton(page, 'Photo 2 of 3').click();
  await expect(getButton(page, 'Make it the cover')).toBeVisible();
  await device.capture('photo-menu');
  await closeSheet(page);

  await getButton(page, 'Scan barcode').click();
  await expect(page.getByText('Hold the barcode inside the frame.')).toBeVisible();
  await device.capture('scan');
  await device.scanCode('4006381333931');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(page.getByText(/already has this barcode/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
  await device.capture('barcode-taken');

  await page.getByRole('textbox', { name: 'Barcode' }).fill('');
  await device.setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await device.capture('waiting-to-upload');
  await page.route('**/photos', (route) => route.abort());
  await device.setOffline(false);
  await expect(page.getByText('Upload failed, trying again')).toBeVisible();
  await device.capture('upload-failed');
  await getButton(page, /^Edit/).click();
  await expect(page.getByRole('heading', { name: 'Edit item' })).toBeVisible();
  await device.capture('upload-failed-tiles');
});

test('existing item and intake', async ({ openDevice }) => {
  const device = await openDevice('staff');
  const { page } = device;
  await device.navigate('/inventory');
  await page.getByText('Camel wool coat').first().click();
  await getButton(page, 'Photo 1 of 4').click();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await device.capture('viewer');
  await getButton(page, 'Zoom in').click();
  await device.capture('viewer-zoomed');
  await closeSheet(page);

  await getButton(page, /^Edit/).click();
  await expect(page.getByText(/Anna Weber gets .* the shop keeps/)).toBeVisible();
  await expect(getButton(page, 'Photo 4 of 4').last().locator('img')).toBeVisible();
  await device.capture('edit');
  await getButton(page, 'Delete item').click();
  await expect(page.getByText(/deleted on every device/)).toBeVisible();
  await device.capture('delete');
  await closeSheet(page);

  await device.navigate('/items/new?intake=1&barcode=9780141187761');
  await expect(page.getByRole('heading', { name: 'New item' })).toBeVisible();
  await device.capture('scanned');
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Linen shirt');
  await page.getByRole('textbox', { name: 'Price' }).fill('18');
  await getButton(page, 'Save, add next').click();
  await expect(page.getByText('1 added')).toBeVisible();
  await device.capture('intake');
});

test('categories, locations and containers', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await device.navigate('/categories');
  await expect(page.getByText(/\d+ items/).last()).toBeVisible();
  await device.capture('categories');
  await getButton(page, 'New category').click();
  await page.getByRole('radio').nth(2).click();
  await device.capture('category-sheet');
  await closeSheet(page);

  await device.navigate('/locations');
  await expect(page.getByText('This device')).toBeVisible();
  await device.capture('locations');
  await getButton(page, 'New location').click();
  await getButton(page, 'Use my position').click();
  await device.capture('location-sheet');
  await closeSheet(page);

  await device.navigate('/containers');
  await expect(getButton(page, 'Actions for Rail 2').first()).toBeVisible();
  await device.capture('containers');
  await getButton(page, 'Actions for Rail 2').first().click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText(/still holds/)).toBeVisible();
  await device.capture('delete-blocked');
  await getButton(page, 'Show items').click();
  await expect(page.getByRole('heading', { name: 'Rail 2' })).toBeVisible();
  await expect(page.locator('img').filter({ visible: true }).nth(5)).toBeVisible();
  await device.capture('container');
  await getButton(page, 'QR label').click();
  await expect(page.getByRole('heading', { name: 'QR label' })).toBeVisible();
  await device.capture('container-label');
});

test('empty lists and refusals', async ({ openDevice, apiUrl }) => {
  const owner = await createShopAccount(apiUrl);
  const device = await openDevice(await joinShop(apiUrl, owner));
  const { page } = device;
  await device.navigate('/categories');
  await expect(page.getByText('No categories yet')).toBeVisible();
  await device.capture('categories-empty');
  await device.navigate('/containers');
  await expect(page.getByText('No containers yet')).toBeVisible();
  await device.capture('containers-empty');
  await device.navigate('/locations');
  await expect(page.getByText('Only for owners')).toBeVisible();
  await device.capture('locations-staff');

  await device.navigate('/items/unknown/edit');
  await expect(page.getByText('No longer here')).toBeVisible();
  await device.capture('edit-deleted');

  await device.navigate('/items/new');
  await page.evaluate(() => {
    window.relot.photos.takePhoto = () => Promise.resolve({ status: 'denied' });
  });
  await getButton(page, /^Add photos/).click();
  await getButton(page, 'Take a photo').click();
  await expect(page.getByText('Relot isn’t allowed to use the camera')).toBeVisible();
  await device.capture('camera-denied');

  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(LONG_TITLE);
  await page.getByRole('textbox', { name: 'Price' }).fill('99999.99');
  await device.failQueries(/^insert/i);
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^That couldn’t be saved/)).toBeVisible();
  await device.capture('save-failed');
  await device.restoreQueries();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: LONG_TITLE })).toBeVisible();

  await requestAs(apiUrl, owner, { method: 'POST', url: '/dev/trial' });
  const ownerDevice = await openDevice(owner);
  await ownerDevice.navigate('/items/new');
  await expect(getButton(ownerDevice.page, 'See plans')).toBeVisible();
  await ownerDevice.capture('blocked-by-plan');
});
