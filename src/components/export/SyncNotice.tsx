import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { getBusinessDate, type DateRange } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';
import { useSignedInDevices } from '@/hooks/useSignedInDevices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';

/** Says why records of `range` may be missing on this device. */
export function SyncNotice({ range }: { range: DateRange }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { timeZone } = useShop();
  const isRunning = range.to >= useToday();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const isOnline = useSyncStatus((status) => status.isOnline);
  const devicesQuery = useSignedInDevices();
  const isStale = (instant: string): boolean =>
    getBusinessDate(new Date(instant), timeZone) <= range.to;

  if (isRunning) {
    return (
      <Notice
        icon="clock"
        title={t('export.sync.running')}
        message={t('export.sync.runningMessage')}
      />
    );
  }
  if (lastSyncedAt && isStale(lastSyncedAt)) {
    const message = t('export.sync.ownMessage', { time: formatDateTime(lastSyncedAt) });
    return <Notice tone="warning" title={t('export.sync.own')} message={message} />;
  }
  if (!isOnline || devicesQuery.isError) {
    const retry = { label: t('common.actions.retry'), onPress: () => void devicesQuery.refetch() };
    return (
      <Notice
        icon="wifi-off"
        title={t('export.sync.unknown')}
        message={t('export.sync.unknownMessage')}
        action={isOnline ? retry : undefined}
      />
    );
  }

  const staleDevices = (devicesQuery.data ?? []).filter(
    (device) => !device.isCurrent && isStale(device.lastSyncedAt ?? device.signedInAt),
  );
  if (staleDevices.length === 0) return null;
  const deviceLines = staleDevices.map((device) =>
    t('export.sync.device', {
      name: [device.memberName, device.name].filter(Boolean).join(' · '),
      time: formatDateTime(device.lastSyncedAt ?? device.signedInAt),
    }),
  );
  return (
    <Notice
      tone="warning"
      title={t('export.sync.stale', { count: staleDevices.length })}
      message={[...deviceLines, t('export.sync.staleMessage')].join('\n')}
    />
  );
}
