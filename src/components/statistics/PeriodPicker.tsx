import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { DateField, IconButton, SegmentedControl, Text } from '@/components/ui';
import {
  changePeriodKind,
  EARLIEST_REPORT_DATE,
  PERIOD_KINDS,
  shiftPeriod,
  type ReportPeriod,
} from '@/domain/reportPeriod';
import { useToday } from '@/hooks/useToday';

import { usePeriodLabel } from './usePeriodLabel';

interface PeriodPickerProps {
  value: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

function PeriodStepper({ value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // French writes month and weekday names in lowercase.
  const label = usePeriodLabel(value);
  const previous = shiftPeriod(value, -1);
  const next = shiftPeriod(value, 1);
  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('statistics.period.previous')}
        isDisabled={previous.from < EARLIEST_REPORT_DATE}
        onPress={() => onChange(previous)}
      />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {label.charAt(0).toUpperCase() + label.slice(1)}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('statistics.period.next')}
        isDisabled={next.from > today}
        onPress={() => onChange(next)}
      />
    </View>
  );
}

/** Moving one end past the other takes the other along. */
function CustomRangeFields({ value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const bounds = { minimumDate: EARLIEST_REPORT_DATE, maximumDate: useToday() };
  return (
    <View className="flex-row flex-wrap gap-3 pb-3">
      <View className="min-w-40 flex-1">
        <DateField
          {...bounds}
          label={t('statistics.period.from')}
          value={value.from}
          onChange={(from) => onChange({ ...value, from, to: from > value.to ? from : value.to })}
        />
      </View>
      <View className="min-w-40 flex-1">
        <DateField
          {...bounds}
          label={t('statistics.period.to')}
          value={value.to}
          onChange={(to) => onChange({ ...value, to, from: to < value.from ? to : value.from })}
        />
      </View>
    </View>
  );
}

/** Has no gutter. */
export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday } = usePlatform().device;
  const today = useToday();
  return (
    <View className="gap-1">
      <SegmentedControl
        label={t('statistics.period.label')}
        options={PERIOD_KINDS.map((kind) => ({
          value: kind,
          label: t(`statistics.period.kinds.${kind}`),
        }))}
        value={value.kind}
        onChange={(kind) => onChange(changePeriodKind(value, kind, { today, firstWeekday }))}
      />
      <PeriodStepper value={value} onChange={onChange} />
      {value.kind === 'custom' ? <CustomRangeFields value={value} onChange={onChange} /> : null}
    </View>
  );
}
