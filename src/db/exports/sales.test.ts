import { buildCategory, buildRefundLine } from '../../../tests/helpers/builders';
import {
  APRIL,
  buildLongSale,
  claire,
  CONSIGNED_LINE,
  MARCH,
  MARGIN,
} from '../../../tests/helpers/exportRows';
import { readExport } from '../../../tests/helpers/readExport';
import { buildDatedSaleRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';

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
      ...buildDatedSaleRows('2027-03-10', [line]),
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
      buildDatedSaleRows('2027-03-10', [MARGIN, { ...MARGIN, costCents: 0 }, {}]),
    );
    const rows = await readExport(db, 'sale-lines', MARCH);
    expect(rows.map((row) => row.cost_missing)).toEqual(['yes', 'no', 'no']);
  });

  it('gives a line in open conflict no share', async () => {
    const { db } = await createTestDatabase(
      buildDatedSaleRows('2027-03-10', [{ ...CONSIGNED_LINE, conflictStatus: 'open' }]),
    );
    expect(await readExport(db, 'sale-lines', MARCH)).toMatchObject([
      { net: '100.00', consignor_share: '0.00', conflict: 'open' },
    ]);
  });

  it('gives a line in open conflict no cost, as the statistics do', async () => {
    const { db } = await createTestDatabase(
      buildDatedSaleRows('2027-03-10', [{ costCents: 4000, conflictStatus: 'open' }]),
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

it('writes the parts of a split payment on its receipt', async () => {
  const payment = { method: 'split', cashCents: 1000, cardCents: 4000 } as const;
  const { db } = await createTestDatabase(buildDatedSaleRows('2027-03-10', [{}, {}], payment));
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
  const rows = buildDatedSaleRows('2027-03-10', [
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
