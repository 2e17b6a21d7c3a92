/** Days since Sunday, as in date-fns's `weekStartsOn`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DeviceInfo {
  name: string;
  /** BCP 47 language tag, such as `fr-BE`. */
  locale: string;
  /** IANA name, such as `Europe/Brussels`. */
  timeZone: string;
  decimalSeparator: '.' | ',';
  firstWeekday: Weekday;
}
