import { createConsignor } from '@/db/mutations/consignors';
import { setBankAccount } from '@/db/mutations/bankPayouts';
import { createItem } from '@/db/mutations/items';
import { createPayouts } from '@/db/mutations/payouts';

import { preparePayout } from '../../tests/helpers/payOut';
import { sellItems } from '../../tests/helpers/sellItems';
import { TestDevice } from '../../tests/helpers/TestDevice';
import { captureQueryStates } from '../support/captureQueryStates';
import { expect, test } from '../support/fixtures';
import { getControls } from '../support/getControls';
import { LONG_NAME } from '../support/longName';
import { submitSheet } from '../support/salesSteps';

const SHOP_IBAN = 'DE89370400440532013000';

// Stays offline, so that the shared demo shop keeps its balances.
test('demo shop', async ({ openDevice }) => {
  const device = await openDevice('owner');
  const { page, press, waitForText, capture, captureFrom } = getControls(device);
  await device.setOffline(true);

  await captureQueryStates(device, 'candidates', '/payouts/bank');
  await page.getByRole('checkbox').nth(1).click();
  await device.capture('candidates');
  await page.mouse.wheel(0, 5000);
  await captureFrom('candidates-excluded', /^Not in the file/);
  await press(/^Record \d+ payouts/);
  await capture('confirm', /^Record \d+ payouts\?/);
  await press('Record payouts');
  await capture('file', 'Share file');

  await press(/· Transfer/);
  await press('More actions');
  await press(/^Void payout/);
  await waitForText('Void this payout?');
  await submitSheet(page, 'Void payout');
  await press('Back');
  await capture('file-withheld', /can’t be shared any more/);
  await press('Void all');
  await capture('file-void', 'Void every payout in this file?');
  await press('Void payouts');
  await capture('file-voided', 'Make a new file');
});

test('new shop', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page, press, fill, capture, captureErrors } = getControls(device);
  await captureQueryStates(device, 'file', '/payouts/batches/unknown');
  await capture('file-unknown', 'No longer here');
  await device.navigate('/payouts/bank');
  await capture('setup', 'Pay everyone at once');
  await press('Add your IBAN');
  await fill('IBAN', 'DE89 3704 0044 0532 0130 01');
  await captureErrors('account-error', 'Save', /isn’t a valid IBAN/);
  await fill('IBAN', SHOP_IBAN);
  await submitSheet(page, 'Save');
  await expect(page.getByText('Bank account saved')).toBeHidden();
  await capture('candidates-empty', 'Nothing due');
});

test('a file of which one payout has not arrived', async ({ apiUrl, openDevice }) => {
  const owner = new TestDevice(apiUrl);
  const login = await owner.createShop();
  await owner.mutate(setBankAccount, { iban: SHOP_IBAN, bic: null });
  const consignor = { name: LONG_NAME, iban: 'FR1420041010050500013M02606' };
  const consignorId = await owner.mutate(createConsignor, consignor);
  const fields = { title: 'Grand piano', priceCents: 9_999_999, consignorId, commissionPct: 0 };
  const itemIds = [(await owner.mutate(createItem, fields)).id];
  await owner.mutate(sellItems, itemIds);
  const batchId = await owner.mutate(async (context) => {
    const input = await preparePayout(context, { consignorId, method: 'transfer' });
    const batch = { debtorIban: SHOP_IBAN, debtorBic: null, payoutCount: 2 };
    const id = context.createId();
    await createPayouts(context, [input], { batchId: id, batch });
    return id;
  }, undefined);
  await owner.mutate(sellItems, [(await owner.mutate(createItem, fields)).id]);
  await owner.sync();
  await owner.dispose();

  const device = await openDevice(login);
  const { capture } = getControls(device);
  await device.navigate(`/payouts/batches/${batchId}`);
  await capture('file-incomplete', 'Some payouts haven’t arrived yet');
  await device.navigate('/payouts/bank');
  await capture('candidates-large', '1 of 1 selected');
});
