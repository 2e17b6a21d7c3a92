import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { forgotPasswordSchema } from '@/components/auth/authSchemas';
import { getEmailFieldProps } from '@/components/auth/fieldProps';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import { Button, FormTextField, Screen, StackHeader, Text } from '@/components/ui';
import { useSendResetCode } from '@/hooks/useAccount';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ email?: string }>();
  const sendResetCode = useSendResetCode();
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: params.email ?? '' },
  });
  const { submit, isSubmitting, requestError } = useAuthSubmit(form, async ({ email }) => {
    await sendResetCode.mutateAsync(email);
    router.push({ pathname: '/reset-password', params: { email } });
  });

  return (
    <Screen
      layout="form"
      header={
        <StackHeader title={t('auth.forgotPassword.title')} backLabel={t('auth.signIn.submit')} />
      }
      error={requestError}
      actions={
        <Button label={t('auth.forgotPassword.submit')} isLoading={isSubmitting} onPress={submit} />
      }
    >
      <Text tone="muted">{t('auth.forgotPassword.intro')}</Text>
      <FormTextField
        control={form.control}
        name="email"
        {...getEmailFieldProps()}
        onSubmit={submit}
      />
    </Screen>
  );
}
