export const DEFAULT_CURRENCY = 'EUR';

/** ISO 4217 minor-unit exponents of the currencies that a shop can choose, in display order. */
const FRACTION_DIGITS = {
  EUR: 2,
  USD: 2,
  GBP: 2,
  CHF: 2,
  AED: 2,
  ARS: 2,
  AUD: 2,
  BHD: 3,
  BRL: 2,
  CAD: 2,
  CLP: 0,
  CNY: 2,
  COP: 2,
  CZK: 2,
  DKK: 2,
  HKD: 2,
  HUF: 2,
  IDR: 2,
  ILS: 2,
  INR: 2,
  ISK: 0,
  JPY: 0,
  KES: 2,
  KRW: 0,
  KWD: 3,
  MAD: 2,
  MXN: 2,
  MYR: 2,
  NGN: 2,
  NOK: 2,
  NZD: 2,
  PHP: 2,
  PLN: 2,
  RON: 2,
  RSD: 2,
  SAR: 2,
  SEK: 2,
  SGD: 2,
  THB: 2,
  TND: 3,
  TRY: 2,
  TWD: 2,
  UAH: 2,
  VND: 0,
  XAF: 0,
  XOF: 0,
  ZAR: 2,
} as const;

export type CurrencyCode = keyof typeof FRACTION_DIGITS;

export const CURRENCY_CODES = Object.keys(FRACTION_DIGITS) as CurrencyCode[];

export function getCurrencyFractionDigits(currency: CurrencyCode): number {
  return FRACTION_DIGITS[currency];
}
