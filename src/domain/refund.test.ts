import {
  allocateRefund,
  calculateUnrefundedParts,
  canSplitRefund,
  proposeRefundMethod,
} from './refund';

const PARTS = { cashCents: 4000, cardCents: 3000, otherCents: 0 };

describe('proposeRefundMethod', () => {
  it.each([
    [0, 'card'],
    [3000, 'card'],
    [3001, 'cash'],
    [4001, 'split'],
  ])('for %i of a split payment proposes %s', (amountCents, expectedMethod) => {
    expect(proposeRefundMethod('split', amountCents, PARTS)).toBe(expectedMethod);
  });
});

describe('allocateRefund', () => {
  it('books a single method in full, whatever was paid with it', () => {
    expect(allocateRefund(5000, 'card', PARTS)).toEqual({
      cashCents: 0,
      cardCents: 5000,
      otherCents: 0,
    });
  });

  it('returns the card part of a split payment before cash', () => {
    expect(allocateRefund(5000, 'split', PARTS)).toEqual({
      cashCents: 2000,
      cardCents: 3000,
      otherCents: 0,
    });
  });
});

describe('canSplitRefund', () => {
  it.each([
    [3000, false],
    [3001, true],
  ])('for %i with a card part of 3000 is %s', (amountCents, isExpected) => {
    expect(canSplitRefund(amountCents, PARTS)).toBe(isExpected);
  });
});

describe('calculateUnrefundedParts', () => {
  it('is zero for a method that refunded more than it paid', () => {
    const refund = { cashCents: 4500, cardCents: 0, otherCents: 0 };
    expect(calculateUnrefundedParts(PARTS, [refund])).toEqual({ ...PARTS, cashCents: 0 });
  });
});
