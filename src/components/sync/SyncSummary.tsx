import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyValueRow, Notice, Section, type IconName, type StatusTone } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useDismissDatabaseReset, usePendingUploadCount } from '@/hooks/useSyncChanges';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { SyncStatus } from '@/stores/syncStatusStore';

const STATE_STYLES = {
  offline: { icon: 'wifi-off', tone: 'warning' },
  failed: { icon: 'cloud-off', tone: 'warning' },
  rejected: { icon: 'alert-triangle', tone: 'danger' },
  sending: { icon: 'upload-cloud', tone: 'neutral' },
  synced: { icon: 'check-circle', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: StatusTone }>;

function getSyncState(status: SyncStatus, photoCount: number): keyof typeof STATE_STYLES {
  if (!status.isOnline) return 'offline';
  if (status.hasSyncFailed) return 'failed';
  if (status.rejectedChangeCount > 0) return 'rejected';
  return status.pendingChangeCount + photoCount > 0 ? 'sending' : 'synced';
}

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDateTime } = useFormatters();
  const status = useSyncStatus((currentStatus) => currentStatus);
  const photoCount = usePendingUploadCount();
  const dismissReset = useDismissDatabaseReset();
  const state = getSyncState(status, photoCount);
  return (
    <Section>
      <Notice
        {...STATE_STYLES[state]}
        title={t(`sync.states.${state}.title`)}
        message={t(`sync.states.${state}.message`)}
      />
      {status.wasDatabaseReset ? (
        <Notice
          tone="warning"
          title={t('sync.reset.title')}
          message={t('sync.reset.message')}
          action={{ label: t('sync.dismiss'), onPress: dismissReset.mutate }}
        />
      ) : null}
      <View>
        <KeyValueRow
          label={t('sync.lastSync')}
          value={status.lastSyncedAt ? formatDateTime(status.lastSyncedAt) : t('sync.never')}
        />
        <KeyValueRow
          label={t('sync.waitingChanges')}
          value={formatCount(status.pendingChangeCount)}
        />
        <KeyValueRow label={t('sync.waitingPhotos')} value={formatCount(photoCount)} />
      </View>
    </Section>
  );
}
