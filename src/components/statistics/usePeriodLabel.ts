import { useTranslation } from 'react-i18next';

import type { ReportPeriod } from '@/domain/reportPeriod';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

export function usePeriodLabel({ kind, from, to }: ReportPeriod): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isInYearOf = (date: string): boolean => from.slice(0, 4) === date.slice(0, 4);

  if (kind === 'year') return from.slice(0, 4);
  if (kind === 'month') return formatDate(from, 'monthYear');
  if (from === to) return formatDate(from, isInYearOf(today) ? 'weekdayDayMonthLong' : 'long');
  return t('statistics.period.range', {
    from: formatDate(from, isInYearOf(to) ? 'dayMonth' : 'medium'),
    to: formatDate(to),
  });
}
