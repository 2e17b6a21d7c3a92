import { createConsignor } from '@/db/mutations/consignors';
import { createItem } from '@/db/mutations/items';

import { payOut } from '../../tests/helpers/payOut';
import { sellItems } from '../../tests/helpers/sellItems';
import { TestDevice } from '../../tests/helpers/TestDevice';
import { captureQueryStates } from '../support/captureQueryStates';
import { createReadOnlyOwner } from '../support/createReadOnlyOwner';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { LONG_TITLE } from '../support/longTitle';
import { createStockedShop, sellItem, submitSheet } from '../support/salesSteps';

test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, choose, capture } = getControls(device);

  await device.navigate('/sales');
  await capture('history', 'An item was sold twice');
  await press('Period');
  await choose('Choose dates');
  await capture('history-dates', 'Show sales');
  await submitSheet(page, 'Close');
  await page.getByRole('searchbox').fill('theremin');
  await capture('history-no-results', 'No sales found');
  await press('Show all sales');
  await press('Payment');
  await choose('Split');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(/\+ \d more.*Split/);
  await capture('sale', 'Share receipt');
  await press('Refund');
  await press('Whole sale');
  await device.capture('refund');
  await press(/^Refund €/);
  await capture('refund-confirm', 'Confirm refund');
});

test('staff', async ({ openDevice }) => {
  const device = await openDevice('staff');
  const { press, capture } = getControls(device);
  await device.navigate('/sales');
  await press(/Conflict$/);
  await capture('sale-staff', 'The owner will decide what happens with it');
});

test('new shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { capture } = getControls(device);
  await captureQueryStates(device, 'history', '/sales');
  await capture('history-empty', 'No sales yet');
  await captureQueryStates(device, 'sale', '/sales/unknown');
  await capture('sale-not-found', 'Sale not found');
});

test('large sale, refunded as damaged', async ({ apiUrl, openDevice }) => {
  const login = await createStockedShop(apiUrl, [
    { title: LONG_TITLE, priceCents: 9_999_999, isConsigned: true },
  ]);
  const device = await openDevice(login);
  const { page, press, fill, capture, captureFrom } = getControls(device);
  await device.setOffline(true);
  await sellItem(device, 'VIN-A0001', 'Other');
  await device.navigate('/sales');
  await press(/^Hand-embroidered/);
  await capture('sale-large', 'Share receipt');
  const saleId = new URL(page.url()).pathname.split('/').at(-1);

  await press('Refund');
  await page.getByRole('switch', { name: /Damaged/ }).click();
  await fill('Reason', 'The lining is torn at the left shoulder');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await capture('refund-large', 'More than was paid this way');
  await press(/^Refund €/);
  await device.failQueries(/^insert into "refunds"/);
  await press('Confirm refund');
  await capture('refund-failed', /couldn’t be saved/);
  await device.restoreQueries();
  await press('Confirm refund');
  await capture('refund-receipt', 'Refunded in cash');
  await captureFrom('refund-receipt-lines', /^Refund for sale/);
  await press('Done');
  await capture('sale-refunded', 'Refunds');
  await press('Back');
  await capture('history-offline', 'Refunded');
  await device.navigate(`/sales/${saleId}/refund`);
  await capture('refund-settled', 'Already refunded');
});

test('refund of a sale that was paid out', async ({ apiUrl, openDevice }) => {
  const owner = new TestDevice(apiUrl);
  const login = await owner.createShop();
  const consignorId = await owner.mutate(createConsignor, { name: 'Anna Weber' });
  const fields = { title: 'Table radio', priceCents: 4500, consignorId, commissionPct: 40 };
  const saleId = await owner.mutate(sellItems, [(await owner.mutate(createItem, fields)).id]);
  await owner.mutate(payOut, { consignorId });
  await owner.sync();
  await owner.dispose();

  const device = await openDevice(login);
  await device.navigate(`/sales/${saleId}/refund`);
  await getControls(device).capture('refund-paid-out', 'Anna Weber has already been paid');
});

test('read-only owner', async ({ apiUrl, openDevice }) => {
  const login = await createStockedShop(apiUrl, []);
  const device = await openDevice(await createReadOnlyOwner(apiUrl, login));
  await device.navigate('/sales/unknown/refund');
  await getControls(device).capture('refund-blocked-by-plan', 'You can only view');
});
