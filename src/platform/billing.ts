export type BillingPlan = 'single' | 'network';

export interface Subscription {
  plan: BillingPlan;
  /** The store's proof of purchase, for POST /subscription/verify. */
  receipt: string;
}

export type BillingStatus =
  { state: 'unavailable' } | { state: 'none' } | ({ state: 'active' | 'expired' } & Subscription);

export type PurchaseResult =
  ({ outcome: 'purchased' } & Subscription) | { outcome: 'cancelled' | 'failed' | 'unavailable' };

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(plan: BillingPlan): Promise<PurchaseResult>;
  restore(): Promise<BillingStatus>;
  /** Returns the unsubscribe function. */
  onChange(listener: (status: BillingStatus) => void): () => void;
}
