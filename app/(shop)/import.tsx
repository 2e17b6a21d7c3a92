import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { FileStep } from '@/components/import/FileStep';
import { ImportWizard } from '@/components/import/ImportWizard';
import { JobScreen } from '@/components/import/JobScreen';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import { QueryState, Screen, StackHeader } from '@/components/ui';
import { useImportShop, usePickImportFile } from '@/hooks/useImport';
import { useImportJob } from '@/hooks/useImportJob';

function NewImport(): ReactElement {
  const pickFile = usePickImportFile();
  const shop = useImportShop().data;
  if (pickFile.data && shop) {
    return <ImportWizard file={pickFile.data} shop={shop} onDiscard={pickFile.reset} />;
  }
  return (
    <FileStep isReading={pickFile.isPending} error={pickFile.error} onPick={pickFile.mutate} />
  );
}

function ImportFlow(): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const jobQuery = useImportJob();
  if (jobQuery.data) return <JobScreen job={jobQuery.data} />;
  if (jobQuery.data === null) return <NewImport />;
  return (
    <Screen header={<StackHeader backLabel={backLabel} title={t('import.title')} />}>
      <QueryState query={jobQuery}>{() => null}</QueryState>
    </Screen>
  );
}

export default function ImportScreen(): ReactElement {
  return (
    <AccessGuard action="importItems">
      <ImportFlow />
    </AccessGuard>
  );
}
