import { convertToBasisPoints, FULL_BASIS_POINTS, scaleAmount } from './money';

export type VatScheme = 'none' | 'standard' | 'margin';

export interface VatSettings {
  vatScheme: VatScheme;
  vatRatePct: number;
}

export interface TaxableLine {
  /** Price less discount, VAT included. */
  netCents: number;
  /** Null when unknown, which the margin scheme treats as zero. */
  costCents: number | null;
  /** Null for an item that the shop owns. */
  consignorShareCents: number | null;
}

function calculateTaxableCents(line: TaxableLine, vatScheme: VatScheme): number {
  switch (vatScheme) {
    case 'none':
      return 0;
    case 'standard':
      return line.netCents;
    case 'margin':
      return Math.max(0, line.netCents - (line.consignorShareCents ?? line.costCents ?? 0));
  }
}

/** Returns the VAT included in a line, rounded half up. */
export function calculateVat(line: TaxableLine, { vatScheme, vatRatePct }: VatSettings): number {
  const rateBasisPoints = convertToBasisPoints(vatRatePct);
  const taxableCents = calculateTaxableCents(line, vatScheme);
  return scaleAmount(taxableCents, rateBasisPoints, FULL_BASIS_POINTS + rateBasisPoints);
}
