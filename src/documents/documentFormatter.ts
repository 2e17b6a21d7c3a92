import { createFormatter, type FormatOptions, type Formatter } from '@/domain/format';
import type { Localization } from '@/domain/localization';
import { getTranslator, type t } from '@/i18n';
import { getDateLocale } from '@/i18n/languages';

/** Formats and translates in one localization, whatever the device is set to. */
export interface DocumentFormatter extends Formatter {
  t: typeof t;
}

export function createDocumentFormatter(
  { currency, fractionDigits, timeZone }: Omit<FormatOptions, 'locale'>,
  { language, locale }: Localization,
): DocumentFormatter {
  const dateLocale = getDateLocale(language, locale);
  return {
    ...createFormatter({ locale, dateLocale, currency, fractionDigits, timeZone }),
    t: getTranslator(language, locale),
  };
}
