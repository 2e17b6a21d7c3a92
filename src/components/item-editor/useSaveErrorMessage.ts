import { useTranslation } from 'react-i18next';

import { AccessDeniedError, RowNotFoundError } from '@/hooks/useLocalMutation';

/** Returns a function that words the failure of an item or catalog mutation. */
export function useSaveErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof AccessDeniedError) return t(`itemEditor.denied.${error.reason}`);
    if (error instanceof RowNotFoundError) return t('itemEditor.referenceDeleted');
    return t('common.saveFailed');
  };
}
