import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createShopSchema } from '@/components/auth/authSchemas';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import { usePlatform } from '@/components/providers/PlatformProvider';
import {
  Button,
  ConfirmSheet,
  FieldRow,
  FormPercentageField,
  FormTextField,
  Notice,
  OptionField,
  Screen,
  StackHeader,
  Text,
  useDisclosure,
} from '@/components/ui';
import { CURRENCY_CODES, DEFAULT_CURRENCY, getCurrencyFractionDigits } from '@/domain/currency';
import { useAuth } from '@/hooks/useAuth';

const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({ value: code, label: code }));
const DEFAULT_VALUES = {
  name: '',
  currency: DEFAULT_CURRENCY,
  defaultCommissionPct: '40',
  location: { name: '', address: '' },
} as const;

export default function CreateShopScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = usePlatform().device;
  const createShop = useAuth((state) => state.createShop);
  const signOut = useAuth((state) => state.signOut);
  const signOutSheet = useDisclosure();
  const form = useForm({ resolver: zodResolver(createShopSchema), defaultValues: DEFAULT_VALUES });
  const { control } = form;
  const { submit, isSubmitting, requestError } = useAuthSubmit(form, (values) =>
    createShop({ ...values, timeZone, fractionDigits: getCurrencyFractionDigits(values.currency) }),
  );

  return (
    <Screen
      layout="form"
      header={
        <StackHeader
          variant="close"
          title={t('auth.createShop.title')}
          onBack={signOutSheet.open}
          actions={<Text variant="label">{t('auth.step', { step: 2, stepCount: 2 })}</Text>}
        />
      }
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
      <View className="gap-1.5">
        <FieldRow>
          <Controller
            control={control}
            name="currency"
            render={({ field }) => (
              <OptionField
                label={t('auth.createShop.currency')}
                options={CURRENCY_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormPercentageField
            control={control}
            name="defaultCommissionPct"
            label={t('auth.createShop.commission')}
            onSubmit={submit}
          />
        </FieldRow>
        <Text variant="caption">{t('auth.createShop.commissionHint')}</Text>
      </View>
      <Notice
        icon="gift"
        title={t('auth.createShop.trialTitle')}
        message={t('auth.createShop.trialMessage')}
      />
      <ConfirmSheet
        {...signOutSheet.sheetProps}
        title={t('auth.signOut.title')}
        message={t('auth.createShop.signOutMessage')}
        confirmLabel={t('auth.signOut.action')}
        onConfirm={() => void signOut()}
      />
    </Screen>
  );
}
