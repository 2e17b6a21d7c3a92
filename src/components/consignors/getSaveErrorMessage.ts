import { ContractItemsError, ContractSignedError } from '@/hooks/useContracts';
import { AccessDeniedError, RowNotFoundError } from '@/hooks/useLocalMutation';
import { t } from '@/i18n';

/** Describes the error of a consignor or contract mutation; undefined without one. */
export function getSaveErrorMessage(error: Error | null): string | undefined {
  if (error === null) return undefined;
  if (error instanceof AccessDeniedError) return t('consignors.readOnly');
  if (error instanceof RowNotFoundError) return t('common.deleted.message');
  if (error instanceof ContractSignedError) return t('contracts.form.notDraftMessage');
  if (error instanceof ContractItemsError) return t('contracts.selection.unavailable');
  return t('common.saveFailed');
}
