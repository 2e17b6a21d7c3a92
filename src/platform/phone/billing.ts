import type { Billing } from '../billing';

/** The app has no store integration, so every call reports the store as unavailable. */
export const unavailableBilling: Billing = {
  getStatus: () => Promise.resolve({ state: 'unavailable' }),
  purchase: () => Promise.resolve({ outcome: 'unavailable' }),
  restore: () => Promise.resolve({ state: 'unavailable' }),
  onChange: () => () => undefined,
};
