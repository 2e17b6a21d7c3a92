import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Points to the sync outcomes that the banner does not show. */
export function SyncChip(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useSyncStatus((status) => status.conflictCount);
  if (count === 0) return null;
  return (
    <Chip
      icon="refresh-cw"
      tone="warning"
      label={t('sync.chip', { count })}
      onPress={() => router.push('/sync')}
    />
  );
}
