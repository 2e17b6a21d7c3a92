import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { ChangeRow } from '@/components/sync/ChangeRow';
import { SyncSummary } from '@/components/sync/SyncSummary';
import {
  Button,
  ConfirmSheet,
  PagedList,
  Screen,
  SectionHeader,
  StackHeader,
  useToast,
} from '@/components/ui';
import type { DescribedChange } from '@/db/queries/changeSubjects';
import { shortenName } from '@/domain/shortenName';
import { useChanges, useDiscardChange, useDismissConflicts } from '@/hooks/useSyncChanges';
import { useSyncNow, useSyncStatus } from '@/hooks/useSyncStatus';

/** Chains the three lists: each starts once the one before it is fully loaded. */
function useChainedChanges(): { query: ReturnType<typeof useChanges>; rows: DescribedChange[] } {
  const rejected = useChanges('rejected');
  const conflicts = useChanges('conflict');
  const pending = useChanges('pending');
  const queries = [rejected, conflicts, pending];
  const query = queries.find(({ hasNextPage, isError }) => hasNextPage || isError) ?? pending;
  const rows = queries.slice(0, queries.indexOf(query) + 1).flatMap(({ data }) => data ?? []);
  return { query, rows };
}

export default function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const syncNow = useSyncNow();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const { query, rows } = useChainedChanges();
  const discardSheet = useTargetSheet<DescribedChange>();
  const { target } = discardSheet;
  const discardChange = useDiscardChange();
  const dismissConflicts = useDismissConflicts();

  function dismissChanges(changes: DescribedChange[]): void {
    dismissConflicts.mutate(
      changes.map(({ id }) => id),
      { onError: () => showToast(t('common.saveFailed'), { isError: true }) },
    );
  }

  function askToDiscard(change: DescribedChange): void {
    discardChange.reset();
    discardSheet.open(change);
  }

  function renderHeading({ status }: DescribedChange): ReactElement | null {
    if (status === 'accepted') return null;
    const changes = rows.filter((row) => row.status === status);
    const dismissAll = { label: t('sync.dismissAll'), onPress: () => dismissChanges(changes) };
    return (
      <SectionHeader
        title={t(`sync.sections.${status}`)}
        action={status === 'conflict' && changes.length > 1 ? dismissAll : undefined}
      />
    );
  }

  return (
    <Screen
      layout="fixed"
      header={<StackHeader title={t('sync.title')} />}
      actions={
        <Button
          icon="refresh-cw"
          label={t('sync.syncNow')}
          isDisabled={!isOnline}
          isLoading={isSyncing}
          onPress={() => void syncNow()}
        />
      }
    >
      <PagedList
        query={query}
        rows={rows}
        keyExtractor={({ id, status }) => id + status}
        header={<SyncSummary />}
        empty={null}
        renderRow={(change, index) => (
          <>
            {rows[index - 1]?.status === change.status ? null : renderHeading(change)}
            <ChangeRow
              change={change}
              onDiscard={askToDiscard}
              onDismiss={() => dismissChanges([change])}
            />
          </>
        )}
      />
      {target ? (
        <ConfirmSheet
          {...discardSheet.sheetProps}
          isDestructive
          title={t('sync.discard.title')}
          message={t(`sync.discard.${target.op === 'create' ? 'createMessage' : 'updateMessage'}`, {
            name: shortenName(target.subject ?? t(`sync.entities.${target.entity}`)),
          })}
          confirmLabel={t('sync.discard.confirm')}
          isLoading={discardChange.isPending}
          error={discardChange.isError ? t('common.saveFailed') : undefined}
          onConfirm={() =>
            discardChange.mutate(target.id, {
              onSuccess() {
                discardSheet.sheetProps.onClose();
                showToast(t('sync.discard.done'));
              },
            })
          }
        />
      ) : null}
    </Screen>
  );
}
