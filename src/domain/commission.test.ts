import fc from 'fast-check';

import { LIMITS } from '@/constants/limits';

import { calculateConsignorShare } from './commission';

describe('calculateConsignorShare', () => {
  it.each([
    [10000, 40, 6000],
    [645, 30, 452],
    [645, 0, 645],
    [645, 100, 0],
    [10000, 33.33, 6667],
  ])('shares %i at %d percent commission as %i', (netCents, commissionPct, expectedCents) => {
    expect(calculateConsignorShare(netCents, commissionPct)).toBe(expectedCents);
  });

  it('stays within half a minor unit of the exact share', () => {
    fc.assert(
      fc.property(fc.nat(LIMITS.maxAmountCents), fc.nat(10_000), (netCents, basisPoints) => {
        const shareCents = calculateConsignorShare(netCents, basisPoints / 100);
        const scaledError = shareCents * 10_000 - netCents * (10_000 - basisPoints);
        expect(scaledError).toBeGreaterThan(-5000);
        expect(scaledError).toBeLessThanOrEqual(5000);
      }),
      { seed: 2027, numRuns: 1000 },
    );
  });
});
