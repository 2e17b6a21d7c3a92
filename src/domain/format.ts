import { memoize } from './memoize';
import { convertToUtcMidnight, type PlainDate } from './period';

export interface FormatOptions {
  /** The device's BCP 47 tag. */
  locale: string;
  /** The tag for dates and times, whose words follow the app's language. Defaults to `locale`. */
  dateLocale?: string;
  currency: string;
  fractionDigits: number;
  /** The shop's IANA zone. */
  timeZone: string;
}

/** The examples are for `en-GB`. */
const DATE_STYLES = {
  /** 28/03/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** 28 Mar 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 28 March 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 28 Mar */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Sun 28 Mar */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sunday 28 March */
  weekdayDayMonthLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Mar */
  month: { month: 'short' },
  /** Sun */
  weekday: { weekday: 'short' },
  /** Sunday */
  weekdayLong: { weekday: 'long' },
  /** S */
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE = { hour: 'numeric', minute: '2-digit' } as const;

const DATE_TIME_STYLES = {
  ...DATE_STYLES,
  time: TIME_STYLE,
  dateTime: { ...DATE_STYLES.medium, ...TIME_STYLE },
};

export type DateStyle = keyof typeof DATE_STYLES;

/** A Date, or an ISO 8601 instant. */
export type Instant = Date | string;

export interface Formatter {
  /** `€1,234.50` */
  formatMoney: (amountCents: number) => string;
  /** `+€60.00`, `-€60.00`, `€0.00` */
  formatSignedMoney: (amountCents: number) => string;
  /** Rounded to major units, for axes and tiles: `€1,235`. */
  formatWholeMoney: (amountCents: number) => string;
  /** `€` */
  getCurrencySymbol: () => string;
  /** 12.5 gives `12.5%`. */
  formatPercentage: (percentage: number, maxFractionDigits?: number) => string;
  /** `1,234` */
  formatCount: (count: number) => string;
  /** Formats a plain date as it is, and an instant as its date in the shop's zone. */
  formatDate: (value: PlainDate | Instant, style?: DateStyle) => string;
  /** `14:05`, in the shop's zone. */
  formatTime: (instant: Instant) => string;
  /** `28 Mar 2027, 14:05`, in the shop's zone. */
  formatDateTime: (instant: Instant) => string;
}

const getCurrencyFormat = memoize(
  (locale: string, currency: string, fractionDigits: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
);

const getNumberFormat = memoize(
  (locale: string, style: 'decimal' | 'percent', maximumFractionDigits: number) =>
    new Intl.NumberFormat(locale, { style, maximumFractionDigits }),
);

const getDateTimeFormat = memoize(
  (locale: string, timeZone: string, style: keyof typeof DATE_TIME_STYLES) =>
    new Intl.DateTimeFormat(locale, { ...DATE_TIME_STYLES[style], timeZone }),
);

function isPlainDate(value: PlainDate | Instant): value is PlainDate {
  return typeof value === 'string' && !value.includes('T');
}

/** Writes a full hour, 0 to 23, as a time of day: `14:00` or `2:00 PM`. */
export function formatHour(hour: number, locale: string): string {
  return getDateTimeFormat(locale, 'UTC', 'time').format(new Date(Date.UTC(2000, 0, 1, hour)));
}

/** Intl writes -0 with a minus sign. */
function removeNegativeZero(value: number): number {
  return value === 0 ? 0 : value;
}

/** Binds the display formats to a locale and a shop. Cheap to call: Intl objects are cached. */
export function createFormatter(options: FormatOptions): Formatter {
  const { locale, dateLocale = locale, currency, fractionDigits, timeZone } = options;
  const minorUnitsPerMajor = 10 ** fractionDigits;

  const formatMajorUnits = (amount: number, digitCount: number): string =>
    getCurrencyFormat(locale, currency, digitCount).format(removeNegativeZero(amount));
  const formatMoney = (amountCents: number): string =>
    formatMajorUnits(amountCents / minorUnitsPerMajor, fractionDigits);

  return {
    formatMoney,
    formatSignedMoney: (amountCents) => (amountCents > 0 ? '+' : '') + formatMoney(amountCents),
    formatWholeMoney: (amountCents) =>
      formatMajorUnits(Math.round(amountCents / minorUnitsPerMajor), 0),
    getCurrencySymbol: () =>
      formatMajorUnits(0, 0)
        .replace(getNumberFormat(locale, 'decimal', 0).format(0), '')
        .trim(),
    formatPercentage: (percentage, maxFractionDigits = 2) =>
      getNumberFormat(locale, 'percent', maxFractionDigits).format(
        removeNegativeZero(Number(percentage.toFixed(maxFractionDigits))) / 100,
      ),
    formatCount: (count) => getNumberFormat(locale, 'decimal', 0).format(count),
    formatDate: (value, style = 'medium') =>
      isPlainDate(value)
        ? getDateTimeFormat(dateLocale, 'UTC', style).format(convertToUtcMidnight(value))
        : getDateTimeFormat(dateLocale, timeZone, style).format(new Date(value)),
    formatTime: (instant) =>
      getDateTimeFormat(dateLocale, timeZone, 'time').format(new Date(instant)),
    formatDateTime: (instant) =>
      getDateTimeFormat(dateLocale, timeZone, 'dateTime').format(new Date(instant)),
  };
}
