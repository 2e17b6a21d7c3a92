import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { parse } from 'papaparse';

import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { fillField, pressButton, submitSheet } from '../support/salesSteps';

const STOCK_FILE = [
  'Stock list;;;;;',
  'Item #;Description;Tag Price;Consignor;Split %;Status',
  '1001;Wool coat;"€ 120,00";Aoife Byrne;60%;Available',
  '1002;Teapot;18,00;;;On hold',
  '1003;Table radio;45,50;;;SOLD',
  '1004;Brass lamp;35;;;Available',
].join('\n');

const INTAKE_ITEMS = [
  { title: 'Tweed jacket', price: '100' },
  { title: 'Cashmere jumper', price: '38,50' },
  { title: 'Trench coat', price: '89' },
];

async function signUp(page: Page, name: string): Promise<void> {
  await fillField(page, 'Your name', name);
  await fillField(page, 'Email', `${crypto.randomUUID()}@example.com`);
  await fillField(page, 'Password', 'correct horse battery');
  await pressButton(page, 'Continue');
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

/** Presses Back on `screenCount` screens in turn. */
async function goBack(page: Page, screenCount: number): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) {
    const url = page.url();
    await pressButton(page, /^Back( to .+)?$/);
    await expect(page).not.toHaveURL(url);
  }
}

async function expectButton(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
}

/** Charges the cart, which must total `amount`, and starts the next sale. */
async function chargeAmount(page: Page, amount: string, method: 'Cash' | 'Card'): Promise<void> {
  await pressButton(page, `Charge ${amount}`);
  await chooseOption(page, method);
  await pressButton(page, /^Confirm/);
  await pressButton(page, 'New sale');
}

async function sellForCash(device: Device, code: string, amount: string): Promise<void> {
  await openTab(device.page, 'Checkout');
  await device.scanCode(code);
  await chargeAmount(device.page, amount, 'Cash');
  await pressButton(device.page, /^Close Checkout/);
}

async function downloadText(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

// Every screen is reached by a tap, so a missing link fails the test.
test('a new shop gets from sign-up to its first export', async ({ openDevice }) => {
  const [owner, staff] = await Promise.all([openDevice(), openDevice()]);
  const { page } = owner;

  await test.step('create the shop', async () => {
    await pressButton(page, 'Create shop');
    await signUp(page, 'Nora Walsh');
    await fillField(page, 'Shop name', 'Second Chapter');
    await fillField(page, 'First location', 'Main Street');
    await pressButton(page, 'Create shop');
  });

  await test.step('import the former stock list', async () => {
    await pressButton(page, /^Import a spreadsheet/);
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose a file');
    const file = { name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(STOCK_FILE) };
    await (await fileChooser).setFiles(file);
    await pressButton(page, 'Continue');
    await chooseOption(page, /^The consignor’s/);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Import 3 items');
    await pressButton(page, 'See items');
  });

  await test.step('take in a consignor’s items at 30% and print their labels', async () => {
    await openTab(page, 'Dashboard');
    await pressButton(page, /^Add a consignor/);
    await fillField(page, 'Name', 'Maeve Kelly');
    await fillField(page, 'IBAN', 'IE29 AIBK 9311 5212 3456 78');
    await pressButton(page, 'Save');
    await pressButton(page, 'Start drop-off');
    for (const [index, { title, price }] of INTAKE_ITEMS.entries()) {
      await fillField(page, 'Title', title);
      await fillField(page, 'Price', price);
      await pressButton(page, 'Save, add next');
      await expect(page.getByText(`${index + 1} added`)).toBeVisible();
    }
    await pressButton(page, 'Done');
    await pressButton(page, 'Make contract');
    await fillField(page, 'Commission', '30');
    await pressButton(page, 'Save and preview');
    await pressButton(page, 'Mark signed');
    await submitSheet(page, 'Yes, it’s signed');
    await pressButton(page, 'Print labels');
    await pressButton(page, 'Print 3 labels');
    await expect
      .poll(() => page.evaluate(() => window.relot.printer.printedPages[0]))
      .toMatch(/SEC-A0001.*SEC-A0002.*SEC-A0003/s);
    await goBack(page, 3);
  });

  await test.step('serve two customers in a row', async () => {
    await openTab(page, 'Checkout');
    await owner.scanCode('SEC-A0001');
    await expectButton(page, 'Charge €100.00');
    await owner.scanCode('1002');
    await pressButton(page, 'Remove Teapot');
    await chargeAmount(page, '€100.00', 'Cash');

    await owner.scanCode('SEC-A0002');
    await pressButton(page, 'Add cart discount');
    await submitSheet(page, '10%');
    await chargeAmount(page, '€34.65', 'Card');
    await pressButton(page, /^Close Checkout/);
  });

  await test.step('pay the consignor in cash', async () => {
    // 70% of 100.00 and of 34.65
    await pressButton(page, 'Payouts due €94.26');
    await pressButton(page, /^Maeve Kelly/);
    await chooseOption(page, 'Cash');
    await pressButton(page, 'Record payout €94.26');
    await expectButton(page, 'Share PDF');
    await goBack(page, 2);
  });

  await test.step('invite a staff member', async () => {
    await openTab(page, 'More');
    await pressButton(page, 'Settings');
    await pressButton(page, 'Team');
    await pressButton(page, 'Invite someone');
    const inviteCode = await page.getByText(/^\w{5}-\w{5}$/).innerText();
    await goBack(page, 2);
    await openTab(page, 'Dashboard');

    await pressButton(staff.page, 'Join with invite code');
    await signUp(staff.page, 'Sam Doyle');
    await fillField(staff.page, 'Invite code', inviteCode);
    await pressButton(staff.page, 'Join shop');
    await expectButton(staff.page, 'In stock 4');
  });

  await test.step('sell offline on both devices', async () => {
    await Promise.all([owner.setOffline(true), staff.setOffline(true)]);
    await Promise.all([
      sellForCash(owner, '1001', '€120.00'),
      sellForCash(staff, 'SEC-A0003', '€89.00'),
    ]);
    await Promise.all([owner.setOffline(false), staff.setOffline(false)]);
    await expectButton(page, 'In stock 2');
    await expectButton(staff.page, 'In stock 2');
  });

  await test.step('refund an item whose share was paid out', async () => {
    await pressButton(page, /^Cashmere jumper/);
    await pressButton(page, 'Refund');
    await expect(page.getByText('€24.26 comes off their next payout.')).toBeVisible();
    await pressButton(page, 'Refund €34.65');
    await pressButton(page, 'Confirm refund');
    await pressButton(page, 'Done');
    await goBack(page, 1);
  });

  await test.step('pay the rest by bank file', async () => {
    // Aoife has 72.00 and no IBAN; Maeve has 62.30 − 24.26.
    await pressButton(page, 'Payouts due €110.04');
    await pressButton(page, 'Pay by bank file');
    await pressButton(page, 'Add your IBAN');
    await fillField(page, 'IBAN', 'DE89 3704 0044 0532 0130 00');
    await submitSheet(page, 'Save');
    await pressButton(page, 'Record 1 payout €38.04');
    await pressButton(page, /^Record payouts?$/);
    expect(await downloadText(page, 'Share file')).toContain('<CtrlSum>38.04</CtrlSum>');
    await goBack(page, 2);
  });

  await test.step('export the sales', async () => {
    await openTab(page, 'More');
    await pressButton(page, 'Export');
    await chooseOption(page, 'Year');
    const { data: rows } = parse<Record<string, string>>(await downloadText(page, 'Export CSV'), {
      header: true,
      skipEmptyLines: true,
    });
    const figures = rows.map((row) => [row.title, row.net, row.consignor_share, row.seller]);
    expect(figures.sort()).toEqual([
      ['Cashmere jumper', '34.65', '24.26', 'Nora Walsh'],
      ['Trench coat', '89.00', '62.30', 'Sam Doyle'],
      ['Tweed jacket', '100.00', '70.00', 'Nora Walsh'],
      ['Wool coat', '120.00', '72.00', 'Nora Walsh'],
    ]);
  });
});
