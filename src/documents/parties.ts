import type { Parties } from '@/domain/parties';

import type { DocumentShop } from './layout';

export function getDocumentShop({ shopName, shopAddress, shopTaxNumber }: Parties): DocumentShop {
  return { name: shopName, address: shopAddress ?? '', taxNumber: shopTaxNumber ?? '' };
}

/** The consignor's name above the postal address. */
export function formatConsignorAddress({ consignorName, consignorAddress }: Parties): string {
  return [consignorName, consignorAddress].filter(Boolean).join('\n');
}
