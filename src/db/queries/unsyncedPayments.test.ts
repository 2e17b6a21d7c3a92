import type { Entity } from '@/api/types';

import {
  buildCashMovement,
  buildConsignor,
  buildConsignorAdjustment,
  buildPayout,
  buildRefund,
  buildRefundLine,
  buildSale,
  buildSaleLine,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { pendingChanges, type PendingChange } from '../schema';
import { listUnsyncedPayments } from './unsyncedPayments';

const consignor = buildConsignor({ name: 'Anna Weber' });
const sale = buildSale({ number: 'B-000007', totalCents: 2000, method: 'cash' });
const saleLine = buildSaleLine({
  saleId: sale.id,
  skuSnapshot: 'VIN-1',
  titleSnapshot: 'Coat',
  priceCents: 2500,
  discountCents: 500,
});
const refund = buildRefund({ saleId: sale.id, amountCents: 2000 });
const payout = buildPayout({ consignorId: consignor.id, amountCents: 6000, method: 'transfer' });
const adjustment = buildConsignorAdjustment({ consignorId: consignor.id, amountCents: -300 });
const cashMovement = buildCashMovement({ kind: 'out', reason: 'Hangers', amountCents: 1200 });
const expectedLines = [{ sku: 'VIN-1', title: 'Coat', amountCents: 2000 }];

async function listWithChange(entity: Entity, entityId: string, status: PendingChange['status']) {
  const { db, mutate } = await createTestDatabase({
    consignors: [consignor],
    sales: [sale],
    saleLines: [saleLine],
    refunds: [refund],
    refundLines: [
      buildRefundLine({ refundId: refund.id, saleLineId: saleLine.id, amountCents: 2000 }),
    ],
    payouts: [payout],
    consignorAdjustments: [adjustment],
    cashMovements: [cashMovement],
  });
  await mutate(async (context) => {
    await context.queueChange({ entity, entityId, op: 'create', payload: {} } as never);
    await context.db.update(pendingChanges).set({ status });
  }, undefined);
  return listUnsyncedPayments(db);
}

it.each([
  ['sale', sale.id, { kind: 'sale', subject: 'B-000007', amountCents: 2000, lines: expectedLines }],
  [
    'refund',
    refund.id,
    { kind: 'refund', subject: 'B-000007', amountCents: 2000, lines: expectedLines },
  ],
  [
    'payout',
    payout.id,
    { kind: 'payout', subject: 'Anna Weber', amountCents: 6000, method: 'transfer' },
  ],
  [
    'consignorAdjustment',
    adjustment.id,
    { kind: 'adjustment', subject: 'Anna Weber', amountCents: -300 },
  ],
  ['cashMovement', cashMovement.id, { kind: 'out', subject: 'Hangers', amountCents: 1200 }],
] as const)('lists a pending %s', async (entity, entityId, expectedPayment) => {
  expect(await listWithChange(entity, entityId, 'pending')).toMatchObject([expectedPayment]);
});

it('lists a rejected sale', async () => {
  expect(await listWithChange('sale', sale.id, 'rejected')).toHaveLength(1);
});

it.each(['accepted', 'conflict'] as const)('omits a sale with status %s', async (status) => {
  expect(await listWithChange('sale', sale.id, status)).toEqual([]);
});
