import { z } from 'zod';

import {
  createNameSchema,
  createPercentageSchema,
  createTextSchema,
} from '@/components/ui/fieldSchemas';
import { CURRENCY_CODES } from '@/domain/currency';
import { SKU_PREFIX_PATTERN } from '@/domain/numbers';
import { t } from '@/i18n';

/** A phone's time zone database can be older than the list of options. */
function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const shopDetailsSchema = z.object({
  name: createNameSchema({ error: () => t('auth.validation.shopName') }),
  address: createTextSchema(),
  taxNumber: createTextSchema(),
  skuPrefix: z
    .string()
    .trim()
    .toUpperCase()
    .regex(SKU_PREFIX_PATTERN, { error: () => t('settings.shop.skuPrefixInvalid') }),
  defaultCommissionPct: createPercentageSchema(),
  timeZone: z
    .string()
    .refine(isSupportedTimeZone, { error: () => t('settings.shop.timeZoneUnsupported') }),
  currency: z.string().pipe(z.enum(CURRENCY_CODES)),
});
