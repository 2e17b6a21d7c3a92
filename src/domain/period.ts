import { memoize } from './memoize';

/** A calendar date as `YYYY-MM-DD`. Plain dates compare and sort as strings. */
export type PlainDate = string;

/** A range of plain dates; both ends are inclusive. */
export interface DateRange {
  from: PlainDate;
  to: PlainDate;
}

export const MILLISECONDS_PER_DAY = 86_400_000;

/** The bounds of a range that is open at that end. */
export const EARLIEST_DATE: PlainDate = '0000-01-01';
export const LATEST_DATE: PlainDate = '9999-12-31';

const QUARTER_HOUR_MS = 900_000;

const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
      hour12: false,
    }),
);

/** Returns a Date whose UTC fields are the wall clock of `timeZone` at `instant`, to the second. */
function getWallClock(instant: Date, timeZone: string): Date {
  const parts = getWallClockFormat(timeZone).formatToParts(instant);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  return new Date(
    Date.UTC(
      getField('year'),
      getField('month') - 1,
      getField('day'),
      // Some engines write the first hour of a day as 24.
      getField('hour') % 24,
      getField('minute'),
      getField('second'),
    ),
  );
}

/** Returns midnight UTC of `date`. Arithmetic in UTC is independent of the device's zone. */
export function convertToUtcMidnight(date: PlainDate): Date {
  return new Date(`${date}T00:00:00.000Z`);
}

function getUtcDate(instant: Date): PlainDate {
  return instant.toISOString().slice(0, 10);
}

/** Returns the calendar date in `timeZone` at `instant`. */
export function getBusinessDate(instant: Date, timeZone: string): PlainDate {
  return getUtcDate(getWallClock(instant, timeZone));
}

/** Returns the hour, 0 to 23, in `timeZone` at `instant`. */
export function getBusinessHour(instant: Date, timeZone: string): number {
  return getWallClock(instant, timeZone).getUTCHours();
}

/**
 * Returns a function that writes an ISO instant as `HH:MM:SS` in `timeZone`. Offsets change only at
 * a full quarter hour, so consecutive instants share one slow Intl call.
 */
export function createWallTimeFormatter(timeZone: string): (instant: string) => string {
  let quarterStartMs = Number.NaN;
  let offsetMs = 0;
  return (instant) => {
    const instantMs = Date.parse(instant);
    const startMs = instantMs - (instantMs % QUARTER_HOUR_MS);
    if (startMs !== quarterStartMs) {
      quarterStartMs = startMs;
      offsetMs = getWallClock(new Date(startMs), timeZone).getTime() - startMs;
    }
    return new Date(instantMs + offsetMs).toISOString().slice(11, 19);
  };
}

/** Returns the first instant of `date` in `timeZone`, also where a DST change skips midnight. */
export function getBusinessDateStart(date: PlainDate, timeZone: string): Date {
  const midnightMs = convertToUtcMidnight(date).getTime();
  const applyOffsetAt = (instantMs: number): number =>
    midnightMs - (getWallClock(new Date(instantMs), timeZone).getTime() - instantMs);

  // The offsets a day before and a day after cover both sides of any transition.
  const candidatesMs = [
    applyOffsetAt(midnightMs - MILLISECONDS_PER_DAY),
    applyOffsetAt(midnightMs + MILLISECONDS_PER_DAY),
  ].filter((instantMs) => getBusinessDate(new Date(instantMs), timeZone) >= date);
  return new Date(Math.min(...candidatesMs));
}

/** Returns the instant on `date` at which the wall clock of `timeZone` reads as at `instant`. */
export function getSameTimeOnDate(instant: Date, date: PlainDate, timeZone: string): Date {
  const shiftMs = countDaysBetween(getBusinessDate(instant, timeZone), date) * MILLISECONDS_PER_DAY;
  const shiftedMs = instant.getTime() + shiftMs;
  const expectedWallClockMs = getWallClock(instant, timeZone).getTime() + shiftMs;
  const offsetChangeMs =
    expectedWallClockMs - getWallClock(new Date(shiftedMs), timeZone).getTime();
  return new Date(shiftedMs + offsetChangeMs);
}

/** Adds `dayCount`, which may be negative. */
export function addPlainDays(date: PlainDate, dayCount: number): PlainDate {
  const result = convertToUtcMidnight(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return getUtcDate(result);
}

/** Adds `monthCount`, which may be negative, and clamps the day to the resulting month's length. */
export function addPlainMonths(date: PlainDate, monthCount: number): PlainDate {
  const monthStart = convertToUtcMidnight(getMonthRange(date).from);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthCount);
  const month = getMonthRange(getUtcDate(monthStart));
  const sameDay = month.from.slice(0, 8) + date.slice(8);
  return sameDay < month.to ? sameDay : month.to;
}

/** Returns `to − from` in days: 0 for the same date, negative when `to` is earlier. */
export function countDaysBetween(from: PlainDate, to: PlainDate): number {
  const durationMs = convertToUtcMidnight(to).getTime() - convertToUtcMidnight(from).getTime();
  return durationMs / MILLISECONDS_PER_DAY;
}

/** Returns every date of `range` in ascending order. */
export function listDates({ from, to }: DateRange): PlainDate[] {
  const length = countDaysBetween(from, to) + 1;
  return Array.from({ length }, (_, index) => addPlainDays(from, index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: PlainDate): number {
  return convertToUtcMidnight(date).getUTCDay();
}

/** Returns the week that contains `date`. `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekRange(date: PlainDate, firstWeekday: number): DateRange {
  const from = addPlainDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { from, to: addPlainDays(from, 6) };
}

export function getMonthRange(date: PlainDate): DateRange {
  const monthEnd = convertToUtcMidnight(date);
  monthEnd.setUTCMonth(monthEnd.getUTCMonth() + 1, 0);
  return { from: `${date.slice(0, 7)}-01`, to: getUtcDate(monthEnd) };
}

export function getYearRange(date: PlainDate): DateRange {
  const year = date.slice(0, 4);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}
