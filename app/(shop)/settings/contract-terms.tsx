import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTermsSchema } from '@/components/contracts/contractSchemas';
import { AccessGuard } from '@/components/access/AccessGuard';
import {
  Button,
  FormTextField,
  Screen,
  StackHeader,
  Text,
  TextLink,
  useGoBack,
  useLeaveGuard,
  useToast,
} from '@/components/ui';
import { useSetContractTerms } from '@/hooks/useContracts';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';
import { useShop } from '@/hooks/useShop';

const TERMS_INPUT_STYLE = { minHeight: 360, maxHeight: 360 };

function ContractTermsScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const update = useSetContractTerms();
  const errorMessage = useMutationErrorMessage(update.error);
  const defaultTerms: string = t('contracts.defaultTerms');
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createTermsSchema()),
    defaultValues: { terms: useShop().contractTerms ?? defaultTerms },
  });
  const { discardSheet, allowLeaving } = useLeaveGuard(formState.isDirty);
  const isDefault = useWatch({ control, name: 'terms' }) === defaultTerms;

  const save = handleSubmit(({ terms }) =>
    update.mutate(terms === defaultTerms ? null : terms, {
      onSuccess() {
        allowLeaving();
        showToast(t('contracts.terms.saved'));
        goBack();
      },
    }),
  );

  return (
    <Screen
      layout="form"
      header={<StackHeader variant="close" title={t('contracts.terms.title')} />}
      actions={
        <Button
          label={t('common.actions.save')}
          isLoading={update.isPending}
          onPress={() => void save()}
        />
      }
      error={errorMessage}
    >
      <Text tone="muted">{t('contracts.terms.intro')}</Text>
      <FormTextField
        control={control}
        name="terms"
        label={t('contracts.terms.label')}
        hint={isDefault ? t('contracts.terms.hint') : undefined}
        style={TERMS_INPUT_STYLE}
        multiline
      />
      {isDefault ? null : (
        <TextLink
          icon="rotate-ccw"
          label={t('contracts.terms.restore')}
          onPress={() =>
            setValue('terms', defaultTerms, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      {discardSheet}
    </Screen>
  );
}

export default function ContractTermsRoute(): ReactElement {
  return (
    <AccessGuard action="editShop">
      <ContractTermsScreen />
    </AccessGuard>
  );
}
