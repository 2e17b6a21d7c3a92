import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, MenuRow, SectionHeader } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useBackupStatus } from '@/hooks/useShopSettings';

export function HelpSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const { lastSucceededAt, lastFailedAt } = useBackupStatus().data ?? {};
  return (
    <>
      <SectionHeader title={t('settings.sections.help')} />
      <MenuRow
        icon="shield"
        title={t('settings.backups.title')}
        caption={lastSucceededAt && !lastFailedAt ? formatDateTime(lastSucceededAt) : undefined}
        badge={
          lastFailedAt ? <Badge tone="danger" label={t('settings.backups.failedBadge')} /> : null
        }
        onPress={() => router.push('/settings/backups')}
      />
      <MenuRow
        icon="life-buoy"
        title={t('settings.support.title')}
        onPress={() => router.push('/settings/support')}
      />
    </>
  );
}
