import { CURRENCY_CODES } from './currency';
import { hasOtherCurrencySign } from './currencySigns';

it.each([
  ['$40', 'EUR', true],
  ['40 £', 'EUR', true],
  ['CHF 40', 'EUR', true],
  ['₽40', 'EUR', true],
  ['12€50', 'CHF', true],
  ['40', 'EUR', false],
  ['12,50 €', 'EUR', false],
  ['40 Euro', 'EUR', false],
  ['$40', 'CAD', false],
  ['Fr. 40', 'CHF', false],
])('for %s in a shop that uses %s, returns %s', (amountText, currency, expected) => {
  expect(hasOtherCurrencySign(amountText, currency)).toBe(expected);
});

it.each(['symbol', 'narrowSymbol', 'code'] as const)(
  "accepts each currency's own %s",
  (currencyDisplay) => {
    const refusedCurrencies = CURRENCY_CODES.filter((currency) => {
      const format = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay });
      return hasOtherCurrencySign(format.format(40), currency);
    });
    expect(refusedCurrencies).toEqual([]);
  },
);
