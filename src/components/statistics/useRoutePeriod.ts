import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { addPlainDays, countDaysBetween, getMonthRange } from '@/domain/period';
import { EARLIEST_REPORT_DATE, PERIOD_KINDS, type ReportPeriod } from '@/domain/reportPeriod';
import { useToday } from '@/hooks/useToday';

const periodSchema = z.object({ kind: z.enum(PERIOD_KINDS), from: z.iso.date(), to: z.iso.date() });

/** A period has begun, and is no longer than the longest that the picker can make. */
function isSelectable({ from, to }: ReportPeriod, today: string): boolean {
  const latestEnd = addPlainDays(from, countDaysBetween(EARLIEST_REPORT_DATE, today));
  return EARLIEST_REPORT_DATE <= from && from <= today && from <= to && to <= latestEnd;
}

/** The period in the route's `kind`, `from` and `to` parameters, or else the current month. */
export function useRoutePeriod(): ReportPeriod {
  const today = useToday();
  const period = periodSchema.safeParse(useLocalSearchParams()).data;
  return period && isSelectable(period, today)
    ? period
    : { kind: 'month', ...getMonthRange(today) };
}
