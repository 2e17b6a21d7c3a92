import { getWeekday, listDates, type PlainDate } from '@/domain/period';

import {
  compareByCreation,
  type GeneratorContext,
  HISTORY_DAY_COUNT,
  MILLISECONDS_PER_HOUR,
  type Register,
} from './context';
import { getElement } from './SeededRandom';

const OPENING_HOUR = 10;
const CLOSING_HOUR = 19;
/** Sunday first. */
const WEEKDAY_WEIGHTS = [1.1, 0.55, 0.7, 0.75, 0.95, 1.35, 2];
/** January first. */
const MONTH_WEIGHTS = [1, 0.85, 1, 1.05, 1.05, 0.9, 0.8, 0.8, 1.05, 1.1, 1.15, 1.35];
const LINE_COUNTS = [1, 1, 1, 1, 1, 1, 2, 2, 2, 3];
const MIN_TODAY_SALE_COUNT = 7;
const MIN_TODAY_HOUR_COUNT = 2;
const DAYS_PER_WEEK = 7;
const STAFF_SALE_RATIO = 0.35;

export interface ScheduledSale {
  businessDate: PlainDate;
  createdAt: string;
  register: Register;
  lineCount: number;
}

function splitIntoBaskets({ random, size }: GeneratorContext): number[] {
  const lineCounts: number[] = [];
  for (let remainingCount = size.saleLineCount; remainingCount > 0;) {
    const lineCount = Math.min(remainingCount, random.pickElement(LINE_COUNTS));
    lineCounts.push(lineCount);
    remainingCount -= lineCount;
  }
  return lineCounts;
}

/** Returns one date per sale, weighted by weekday, season and the shop's growth. */
function distributeOverPastDates(
  context: GeneratorContext,
  saleCount: number,
  excludedDate: PlainDate,
): PlainDate[] {
  const range = { from: context.getDateBefore(HISTORY_DAY_COUNT), to: context.getDateBefore(1) };
  let totalWeight = 0;
  const days = listDates(range).map((date, index) => {
    const growth = 1 + index / HISTORY_DAY_COUNT;
    const noise = 0.75 + context.random.nextFloat() / 2;
    const monthWeight = getElement(MONTH_WEIGHTS, Number(date.slice(5, 7)) - 1);
    const weekdayWeight = getElement(WEEKDAY_WEIGHTS, getWeekday(date));
    if (date !== excludedDate) totalWeight += weekdayWeight * monthWeight * growth * noise;
    return { date, cumulativeWeight: totalWeight };
  });

  const dates: PlainDate[] = [];
  for (const { date, cumulativeWeight } of days) {
    const cumulativeCount = Math.round((cumulativeWeight / totalWeight) * saleCount);
    while (dates.length < cumulativeCount) dates.push(date);
  }
  return dates;
}

/** Today's hours end at `now`, and start early when the shop has not been open for long. */
function getTodayHours(context: GeneratorContext): [number, number] {
  const elapsedMs = context.now.getTime() - Date.parse(context.getInstant(context.today, 0));
  const lastHour = Math.min(CLOSING_HOUR, elapsedMs / MILLISECONDS_PER_HOUR);
  return [Math.max(0, Math.min(OPENING_HOUR, lastHour - MIN_TODAY_HOUR_COUNT)), lastHour];
}

/** Returns the sales in chronological order. Their line counts sum to `size.saleLineCount`. */
export function scheduleSales(context: GeneratorContext): ScheduledSale[] {
  const { random } = context;
  const lineCounts = splitIntoBaskets(context);
  const todayCount = Math.max(
    MIN_TODAY_SALE_COUNT,
    Math.round(lineCounts.length / HISTORY_DAY_COUNT),
  );
  // The dashboard compares today with this date up to the same time, so both get the same number
  // of sales in the same hours.
  const comparedDate = context.getDateBefore(DAYS_PER_WEEK);
  const pastDates = [
    ...distributeOverPastDates(context, lineCounts.length - 2 * todayCount, comparedDate),
    ...Array<PlainDate>(todayCount).fill(comparedDate),
  ];
  const todayHours = getTodayHours(context);

  return lineCounts
    .map((lineCount, index) => {
      const businessDate = pastDates[index] ?? context.today;
      const [firstHour, lastHour] = [context.today, comparedDate].includes(businessDate)
        ? todayHours
        : [OPENING_HOUR, CLOSING_HOUR];
      // The mean of two samples peaks in the middle of the day.
      const dayFraction = (random.nextFloat() + random.nextFloat()) / 2;
      return {
        businessDate,
        createdAt: context.getInstant(
          businessDate,
          firstHour + dayFraction * (lastHour - firstHour),
        ),
        register: random.nextBoolean(STAFF_SALE_RATIO)
          ? context.staffRegister
          : context.ownerRegister,
        lineCount,
      };
    })
    .sort(compareByCreation);
}
