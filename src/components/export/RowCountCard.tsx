import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Notice, ProgressBar, Text } from '@/components/ui';

interface RowCountCardProps {
  fileName: string;
  rowCountQuery: UseQueryResult<number>;
  /** Null unless the file is being written. */
  writtenRowCount: number | null;
}

export function RowCountCard({
  fileName,
  rowCountQuery,
  writtenRowCount,
}: RowCountCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: rowCount, isError, refetch } = rowCountQuery;
  if (isError) {
    const action = { label: t('common.actions.retry'), onPress: () => void refetch() };
    return <Notice tone="danger" title={t('common.loadFailed.title')} action={action} />;
  }
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="heading" aria-live="polite">
            {rowCount === undefined
              ? t('export.counting')
              : t('export.rowCount', { count: rowCount })}
          </Text>
          <Text variant="caption">{rowCount === 0 ? t('export.noRows') : fileName}</Text>
        </View>
        <Icon name="file-text" size={24} />
      </View>
      {writtenRowCount === null ? null : (
        <View className="mt-3 gap-2">
          <ProgressBar
            label={t('export.writing')}
            ratio={writtenRowCount / (rowCount ?? Infinity)}
          />
          <Text variant="caption">{t('export.writtenRowCount', { count: writtenRowCount })}</Text>
        </View>
      )}
    </Card>
  );
}
