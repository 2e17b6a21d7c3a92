import fc from 'fast-check';

import {
  addPlainDays,
  addPlainMonths,
  countDaysBetween,
  getBusinessDate,
  getBusinessDateStart,
  getBusinessHour,
  getMonthRange,
  getSameTimeOnDate,
  getWeekRange,
  getYearRange,
  listDates,
} from './period';

describe('getBusinessDate', () => {
  it.each([
    ['2027-03-31T22:30Z', 'Europe/Berlin', '2027-04-01'],
    ['2027-03-31T21:59:59.999Z', 'Europe/Berlin', '2027-03-31'],
    ['2027-01-01T03:00Z', 'America/New_York', '2026-12-31'],
  ])('dates %s in %s as %s', (instant, timeZone, expectedDate) => {
    expect(getBusinessDate(new Date(instant), timeZone)).toBe(expectedDate);
  });
});

describe('getBusinessHour', () => {
  it('counts the first hour of a day as 0', () => {
    expect(getBusinessHour(new Date('2027-03-31T22:30Z'), 'Europe/Berlin')).toBe(0);
  });
});

describe('getBusinessDateStart', () => {
  it('gives 2027-03-28 in Berlin 23 hours', () => {
    const starts = ['2027-03-28', '2027-03-29'].map((date) =>
      getBusinessDateStart(date, 'Europe/Berlin').toISOString(),
    );
    expect(starts).toEqual(['2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z']);
  });

  it('starts at 01:00 when daylight saving time skips midnight', () => {
    expect(getBusinessDateStart('2024-09-08', 'America/Santiago').toISOString()).toBe(
      '2024-09-08T04:00:00.000Z',
    );
  });

  it('returns the first instant of any date in any zone', () => {
    const timeZoneArbitrary = fc.constantFrom(
      ...['Europe/Berlin', 'America/Santiago', 'America/Havana', 'Asia/Kathmandu'],
      ...['Australia/Lord_Howe', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'],
    );
    fc.assert(
      fc.property(fc.nat(730), timeZoneArbitrary, (dayCount, timeZone) => {
        const date = addPlainDays('2026-01-01', dayCount);
        const start = getBusinessDateStart(date, timeZone);
        expect(getBusinessDate(start, timeZone)).toBe(date);
        expect(getBusinessDate(new Date(start.getTime() - 1), timeZone)).toBe(
          addPlainDays(date, -1),
        );
      }),
      { seed: 2027, numRuns: 2000 },
    );
  });
});

describe('plain dates', () => {
  it('adds days across a year boundary', () => {
    expect(addPlainDays('2026-12-30', 3)).toBe('2027-01-02');
  });

  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-02-29', -12, '2027-02-28'],
    ['2027-01-15', -1, '2026-12-15'],
  ])('moves %s by %i months to %s', (date, monthCount, expectedDate) => {
    expect(addPlainMonths(date, monthCount)).toBe(expectedDate);
  });

  it('counts a day of 23 hours as one day', () => {
    expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
  });

  it('lists both ends of a range', () => {
    expect(listDates({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });

  it.each([
    [1, { from: '2027-01-04', to: '2027-01-10' }],
    [0, { from: '2027-01-10', to: '2027-01-16' }],
  ])('finds the week of a Sunday when weeks start on day %i', (firstWeekday, expectedRange) => {
    expect(getWeekRange('2027-01-10', firstWeekday)).toEqual(expectedRange);
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });

  it('spans a calendar year', () => {
    expect(getYearRange('2027-06-15')).toEqual({ from: '2027-01-01', to: '2027-12-31' });
  });
});

describe('getSameTimeOnDate', () => {
  it('keeps the wall clock across a daylight saving change', () => {
    expect(getSameTimeOnDate(new Date('2027-03-30T12:00Z'), '2027-03-23', 'Europe/Berlin')).toEqual(
      new Date('2027-03-23T13:00Z'),
    );
  });
});
