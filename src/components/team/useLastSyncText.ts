import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

export function useLastSyncText(): (lastSyncedAt: string | null) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (lastSyncedAt) =>
    lastSyncedAt
      ? t('team.lastSynced', { time: formatDateTime(lastSyncedAt) })
      : t('team.neverSynced');
}
