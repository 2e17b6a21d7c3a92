import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Notice, Section, Text } from '@/components/ui';
import type { CountSummary, OutcomeTotal } from '@/db/queries/inventoryCounts';
import type { CountOutcome } from '@/db/schema';
import { COUNT_OUTCOMES, describeCorrections } from '@/documents/inventoryCountReport';
import { useFormatters } from '@/hooks/useFormatters';

const TILE_ROWS = [COUNT_OUTCOMES.slice(0, 2), COUNT_OUTCOMES.slice(2)];

interface OutcomeTileProps {
  outcome: CountOutcome;
  total: OutcomeTotal;
  isSelected: boolean;
  onPress: () => void;
}

function OutcomeTile({ outcome, total, isSelected, onPress }: OutcomeTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const tone = isSelected ? 'primary-foreground' : undefined;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-1 gap-1 p-3.5 active:opacity-60',
        isSelected ? 'bg-primary' : 'bg-surface',
      )}
    >
      <Text variant="label" tone={tone}>
        {t(`inventoryCount.outcomes.${outcome}`)}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="heading" tone={tone}>
          {formatCount(total.entryCount)}
        </Text>
        <Text variant="caption" tone={tone}>
          {formatMoney(total.valueCents)}
        </Text>
      </View>
    </Pressable>
  );
}

interface CountTotalsProps extends CountSummary {
  outcome: CountOutcome;
  onOutcomeChange: (outcome: CountOutcome) => void;
}

/** The number and value of each outcome. The selected tile's entries are listed below it. */
export function CountTotals({
  count,
  totals,
  outcome,
  onOutcomeChange,
}: CountTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Section className="pb-1">
      {count.completedAt ? (
        <Notice
          tone="success"
          title={t('inventoryCount.finishedAt', { date: formatDateTime(count.completedAt) })}
          message={describeCorrections(count)}
        />
      ) : null}
      <View role="radiogroup" aria-label={t('inventoryCount.result')} className="gap-2">
        {TILE_ROWS.map((row) => (
          <View key={row[0]} className="flex-row gap-2">
            {row.map((value) => (
              <OutcomeTile
                key={value}
                outcome={value}
                total={totals[value]}
                isSelected={value === outcome}
                onPress={() => onOutcomeChange(value)}
              />
            ))}
          </View>
        ))}
      </View>
      {totals[outcome].entryCount > 0 ? (
        <Text variant="caption">{t(`inventoryCount.explanations.${outcome}`)}</Text>
      ) : null}
    </Section>
  );
}
