import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ErrorState, ProgressBar, Screen } from '@/components/ui';
import { useHasSyncFailedLocally, useSyncNow, useSyncStatus } from '@/hooks/useSyncStatus';

import { SignOutLink } from './SignOutLink';

function FirstSyncState(): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const hasFailed = useSyncStatus((status) => status.hasSyncFailed && !status.isSyncing);
  const hasFailedLocally = useHasSyncFailedLocally();
  const progressRatio = useSyncStatus((status) => status.firstSyncProgressRatio);

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('auth.firstSync.offlineTitle')}
        message={t('auth.firstSync.offlineMessage')}
      >
        <SignOutLink />
      </EmptyState>
    );
  }
  if (hasFailed) {
    return (
      <ErrorState
        title={t('auth.firstSync.failedTitle')}
        message={t(
          hasFailedLocally ? 'auth.sessionFailed.message' : 'auth.firstSync.failedMessage',
        )}
        onRetry={() => void syncNow()}
      >
        <SignOutLink />
      </ErrorState>
    );
  }
  return (
    <EmptyState
      icon="download-cloud"
      title={t('auth.firstSync.title')}
      message={t('auth.firstSync.message')}
    >
      <View className="mt-4 self-stretch">
        <ProgressBar ratio={progressRatio} label={t('auth.firstSync.progress')} />
      </View>
    </EmptyState>
  );
}

export function FirstSyncScreen(): ReactElement {
  return (
    <Screen>
      <FirstSyncState />
    </Screen>
  );
}
