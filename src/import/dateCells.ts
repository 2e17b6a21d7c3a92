import { isExists } from 'date-fns';

import { addPlainDays, type PlainDate } from '@/domain/period';
import { normalizeSearchText } from '@/domain/text';

const TIME_PATTERN = /(?:t|,? +)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d{2})(\d{2}))$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{2})$/;
const MONTH_NAME_PATTERN = /^\D*(\d{1,2})\D+(\d{4}|\d{2})$/;
/** Excel's day count, which a cell shows when it has lost its date format. */
const SERIAL_PATTERN = /^([3-6]\d{4})([.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const MIN_YEAR = 1970;
const MAX_YEAR = 2100;

/** English, French and German, without accents. */
const MONTH_PATTERNS =
  'jan fe[bv] mar|mrz|maer a[pv]r ma[iy] jun|juin jul|juil aug|aou sep o[ck]t nov de[cz]'
    .split(' ')
    .map((prefixes) => new RegExp(`\\b(${prefixes})`));

function removeTime(text: string): string {
  return normalizeSearchText(text).replace(TIME_PATTERN, '');
}

function buildDate(yearText = '', monthText = '', dayText = ''): PlainDate | null {
  const century = Number(yearText) < MIN_YEAR % 100 ? '20' : '19';
  const year = Number(yearText.padStart(4, century));
  const isValid =
    year >= MIN_YEAR && year < MAX_YEAR && isExists(year, Number(monthText) - 1, Number(dayText));
  return isValid ? `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}` : null;
}

/** `dateOrder` is `dayFirst` or `monthFirst`. A date with points always has the day first. */
export function parseDateCell(text: string, dateOrder: string | undefined): PlainDate | null {
  const dateText = removeTime(text);
  const yearFirst = YEAR_FIRST_PATTERN.exec(dateText)?.filter(Boolean);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, first, separator, second, year] = YEAR_LAST_PATTERN.exec(dateText) ?? [];
  if (year) {
    const isMonthFirst = dateOrder === 'monthFirst' && separator !== '.';
    return isMonthFirst ? buildDate(year, first, second) : buildDate(year, second, first);
  }

  const serial = SERIAL_PATTERN.exec(dateText)?.[1];
  if (serial) return addPlainDays(SERIAL_EPOCH, Number(serial));

  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(dateText));
  const named = MONTH_NAME_PATTERN.exec(dateText);
  return named && buildDate(named[2], String(monthIndex + 1), named[1]);
}

/** Returns the order that `text` proves, or `ambiguous` when both give a different valid date. */
export function findDateOrder(text: string): 'dayFirst' | 'monthFirst' | 'ambiguous' | undefined {
  if (!YEAR_LAST_PATTERN.test(removeTime(text))) return undefined;
  const dayFirst = parseDateCell(text, 'dayFirst');
  const monthFirst = parseDateCell(text, 'monthFirst');
  if (dayFirst === monthFirst) return undefined;
  if (dayFirst && monthFirst) return 'ambiguous';
  return dayFirst ? 'dayFirst' : 'monthFirst';
}
