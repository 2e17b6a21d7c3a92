import {
  getDenialReason,
  getEffectivePlan,
  getTrialDaysLeft,
  isAllowedForRole,
  type Action,
  type DenialReason,
  type Plan,
} from '@/domain/plan';

import { useGetNow } from './useGetNow';
import { useMember, useShop } from './useShop';

export interface Access {
  /** `expired` once the trial has ended, also offline. */
  plan: Plan;
  trialDaysLeft: number;
  /** False means: hide the control. */
  isAllowedForRole: (action: Action) => boolean;
  /** Null when role and plan allow `action` at the time of the call. */
  getDenialReason: (action: Action) => DenialReason | null;
}

export function useAccess(): Access {
  const shop = useShop();
  const member = useMember();
  const getNow = useGetNow();
  return {
    plan: getEffectivePlan(shop, getNow()),
    trialDaysLeft: getTrialDaysLeft(shop, getNow()),
    isAllowedForRole: (action) => isAllowedForRole(action, member.role),
    getDenialReason: (action) => getDenialReason(action, { shop, member }, getNow()),
  };
}
