import {
  addPlainDays,
  addPlainMonths,
  countDaysBetween,
  getBusinessDate,
  getMonthRange,
  getSameTimeOnDate,
  getWeekRange,
  getYearRange,
  type DateRange,
  type PlainDate,
} from './period';

export const PERIOD_KINDS = ['day', 'week', 'month', 'year', 'custom'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface ReportPeriod extends DateRange {
  kind: PeriodKind;
}

/** Bounds a period, and with it the length of a daily series. */
export const EARLIEST_REPORT_DATE: PlainDate = '2000-01-01';

/** Returns the period of `kind` that contains `date`. `firstWeekday` is 0 for Sunday. */
export function createPeriod(
  kind: Exclude<PeriodKind, 'custom'>,
  date: PlainDate,
  firstWeekday: number,
): ReportPeriod {
  switch (kind) {
    case 'day':
      return { kind, from: date, to: date };
    case 'week':
      return { kind, ...getWeekRange(date, firstWeekday) };
    case 'month':
      return { kind, ...getMonthRange(date) };
    case 'year':
      return { kind, ...getYearRange(date) };
  }
}

/** Returns the period of `kind` around the last elapsed date of `period`. */
export function changePeriodKind(
  period: ReportPeriod,
  kind: PeriodKind,
  { today, firstWeekday }: { today: PlainDate; firstWeekday: number },
): ReportPeriod {
  const lastDate = period.to < today ? period.to : today;
  return kind === 'custom'
    ? { kind, from: period.from, to: lastDate }
    : createPeriod(kind, lastDate, firstWeekday);
}

/** Returns the adjacent period. A custom period moves by its own length. */
export function shiftPeriod({ kind, from, to }: ReportPeriod, direction: -1 | 1): ReportPeriod {
  if (kind === 'month') return { kind, ...getMonthRange(addPlainMonths(from, direction)) };
  if (kind === 'year') return { kind, ...getYearRange(addPlainMonths(from, 12 * direction)) };
  const dayCount = (countDaysBetween(from, to) + 1) * direction;
  return { kind, from: addPlainDays(from, dayCount), to: addPlainDays(to, dayCount) };
}

/**
 * Returns what `period` is compared with: the previous period or, while `period` is running, its
 * part up to the same day and time. `createdUntil` is an ISO instant.
 */
export function getComparisonRange(
  period: ReportPeriod,
  now: Date,
  timeZone: string,
): DateRange & { createdUntil?: string } {
  const { from, to } = shiftPeriod(period, -1);
  const today = getBusinessDate(now, timeZone);
  const sameDate =
    period.kind === 'year'
      ? addPlainMonths(today, -12)
      : addPlainDays(from, countDaysBetween(period.from, today));
  if (today > period.to || sameDate > to) return { from, to };
  const createdUntil = getSameTimeOnDate(now, sameDate, timeZone).toISOString();
  return { from, to: sameDate, createdUntil };
}

/** Splits `range` into the whole calendar months that it contains and the days around them. */
export function splitByMonth(range: DateRange): { months: DateRange | null; rest: DateRange[] } {
  const from = addPlainDays(getMonthRange(addPlainDays(range.from, -1)).to, 1);
  const to = addPlainDays(getMonthRange(addPlainDays(range.to, 1)).from, -1);
  if (from > to) return { months: null, rest: [{ from: range.from, to: range.to }] };
  const rest = [
    { from: range.from, to: addPlainDays(from, -1) },
    { from: addPlainDays(to, 1), to: range.to },
  ];
  return { months: { from, to }, rest: rest.filter((part) => part.from <= part.to) };
}

/** Names `period` in a file name: `2027`, `2027-03`, `2027-03-15` or `2027-03-15_2027-03-21`. */
export function formatPeriodSlug({ kind, from, to }: ReportPeriod): string {
  if (kind === 'year') return from.slice(0, 4);
  if (kind === 'month') return from.slice(0, 7);
  return from === to ? from : `${from}_${to}`;
}
