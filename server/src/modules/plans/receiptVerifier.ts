import { z } from 'zod';

export const subscriptionPlanSchema = z.enum(['single', 'network', 'expired']);
export type SubscriptionPlan = z.infer<typeof subscriptionPlanSchema>;

export const purchaseSchema = z.object({
  receipt: z.string().min(1),
  plan: subscriptionPlanSchema.exclude(['expired']),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export interface ReceiptVerifier {
  /** Returns the plan that the store confirms for the receipt, or null for an invalid receipt. */
  verifyReceipt(purchase: Purchase): Promise<SubscriptionPlan | null>;
}

/** No store billing is integrated, so no receipt can be proven genuine. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
