import { CURRENCY_SIGN_SOURCE } from './currencySigns';
import {
  type DecimalOptions,
  formatScaledDecimal,
  getDecimalSeparator,
  normalizeDigits,
  parseScaledDecimal,
} from './decimal';

/** 100%, in basis points. */
export const FULL_BASIS_POINTS = 10_000;

const CURRENCY_AFFIX_PATTERN = new RegExp(
  `^(?:${CURRENCY_SIGN_SOURCE}) ?| ?(?:${CURRENCY_SIGN_SOURCE})$`,
  'i',
);
/** `12,-` and `12.–` are whole amounts in German, Swiss and Nordic usage. */
const WHOLE_AMOUNT_SUFFIX_PATTERN = /[.,][-–—]{1,2}$/;
/** `12€50` is 12.50 in French usage. */
const INFIX_EURO_PATTERN = /^(\d+) ?€ ?(\d{2})$/;

/**
 * Parses a typed amount into minor units. Returns null when `text` is empty, negative, malformed
 * or more precise than `fractionDigits`. The caller checks `LIMITS.maxAmountCents`.
 */
export function parseMoney(text: string, options: DecimalOptions): number | null {
  const decimalText = normalizeDigits(text)
    .replace(INFIX_EURO_PATTERN, '$1,$2')
    .replace(CURRENCY_AFFIX_PATTERN, '')
    .replace(WHOLE_AMOUNT_SUFFIX_PATTERN, '');
  return parseScaledDecimal(decimalText, options);
}

/** Writes an amount as editable text that `parseMoney` reads back, for example `1234,50`. */
export function formatMoneyInput(amountCents: number, options: DecimalOptions): string {
  const separator = getDecimalSeparator(options.locale);
  return formatScaledDecimal(amountCents, options.fractionDigits, separator);
}

/** Parses a typed percentage from 0 to 100 with at most two decimals; null when invalid. */
export function parsePercentage(text: string): number | null {
  const decimalText = normalizeDigits(text).replace(/ ?%$/, '').replace(',', '.');
  const basisPoints = parseScaledDecimal(decimalText, { locale: 'en', fractionDigits: 2 });
  return basisPoints === null || basisPoints > FULL_BASIS_POINTS ? null : basisPoints / 100;
}

/** Writes a percentage as editable text that `parsePercentage` reads back, for example `12,5`. */
export function formatPercentageInput(percentage: number, locale: string): string {
  return String(percentage).replace('.', getDecimalSeparator(locale));
}

/** Converts a percentage with at most two decimals to an integer: 12.5 gives 1250. */
export function convertToBasisPoints(percentage: number): number {
  return Math.round(percentage * 100);
}

/**
 * Returns `amountCents × numerator ÷ denominator` in exact integer arithmetic, with halves rounded
 * away from zero. All parameters are integers, and `denominator` is positive.
 */
export function scaleAmount(amountCents: number, numerator: number, denominator: number): number {
  const product = BigInt(amountCents) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const half = product < 0n ? -divisor : divisor;
  return Number((2n * product + half) / (2n * divisor));
}

/** Returns `percentage` percent of `amountCents`, rounded half up. */
export function calculatePercentageOf(amountCents: number, percentage: number): number {
  return scaleAmount(amountCents, convertToBasisPoints(percentage), FULL_BASIS_POINTS);
}

export function sumCents(amountsCents: readonly number[]): number {
  return amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);
}
