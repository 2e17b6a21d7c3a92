import {
  allocatePayment,
  calculateChangeCents,
  findPaymentProblem,
  suggestCashAmounts,
} from './payment';

const SPLIT = { method: 'split', cashCents: 1250, receivedCents: 2000 } as const;

describe('allocatePayment', () => {
  it('books the total, not the cash received', () => {
    expect(allocatePayment(4250, { method: 'cash', receivedCents: 5000 })).toMatchObject({
      cashCents: 4250,
      cardCents: 0,
      otherCents: 0,
      cashReceivedCents: 5000,
    });
  });

  it.each([
    ['card', { cashCents: 1250, cardCents: 3000, otherCents: 0 }],
    ['other', { cashCents: 1250, cardCents: 0, otherCents: 3000 }],
  ] as const)('books the remainder of a split payment to %s', (remainderMethod, expectedParts) => {
    expect(allocatePayment(4250, { ...SPLIT, remainderMethod })).toMatchObject(expectedParts);
  });

  it.each([
    ['card', '573539'],
    ['other', null],
  ] as const)('of a split with a %s part stores the reference %s', (remainderMethod, expected) => {
    const payment = { ...SPLIT, remainderMethod, cardPaymentRef: '573539' };
    expect(allocatePayment(4250, payment).cardPaymentRef).toBe(expected);
  });
});

describe('calculateChangeCents', () => {
  it('takes change from the cash part only', () => {
    expect(calculateChangeCents(allocatePayment(4250, { ...SPLIT, remainderMethod: 'card' }))).toBe(
      750,
    );
  });

  it('is zero for a card payment', () => {
    expect(
      calculateChangeCents(allocatePayment(4250, { method: 'card', cardPaymentRef: null })),
    ).toBe(0);
  });
});

describe('findPaymentProblem', () => {
  it.each([
    [4249, 'insufficient_cash'],
    [4250, null],
  ])('for %i received of 4250 is %s', (receivedCents, expectedProblem) => {
    expect(findPaymentProblem(4250, { method: 'cash', receivedCents })).toBe(expectedProblem);
  });

  it.each([-1, 0, 4250, 4251])('refuses a cash part of %i in a split of 4250', (cashCents) => {
    const payment = { ...SPLIT, cashCents, receivedCents: 5000, remainderMethod: 'card' } as const;
    expect(findPaymentProblem(4250, payment)).toBe('split_out_of_range');
  });
});

describe('suggestCashAmounts', () => {
  it.each([
    [4250, 2, [4500, 5000, 10_000]],
    [350, 2, [400, 500, 1000]],
    [1200, 2, [1500, 2000, 5000]],
    [12_850, 2, [13_000, 15_000, 20_000]],
    [5000, 2, [10_000, 20_000]],
    [2380, 0, [2500, 3000, 5000]],
  ])('for %i with %i fraction digits suggests %j', (dueCents, fractionDigits, expectedCents) => {
    expect(suggestCashAmounts(dueCents, fractionDigits)).toEqual(expectedCents);
  });
});
