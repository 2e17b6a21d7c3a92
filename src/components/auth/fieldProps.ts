import type { TextInputProps } from 'react-native';

import { t } from '@/i18n';

import { MIN_PASSWORD_LENGTH } from './authSchemas';

type EmailInputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'autoComplete'
  | 'textContentType'
  | 'autoCapitalize'
  | 'autoCorrect'
>;

export function getEmailFieldProps(): EmailInputProps & { label: string } {
  return {
    label: t('auth.fields.email'),
    placeholder: t('auth.fields.emailPlaceholder'),
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}

export function getNewPasswordFieldProps(): { hint: string; autoComplete: 'new-password' } {
  return {
    hint: t('auth.fields.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH }),
    autoComplete: 'new-password',
  };
}
