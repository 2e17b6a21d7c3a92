import { z } from 'zod';

import {
  createNameSchema,
  createPercentageSchema,
  createTextSchema,
  type FieldMessage,
} from '@/components/ui/fieldSchemas';
import { CURRENCY_CODES } from '@/domain/currency';
import { t } from '@/i18n';

export const MIN_PASSWORD_LENGTH = 8;
const RESET_CODE_LENGTH = 8;
const INVITE_CODE_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).pipe(
  z.email({ error: () => t('auth.validation.email') }),
);
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, {
  error: () => t('common.validation.tooLong', { limit: MAX_PASSWORD_LENGTH }),
});

const currentPasswordSchema = passwordSchema.min(1, { error: () => t('auth.validation.password') });
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, {
  error: () => t('auth.validation.newPassword', { minLength: MIN_PASSWORD_LENGTH }),
});

/** Accepts a code as it is typed or pasted: in either letter case, with spaces and dashes. */
function createCodeSchema(codeLength: number, message: FieldMessage): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[^a-z0-9]/gi, '').toUpperCase())
    .length(codeLength, message);
}

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const signUpSchema = z.object({
  displayName: createNameSchema({ error: () => t('auth.validation.displayName') }),
  email: emailSchema,
  password: newPasswordSchema,
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: createCodeSchema(RESET_CODE_LENGTH, {
    error: () => t('auth.validation.resetCode', { codeLength: RESET_CODE_LENGTH }),
  }),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const joinShopSchema = z.object({
  code: createCodeSchema(INVITE_CODE_LENGTH, {
    error: () => t('auth.validation.inviteCode', { codeLength: INVITE_CODE_LENGTH }),
  }),
});

export const createShopSchema = z.object({
  name: createNameSchema({ error: () => t('auth.validation.shopName') }),
  currency: z.enum(CURRENCY_CODES),
  defaultCommissionPct: createPercentageSchema(),
  location: z.object({
    name: createNameSchema({ error: () => t('auth.validation.locationName') }),
    address: createTextSchema(),
  }),
});
