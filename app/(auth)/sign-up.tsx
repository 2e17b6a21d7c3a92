import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppleSignInButton } from '@/components/auth/AppleSignInButton';
import { signUpSchema } from '@/components/auth/authSchemas';
import { getEmailFieldProps, getNewPasswordFieldProps } from '@/components/auth/fieldProps';
import { useShopIntent } from '@/components/auth/ShopIntentContext';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import {
  Button,
  FormPasswordField,
  FormTextField,
  Screen,
  StackHeader,
  Text,
  useLeaveGuard,
} from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { intent } = useShopIntent();
  const signUp = useAuth((state) => state.signUp);
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submit, isSubmitting, requestError } = useAuthSubmit(form, signUp, {
    code: 'email_taken',
    name: 'email',
  });
  const { discardSheet } = useLeaveGuard(form.formState.isDirty && !isSubmitting);

  return (
    <Screen
      layout="form"
      header={
        <StackHeader
          title={t('auth.signUp.title')}
          backLabel={t('auth.signIn.submit')}
          actions={<Text variant="label">{t('auth.step', { step: 1, stepCount: 2 })}</Text>}
        />
      }
      error={requestError}
      actions={<Button label={t('auth.signUp.submit')} isLoading={isSubmitting} onPress={submit} />}
    >
      <Text tone="muted">{t(`auth.signUp.intros.${intent}`)}</Text>
      <AppleSignInButton />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.fields.displayName')}
        hint={t('auth.fields.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField control={form.control} name="email" {...getEmailFieldProps()} />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        {...getNewPasswordFieldProps()}
        onSubmit={submit}
      />
      {discardSheet}
    </Screen>
  );
}
