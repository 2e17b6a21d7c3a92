import type { Billing, BillingPlan, BillingStatus, PurchaseResult } from '@/platform/billing';

import { Emitter } from './Emitter';

export const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'failed', 'unavailable'] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

/** An in-memory store. Its receipts have the form `fake-receipt:<plan>:<active|expired>`. */
export class FakeBilling implements Billing {
  private outcome: PurchaseOutcome = 'purchased';
  private status: BillingStatus = { state: 'none' };
  private readonly statusChanges = new Emitter<BillingStatus>();

  readonly onChange = this.statusChanges.subscribe;

  getStatus(): Promise<BillingStatus> {
    return Promise.resolve(this.outcome === 'unavailable' ? { state: 'unavailable' } : this.status);
  }

  purchase(plan: BillingPlan): Promise<PurchaseResult> {
    if (this.outcome !== 'purchased') return Promise.resolve({ outcome: this.outcome });
    const receipt = this.setSubscription(plan, 'active');
    return Promise.resolve({ outcome: 'purchased', plan, receipt });
  }

  restore(): Promise<BillingStatus> {
    return this.getStatus();
  }

  /** Applies to every later purchase. `unavailable` also affects `getStatus` and `restore`. */
  setPurchaseOutcome(outcome: PurchaseOutcome): void {
    this.outcome = outcome;
  }

  expireSubscription(): void {
    if (this.status.state === 'active') this.setSubscription(this.status.plan, 'expired');
  }

  private setSubscription(plan: BillingPlan, state: 'active' | 'expired'): string {
    const receipt = `fake-receipt:${plan}:${state}`;
    this.status = { state, plan, receipt };
    this.statusChanges.emit(this.status);
    return receipt;
  }
}
