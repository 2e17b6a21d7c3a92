import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useAuthErrorMessage } from '@/hooks/useAuthErrorMessage';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface ServerQueryStateProps<Data> {
  query: UseQueryResult<Data>;
  offlineMessage: string;
  children: (data: Data) => ReactNode;
}

/** The offline, loading and error states around a `useServerQuery`. */
export function ServerQueryState<Data>({
  query,
  offlineMessage,
  children,
}: ServerQueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useAuthErrorMessage();
  const isOnline = useSyncStatus((status) => status.isOnline);
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('settings.offlineTitle')}
        message={offlineMessage}
      />
    );
  }
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!query.isError) return <LoadingState />;
  return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
}
