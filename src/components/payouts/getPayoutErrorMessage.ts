import { AccessDeniedError, LimitExceededError } from '@/hooks/useLocalMutation';
import { PayoutChangedError } from '@/hooks/usePayouts';
import { t } from '@/i18n';

export function getPayoutErrorMessage(error: Error | null): string | undefined {
  if (!error) return undefined;
  if (error instanceof PayoutChangedError) return t('payouts.record.changed');
  if (error instanceof LimitExceededError) return t('payouts.record.tooLarge');
  if (error instanceof AccessDeniedError) return t('payouts.readOnly');
  return t('common.saveFailed');
}
