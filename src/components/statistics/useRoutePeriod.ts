import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { getMonthRange } from '@/domain/period';
import { EARLIEST_REPORT_DATE, PERIOD_KINDS, type ReportPeriod } from '@/domain/reportPeriod';
import { useToday } from '@/hooks/useToday';

const periodSchema = z.object({ kind: z.enum(PERIOD_KINDS), from: z.iso.date(), to: z.iso.date() });

/** The period in the route's `kind`, `from` and `to` parameters, or else the current month. */
export function useRoutePeriod(): ReportPeriod {
  const today = useToday();
  const period = periodSchema.safeParse(useLocalSearchParams()).data;
  const isValid =
    period && EARLIEST_REPORT_DATE <= period.from && period.from <= period.to && period.from <= today;
  return isValid ? period : { kind: 'month', ...getMonthRange(today) };
}
