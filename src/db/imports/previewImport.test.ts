import { generateLeftOutCsv } from '@/import/describeProblem';
import { assignColumn } from '@/import/matchColumns';

import { buildConsignor, buildItem } from '../../../tests/helpers/builders';
import { previewFile } from '../../../tests/helpers/previewFile';

it('joins the parts of an address in postal order', async () => {
  const { consignors } = await previewFile('City,Zip,Street,Name\nBerlin,10115,Lindenweg 4,Anna');
  expect(consignors).toMatchObject([{ address: 'Lindenweg 4, 10115, Berlin' }]);
});

describe('columns', () => {
  it.each([
    'Title,Price,Price paid\nCoat,40,10',
    'Title,Price (new),Price\nCoat,200,40',
    'Title,Variant Price,Price / International\nCoat,40,55',
    'Title,Price excl. VAT,Price incl. VAT\nCoat,33.33,40',
    'Title,Price [net],Price\nCoat,33.33,40',
    'Title,Price each\nCoat,40',
    'Title,Price,Price Soho,Current Quantity Soho\nCoat,35,40,1',
  ])('takes the selling price from %j', async (content) => {
    expect((await previewFile(content)).items).toMatchObject([{ priceCents: 4000 }]);
  });

  it('imports an item that is on hold as in stock', async () => {
    const { items } = await previewFile('Title,Price,Status\nCoat,40,On hold');
    expect(items).toMatchObject([{ status: 'in_stock' }]);
  });

  it('names the item whose row has a problem', async () => {
    const { problems } = await previewFile('Title,Price\nCoat,TBD');
    expect(problems).toMatchObject([{ rowName: 'Coat', cause: 'invalidAmount' }]);
  });

  it('leaves out the rows that a Sold column marks', async () => {
    const { items } = await previewFile('Title,Sold\nCoat,yes\nHat,no\nMug,\nBelt,x\nLamp,0');
    expect(items.map(({ title }) => title)).toEqual(['Hat', 'Mug', 'Lamp']);
  });

  it('removes the decimals that a number format adds to a barcode', async () => {
    const { items } = await previewFile('Title,EAN\nCoat,4006381333931.00');
    expect(items).toMatchObject([{ barcode: '4006381333931' }]);
  });
});

describe('questions', () => {
  it.each([
    ['decimalSeparator', 'Title;Price\nCoat;1.234'],
    ['currencySign', 'Title,Price\nCoat,$40'],
    ['dateOrder', 'Title,Date\nCoat,01/02/2024'],
    ['split', 'Title,Consignor,Split\nCoat,Anna,60%'],
    ['percentScale', 'Title,Consignor,Commission\nCoat,Anna,0.4'],
    ['percentScale', 'Title,Consignor,Commission\nCoat,Anna,40%\nHat,Anna,0.4'],
    ['vendor', 'Title,Vendor\nCoat,Anna'],
    ['store', 'Name,In stock [North],In stock [South]\nCoat,1,2'],
    ['unknownLocations', 'Title,Location\nCoat,Attic'],
  ])('asks for %s', async (id, content) => {
    expect((await previewFile(content)).questionIds).toEqual([id]);
  });

  it("asks nothing about the shop's own currency sign", async () => {
    expect((await previewFile('Title,Price\nCoat,€40')).questionIds).toEqual([]);
  });

  it.each([
    ['shopCurrency', ['Coat', 'Hat']],
    ['otherCurrency', ['Hat']],
  ])('with currencySign %s, imports %j', async (currencySign, expectedTitles) => {
    const { items } = await previewFile('Title,Price\nCoat,$40\nHat,12', { currencySign });
    expect(items.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('asks nothing when another cell proves the decimal separator', async () => {
    expect(await previewFile('Title;Price\nCoat;1.234\nHat;12,50')).toMatchObject({
      questionIds: [],
      items: [{ priceCents: 123_400 }, { priceCents: 1250 }],
    });
  });

  it.each([
    ['60%', { split: 'shop' }, 60],
    ['60%', { split: 'consignor' }, 40],
    ['60/40', { split: 'consignor' }, 40],
    ['0.625', { split: 'consignor', percentScale: 'fraction' }, 37.5],
  ])('reads the split %s with %j as a commission of %d', async (split, answers, commissionPct) => {
    const { items } = await previewFile(`Title,Consignor,Split\nCoat,Anna,${split}`, answers);
    expect(items).toMatchObject([{ commissionPct }]);
  });
});

describe('problems', () => {
  it.each([
    [',12,,', 'Title', 'missingName'],
    [`${'a'.repeat(201)},12,,`, 'Title', 'tooLong'],
    ['Coat,ask,,', 'Price', 'invalidAmount'],
    ['Coat,-5,,', 'Price', 'negativeAmount'],
    ['Coat,1000000,,', 'Price', 'amountTooHigh'],
    ['Coat,1.234,,', 'Price', 'ambiguousNumber'],
    ['Coat,12,1.5,', 'Qty', 'invalidQuantity'],
    ['Coat,12,4006381333931,', 'Qty', 'tooManyItems'],
    ['Coat,12,1,sold', 'Status', 'sold'],
    ['Coat,12,50,1,active', '', 'extraCells'],
    ['Coat,12,50,,', '', 'extraCells'],
    ['Total,120,,', '', 'totalRow'],
  ])('leaves out %s', async (row, column, cause) => {
    const result = await previewFile(`Title,Price,Qty,Status\n\n${row}`);
    expect(result).toMatchObject({ items: [], causes: [[3, column, cause]] });
  });

  it('leaves out the second row with a SKU', async () => {
    expect((await previewFile('Title,SKU\nCoat,A1\nHat,a1')).causes).toEqual([
      [3, 'SKU', 'duplicateSku'],
    ]);
  });

  it('leaves out a row whose SKU belongs to another item', async () => {
    const items = [buildItem({ sku: 'A1', title: 'Hat' })];
    expect((await previewFile('Title,SKU\nCoat,A1', {}, { items })).causes).toEqual([
      [2, 'SKU', 'skuTaken'],
    ]);
  });

  it('imports a second copy of a book without the barcode', async () => {
    const { items } = await previewFile('Title,ISBN\nEmma,9783257230475\nEmma,978-3-257-23047-5');
    expect(items.map(({ barcode }) => barcode)).toEqual(['9783257230475', null]);
  });

  it('warns of a barcode in scientific notation', async () => {
    expect(await previewFile('Title,EAN\nCoat,4.00638E+12')).toMatchObject({
      items: [{ barcode: null }],
      causes: [[2, 'EAN', 'damagedCode']],
    });
  });

  it('does not choose between namesakes', async () => {
    const consignors = [buildConsignor({ name: 'Anna' }), buildConsignor({ name: 'Anna' })];
    const { causes } = await previewFile('Title,Consignor\nCoat,anna', {}, { consignors });
    expect(causes).toEqual([[2, 'Consignor', 'ambiguousConsignor']]);
  });

  it('writes the rows left out with their causes and escaped formulas', async () => {
    const { table, problems } = await previewFile('Title,Price\nHat,5\n=Coat,ask');
    const options = { dialect: 'comma', fractionDigits: 2, timeZone: 'UTC' } as const;
    let text = '';
    for await (const chunk of generateLeftOutCsv(table, problems, options)) text += chunk;
    expect(text).toBe(
      "\uFEFFRow,Problem,Title,Price\r\n3,Price: “ask” isn’t an amount in your currency.,'=Coat,ask\r\n",
    );
  });
});

it('takes a corrected field from the column that had it', () => {
  expect(assignColumn([{ field: 'price' }, { field: null }], 1, 'price')).toEqual([
    { field: null },
    { field: 'price' },
  ]);
});
