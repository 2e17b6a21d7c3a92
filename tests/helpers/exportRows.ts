import { CHUNK_ROW_COUNT } from '@/db/exports/dataSet';

import { buildConsignor } from './builders';
import { buildDatedSaleRows } from './saleRows';

export const MARCH = { from: '2027-03-01', to: '2027-03-31' };
export const APRIL = { from: '2027-04-01', to: '2027-04-30' };
export const claire = buildConsignor();
export const CONSIGNED_LINE = {
  priceCents: 10_000,
  consignorId: claire.id,
  commissionPct: 40,
  consignorShareCents: 6000,
};
export const MARGIN = { vatScheme: 'margin', vatRatePct: 20 } as const;

/** A sale whose lines span three chunks of an export. */
export function buildLongSale(): ReturnType<typeof buildDatedSaleRows> {
  const lines = Array.from({ length: 2 * CHUNK_ROW_COUNT + 1 }, (_, index) => ({
    titleSnapshot: `Line ${index}`,
  }));
  return buildDatedSaleRows('2027-03-10', lines);
}
