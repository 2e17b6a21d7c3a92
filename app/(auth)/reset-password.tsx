import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { resetPasswordSchema } from '@/components/auth/authSchemas';
import { getNewPasswordFieldProps } from '@/components/auth/fieldProps';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import {
  Button,
  FormPasswordField,
  FormTextField,
  Screen,
  StackHeader,
  Text,
  TextLink,
  useToast,
} from '@/components/ui';
import { useSendResetCode } from '@/hooks/useAccount';
import { useAuth } from '@/hooks/useAuth';
import { useAuthErrorMessage } from '@/hooks/useAuthErrorMessage';

function ResetPasswordScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useAuthErrorMessage();
  const resetPassword = useAuth((state) => state.resetPassword);
  const sendResetCode = useSendResetCode();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });
  const { submit, isSubmitting, requestError } = useAuthSubmit(
    form,
    (values) => resetPassword({ ...values, email }),
    { code: 'invalid_reset_code', name: 'code' },
  );

  const resendCode = (): void => {
    if (sendResetCode.isPending) return;
    sendResetCode.mutate(email, {
      onSuccess: () => showToast(t('auth.resetPassword.resent')),
      onError: (error) => showToast(getErrorMessage(error), { isError: true }),
    });
  };

  return (
    <Screen
      layout="form"
      header={<StackHeader title={t('auth.resetPassword.title')} />}
      error={requestError}
      actions={
        <Button label={t('auth.resetPassword.submit')} isLoading={isSubmitting} onPress={submit} />
      }
    >
      <Text tone="muted">{t('auth.resetPassword.intro', { email })}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.resetPassword.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.newPassword')}
        {...getNewPasswordFieldProps()}
        onSubmit={submit}
      />
      <TextLink
        isUnderlined
        className="self-center"
        label={t('auth.resetPassword.resend')}
        onPress={resendCode}
      />
    </Screen>
  );
}

export default function ResetPasswordRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetPasswordScreen email={email} /> : <Redirect href="/forgot-password" />;
}
