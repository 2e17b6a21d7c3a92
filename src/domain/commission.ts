import { convertToBasisPoints, FULL_BASIS_POINTS, scaleAmount } from './money';

/**
 * Returns the consignor's part of `netCents` (price less discount), rounded half up.
 * `commissionPct` is the shop's part; the shop keeps the remainder.
 */
export function calculateConsignorShare(netCents: number, commissionPct: number): number {
  const shareBasisPoints = FULL_BASIS_POINTS - convertToBasisPoints(commissionPct);
  return scaleAmount(netCents, shareBasisPoints, FULL_BASIS_POINTS);
}
