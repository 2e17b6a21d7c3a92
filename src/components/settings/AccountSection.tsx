import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { ListRow, MenuRow, SectionHeader, useDisclosure } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useAuth } from '@/hooks/useAuth';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = useAccess();
  const user = useAuth((state) => state.user);
  const signOutSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      {user?.hasPassword ? (
        <MenuRow
          icon="key"
          title={t('auth.changePassword.title')}
          onPress={() => router.push('/settings/password')}
        />
      ) : null}
      <ListRow
        icon="log-out"
        title={t('auth.signOut.action')}
        caption={user?.email ?? undefined}
        onPress={signOutSheet.open}
      />
      <SectionHeader title={t('settings.sections.deletion')} />
      <ListRow
        isDestructive
        icon="user-x"
        title={t('auth.deleteAccount.action')}
        onPress={deleteSheet.open}
      />
      {access.isAllowedForRole('deleteShop') ? (
        <ListRow
          isDestructive
          hasChevron
          icon="trash-2"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/settings/delete-shop')}
        />
      ) : null}
      <SignOutSheet {...signOutSheet.sheetProps} />
      <DeleteAccountSheet {...deleteSheet.sheetProps} />
    </>
  );
}
