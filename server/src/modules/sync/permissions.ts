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

function isExemptFromPlan(context: ChangeContext): boolean {
  const { plan, trialEndsAt, planChangedAt } = context.shop;
  const restrictedSince = plan === 'trial' ? trialEndsAt : planChangedAt;
  return !!restrictedSince && isInGracePeriod(context, restrictedSince, PLAN_GRACE_PERIOD_MS);
}

/** Whether the limits of the single plan apply to the change. */
export function hasSinglePlanLimits(context: ChangeContext): boolean {
  return context.shop.plan === 'single' && !isExemptFromPlan(context);
}

export function assertPlanActive(context: ChangeContext): void {
  const isExpired = getEffectivePlan(context.shop, context.serverTime) === 'expired';
  if (isExpired && !isExemptFromPlan(context)) {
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
  if (isReadOnly && !isExemptFromPlan(context)) {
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
