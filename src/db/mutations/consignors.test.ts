import {
  buildConsignor,
  buildConsignorAdjustment,
  buildContract,
  buildItem,
  buildMember,
  TEST_DATE,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { findContractCommissionPct } from '../queries/consignors';
import { searchConsignors } from '../search/searchConsignors';
import { createConsignor, deleteConsignor, updateConsignor } from './consignors';

const consignor = buildConsignor({ phone: '040 1' });
const consignorId = consignor.id;

it('denies staff', async () => {
  const { mutate } = await createTestDatabase({ members: [buildMember({ role: 'staff' })] });
  await expect(mutate(createConsignor, { name: 'Anna' })).rejects.toMatchObject({
    reason: 'role_forbidden',
  });
});

it('queues only the fields that changed', async () => {
  const { mutate, listQueuedChanges } = await createTestDatabase({ consignors: [consignor] });
  await mutate(updateConsignor, { id: consignorId, fields: { name: consignor.name, phone: null } });
  expect((await listQueuedChanges()).map(({ payload }) => payload)).toEqual([{ phone: null }]);
});

describe('deleteConsignor', () => {
  it.each([500, -500])('is blocked by a balance of %d', async (amountCents) => {
    const { mutate } = await createTestDatabase({
      consignors: [consignor],
      consignorAdjustments: [buildConsignorAdjustment({ consignorId, amountCents })],
    });
    await expect(mutate(deleteConsignor, consignorId)).rejects.toMatchObject({
      usage: { balanceCents: amountCents, activeItemCount: 0 },
    });
  });

  it('is blocked by drafts and items in stock', async () => {
    const { mutate } = await createTestDatabase({
      consignors: [consignor],
      items: [buildItem({ consignorId }), buildItem({ consignorId, status: 'draft' })],
    });
    await expect(mutate(deleteConsignor, consignorId)).rejects.toMatchObject({
      usage: { balanceCents: 0, activeItemCount: 2 },
    });
  });

  it('ignores items that left the shop', async () => {
    const { database, mutate } = await createTestDatabase({
      consignors: [consignor],
      items: [buildItem({ consignorId, status: 'returned_to_consignor' })],
    });
    await mutate(deleteConsignor, consignorId);
    expect((await searchConsignors(database, '')).rows).toEqual([]);
  });
});

describe('findContractCommissionPct', () => {
  const buildSigned = (commissionPct: number, signedDate: string, endDate: string) =>
    buildContract({
      consignorId,
      commissionPct,
      endDate,
      status: 'signed',
      signedAt: `${signedDate}T10:00:00.000Z`,
    });

  it('takes the latest signed contract that has not expired', async () => {
    const contracts = [
      buildSigned(30, '2027-01-01', '2027-12-01'),
      buildSigned(35, '2027-02-01', '2027-03-16'),
      buildSigned(50, '2027-03-01', TEST_DATE),
    ];
    const { db } = await createTestDatabase({ contracts });
    expect(await findContractCommissionPct(db, consignorId, TEST_DATE)).toBe(35);
  });

  it('ignores a draft', async () => {
    const { db } = await createTestDatabase({ contracts: [buildContract({ consignorId })] });
    expect(await findContractCommissionPct(db, consignorId, TEST_DATE)).toBeNull();
  });
});
