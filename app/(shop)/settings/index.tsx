import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { ShopSection } from '@/components/settings/ShopSection';
import { ListRow, Screen, SectionHeader, StackHeader, useDisclosure } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useAuth } from '@/hooks/useAuth';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const access = useAccess();
  const email = useAuth((state) => state.user?.email);
  const signOutSheet = useDisclosure();
  return (
    <Screen header={<StackHeader title={t('settings.title')} backLabel={t('common.tabs.more')} />}>
      {access.isAllowedForRole('editShop') ? <ShopSection /> : null}
      <SectionHeader title={t('settings.sections.account')} />
      <ListRow
        icon="log-out"
        title={t('auth.signOut.action')}
        caption={email ?? undefined}
        onPress={signOutSheet.open}
      />
      <SignOutSheet {...signOutSheet.sheetProps} />
    </Screen>
  );
}
