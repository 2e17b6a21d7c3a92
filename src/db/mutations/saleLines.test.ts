import { eq } from 'drizzle-orm';

import {
  buildConsignor,
  buildItem,
  buildMember,
  TEST_DATE,
  TEST_INSTANT,
} from '../../../tests/helpers/builders';
import { buildSaleConflictRows, buildSaleRows, mergeRows } from '../../../tests/helpers/saleRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { AccessDeniedError } from '../errors';
import { getBalanceCents } from '../queries/balances';
import { countChanges } from '../queries/changes';
import { findSaleLine, getSaleConflict } from '../queries/conflicts';
import { getRevenueTotals } from '../queries/revenue';
import { items, pendingChanges } from '../schema';
import type { MutationContext } from './context';
import { createRefund, LineSettledError } from './refunds';
import { assignSaleLineItem, ItemUnavailableError, keepSaleLine } from './saleLines';

const REASSIGNMENT = { lineId: 'second-line', itemId: 'clock' };

function startWithConflict() {
  return createTestDatabase(
    mergeRows(
      buildSaleConflictRows({
        consignorId: 'anna',
        commissionPct: 40,
        consignorShareCents: 3600,
        vatScheme: 'margin',
        vatRatePct: 20,
        vatCents: 400,
      }),
      buildSaleRows({}, [{ id: 'custom-line', priceCents: 1000 }]),
      {
        consignors: [buildConsignor({ id: 'anna' }), buildConsignor({ id: 'bruno' })],
        items: [
          buildItem({ id: 'clock', consignorId: 'bruno', commissionPct: 25, costCents: 500 }),
        ],
      },
    ),
  );
}

describe('an open conflict', () => {
  it('counts as revenue', async () => {
    const { db } = await createTestDatabase(buildSaleConflictRows());
    expect((await getRevenueTotals(db, { from: TEST_DATE, to: TEST_DATE })).revenueCents).toBe(
      12000,
    );
  });

  it('earns no consignor share', async () => {
    const { db } = await startWithConflict();
    expect(await getBalanceCents(db, 'anna')).toBe(3600);
  });

  it('is read together with the sale that has the item', async () => {
    const { db } = await startWithConflict();
    expect(await getSaleConflict(db, 'second-line')).toMatchObject({
      original: { sale: { number: 'A-000001' } },
      conflicting: { sale: { number: 'B-000001' } },
    });
  });
});

describe('the sync notice about a conflicting sale', () => {
  const lines = [{ saleLineId: 'second-line', removeItem: false }];

  it.each<[string, (context: MutationContext, saleId: string) => Promise<unknown>]>([
    ['kept', (context) => keepSaleLine(context, 'second-line')],
    ['reassigned', (context) => assignSaleLineItem(context, REASSIGNMENT)],
    [
      'refunded',
      (context, saleId) => createRefund(context, { saleId, lines, method: 'cash', reason: '' }),
    ],
  ])('is dismissed when the line is %s', async (_, resolveConflict) => {
    const { db, mutate } = await startWithConflict();
    const { saleId } = (await findSaleLine(db, 'second-line'))!;
    await db.insert(pendingChanges).values({
      id: 'change',
      entity: 'sale',
      entityId: saleId,
      op: 'create',
      payload: {},
      relatedRows: {},
      byteCount: 2,
      createdAt: TEST_INSTANT,
      status: 'conflict',
    });
    await mutate(resolveConflict, saleId);
    expect(await countChanges(db)).toMatchObject({ conflictCount: 0 });
  });
});

describe('assignSaleLineItem', () => {
  it('gives the line the item’s consignor, commission and cost, at the price paid', async () => {
    const { mutate, db } = await startWithConflict();
    await mutate(assignSaleLineItem, REASSIGNMENT);
    expect(await findSaleLine(db, 'second-line')).toMatchObject({
      conflictStatus: 'reassigned',
      priceCents: 6000,
      consignorId: 'bruno',
      commissionPct: 25,
      costCents: 500,
      consignorShareCents: 4500,
      vatCents: 250,
    });
  });

  it('marks the item sold by the line', async () => {
    const { mutate, db } = await startWithConflict();
    await mutate(assignSaleLineItem, REASSIGNMENT);
    expect(await db.select().from(items).where(eq(items.id, 'clock'))).toMatchObject([
      { status: 'sold', soldByLineId: 'second-line' },
    ]);
  });

  it('gives the consignor the share of a linked custom line', async () => {
    const { mutate, db } = await startWithConflict();
    await mutate(assignSaleLineItem, { lineId: 'custom-line', itemId: 'clock' });
    expect(await getBalanceCents(db, 'bruno')).toBe(750);
  });

  it('refuses a sold item', async () => {
    const { mutate } = await startWithConflict();
    await expect(mutate(assignSaleLineItem, { ...REASSIGNMENT, itemId: 'watch' })).rejects.toThrow(
      ItemUnavailableError,
    );
  });

  it('refuses a line that has its item', async () => {
    const { mutate } = await startWithConflict();
    await expect(
      mutate(assignSaleLineItem, { ...REASSIGNMENT, lineId: 'first-line' }),
    ).rejects.toThrow(LineSettledError);
  });

  it('refuses staff', async () => {
    const { mutate, putRows } = await startWithConflict();
    await putRows({ members: [buildMember({ role: 'staff' })] });
    await expect(mutate(assignSaleLineItem, REASSIGNMENT)).rejects.toThrow(AccessDeniedError);
  });
});

describe('keepSaleLine', () => {
  it('leaves a sale without item or consignor, taxed on the whole amount', async () => {
    const { mutate, db } = await startWithConflict();
    await mutate(keepSaleLine, 'second-line');
    expect(await findSaleLine(db, 'second-line')).toMatchObject({
      conflictStatus: 'kept',
      itemId: null,
      consignorId: null,
      consignorShareCents: 0,
      vatCents: 1000,
    });
  });

  it('refuses a line that is not in conflict', async () => {
    const { mutate } = await startWithConflict();
    await expect(mutate(keepSaleLine, 'first-line')).rejects.toThrow(LineSettledError);
  });
});
