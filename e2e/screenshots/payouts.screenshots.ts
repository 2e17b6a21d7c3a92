import { createConsignor } from '@/db/mutations/consignors';
import { createItem } from '@/db/mutations/items';

import { payOut } from '../../tests/helpers/payOut';
import { sellItems } from '../../tests/helpers/sellItems';
import { TestDevice } from '../../tests/helpers/TestDevice';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';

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
  await device.capture('adjustment-errors');
  await saveAdjustment(device, '99999.99', 'Advance on the estate, '.repeat(8));
  await expect(page.getByText('Nothing to pay')).toBeVisible();
  await device.capture('record-negative');

  await device.navigate('/payouts/bank');
  await page.getByRole('checkbox').nth(1).click();
  await device.capture('bank');
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText(/^Not in the file/)).toBeInViewport();
  await device.capture('bank-excluded');
  await getButton(device, /^Record \d+ payouts/).click();
  await expect(page.getByText(/^Record \d+ payouts\?/)).toBeVisible();
  await device.capture('bank-confirm');
  await getButton(device, 'Record payouts').click();
  await expect(getButton(device, 'Share file')).toBeVisible();
  await device.capture('transfer-file');

  await getButton(device, /· Transfer/).click();
  await getButton(device, 'More actions').click();
  await getButton(device, /^Void payout/).click();
  await expect(page.getByText('Void this payout?')).toBeVisible();
  await getButton(device, 'Void payout').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(device, 'Back').click();
  await expect(page.getByText(/can’t be shared any more/)).toBeVisible();
  await page.getByText(/can’t be shared any more/).scrollIntoViewIfNeeded();
  await device.capture('transfer-file-withheld');
  await getButton(device, 'Void all').click();
  await expect(page.getByText('Void every payout in this file?')).toBeVisible();
  await device.capture('transfer-file-void');
  await getButton(device, 'Void payouts').click();
  await expect(getButton(device, 'Make a new file')).toBeVisible();
  await expect(page.getByText('Payouts voided')).toBeHidden();
  await device.capture('transfer-file-voided');
});

test('payouts of a new shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  await device.failQueries(/"consignor_balances"/);
  await device.navigate('/payouts');
  await expect(getButton(device, 'Try again')).toBeVisible();
  await device.capture('load-error');
  await device.restoreQueries();
  await getButton(device, 'Try again').click();
  await expect(page.getByText('Nothing due')).toBeVisible();
  await device.capture('empty');
  await device.navigate('/payouts/bank');
  await expect(page.getByText('Pay everyone at once')).toBeVisible();
  await device.capture('bank-setup');
  await getButton(device, 'Add your IBAN').click();
  await page.getByRole('textbox', { name: 'IBAN' }).fill('DE89 3704 0044 0532 0130 01');
  await getButton(device, 'Save').click();
  await expect(page.getByText(/isn’t a valid IBAN/)).toBeVisible();
  await device.capture('bank-account-error');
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
  const title = 'Longcase clock with a painted dial, '.repeat(6).slice(0, 200);
  const fields = { title, priceCents: 9_999_999, consignorId, commissionPct: 12.5 };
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
