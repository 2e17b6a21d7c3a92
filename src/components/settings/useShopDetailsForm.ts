import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { useGoBack, useLeaveGuard, useToast } from '@/components/ui';
import { pickChangedFields } from '@/domain/changedFields';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';
import { CurrencyFixedError, useUpdateShop } from '@/hooks/useShopSettings';

import { shopDetailsSchema } from './shopDetailsSchema';

interface ShopDetailsForm {
  control: Control<z.input<typeof shopDetailsSchema>, unknown, z.output<typeof shopDetailsSchema>>;
  save: () => void;
  isSaving: boolean;
  saveError: string | undefined;
  discardSheet: ReactElement;
}

export function useShopDetailsForm(): ShopDetailsForm {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const { promptForError } = useUpgradePrompt();
  const { formatPercentageInput } = useFormatters();
  const updateShop = useUpdateShop();
  // Edits are measured against this copy, so that saving keeps another device's changes.
  const [initialShop] = useState(useShop());
  const { name, address, taxNumber, skuPrefix, timeZone, currency } = initialShop;
  const defaultCommissionPct = formatPercentageInput(initialShop.defaultCommissionPct);
  const form = useForm({
    resolver: zodResolver(shopDetailsSchema),
    defaultValues: {
      name,
      address,
      taxNumber,
      skuPrefix,
      timeZone,
      currency,
      defaultCommissionPct,
    },
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const { discardSheet, allowLeaving } = useLeaveGuard(isDirty);

  function showSaveError(error: unknown): void {
    if (error instanceof CurrencyFixedError) {
      form.resetField('currency');
      form.setError('root', { message: t('settings.shop.currencyFixed') });
    } else if (!promptForError(error)) {
      form.setError('root', { message: t('common.saveFailed') });
    }
  }

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await updateShop.mutateAsync(pickChangedFields(initialShop, values));
      showToast(t('settings.shop.saved'));
      allowLeaving();
      goBack();
    } catch (error) {
      showSaveError(error);
    }
  });

  return {
    control: form.control,
    save: () => void submitForm(),
    isSaving: isSubmitting,
    saveError: errors.root?.message,
    discardSheet,
  };
}
