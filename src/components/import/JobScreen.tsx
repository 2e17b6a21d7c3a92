import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  HeroFigure,
  Notice,
  ProgressBar,
  Screen,
  StackHeader,
  Text,
  TextLink,
  useDisclosure,
} from '@/components/ui';
import type { ImportJob } from '@/db/schema';
import { useFormatters } from '@/hooks/useFormatters';
import {
  useDeleteImportJob,
  useImportRunState,
  useResumeImport,
  useShareLeftOutRows,
} from '@/hooks/useImport';

function CompleteJob({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const router = useRouter();
  const deleteJob = useDeleteImportJob();
  const shareRows = useShareLeftOutRows();
  const { kind } = job.settings;

  function openRecords(): void {
    deleteJob.mutate();
    if (kind === 'items') router.dismissTo('/inventory');
    else router.replace('/consignors');
  }

  return (
    <Screen
      header={<StackHeader backLabel={backLabel} title={t('import.title')} />}
      error={shareRows.isError ? t('import.preview.shareFailed') : undefined}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('import.job.importAnother')}
            onPress={() => deleteJob.mutate()}
          />
          <Button label={t(`import.job.open.${kind}`)} onPress={openRecords} />
        </>
      }
    >
      <EmptyState
        icon="check"
        tone="success"
        title={t(`import.job.complete.${kind}`, { count: job.writtenRecordCount })}
        message={t('import.job.completeHint')}
      >
        {job.leftOutRowCount > 0 ? (
          <TextLink
            icon="share"
            label={t('import.job.shareLeftOut', { count: job.leftOutRowCount })}
            onPress={() => shareRows.mutate(job)}
          />
        ) : null}
      </EmptyState>
    </Screen>
  );
}

function UnfinishedJob({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const { formatCount } = useFormatters();
  const { guardAction } = useUpgradePrompt();
  const { isRunning, hasFailed } = useImportRunState();
  const resumeImport = useResumeImport();
  const deleteJob = useDeleteImportJob();
  const abandonSheet = useDisclosure();
  const { fileName, recordCount, writtenRecordCount } = job;
  const label = t(isRunning ? 'import.job.running' : 'import.job.paused');

  return (
    <Screen
      layout="form"
      header={<StackHeader backLabel={backLabel} title={t('import.title')} />}
      error={hasFailed ? t('import.job.failed') : undefined}
      actions={
        isRunning ? undefined : (
          <>
            <Button
              variant="secondary"
              label={t('import.job.abandon')}
              onPress={abandonSheet.open}
            />
            <Button
              label={t('import.continue')}
              onPress={guardAction('importItems', () => resumeImport.mutate(job))}
            />
          </>
        )
      }
    >
      <HeroFigure
        label={label}
        value={formatCount(writtenRecordCount)}
        caption={t('import.job.count', { total: recordCount, fileName })}
      />
      <ProgressBar label={label} ratio={Math.min(1, writtenRecordCount / recordCount)} />
      {isRunning ? <Notice icon="shopping-bag" title={t('import.job.runningHint')} /> : null}
      {!isRunning && hasFailed ? <Text tone="muted">{t('import.job.interruptedHint')}</Text> : null}
      {!isRunning && !hasFailed ? (
        <Notice
          tone="warning"
          title={t('import.job.interrupted')}
          message={t('import.job.interruptedHint')}
        />
      ) : null}
      <ConfirmSheet
        {...abandonSheet.sheetProps}
        title={t('import.job.abandonTitle')}
        message={t('import.job.abandonMessage')}
        confirmLabel={t('import.job.abandon')}
        onConfirm={() => deleteJob.mutate()}
      />
    </Screen>
  );
}

export function JobScreen({ job }: { job: ImportJob }): ReactElement {
  return job.isComplete ? <CompleteJob job={job} /> : <UnfinishedJob job={job} />;
}
