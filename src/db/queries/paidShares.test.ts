import { buildConsignor } from '../../../tests/helpers/builders';
import { payOut } from '../../../tests/helpers/payOut';
import { buildSaleRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { listPaidShares } from './paidShares';

const consignor = buildConsignor({ name: 'Anna Weber' });
const consignorId = consignor.id;

function createShopWithSale() {
  const lines = [
    { id: 'coat', consignorId, consignorShareCents: 1500 },
    { id: 'hat', consignorId, consignorShareCents: 400 },
  ];
  return createTestDatabase({ consignors: [consignor], ...buildSaleRows({}, lines) });
}

describe('listPaidShares', () => {
  it('is empty before a payout', async () => {
    const { db } = await createShopWithSale();
    expect(await listPaidShares(db, ['coat'])).toEqual([]);
  });

  it('sums only the given lines after a payout', async () => {
    const { db, mutate } = await createShopWithSale();
    await mutate(payOut, { consignorId });
    expect(await listPaidShares(db, ['coat'])).toEqual([
      { consignorId, consignorName: 'Anna Weber', amountCents: 1500 },
    ]);
  });
});
