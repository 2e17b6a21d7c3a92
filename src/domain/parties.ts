/** The two sides of a contract or a payout, as they were when it was made. */
export interface Parties {
  shopName: string;
  shopAddress: string | null;
  shopTaxNumber: string | null;
  consignorName: string;
  consignorAddress: string | null;
  consignorPhone: string | null;
  consignorEmail: string | null;
}

export function buildParties(
  shop: { name: string; address: string; taxNumber: string },
  consignor: { name: string; address: string | null; phone: string | null; email: string | null },
): Parties {
  return {
    shopName: shop.name,
    shopAddress: shop.address,
    shopTaxNumber: shop.taxNumber,
    consignorName: consignor.name,
    consignorAddress: consignor.address,
    consignorPhone: consignor.phone,
    consignorEmail: consignor.email,
  };
}
