import { addMilliseconds, DAY_MS } from '../../time.js';
import { getEffectivePlan } from '../plans/effectivePlan.js';
import { REMOVED_MEMBER_GRACE_MS } from '../team/removalGrace.js';
import type { ChangeContext, Entity } from './entity.js';
import { ChangeRejection } from './outcomes.js';

const PLAN_GRACE_PERIOD_MS = 30 * DAY_MS;

/** Whether the change was made before `startsAt`, and arrives within `durationMs` after it. */
function isInGracePeriod(
  { changeTime, serverTime }: ChangeContext,
  startsAt: Date,
  durationMs: number,
): boolean {
  return changeTime < startsAt && serverTime < addMilliseconds(startsAt, durationMs);
}

/** Whether the change was made on the trial or the network plan, and arrives in time. */
function isExemptFromSinglePlan(context: ChangeContext): boolean {
  const { networkEndedAt } = context.shop;
  return !!networkEndedAt && isInGracePeriod(context, networkEndedAt, PLAN_GRACE_PERIOD_MS);
}

/** Whether the limits of the single plan apply to the change. */
export function hasSinglePlanLimits(context: ChangeContext): boolean {
  const { plan, planChangedAt, networkEndedAt } = context.shop;
  const { changeTime } = context;
  if (plan === 'single') return !isExemptFromSinglePlan(context);
  // A change from before the expiry stays within the limits of the plan that expired.
  if (plan !== 'expired' || !networkEndedAt || !planChangedAt) return false;
  return changeTime >= networkEndedAt && changeTime < planChangedAt;
}

export function assertPlanActive(context: ChangeContext): void {
  const { shop, serverTime } = context;
  if (getEffectivePlan(shop, serverTime) !== 'expired') return;
  const expiredAt = shop.plan === 'trial' ? shop.trialEndsAt : shop.planChangedAt;
  if (!expiredAt || !isInGracePeriod(context, expiredAt, PLAN_GRACE_PERIOD_MS)) {
    throw new ChangeRejection('plan_expired', 'Creating items and sales requires an active plan');
  }
}

export function assertChangePermitted(
  context: ChangeContext,
  entityName: string,
  { access }: Entity,
): void {
  const { role, removedAt, isReadOnly } = context.caller;
  const isLateSale =
    removedAt &&
    entityName === 'sale' &&
    isInGracePeriod(context, removedAt, REMOVED_MEMBER_GRACE_MS);
  if (removedAt && !isLateSale) {
    throw new ChangeRejection('member_removed', 'The member was removed from the shop');
  }
  if (access === 'owner' && role !== 'owner') {
    throw new ChangeRejection('role_forbidden', `entity ${entityName} requires the owner role`);
  }
  if (isReadOnly && !isExemptFromSinglePlan(context)) {
    throw new ChangeRejection('plan_limit', 'The member is read-only on the single plan');
  }
}

/** On the single plan, only the primary location takes new or moved items. */
export function assertLocationTakesItems(context: ChangeContext, locationId: string): void {
  const { primaryLocationId } = context.shop;
  if (hasSinglePlanLimits(context) && primaryLocationId && locationId !== primaryLocationId) {
    throw new ChangeRejection('plan_limit', `locationId ${locationId} is not the primary location`);
  }
}
