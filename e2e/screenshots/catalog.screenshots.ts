import { createShopAccount } from '../../tests/helpers/createShopAccount';
import { joinShop } from '../../tests/helpers/teamAccounts';
import { captureQueryStates } from '../support/captureQueryStates';
import { createEdgeCaseShop } from '../support/createEdgeCaseShop';
import { createReadOnlyOwner } from '../support/createReadOnlyOwner';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { closeSheet } from '../support/screenSteps';

test('categories, locations and containers', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, fill, capture, captureErrors } = getControls(device);
  await device.navigate('/categories');
  await capture('categories', /\d+ items/);
  await press('Actions for Shoes');
  await capture('category-menu', 'Add a subcategory');
  await closeSheet(page);
  await press('New category');
  await fill('Name', 'Shoes');
  await captureErrors('category-name-taken', 'Save', /already in use/);
  await closeSheet(page);

  await device.navigate('/locations');
  await capture('locations', 'This device');
  await press('New location');
  await press('Use my position');
  await capture('position-denied', 'Relot isn’t allowed to use your position');
  await closeSheet(page);

  await device.navigate('/containers');
  await capture('containers', 'Rail 2');
  await press('Actions for Rail 2');
  await press(/Rename or move/);
  await capture('container-sheet', 'Its items move with it.');
  await closeSheet(page);
  await press(/^\W*Rail 2/);
  await expect(page.locator('img').filter({ visible: true }).nth(5)).toBeVisible();
  await device.capture('container');
});

test('first use by staff', async ({ openDevice, apiUrl }) => {
  const device = await openDevice(await joinShop(apiUrl, await createShopAccount(apiUrl)));
  const { press, fill, capture } = getControls(device);
  await device.navigate('/locations');
  await capture('locations-staff', 'Only for owners');
  await captureQueryStates(device, 'categories', '/categories');
  await capture('categories-empty', 'No categories yet');
  await captureQueryStates(device, 'containers', '/containers');
  await capture('containers-empty', 'No containers yet');

  await press('New container');
  await fill('Name', 'Box 1');
  await press('Save');
  await press('Actions for Box 1');
  await press(/Delete/);
  await capture('delete', /printed label stops working/);
  await press('Cancel');
  await press(/^\W*Box 1/);
  await capture('container-empty', 'Nothing in here');
  await device.navigate('/containers/unknown');
  await capture('container-deleted', 'No longer here');
});

test('long names and the single plan', async ({ openDevice, apiUrl }) => {
  const { login, container } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(login);
  const { page, press, capture } = getControls(device);
  await captureQueryStates(device, 'container', `/containers/${container.id}`);
  await capture('container-long-names', 'In stock');
  await device.navigate('/containers');
  await capture('containers-long-names', container.code);
  await device.navigate('/categories');
  await press(/^Actions for Silk/);
  await press(/Delete/);
  await capture('delete-blocked', /still holds/);
  await closeSheet(page);

  const readOnlyDevice = await openDevice(await createReadOnlyOwner(apiUrl, login));
  const readOnlyControls = getControls(readOnlyDevice);
  await readOnlyDevice.navigate('/categories');
  await readOnlyControls.press('New category');
  await readOnlyControls.capture('read-only', 'You can only view');

  const singlePlanDevice = await openDevice(login);
  const singlePlanControls = getControls(singlePlanDevice);
  await captureQueryStates(singlePlanDevice, 'locations', '/locations');
  await singlePlanControls.capture('locations-long-name', /at least one location/);
  await singlePlanControls.press('New location');
  await singlePlanControls.capture('location-blocked-by-plan', 'Upgrade to add locations');
});
