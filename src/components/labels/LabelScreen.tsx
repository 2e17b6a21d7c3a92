import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/components/providers/SettingsProvider';
import { Button, Screen, StackHeader } from '@/components/ui';
import { renderLabels, type Label } from '@/documents/labels';
import { countLabelsPerPage } from '@/domain/labelStock';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import type { PrintJob } from '@/platform/printer';

import { LabelPreview } from './LabelPreview';
import { OffsetField } from './OffsetField';
import { StartPositionField } from './StartPositionField';
import { StockField } from './StockField';
import { useLabelLayout } from './useLabelLayout';

/** Shows the first of `labels`, and prints all of them on the chosen stock. */
export function LabelScreen({ title, labels }: { title: string; labels: Label[] }): ReactElement {
  const { t } = useTranslation();
  const { layout, setStartIndex } = useLabelLayout();
  const { print, sharePdf, isPrinting, isSharing } = useDocumentActions();
  const setResumeIndex = useSettings((settings) => settings.setLabelResumeIndex);
  const source = {
    name: t('labels.documentTitle'),
    render: (): PrintJob => renderLabels(labels, layout),
  };

  function submitLabels(sendDocument: typeof print): void {
    setResumeIndex((layout.startIndex + labels.length) % countLabelsPerPage(layout.stock));
    sendDocument(source);
  }

  return (
    <Screen
      layout="form"
      header={<StackHeader title={title} />}
      actions={
        <>
          <Button
            variant="secondary"
            collapsedIcon="share"
            label={t('documents.sharePdf')}
            isLoading={isSharing}
            onPress={() => submitLabels(sharePdf)}
          />
          <Button
            icon="printer"
            label={t('labels.print', { count: labels.length })}
            isLoading={isPrinting}
            onPress={() => submitLabels(print)}
          />
        </>
      }
    >
      {labels[0] ? <LabelPreview label={labels[0]} /> : null}
      <StockField />
      {layout.stock.medium === 'roll' ? null : (
        <StartPositionField
          layout={layout}
          setStartIndex={setStartIndex}
          labelCount={labels.length}
        />
      )}
      <OffsetField offset={layout.offset} />
    </Screen>
  );
}
