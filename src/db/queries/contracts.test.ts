import { buildConsignor, buildContract, TEST_DATE } from '../../../tests/helpers/builders';
import { buildSignedContract } from '../../../tests/helpers/contracts';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { getContractAttention, listContracts } from './contracts';

const consignor = buildConsignor();
const today = TEST_DATE;

function openShop() {
  const signed = [
    buildSignedContract(consignor, [{}], { number: 'expired', endDate: TEST_DATE }),
    buildSignedContract(consignor, [{}], { number: 'in 7 days', endDate: '2027-03-22' }),
    buildSignedContract(consignor, [{}], { number: 'in 8 days', endDate: '2027-03-23' }),
    buildSignedContract(consignor, [{ status: 'sold' }], { number: 'closed', endDate: TEST_DATE }),
  ];
  const draft = buildContract({ consignorId: consignor.id, number: 'draft' });
  return createTestDatabase({
    consignors: [consignor],
    contracts: [draft, ...signed.map(({ contract }) => contract)],
    items: signed.flatMap(({ items }) => items),
  });
}

it('counts open contracts that have expired or end within a week', async () => {
  const { db } = await openShop();
  expect(await getContractAttention(db, today)).toEqual({ expiredCount: 1, endingSoonCount: 1 });
});

it.each([
  ['attention', ['expired', 'in 7 days']],
  ['draft', ['draft']],
] as const)('filters by %s', async (filter, expectedNumbers) => {
  const { db } = await openShop();
  const { rows } = await listContracts(db, { filter, today });
  expect(rows.map(({ number }) => number).sort()).toEqual(expectedNumbers);
});

it('pages through contracts that share a creation time', async () => {
  const contracts = Array.from({ length: 60 }, () => buildContract({ consignorId: consignor.id }));
  const { db } = await createTestDatabase({ consignors: [consignor], contracts });
  const firstPage = await listContracts(db, { filter: 'all', today });
  const secondPage = await listContracts(db, { filter: 'all', today }, firstPage.nextCursor);
  expect(new Set([...firstPage.rows, ...secondPage.rows].map(({ id }) => id)).size).toBe(60);
});
