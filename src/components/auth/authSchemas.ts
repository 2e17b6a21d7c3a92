import { z } from 'zod';

import {
  createNameSchema,
  createPercentageSchema,
  createTextSchema,
} from '@/components/ui/fieldSchemas';
import { CURRENCY_CODES } from '@/domain/currency';
import { t } from '@/i18n';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).pipe(z.email(t('auth.validation.email')));
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, t('common.validation.tooLong', { limit: MAX_PASSWORD_LENGTH }));

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, t('auth.validation.password')),
});

export const signUpSchema = z.object({
  displayName: createNameSchema(t('auth.validation.displayName')),
  email: emailSchema,
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    t('auth.validation.newPassword', { minLength: MIN_PASSWORD_LENGTH }),
  ),
});

export const createShopSchema = z.object({
  name: createNameSchema(t('auth.validation.shopName')),
  currency: z.enum(CURRENCY_CODES),
  defaultCommissionPct: createPercentageSchema(),
  location: z.object({
    name: createNameSchema(t('auth.validation.locationName')),
    address: createTextSchema(),
  }),
});
