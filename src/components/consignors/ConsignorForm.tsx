import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  FormTextField,
  Notice,
  Screen,
  StackHeader,
  useDisclosure,
  useLeaveGuard,
} from '@/components/ui';
import type { ConsignorFields } from '@/db/mutations/consignors';
import type { Consignor } from '@/db/schema';
import { formatIban } from '@/domain/iban';
import { isSameName } from '@/domain/names';
import { shortenName } from '@/domain/shortenName';
import { useConsignorNames } from '@/hooks/useConsignors';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';

import { createConsignorSchema } from './consignorSchema';

interface ConsignorFormProps {
  /** The values at the time the editor opened; omitted for a new consignor. */
  consignor?: Consignor;
  isSaving: boolean;
  error: Error | null;
  /** Call `allowLeaving` once saved, before navigating. */
  onSave: (fields: ConsignorFields, allowLeaving: () => void) => void;
  renderFooter?: (allowLeaving: () => void) => ReactNode;
}

/** Returns an existing consignor with `name`, unless the edited one already had that name. */
function useNamesake(
  name: string,
  consignor?: Consignor,
): Pick<Consignor, 'id' | 'name'> | undefined {
  const names = useConsignorNames().data;
  if (consignor && isSameName(consignor.name, name)) return undefined;
  return names?.find((other) => other.id !== consignor?.id && isSameName(other.name, name));
}

export function ConsignorForm({
  consignor,
  isSaving,
  error,
  onSave,
  renderFooter,
}: ConsignorFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const duplicateSheet = useDisclosure();
  const errorMessage = useMutationErrorMessage(error);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createConsignorSchema()),
    defaultValues: {
      name: consignor?.name ?? '',
      phone: consignor?.phone ?? '',
      email: consignor?.email ?? '',
      iban: formatIban(consignor?.iban ?? ''),
      address: consignor?.address ?? '',
    },
  });
  const { discardSheet, allowLeaving } = useLeaveGuard(formState.isDirty);
  const name = useWatch({ control, name: 'name' });
  const namesake = useNamesake(name, consignor);
  const optional = t('common.fields.optional');

  const save = (fields: ConsignorFields): void => {
    duplicateSheet.close();
    onSave(fields, allowLeaving);
  };
  const submit = (): void => void handleSubmit(namesake ? duplicateSheet.open : save)();

  return (
    <Screen
      layout="form"
      header={
        <StackHeader variant="close" title={t(consignor ? 'consignors.edit' : 'consignors.new')} />
      }
      actions={<Button label={t('common.actions.save')} isLoading={isSaving} onPress={submit} />}
      error={errorMessage}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('consignors.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!consignor}
      />
      {namesake && !isSaving ? (
        <Notice
          tone="warning"
          title={t('consignors.duplicate.notice', { name: shortenName(namesake.name) })}
          action={{
            label: t('consignors.duplicate.open', { name: shortenName(namesake.name) }),
            onPress: () => router.push(`/consignors/${namesake.id}`),
          }}
        />
      ) : null}
      <FormTextField
        control={control}
        name="phone"
        label={t('consignors.form.phone')}
        placeholder={optional}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('consignors.form.email')}
        placeholder={optional}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="iban"
        label={t('consignors.form.iban')}
        hint={t('consignors.form.ibanHint')}
        placeholder={optional}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('consignors.form.address')}
        hint={t('consignors.form.addressHint')}
        placeholder={optional}
        autoCapitalize="words"
        multiline
      />
      {renderFooter?.(allowLeaving)}
      <ConfirmSheet
        {...duplicateSheet.sheetProps}
        title={t('consignors.duplicate.title', { name: shortenName(name.trim()) })}
        message={t('consignors.duplicate.message')}
        confirmLabel={t('consignors.duplicate.confirm')}
        onConfirm={() => void handleSubmit(save)()}
      />
      {discardSheet}
    </Screen>
  );
}
