import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { ListRow, Screen, SectionHeader, TabHeader, useDisclosure } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';
import { useMember } from '@/hooks/useShop';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const email = useAuth((state) => state.user?.email);
  const signOutSheet = useDisclosure();
  const overline = `${member.displayName} · ${t(`common.roles.${member.role}`)}`;
  return (
    <Screen isTab header={<TabHeader overline={overline} title={t('common.tabs.more')} />}>
      <SectionHeader title={t('common.moreSections.account')} />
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
