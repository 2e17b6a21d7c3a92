type Plan = 'trial' | 'single' | 'network' | 'expired';

/** The stored plan stays `trial` after `trialEndsAt`; the expiry is derived. */
export function getEffectivePlan(shop: { plan: Plan; trialEndsAt: Date }, now: Date): Plan {
  return shop.plan === 'trial' && shop.trialEndsAt <= now ? 'expired' : shop.plan;
}
