import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Notice, useToast } from '@/components/ui';
import type { Payout } from '@/db/schema';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';
import { useKeepDuplicatePayout } from '@/hooks/usePayouts';

interface DuplicateNoticeProps {
  payout: Payout;
  onVoid: () => void;
}

/** Asks the owner to decide a payout that repeats another. */
export function DuplicateNotice({ payout, onVoid }: DuplicateNoticeProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const keepDuplicate = useKeepDuplicatePayout();
  const errorMessage = useMutationErrorMessage(keepDuplicate.error);
  return (
    <>
      <Notice
        tone="danger"
        title={t('payouts.duplicate.title')}
        message={t('payouts.duplicate.explanation')}
        action={{
          label: t('payouts.duplicate.openOther'),
          onPress: () => router.push(`/payouts/${payout.duplicateOfPayoutId}`),
        }}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('payouts.duplicate.keep')}
          isLoading={keepDuplicate.isPending}
          onPress={() =>
            keepDuplicate.mutate(payout.id, {
              onSuccess: () => showToast(t('payouts.duplicate.kept')),
            })
          }
        />
        <Button isCompact label={t('payouts.void.action')} onPress={onVoid} />
      </ButtonRow>
      {errorMessage ? <Notice tone="danger" title={errorMessage} /> : null}
    </>
  );
}
