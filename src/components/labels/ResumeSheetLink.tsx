import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/components/providers/SettingsProvider';
import { TextLink } from '@/components/ui';

import type { LabelLayoutState } from './useLabelLayout';

/** An offer and not a default, because the print dialog does not report whether it printed. */
export function ResumeSheetLink({ layout, setStartIndex }: LabelLayoutState): ReactElement | null {
  const { t } = useTranslation();
  const resumeIndex = useSettings(
    ({ labelResumeIndexes, labelStockId }) => labelResumeIndexes[labelStockId] ?? 0,
  );
  if (resumeIndex === 0 || resumeIndex === layout.startIndex) return null;
  return (
    <TextLink
      isUnderlined
      label={t('labels.start.resume')}
      onPress={() => setStartIndex(resumeIndex)}
    />
  );
}
