import { MILLISECONDS_PER_DAY } from './period';

export type Plan = 'trial' | 'single' | 'network' | 'expired';

export const TRIAL_DAY_COUNT = 30;

export type Role = 'owner' | 'staff';

export interface PlanState {
  plan: Plan;
  trialEndsAt: string;
}

export interface MemberAccess {
  role: Role;
  /** Set by the server for each member without the single plan's one seat. */
  isReadOnly: boolean;
}

/** The same codes with which the server rejects a change. */
export type DenialReason = 'role_forbidden' | 'plan_expired' | 'plan_limit';

interface ActionRule {
  isOwnerOnly?: true;
  /** Allowed for a read-only member, because it changes none of the shop's records. */
  isAllowedReadOnly?: true;
  needsActivePlan?: true;
  needsNetworkPlan?: true;
}

const ACTION_RULES = {
  createItem: { needsActivePlan: true },
  createSale: { needsActivePlan: true },
  editItem: {},
  manageCategories: {},
  manageContainers: {},
  manageCash: {},
  addLocation: { isOwnerOnly: true, needsActivePlan: true, needsNetworkPlan: true },
  inviteMember: { isOwnerOnly: true, needsActivePlan: true, needsNetworkPlan: true },
  importItems: { isOwnerOnly: true, needsActivePlan: true },
  applyInventoryCount: { isOwnerOnly: true },
  manageLocations: { isOwnerOnly: true },
  manageConsignors: { isOwnerOnly: true },
  manageContracts: { isOwnerOnly: true },
  recordPayout: { isOwnerOnly: true },
  refundSale: { isOwnerOnly: true },
  resolveConflict: { isOwnerOnly: true },
  editShop: { isOwnerOnly: true },
  viewConsignors: { isOwnerOnly: true, isAllowedReadOnly: true },
  viewStatistics: { isOwnerOnly: true, isAllowedReadOnly: true },
  exportData: { isOwnerOnly: true, isAllowedReadOnly: true },
  manageTeam: { isOwnerOnly: true, isAllowedReadOnly: true },
  managePlan: { isOwnerOnly: true, isAllowedReadOnly: true },
  deleteShop: { isOwnerOnly: true, isAllowedReadOnly: true },
} satisfies Record<string, ActionRule>;

export type Action = keyof typeof ACTION_RULES;

/** Returns the plan at `now`. Only a trial expires without word from the server. */
export function getEffectivePlan({ plan, trialEndsAt }: PlanState, now: Date): Plan {
  return plan === 'trial' && now.getTime() >= Date.parse(trialEndsAt) ? 'expired' : plan;
}

/** Returns the trial's remaining days, rounded up; 0 when no trial is running. */
export function getTrialDaysLeft(shop: PlanState, now: Date): number {
  if (getEffectivePlan(shop, now) !== 'trial') return 0;
  return Math.ceil((Date.parse(shop.trialEndsAt) - now.getTime()) / MILLISECONDS_PER_DAY);
}

export function hasPrioritySupport(plan: Plan): boolean {
  return plan === 'network' || plan === 'trial';
}

/** Tells whether `role` may ever perform `action`; the app hides the control otherwise. */
export function isAllowedForRole(action: Action, role: Role): boolean {
  const rule: ActionRule = ACTION_RULES[action];
  return role === 'owner' || !rule.isOwnerOnly;
}

/** Returns why `member` may not perform `action` at `now`, or null when it is allowed. */
export function getDenialReason(
  action: Action,
  { shop, member }: { shop: PlanState; member: MemberAccess },
  now: Date,
): DenialReason | null {
  const rule: ActionRule = ACTION_RULES[action];
  const plan = getEffectivePlan(shop, now);
  if (!isAllowedForRole(action, member.role)) return 'role_forbidden';
  if (rule.needsActivePlan && plan === 'expired') return 'plan_expired';
  if (rule.needsNetworkPlan && plan === 'single') return 'plan_limit';
  if (member.isReadOnly && !rule.isAllowedReadOnly) return 'plan_limit';
  return null;
}

/** Tells whether `locationId` takes new items; on the single plan only the primary one does. */
export function canLocationTakeItems(
  shop: { plan: Plan; primaryLocationId: string | null },
  locationId: string,
): boolean {
  return shop.plan !== 'single' || (shop.primaryLocationId ?? locationId) === locationId;
}

/** Returns the device's location if it takes new items, else the primary one. */
export function getDefaultLocationId(
  shop: { plan: Plan; primaryLocationId: string | null },
  deviceLocationId: string,
): string {
  return shop.plan === 'single' ? (shop.primaryLocationId ?? deviceLocationId) : deviceLocationId;
}
