import { buildWorkbook, readTable } from '../../tests/helpers/importFiles';
import { readSheets } from './readSheets';
import { proposeSettings } from './settings';

// Hermes has no Worker, which fflate would start through this module.
jest.mock('worker_threads', () => ({}));

async function listTitles(content: string | Uint8Array) {
  return [...(await readTable(content)).iterateValues('title')];
}

it('reads a workbook whose sheet exceeds 512 KB without a Worker', async () => {
  const rows = Array.from({ length: 8000 }, (_value, index) => [`Jacket number ${index}`, index]);
  const titles = await listTitles(buildWorkbook([['Title', 'Price'], ...rows]));
  expect([titles.length, titles.at(-1)]).toEqual([8000, 'Jacket number 7999']);
});

it('finds the header below a title that contains another delimiter', async () => {
  expect(await listTitles('Stock, March, 2024\n\nTitle;Price\nCoat, wool;1,50\n')).toEqual([
    'Coat, wool',
  ]);
});

it('does not take a data row for the header because its title is a known header', async () => {
  const [sheet] = await readSheets(Buffer.from('Coat,40\nHat,5\nShelf,20\nLamp,3'));
  expect(sheet?.headerIndex).toBe(0);
});

it('reads the date cells of a workbook', async () => {
  const rows = [
    ['Title', 'Date'],
    ['Coat', new Date('2024-02-01T18:30:00Z')],
  ];
  const table = await readTable(buildWorkbook(rows));
  expect([...table.iterateValues('intakeDate')]).toEqual(['2024-02-01']);
});

it('proposes the first sheet with known headers', () => {
  const notes = { name: 'Notes', rows: [['Read this first'], ['Prices in euros']], headerIndex: 0 };
  const stock = { name: 'Stock', rows: [['Title', 'Price']], headerIndex: 0 };
  expect(proposeSettings([notes, stock]).sheetIndex).toBe(1);
});

it('reads mixed line endings', async () => {
  expect(await listTitles('Title,Price\r\nCoat,1\nHat,2\rMug,3')).toEqual(['Coat', 'Hat', 'Mug']);
});

it('skips rows of only rules or unit signs', async () => {
  expect(await listTitles('Title,Price\n-,€\nCoat,1\n=====')).toEqual(['Coat']);
});

it('puts a title with a line break on one line', async () => {
  expect(await listTitles('Title,Price\n"Wool\n\tcoat",1')).toEqual(['Wool coat']);
});

it('skips a repeated header', async () => {
  expect(await listTitles('Title,Price\nCoat,1\nTitle,Price\nHat,2')).toEqual(['Coat', 'Hat']);
});

it.each([
  ['empty', Buffer.from('')],
  ['empty', Buffer.from('Title,Price\n,\n')],
  ['unreadable', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0])],
  ['unreadable', buildWorkbook([['Title'], ['Coat']]).slice(0, 100)],
  ['tooLarge', Buffer.alloc(20 * 1024 * 1024 + 1)],
  ['tooManyRows', Buffer.from(`Title\n${'Coat\n'.repeat(50_001)}`)],
])('rejects a file with the code %s', async (code, bytes) => {
  await expect(readSheets(bytes)).rejects.toMatchObject({ code });
});

it('names the row of an unclosed quotation mark', async () => {
  await expect(readTable('Title,Price\nHat,2\n"Coat,1\nMug,3')).rejects.toMatchObject({
    code: 'brokenQuote',
    rowNumber: 3,
  });
});
