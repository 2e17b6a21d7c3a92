import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { RequestSheet } from '@/components/auth/RequestSheet';
import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { ServerQueryState } from '@/components/settings/ServerQueryState';
import { useLastSyncText } from '@/components/team/useLastSyncText';
import { Badge, IconButton, ListRow, Screen, StackHeader } from '@/components/ui';
import { useSignedInDevices } from '@/hooks/useSignedInDevices';
import { useSignOutDevice, type SignedInDevice } from '@/hooks/useTeam';

function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const getLastSyncText = useLastSyncText();
  const devicesQuery = useSignedInDevices();
  const signOutDevice = useSignOutDevice();
  const { target, open: openSheet, sheetProps } = useTargetSheet<SignedInDevice>();
  const getName = ({ name }: SignedInDevice): string => name || t('team.devices.unnamed');

  const renderRow = (device: SignedInDevice): ReactElement => {
    const { memberName, registerCode, isCurrent } = device;
    const name = getName(device);
    const usage = registerCode
      ? t('team.devices.register', { memberName, registerCode })
      : memberName;
    const signOutButton = (
      <IconButton
        variant="plain"
        icon="log-out"
        label={t('team.devices.signOutDevice', { name, memberName })}
        onPress={() => openSheet(device)}
      />
    );
    return (
      <ListRow
        key={device.sessionId}
        icon="smartphone"
        title={name}
        maxCaptionLineCount={5}
        caption={isCurrent ? usage : `${usage}\n${getLastSyncText(device.lastSyncedAt)}`}
        badge={isCurrent ? <Badge tone="success" label={t('team.devices.current')} /> : null}
        trailing={isCurrent ? null : signOutButton}
      />
    );
  };

  return (
    <Screen header={<StackHeader title={t('team.devices.title')} backLabel={t('team.title')} />}>
      <ServerQueryState query={devicesQuery} offlineMessage={t('team.devices.offline')}>
        {(devices) => devices.map(renderRow)}
      </ServerQueryState>
      {target ? (
        <RequestSheet
          {...sheetProps}
          isDestructive
          title={t('team.devices.signOutTitle', { name: getName(target) })}
          message={t('team.devices.signOutMessage', { memberName: target.memberName })}
          confirmLabel={t('auth.signOut.action')}
          successMessage={t('team.devices.signedOut')}
          mutation={signOutDevice}
          input={target.sessionId}
        />
      ) : null}
    </Screen>
  );
}

export default function DevicesRoute(): ReactElement {
  return (
    <AccessGuard action="manageTeam">
      <DevicesScreen />
    </AccessGuard>
  );
}
