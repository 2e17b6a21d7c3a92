import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { DocumentButtons } from '@/components/documents/DocumentButtons';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  StackHeader,
  useDisclosure,
  useGoBack,
  useIsShortWindow,
} from '@/components/ui';
import type { CountEntry, CountSummary } from '@/db/queries/inventoryCounts';
import { COUNT_OUTCOMES } from '@/documents/inventoryCountReport';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import {
  useCountEntries,
  useCountReport,
  useDeleteInventoryCount,
} from '@/hooks/useInventoryCounts';

import { CompleteCountSheet } from './CompleteCountSheet';
import { CountEntryMenu } from './CountEntryMenu';
import { CountEntryRow } from './CountEntryRow';
import { CountTotals } from './CountTotals';

export function CountResult(summary: CountSummary): ReactElement {
  const { count, totals } = summary;
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const report = useCountReport(count);
  const { sharePdf, isSharing } = useDocumentActions();
  const deleteCount = useDeleteInventoryCount();
  const [outcome, setOutcome] = useState(
    COUNT_OUTCOMES.find((candidate) => totals[candidate].entryCount > 0) ?? 'found',
  );
  const entries = useCountEntries(count, outcome);
  const menu = useTargetSheet<CountEntry>();
  const completeSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const isShortWindow = useIsShortWindow();
  const isOpen = count.completedAt === null;

  const headerActions = (
    <>
      {isOpen ? (
        <IconButton
          icon="share"
          label={t('inventoryCount.share')}
          isDisabled={isSharing}
          onPress={() => sharePdf(report)}
        />
      ) : null}
      <IconButton icon="trash-2" label={t('inventoryCount.delete')} onPress={deleteSheet.open} />
    </>
  );
  const openCountActions = (
    <>
      <Button
        variant="secondary"
        label={t('inventoryCount.resume')}
        onPress={() => router.replace(`/inventory-count/${count.id}/scan`)}
      />
      <Button label={t('inventoryCount.finish')} onPress={completeSheet.open} />
    </>
  );

  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader
          title={count.scopeName}
          backLabel={t('inventoryCount.title')}
          actions={headerActions}
        />
      }
      actions={isOpen ? openCountActions : <DocumentButtons {...report} />}
    >
      <PagedList
        query={entries}
        rows={entries.data}
        keyExtractor={({ key }) => key}
        header={<CountTotals {...summary} outcome={outcome} onOutcomeChange={setOutcome} />}
        renderRow={(entry) => <CountEntryRow entry={entry} onPress={() => menu.open(entry)} />}
        empty={
          <EmptyState
            isCompact={isShortWindow}
            icon={outcome === 'found' ? 'maximize' : 'check'}
            title={t(`inventoryCount.emptyOutcomes.${outcome}`)}
          />
        }
      />
      {menu.target ? (
        <CountEntryMenu {...menu.sheetProps} count={count} entry={menu.target} />
      ) : null}
      <CompleteCountSheet {...completeSheet.sheetProps} {...summary} />
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        isDestructive
        title={t('inventoryCount.deleteTitle')}
        message={t('inventoryCount.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        isLoading={deleteCount.isPending}
        error={deleteCount.isError ? t('common.saveFailed') : undefined}
        onConfirm={() => void deleteCount.mutateAsync(count.id).then(goBack, () => undefined)}
      />
    </Screen>
  );
}
