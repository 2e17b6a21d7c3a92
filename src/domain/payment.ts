export type Payment =
  | { method: 'cash'; receivedCents: number }
  | { method: 'card'; cardPaymentRef: string | null }
  | { method: 'other' }
  | {
      method: 'split';
      cashCents: number;
      receivedCents: number;
      remainderMethod: RemainderMethod;
      /** Stored only with a card part. */
      cardPaymentRef?: string | null;
    };

/** Pays the part of a split payment that is not cash. */
export type RemainderMethod = 'card' | 'other';

export interface PaymentAmounts {
  method: Payment['method'];
  cashCents: number;
  cardCents: number;
  otherCents: number;
  cashReceivedCents: number | null;
  cardPaymentRef: string | null;
}

export type PaymentProblem = 'split_out_of_range' | 'insufficient_cash';

const SUGGESTION_COUNT = 3;
// In major units. The large values serve currencies such as the yen and the krona.
const ROUNDING_STEPS = [1, 5, 10, 50, 100, 500, 1_000, 5_000, 10_000];
const BANKNOTES = [5, 10, 20, 50, 100, 200, 500, 1_000, 5_000, 10_000];

/** Returns the payment fields of a sale. The three parts sum to `totalCents`. */
export function allocatePayment(totalCents: number, payment: Payment): PaymentAmounts {
  const amounts: PaymentAmounts = {
    method: payment.method,
    cashCents: 0,
    cardCents: 0,
    otherCents: 0,
    cashReceivedCents: null,
    cardPaymentRef: null,
  };
  switch (payment.method) {
    case 'cash':
      return { ...amounts, cashCents: totalCents, cashReceivedCents: payment.receivedCents };
    case 'card':
      return { ...amounts, cardCents: totalCents, cardPaymentRef: payment.cardPaymentRef };
    case 'other':
      return { ...amounts, otherCents: totalCents };
    case 'split':
      return {
        ...amounts,
        cashCents: payment.cashCents,
        cashReceivedCents: payment.receivedCents,
        cardPaymentRef:
          payment.remainderMethod === 'card' ? (payment.cardPaymentRef ?? null) : null,
        [`${payment.remainderMethod}Cents` as const]: totalCents - payment.cashCents,
      };
  }
}

/** Change comes from the cash part only. It is negative while too little was received. */
export function calculateChangeCents({ cashCents, cashReceivedCents }: PaymentAmounts): number {
  return (cashReceivedCents ?? cashCents) - cashCents;
}

export function findPaymentProblem(totalCents: number, payment: Payment): PaymentProblem | null {
  if (payment.method === 'split' && (payment.cashCents <= 0 || payment.cashCents >= totalCents)) {
    return 'split_out_of_range';
  }
  return calculateChangeCents(allocatePayment(totalCents, payment)) < 0
    ? 'insufficient_cash'
    : null;
}

/** Returns up to three round amounts above `dueCents`, ascending, that a customer may hand over. */
export function suggestCashAmounts(dueCents: number, fractionDigits: number): number[] {
  const minorUnitsPerMajor = 10 ** fractionDigits;
  const dueMajorUnits = dueCents / minorUnitsPerMajor;
  // Nobody rounds 42.50 up to 43, or pays it with 500, but 128.50 is rounded up to 130.
  const steps = ROUNDING_STEPS.filter((step) => {
    const maxStepCount = step < 10 ? 10 : 20;
    return step <= dueMajorUnits && dueMajorUnits <= step * maxStepCount;
  });
  const banknotes = BANKNOTES.filter((value) => value <= Math.max(20, dueMajorUnits * 5));
  const roundedAmounts = steps.map((step) => Math.ceil(dueMajorUnits / step) * step);
  return [...new Set([...roundedAmounts, ...banknotes])]
    .filter((amount) => amount > dueMajorUnits)
    .sort((first, second) => first - second)
    .slice(0, SUGGESTION_COUNT)
    .map((amount) => amount * minorUnitsPerMajor);
}
