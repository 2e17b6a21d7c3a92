import { buildRegisterClosing } from '../../../tests/helpers/builders';
import { MARCH } from '../../../tests/helpers/exportRows';
import { readExport } from '../../../tests/helpers/readExport';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';

it('writes the cash difference of a register closing', async () => {
  const closing = buildRegisterClosing({ expectedCashCents: 15_000, countedCashCents: 14_750 });
  const { db } = await createTestDatabase({ registerClosings: [closing] });
  expect(await readExport(db, 'day-closes', MARCH)).toMatchObject([
    { closed_by: 'Olivia', expected_cash: '150.00', counted_cash: '147.50', difference: '-2.50' },
  ]);
});
