import { ItemStatusError } from '@/hooks/useItemMutations';
import { RowNotFoundError } from '@/hooks/useLocalMutation';
import { useGetMutationErrorMessage } from '@/hooks/useMutationErrorMessage';
import { t } from '@/i18n';

function getItemErrorMessage(error: unknown): string | undefined {
  if (error instanceof RowNotFoundError) return t('itemEditor.referenceDeleted');
  if (error instanceof ItemStatusError) return t('itemEditor.soldMeanwhile');
  return undefined;
}

/** Returns a function that words the failure of an item or catalog mutation. */
export function useSaveErrorMessage(): (error: unknown) => string {
  return useGetMutationErrorMessage(getItemErrorMessage);
}
