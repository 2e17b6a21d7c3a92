import { generateLeftOutCsv } from '@/import/describeProblem';
import { assignColumn } from '@/import/matchColumns';
import { interpretTable } from '@/import/questions';
import type { Answers } from '@/import/settings';

import { buildConsignor, buildItem } from '../../../tests/helpers/builders';
import { buildWorkbook, readImportFixture, readTable } from '../../../tests/helpers/importFiles';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import type { SyncedRows } from '../syncedTables';
import { getImportShop, previewImport } from './previewImport';

async function preview(content: string | Uint8Array, answers?: Answers, rows?: SyncedRows) {
  const { db } = await createTestDatabase(rows);
  const table = await readTable(content, answers);
  const result = await previewImport(db, table);
  return {
    ...result,
    table,
    items: result.items.map(({ item, categoryPath, consignorName }) => ({
      ...item,
      sku: item.sku ?? null,
      barcode: item.barcode ?? null,
      categoryPath,
      consignorName,
    })),
    causes: result.problems.map(({ rowNumber, column, cause }) => [rowNumber, column, cause]),
    questionIds: interpretTable(table, await getImportShop(db)).questions.map(({ id }) => id),
  };
}

describe('sources', () => {
  it('reads Square', async () => {
    const answers = { store: 'High Street', vendor: 'consignor' };
    const { items, causes } = await preview(readImportFixture('square.csv'), answers);
    expect(items).toMatchObject([
      {
        title: 'Camel wool coat',
        priceCents: 12_000,
        costCents: 4000,
        sku: 'SQ-100',
        barcode: '4006381333931',
        categoryPath: ['Clothing', 'Coats'],
        consignorName: 'Anna Weber',
      },
      {
        title: 'Enamel mug – Blue',
        sku: 'SQ-101',
        barcode: '012345678905',
        categoryPath: ['Home', 'Kitchen'],
      },
      { title: 'Enamel mug – Blue', priceCents: 650, sku: null, barcode: null },
      { title: 'Enamel mug – Blue', priceCents: 650, sku: null, barcode: null },
      { title: 'Oil painting', priceCents: null, status: 'draft' },
    ]);
    expect(causes).toEqual([[5, 'Current Quantity High Street', 'noStock']]);
  });

  it('reads Shopify', async () => {
    const { items, causes } = await preview(readImportFixture('shopify.csv'), { vendor: 'brand' });
    expect(items).toMatchObject([
      {
        title: '501 jeans',
        size: 'W30',
        brand: "Levi's",
        priceCents: 3800,
        barcode: '012345678905',
      },
      {
        title: '501 jeans',
        size: 'W32',
        brand: "Levi's",
        priceCents: 4200,
        costCents: 1400,
        categoryPath: ['Jeans'],
      },
      { title: 'Stoneware teapot', size: null, sku: 'SH-3', priceCents: 1800 },
    ]);
    expect(causes).toEqual([]);
  });

  it('reads Loyverse', async () => {
    const { items, causes } = await preview(readImportFixture('loyverse.csv'));
    expect(items).toMatchObject([
      { title: 'Hiking boots', sku: '10001', priceCents: 5400, costCents: 2000 },
      { title: 'Hiking boots', sku: null, priceCents: 5400 },
      { title: 'Vinyl record', status: 'draft', costCents: 0 },
    ]);
    expect(causes).toEqual([[4, 'In stock [Vintage Nord]', 'noStock']]);
  });

  it('reads Sortly', async () => {
    expect(await preview(readImportFixture('sortly.csv'))).toMatchObject({
      items: [{ title: 'Olympus OM-10', sku: 'S0T001', barcode: 'S0T001-QR', priceCents: 9500 }],
      newNames: { containers: ['Cabinet'] },
    });
  });

  it('reads Liberty', async () => {
    expect((await preview(readImportFixture('liberty.csv'))).items).toMatchObject([
      {
        title: 'Pleated midi dress',
        sku: '1042-1',
        priceCents: 3250,
        categoryPath: ['Women', 'Dresses', 'Midi'],
        consignorName: 'Account 1042',
      },
      { title: 'Top-handle bag', brand: 'Longchamp', priceCents: 108_500 },
    ]);
  });

  it('reads an English list', async () => {
    expect((await preview(readImportFixture('english.csv'))).items).toMatchObject([
      { title: 'Café table', priceCents: 125_000, commissionPct: 40, intakeDate: '2024-03-25' },
      { title: 'Boots, brown', sku: 'A-2', commissionPct: null },
      { title: 'Boots, brown', sku: null },
      { title: 'Linen shirt', consignorName: 'Anna Weber', commissionPct: 35 },
    ]);
  });

  it('reads a French list in Windows-1252', async () => {
    expect((await preview(readImportFixture('french.csv'))).items).toMatchObject([
      {
        title: 'Théière en grès',
        priceCents: 1250,
        condition: 'excellent',
        consignorName: 'Hélène Cœur',
      },
      { title: 'Commode', priceCents: 125_000, intakeDate: '2024-02-01' },
    ]);
  });

  it('reads a German list in UTF-16', async () => {
    expect((await preview(readImportFixture('german.tsv'))).items).toMatchObject([
      {
        title: 'Wollmantel',
        priceCents: 125_000,
        sku: 'D-1',
        size: '38',
        intakeDate: '2024-02-01',
      },
      { title: 'Mütze', priceCents: 800, intakeDate: '2024-03-03' },
    ]);
  });

  it('reads the numeric cells of a workbook', async () => {
    const workbook = buildWorkbook([
      ['Title', 'Price', 'EAN'],
      ['Coat', 0.1 + 0.2, 4006381333931],
    ]);
    expect((await preview(workbook)).items).toMatchObject([
      { priceCents: 30, barcode: '4006381333931' },
    ]);
  });

  it('reads consignors with their balances', async () => {
    expect((await preview(readImportFixture('consignors.csv'))).consignors).toMatchObject([
      {
        name: 'Anna Weber',
        iban: 'DE89370400440532013000',
        address: 'Lindenweg 4, Berlin',
        balanceCents: 7250,
      },
      { name: 'Tom Okafor', balanceCents: -1200 },
      { name: 'Mia Laurent', email: 'mia@example.com', adjustmentId: null },
    ]);
  });
});

it('joins the parts of an address in postal order', async () => {
  const { consignors } = await preview('City,Zip,Street,Name\nBerlin,10115,Lindenweg 4,Anna');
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
    expect((await preview(content)).items).toMatchObject([{ priceCents: 4000 }]);
  });

  it('leaves out the rows that a Sold column marks', async () => {
    const { items } = await preview('Title,Sold\nCoat,yes\nHat,no\nMug,\nBelt,x\nLamp,0');
    expect(items.map(({ title }) => title)).toEqual(['Hat', 'Mug', 'Lamp']);
  });

  it('removes the decimals that a number format adds to a barcode', async () => {
    const { items } = await preview('Title,EAN\nCoat,4006381333931.00');
    expect(items).toMatchObject([{ barcode: '4006381333931' }]);
  });
});

describe('questions', () => {
  it.each([
    ['decimalSeparator', 'Title;Price\nCoat;1.234'],
    ['dateOrder', 'Title,Date\nCoat,01/02/2024'],
    ['split', 'Title,Consignor,Split\nCoat,Anna,60%'],
    ['percentScale', 'Title,Consignor,Commission\nCoat,Anna,0.4'],
    ['percentScale', 'Title,Consignor,Commission\nCoat,Anna,40%\nHat,Anna,0.4'],
    ['vendor', 'Title,Vendor\nCoat,Anna'],
    ['store', 'Name,In stock [North],In stock [South]\nCoat,1,2'],
    ['unknownLocations', 'Title,Location\nCoat,Attic'],
  ])('asks for %s', async (id, content) => {
    expect((await preview(content)).questionIds).toEqual([id]);
  });

  it('asks nothing when another cell proves the decimal separator', async () => {
    expect(await preview('Title;Price\nCoat;1.234\nHat;12,50')).toMatchObject({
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
    const { items } = await preview(`Title,Consignor,Split\nCoat,Anna,${split}`, answers);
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
    const result = await preview(`Title,Price,Qty,Status\n\n${row}`);
    expect(result).toMatchObject({ items: [], causes: [[3, column, cause]] });
  });

  it('leaves out the second row with a SKU', async () => {
    expect((await preview('Title,SKU\nCoat,A1\nHat,a1')).causes).toEqual([
      [3, 'SKU', 'duplicateSku'],
    ]);
  });

  it('leaves out a row whose SKU belongs to another item', async () => {
    const items = [buildItem({ sku: 'A1', title: 'Hat' })];
    expect((await preview('Title,SKU\nCoat,A1', {}, { items })).causes).toEqual([
      [2, 'SKU', 'skuTaken'],
    ]);
  });

  it('imports a second copy of a book without the barcode', async () => {
    const { items } = await preview('Title,ISBN\nEmma,9783257230475\nEmma,978-3-257-23047-5');
    expect(items.map(({ barcode }) => barcode)).toEqual(['9783257230475', null]);
  });

  it('warns of a barcode in scientific notation', async () => {
    expect(await preview('Title,EAN\nCoat,4.00638E+12')).toMatchObject({
      items: [{ barcode: null }],
      causes: [[2, 'EAN', 'damagedCode']],
    });
  });

  it('does not choose between namesakes', async () => {
    const consignors = [buildConsignor({ name: 'Anna' }), buildConsignor({ name: 'Anna' })];
    const { causes } = await preview('Title,Consignor\nCoat,anna', {}, { consignors });
    expect(causes).toEqual([[2, 'Consignor', 'ambiguousConsignor']]);
  });

  it('writes the rows left out with their causes and escaped formulas', async () => {
    const { table, problems } = await preview('Title,Price\nHat,5\n=Coat,ask');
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
