import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast, type SheetControlProps } from '@/components/ui';
import type { ContractDetail } from '@/db/queries/contractDetail';
import { useSignContract } from '@/hooks/useContracts';
import { useFormatters } from '@/hooks/useFormatters';

import { useContractErrorMessage } from './useContractErrorMessage';

export function SignContractSheet({
  detail: { contract, content },
  ...sheetProps
}: SheetControlProps & { detail: ContractDetail }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatDate } = useFormatters();
  const signing = useSignContract();
  const errorMessage = useContractErrorMessage(signing.error);
  const { id, number } = contract;

  const finishSigning = (): void => {
    sheetProps.onClose();
    showToast(t('contracts.sign.done', { number }));
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('contracts.sign.title', { number })}
      message={t('contracts.sign.message', { date: formatDate(content.endDate, 'long') })}
      confirmLabel={t('contracts.sign.confirm')}
      isLoading={signing.isPending}
      error={errorMessage}
      onConfirm={() =>
        signing.mutate(
          { id, defaultTerms: t('contracts.defaultTerms') },
          { onSuccess: finishSigning },
        )
      }
    />
  );
}
