import { calculateSaleLineAmounts } from './saleLine';

const LINE = { priceCents: 10000, discountCents: 0, costCents: 4000, commissionPct: null };
const MARGIN_SCHEME = { vatScheme: 'margin', vatRatePct: 20 } as const;

describe('calculateSaleLineAmounts', () => {
  it('has no VAT without a scheme', () => {
    expect(calculateSaleLineAmounts(LINE, { vatScheme: 'none', vatRatePct: 20 }).vatCents).toBe(0);
  });

  it('takes standard VAT out of the discounted price', () => {
    const line = { ...LINE, priceCents: 12900, discountCents: 1000 };
    const { vatCents } = calculateSaleLineAmounts(line, { vatScheme: 'standard', vatRatePct: 19 });
    expect(vatCents).toBe(1900);
  });

  it('taxes the margin over the cost of an owned item', () => {
    expect(calculateSaleLineAmounts(LINE, MARGIN_SCHEME)).toEqual({
      consignorShareCents: 0,
      vatCents: 1000,
    });
  });

  it("taxes the margin over the consignor's share, ignoring the cost", () => {
    expect(calculateSaleLineAmounts({ ...LINE, commissionPct: 40 }, MARGIN_SCHEME)).toEqual({
      consignorShareCents: 6000,
      vatCents: 667,
    });
  });

  it('has no margin VAT for an item sold below cost', () => {
    expect(calculateSaleLineAmounts({ ...LINE, costCents: 12000 }, MARGIN_SCHEME).vatCents).toBe(0);
  });

  it('taxes the whole price as margin when the cost is unknown', () => {
    const { vatCents } = calculateSaleLineAmounts({ ...LINE, costCents: null }, MARGIN_SCHEME);
    expect(vatCents).toBe(1667);
  });

  it('shares the price after the discount', () => {
    const line = { ...LINE, discountCents: 1000, commissionPct: 40 };
    expect(calculateSaleLineAmounts(line, MARGIN_SCHEME).consignorShareCents).toBe(5400);
  });
});
