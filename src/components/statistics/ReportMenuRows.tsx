import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

export function ReportMenuRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isAllowedForRole } = useAccess();
  return (
    <>
      {isAllowedForRole('viewStatistics') ? (
        <MenuRow
          icon="bar-chart-2"
          title={t('statistics.title')}
          onPress={() => router.push('/statistics')}
        />
      ) : null}
      {isAllowedForRole('exportData') ? (
        <MenuRow icon="download" title={t('export.title')} onPress={() => router.push('/export')} />
      ) : null}
    </>
  );
}
