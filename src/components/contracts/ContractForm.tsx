import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CheckboxRow,
  EmptyState,
  FieldRow,
  FormPercentageField,
  FormTextField,
  Screen,
  StackHeader,
  useLeaveGuard,
} from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { DraftInput } from '@/db/mutations/contracts';
import type { PricedItem } from '@/db/queries/contractItems';
import type { Consignor } from '@/db/schema';
import { parsePercentage } from '@/domain/money';
import { shortenName } from '@/domain/shortenName';
import type { ContractFormData } from '@/hooks/useContracts';
import { useFormatters } from '@/hooks/useFormatters';
import { t as translate } from '@/i18n';

import { createDraftSchema } from './contractSchemas';
import { ItemSelectionList, type ItemRowText } from './ItemSelectionList';
import { UnsoldRuleField } from './UnsoldRuleField';
import { useContractErrorMessage } from './useContractErrorMessage';
import { useItemSelection } from './useItemSelection';

interface ContractFormProps {
  title: string;
  data: ContractFormData;
  isSaving: boolean;
  error: Error | null;
  /** Call `allowLeaving` once saved, before navigating. */
  onSave: (input: DraftInput, allowLeaving: () => void) => void;
}

function getSelectionError(itemCount: number): string | undefined {
  const limit = LIMITS.maxContractItemCount;
  if (itemCount === 0) return translate('contracts.selection.required');
  return itemCount > limit ? translate('contracts.form.tooManyItems', { limit }) : undefined;
}

function countDeviatingItems(items: readonly PricedItem[], commissionPct: number): number {
  return items.filter(
    (item) => item.status !== 'sold' && (item.commissionPct ?? commissionPct) !== commissionPct,
  ).length;
}

function NoEligibleItems({ consignor }: { consignor: Consignor }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="package"
      title={t('contracts.form.noItemsTitle')}
      message={t('contracts.form.noItemsMessage', { name: shortenName(consignor.name) })}
      actions={
        <Button
          icon="plus"
          label={t('consignors.intake.start')}
          onPress={() => router.replace(`/consignors/${consignor.id}/intake`)}
        />
      }
    />
  );
}

export function ContractForm({
  title,
  data: { consignor, eligibleItems, initialValues },
  isSaving,
  error,
  onSave,
}: ContractFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercentage, formatPercentageInput } = useFormatters();
  const selection = useItemSelection(eligibleItems, initialValues.itemIds);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createDraftSchema()),
    defaultValues: {
      commissionPct: formatPercentageInput(initialValues.commissionPct),
      durationDays: String(initialValues.durationDays),
      unsoldRule: initialValues.unsoldRule,
      // Items follow a changed commission, unless one of them differs from the initial value.
      overridesItemCommissions:
        countDeviatingItems(eligibleItems, initialValues.commissionPct) === 0,
    },
  });
  const { discardSheet, allowLeaving } = useLeaveGuard(formState.isDirty || selection.isChanged);
  const { field: unsoldRule } = useController({ control, name: 'unsoldRule' });
  const { field: override } = useController({ control, name: 'overridesItemCommissions' });
  const commissionPct =
    parsePercentage(useWatch({ control, name: 'commissionPct' })) ?? initialValues.commissionPct;
  const deviatingCount = countDeviatingItems(selection.selectedItems, commissionPct);
  const selectionError = getSelectionError(selection.selectedItems.length);
  const errorMessage = useContractErrorMessage(error);

  const submit = (): void =>
    void handleSubmit((values) => {
      const itemIds = selection.selectedItems.map(({ id }) => id);
      if (!selectionError) onSave({ ...values, itemIds }, allowLeaving);
    })();

  const getRowText = (item: PricedItem, isSelected: boolean): ItemRowText => {
    const isOverridden = override.value && isSelected && item.status !== 'sold';
    const commission = formatPercentage(
      (isOverridden ? null : item.commissionPct) ?? commissionPct,
    );
    return {
      caption: t('contracts.form.itemCaption', { sku: item.sku, commission }),
      amount: formatMoney(item.priceCents),
    };
  };

  const header = <StackHeader backLabel={consignor.name} title={title} />;
  if (eligibleItems.length === 0) {
    return (
      <Screen header={header}>
        <NoEligibleItems consignor={consignor} />
        {discardSheet}
      </Screen>
    );
  }
  return (
    <Screen
      layout="fixed"
      header={header}
      actions={<Button label={t('contracts.form.preview')} isLoading={isSaving} onPress={submit} />}
      error={(formState.isSubmitted && selectionError) || errorMessage}
    >
      <ItemSelectionList selection={selection} getRowText={getRowText}>
        <FieldRow>
          <FormPercentageField
            control={control}
            name="commissionPct"
            label={t('contracts.commission')}
          />
          <FormTextField
            control={control}
            name="durationDays"
            label={t('contracts.form.durationDays')}
            inputMode="numeric"
            onSubmit={submit}
          />
        </FieldRow>
        {deviatingCount > 0 ? (
          <CheckboxRow
            label={t('contracts.form.override', { commission: formatPercentage(commissionPct) })}
            caption={t('contracts.form.overrideHint', { count: deviatingCount })}
            value={override.value}
            onChange={override.onChange}
          />
        ) : null}
        <UnsoldRuleField
          label={t('contracts.unsoldItems')}
          hint={t(`contracts.unsoldClauses.${unsoldRule.value}`)}
          value={unsoldRule.value}
          onChange={unsoldRule.onChange}
        />
      </ItemSelectionList>
      {discardSheet}
    </Screen>
  );
}
