import {
  type Action,
  canLocationTakeItems,
  getDenialReason,
  getEffectivePlan,
  getTrialDaysLeft,
  type MemberAccess,
  type Plan,
} from './plan';

const TRIAL = { plan: 'trial', trialEndsAt: '2027-03-31T10:00:00.000Z' } as const;
const TRIAL_START = new Date('2027-03-01T10:00:00.000Z');
const TRIAL_END = new Date(TRIAL.trialEndsAt);
const OWNER = { role: 'owner', isReadOnly: false } as const;
const STAFF = { role: 'staff', isReadOnly: false } as const;

function checkAction(action: Action, plan: Plan, member: MemberAccess = OWNER) {
  return getDenialReason(action, { shop: { ...TRIAL, plan }, member }, TRIAL_START);
}

describe('getEffectivePlan', () => {
  it('expires a trial at trialEndsAt', () => {
    expect(getEffectivePlan(TRIAL, TRIAL_END)).toBe('expired');
  });

  it('keeps a paid plan after trialEndsAt', () => {
    expect(getEffectivePlan({ ...TRIAL, plan: 'single' }, TRIAL_END)).toBe('single');
  });
});

describe('getTrialDaysLeft', () => {
  it.each([
    ['2027-03-01T10:00:00.000Z', 30],
    ['2027-03-31T09:59:00.000Z', 1],
    ['2027-04-05T10:00:00.000Z', 0],
  ])('counts at %s %i days', (instant, expectedDayCount) => {
    expect(getTrialDaysLeft(TRIAL, new Date(instant))).toBe(expectedDayCount);
  });
});

describe('getDenialReason', () => {
  it.each<Action>(['createItem', 'createSale'])('blocks %s after expiry', (action) => {
    expect(checkAction(action, 'expired')).toBe('plan_expired');
  });

  it.each<Action>(['exportData', 'refundSale', 'recordPayout', 'editItem'])(
    'allows %s after expiry',
    (action) => {
      expect(checkAction(action, 'expired')).toBeNull();
    },
  );

  it.each<Action>(['inviteMember', 'addLocation'])('blocks %s on the single plan', (action) => {
    expect(checkAction(action, 'single')).toBe('plan_limit');
  });

  it("gives a trial the network plan's features", () => {
    expect(checkAction('inviteMember', 'trial')).toBeNull();
  });

  it.each<Action>(['createItem', 'createSale', 'manageCategories', 'manageContainers'])(
    'allows staff to %s',
    (action) => {
      expect(checkAction(action, 'network', STAFF)).toBeNull();
    },
  );

  it.each<Action>([
    'manageLocations',
    'manageConsignors',
    'manageContracts',
    'recordPayout',
    'refundSale',
    'resolveConflict',
    'viewStatistics',
    'exportData',
    'manageTeam',
    'managePlan',
    'deleteShop',
  ])('forbids staff to %s', (action) => {
    expect(checkAction(action, 'network', STAFF)).toBe('role_forbidden');
  });

  it('blocks edits by a read-only member', () => {
    expect(checkAction('editItem', 'single', { ...STAFF, isReadOnly: true })).toBe('plan_limit');
  });

  it('lets a read-only owner change the plan', () => {
    expect(checkAction('managePlan', 'single', { ...OWNER, isReadOnly: true })).toBeNull();
  });
});

describe('canLocationTakeItems', () => {
  it.each<[Plan, string, boolean]>([
    ['single', 'primary', true],
    ['single', 'secondary', false],
    ['network', 'secondary', true],
  ])('on the %s plan answers the %s location with %s', (plan, locationId, expectedResult) => {
    const shop = { plan, primaryLocationId: 'primary' };
    expect(canLocationTakeItems(shop, locationId)).toBe(expectedResult);
  });
});
