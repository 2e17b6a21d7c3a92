import type { Item } from '@/db/schema';

import { buildConsignor, buildShop } from '../../tests/helpers/builders';
import { buildSignedContract } from '../../tests/helpers/contracts';
import { readPdfPages, renderPdf } from '../../tests/helpers/pdf';
import { renderContract } from './contract';
import { createDocumentFormatter } from './documentFormatter';

const formatter = createDocumentFormatter(buildShop(), { language: 'en', locale: 'en-GB' });

function renderSignedContract(itemFields: Partial<Item>[]) {
  const consignor = buildConsignor({ address: '3 Quai Perrache\n69002 Lyon' });
  const { contract } = buildSignedContract(consignor, itemFields);
  const { items, terms, parties, endDate } = contract;
  const content = { items: items!, terms: terms!, parties: parties!, endDate: endDate! };
  return renderContract({ contract, content }, formatter);
}

it('escapes an item’s title', () => {
  expect(renderSignedContract([{ title: '<b>Coat</b>' }]).html).toContain('&lt;b&gt;Coat');
});

describe('the PDF of 200 items', () => {
  let pages: string[];

  beforeAll(async () => {
    const items = Array.from({ length: 200 }, (_, index) => ({
      title: `Start${index} ${'with a long description '.repeat(index % 4)}End${index}`,
    }));
    pages = await readPdfPages(await renderPdf(renderSignedContract(items)));
  });

  it('lists every item with its price and share', () => {
    expect(pages.join('').match(/VIN-Z\d+ +Start.*€25\.00 +40% +€15\.00/g)).toHaveLength(200);
  });

  it('splits no row over two pages', () => {
    const listIndexes = (pattern: RegExp) => pages.map((page) => page.match(pattern));
    expect(listIndexes(/(?<=End)\d+/g)).toEqual(listIndexes(/(?<=Start)\d+/g));
  });

  it('repeats the column headers on each page with items', () => {
    const itemPages = pages.filter((page) => page.includes('Start'));
    expect(itemPages.length).toBeGreaterThan(3);
    expect(itemPages.filter((page) => !/SKU +ITEM +PRICE/.test(page))).toEqual([]);
  });

  it('names both parties on the first page', () => {
    expect(pages[0]).toMatch(/Claire Martin +Vintage Corner\s+3 Quai Perrache +12 Rue des Lilas/);
  });

  it('ends with both signature lines', () => {
    expect(pages.at(-1)).toMatch(
      /Claire Martin +Vintage Corner\s+(Place, date and signature\s*){2}$/,
    );
  });
});
