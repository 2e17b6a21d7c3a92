import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import type { Discount } from '@/domain/cart';
import { sumCents } from '@/domain/money';
import { getNetCents } from '@/domain/refund';

import {
  buildConsignor,
  buildItem,
  buildMember,
  buildShop,
  TEST_DATE,
  LOCATION_ID,
} from '../../../tests/helpers/builders';
import {
  buildRefundConflictRows,
  buildSaleConflictRows,
  buildSaleRows,
} from '../../../tests/helpers/saleRows';
import { payForCart, sellItems } from '../../../tests/helpers/sellItems';
import { createTestDatabase, type TestDatabase } from '../../../tests/helpers/testDatabase';
import { AccessDeniedError } from '../errors';
import { getBalanceCents } from '../queries/balances';
import { getCart } from '../queries/cart';
import { findOpenDay } from '../queries/registerDay';
import { getRevenueTotals } from '../queries/revenue';
import { getSaleDetail } from '../queries/saleDetail';
import { listHistory } from '../queries/saleHistory';
import { items } from '../schema';
import { addItemToCart, getAvailabilityContext, setDiscount } from './cart';
import { createRefund, LineSettledError, resolveDuplicateRefund } from './refunds';
import { openRegister } from './register';

const TODAY = { from: TEST_DATE, to: TEST_DATE };

interface CartLine {
  priceCents: number;
  discount?: Discount | null;
}

const amountOff = (amountCents: number): Discount => ({ kind: 'amount', amountCents });

async function sellCart(
  shop: TestDatabase,
  lines: CartLine[],
  cartDiscount: Discount | null = null,
) {
  const cartItems = lines.map(({ priceCents }) => buildItem({ priceCents }));
  await shop.putRows({ items: cartItems });
  const saleId = await shop.mutate(async (context) => {
    for (const { id } of cartItems) await addItemToCart(context, { itemId: id });
    const cart = await getCart(context.db, getAvailabilityContext(context));
    for (const [index, { id }] of cart!.lines.entries()) {
      await setDiscount(context, { lineId: id, discount: lines[index]!.discount ?? null });
    }
    await setDiscount(context, { lineId: null, discount: cartDiscount });
    return payForCart(context);
  }, undefined);
  return (await getSaleDetail(shop.db, saleId))!;
}

async function refundLines(
  shop: TestDatabase,
  saleId: string,
  lineIds: string[],
  removeItem = false,
) {
  const lines = lineIds.map((saleLineId) => ({ saleLineId, removeItem }));
  await shop.mutate(createRefund, { saleId, lines, method: 'cash', reason: '' });
  return (await getSaleDetail(shop.db, saleId))!;
}

async function startWithSale(lines: CartLine[] = [{ priceCents: 2500 }], cartDiscount?: Discount) {
  const shop = await createTestDatabase();
  const sold = await sellCart(shop, lines, cartDiscount);
  const refundLine = (index: number, removeItem = false) =>
    refundLines(shop, sold.sale.id, [sold.lines[index]!.id], removeItem);
  return { ...shop, sold, refundLine };
}

describe('createRefund', () => {
  it('refunds 65.00 for 80.00 less 15.00', async () => {
    const { refundLine } = await startWithSale([{ priceCents: 8000, discount: amountOff(1500) }]);
    expect((await refundLine(0)).refunds).toMatchObject([{ amountCents: 6500 }]);
  });

  it('refunds 5.40 and 3.60 for 6.00 and 4.00 with 1.00 off the cart', async () => {
    const { refundLine } = await startWithSale(
      [{ priceCents: 600 }, { priceCents: 400 }],
      amountOff(100),
    );
    await refundLine(0);
    expect((await refundLine(1)).refunds).toMatchObject([
      { amountCents: 540 },
      { amountCents: 360 },
    ]);
  });

  it('marks the sale partially refunded while a line remains', async () => {
    const { refundLine } = await startWithSale([{ priceCents: 600 }, { priceCents: 400 }]);
    expect((await refundLine(0)).sale.status).toBe('partially_refunded');
  });

  it('changes nothing of the sale but its status', async () => {
    const { refundLine, sold } = await startWithSale();
    expect((await refundLine(0)).sale).toEqual({ ...sold.sale, status: 'refunded' });
  });

  it('returns the item to stock', async () => {
    const { refundLine, db } = await startWithSale();
    await refundLine(0);
    expect(await db.select().from(items)).toMatchObject([
      { status: 'in_stock', soldByLineId: null },
    ]);
  });

  it('removes a damaged item in the same step', async () => {
    const { refundLine, db } = await startWithSale();
    await refundLine(0, true);
    expect(await db.select().from(items)).toMatchObject([
      { status: 'removed', removalReason: 'damaged', removedDate: '2027-03-15' },
    ]);
  });

  it('refuses a second refund of a line', async () => {
    const { refundLine } = await startWithSale();
    await refundLine(0);
    await expect(refundLine(0)).rejects.toThrow(LineSettledError);
  });

  it('refuses a line that is listed twice', async () => {
    const shop = await startWithSale();
    const lineId = shop.sold.lines[0]!.id;
    await expect(refundLines(shop, shop.sold.sale.id, [lineId, lineId])).rejects.toThrow(
      LineSettledError,
    );
  });

  it('refuses staff', async () => {
    const { refundLine, putRows } = await startWithSale();
    await putRows({ members: [buildMember({ role: 'staff' })] });
    await expect(refundLine(0)).rejects.toThrow(AccessDeniedError);
  });

  it('works after the plan has expired', async () => {
    const { refundLine, putRows } = await startWithSale();
    await putRows({ shops: [buildShop({ plan: 'expired' })] });
    expect((await refundLine(0)).sale.status).toBe('refunded');
  });

  it('counts in the revenue of its own day and leaves the day of the sale', async () => {
    const { refundLine, adapters, db } = await startWithSale();
    adapters.clock.setTime('2027-04-02T10:00:00.000Z');
    await refundLine(0);
    const march = await getRevenueTotals(db, { from: '2027-03-01', to: '2027-03-31' });
    const april = await getRevenueTotals(db, { from: '2027-04-01', to: '2027-04-30' });
    expect([march.revenueCents, april.revenueCents]).toEqual([2500, -2500]);
  });

  it('takes the consignor’s share back', async () => {
    const shop = await createTestDatabase({
      consignors: [buildConsignor({ id: 'anna' })],
      items: [buildItem({ id: 'coat', priceCents: 10000, consignorId: 'anna', commissionPct: 40 })],
    });
    const saleId = await shop.mutate(sellItems, ['coat']);
    await refundLines(shop, saleId, [(await getSaleDetail(shop.db, saleId))!.lines[0]!.id]);
    expect(await getBalanceCents(shop.db, 'anna')).toBe(0);
  });

  it('resolves a conflict line', async () => {
    const shop = await createTestDatabase(buildSaleConflictRows());
    const { lines } = await refundLines(shop, 'second', ['second-line']);
    expect(lines).toMatchObject([{ refunded: true, conflictStatus: 'refunded' }]);
  });

  it('leaves the item of a conflict line sold to the first sale', async () => {
    const shop = await createTestDatabase(buildSaleConflictRows());
    await refundLines(shop, 'second', ['second-line']);
    expect(await shop.db.select().from(items).where(eq(items.id, 'watch'))).toMatchObject([
      { status: 'sold', soldByLineId: 'first-line' },
    ]);
  });

  it('sums lines to the total and refunds to what was paid, for any cart and refund order', async () => {
    const shop = await createTestDatabase();
    const discount = fc.option(
      fc.oneof(
        fc.nat(20_000).map(amountOff),
        fc
          .nat(10_000)
          .map((points): Discount => ({ kind: 'percentage', percentage: points / 100 })),
      ),
    );
    // Lines with the same `refundIndex` are refunded together, in ascending order of that index.
    const line = fc.record({ priceCents: fc.nat(9_999_999), discount, refundIndex: fc.nat(4) });

    await fc.assert(
      fc.asyncProperty(
        fc.array(line, { minLength: 1, maxLength: 8 }),
        discount,
        async (cart, cartDiscount) => {
          const { sale, lines } = await sellCart(shop, cart, cartDiscount);
          for (const refundIndex of [...new Set(cart.map((entry) => entry.refundIndex))].sort()) {
            const group = lines.filter((_, index) => cart[index]!.refundIndex === refundIndex);
            await refundLines(
              shop,
              sale.id,
              group.map(({ id }) => id),
            );
          }
          const { refunds } = (await getSaleDetail(shop.db, sale.id))!;

          expect(sumCents(lines.map(getNetCents))).toBe(sale.totalCents);
          expect(sumCents(refunds.map((refund) => refund.amountCents))).toBe(sale.cashCents);
          expect((await getRevenueTotals(shop.db, TODAY)).revenueCents).toBe(0);
        },
      ),
      { seed: 4, numRuns: 60 },
    );
  });
});

describe('a split refund', () => {
  /** Refunds lines of 10.00 and 40.00 that were paid with 20.00 in cash and 30.00 by card. */
  async function refundSplitSale() {
    const shop = await createTestDatabase(
      buildSaleRows({ id: 'sale', method: 'split', cashCents: 2000, cardCents: 3000 }, [
        { id: 'scarf', priceCents: 1000 },
        { id: 'coat', priceCents: 4000 },
      ]),
    );
    await shop.mutate(openRegister, 10_000);
    const lines = ['scarf', 'coat'].map((saleLineId) => ({ saleLineId, removeItem: false }));
    await shop.mutate(createRefund, { saleId: 'sale', lines, method: 'split', reason: '' });
    return shop;
  }

  it('returns each part as it was paid', async () => {
    const { db } = await refundSplitSale();
    expect((await getSaleDetail(db, 'sale'))?.refunds).toMatchObject([
      { method: 'split', cashCents: 2000, cardCents: 3000, otherCents: 0 },
    ]);
  });

  it.each(['cash', 'card'] as const)('leaves no %s revenue', async (method) => {
    const { db } = await refundSplitSale();
    expect((await getRevenueTotals(db, { ...TODAY, method })).revenueCents).toBe(0);
  });

  it('counts by its parts in the register closing', async () => {
    const { db } = await refundSplitSale();
    expect((await findOpenDay(db, LOCATION_ID))?.totals).toMatchObject({
      cashRefundsCents: 2000,
      cardRefundsCents: 3000,
    });
  });

  it('is listed with its part under a method filter', async () => {
    const { db } = await refundSplitSale();
    const { rows } = await listHistory(db, { method: 'cash' });
    expect(rows.filter(({ kind }) => kind === 'refund')).toMatchObject([{ cashCents: 2000 }]);
  });
});

describe('resolveDuplicateRefund', () => {
  it.each([
    ['void', 0],
    ['keep', -2500],
  ] as const)('%s leaves a revenue of %i', async (resolution, expectedCents) => {
    const { mutate, db } = await createTestDatabase(buildRefundConflictRows());
    await mutate(resolveDuplicateRefund, { lineId: 'duplicate-line', resolution });
    expect((await getRevenueTotals(db, TODAY)).revenueCents).toBe(expectedCents);
  });

  it('refuses a second decision', async () => {
    const { mutate } = await createTestDatabase(buildRefundConflictRows());
    await mutate(resolveDuplicateRefund, { lineId: 'duplicate-line', resolution: 'keep' });
    await expect(
      mutate(resolveDuplicateRefund, { lineId: 'duplicate-line', resolution: 'void' }),
    ).rejects.toThrow(LineSettledError);
  });
});
