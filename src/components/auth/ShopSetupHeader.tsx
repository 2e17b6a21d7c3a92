import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, StackHeader, Text, useDisclosure } from '@/components/ui';
import { useDeleteAccountWithoutShop } from '@/hooks/useAccount';
import { useAuth } from '@/hooks/useAuth';

import { RequestSheet } from './RequestSheet';

/** The header for a signed-in user without a shop, who leaves by signing out or deleting the account. */
export function ShopSetupHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const signOut = useAuth((state) => state.signOut);
  const deleteAccount = useDeleteAccountWithoutShop();
  const leaveSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  return (
    <>
      <StackHeader
        variant="close"
        title={title}
        onBack={leaveSheet.open}
        actions={<Text variant="label">{t('auth.step', { step: 2, stepCount: 2 })}</Text>}
      />
      <ActionSheet
        {...leaveSheet.sheetProps}
        title={t('auth.shopSetup.leaveTitle')}
        actions={[
          {
            icon: 'log-out',
            label: t('auth.signOut.action'),
            caption: t('auth.shopSetup.signOutCaption'),
            onPress: () => void signOut(),
          },
          {
            icon: 'user-x',
            label: t('auth.deleteAccount.action'),
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <RequestSheet
        {...deleteSheet.sheetProps}
        isDestructive
        title={t('auth.deleteAccount.title')}
        message={t('auth.deleteAccount.message')}
        confirmLabel={t('auth.deleteAccount.confirm')}
        mutation={deleteAccount}
        input={undefined}
      />
    </>
  );
}
