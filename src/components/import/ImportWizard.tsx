import { useMemo, useState, type ReactElement } from 'react';

import { useLeaveGuard } from '@/components/ui';
import type { ImportFile } from '@/hooks/useImport';
import { interpretTable, type ImportShop } from '@/import/questions';
import { proposeSettings } from '@/import/settings';
import { Table } from '@/import/Table';

import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';

interface ImportWizardProps {
  file: ImportFile;
  shop: ImportShop;
  onDiscard: () => void;
}

export function ImportWizard({ file, shop, onDiscard }: ImportWizardProps): ReactElement {
  const [step, setStep] = useState<'columns' | 'questions' | 'preview'>('columns');
  const [settings, setSettings] = useState(() => proposeSettings(file.sheets));
  const { discardSheet } = useLeaveGuard(true);
  const table = useMemo(
    () => new Table(file.sheets[settings.sheetIndex]!, settings),
    [file, settings],
  );
  // Reads every row, so it is skipped while columns are being corrected.
  const areColumnsConfirmed = step !== 'columns';
  const interpretation = useMemo(
    () => (areColumnsConfirmed ? interpretTable(table, shop) : null),
    [areColumnsConfirmed, table, shop],
  );

  function renderStep(): ReactElement {
    if (!interpretation) {
      return (
        <ColumnsStep
          file={file}
          table={table}
          onChange={setSettings}
          onBack={onDiscard}
          onContinue={() => setStep('questions')}
        />
      );
    }
    const hasQuestions = interpretation.questions.length > 0;
    if (step === 'questions' && hasQuestions) {
      return (
        <QuestionsStep
          {...interpretation}
          shop={shop}
          onAnswer={(id, choice) =>
            setSettings({ ...settings, answers: { ...settings.answers, [id]: choice } })
          }
          onBack={() => setStep('columns')}
          onContinue={() => setStep('preview')}
        />
      );
    }
    return (
      <PreviewStep
        file={file}
        table={table}
        onBack={() => setStep(hasQuestions ? 'questions' : 'columns')}
        onDiscard={onDiscard}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {discardSheet}
    </>
  );
}
