import { CURRENCY_CODES, type CurrencyCode } from './currency';

/** Regular expression sources, each with the currencies that the sign can stand for. */
const CURRENCY_SIGNS: [source: string, currencies: CurrencyCode[]][] = [
  ...CURRENCY_CODES.map((code): [string, CurrencyCode[]] => [code, [code]]),
  [
    '[a-z]{0,2}\\$',
    ['USD', 'ARS', 'AUD', 'BRL', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD'],
  ],
  ['[a-z]{0,2}¥', ['CNY', 'JPY']],
  ['€|euros?', ['EUR']],
  ['£', ['GBP']],
  ['s?fr\\.?', ['CHF', 'XAF', 'XOF']],
  ['kr\\.?', ['DKK', 'ISK', 'NOK', 'SEK']],
  ['zł', ['PLN']],
  ['kč', ['CZK']],
  ['ft', ['HUF']],
  ['lei', ['RON']],
  ['฿', ['THB']],
  ['₪', ['ILS']],
  ['[₹₨]', ['INR']],
  ['₩', ['KRW']],
  ['₦', ['NGN']],
  ['₱', ['PHP']],
  ['₺', ['TRY']],
  ['₴', ['UAH']],
  ['₫', ['VND']],
  // The remainder of Unicode's Currency Symbols block.
  ['[\\u20a0-\\u20c0]', []],
];

/** Matches any one sign or code. Use it with the `i` flag. */
export const CURRENCY_SIGN_SOURCE = CURRENCY_SIGNS.map(([source]) => source).join('|');

const SIGN_PATTERN = new RegExp(CURRENCY_SIGN_SOURCE, 'i');
const SIGN_MATCHERS = CURRENCY_SIGNS.map(([source, currencies]) => ({
  pattern: new RegExp(`^(?:${source})$`, 'i'),
  currencies,
}));

/** Whether `amountText` has a sign or code that cannot stand for `currency`. */
export function hasOtherCurrencySign(amountText: string, currency: string): boolean {
  const sign = SIGN_PATTERN.exec(amountText)?.[0];
  if (sign === undefined) return false;
  return !SIGN_MATCHERS.some(
    ({ pattern, currencies }) => currencies.some((code) => code === currency) && pattern.test(sign),
  );
}
