import { createConsignor } from '@/db/mutations/consignors';
import { createContract } from '@/db/mutations/contracts';
import { createItem, deleteItem } from '@/db/mutations/items';

import { TestDevice } from '../../tests/helpers/TestDevice';
import { captureQueryStates } from '../support/captureQueryStates';
import { createReadOnlyOwner } from '../support/createReadOnlyOwner';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { LONG_NAME } from '../support/longName';
import { LONG_TITLE } from '../support/longTitle';

test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, capture } = getControls(device);

  await device.navigate('/contracts');
  await capture('list', /^C-A/);
  await press('New contract');
  await capture('choose-consignor', 'Who is it for?');
  await press('Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(/Signed$/);
  await capture('signed', 'Signed on');
  await press('Back');
  await choose('Needs attention');
  await capture('list-attention', 'Expired');
  await press(/Expired/);
  await capture('expired', /unsold$/);
  await press('Decide items');
  await choose('Reduce price');
  await capture('unsold-reduce', 'Reduce by');
  // Offline, so that the shared demo shop keeps its expired contract.
  await device.setOffline(true);
  await choose('Return');
  await press(/^Return \d/);
  await capture('unsold-confirm', /leaves your stock/);
  await press('Return');
  await capture('unsold-closed', 'Contract closed');
});

test('new shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { press, choose, capture } = getControls(device);

  await captureQueryStates(device, 'list', '/contracts');
  await capture('list-empty', 'No contracts yet');
  await choose('Needs attention');
  await capture('list-no-results', 'Nothing to decide');
  await press('Contract terms');
  await capture('terms', /not legal advice/);
  await device.navigate('/contracts/unknown');
  await capture('deleted', 'No longer here');
  await device.navigate('/contracts/unknown/edit');
  await capture('editor-not-draft', 'No longer a draft');
});

test('first intake', async ({ apiUrl, openDevice }) => {
  const owner = new TestDevice(apiUrl);
  const login = await owner.createShop();
  const consignorId = await owner.mutate(createConsignor, { name: LONG_NAME });
  await owner.sync();
  await owner.dispose();

  const device = await openDevice(login);
  const { press, fill, waitForText, capture, captureFrom, captureErrors } = getControls(device);
  await device.navigate(`/consignors/${consignorId}`);
  await press('New contract');
  await capture('editor-no-items', 'No items for a contract');
  await device.navigate(`/consignors/${consignorId}/intake`);
  await capture('intake-empty', 'What did they bring?');

  await press('Add first item');
  await fill('Title', 'Camel wool coat');
  await fill('Price', '120');
  await press('Save, add next');
  await waitForText('1 added');
  await fill('Title', LONG_TITLE);
  await fill('Price', '99999.99');
  await press('Save, finish');
  await capture('intake', '2 items without a contract');
  await press('Make contract');
  await fill('Commission', '35');
  await capture('editor', 'Use 35% for every item');
  await captureFrom('editor-items', '2 of 2 selected');
  await fill('Duration in days', '0');
  await captureErrors('editor-errors', 'Save and preview', /^Enter whole days/);
  await fill('Duration in days', '90');
  await press('Save and preview');
  await capture('draft', 'Ends, if signed today');
  await captureFrom('draft-items', 'Camel wool coat');
  await captureFrom('draft-terms', /^Terms$/);
  await device.setOffline(true);
  await press('Mark signed');
  await capture('sign', /It runs from today/);
  await press('Yes, it’s signed');
  await capture('signed-offline', 'Signed on');
});

test('outdated draft, seen by a read-only owner', async ({ apiUrl, openDevice }) => {
  const owner = new TestDevice(apiUrl);
  const login = await owner.createShop();
  const consignorId = await owner.mutate(createConsignor, { name: LONG_NAME });
  const fields = { title: 'Table radio', priceCents: 4500, consignorId, commissionPct: 40 };
  const { id: deletedItemId } = await owner.mutate(createItem, fields);
  const { id: itemId } = await owner.mutate(createItem, fields);
  await owner.mutate(createContract, {
    consignorId,
    itemIds: [deletedItemId, itemId],
    commissionPct: 40,
    durationDays: 90,
    unsoldRule: 'return',
  });
  await owner.mutate(deleteItem, deletedItemId);
  await owner.sync();
  await owner.dispose();

  const device = await openDevice(await createReadOnlyOwner(apiUrl, login));
  const { press, capture } = getControls(device);
  await device.navigate('/contracts');
  await capture('list-long-name', /^C-A/);
  await press(/Maximiliane/);
  await capture('draft-outdated', '1 item is left out');
  await press('More actions');
  await capture('menu', 'Delete draft');
  await press('Delete draft');
  await capture('blocked-by-plan', 'You can only view');
});
