import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, PressableArea, Text, type IconName } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';

// A change that is pushed within this time never shows the banner.
const SLOW_PUSH_MS = 3000;

function useIsPushSlow(hasPendingChanges: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!hasPendingChanges) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_PUSH_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPendingChanges]);
  return isSlow;
}

interface BannerContent {
  icon: IconName;
  text: string;
  isDanger?: boolean;
}

function useBannerContent(): BannerContent | null {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const hasSyncFailed = useSyncStatus((status) => status.hasSyncFailed);
  const count = useSyncStatus((status) => status.pendingChangeCount);
  const rejectedCount = useSyncStatus((status) => status.rejectedChangeCount);
  const wasDatabaseReset = useSyncStatus((status) => status.wasDatabaseReset);
  const isPushSlow = useIsPushSlow(count > 0);

  if (!isOnline) {
    return {
      icon: 'wifi-off',
      text: count > 0 ? t('sync.banner.offlineWithChanges', { count }) : t('sync.banner.offline'),
    };
  }
  if (wasDatabaseReset)
    return { icon: 'alert-triangle', text: t('sync.reset.title'), isDanger: true };
  if (rejectedCount > 0) {
    return {
      icon: 'alert-triangle',
      text: t('sync.banner.rejected', { count: rejectedCount }),
      isDanger: true,
    };
  }
  if (count > 0 && (hasSyncFailed || isPushSlow)) {
    return { icon: 'upload-cloud', text: t('sync.banner.unsynced', { count }) };
  }
  return hasSyncFailed ? { icon: 'cloud-off', text: t('sync.banner.unreachable') } : null;
}

export function SyncBanner(): ReactElement | null {
  const router = useRouter();
  const content = useBannerContent();
  if (!content) return null;
  const tone = content.isDanger ? 'danger' : 'warning';
  return (
    <View
      role="status"
      aria-live="polite"
      className={content.isDanger ? 'bg-danger-fill' : 'bg-warning-fill'}
    >
      <PressableArea
        onPress={() => router.push('/sync')}
        className="min-h-11 w-full max-w-readable flex-row items-center gap-2 self-center px-gutter py-2"
      >
        <Icon name={content.icon} size={16} tone={tone} />
        <Text variant="captionStrong" tone={tone} className="flex-1">
          {content.text}
        </Text>
        <Icon name="chevron-right" size={16} tone={tone} />
      </PressableArea>
    </View>
  );
}
