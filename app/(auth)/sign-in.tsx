import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppleSignInButton } from '@/components/auth/AppleSignInButton';
import { signInSchema } from '@/components/auth/authSchemas';
import { getEmailFieldProps } from '@/components/auth/fieldProps';
import { BrandHeader } from '@/components/auth/BrandHeader';
import { PaymentListNotice } from '@/components/auth/PaymentListNotice';
import { useShopIntent, type ShopIntent } from '@/components/auth/ShopIntentContext';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import {
  Button,
  FormPasswordField,
  FormTextField,
  Notice,
  Screen,
  TextLink,
} from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';
import { usePaymentLists } from '@/hooks/usePaymentLists';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const logIn = useAuth((state) => state.logIn);
  const signOutReason = useAuth((state) => state.signOutReason);
  const paymentLists = usePaymentLists();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, requestError } = useAuthSubmit(form, logIn);
  const { setIntent } = useShopIntent();

  const openSignUp = (intent: ShopIntent): void => {
    setIntent(intent);
    router.push('/sign-up');
  };
  const openForgotPassword = (): void =>
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });

  return (
    <Screen
      layout="form"
      areActionsAboveKeyboard={false}
      actions={
        <>
          <Button
            isCompact
            variant="secondary"
            label={t('auth.signIn.createShop')}
            onPress={() => openSignUp('create')}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('auth.signIn.join')}
            onPress={() => openSignUp('join')}
          />
        </>
      }
    >
      <BrandHeader />
      {signOutReason ? (
        <Notice
          tone={signOutReason === 'account_deleted' ? 'neutral' : 'warning'}
          title={t(`auth.signOutReasons.${signOutReason}`)}
        />
      ) : null}
      {paymentLists.map((list) => (
        <PaymentListNotice key={list.deviceId} list={list} />
      ))}
      <FormTextField control={form.control} name="email" {...getEmailFieldProps()} />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        autoComplete="current-password"
        onSubmit={submit}
      />
      <TextLink
        label={t('auth.signIn.forgotPassword')}
        className="-my-3 self-end"
        onPress={openForgotPassword}
      />
      {requestError ? <Notice tone="danger" title={requestError} /> : null}
      <View className="gap-2">
        <Button label={t('auth.signIn.submit')} isLoading={isSubmitting} onPress={submit} />
        <AppleSignInButton />
      </View>
    </Screen>
  );
}
