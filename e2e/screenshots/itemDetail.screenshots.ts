import { joinShop } from '../../tests/helpers/teamAccounts';
import { captureQueryStates } from '../support/captureQueryStates';
import { createEdgeCaseShop } from '../support/createEdgeCaseShop';
import { test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { chargeCart } from '../support/salesSteps';
import { closeSheet } from '../support/screenSteps';

test('detail and its menu', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, capture, captureFrom, captureErrors } = getControls(device);
  await device.navigate('/inventory');
  await press(/^Camel wool coat/);
  await capture('detail', /^Anna Weber gets/);

  await press('Photo 1 of 4');
  await capture('viewer', '1 of 4');
  await press('Zoom in');
  await device.capture('viewer-zoomed');
  await closeSheet(page);

  // The demo shop is shared by the run, so the changes below must not reach the server.
  await device.setOffline(true);
  await press('Add to cart');
  await capture('in-cart', 'In your cart');

  await press('More actions');
  await capture('menu', 'Remove from stock');
  await press(/^\W*Move/);
  await capture('move', 'Move to');
  await closeSheet(page);

  await press('More actions');
  await press(/Remove from stock/);
  await captureErrors('remove-invalid', 'Remove', 'Choose a reason.');
  await choose('Lost');
  await press('Remove');
  await capture('adjustment', /^Adjust/);
  await closeSheet(page);
  await captureFrom('history', /^Dry-cleaned/);
});

test('statuses, failures and long names', async ({ openDevice, apiUrl }) => {
  const { login, item, draft } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(login);
  const { page, press, capture, captureFrom } = getControls(device);
  await captureQueryStates(device, 'detail', `/items/${item.id}`);
  await capture('long-title', 'No photos');
  await captureFrom('long-names', 'Condition');
  await press('More actions');
  await press(/Return to consignor/);
  await capture('return-long-names', /leaves your stock/);
  await closeSheet(page);

  const staffDevice = await openDevice(await joinShop(apiUrl, login));
  await staffDevice.navigate('/checkout');
  await staffDevice.scanCode(item.sku);
  await captureFrom('reserved-elsewhere', /^In the cart at register/);
  await chargeCart(staffDevice);
  await captureFrom('sold', /^Sold for/);

  await device.navigate(`/items/${draft.id}`);
  await capture('draft', 'Finish draft');
  await device.navigate('/items/unknown');
  await capture('deleted', 'This item was deleted');
});
