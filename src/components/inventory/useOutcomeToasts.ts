import { useSaveErrorMessage } from '@/components/item-editor/useSaveErrorMessage';
import { useToast } from '@/components/ui';

interface OutcomeCallbacks {
  onSuccess: () => void;
  onError: (error: unknown) => void;
}

/** Returns a function that builds the callbacks with which a mutation reports its outcome. */
export function useOutcomeToasts(): (successMessage: string) => OutcomeCallbacks {
  const showToast = useToast();
  const getErrorMessage = useSaveErrorMessage();
  return (successMessage) => ({
    onSuccess: () => showToast(successMessage),
    onError: (error) => showToast(getErrorMessage(error), { isError: true }),
  });
}
