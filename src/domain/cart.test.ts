import fc from 'fast-check';

import { LIMITS } from '@/constants/limits';

import { allocateCartDiscount, calculateCartTotals } from './cart';
import { sumCents } from './money';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

const amountArbitrary = fc.oneof(fc.nat(300), fc.nat(LIMITS.maxAmountCents));
const discountArbitrary = fc.option(
  fc.oneof(
    amountArbitrary.map((amountCents) => ({ kind: 'amount' as const, amountCents })),
    fc.nat(10_000).map((value) => ({ kind: 'percentage' as const, percentage: value / 100 })),
  ),
);
const totalsArbitrary = fc
  .tuple(
    fc.array(fc.record({ priceCents: amountArbitrary, discount: discountArbitrary })),
    discountArbitrary,
  )
  .map(([lines, cartDiscount]) => calculateCartTotals(lines, cartDiscount));

describe('allocateCartDiscount', () => {
  it('allocates in proportion to the lines', () => {
    expect(allocateCartDiscount([600, 400], 100)).toEqual([60, 40]);
  });

  it('gives a tied remainder to the earlier line', () => {
    expect(allocateCartDiscount([100, 100, 100], 100)).toEqual([34, 33, 33]);
  });

  it('gives the last minor unit to the largest remainder', () => {
    expect(allocateCartDiscount([100, 200], 100)).toEqual([33, 67]);
  });

  it('allocates nothing in a cart of free lines', () => {
    expect(allocateCartDiscount([0, 0], 0)).toEqual([0, 0]);
  });

  it('throws when the discount exceeds the lines', () => {
    expect(() => allocateCartDiscount([100], 101)).toThrow('cartDiscountCents (101)');
  });
});

describe('calculateCartTotals', () => {
  it('shows 2.18 on the line and as the total for 5% off 2.30', () => {
    const discount = { kind: 'percentage', percentage: 5 } as const;
    expect(calculateCartTotals([{ priceCents: 230, discount }])).toMatchObject({
      lines: [{ discountCents: 12, netCents: 218 }],
      totalCents: 218,
    });
  });

  it('nets 65.00 for 15.00 off 80.00', () => {
    const discount = { kind: 'amount', amountCents: 1500 } as const;
    expect(calculateCartTotals([{ priceCents: 8000, discount }]).lines[0]?.netCents).toBe(6500);
  });

  it('nets 5.40 and 3.60 for 1.00 off a cart of 6.00 and 4.00', () => {
    const { lines } = calculateCartTotals([{ priceCents: 600 }, { priceCents: 400 }], {
      kind: 'amount',
      amountCents: 100,
    });
    expect(lines.map((line) => line.netCents)).toEqual([540, 360]);
  });

  it('applies a cart percentage after the line discounts', () => {
    const totals = calculateCartTotals(
      [{ priceCents: 1000, discount: { kind: 'amount', amountCents: 200 } }, { priceCents: 200 }],
      { kind: 'percentage', percentage: 10 },
    );
    expect(totals).toMatchObject({
      lines: [{ lineDiscountCents: 200, discountCents: 280 }, { discountCents: 20 }],
      subtotalCents: 1000,
      cartDiscountCents: 100,
      discountCents: 300,
      totalCents: 900,
    });
  });

  it('caps a cart discount that exceeds the remaining lines', () => {
    const totals = calculateCartTotals([{ priceCents: 300 }], { kind: 'amount', amountCents: 500 });
    expect(totals).toMatchObject({ cartDiscountCents: 300, totalCents: 0 });
  });

  it('sums the lines of any cart to its total', () => {
    fc.assert(
      fc.property(totalsArbitrary, ({ lines, totalCents }) => {
        expect(sumCents(lines.map((line) => line.netCents))).toBe(totalCents);
      }),
    );
  });

  it('never discounts a line below zero or above its price', () => {
    fc.assert(
      fc.property(totalsArbitrary, ({ lines }) => {
        expect(lines.filter((line) => line.netCents < 0 || line.discountCents < 0)).toEqual([]);
      }),
    );
  });
});
