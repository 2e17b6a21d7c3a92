export const PAID_PLANS = ['single', 'network'] as const;

export interface ReceiptVerifier {
  /** Returns the plan that the store confirms for the receipt, or null for an invalid receipt. */
  verifyReceipt(purchase: {
    receipt: string;
    plan: (typeof PAID_PLANS)[number];
  }): Promise<(typeof PAID_PLANS)[number] | 'expired' | null>;
}

/** No store billing is integrated, so no receipt can be proven genuine. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
