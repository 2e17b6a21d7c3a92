import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildAdjustment,
  buildConsignor,
  buildContract,
  buildDelete,
  buildItem,
  buildLine,
  buildPayout,
  buildRefund,
  buildSale,
  buildUpdate,
} from '../../../../tests/helpers/changes.js';
import {
  formatResult,
  pullPage,
  pullRows,
  pushAccepted,
  pushChange,
  pushChanges,
} from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';

const server = setUpTestServer();
let owner: TestMember;
let consignorId: string;

beforeEach(async () => {
  owner = await signUpOwner(server);
  consignorId = await pushAccepted(owner, buildConsignor());
});

const pushConsignedItem = () => pushAccepted(owner, buildItem(owner, { consignorId }));

async function sellConsignedItem() {
  const line = buildLine(await pushConsignedItem());
  return { line, saleId: await pushAccepted(owner, buildSale(owner, [line])) };
}

describe('a consignor', () => {
  it('is deleted only once the balance is zero', async () => {
    const { line } = await sellConsignedItem();
    expect(await pushChange(owner, buildDelete('consignor', consignorId))).toBe(
      'conflict row_in_use',
    );
    await pushAccepted(owner, buildPayout(consignorId, [line.id]));
    expect(await pushChange(owner, buildDelete('consignor', consignorId))).toBe('accepted');
  });

  it('is restored by a refund that makes the balance negative', async () => {
    const { line, saleId } = await sellConsignedItem();
    await pushAccepted(owner, buildPayout(consignorId, [line.id]));
    await pushAccepted(owner, buildDelete('consignor', consignorId));
    await pushAccepted(owner, buildRefund(saleId, [line], { removeItem: true }));
    expect(await pullRows(owner, 'consignors')).toMatchObject([{ deletedAt: null }]);
  });
});

describe('a contract', () => {
  const buildSigned = (itemId: string, signedAt: string) =>
    buildContract(consignorId, [itemId], { status: 'signed', signedAt });

  it('links its items when it is signed', async () => {
    const itemId = await pushConsignedItem();
    const contractId = await pushAccepted(owner, buildContract(consignorId, [itemId]));
    expect(await pullRows(owner, 'items')).toMatchObject([{ contractId: null }]);
    await pushAccepted(owner, buildUpdate('contract', contractId, { status: 'signed' }));
    expect(await pullRows(owner, 'items')).toMatchObject([{ contractId }]);
  });

  it('ends its duration after the business date of the signing', async () => {
    await pushAccepted(owner, buildSigned(await pushConsignedItem(), '2027-03-31T22:30:00Z'));
    expect(await pullRows(owner, 'contracts')).toMatchObject([{ endDate: '2027-05-31' }]);
  });

  it('changes only its decided items once signed', async () => {
    const itemId = await pushConsignedItem();
    const contractId = await pushAccepted(owner, buildSigned(itemId, '2027-01-01T12:00:00Z'));
    const results = await pushChanges(owner, [
      buildUpdate('contract', contractId, { commissionPct: 10 }),
      buildDelete('contract', contractId),
      buildUpdate('contract', contractId, { decidedItemIds: [itemId] }),
    ]);
    expect(results.map(formatResult)).toEqual([
      'conflict contract_signed',
      'conflict contract_signed',
      'accepted',
    ]);
    expect(await pullRows(owner, 'contracts')).toMatchObject([
      { commissionPct: 40, deletedAt: null, decidedItemIds: [itemId] },
    ]);
  });

  it('leaves an item on the contract that still runs', async () => {
    const itemId = await pushConsignedItem();
    const contractId = await pushAccepted(owner, buildSigned(itemId, '2027-01-01T12:00:00Z'));
    expect(await pushChange(owner, buildSigned(itemId, '2027-02-01T12:00:00Z'))).toBe(
      'conflict item_on_other_contract',
    );
    expect(await pullRows(owner, 'items')).toMatchObject([{ contractId }]);
  });

  it('takes an item over from an expired contract', async () => {
    const itemId = await pushConsignedItem();
    await pushAccepted(owner, buildSigned(itemId, '2027-01-01T12:00:00Z'));
    const contractId = await pushAccepted(owner, buildSigned(itemId, '2027-06-01T12:00:00Z'));
    expect(await pullRows(owner, 'items')).toMatchObject([{ contractId }]);
  });
});

describe('a payout', () => {
  const buildEntry = (kind: string, sourceId: string, amountCents: number) => ({
    kind,
    sourceId,
    amountCents,
    date: '2027-03-01',
    title: 'Wool coat',
  });

  it('is stored and flagged when it repeats the lines of another', async () => {
    const { line } = await sellConsignedItem();
    const firstId = await pushAccepted(owner, buildPayout(consignorId, [line.id]));
    expect(await pushChange(owner, buildPayout(consignorId, [line.id]))).toBe(
      'conflict duplicate_payout',
    );
    expect(await pullRows(owner, 'payouts')).toMatchObject([
      { duplicateOfPayoutId: null },
      { duplicateOfPayoutId: firstId },
    ]);
  });

  it('is flagged when it repeats an adjustment', async () => {
    const entries = [buildEntry('adjustment', randomUUID(), 6000)];
    await pushAccepted(owner, buildPayout(consignorId, [], { entries }));
    expect(await pushChange(owner, buildPayout(consignorId, [], { entries }))).toBe(
      'conflict duplicate_payout',
    );
  });

  it('is no duplicate when it reverses a paid line', async () => {
    const [paidId, newId] = [randomUUID(), randomUUID()];
    await pushAccepted(owner, buildPayout(consignorId, [paidId]));
    const entries = [buildEntry('reversal', paidId, -6000), buildEntry('sale', newId, 12000)];
    expect(await pushChange(owner, buildPayout(consignorId, [newId], { entries }))).toBe(
      'accepted',
    );
  });

  it('is no duplicate when it replaces the share of a reassigned line', async () => {
    const lineId = randomUUID();
    await pushAccepted(owner, buildPayout(consignorId, [lineId]));
    const entries = [buildEntry('reversal', lineId, -6000), buildEntry('sale', lineId, 12000)];
    expect(await pushChange(owner, buildPayout(consignorId, [lineId], { entries }))).toBe(
      'accepted',
    );
  });

  it('is no duplicate when it reverses a line that was paid twice for the second time', async () => {
    const lineId = randomUUID();
    const buildReversingPayout = () => {
      const entries = [
        buildEntry('reversal', lineId, -6000),
        buildEntry('sale', randomUUID(), 12000),
      ];
      return buildPayout(consignorId, [], { entries });
    };
    await pushAccepted(owner, buildPayout(consignorId, [lineId]));
    await pushChange(owner, buildPayout(consignorId, [lineId]));
    await pushAccepted(owner, buildReversingPayout());
    expect(await pushChange(owner, buildReversingPayout())).toBe('accepted');
  });

  it('must equal the sum of its entries', async () => {
    const entries = [buildEntry('sale', randomUUID(), 5999)];
    expect(await pushChange(owner, buildPayout(consignorId, [], { entries }))).toBe(
      'rejected invalid_change',
    );
  });

  it('stores the instants of its period as business dates', async () => {
    await pushAccepted(owner, buildPayout(consignorId, [], { periodTo: '2027-03-31T22:30:00Z' }));
    expect(await pullRows(owner, 'payouts')).toMatchObject([
      { periodFrom: '2027-03-01', periodTo: '2027-04-01' },
    ]);
  });

  it('is voided once, in the balance and in the cash drawer', async () => {
    const payoutId = await pushAccepted(
      owner,
      buildPayout(consignorId, [], { cashMovementId: randomUUID() }),
    );
    const voids = [1, 2].map(() =>
      buildAdjustment(consignorId, { payoutId, cashMovementId: randomUUID() }),
    );
    expect((await pushChanges(owner, voids)).map(formatResult)).toEqual([
      'accepted',
      'conflict payout_already_voided',
    ]);
    expect((await pullPage(owner)).rows).toMatchObject({
      consignorAdjustments: [{ deletedAt: null }, { deletedAt: expect.any(String) }],
      cashMovements: [{ amountCents: -6000 }, { amountCents: 6000 }, { amountCents: 0 }],
    });
  });

  it('cannot be voided by another amount', async () => {
    const payoutId = await pushAccepted(owner, buildPayout(consignorId, []));
    expect(
      await pushChange(owner, buildAdjustment(consignorId, { payoutId, amountCents: 1 })),
    ).toBe('rejected invalid_change');
  });
});
