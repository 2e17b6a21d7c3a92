import { calculateConsignorShare } from './commission';
import { calculateVat, type VatSettings } from './vat';

export interface SaleLineTerms {
  priceCents: number;
  discountCents: number;
  costCents: number | null;
  /** Null for an item that the shop owns. */
  commissionPct: number | null;
}

export interface SaleLineAmounts {
  consignorShareCents: number;
  vatCents: number;
}

/** Returns the derived amounts that a sale line stores. */
export function calculateSaleLineAmounts(
  { priceCents, discountCents, costCents, commissionPct }: SaleLineTerms,
  vatSettings: VatSettings,
): SaleLineAmounts {
  const netCents = priceCents - discountCents;
  const consignorShareCents =
    commissionPct === null ? null : calculateConsignorShare(netCents, commissionPct);
  return {
    consignorShareCents: consignorShareCents ?? 0,
    vatCents: calculateVat({ netCents, costCents, consignorShareCents }, vatSettings),
  };
}
