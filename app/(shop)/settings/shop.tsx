import { useMemo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessGuard } from '@/components/access/AccessGuard';
import { useCurrencyOptions } from '@/components/settings/useCurrencyOptions';
import { listTimeZoneOptions } from '@/components/settings/timeZoneOptions';
import { useShopDetailsForm } from '@/components/settings/useShopDetailsForm';
import {
  Button,
  FieldRow,
  FormPercentageField,
  FormTextField,
  OptionField,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { useShop } from '@/hooks/useShop';
import { useIsCurrencyFixed } from '@/hooks/useShopSettings';

function ShopDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const currencyOptions = useCurrencyOptions();
  const { timeZone } = useShop();
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const { data: isCurrencyFixed = true } = useIsCurrencyFixed();
  const { control, save, isSaving, saveError, discardSheet } = useShopDetailsForm();

  return (
    <Screen
      layout="form"
      header={<StackHeader variant="close" title={t('settings.shop.title')} />}
      error={saveError}
      actions={<Button label={t('common.actions.save')} isLoading={isSaving} onPress={save} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.createShop.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('auth.createShop.address')}
        placeholder={t('common.fields.optional')}
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="taxNumber"
        label={t('settings.shop.taxNumber')}
        placeholder={t('common.fields.optional')}
        hint={t('settings.shop.documentsHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <View className="gap-1.5">
        <FieldRow>
          <FormTextField
            control={control}
            name="skuPrefix"
            label={t('settings.shop.skuPrefix')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormPercentageField
            control={control}
            name="defaultCommissionPct"
            label={t('auth.createShop.commission')}
            onSubmit={save}
          />
        </FieldRow>
        <Text variant="caption">{t('settings.shop.defaultsHint')}</Text>
      </View>
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <OptionField
            label={t('settings.shop.timeZone')}
            hint={t('settings.shop.timeZoneHint')}
            error={fieldState.error?.message}
            options={timeZoneOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <OptionField
            label={t('auth.createShop.currency')}
            hint={t(isCurrencyFixed ? 'settings.shop.currencyFixed' : 'settings.shop.currencyHint')}
            isDisabled={isCurrencyFixed}
            options={currencyOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {discardSheet}
    </Screen>
  );
}

export default function ShopDetailsRoute(): ReactElement {
  return (
    <AccessGuard action="editShop">
      <ShopDetailsScreen />
    </AccessGuard>
  );
}
