import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createShopSchema } from '@/components/auth/authSchemas';
import { ShopIntentLink } from '@/components/auth/ShopIntentLink';
import { ShopSetupHeader } from '@/components/auth/ShopSetupHeader';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import { usePlatform } from '@/components/providers/PlatformProvider';
import { useCurrencyOptions } from '@/components/settings/useCurrencyOptions';
import {
  Button,
  FormPercentageField,
  FormTextField,
  Notice,
  OptionField,
  Screen,
} from '@/components/ui';
import { DEFAULT_CURRENCY, getCurrencyFractionDigits } from '@/domain/currency';
import { useAuth } from '@/hooks/useAuth';

const DEFAULT_VALUES = {
  name: '',
  currency: DEFAULT_CURRENCY,
  defaultCommissionPct: '40',
  location: { name: '', address: '' },
} as const;

export default function CreateShopScreen(): ReactElement {
  const { t } = useTranslation();
  const currencyOptions = useCurrencyOptions();
  const { timeZone } = usePlatform().device;
  const createShop = useAuth((state) => state.createShop);
  const form = useForm({ resolver: zodResolver(createShopSchema), defaultValues: DEFAULT_VALUES });
  const { control } = form;
  const { submit, isSubmitting, requestError } = useAuthSubmit(form, (values) =>
    createShop({ ...values, timeZone, fractionDigits: getCurrencyFractionDigits(values.currency) }),
  );

  return (
    <Screen
      layout="form"
      header={<ShopSetupHeader title={t('auth.createShop.title')} />}
      error={requestError}
      actions={
        <Button label={t('auth.createShop.submit')} isLoading={isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.createShop.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="location.name"
        label={t('auth.createShop.locationName')}
        placeholder={t('auth.createShop.locationNamePlaceholder')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="location.address"
        label={t('auth.createShop.address')}
        placeholder={t('common.fields.optional')}
        autoComplete="street-address"
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <OptionField
            label={t('auth.createShop.currency')}
            hint={t('settings.shop.currencyHint')}
            options={currencyOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormPercentageField
        control={control}
        name="defaultCommissionPct"
        label={t('auth.createShop.commission')}
        hint={t('auth.createShop.commissionHint')}
        onSubmit={submit}
      />
      <Notice
        icon="gift"
        title={t('auth.createShop.trialTitle')}
        message={t('auth.createShop.trialMessage')}
      />
      <ShopIntentLink />
    </Screen>
  );
}
