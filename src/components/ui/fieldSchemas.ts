import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { parsePercentage } from '@/domain/money';
import type { Formatters } from '@/hooks/useFormatters';
import { t } from '@/i18n';

type MoneyFormatters = Pick<Formatters, 'parseMoney' | 'formatMoney' | 'formatMoneyInput'>;

/** A module-level schema needs the `error` form, which translates at validation time. */
export type FieldMessage = string | { error: () => string };

const EXAMPLE_AMOUNT_CENTS = 1250;

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number = LIMITS.maxNameLength): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('common.validation.tooLong', { limit: maxLength }) });
}

export function createNameSchema(requiredMessage: FieldMessage): z.ZodString {
  return createTextSchema().min(1, requiredMessage);
}

/** Parses typed text into a percentage from 0 to 100. */
export function createPercentageSchema(): z.ZodType<number, string> {
  return z
    .string()
    .transform(parsePercentage)
    .pipe(z.number({ error: () => t('common.validation.percentage') }));
}

/** Parses typed text into minor units; empty text gives `null`. */
export function createOptionalMoneySchema(
  formatters: MoneyFormatters,
): z.ZodType<number | null, string> {
  const example = formatters.formatMoneyInput(EXAMPLE_AMOUNT_CENTS);
  const limit = formatters.formatMoney(LIMITS.maxAmountCents);
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || formatters.parseMoney(text) !== null,
      t('common.validation.amount', { example }),
    )
    .transform((text) => formatters.parseMoney(text))
    .pipe(
      z
        .number()
        .max(LIMITS.maxAmountCents, t('common.validation.amountTooLarge', { limit }))
        .nullable(),
    );
}

export function createMoneySchema(
  formatters: MoneyFormatters,
  requiredMessage: string,
): z.ZodType<number, string> {
  return createOptionalMoneySchema(formatters).pipe(z.number(requiredMessage));
}
