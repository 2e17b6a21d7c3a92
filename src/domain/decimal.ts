import { memoize } from './memoize';

export interface DecimalOptions {
  locale: string;
  fractionDigits: number;
}

/** Digits without grouping, or grouped by one separator in threes or in the Indian pattern. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3})$/;
const LAST_SEPARATOR_PATTERN = /^(.*)([.,])(\d*)$/;

/** Returns `,` for a locale that writes a decimal comma, else `.`. */
export const getDecimalSeparator = memoize((locale: string): ',' | '.' =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

/** Maps Arabic-Indic and full-width digits, and no-break spaces, to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .trim();
}

function splitDecimal(text: string, options: DecimalOptions): [string, string] | null {
  const [, integer = '', separator, fraction = ''] = LAST_SEPARATOR_PATTERN.exec(text) ?? [];
  if (separator === undefined || integer.includes(separator)) return [text, ''];

  // Only `1,250` and `1.250` read both ways, so only they depend on the locale.
  const isAmbiguous = /^[1-9]\d{0,2}$/.test(integer) && fraction.length === 3;
  if (!isAmbiguous) return [integer, fraction];
  if (separator !== getDecimalSeparator(options.locale)) return [text, ''];
  return options.fractionDigits >= 3 ? [integer, fraction] : null;
}

/**
 * Parses an unsigned decimal into an integer scaled by 10^fractionDigits.
 * Returns null when `text` is malformed, needs rounding, or exceeds the safe integer range.
 */
export function parseScaledDecimal(text: string, options: DecimalOptions): number | null {
  const parts = splitDecimal(text, options);
  if (parts === null || !/\d/.test(text)) return null;

  const [integer, fraction] = parts;
  const significantFraction = fraction.replace(/0+$/, '');
  if (!INTEGER_PATTERN.test(integer)) return null;
  if (significantFraction.length > options.fractionDigits) return null;

  const digits =
    integer.replace(/\D/g, '') + significantFraction.padEnd(options.fractionDigits, '0');
  const value = Number(digits);
  return Number.isSafeInteger(value) ? value : null;
}

/** Writes a scaled integer without grouping, for example 1250 with 2 digits as `12.50`. */
export function formatScaledDecimal(
  value: number,
  fractionDigits: number,
  decimalSeparator = '.',
): string {
  const sign = value < 0 ? '-' : '';
  const digits = String(Math.abs(value)).padStart(fractionDigits + 1, '0');
  if (fractionDigits === 0) return sign + digits;
  return sign + digits.slice(0, -fractionDigits) + decimalSeparator + digits.slice(-fractionDigits);
}
