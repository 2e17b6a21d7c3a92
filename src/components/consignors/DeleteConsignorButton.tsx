import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice, Sheet, useDisclosure, useToast } from '@/components/ui';
import type { ConsignorUsage } from '@/db/queries/consignors';
import { shortenName } from '@/domain/shortenName';
import { useDeleteConsignor, type ConsignorDetail } from '@/hooks/useConsignors';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutationErrorMessage } from '@/hooks/useMutationErrorMessage';

function BlockingReasons({ balanceCents, activeItemCount }: ConsignorUsage): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(Math.abs(balanceCents));
  const balanceReason = balanceCents > 0 ? 'balanceDue' : 'negativeBalance';
  return (
    <>
      {balanceCents === 0 ? null : (
        <Notice
          tone="warning"
          icon="credit-card"
          title={t(`consignors.delete.${balanceReason}`, { amount })}
          message={t(`consignors.delete.${balanceReason}Hint`)}
        />
      )}
      {activeItemCount === 0 ? null : (
        <Notice
          tone="warning"
          icon="package"
          title={t('consignors.delete.activeItems', { count: activeItemCount })}
          message={t('consignors.delete.activeItemsHint')}
        />
      )}
    </>
  );
}

interface DeleteConsignorButtonProps {
  detail: ConsignorDetail;
  allowLeaving: () => void;
}

export function DeleteConsignorButton({
  detail,
  allowLeaving,
}: DeleteConsignorButtonProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const sheet = useDisclosure();
  const deletion = useDeleteConsignor();
  const errorMessage = useMutationErrorMessage(deletion.error);
  const { id } = detail.consignor;
  const name = shortenName(detail.consignor.name);
  const isBlocked = detail.balanceCents !== 0 || detail.activeItemCount > 0;

  const leaveEditor = (): void => {
    allowLeaving();
    showToast(t('consignors.delete.deleted', { name }));
    router.dismissTo('/consignors');
  };
  // The deletion unmounts this component, which would cancel the callbacks of `mutate`.
  const confirm = (): void => void deletion.mutateAsync(id).then(leaveEditor, () => undefined);

  return (
    <>
      <Button
        variant="danger"
        icon="trash-2"
        label={t('consignors.delete.action')}
        onPress={sheet.open}
      />
      {isBlocked ? (
        <Sheet
          {...sheet.sheetProps}
          title={t('consignors.delete.blockedTitle', { name })}
          actions={
            <Button variant="secondary" label={t('common.actions.done')} onPress={sheet.close} />
          }
        >
          <BlockingReasons {...detail} />
        </Sheet>
      ) : (
        <ConfirmSheet
          {...sheet.sheetProps}
          isDestructive
          title={t('consignors.delete.title', { name })}
          message={t('consignors.delete.message')}
          confirmLabel={t('common.actions.delete')}
          isLoading={deletion.isPending}
          error={errorMessage}
          onConfirm={confirm}
        />
      )}
    </>
  );
}
