import { updateVatSettings } from '@/db/mutations/vat';

import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';

export function useUpdateVatSettings(): LocalMutationResult<typeof updateVatSettings> {
  return useLocalMutation(updateVatSettings);
}
