import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { Button, Chip, DateField, OptionSheet, Sheet, useDisclosure } from '@/components/ui';
import {
  addPlainDays,
  addPlainMonths,
  getMonthRange,
  getWeekRange,
  getYearRange,
} from '@/domain/period';
import type { DateRange, PlainDate } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';

const PRESET_NAMES = [
  'today',
  'yesterday',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

interface PeriodChipProps {
  today: PlainDate;
  /** Null for any time. */
  value: DateRange | null;
  onChange: (period: DateRange | null) => void;
}

function getPresets(
  today: PlainDate,
  firstWeekday: number,
): Record<(typeof PRESET_NAMES)[number], DateRange> {
  const yesterday = addPlainDays(today, -1);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    thisWeek: getWeekRange(today, firstWeekday),
    thisMonth: getMonthRange(today),
    lastMonth: getMonthRange(addPlainMonths(today, -1)),
    thisYear: getYearRange(today),
  };
}

export function PeriodChip({ today, value, onChange }: PeriodChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const presets = getPresets(today, usePlatform().device.firstWeekday);
  const presetSheet = useDisclosure();
  const datesSheet = useDisclosure();
  const [dates, setDates] = useState(presets.today);
  const presetName = PRESET_NAMES.find(
    (name) => presets[name].from === value?.from && presets[name].to === value.to,
  );

  function getLabel(): string {
    if (!value) return t('sales.period.label');
    if (presetName) return t(`sales.period.${presetName}`);
    if (value.from === value.to) return formatDate(value.from);
    return t('sales.period.range', { from: formatDate(value.from), to: formatDate(value.to) });
  }

  function openDatesSheet(): void {
    setDates(value ?? { from: presets.thisMonth.from, to: today });
    datesSheet.open();
  }

  return (
    <>
      <Chip
        label={getLabel()}
        icon="calendar"
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={presetSheet.open}
      />
      <OptionSheet
        {...presetSheet.sheetProps}
        title={t('sales.period.label')}
        options={[...PRESET_NAMES, 'custom' as const].map((name) => ({
          value: name,
          label: t(`sales.period.${name}`),
        }))}
        value={value && (presetName ?? 'custom')}
        onChange={(name) => (name === 'custom' ? openDatesSheet() : onChange(presets[name]))}
        clearLabel={t('sales.period.all')}
        onClear={() => onChange(null)}
      />
      <Sheet
        {...datesSheet.sheetProps}
        title={t('sales.period.custom')}
        actions={
          <Button
            label={t('sales.period.apply')}
            onPress={() => {
              onChange(dates);
              datesSheet.close();
            }}
          />
        }
      >
        <DateField
          label={t('sales.period.from')}
          value={dates.from}
          onChange={(from) => setDates({ from, to: from > dates.to ? from : dates.to })}
        />
        <DateField
          label={t('sales.period.to')}
          value={dates.to}
          onChange={(to) => setDates({ from: to < dates.from ? to : dates.from, to })}
        />
      </Sheet>
    </>
  );
}
