import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import {
  ActionSheet,
  ConfirmSheet,
  IconButton,
  useDisclosure,
  useGoBack,
  useToast,
} from '@/components/ui';
import type { Contract } from '@/db/schema';
import { useDeleteContract } from '@/hooks/useContracts';

import { useContractErrorMessage } from './useContractErrorMessage';

export function ContractMenu({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const menu = useDisclosure();
  const deleteSheet = useDisclosure();
  const deletion = useDeleteContract();
  const errorMessage = useContractErrorMessage(deletion.error);
  const { id, number, consignorId } = contract;
  const isDraft = contract.status === 'draft';

  const leaveScreen = (): void => {
    showToast(t('contracts.delete.done', { number }));
    goBack();
  };
  // The deletion unmounts this component, which would cancel the callbacks of `mutate`.
  const confirm = (): void => void deletion.mutateAsync(id).then(leaveScreen, () => undefined);

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.actions.moreActions')}
        onPress={menu.open}
      />
      <ActionSheet
        {...menu.sheetProps}
        title={number}
        actions={[
          isDraft && {
            icon: 'edit-2',
            label: t('contracts.edit'),
            onPress: () => router.push(`/contracts/${id}/edit`),
          },
          {
            icon: 'user',
            label: t('contracts.detail.openConsignor'),
            onPress: () => router.push(`/consignors/${consignorId}`),
          },
          isDraft && {
            icon: 'trash-2',
            label: t('contracts.detail.deleteDraft'),
            isDestructive: true,
            onPress: guardAction('manageContracts', deleteSheet.open),
          },
        ]}
      />
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        isDestructive
        title={t('contracts.delete.title', { number })}
        message={t('contracts.delete.message')}
        confirmLabel={t('common.actions.delete')}
        isLoading={deletion.isPending}
        error={errorMessage}
        onConfirm={confirm}
      />
    </>
  );
}
