import { getCurrencyFractionDigits } from './currency';
import { createFormatter } from './format';

const OPTIONS = { locale: 'en-GB', currency: 'EUR', fractionDigits: 2, timeZone: 'Europe/Berlin' };
const formatter = createFormatter(OPTIONS);

describe('createFormatter', () => {
  it.each([
    ['en-GB', '€1,234.50'],
    ['de-DE', '1.234,50\u00a0€'],
  ])('writes money for %s', (locale, expectedText) => {
    expect(createFormatter({ ...OPTIONS, locale }).formatMoney(123450)).toBe(expectedText);
  });

  it('writes a currency without minor units as whole numbers', () => {
    const fractionDigits = getCurrencyFractionDigits('JPY');
    const { formatMoney } = createFormatter({ ...OPTIONS, currency: 'JPY', fractionDigits });
    expect(formatMoney(500)).toBe('JP¥500');
  });

  it('signs every amount but zero', () => {
    expect([6000, -6000, -0].map(formatter.formatSignedMoney)).toEqual([
      '+€60.00',
      '-€60.00',
      '€0.00',
    ]);
  });

  it('rounds to major units without a negative zero', () => {
    expect([123450, -20].map(formatter.formatWholeMoney)).toEqual(['€1,235', '€0']);
  });

  it.each(['en-GB', 'de-DE', 'fr-FR'])('extracts the currency symbol in %s', (locale) => {
    expect(createFormatter({ ...OPTIONS, locale }).getCurrencySymbol()).toBe('€');
  });

  it('writes a percentage with the decimals that it has', () => {
    expect(formatter.formatPercentage(12.5)).toBe('12.5%');
  });

  it('groups the digits of a count', () => {
    expect(formatter.formatCount(1284)).toBe('1,284');
  });

  it('keeps a plain date in a zone west of UTC', () => {
    const { formatDate } = createFormatter({ ...OPTIONS, timeZone: 'America/Los_Angeles' });
    expect(formatDate('2027-04-01')).toBe('1 Apr 2027');
  });

  it("dates an instant in the shop's zone", () => {
    expect(formatter.formatDate('2027-03-31T22:30:00.000Z', 'long')).toBe('1 April 2027');
  });

  it("writes a time in the shop's zone", () => {
    expect(formatter.formatTime('2027-03-31T12:05:00.000Z')).toBe('14:05');
  });

  it('writes a date with its time', () => {
    expect(formatter.formatDateTime('2027-03-31T12:05:00.000Z')).toBe('31 Mar 2027, 14:05');
  });
});

describe('dateLocale', () => {
  const formatter = createFormatter({
    locale: 'en-IE',
    dateLocale: 'de-IE',
    currency: 'EUR',
    fractionDigits: 2,
    timeZone: 'UTC',
  });

  it('names the month in its language', () => {
    expect(formatter.formatDate('2027-03-28', 'long')).toBe('28. März 2027');
  });

  it('leaves amounts in the device format', () => {
    expect(formatter.formatMoney(123_450)).toBe('€1,234.50');
  });
});
