import { useTranslation } from 'react-i18next';

import { ContractItemsError, ContractSignedError } from '@/hooks/useContracts';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';

/** Explains why a contract was not saved; undefined without an error. */
export function useContractErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  return useMutationErrorMessage(error, (cause) => {
    if (cause instanceof ContractSignedError) return t('contracts.form.notDraftMessage');
    return cause instanceof ContractItemsError ? t('contracts.selection.unavailable') : undefined;
  });
}
