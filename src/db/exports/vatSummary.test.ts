import { APRIL, CONSIGNED_LINE, MARCH, MARGIN } from '../../../tests/helpers/exportRows';
import { readExport } from '../../../tests/helpers/readExport';
import { buildDatedSaleRows, mergeRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';

it('sums VAT by scheme and rate, less the refunds of the period', async () => {
  const { db } = await createTestDatabase(
    mergeRows(
      buildDatedSaleRows('2027-02-10', [
        { ...CONSIGNED_LINE, ...MARGIN, vatCents: 667, refundDate: '2027-03-02' },
      ]),
      buildDatedSaleRows('2027-03-10', [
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
    const { db } = await createTestDatabase(buildDatedSaleRows('2027-03-10', [line]));
    expect(await readExport(db, 'vat-summary', MARCH)).toMatchObject([{ tax_base: expectedBase }]);
  });

  it('is reduced in the month of a refund', async () => {
    const rows = buildDatedSaleRows('2027-03-10', [{ ...OWN_LINE, refundDate: '2027-04-02' }]);
    const { db } = await createTestDatabase(rows);
    expect(await readExport(db, 'vat-summary', APRIL)).toMatchObject([{ tax_base: '-50.00' }]);
  });
});
