import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { TestMember } from './accounts.js';
import * as build from './changes.js';
import { pushChanges } from './sync.js';

export const CONTACT_DETAILS = {
  phone: '+49 30 5550100',
  email: 'greta@example.com',
  iban: 'DE89370400440532013000',
  address: '7 Linden Lane',
};

/** Pushes at least one row of every entity, with an open sale conflict and refund conflict. */
export async function populateShop(owner: TestMember) {
  const location = build.buildCreate('location', { name: 'Market stall' });
  const category = build.buildCreate('category', { name: 'Coats' });
  const container = build.buildContainer(owner);
  const consignor = build.buildConsignor(CONTACT_DETAILS);
  const idleConsignor = build.buildConsignor({ name: 'Ida Berg' });
  const consignorId = consignor.entityId;
  const item = build.buildItem(owner, { consignorId });
  const contract = build.buildContract(consignorId, [item.entityId], { terms: 'Private terms' });
  const line = build.buildLine(null);
  const refundedLine = build.buildLine(null);
  const conflictLine = build.buildLine(randomUUID());
  const sale = build.buildSale(owner, [line, refundedLine, conflictLine]);
  const refundLineId = randomUUID();
  const payout = build.buildPayout(consignorId, [line.id], { cashMovementId: randomUUID() });
  const heldCart = build.buildHeldCart(owner);

  const results = await pushChanges(owner, [
    ...[location, category, container, consignor, idleConsignor, item, contract, sale, payout],
    build.buildUpdate('item', item.entityId, { priceCents: 9000 }),
    build.buildUpdate('shop', owner.shopId, {
      iban: 'DE02120300000000202051',
      bic: 'BYLADEM1001',
      contractTerms: 'Private terms',
    }),
    build.buildRefund(sale.entityId, [refundedLine]),
    build.buildRefund(sale.entityId, [refundedLine], { id: refundLineId }),
    build.buildAdjustment(consignorId, { reason: 'Opening balance' }),
    heldCart,
    build.buildRegisterClosing(owner),
  ]);
  expect(results.filter(({ outcome }) => outcome === 'rejected')).toEqual([]);

  return {
    shopId: owner.shopId,
    locationId: location.entityId,
    categoryId: category.entityId,
    containerId: container.entityId,
    consignorId,
    idleConsignorId: idleConsignor.entityId,
    itemId: item.entityId,
    contractId: contract.entityId,
    saleId: sale.entityId,
    line,
    conflictLineId: conflictLine.id,
    refundLineId,
    payoutId: payout.entityId,
    heldCartId: heldCart.entityId,
  };
}
export type PopulatedShop = Awaited<ReturnType<typeof populateShop>>;
