import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/options';
import { CURRENCY_CODES, type CurrencyCode } from '@/domain/currency';

export function useCurrencyOptions(): Option<CurrencyCode>[] {
  const { t } = useTranslation();
  return CURRENCY_CODES.map((code) => {
    const name = t(`currencies.${code}`);
    return { value: code, label: name, caption: code, shortLabel: `${code} · ${name}` };
  });
}
