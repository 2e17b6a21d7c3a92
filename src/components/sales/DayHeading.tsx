import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui';
import type { RevenueTotals } from '@/db/queries/revenue';
import { addPlainDays, getYearRange, type PlainDate } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';

interface DayHeadingProps {
  date: PlainDate;
  today: PlainDate;
  totals?: RevenueTotals;
}

export function DayHeading({ date, today, totals }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();

  function getDayName(): string {
    if (date === today) return t('sales.period.today');
    if (date === addPlainDays(today, -1)) return t('sales.period.yesterday');
    return formatDate(date, date >= getYearRange(today).from ? 'weekdayDayMonth' : 'medium');
  }

  if (!totals) return <SectionHeader title={getDayName()} />;
  return (
    <SectionHeader
      title={t('sales.history.dayHeading', { day: getDayName(), count: totals.saleCount })}
      value={formatMoney(totals.revenueCents)}
    />
  );
}
