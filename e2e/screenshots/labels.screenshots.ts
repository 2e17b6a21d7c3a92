import { captureQueryStates } from '../support/captureQueryStates';
import { createEdgeCaseShop } from '../support/createEdgeCaseShop';
import { test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { closeSheet } from '../support/screenSteps';

test('labels', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, capture, captureFrom } = getControls(device);
  await device.navigate('/inventory');
  await press(/^Camel wool coat/);
  await press('Print label code');
  await capture('item', 'Print 1 label');

  await device.navigate('/items/select');
  await press('Select all');
  await press('Print labels');
  await press('Next row');
  await captureFrom('start-position', 'Start at');
  await press(/^Printer offset/);
  await press('Move left');
  await device.capture('offset');
  await closeSheet(page);
  await press(/^Label paper/);
  await capture('stock', /^Dymo/);
  await choose('Dymo');
  await device.capture('roll');
});

test('failures and long names', async ({ openDevice, apiUrl }) => {
  const { login, item, container } = await createEdgeCaseShop(apiUrl);
  const device = await openDevice(login);
  const { capture } = getControls(device);
  await captureQueryStates(device, 'item', `/items/${item.id}/label`);
  await capture('item-long-title', '€99,999.99');
  await device.navigate(`/containers/${container.id}/label`);
  await capture('container-long-name', container.code);
  await device.navigate('/labels?itemIds=unknown');
  await capture('deleted', 'No labels to print');
});
