import { useMemo } from 'react';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { createFormatter, type Formatter } from '@/domain/format';
import { formatMoneyInput, formatPercentageInput, parseMoney } from '@/domain/money';

import { useShop } from './useShop';

export interface Formatters extends Formatter {
  parseMoney: (text: string) => number | null;
  formatMoneyInput: (amountCents: number) => string;
  formatPercentageInput: (percentage: number) => string;
}

/** Formats and parses in the phone's locale and the shop's currency and time zone. */
export function useFormatters(): Formatters {
  const { locale } = usePlatform().device;
  const { currency, fractionDigits, timeZone } = useShop();
  return useMemo(() => {
    const options = { locale, currency, fractionDigits, timeZone };
    return {
      ...createFormatter(options),
      parseMoney: (text) => parseMoney(text, options),
      formatMoneyInput: (amountCents) => formatMoneyInput(amountCents, options),
      formatPercentageInput: (percentage) => formatPercentageInput(percentage, locale),
    };
  }, [locale, currency, fractionDigits, timeZone]);
}
