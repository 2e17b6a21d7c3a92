import { memoize } from '@/domain/memoize';
import {
  addPlainDays,
  getBusinessDate,
  getBusinessDateStart,
  type PlainDate,
} from '@/domain/period';

import { SeededRandom } from './SeededRandom';

/** A device, with the member who uses it and the location where it stands. */
export interface Register {
  deviceId: string;
  registerCode: string;
  memberId: string;
  locationId: string;
}

interface ShopSize {
  /** Items that were never sold, including drafts and returned or removed ones. */
  unsoldItemCount: number;
  saleLineCount: number;
  consignorCount: number;
}

export interface GeneratorOptions {
  seed: number;
  /** The end of the history; no record is later. */
  now: Date;
  size: ShopSize;
  shopId: string;
  ownerRegister: Register;
  staffRegister: Register;
}

export interface GeneratorContext extends GeneratorOptions {
  random: SeededRandom;
  today: PlainDate;
  getDateBefore: (dayCount: number) => PlainDate;
  /** Returns the ISO instant `hourCount` hours, which may be fractional, into `date`. */
  getInstant: (date: PlainDate, hourCount: number) => string;
}

export const SHOP_SETTINGS = {
  name: 'Vintage Nord',
  currency: 'EUR',
  fractionDigits: 2,
  timeZone: 'Europe/Berlin',
  defaultCommissionPct: 40,
  skuPrefix: 'VIN',
  address: 'Marktstraße 12\n20357 Hamburg',
  taxNumber: 'DE123456789',
  iban: 'DE89370400440532013000',
  bic: 'COBADEFFXXX',
  vatScheme: 'margin',
  vatRatePct: 19,
} as const;

export const SHOP_LOCATIONS = {
  main: { name: 'High Street', address: 'Marktstraße 12, 20357 Hamburg' },
  branch: { name: 'Harbour Market', address: 'Große Elbstraße 9, 22767 Hamburg' },
};

export const HISTORY_DAY_COUNT = 365;
export const MILLISECONDS_PER_HOUR = 3_600_000;

export function createContext(options: GeneratorOptions): GeneratorContext {
  const today = getBusinessDate(options.now, SHOP_SETTINGS.timeZone);
  const getDateStartMs = memoize((date: PlainDate) =>
    getBusinessDateStart(date, SHOP_SETTINGS.timeZone).getTime(),
  );
  return {
    ...options,
    random: new SeededRandom(options.seed),
    today,
    getDateBefore: memoize((dayCount: number) => addPlainDays(today, -dayCount)),
    getInstant: (date, hourCount) =>
      new Date(getDateStartMs(date) + hourCount * MILLISECONDS_PER_HOUR).toISOString(),
  };
}

/** Returns a function that counts from 1, separately for each register code. */
export function createRegisterCounter(): (registerCode: string) => number {
  const counts = new Map<string, number>();
  return (registerCode) => {
    const count = (counts.get(registerCode) ?? 0) + 1;
    counts.set(registerCode, count);
    return count;
  };
}

export function compareByCreation(
  first: { createdAt: string },
  second: { createdAt: string },
): number {
  return Number(first.createdAt > second.createdAt) - Number(first.createdAt < second.createdAt);
}

export function groupByKey<Row, Key>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row)) ?? [];
    group.push(row);
    groups.set(getKey(row), group);
  }
  return groups;
}
