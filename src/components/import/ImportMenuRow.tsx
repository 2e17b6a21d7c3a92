import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, MenuRow } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useImportJob } from '@/hooks/useImportJob';

export function ImportMenuRow(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const isUnfinished = useImportJob().data?.isComplete === false;
  if (!useAccess().isAllowedForRole('importItems')) return null;
  return (
    <MenuRow
      icon="upload"
      title={t('import.title')}
      badge={isUnfinished ? <Badge tone="warning" label={t('import.unfinished')} /> : null}
      onPress={() => router.push('/import')}
    />
  );
}
