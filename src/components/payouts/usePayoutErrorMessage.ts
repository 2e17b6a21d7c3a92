import { useTranslation } from 'react-i18next';

import { getDenialText } from '@/components/access/denial';
import { AccessDeniedError, LimitExceededError } from '@/hooks/useLocalMutation';
import { PayoutChangedError } from '@/hooks/usePayouts';
import { useMember } from '@/hooks/useShop';

export function usePayoutErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const member = useMember();
  if (!error) return undefined;
  if (error instanceof PayoutChangedError) return t('payouts.record.changed');
  if (error instanceof LimitExceededError) return t('payouts.record.tooLarge');
  if (error instanceof AccessDeniedError) return getDenialText(error, member).message;
  return t('common.saveFailed');
}
