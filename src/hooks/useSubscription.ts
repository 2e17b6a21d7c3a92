import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { verifySubscription } from '@/api/endpoints/shops';
import { usePlatform } from '@/components/providers/PlatformProvider';
import type { BillingPlan, Subscription } from '@/platform/billing';

import { useAccess } from './useAccess';
import { useServerMutation } from './useServerQuery';

type SubscriptionFailure =
  'failed' | 'unavailable' | 'nothingToRestore' | 'invalidReceipt' | 'unconfirmed';

/** A plan means that the server has accepted its receipt. */
type SubscriptionOutcome = BillingPlan | 'cancelled' | SubscriptionFailure;

async function submitReceipt(
  api: ApiClient,
  { plan, receipt }: Subscription,
): Promise<SubscriptionOutcome> {
  try {
    await verifySubscription(api, { plan, receipt });
    return plan;
  } catch (error) {
    return hasCode(error, 'invalid_receipt') ? 'invalidReceipt' : 'unconfirmed';
  }
}

/** Undefined until the store has answered. */
export function useIsStoreAvailable(): boolean | undefined {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: ['storeAvailability'],
    queryFn: async () => (await billing.getStatus()).state !== 'unavailable',
  }).data;
}

/** Buys the given plan, or restores the store account's subscription. */
export function useSubscribe(): UseMutationResult<
  SubscriptionOutcome,
  Error,
  BillingPlan | 'restore'
> {
  const { billing } = usePlatform();
  return useServerMutation(async (api, request: BillingPlan | 'restore') => {
    if (request === 'restore') {
      const status = await billing.restore();
      if (status.state === 'active') return submitReceipt(api, status);
      return status.state === 'unavailable' ? 'unavailable' : 'nothingToRestore';
    }
    const result = await billing.purchase(request);
    return result.outcome === 'purchased' ? submitReceipt(api, result) : result.outcome;
  });
}

/** Reports the store's renewals and expiries to the server. After a failure the plan stays in force. */
export function useSubscriptionUpdates(): void {
  const { billing } = usePlatform();
  const canManagePlan = useAccess().isAllowedForRole('managePlan');
  const { mutate: reportSubscription } = useServerMutation(submitReceipt);
  useEffect(() => {
    if (!canManagePlan) return;
    return billing.onChange((status) => {
      if ('receipt' in status) reportSubscription(status);
    });
  }, [billing, canManagePlan, reportSubscription]);
}
