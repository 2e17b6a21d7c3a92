import { useTranslation } from 'react-i18next';

import { LimitExceededError } from '@/hooks/useLocalMutation';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';
import { PayoutChangedError } from '@/hooks/usePayouts';

/** Explains why a payout was not recorded; undefined without an error. */
export function usePayoutErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  return useMutationErrorMessage(error, (cause) => {
    if (cause instanceof PayoutChangedError) return t('payouts.record.changed');
    return cause instanceof LimitExceededError ? t('payouts.record.tooLarge') : undefined;
  });
}
