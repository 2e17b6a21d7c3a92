import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Section, SegmentedControl, StatTile, StatTileRow, Text } from '@/components/ui';
import type { CountSummary } from '@/db/queries/inventoryCounts';
import type { CountOutcome } from '@/db/schema';
import { COUNT_OUTCOMES, describeCorrections } from '@/documents/inventoryCountReport';
import { useFormatters } from '@/hooks/useFormatters';

import { OUTCOME_TONES } from './outcomeTones';

interface CountTotalsProps extends CountSummary {
  outcome: CountOutcome;
  onOutcomeChange: (outcome: CountOutcome) => void;
}

/** The number and value of each outcome, and the choice of the one that is listed. */
export function CountTotals({
  count,
  totals,
  outcome,
  onOutcomeChange,
}: CountTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMoney, formatDateTime } = useFormatters();
  const options = COUNT_OUTCOMES.map((value) => ({
    value,
    label: t(`inventoryCount.outcomes.${value}`),
  }));
  return (
    <Section className="pb-1">
      {count.completedAt ? (
        <Notice
          icon="check-circle"
          title={t('inventoryCount.finishedAt', { date: formatDateTime(count.completedAt) })}
          message={describeCorrections(count)}
        />
      ) : null}
      <StatTileRow>
        {options.map(({ value, label }) => (
          <StatTile
            key={value}
            isHalfWidth
            label={label}
            value={formatCount(totals[value].entryCount)}
            caption={formatMoney(totals[value].valueCents)}
            tone={
              value !== 'found' && totals[value].entryCount > 0 ? OUTCOME_TONES[value] : 'neutral'
            }
          />
        ))}
      </StatTileRow>
      <SegmentedControl
        label={t('inventoryCount.result')}
        options={options}
        value={outcome}
        onChange={onOutcomeChange}
      />
      <Text variant="caption">
        {totals[outcome].entryCount > 0
          ? t(`inventoryCount.explanations.${outcome}`)
          : t(`inventoryCount.emptyOutcomes.${outcome}`)}
      </Text>
    </Section>
  );
}
