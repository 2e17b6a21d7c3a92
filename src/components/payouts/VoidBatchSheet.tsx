import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast, type SheetControlProps } from '@/components/ui';
import { useVoidBankPayouts } from '@/hooks/useBankPayouts';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';

export function VoidBatchSheet({
  batchId,
  ...sheetProps
}: SheetControlProps & { batchId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const voidPayouts = useVoidBankPayouts();
  const errorMessage = useMutationErrorMessage(voidPayouts.error);

  const onSuccess = (): void => {
    sheetProps.onClose();
    showToast(t('payouts.bank.voidAllDone'));
  };
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('payouts.bank.voidAllTitle')}
      message={t('payouts.bank.voidAllMessage')}
      cancelLabel={t('common.actions.goBack')}
      confirmLabel={t('payouts.bank.voidAllConfirm')}
      isLoading={voidPayouts.isPending}
      error={errorMessage}
      onConfirm={() => voidPayouts.mutate(batchId, { onSuccess })}
    />
  );
}
