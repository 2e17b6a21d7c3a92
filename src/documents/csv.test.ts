import { generateCsv, type CsvOptions, type CsvRow, type CsvType } from './csv';

async function writeCsv(types: CsvType[], rows: CsvRow[], options: Partial<CsvOptions> = {}) {
  const columns = types.map((type) => ({ header: type, type }));
  const defaults = { dialect: 'comma', fractionDigits: 2, timeZone: 'Europe/Berlin' } as const;
  let text = '';
  for await (const chunk of generateCsv(columns, [rows], { ...defaults, ...options }))
    text += chunk;
  return text;
}

async function writeBody(...parameters: Parameters<typeof writeCsv>) {
  const text = await writeCsv(...parameters);
  return text.slice(text.indexOf('\r\n') + 2, -2);
}

it('starts with a byte order mark and ends each line with CRLF', async () => {
  expect(await writeCsv(['text', 'money'], [['Hermès', 1250]])).toBe(
    '\uFEFFtext,money\r\nHermès,12.50\r\n',
  );
});

it('writes only the header for no rows', async () => {
  expect(await writeCsv(['text'], [])).toBe('\uFEFFtext\r\n');
});

it('pairs semicolons with decimal commas', async () => {
  expect(await writeBody(['money', 'number'], [[123_450, 37.5]], { dialect: 'semicolon' })).toBe(
    '1234,50;37,5',
  );
});

it('writes no decimals for a currency without minor units', async () => {
  expect(await writeBody(['money'], [[1500]], { fractionDigits: 0 })).toBe('1500');
});

it('keeps a negative amount a number', async () => {
  expect(await writeBody(['money'], [[-5]])).toBe('-0.05');
});

it('writes null as an empty cell and zero as an amount', async () => {
  expect(await writeBody(['money', 'money'], [[null, 0]])).toBe(',0.00');
});

it.each([
  ['=1+1', "'=1+1"],
  ['+49 40 123', "'+49 40 123"],
  ['-20%', "'-20%"],
  ['@home', "'@home"],
  ['\t=1', "'\t=1"],
  ['=1\n2', '"\'=1\n2"'],
  ["'=1", "''=1"],
  ["'70s dress", "'70s dress"],
  ['0012345678905', '0012345678905'],
  ['12" vinyl, mint', '"12"" vinyl, mint"'],
])('writes the text %j as %j', async (text, expectedCell) => {
  expect(await writeBody(['text'], [[text]])).toBe(expectedCell);
});

it('follows the change to summer time', async () => {
  const rows = [['2027-03-28T00:59:59.000Z'], ['2027-03-28T01:00:00.000Z']];
  expect(await writeBody(['time'], rows)).toBe('01:59:59\r\n03:00:00');
});
