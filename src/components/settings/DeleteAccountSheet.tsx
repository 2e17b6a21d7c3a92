import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestSheet } from '@/components/auth/RequestSheet';
import { ConfirmSheet, Notice, type SheetControlProps } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/useAccount';
import { useMember, useShop } from '@/hooks/useShop';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useOtherMembers } from '@/hooks/useTeam';

export function DeleteAccountSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const shop = useShop();
  const member = useMember();
  const hasOtherOwner = useOtherMembers()?.some(({ role }) => role === 'owner');
  const deleteAccount = useDeleteAccount();
  const count = useSyncStatus((status) => status.pendingChangeCount + status.rejectedChangeCount);

  if (member.role === 'owner' && !hasOtherOwner) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('auth.deleteAccount.onlyOwnerTitle')}
        message={t('auth.deleteAccount.onlyOwnerMessage')}
        confirmLabel={t('team.open')}
        onConfirm={() => {
          sheetProps.onClose();
          router.push('/team');
        }}
      />
    );
  }
  return (
    <RequestSheet
      {...sheetProps}
      isDestructive
      title={t('auth.deleteAccount.title')}
      message={t('auth.deleteAccount.memberMessage', { shopName: shop.name })}
      confirmLabel={t('auth.deleteAccount.confirm')}
      mutation={deleteAccount}
      input={undefined}
    >
      {count > 0 ? (
        <Notice tone="warning" title={t('auth.deleteAccount.unsynced', { count })} />
      ) : null}
    </RequestSheet>
  );
}
