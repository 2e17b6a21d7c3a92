import { buildWorkbook, readImportFixture } from '../../../tests/helpers/importFiles';
import { previewFile } from '../../../tests/helpers/previewFile';

describe('sources', () => {
  it('reads Square', async () => {
    const answers = { store: 'High Street', vendor: 'consignor' };
    const { items, causes } = await previewFile(readImportFixture('square.csv'), answers);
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
    const { items, causes } = await previewFile(readImportFixture('shopify.csv'), {
      vendor: 'brand',
    });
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
    const { items, causes } = await previewFile(readImportFixture('loyverse.csv'));
    expect(items).toMatchObject([
      { title: 'Hiking boots', sku: '10001', priceCents: 5400, costCents: 2000 },
      { title: 'Hiking boots', sku: null, priceCents: 5400 },
      { title: 'Vinyl record', status: 'draft', costCents: 0 },
    ]);
    expect(causes).toEqual([[4, 'In stock [Vintage Nord]', 'noStock']]);
  });

  it('reads Sortly', async () => {
    expect(await previewFile(readImportFixture('sortly.csv'))).toMatchObject({
      items: [{ title: 'Olympus OM-10', sku: 'S0T001', barcode: 'S0T001-QR', priceCents: 9500 }],
      newNames: { containers: ['Cabinet'] },
    });
  });

  it('reads Liberty', async () => {
    expect((await previewFile(readImportFixture('liberty.csv'))).items).toMatchObject([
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
    expect((await previewFile(readImportFixture('english.csv'))).items).toMatchObject([
      { title: 'Café table', priceCents: 125_000, commissionPct: 40, intakeDate: '2024-03-25' },
      { title: 'Boots, brown', sku: 'A-2', commissionPct: null },
      { title: 'Boots, brown', sku: null },
      { title: 'Linen shirt', consignorName: 'Anna Weber', commissionPct: 35 },
    ]);
  });

  it('reads a French list in Windows-1252', async () => {
    expect((await previewFile(readImportFixture('french.csv'))).items).toMatchObject([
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
    expect((await previewFile(readImportFixture('german.tsv'))).items).toMatchObject([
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
    expect((await previewFile(workbook)).items).toMatchObject([
      { priceCents: 30, barcode: '4006381333931' },
    ]);
  });

  it('reads consignors with their balances', async () => {
    expect((await previewFile(readImportFixture('consignors.csv'))).consignors).toMatchObject([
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
