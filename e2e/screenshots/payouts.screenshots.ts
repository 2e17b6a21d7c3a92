import { createConsignor } from '@/db/mutations/consignors';
import { createItem } from '@/db/mutations/items';

import { payOut } from '../../tests/helpers/payOut';
import { sellItems } from '../../tests/helpers/sellItems';
import { TestDevice } from '../../tests/helpers/TestDevice';
import { captureQueryStates } from '../support/captureQueryStates';
import { createReadOnlyOwner } from '../support/createReadOnlyOwner';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { LONG_NAME } from '../support/longName';
import { LONG_TITLE } from '../support/longTitle';

function getButton({ page }: Device, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

function getFirstDueRow({ page }: Device) {
  return page.getByRole('button', { name: /IBAN ending/ }).first();
}

async function openRecordPayout(device: Device) {
  await device.navigate('/payouts');
  await getFirstDueRow(device).click();
  await expect(getButton(device, /^Record payout/)).toBeVisible();
}

async function recordPayout(device: Device) {
  await getButton(device, /^Record payout/).click();
  await expect(getButton(device, 'Share PDF')).toBeVisible();
  await expect(device.page.getByText('Payout recorded')).toBeHidden();
}

async function saveAdjustment(device: Device, amount: string, reason: string) {
  await device.page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await device.page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await getButton(device, 'Save adjustment').click();
  await expect(device.page.getByRole('dialog')).toBeHidden();
}

// Stays offline, so that the shared demo shop keeps its balances.
test('payouts of the demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page } = device;
  await device.navigate('/payouts');
  await expect(getFirstDueRow(device)).toBeVisible();
  await device.capture('due');
  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect(getButton(device, /· Transfer/)).toBeVisible();
  await device.capture('paid');
  await page.getByRole('radio', { name: 'Due' }).click();

  await openRecordPayout(device);
  await device.capture('record');
  await device.setOffline(true);
  await device.failQueries(/^insert into "payouts"/);
  await getButton(device, /^Record payout/).click();
  await expect(page.getByText(/couldn’t be saved/)).toBeVisible();
  await device.capture('record-failed');
  await device.restoreQueries();
  await recordPayout(device);
  await device.capture('statement');
  await getButton(device, /Pay with your banking app/).click();
  await expect(page.getByText('Scan to transfer')).toBeVisible();
  await device.capture('qr-code');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await getButton(device, 'More actions').click();
  await getButton(device, /^Void payout/).click();
  await page.getByRole('textbox', { name: /Reason/ }).fill('She collects it in cash next week');
  await device.capture('void');
  await getButton(device, 'Void payout').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Payout voided')).toBeHidden();
  await device.capture('statement-voided');

  await openRecordPayout(device);
  await getButton(device, 'Adjust').click();
  await page.getByRole('radio', { name: 'Deduct' }).click();
  await getButton(device, 'Save adjustment').click();
  await expect(page.getByText('Enter an amount above zero.')).toBeVisible();
  await device.capture('adjustment-errors', { trigger: getButton(device, 'Save adjustment') });
  await saveAdjustment(device, '99999.99', 'Advance on the estate, '.repeat(8));
  await expect(page.getByText('Nothing to pay')).toBeVisible();
  await device.capture('record-negative');
});

test('payouts of a new shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { choose, capture } = getControls(device);
  await captureQueryStates(device, 'record', '/payouts/new?consignorId=unknown');
  await capture('record-deleted', 'No longer here');
  await captureQueryStates(device, 'due', '/payouts');
  await capture('due-empty', 'Nothing due');
  await choose('Paid');
  await capture('paid-empty', 'No payouts yet');
  await device.navigate('/payouts/unknown');
  await capture('statement-deleted', 'No longer here');
});

test('payouts of a read-only owner', async ({ apiUrl, openDevice }) => {
  const owner = new TestDevice(apiUrl);
  const login = await owner.createShop();
  const consignorId = await owner.mutate(createConsignor, { name: LONG_NAME });
  const fields = { title: 'Grand piano', priceCents: 9_999_999, consignorId, commissionPct: 0 };
  await owner.mutate(sellItems, [(await owner.mutate(createItem, fields)).id]);
  await owner.sync();
  await owner.dispose();

  const device = await openDevice(await createReadOnlyOwner(apiUrl, login));
  const { press, capture } = getControls(device);
  await device.navigate('/payouts');
  await capture('due-large', 'No IBAN');
  await press(/Maximiliane/);
  await capture('record-blocked-by-plan', 'You can only view');
  await press('Back');
  await press('Pay by bank file');
  await capture('bank-blocked-by-plan', 'You can only view');
});

test('payouts of a shop in Swiss francs', async ({ apiUrl, openDevice }) => {
  const register = new TestDevice(apiUrl);
  const login = await register.createShop();
  await register.mutate(
    (context) => context.updateRow('shop', context.shop.id, { currency: 'CHF' }),
    undefined,
  );
  const consignor = { name: 'Regula Aeschlimann', iban: 'CH9300762011623852957' };
  const consignorId = await register.mutate(createConsignor, consignor);
  const fields = { title: LONG_TITLE, priceCents: 9_999_999, consignorId, commissionPct: 12.5 };
  await register.mutate(sellItems, [(await register.mutate(createItem, fields)).id]);
  await register.sync();
  await register.dispose();

  const device = await openDevice(login);
  await openRecordPayout(device);
  await device.capture('francs-record');
  await recordPayout(device);
  await device.capture('francs-statement');
  await device.navigate('/payouts/bank');
  await expect(device.page.getByText('For shops in euros')).toBeVisible();
  await device.capture('francs-bank');
});

test('a payout recorded on two devices', async ({ apiUrl, openDevice }) => {
  const [first, second] = [new TestDevice(apiUrl), new TestDevice(apiUrl)];
  const login = await first.createShop();
  const name = 'Maximiliane von Hohenzollern-Sigmaringen und Erbengemeinschaft';
  const consignorId = await first.mutate(createConsignor, { name });
  const fields = { title: 'Grand piano', priceCents: 9_999_999, consignorId, commissionPct: 12.5 };
  await first.mutate(sellItems, [(await first.mutate(createItem, fields)).id]);
  await first.sync();
  await second.logIn(login);
  await second.sync();
  for (const register of [first, second]) await register.mutate(payOut, { consignorId });
  for (const register of [first, second]) {
    await register.sync();
    await register.dispose();
  }

  const device = await openDevice(login);
  await device.navigate('/payouts');
  await expect(getButton(device, /recorded twice/)).toBeVisible();
  await device.capture('due-duplicate');
  await getButton(device, /recorded twice/).click();
  await expect(getButton(device, 'Both were paid')).toBeVisible();
  await device.capture('statement-duplicate');
  await device.navigate(`/consignors/${consignorId}`);
  await expect(device.page.getByText('Counted twice in earlier payouts')).toBeVisible();
  await device.capture('consignor-negative');
});
