import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { createFormatter, type Formatter } from '@/domain/format';
import { formatMoneyInput, formatPercentageInput, parseMoney } from '@/domain/money';
import { getDateLocale } from '@/i18n/languages';

import { useShop } from './useShop';

export interface Formatters extends Formatter {
  parseMoney: (text: string) => number | null;
  formatMoneyInput: (amountCents: number) => string;
  formatPercentageInput: (percentage: number) => string;
}

/** The BCP 47 tag for dates and times: the app's language in the phone's region. */
export function useDateLocale(): string {
  const { i18n } = useTranslation();
  return getDateLocale(i18n.language, usePlatform().device.locale);
}

/** Uses the phone's number format, the app's language, and the shop's currency and time zone. */
export function useFormatters(): Formatters {
  const { locale } = usePlatform().device;
  const dateLocale = useDateLocale();
  const { currency, fractionDigits, timeZone } = useShop();
  return useMemo(() => {
    const options = { locale, dateLocale, currency, fractionDigits, timeZone };
    return {
      ...createFormatter(options),
      parseMoney: (text) => parseMoney(text, options),
      formatMoneyInput: (amountCents) => formatMoneyInput(amountCents, options),
      formatPercentageInput: (percentage) => formatPercentageInput(percentage, locale),
    };
  }, [locale, dateLocale, currency, fractionDigits, timeZone]);
}
