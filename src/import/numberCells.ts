import { normalizeDigits } from '@/domain/decimal';
import { parseMoney } from '@/domain/money';

/** `1.234` and `1,234` are a thousand or a fraction, depending on who wrote them. */
export const AMBIGUOUS_NUMBER_PATTERN = /^(\D*[1-9]\d{0,2})([.,])(\d{3})(\D*)$/;
const DECIMAL_SEPARATOR_PATTERN = /\d([.,])(?:\d{1,2}|\d{4,})\D*$/;
/** A leading or trailing minus, also after a currency sign, or accounting parentheses. */
const NEGATIVE_PATTERNS = [/^(\D*?)[-−–](.*\d.*)$/, /^(.*\d ?)[-−]()$/, /^\((.*)\)()$/];

const EXPONENT_PATTERN = /^-?\d([.,]\d+)?E[+-]?\d{1,2}$/i;
/** Excel's precision; further digits are binary rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Writes `value` so that `parseNumberCell` reads it the same with either decimal separator. */
export function formatNumberCell(value: number): string {
  const text = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return AMBIGUOUS_NUMBER_PATTERN.test(text) ? `${text}0` : text;
}

/** Returns the decimal separator that `text` proves, if any. */
export function findDecimalSeparator(text: string): string | undefined {
  return DECIMAL_SEPARATOR_PATTERN.exec(text)?.[1];
}

/** Returns an integer scaled by 10^fractionDigits, or null when `text` is not such a number. */
export function parseNumberCell(
  text: string,
  fractionDigits: number,
  decimalSeparator: string | undefined,
): number | null {
  const normalizedText = EXPONENT_PATTERN.test(text)
    ? formatNumberCell(Number(text.replace(',', '.')))
    : normalizeDigits(text).replace(/^['+]/, '');
  const negativeMatch = NEGATIVE_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(
    Boolean,
  );
  const unsignedText = negativeMatch ? negativeMatch.slice(1).join('') : normalizedText;
  const unambiguousText = unsignedText.replace(
    AMBIGUOUS_NUMBER_PATTERN,
    (_match, integer: string, separator: string, digits: string, suffix: string) =>
      separator === decimalSeparator ? `${integer}.${digits}0${suffix}` : integer + digits + suffix,
  );
  const value = parseMoney(unambiguousText, { locale: 'en', fractionDigits });
  return value && negativeMatch ? -value : value;
}
