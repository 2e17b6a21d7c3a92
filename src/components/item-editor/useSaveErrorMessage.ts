import { useTranslation } from 'react-i18next';

import { getDenialText } from '@/components/access/denial';
import { ItemStatusError } from '@/hooks/useItemMutations';
import { AccessDeniedError, RowNotFoundError } from '@/hooks/useLocalMutation';
import { useMember } from '@/hooks/useShop';

/** Returns a function that words the failure of an item or catalog mutation. */
export function useSaveErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const member = useMember();
  return (error) => {
    if (error instanceof AccessDeniedError) return getDenialText(error, member).message;
    if (error instanceof RowNotFoundError) return t('itemEditor.referenceDeleted');
    if (error instanceof ItemStatusError) return t('itemEditor.soldMeanwhile');
    return t('common.saveFailed');
  };
}
