import {
  buildConsignor,
  buildConsignorAdjustment,
  buildPayout,
} from '../../../tests/helpers/builders';
import { APRIL, claire, CONSIGNED_LINE, MARCH } from '../../../tests/helpers/exportRows';
import { readExport } from '../../../tests/helpers/readExport';
import { buildDatedSaleRows, mergeRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';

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
    ...mergeRows(
      buildDatedSaleRows('2027-02-10', [CONSIGNED_LINE]),
      buildDatedSaleRows('2027-03-10', [{ ...CONSIGNED_LINE, refundDate: '2027-04-02' }]),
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
