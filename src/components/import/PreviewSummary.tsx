import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroFigure, Notice } from '@/components/ui';
import type { ImportPreview } from '@/db/imports/previewImport';
import { joinFacts } from '@/domain/joinFacts';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportKind } from '@/import/fields';

interface PreviewSummaryProps {
  kind: ImportKind;
  preview: ImportPreview;
  onShareLeftOut: () => void;
  onShowProblems: () => void;
}

export function PreviewSummary({
  kind,
  preview,
  onShareLeftOut,
  onShowProblems,
}: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const { recordCount, totalCents, draftCount, existingCount, leftOutRowCount } = preview;
  const leftOutValueCount = preview.problems.filter(({ isLeftOut }) => !isLeftOut).length;
  return (
    <>
      <HeroFigure
        label={t(`import.preview.heading.${kind}`)}
        value={formatCount(recordCount)}
        caption={joinFacts(
          recordCount > 0 && t(`import.preview.total.${kind}`, { amount: formatMoney(totalCents) }),
          draftCount > 0 && t('import.preview.drafts', { count: draftCount }),
        )}
      />
      {existingCount > 0 ? (
        <Notice
          icon="check"
          tone="neutral"
          title={t('import.preview.existing', { count: existingCount })}
          message={t('import.preview.existingHint')}
        />
      ) : null}
      {leftOutRowCount > 0 ? (
        <Notice
          tone="warning"
          title={t('import.preview.leftOut', { count: leftOutRowCount })}
          action={{ label: t('import.preview.share'), onPress: onShareLeftOut }}
        />
      ) : null}
      {leftOutValueCount > 0 ? (
        <Notice
          title={t('import.preview.leftOutValues', { count: leftOutValueCount })}
          onPress={onShowProblems}
        />
      ) : null}
    </>
  );
}
