import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import {
  Button,
  PagedList,
  Screen,
  Section,
  SegmentedControl,
  StackHeader,
  Text,
} from '@/components/ui';
import {
  useImportPreview,
  useShareLeftOutRows,
  useStartImport,
  type ImportFile,
} from '@/hooks/useImport';
import type { Table } from '@/import/Table';

import { listPreviewEntries, PreviewRow, type PreviewTab } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';

interface PreviewStepProps {
  file: ImportFile;
  table: Table;
  onBack: () => void;
  onDiscard: () => void;
}

export function PreviewStep({ file, table, onBack, onDiscard }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { kind } = table.settings;
  const { guardAction } = useUpgradePrompt();
  const previewQuery = useImportPreview(file, table);
  const startImport = useStartImport();
  const shareRows = useShareLeftOutRows();
  const [tab, setTab] = useState<PreviewTab>('records');
  const preview = previewQuery.data;
  const entries = useMemo(() => preview && listPreviewEntries(preview, tab), [preview, tab]);

  const tabs: PreviewTab[] =
    kind === 'items' ? ['records', 'added', 'problems'] : ['records', 'problems'];
  const tabOptions = tabs.map((value) => ({
    value,
    label: t(value === 'records' ? `import.kinds.${kind}` : `import.preview.tabs.${value}`),
  }));

  function renderAction(): ReactElement | undefined {
    if (!preview) return undefined;
    if (preview.recordCount === 0) {
      const label = t('import.preview.chooseAnother');
      return <Button variant="secondary" label={label} onPress={onDiscard} />;
    }
    return (
      <Button
        label={t(`import.preview.confirm.${kind}`, { count: preview.recordCount })}
        isLoading={startImport.isPending}
        onPress={guardAction('importItems', () => startImport.mutate({ file, table, preview }))}
      />
    );
  }

  const shareError = shareRows.isError ? t('import.preview.shareFailed') : undefined;
  return (
    <Screen
      layout="fixed"
      header={<StackHeader title={t('import.preview.title')} onBack={onBack} />}
      error={startImport.isError ? t('import.preview.startFailed') : shareError}
      actions={renderAction()}
    >
      <PagedList
        query={previewQuery}
        rows={entries}
        keyExtractor={(_entry, index) => `${tab}-${index}`}
        getItemType={({ type }) => type}
        renderRow={(entry) => <PreviewRow entry={entry} />}
        header={
          preview && (
            <Section className="pb-1">
              <PreviewSummary
                kind={kind}
                preview={preview}
                onShareLeftOut={() => shareRows.mutate(table)}
                onShowProblems={() => setTab('problems')}
              />
              <SegmentedControl
                label={t('import.preview.show')}
                options={tabOptions}
                value={tab}
                onChange={setTab}
              />
            </Section>
          )
        }
        empty={
          <Text tone="muted" className="px-gutter py-10 text-center">
            {t(`import.preview.empty.${tab}`)}
          </Text>
        }
      />
    </Screen>
  );
}
