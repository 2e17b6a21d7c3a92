import {
  buildContractItem,
  findCommonCommissionPct,
  getContractStatus,
  getDaysUntilImminentEnd,
} from './contract';

const RUNNING = { endDate: '2027-06-13', undecidedItemCount: 2 };

describe('getContractStatus', () => {
  it.each([
    ['draft', { endDate: null, undecidedItemCount: 0 }, '2027-06-12'],
    ['signed', RUNNING, '2027-06-12'],
    ['expired', RUNNING, '2027-06-13'],
    ['closed', { ...RUNNING, undecidedItemCount: 0 }, '2027-06-13'],
    ['closed', { ...RUNNING, undecidedItemCount: 0 }, '2027-04-01'],
  ])('is %s for %j on %s', (expectedStatus, state, today) => {
    expect(getContractStatus(state, today)).toBe(expectedStatus);
  });
});

describe('getDaysUntilImminentEnd', () => {
  it.each([
    ['2027-06-05', null],
    ['2027-06-06', 7],
    ['2027-06-12', 1],
    ['2027-06-13', null],
  ])('on %s is %s', (today, expectedDayCount) => {
    expect(getDaysUntilImminentEnd(RUNNING, today)).toBe(expectedDayCount);
  });
});

describe('buildContractItem', () => {
  const item = { id: 'a', sku: 'VIN-A0001', title: 'Scarf', priceCents: 645, commissionPct: null };

  it('rounds the share half up at the contract’s commission', () => {
    expect(buildContractItem(item, 30)).toMatchObject({ consignorShareCents: 452 });
  });

  it('keeps an item’s own commission of zero', () => {
    expect(buildContractItem({ ...item, commissionPct: 0 }, 30)).toMatchObject({
      commissionPct: 0,
      consignorShareCents: 645,
    });
  });
});

describe('findCommonCommissionPct', () => {
  it.each([
    [[35, 35], 35],
    [[35, 40], null],
    [[35, null], null],
    [[], null],
  ])('of %j is %s', (percentages, expectedPct) => {
    const items = percentages.map((commissionPct) => ({ commissionPct }));
    expect(findCommonCommissionPct(items)).toBe(expectedPct);
  });
});
