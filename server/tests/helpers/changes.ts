import { randomUUID } from 'node:crypto';
import type { TestMember } from './accounts.js';

type Payload = Record<string, unknown>;

export interface TestChange {
  id: string;
  entity: string;
  entityId: string;
  op: string;
  payload?: Payload;
  createdAt?: string;
}

export function buildCreate(entity: string, payload: Payload): TestChange {
  return { id: randomUUID(), entity, entityId: randomUUID(), op: 'create', payload };
}

export function buildUpdate(entity: string, entityId: string, payload: Payload): TestChange {
  return { id: randomUUID(), entity, entityId, op: 'update', payload };
}

export function buildDelete(entity: string, entityId: string): TestChange {
  return { id: randomUUID(), entity, entityId, op: 'delete' };
}

/** Dates a change relative to real time; a negative offset is in the past. */
export function withTimeOffset(change: TestChange, offsetMs: number): TestChange {
  return { ...change, createdAt: new Date(Date.now() + offsetMs).toISOString() };
}

export function buildItem({ locationId }: Pick<TestMember, 'locationId'>, fields: Payload = {}) {
  const payload = { sku: 'VIN-A0001', title: 'Wool coat', priceCents: 10000, locationId };
  return buildCreate('item', { ...payload, ...fields });
}

export function buildContainer({ locationId }: TestMember, fields: Payload = {}) {
  return buildCreate('container', { name: 'Box 1', code: 'BOX-1', locationId, ...fields });
}

export function buildLine(itemId: string | null, fields: Payload = {}) {
  const amounts = { priceCents: 10000, discountCents: 0 };
  return { id: randomUUID(), itemId, titleSnapshot: 'Wool coat', ...amounts, ...fields };
}
type TestLine = ReturnType<typeof buildLine>;

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

export function buildSale(
  { locationId }: Pick<TestMember, 'locationId'>,
  lines: TestLine[],
  fields: Payload = {},
) {
  const discountCents = sumValues(lines.map((line) => line.discountCents));
  const totalCents = sumValues(lines.map((line) => line.priceCents)) - discountCents;
  const payload = { locationId, number: 'A-000001', method: 'cash', totalCents, discountCents };
  return buildCreate('sale', { ...payload, lines, ...fields });
}

export function buildRefund(saleId: string, saleLines: TestLine[], lineFields: Payload = {}) {
  const lines = saleLines.map((line) => ({
    id: randomUUID(),
    saleLineId: line.id,
    amountCents: line.priceCents - line.discountCents,
    ...lineFields,
  }));
  const amountCents = sumValues(lines.map((line) => line.amountCents));
  return buildCreate('refund', { saleId, method: 'cash', amountCents, lines });
}

export function buildConsignor(fields: Payload = {}) {
  return buildCreate('consignor', { name: 'Greta Lind', ...fields });
}

export function buildContract(consignorId: string, itemIds: string[], fields: Payload = {}) {
  const terms = { commissionPct: 40, durationDays: 60, unsoldRule: 'return' };
  return buildCreate('contract', { consignorId, number: 'C-A0001', itemIds, ...terms, ...fields });
}

export function buildPayout(consignorId: string, lineIds: string[], fields: Payload = {}) {
  const period = { periodFrom: '2027-03-01', periodTo: '2027-03-31' };
  const payload = { consignorId, amountCents: 6000, method: 'cash', lineIds, ...period };
  return buildCreate('payout', { ...payload, ...fields });
}

export function buildAdjustment(consignorId: string, fields: Payload = {}) {
  return buildCreate('consignorAdjustment', { consignorId, amountCents: 6000, ...fields });
}

export function buildHeldCart({ locationId }: TestMember) {
  return buildCreate('heldCart', { locationId, lines: [{ title: 'Scarf', priceCents: 100 }] });
}

export function buildCashMovement({ locationId }: TestMember, fields: Payload = {}) {
  return buildCreate('cashMovement', { locationId, kind: 'opening', amountCents: 5000, ...fields });
}

export function buildRegisterClosing({ locationId }: TestMember, fields: Payload = {}) {
  return buildCreate('registerClosing', {
    locationId,
    openedAt: '2027-03-31T08:00:00.000Z',
    openingCashCents: 5000,
    cashSalesCents: 4250,
    cardSalesCents: 9000,
    otherSalesCents: 0,
    cashRefundsCents: 500,
    cardRefundsCents: 0,
    otherRefundsCents: 0,
    cashPayoutsCents: 1000,
    cashInCents: 200,
    cashOutCents: 50,
    expectedCashCents: 7900,
    countedCashCents: 7900,
    ...fields,
  });
}
