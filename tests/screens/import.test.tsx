// Loaded before the first test, whose timeout would otherwise include transforming the parsers.
import '@/hooks/useImport';

import { screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';

async function chooseFile(content: string) {
  const app = await renderApp({ url: '/import' });
  app.adapters.documentPicker.selection = { name: 'stock.csv', content };
  await app.pressButton('Choose a file');
  return app;
}

it('imports a file after the preview is confirmed', async () => {
  const app = await chooseFile('Title,Price,Qty\nMug,3.00,2');
  await app.pressButton('Continue');
  await app.pressButton('Import 2 items');
  expect(await screen.findByText('2 items imported')).toBeOnTheScreen();
});

it('uses a corrected column', async () => {
  const app = await chooseFile('Title,Tag\nMug,3.00');
  await app.pressButton(/^Tag/);
  await app.chooseOption('Price');
  await app.pressButton('Continue');
  expect(await screen.findByText('€3.00 at selling price')).toBeOnTheScreen();
});

it('shows the split as money', async () => {
  const app = await chooseFile('Title,Consignor,Split\nCoat,Anna,60');
  await app.pressButton('Continue');
  expect(await screen.findByRole('radio', { name: /^The shop’s/ })).toHaveTextContent(
    /consignor gets €40.00 and you keep €60.00/,
  );
});

it('does not continue past an unanswered question', async () => {
  const app = await chooseFile('Title;Price\nCoat;1.234');
  await app.pressButton('Continue');
  await screen.findByText('How much is “1.234”?');
  await app.pressButton('Continue');
  expect(await screen.findByText('Answer each question to continue.')).toBeOnTheScreen();
});

it('shares the rows left out after the import', async () => {
  const app = await chooseFile('Title,Price\nMug,3\nCoat,ask');
  await app.pressButton('Continue');
  await app.pressButton('Import 1 item');
  await app.user.press(await screen.findByText('Share the row left out'));
  await waitFor(() => expect(app.adapters.sharing.sharedFiles[0]?.text).toContain('Coat,ask'));
});

it('points to a value that is left out of an imported row', async () => {
  const app = await chooseFile('Title,EAN\nMug,4.00638E+12');
  await app.pressButton('Continue');
  await app.user.press(await screen.findByText('1 value is left out'));
  expect(await screen.findByText(/shortened this code/)).toBeOnTheScreen();
});

it('reports a failed write', async () => {
  const app = await chooseFile('Title,Price\nMug,3');
  await app.pressButton('Continue');
  app.adapters.databases.failNextWrite(/^insert into "items"/);
  await app.pressButton('Import 1 item');
  expect(await screen.findByText(/^The import stopped/)).toBeOnTheScreen();
});

it('names the limit of a file with too many rows', async () => {
  await chooseFile(`Title\n${'Mug\n'.repeat(50_001)}`);
  expect(await screen.findByText(/more than 50,000 rows/)).toBeOnTheScreen();
});

it('offers no import to staff', async () => {
  await renderApp({ url: '/inventory', rows: { members: [buildMember({ role: 'staff' })] } });
  await screen.findByRole('button', { name: 'Add' });
  expect(screen.queryByText('Import a spreadsheet')).toBeNull();
});
