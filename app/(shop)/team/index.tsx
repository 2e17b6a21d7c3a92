import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { ServerQueryState } from '@/components/settings/ServerQueryState';
import { InviteButton } from '@/components/team/InviteButton';
import { InviteList } from '@/components/team/InviteList';
import { MemberList } from '@/components/team/MemberList';
import { MenuRow, Screen, Section, SectionHeader, StackHeader, Text } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeam } from '@/hooks/useTeam';

function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const teamQuery = useTeam();
  const isOnline = useSyncStatus((status) => status.isOnline);
  return (
    <Screen
      header={<StackHeader title={t('team.title')} backLabel={t('settings.title')} />}
      actions={isOnline && teamQuery.data ? <InviteButton /> : undefined}
    >
      <ServerQueryState query={teamQuery} offlineMessage={t('team.offline')}>
        {({ members, invites }) => (
          <>
            <InviteList invites={invites} />
            <MemberList members={members} />
            <Section className="pt-3">
              <Text variant="caption">{t('team.staffHint')}</Text>
            </Section>
            <SectionHeader title={t('team.devices.title')} />
            <MenuRow
              icon="smartphone"
              title={t('team.devices.menuTitle')}
              caption={t('team.devices.menuCaption')}
              onPress={() => router.push('/team/devices')}
            />
          </>
        )}
      </ServerQueryState>
    </Screen>
  );
}

export default function TeamRoute(): ReactElement {
  return (
    <AccessGuard action="manageTeam">
      <TeamScreen />
    </AccessGuard>
  );
}
