import { readPdfPages, renderPdf } from '../../tests/helpers/pdf';
import { renderFacts, renderParagraph, renderSection, renderTable, renderTotals } from './blocks';
import { renderDocument } from './layout';

const ROW_NUMBERS = Array.from({ length: 120 }, (_, index) => index + 1);

describe('a rendered document', () => {
  let pages: string[];

  beforeAll(async () => {
    const printJob = renderDocument({
      shop: { name: 'Vintage Nord', address: 'Marktstraße 12\nHamburg', taxNumber: 'DE123456789' },
      title: 'Statement',
      body: [
        renderFacts([
          { label: 'Consignor', value: '<b>Anna</b> & Co' },
          { label: 'Date', value: '1 Apr 2027' },
        ]),
        renderTable<number>(
          [
            { header: 'SKU', kind: 'code', getCell: (rowNumber) => `ROW-${rowNumber}` },
            { header: 'Item', getCell: (rowNumber) => `${'x'.repeat(200)} END-${rowNumber}` },
            { header: 'Price', kind: 'amount', getCell: () => '€99,999.99' },
          ],
          ROW_NUMBERS,
        ),
        renderTotals([{ label: 'Total', value: '€11,999,998.80', isEmphasized: true }]),
        renderSection('Terms', renderParagraph('First line\nSecond line')),
      ],
    });
    pages = await readPdfPages(await renderPdf(printJob));
  });

  it("names the shop's tax number", () => {
    expect(pages[0]).toContain('Tax number DE123456789');
  });

  it('prints markup in a value as text', () => {
    expect(pages[0]).toContain('<b>Anna</b> & Co');
  });

  it('keeps every amount on the page beside a long unbroken title', () => {
    expect(pages.join('').match(/€99,999\.99/g)).toHaveLength(120);
  });

  it('splits no row over two pages', () => {
    const startCounts = pages.map((page) => page.match(/ROW-/g)?.length);
    expect(pages.map((page) => page.match(/END-/g)?.length)).toEqual(startCounts);
  });

  it('repeats the table header on the next page', () => {
    expect(pages[1]).toMatch(/SKU\s+ITEM\s+PRICE/);
  });

  it('keeps the line breaks of a paragraph', () => {
    expect(pages.at(-1)).toMatch(/First line\n\s*Second line/);
  });
});
