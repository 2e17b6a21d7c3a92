import { useTranslation } from 'react-i18next';

import { LineSettledError } from '@/db/mutations/refunds';
import { ItemUnavailableError } from '@/db/mutations/saleLines';

import { useMutationErrorMessage } from './useMutationErrorMessage';

/** Explains why a refund or a resolution was not saved; undefined without an error. */
export function useSalesErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  return useMutationErrorMessage(error, (cause) => {
    if (cause instanceof LineSettledError) return t('sales.errors.lineSettled');
    return cause instanceof ItemUnavailableError ? t('sales.errors.itemUnavailable') : undefined;
  });
}
