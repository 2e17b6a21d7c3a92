import { z } from 'zod';

import {
  createNameSchema,
  createPercentageSchema,
  createTextSchema,
} from '@/components/ui/fieldSchemas';
import { CURRENCY_CODES } from '@/domain/currency';
import { t } from '@/i18n';

const MIN_PASSWORD_LENGTH = 8;
const RESET_CODE_LENGTH = 8;
const INVITE_CODE_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).pipe(z.email(t('auth.validation.email')));
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, t('common.validation.tooLong', { limit: MAX_PASSWORD_LENGTH }));

const currentPasswordSchema = passwordSchema.min(1, t('auth.validation.password'));
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  t('auth.validation.newPassword', { minLength: MIN_PASSWORD_LENGTH }),
);

/** Accepts a code as it is typed or pasted: in either letter case, with spaces and dashes. */
function createCodeSchema(codeLength: number, message: string): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[^a-z0-9]/gi, '').toUpperCase())
    .length(codeLength, message);
}

export const NEW_PASSWORD_FIELD_PROPS = {
  hint: t('auth.fields.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH }),
  autoComplete: 'new-password',
} as const;

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const signUpSchema = z.object({
  displayName: createNameSchema(t('auth.validation.displayName')),
  email: emailSchema,
  password: newPasswordSchema,
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: createCodeSchema(
    RESET_CODE_LENGTH,
    t('auth.validation.resetCode', { codeLength: RESET_CODE_LENGTH }),
  ),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const joinShopSchema = z.object({
  code: createCodeSchema(
    INVITE_CODE_LENGTH,
    t('auth.validation.inviteCode', { codeLength: INVITE_CODE_LENGTH }),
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
