import { useTranslation } from 'react-i18next';

import { getDenialText } from '@/components/access/denial';
import { AccessDeniedError } from '@/db/errors';
import { LineSettledError } from '@/db/mutations/refunds';
import { ItemUnavailableError } from '@/db/mutations/saleLines';

import { useMember } from './useShop';

/** Explains why a refund, a resolution or a cash entry was not saved; undefined without an error. */
export function useSalesErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const member = useMember();
  if (error === null) return undefined;
  if (error instanceof AccessDeniedError) return getDenialText(error, member).message;
  if (error instanceof LineSettledError) return t('sales.errors.lineSettled');
  if (error instanceof ItemUnavailableError) return t('sales.errors.itemUnavailable');
  return t('common.saveFailed');
}
