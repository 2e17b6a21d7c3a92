import { createConsignor } from '@/db/mutations/consignors';
import { createItem } from '@/db/mutations/items';

import { sellItems } from '../../tests/helpers/sellItems';
import { TestDevice } from '../../tests/helpers/TestDevice';
import { captureQueryStates } from '../support/captureQueryStates';
import { createReadOnlyOwner } from '../support/createReadOnlyOwner';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { LONG_NAME } from '../support/longName';
import { LONG_TITLE } from '../support/longTitle';

test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, fill, capture, captureErrors } = getControls(device);

  await device.navigate('/consignors');
  await capture('list', 'Anna Weber');
  await page.getByPlaceholder('Name, phone or email').fill('zzz');
  await capture('list-no-results', 'No one found');
  await page.getByPlaceholder('Name, phone or email').clear();
  await press(/\d\s*€[\d,.]+$/);
  await capture('detail-balance', /items? sold/);
  await choose('Payouts');
  await capture('detail-payouts', /· (Transfer|Cash)$/);
  await press('Back to Consignors');
  await press(/Anna Weber/);
  await choose('Items');
  await capture('detail-items', 'Camel wool coat');
  await choose('Contracts');
  await capture('detail-contracts', /^C-A/);
  await press('Edit consignor');
  await capture('editor', 'Postal address');
  await press('Delete consignor');
  await capture('delete-blocked', /still in the shop/);
  await press('Done');

  await device.navigate('/consignors/new');
  await fill('Name', 'anna weber');
  await fill('IBAN', 'DE89 3704 0044 0532 0130 01');
  await captureErrors('editor-errors', 'Save', /valid IBAN/);
  await fill('IBAN', '');
  await press('Save');
  await capture('editor-duplicate', 'Save anyway');
});

test('tabs in a short window', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, waitForText } = getControls(device);
  await page.setViewportSize({ width: 320, height: 568 });
  await device.navigate('/consignors');
  await press(/Anna Weber/);
  await choose('Items');
  await waitForText('Camel wool coat');
  await expect(page.getByRole('radio', { name: 'Items' })).toBeInViewport({ ratio: 1 });
});

test('first consignor', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { press, fill, capture } = getControls(device);

  await captureQueryStates(device, 'list', '/consignors');
  await capture('list-empty', 'No consignors yet');
  await press('Add consignor');
  await fill('Name', LONG_NAME);
  await device.failQueries(/^insert into "consignors"/);
  await press('Save');
  await capture('editor-failed', /couldn’t be saved/);
  await device.restoreQueries();
  await press('Save');
  await capture('detail-new', 'Add an address for contracts');
  await press('Edit consignor');
  await press('Delete consignor');
  await capture('delete', /They leave your list/);
});

test('unknown consignor', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  await captureQueryStates(device, 'detail', '/consignors/unknown');
  await getControls(device).capture('detail-deleted', 'No longer here');
});

test('large balance, seen by a read-only owner', async ({ apiUrl, openDevice }) => {
  const owner = new TestDevice(apiUrl);
  const login = await owner.createShop();
  const email = 'maximiliane.von-hohenberg-schoeningen@nachlassverwaltung.example.com';
  const consignorId = await owner.mutate(createConsignor, { name: LONG_NAME, email });
  await owner.mutate(createConsignor, { name: 'Anna Weber' });
  const fields = { title: LONG_TITLE, priceCents: 9_999_999, consignorId, commissionPct: 0 };
  await owner.mutate(sellItems, [(await owner.mutate(createItem, fields)).id]);
  await owner.sync();
  await owner.dispose();

  const device = await openDevice(await createReadOnlyOwner(apiUrl, login));
  const { press, capture } = getControls(device);
  await device.navigate('/consignors');
  await capture('list-large', 'Anna Weber');
  await press(/Maximiliane/);
  await capture('detail-large', '1 item sold');
  await press('Edit consignor');
  await capture('editor-blocked-by-plan', 'You can only view');
});

test('staff', async ({ openDevice }) => {
  const device = await openDevice('staff');
  const denial = device.page.getByText('Only for owners').filter({ visible: true });
  for (const href of ['/statistics', '/export', '/payouts', '/contracts', '/consignors'] as const) {
    await device.navigate(href);
    await expect(device.page).toHaveURL(href);
    await expect(denial).toBeVisible();
  }
  await device.capture('staff');
});
