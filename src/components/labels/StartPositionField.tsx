import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Text } from '@/components/ui';
import { countLabelsPerPage } from '@/domain/labelStock';

import { ResumeSheetLink } from './ResumeSheetLink';
import { Stepper } from './Stepper';
import type { LabelLayoutState } from './useLabelLayout';

interface StartPositionFieldProps extends LabelLayoutState {
  labelCount: number;
}

/** The first sheet in miniature: used labels are blank, and the ones to print are filled. */
function SheetPreview({
  layout,
  labelCount,
}: Omit<StartPositionFieldProps, 'setStartIndex'>): ReactElement {
  const { stock, startIndex } = layout;
  const getSlotClass = (slotIndex: number): string => {
    if (slotIndex < startIndex) return 'bg-surface';
    return slotIndex < startIndex + labelCount ? 'bg-accent' : 'bg-border';
  };
  return (
    <View
      aria-hidden
      className="w-28 gap-0.5 border border-border p-1.5"
      style={{ aspectRatio: stock.pageWidthMm / stock.pageHeightMm }}
    >
      {Array.from({ length: stock.rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row gap-0.5">
          {Array.from({ length: stock.columnCount }, (_, columnIndex) => (
            <View
              key={columnIndex}
              className={clsx('flex-1', getSlotClass(rowIndex * stock.columnCount + columnIndex))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export function StartPositionField({
  layout,
  setStartIndex,
  labelCount,
}: StartPositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { stock, startIndex } = layout;
  const rowIndex = Math.floor(startIndex / stock.columnCount);
  const columnIndex = startIndex % stock.columnCount;
  const sheetCount = Math.ceil((startIndex + labelCount) / countLabelsPerPage(stock));
  return (
    <Field label={t('labels.start.label')} hint={t('labels.start.hint')}>
      <View className="flex-row items-center gap-4">
        <SheetPreview layout={layout} labelCount={labelCount} />
        <View className="flex-1 gap-2">
          <Stepper
            text={t('labels.start.row', { row: rowIndex + 1 })}
            value={rowIndex}
            range={{ min: 0, max: stock.rowCount - 1, step: 1 }}
            decrease={{ icon: 'arrow-up', label: t('labels.start.previousRow') }}
            increase={{ icon: 'arrow-down', label: t('labels.start.nextRow') }}
            onChange={(index) => setStartIndex(index * stock.columnCount + columnIndex)}
          />
          <Stepper
            text={t('labels.start.column', { column: columnIndex + 1 })}
            value={columnIndex}
            range={{ min: 0, max: stock.columnCount - 1, step: 1 }}
            decrease={{ icon: 'arrow-left', label: t('labels.start.previousColumn') }}
            increase={{ icon: 'arrow-right', label: t('labels.start.nextColumn') }}
            onChange={(index) => setStartIndex(rowIndex * stock.columnCount + index)}
          />
          <Text variant="caption" className="text-center">
            {t('labels.sheetCount', { count: sheetCount })}
          </Text>
        </View>
      </View>
      <ResumeSheetLink layout={layout} setStartIndex={setStartIndex} />
    </Field>
  );
}
