import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, TextField, useToast, type SheetControlProps } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { Payout } from '@/db/schema';
import { shortenName } from '@/domain/shortenName';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';
import { useVoidPayout } from '@/hooks/usePayouts';

export function VoidPayoutSheet({
  payout,
  ...sheetProps
}: SheetControlProps & { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  const voidPayout = useVoidPayout();
  const errorMessage = useMutationErrorMessage(voidPayout.error);
  const [reason, setReason] = useState('');

  function confirm(): void {
    const onSuccess = (): void => {
      sheetProps.onClose();
      showToast(t('payouts.void.done'));
    };
    voidPayout.mutate({ payoutId: payout.id, reason: reason.trim() }, { onSuccess });
  }

  const effect = t('payouts.void.message', {
    amount: formatMoney(payout.amountCents),
    name: shortenName(payout.parties.consignorName),
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('payouts.void.title')}
      message={`${effect} ${t(`payouts.void.${payout.method}Message`)}`}
      cancelLabel={t('common.actions.goBack')}
      confirmLabel={t('payouts.void.action')}
      isLoading={voidPayout.isPending}
      error={errorMessage}
      onConfirm={confirm}
    >
      <TextField
        label={t('payouts.void.reason')}
        value={reason}
        onChangeText={setReason}
        maxLength={LIMITS.maxNameLength}
        onSubmit={confirm}
      />
    </ConfirmSheet>
  );
}
