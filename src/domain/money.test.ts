import fc from 'fast-check';

import { LIMITS } from '@/constants/limits';

import { createFormatter } from './format';
import {
  calculatePercentageOf,
  formatMoneyInput,
  formatPercentageInput,
  parseMoney,
  parsePercentage,
  scaleAmount,
} from './money';

fc.configureGlobal({ seed: 2027, numRuns: 500 });

const LOCALES = ['en', 'en-IN', 'de', 'de-CH', 'fr', 'sv'];
const amountArbitrary = fc.integer({ min: 0, max: LIMITS.maxAmountCents });

describe.each(LOCALES)('parseMoney in %s', (locale) => {
  it.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['12.5', 1250],
    ['12.', 1200],
    [',5', 50],
    ['0', 0],
    ['1.234,50', 123450],
    ['1,234.50', 123450],
    ['1\u202f234,50', 123450],
    ['1’234.50', 123450],
    ['1,23,456.00', 12345600],
    ['1.234.567', 123456700],
    ['12.5000', 1250],
    ['€12', 1200],
    [' 12,50\u00a0€ ', 1250],
    ['eur 12', 1200],
    ['US$12', 1200],
    ['Fr. 12.–', 1200],
    ['12,- €', 1200],
    ['12€50', 1250],
    ['١٢٫٥٠', 1250],
  ])('reads %j as %i', (text, expectedCents) => {
    expect(parseMoney(text, { locale, fractionDigits: 2 })).toBe(expectedCents);
  });

  it.each([
    ...['', ' ', '€', '.', '-3', '€-3', '3-', '(3)', 'free', '12abc', '1e3', '12%', '12 50'],
    ...['1,2,3', '12..5', '0,125', '1234.567', '1,234,50', '1.234,567.00', '9'.repeat(20)],
  ])('rejects %j', (text) => {
    expect(parseMoney(text, { locale, fractionDigits: 2 })).toBeNull();
  });
});

describe('parseMoney', () => {
  it.each([
    ['1,250', 'en', 125000],
    ['1.250', 'de', 125000],
    ['12.505', 'en', null],
    ['12.500', 'en', null],
    ['1,250', 'de', null],
  ])('resolves the ambiguous %j in %s to %j', (text, locale, expectedCents) => {
    expect(parseMoney(text, { locale, fractionDigits: 2 })).toBe(expectedCents);
  });

  it.each([
    ['500', 0, 500],
    ['500.00', 0, 500],
    ['500.5', 0, null],
    ['1.250', 3, 1250],
  ])('reads %j with %i fraction digits as %j', (text, fractionDigits, expectedCents) => {
    expect(parseMoney(text, { locale: 'en', fractionDigits })).toBe(expectedCents);
  });

  const optionsArbitrary = fc.record({
    locale: fc.constantFrom(...LOCALES),
    fractionDigits: fc.constantFrom(0, 2, 3),
  });

  it('reads back any amount written for an input field', () => {
    fc.assert(
      fc.property(amountArbitrary, optionsArbitrary, (amountCents, options) => {
        expect(parseMoney(formatMoneyInput(amountCents, options), options)).toBe(amountCents);
      }),
    );
  });

  it('reads back any displayed amount', () => {
    fc.assert(
      fc.property(amountArbitrary, optionsArbitrary, (amountCents, options) => {
        const { formatMoney } = createFormatter({ ...options, currency: 'EUR', timeZone: 'UTC' });
        expect(parseMoney(formatMoney(amountCents), options)).toBe(amountCents);
      }),
    );
  });
});

describe('formatMoneyInput', () => {
  it.each([
    [123450, 'de', '1234,50'],
    [5, 'en', '0.05'],
    [-5, 'en', '-0.05'],
  ])('writes %i in %s as %j', (amountCents, locale, expectedText) => {
    expect(formatMoneyInput(amountCents, { locale, fractionDigits: 2 })).toBe(expectedText);
  });
});

describe('parsePercentage', () => {
  it.each([
    ['40', 40],
    ['12,5', 12.5],
    ['33.33 %', 33.33],
    ['100', 100],
    ['0', 0],
  ])('reads %j as %d', (text, expectedPercentage) => {
    expect(parsePercentage(text)).toBe(expectedPercentage);
  });

  it.each(['', '%', '-1', '100.01', '12.345', '1,000', 'ten'])('rejects %j', (text) => {
    expect(parsePercentage(text)).toBeNull();
  });

  it('reads back any percentage written for an input field', () => {
    fc.assert(
      fc.property(fc.nat(10_000), (basisPoints) => {
        const percentage = basisPoints / 100;
        expect(parsePercentage(formatPercentageInput(percentage, 'de'))).toBe(percentage);
      }),
    );
  });
});

describe('integer arithmetic', () => {
  it('rounds a half up', () => {
    expect(calculatePercentageOf(230, 5)).toBe(12);
  });

  it('rounds a negative half away from zero', () => {
    expect(calculatePercentageOf(-230, 5)).toBe(-12);
  });

  it('is exact for a percentage that has no binary representation', () => {
    expect(calculatePercentageOf(5000, 1.13)).toBe(57);
  });

  it('is exact when the product exceeds 2^53', () => {
    expect(scaleAmount(99_999_999, 99_999_999, 2)).toBe(4_999_999_900_000_001);
  });
});
