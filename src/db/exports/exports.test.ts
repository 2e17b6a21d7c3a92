import { readFileSync } from 'node:fs';

import { DATA_SET_NAMES } from '@/domain/exportRequest';

import {
  buildCategory,
  buildConsignor,
  buildConsignorAdjustment,
  buildContainer,
  buildItem,
  buildPayout,
  buildRefundLine,
  buildRegisterClosing,
} from '../../../tests/helpers/builders';
import { buildSaleRows, mergeSaleRows, readExport } from '../../../tests/helpers/reportRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { CHUNK_ROW_COUNT } from './dataSet';
import { createDataSet, generateExport } from './index';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const CSV_OPTIONS = { dialect: 'comma', fractionDigits: 2, timeZone: 'Europe/Paris' } as const;
const claire = buildConsignor();
const CONSIGNED_LINE = {
  priceCents: 10_000,
  consignorId: claire.id,
  commissionPct: 40,
  consignorShareCents: 6000,
};
const MARGIN = { vatScheme: 'margin', vatRatePct: 20 } as const;

function buildLongSale() {
  const lines = Array.from({ length: 2 * CHUNK_ROW_COUNT + 1 }, (_, index) => ({
    titleSnapshot: `Line ${index}`,
  }));
  return buildSaleRows('2027-03-10', lines);
}

describe('sale lines', () => {
  it('writes every column of a consigned, discounted and later refunded line', async () => {
    const category = buildCategory();
    const line = {
      ...CONSIGNED_LINE,
      ...MARGIN,
      priceCents: 11_000,
      discountCents: 1000,
      skuSnapshot: 'VIN-A0041',
      brandSnapshot: 'Levi’s',
      categoryId: category.id,
      vatCents: 667,
      refundDate: '2027-04-02',
    };
    const { db } = await createTestDatabase({
      ...buildSaleRows('2027-03-10', [line]),
      consignors: [claire],
      categories: [category],
    });

    expect(await readExport(db, 'sale-lines', MARCH)).toEqual([
      {
        date: '2027-03-10',
        time: '11:00:00',
        number: 'Z-000001',
        sku: 'VIN-A0041',
        title: 'Denim jacket',
        price: '110.00',
        discount: '10.00',
        net: '100.00',
        method: 'cash',
        seller: 'Olivia',
        location: 'Main store',
        consignor: 'Claire Martin',
        commission_pct: '40',
        consignor_share: '60.00',
        refund_date: '2027-04-02',
        category: 'Jackets',
        brand: 'Levi’s',
        cost: '',
        vat_scheme: 'margin',
        vat_rate_pct: '20',
        vat: '6.67',
        cost_missing: 'no',
        conflict: '',
        currency: 'EUR',
      },
    ]);
  });

  it('marks a margin-scheme line without a cost', async () => {
    const { db } = await createTestDatabase(
      buildSaleRows('2027-03-10', [MARGIN, { ...MARGIN, costCents: 0 }, {}]),
    );
    const rows = await readExport(db, 'sale-lines', MARCH);
    expect(rows.map((row) => row.cost_missing)).toEqual(['yes', 'no', 'no']);
  });

  it('gives a line in open conflict no share', async () => {
    const { db } = await createTestDatabase(
      buildSaleRows('2027-03-10', [{ ...CONSIGNED_LINE, conflictStatus: 'open' }]),
    );
    expect(await readExport(db, 'sale-lines', MARCH)).toMatchObject([
      { net: '100.00', consignor_share: '0.00', conflict: 'open' },
    ]);
  });

  it('gives a line in open conflict no cost, as the statistics do', async () => {
    const { db } = await createTestDatabase(
      buildSaleRows('2027-03-10', [{ costCents: 4000, conflictStatus: 'open' }]),
    );
    expect(await readExport(db, 'sale-lines', MARCH)).toMatchObject([{ cost: '0.00' }]);
  });

  it('writes each line once and in order when a sale spans chunks', async () => {
    const rows = buildLongSale();
    const { db } = await createTestDatabase(rows);
    const titles = (await readExport(db, 'sale-lines', MARCH)).map((row) => row.title);
    expect(titles).toEqual(rows.saleLines.map((line) => line.titleSnapshot));
  });
});

describe('generateExport', () => {
  it('reports progress after each chunk', async () => {
    const { db } = await createTestDatabase(buildLongSale());
    const onProgress = jest.fn();
    const options = { ...CSV_OPTIONS, onProgress };
    for await (const chunk of generateExport(db, createDataSet('sale-lines', MARCH), options)) {
      expect(chunk).toMatch(/\r\n$/);
    }
    expect(onProgress.mock.calls).toEqual([[500], [1000], [1001]]);
  });

  it('stops after the current chunk when aborted', async () => {
    const { db } = await createTestDatabase(buildLongSale());
    const controller = new AbortController();
    const options = {
      ...CSV_OPTIONS,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    const chunks = [];
    for await (const chunk of generateExport(db, createDataSet('sale-lines', MARCH), options)) {
      chunks.push(chunk);
    }
    expect(chunks).toHaveLength(2);
  });
});

it('writes the parts of a split payment on its receipt', async () => {
  const payment = { method: 'split', cashCents: 1000, cardCents: 4000 } as const;
  const { db } = await createTestDatabase(buildSaleRows('2027-03-10', [{}, {}], payment));
  expect(await readExport(db, 'sales', MARCH)).toMatchObject([
    {
      line_count: '2',
      total: '50.00',
      method: 'split',
      cash: '10.00',
      card: '40.00',
      other: '0.00',
    },
  ]);
});

describe('refunds', () => {
  const rows = buildSaleRows('2027-03-10', [
    { ...CONSIGNED_LINE, ...MARGIN, vatCents: 667, refundDate: '2027-04-02' },
  ]);

  function createDatabaseWithDuplicate(conflictStatus: 'kept' | 'voided') {
    const duplicate = buildRefundLine({ ...rows.refundLines[0], id: 'z', conflictStatus });
    return createTestDatabase({ ...rows, refundLines: [...rows.refundLines, duplicate] });
  }

  it('lists a refund in the month in which it was made, with negative amounts', async () => {
    const { db } = await createTestDatabase(rows);
    expect(await readExport(db, 'refunds', APRIL)).toMatchObject([
      { sale_date: '2027-03-10', amount: '-100.00', consignor_share: '-60.00', vat: '-6.67' },
    ]);
  });

  it('leaves out a voided duplicate', async () => {
    const { db } = await createDatabaseWithDuplicate('voided');
    expect(await readExport(db, 'refunds', APRIL)).toHaveLength(1);
  });

  it('reverses neither share nor VAT again for a kept duplicate', async () => {
    const { db } = await createDatabaseWithDuplicate('kept');
    const [, duplicate] = await readExport(db, 'refunds', APRIL);
    expect(duplicate).toMatchObject({ amount: '-100.00', consignor_share: '0.00', vat: '0.00' });
  });
});

describe('items', () => {
  it('names the category path, location, container and consignor', async () => {
    const parent = buildCategory({ name: 'Clothing' });
    const category = buildCategory({ parentId: parent.id });
    const container = buildContainer();
    const item = buildItem({
      barcode: '0012345678905',
      categoryId: category.id,
      containerId: container.id,
      consignorId: claire.id,
      commissionPct: 37.5,
      notes: 'Line one\nLine "two"',
    });
    const { db } = await createTestDatabase({
      categories: [parent, category],
      containers: [container],
      consignors: [claire],
      items: [item],
    });
    expect(await readExport(db, 'items', MARCH)).toMatchObject([
      {
        barcode: '0012345678905',
        category: 'Clothing › Jackets',
        location: 'Main store',
        container: 'Rail 1',
        container_code: 'BOX-1',
        consignor: 'Claire Martin',
        commission_pct: '37.5',
        notes: 'Line one\nLine "two"',
      },
    ]);
  });

  it('lists the items that were in the shop during the period', async () => {
    const rows = mergeSaleRows(
      buildSaleRows('2027-02-28', [{ id: 'february' }]),
      buildSaleRows('2027-03-01', [{ id: 'march' }]),
    );
    const intakeDate = '2027-01-05';
    const { db } = await createTestDatabase({
      ...rows,
      items: [
        buildItem({ title: 'In stock', intakeDate }),
        buildItem({ title: 'Sold during', intakeDate, status: 'sold', soldByLineId: 'march' }),
        buildItem({ title: 'Sold before', intakeDate, status: 'sold', soldByLineId: 'february' }),
        buildItem({
          title: 'Removed before',
          intakeDate,
          status: 'removed',
          removedDate: intakeDate,
        }),
        buildItem({ title: 'Taken in after', intakeDate: '2027-04-01' }),
        buildItem({ title: 'Deleted', intakeDate, deletedAt: '2027-03-05T10:00:00.000Z' }),
      ],
    });
    const titles = (await readExport(db, 'items', MARCH)).map((row) => row.title);
    expect(titles).toEqual(['In stock', 'Sold during']);
  });
});

it('marks a voided payout', async () => {
  const payout = buildPayout({
    id: '00000000-0000-4000-8000-0000000abc12',
    consignorId: claire.id,
  });
  const { db } = await createTestDatabase({
    consignors: [claire],
    payouts: [payout],
    consignorAdjustments: [buildConsignorAdjustment({ payoutId: payout.id })],
  });
  expect(await readExport(db, 'payouts', MARCH)).toMatchObject([
    { reference: 'P-000ABC12', consignor: 'Claire Martin', amount: '15.00', voided: 'yes' },
  ]);
});

describe('consignor balances', () => {
  const rows = {
    ...mergeSaleRows(
      buildSaleRows('2027-02-10', [CONSIGNED_LINE]),
      buildSaleRows('2027-03-10', [{ ...CONSIGNED_LINE, refundDate: '2027-04-02' }]),
    ),
    consignors: [claire],
    consignorAdjustments: [buildConsignorAdjustment({ consignorId: claire.id, amountCents: -500 })],
    payouts: [buildPayout({ consignorId: claire.id, amountCents: 11_500 })],
  };

  it('leads from the opening to the closing balance', async () => {
    const { db } = await createTestDatabase(rows);
    expect(await readExport(db, 'consignor-balances', MARCH)).toMatchObject([
      {
        opening: '60.00',
        shares: '60.00',
        adjustments: '-5.00',
        payouts: '115.00',
        closing: '0.00',
      },
    ]);
  });

  it('takes a share back in the month of its refund', async () => {
    const { db } = await createTestDatabase(rows);
    expect(await readExport(db, 'consignor-balances', APRIL)).toMatchObject([
      { opening: '0.00', shares: '-60.00', closing: '-60.00' },
    ]);
  });

  it('lists a deleted consignor only with a balance or a movement', async () => {
    const deletedAt = '2027-03-20T10:00:00.000Z';
    const { db } = await createTestDatabase({
      ...rows,
      consignors: [{ ...claire, deletedAt }, buildConsignor({ name: 'Inactive', deletedAt })],
    });
    const names = (await readExport(db, 'consignor-balances', MARCH)).map((row) => row.consignor);
    expect(names).toEqual(['Claire Martin']);
  });
});

it('writes the cash difference of a register closing', async () => {
  const closing = buildRegisterClosing({ expectedCashCents: 15_000, countedCashCents: 14_750 });
  const { db } = await createTestDatabase({ registerClosings: [closing] });
  expect(await readExport(db, 'day-closes', MARCH)).toMatchObject([
    { closed_by: 'Olivia', expected_cash: '150.00', counted_cash: '147.50', difference: '-2.50' },
  ]);
});

it('sums VAT by scheme and rate, less the refunds of the period', async () => {
  const { db } = await createTestDatabase(
    mergeSaleRows(
      buildSaleRows('2027-02-10', [
        { ...CONSIGNED_LINE, ...MARGIN, vatCents: 667, refundDate: '2027-03-02' },
      ]),
      buildSaleRows('2027-03-10', [
        { ...MARGIN, priceCents: 10_000, costCents: 4000, vatCents: 1000 },
        { ...MARGIN, priceCents: 600, vatCents: 100 },
        { vatScheme: 'standard', vatRatePct: 5.5, priceCents: 1055, vatCents: 55 },
      ]),
    ),
  );
  const rows = await readExport(db, 'vat-summary', MARCH);
  expect(rows.map((row) => Object.values(row))).toEqual([
    ['margin', '20', '106.00', '100.00', '11.00', '6.67', '4.33', '21.67', '1', 'EUR'],
    ['standard', '5.5', '10.55', '0.00', '0.55', '0.00', '0.55', '10.00', '0', 'EUR'],
  ]);
});

describe('the tax base of the VAT summary', () => {
  const OWN_LINE = { ...MARGIN, priceCents: 10_000, costCents: 4000, vatCents: 1000 };

  it.each([
    ['the margin over the cost, without VAT', OWN_LINE, '50.00'],
    ['the commission, without VAT', { ...CONSIGNED_LINE, ...MARGIN, vatCents: 667 }, '33.33'],
    ['zero for a sale below cost', { ...OWN_LINE, costCents: 12_000, vatCents: 0 }, '0.00'],
    [
      'the price without VAT under the standard scheme',
      { ...OWN_LINE, vatScheme: 'standard', vatCents: 1667 } as const,
      '83.33',
    ],
  ])('is %s', async (_description, line, expectedBase) => {
    const { db } = await createTestDatabase(buildSaleRows('2027-03-10', [line]));
    expect(await readExport(db, 'vat-summary', MARCH)).toMatchObject([{ tax_base: expectedBase }]);
  });

  it('is reduced in the month of a refund', async () => {
    const rows = buildSaleRows('2027-03-10', [{ ...OWN_LINE, refundDate: '2027-04-02' }]);
    const { db } = await createTestDatabase(rows);
    expect(await readExport(db, 'vat-summary', APRIL)).toMatchObject([{ tax_base: '-50.00' }]);
  });
});

it.each(DATA_SET_NAMES)('documents the headers of %s in their order', (name) => {
  const page = readFileSync('docs/export-formats.md', 'utf8');
  const section = page.split('\n## ').find((text) => text.startsWith(`\`${name}\``)) ?? '';
  const documentedHeaders = [...section.matchAll(/^\| (`[^|]+)\|/gm)].flatMap(([, cell]) =>
    cell?.match(/\w+/g),
  );
  expect(createDataSet(name, MARCH).columns.map(({ header }) => header)).toEqual(documentedHeaders);
});
