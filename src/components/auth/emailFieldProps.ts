import { t } from '@/i18n';

export const EMAIL_FIELD_PROPS = {
  label: t('auth.fields.email'),
  placeholder: t('auth.fields.emailPlaceholder'),
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
