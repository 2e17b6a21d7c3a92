import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinShopSchema } from '@/components/auth/authSchemas';
import { ShopIntentLink } from '@/components/auth/ShopIntentLink';
import { ShopSetupHeader } from '@/components/auth/ShopSetupHeader';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import { Button, FormTextField, Screen, Text } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';

export default function JoinShopScreen(): ReactElement {
  const { t } = useTranslation();
  const joinShop = useAuth((state) => state.joinShop);
  const form = useForm({ resolver: zodResolver(joinShopSchema), defaultValues: { code: '' } });
  const { submit, isSubmitting, requestError } = useAuthSubmit(form, joinShop, {
    code: 'invalid_invite_code',
    name: 'code',
  });

  return (
    <Screen
      layout="form"
      header={<ShopSetupHeader title={t('auth.join.title')} />}
      error={requestError}
      actions={<Button label={t('auth.join.submit')} isLoading={isSubmitting} onPress={submit} />}
    >
      <Text tone="muted">{t('auth.join.intro')}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.join.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmit={submit}
      />
      <ShopIntentLink />
    </Screen>
  );
}
