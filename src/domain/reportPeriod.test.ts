import {
  changePeriodKind,
  createPeriod,
  formatPeriodSlug,
  getComparisonRange,
  shiftPeriod,
  splitByMonth,
} from './reportPeriod';

const SUNDAY = 0;
const MONDAY = 1;
const BERLIN = 'Europe/Berlin';
const MARCH = createPeriod('month', '2027-03-15', MONDAY);

it.each([
  [MONDAY, '2027-03-08', '2027-03-14'],
  [SUNDAY, '2027-03-14', '2027-03-20'],
])('starts a week on weekday %i', (firstWeekday, from, to) => {
  expect(createPeriod('week', '2027-03-14', firstWeekday)).toEqual({ kind: 'week', from, to });
});

describe('shiftPeriod', () => {
  it('gives the previous month its own length', () => {
    expect(shiftPeriod(MARCH, -1)).toMatchObject({ from: '2027-02-01', to: '2027-02-28' });
  });

  it('moves a custom period by its length', () => {
    const period = { kind: 'custom', from: '2027-03-01', to: '2027-03-10' } as const;
    expect(shiftPeriod(period, 1)).toMatchObject({ from: '2027-03-11', to: '2027-03-20' });
  });
});

describe('changePeriodKind', () => {
  it('opens today from a running period', () => {
    const day = changePeriodKind(MARCH, 'day', { today: '2027-03-15', firstWeekday: MONDAY });
    expect(day.from).toBe('2027-03-15');
  });

  it('stays within a period that has ended', () => {
    const day = changePeriodKind(MARCH, 'day', { today: '2027-06-15', firstWeekday: MONDAY });
    expect(day.from).toBe('2027-03-31');
  });
});

describe('getComparisonRange', () => {
  it('is the whole previous period once the period has ended', () => {
    expect(getComparisonRange(MARCH, new Date('2027-03-31T22:30Z'), BERLIN)).toEqual({
      from: '2027-02-01',
      to: '2027-02-28',
    });
  });

  it('ends at the same day and wall time while the period runs', () => {
    const april = shiftPeriod(MARCH, 1);
    expect(getComparisonRange(april, new Date('2027-04-10T10:00Z'), BERLIN)).toEqual({
      from: '2027-03-01',
      to: '2027-03-10',
      createdUntil: '2027-03-10T11:00:00.000Z',
    });
  });

  it('is the whole previous month when that has no such day', () => {
    expect(getComparisonRange(MARCH, new Date('2027-03-30T10:00Z'), BERLIN)).toEqual({
      from: '2027-02-01',
      to: '2027-02-28',
    });
  });

  it('ends on the same date of the year before a leap year', () => {
    const year = createPeriod('year', '2028-01-01', MONDAY);
    expect(getComparisonRange(year, new Date('2028-03-10T10:00Z'), BERLIN).to).toBe('2027-03-10');
  });
});

describe('splitByMonth', () => {
  it('leaves no rest of a whole month', () => {
    expect(splitByMonth(MARCH)).toEqual({ months: { from: MARCH.from, to: MARCH.to }, rest: [] });
  });

  it('finds no month in a range that only crosses a month end', () => {
    const range = { from: '2027-02-02', to: '2027-03-30' };
    expect(splitByMonth(range)).toEqual({ months: null, rest: [range] });
  });

  it('returns the days before and after the whole months', () => {
    expect(splitByMonth({ from: '2027-01-31', to: '2027-04-01' })).toEqual({
      months: { from: '2027-02-01', to: '2027-03-31' },
      rest: [
        { from: '2027-01-31', to: '2027-01-31' },
        { from: '2027-04-01', to: '2027-04-01' },
      ],
    });
  });
});

it.each([
  ['day', '2027-03-15'],
  ['week', '2027-03-15_2027-03-21'],
  ['month', '2027-03'],
  ['year', '2027'],
] as const)('names a %s %s in a file name', (kind, expectedSlug) => {
  expect(formatPeriodSlug(createPeriod(kind, '2027-03-15', MONDAY))).toBe(expectedSlug);
});
