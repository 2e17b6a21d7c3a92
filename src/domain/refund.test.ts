import { calculateUnrefundedCents, proposeRefundMethod } from './refund';

const SPLIT_SALE = { method: 'split', cashCents: 2000, cardCents: 3000, otherCents: 0 } as const;

describe('proposeRefundMethod', () => {
  it('proposes the larger part of a split payment', () => {
    expect(proposeRefundMethod(SPLIT_SALE, [])).toBe('card');
  });

  it('proposes the other part once the larger one is mostly refunded', () => {
    expect(proposeRefundMethod(SPLIT_SALE, [{ method: 'card', countedCents: 2500 }])).toBe('cash');
  });
});

describe('calculateUnrefundedCents', () => {
  it('is zero after more was refunded than paid with the method', () => {
    expect(
      calculateUnrefundedCents(SPLIT_SALE, [{ method: 'cash', countedCents: 2500 }], 'cash'),
    ).toBe(0);
  });
});
