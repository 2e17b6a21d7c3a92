import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { changePasswordSchema } from '@/components/auth/authSchemas';
import { getNewPasswordFieldProps } from '@/components/auth/fieldProps';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import {
  Button,
  FormPasswordField,
  Screen,
  StackHeader,
  Text,
  useGoBack,
  useLeaveGuard,
  useToast,
} from '@/components/ui';
import { useChangePassword } from '@/hooks/useAccount';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { discardSheet, allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const { submit, isSubmitting, requestError } = useAuthSubmit(
    form,
    async (values) => {
      await changePassword(values);
      showToast(t('auth.changePassword.done'));
      allowLeaving();
      goBack();
    },
    { code: 'incorrect_password', name: 'currentPassword' },
  );

  return (
    <Screen
      layout="form"
      header={<StackHeader variant="close" title={t('auth.changePassword.title')} />}
      error={requestError}
      actions={
        <Button label={t('common.actions.save')} isLoading={isSubmitting} onPress={submit} />
      }
    >
      <Text tone="muted">{t('auth.changePassword.intro')}</Text>
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.changePassword.currentPassword')}
        autoComplete="current-password"
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.fields.newPassword')}
        {...getNewPasswordFieldProps()}
        onSubmit={submit}
      />
      {discardSheet}
    </Screen>
  );
}
