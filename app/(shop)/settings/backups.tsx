import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ServerQueryState } from '@/components/settings/ServerQueryState';
import { Button, KeyValueRow, Notice, Screen, Section, StackHeader, Text } from '@/components/ui';
import { MILLISECONDS_PER_DAY } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useBackupStatus } from '@/hooks/useShopSettings';
import { useCurrentTime } from '@/hooks/useToday';

type BackupStatus = Schemas['BackupStatus'];

const OVERDUE_AGE_MS = 2 * MILLISECONDS_PER_DAY;
const TONES = {
  succeeded: 'success',
  none: 'neutral',
  overdue: 'warning',
  failed: 'danger',
} as const;

function getBackupState(
  { lastSucceededAt, lastFailedAt }: BackupStatus,
  now: Date,
): keyof typeof TONES {
  if (lastFailedAt) return 'failed';
  if (!lastSucceededAt) return 'none';
  return now.getTime() - Date.parse(lastSucceededAt) > OVERDUE_AGE_MS ? 'overdue' : 'succeeded';
}

function BackupDetails({ status }: { status: BackupStatus }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const state = getBackupState(status, useCurrentTime());
  const { lastSucceededAt, lastFailedAt, retentionDays } = status;
  return (
    <Section className="gap-4 pt-1">
      <Notice
        tone={TONES[state]}
        title={t(`settings.backups.states.${state}.title`)}
        message={t(`settings.backups.states.${state}.message`)}
      />
      <View>
        <KeyValueRow
          label={t('settings.backups.lastSuccess')}
          value={lastSucceededAt ? formatDateTime(lastSucceededAt) : t('common.fields.none')}
        />
        {lastFailedAt ? (
          <KeyValueRow
            label={t('settings.backups.lastFailure')}
            value={formatDateTime(lastFailedAt)}
          />
        ) : null}
        <KeyValueRow
          label={t('settings.backups.retention')}
          value={t('settings.backups.dayCount', { count: retentionDays })}
        />
      </View>
      <Text variant="caption">{t('settings.backups.explanation')}</Text>
      <Button
        variant="secondary"
        icon="life-buoy"
        label={t('settings.support.title')}
        onPress={() => router.push('/settings/support')}
      />
    </Section>
  );
}

export default function BackupsScreen(): ReactElement {
  const { t } = useTranslation();
  const statusQuery = useBackupStatus();
  return (
    <Screen
      header={<StackHeader title={t('settings.backups.title')} backLabel={t('settings.title')} />}
    >
      <ServerQueryState query={statusQuery} offlineMessage={t('settings.backups.offline')}>
        {(status) => <BackupDetails status={status} />}
      </ServerQueryState>
    </Screen>
  );
}
