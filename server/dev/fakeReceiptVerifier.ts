import type { ReceiptVerifier } from '../src/modules/plans/receiptVerifier.js';

/** Accepts any receipt. One that contains "expired" stands for a lapsed subscription. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: ({ receipt, plan }) =>
    Promise.resolve(receipt.includes('expired') ? 'expired' : plan),
};
