import { sumCents } from './money';
import { sumParts, type PaymentMethod, type PaymentParts } from './refund';

/** Outgoing amounts are positive. `cashPayoutsCents` is negative when voids exceed payouts. */
export interface RegisterTotals {
  openingCashCents: number;
  cashSalesCents: number;
  cardSalesCents: number;
  otherSalesCents: number;
  cashRefundsCents: number;
  cardRefundsCents: number;
  otherRefundsCents: number;
  cashPayoutsCents: number;
  cashInCents: number;
  cashOutCents: number;
  expectedCashCents: number;
}

export interface RegisterRecords {
  sales: readonly PaymentParts[];
  refunds: readonly PaymentParts[];
  /** Signed. Movements of kind `opening` are ignored. */
  movements: readonly { kind: 'opening' | 'in' | 'out' | 'payout'; amountCents: number }[];
}

/** The fields whose signed sum is the expected cash, in the order of the report. */
const CASH_TERMS = [
  ['openingCashCents', 1],
  ['cashSalesCents', 1],
  ['cashRefundsCents', -1],
  ['cashPayoutsCents', -1],
  ['cashInCents', 1],
  ['cashOutCents', -1],
] as const;

interface CashTerm {
  name: (typeof CASH_TERMS)[number][0];
  signedCents: number;
}

export function listCashTerms(totals: Omit<RegisterTotals, 'expectedCashCents'>): CashTerm[] {
  return CASH_TERMS.map(([name, sign]) => ({ name, signedCents: sign * totals[name] }));
}

export function calculateRegisterTotals(
  openingCashCents: number,
  { sales, refunds, movements }: RegisterRecords,
): RegisterTotals {
  const soldParts = sumParts(sales);
  const refundedParts = sumParts(refunds);
  const sumMovements = (kind: 'in' | 'out' | 'payout', sign: 1 | -1): number =>
    sumCents(
      movements.filter((entry) => entry.kind === kind).map((entry) => sign * entry.amountCents),
    );

  const totals = {
    openingCashCents,
    cashSalesCents: soldParts.cashCents,
    cardSalesCents: soldParts.cardCents,
    otherSalesCents: soldParts.otherCents,
    cashRefundsCents: refundedParts.cashCents,
    cardRefundsCents: refundedParts.cardCents,
    otherRefundsCents: refundedParts.otherCents,
    cashPayoutsCents: sumMovements('payout', -1),
    cashInCents: sumMovements('in', 1),
    cashOutCents: sumMovements('out', -1),
  };
  const expectedCashCents = sumCents(listCashTerms(totals).map((term) => term.signedCents));
  return { ...totals, expectedCashCents };
}

/** Sales less refunds by `method`. */
export function getNetSalesCents(totals: RegisterTotals, method: PaymentMethod): number {
  return totals[`${method}SalesCents`] - totals[`${method}RefundsCents`];
}

/** Positive when the drawer held more than expected. */
export function getDifferenceCents(closing: {
  countedCashCents: number;
  expectedCashCents: number;
}): number {
  return closing.countedCashCents - closing.expectedCashCents;
}
