import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';

const ITEM_INSERT_PATTERN = /^insert into "items"/;
const ROWS = [
  'Item name,Price,SKU,Barcode,Category,Shelf,Consignor,Split,Date received,Qty,Colour',
  'Camel wool coat,120.00,A-1,4006381333931,Clothing > Coats,Rail 2,Anna Weber,60%,01/02/2024,1,Camel',
  'Oil painting of a harbour,,A-2,,Art,,,,,1,',
  `${'Hand-knitted cardigan with horn buttons '.repeat(5).trim()},99999.99,A-3,4.00638E+12,Clothing,,,,,1,Grey`,
  'Silk scarf,ask Maya,A-4,,Accessories,,,,,1,Red',
  'Leather belt,9.00,A-1,,Accessories,,,,,1,Brown',
  'Enamel mug,$6.50,A-5,,Home,Box 12,,,,297,Blue',
];
const CONSIGNOR_ROWS = [
  'Name;Email;IBAN;Balance',
  'Anna Weber;anna@example.com;DE89370400440532013000;142,50',
  'Jonas Richter;;DE00;-12,00',
  'Maya Okafor;maya@example.com;;',
];

function createSteps(device: Device) {
  const { page } = device;
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const choose = (name: RegExp) => page.getByRole('radio', { name }).click();
  const captureWith = async (text: string, name: string) => {
    await expect(page.getByText(text).first()).toBeVisible({ timeout: 60_000 });
    await device.capture(name);
  };
  const chooseFile = async (content: string) => {
    const fileChooser = page.waitForEvent('filechooser');
    await press('Choose a file');
    const file = { name: 'stock-2027.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
    await (await fileChooser).setFiles(file);
  };
  return { page, press, choose, captureWith, chooseFile };
}

test('items', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page, press, choose, captureWith, chooseFile } = createSteps(device);

  await device.navigate('/inventory');
  await captureWith('No items yet', 'entry');
  await press('Import a spreadsheet');
  await captureWith('Your labels still scan', 'start');
  await chooseFile(ROWS[0]!);
  await captureWith('no rows below', 'file-error');

  await chooseFile(ROWS.join('\n'));
  await captureWith('Tap a column', 'columns');
  await press('Continue');
  await choose(/^The consignor’s/);
  await choose(/Feb/);
  await choose(/^My shop’s currency/);
  await device.capture('questions', { scrollTo: page.getByRole('radiogroup').first() });
  await device.capture('questions-end', { scrollTo: page.getByRole('radiogroup').last() });
  await press('Continue');
  await captureWith('Items to import', 'preview');
  await choose(/^Also new/);
  await captureWith('New consignor', 'preview-new');
  await choose(/^Problems/);
  await device.capture('preview-problems', {
    scrollTo: page.getByRole('radio', { name: /^Problems/ }),
  });

  await device.stallQueries(ITEM_INSERT_PATTERN);
  await press('Import 300 items');
  await expect(page.getByText('keep selling')).toBeVisible();
  await page.reload();
  await captureWith('The import was interrupted', 'interrupted');
  await device.stallQueries(ITEM_INSERT_PATTERN);
  await press('Continue');
  await captureWith('keep selling', 'progress');
  await device.restoreQueries();
  await captureWith('300 items imported', 'complete');
});

test('consignors', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page, press, captureWith, chooseFile } = createSteps(device);

  await device.navigate('/import');
  await chooseFile(CONSIGNOR_ROWS.join('\n'));
  await page.getByRole('button', { name: /^Balance/ }).click();
  await captureWith('Don’t import', 'column-field');
  await press('Close');
  await press('Continue');
  await captureWith('Consignors to import', 'preview-consignors');

  await device.failQueries(/^insert into "consignors"/);
  await press('Import 3 consignors');
  await captureWith('The import stopped', 'failed');
  await press('Stop here');
  await captureWith('Stop this import?', 'stop');
  await press('Cancel');
  await device.restoreQueries();
  await press('Continue');
  await press('Import more');

  await chooseFile(CONSIGNOR_ROWS.join('\n'));
  await press('Continue');
  await captureWith('already in your shop', 'preview-nothing-new');
});
