import { calculatePercentageOf, sumCents } from './money';

export type Discount =
  { kind: 'amount'; amountCents: number } | { kind: 'percentage'; percentage: number };

export interface PricedLine {
  priceCents: number;
  discount?: Discount | null;
}

export interface LineTotals {
  /** The line's own discount. */
  lineDiscountCents: number;
  /** The line's own discount plus its part of the cart discount: `SaleLine.discountCents`. */
  discountCents: number;
  netCents: number;
}

export interface CartTotals<Line extends PricedLine = PricedLine> {
  lines: (Line & LineTotals)[];
  /** The sum of the lines after their own discounts, before the cart discount. */
  subtotalCents: number;
  cartDiscountCents: number;
  /** The sum of all discounts: `Sale.discountCents`. */
  discountCents: number;
  totalCents: number;
}

/** Returns the amount that `discount` takes off `baseCents`, capped at `baseCents`. */
function calculateDiscountCents(baseCents: number, discount?: Discount | null): number {
  if (!discount) return 0;
  const discountCents =
    discount.kind === 'amount'
      ? discount.amountCents
      : calculatePercentageOf(baseCents, discount.percentage);
  return Math.min(discountCents, baseCents);
}

/**
 * Splits `cartDiscountCents` in proportion to `lineNetCents` by the largest remainder method.
 * Ties go to the lower index. The result sums to `cartDiscountCents`.
 */
export function allocateCartDiscount(
  lineNetCents: readonly number[],
  cartDiscountCents: number,
): number[] {
  const subtotalCents = sumCents(lineNetCents);
  if (cartDiscountCents < 0 || cartDiscountCents > subtotalCents) {
    throw new RangeError(
      `cartDiscountCents (${cartDiscountCents}) is outside 0 to subtotalCents (${subtotalCents})`,
    );
  }
  if (cartDiscountCents === 0) return lineNetCents.map(() => 0);

  const parts = lineNetCents.map((netCents, index) => {
    // The product can exceed 2^53.
    const product = BigInt(netCents) * BigInt(cartDiscountCents);
    return {
      index,
      amountCents: Number(product / BigInt(subtotalCents)),
      remainder: Number(product % BigInt(subtotalCents)),
    };
  });
  const unallocatedCents = cartDiscountCents - sumCents(parts.map((part) => part.amountCents));
  const partsByRemainder = [...parts].sort(
    (first, second) => second.remainder - first.remainder || first.index - second.index,
  );
  for (const part of partsByRemainder.slice(0, unallocatedCents)) part.amountCents += 1;
  return parts.map((part) => part.amountCents);
}

/** Applies each line's own discount, then `cartDiscount` to what is left. */
export function calculateCartTotals<Line extends PricedLine>(
  lines: readonly Line[],
  cartDiscount?: Discount | null,
): CartTotals<Line> {
  const lineNetCents = lines.map(
    (line) => line.priceCents - calculateDiscountCents(line.priceCents, line.discount),
  );
  const subtotalCents = sumCents(lineNetCents);
  const cartDiscountCents = calculateDiscountCents(subtotalCents, cartDiscount);
  const allocatedCents = allocateCartDiscount(lineNetCents, cartDiscountCents);

  const totaledLines = lines.map((line, index) => {
    const lineDiscountCents = calculateDiscountCents(line.priceCents, line.discount);
    const discountCents = lineDiscountCents + (allocatedCents[index] ?? 0);
    return { ...line, lineDiscountCents, discountCents, netCents: line.priceCents - discountCents };
  });
  return {
    lines: totaledLines,
    subtotalCents,
    cartDiscountCents,
    discountCents: sumCents(totaledLines.map((line) => line.discountCents)),
    totalCents: subtotalCents - cartDiscountCents,
  };
}
