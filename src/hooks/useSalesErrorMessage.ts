import { useTranslation } from 'react-i18next';

import { AccessDeniedError } from '@/db/errors';
import { LineSettledError } from '@/db/mutations/refunds';
import { ItemUnavailableError } from '@/db/mutations/saleLines';

/** Explains why a refund or a conflict's resolution was not saved; undefined without an error. */
export function useSalesErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  if (error === null) return undefined;
  if (error instanceof AccessDeniedError) return t(`sync.reasons.${error.reason}`);
  if (error instanceof LineSettledError) return t('sales.errors.lineSettled');
  if (error instanceof ItemUnavailableError) return t('sales.errors.itemUnavailable');
  return t('common.saveFailed');
}
