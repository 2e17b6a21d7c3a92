import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliane Freifrau von und zu Hohenberg-Schöningen '.repeat(3).trim();

function getControls(device: Device) {
  const { page } = device;
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).filter({ visible: true }).first();
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  return {
    page,

    press: (name: string | RegExp) => getButton(name).click(),
    choose: (name: string) => page.getByRole('radio', { name }).click(),
    fill: (name: string, text: string) => getField(name).fill(text),
    async capture(name: string, text: string | RegExp) {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await device.capture(name);
    },
  };
}

test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, fill, capture } = getControls(device);

  await device.navigate('/consignors');
  await capture('list', 'Anna Weber');
  await page.getByPlaceholder('Name, phone or email').fill('zzz');
  await capture('list-no-results', 'No one found');
  await page.getByPlaceholder('Name, phone or email').clear();
  await press(/\d\s*€[\d,.]+$/);
  await capture('detail-balance', /items? sold/);
  await press('Back');
  await press(/Anna Weber/);
  await choose('Items');
  await capture('detail-items', 'Camel wool coat');
  await choose('Contracts');
  await capture('detail-contracts', /^C-A/);
  await press(/^C-A/);
  await capture('contract-signed', 'Signed on');
  await press('Back');
  await press('Edit consignor');
  await capture('editor', 'Postal address');
  await press('Delete consignor');
  await capture('delete-blocked', /still in the shop/);
  await press('Done');

  await device.navigate('/contracts');
  await capture('contracts', /^C-A/);
  await choose('Needs attention');
  await capture('contracts-attention', 'Expired');
  await press(/Expired/);
  await capture('contract-expired', /unsold$/);
  await press('Decide items');
  await choose('Reduce price');
  await capture('unsold-reduce', 'Reduce by');
  await choose('Return');
  await press(/^Return \d/);
  await capture('unsold-confirm', /leaves your stock/);
  await press('Return');
  await capture('unsold-closed', 'Contract closed');

  await device.navigate('/consignors/new');
  await fill('Name', 'anna weber');
  await fill('IBAN', 'DE89 3704 0044 0532 0130 01');
  await press('Save');
  await capture('editor-errors', /valid IBAN/);
});

test('first intake', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { press, fill, capture } = getControls(device);

  await device.navigate('/contracts');
  await capture('contracts-empty', 'No contracts yet');
  await press('Contract terms');
  await capture('terms', /not legal advice/);
  await press('Cancel');
  await device.stallQueries(/from "consignors"/);
  await device.navigate('/consignors');
  await expect(device.page.getByLabel('Loading').filter({ visible: true })).toBeVisible();
  await device.capture('list-loading');
  await device.restoreQueries();
  await capture('list-empty', 'No consignors yet');
  await press('Add consignor');
  await fill('Name', LONG_NAME);
  await device.failQueries(/^insert into "consignors"/);
  await press('Save');
  await capture('editor-failed', /couldn’t be saved/);
  await device.restoreQueries();
  await press('Save');
  await capture('detail-new', 'Add an address for contracts');
  await press('New contract');
  await capture('contract-no-items', 'No items for a contract');
  await press('Start drop-off');
  await capture('intake-empty', 'What did they bring?');

  await press('Add first item');
  await fill('Title', 'Camel wool coat');
  await fill('Price', '120');
  await press('Save, add next');
  await expect(device.page.getByText('1 added')).toBeVisible();
  await fill('Title', 'Biedermeier walnut writing desk with its original brass fittings and key');
  await fill('Price', '99999.99');
  await press('Save, finish');
  await capture('intake', '2 items without a contract');
  await press('Make contract');
  await fill('Commission', '35');
  await capture('contract-editor', 'Use 35% for every item');
  await press('Save and preview');
  await capture('contract-draft', 'Ends, if signed today');
  await device.page.getByText('The consignor may collect').last().scrollIntoViewIfNeeded();
  await capture('contract-draft-terms', 'The consignor may collect');
  await device.setOffline(true);
  await press('Mark signed');
  await capture('contract-sign', /It runs from today/);
  await press('Yes, it’s signed');
  await capture('contract-signed-offline', 'Signed on');
  await press('Print labels');
  await expect(device.page.getByRole('heading', { name: /label/i }).first()).toBeVisible();

  await device.navigate('/contracts/unknown');
  await capture('contract-deleted', 'No longer here');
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
