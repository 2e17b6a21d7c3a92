import { registerDevMenuItems } from 'expo-dev-client';

import { PURCHASE_OUTCOMES, type FakeBilling } from './FakeBilling';

/** Adds the controls of `billing` to the development build's menu. */
export function registerBillingDevMenu(billing: FakeBilling): Promise<void> {
  return registerDevMenuItems([
    ...PURCHASE_OUTCOMES.map((outcome) => ({
      name: `Billing outcome: ${outcome}`,
      callback: () => billing.setPurchaseOutcome(outcome),
    })),
    { name: 'Billing: expire subscription', callback: () => billing.expireSubscription() },
  ]);
}
