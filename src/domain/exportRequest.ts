import { addPlainDays, EARLIEST_DATE, getBusinessDateStart, LATEST_DATE, type DateRange } from './period';
import { formatPeriodSlug, type ReportPeriod } from './reportPeriod';

/** In display order. Each name is part of its file's name. */
export const DATA_SET_NAMES = [
  'sale-lines',
  'sales',
  'refunds',
  'items',
  'payouts',
  'consignor-balances',
  'day-closes',
  'vat-summary',
] as const;

export type DataSetName = (typeof DATA_SET_NAMES)[number];

export interface ExportRequest {
  dataSetName: DataSetName;
  /** Null exports the records of all time. */
  period: ReportPeriod | null;
}

export function getExportRange({ period }: ExportRequest): DateRange {
  return period ? { from: period.from, to: period.to } : { from: EARLIEST_DATE, to: LATEST_DATE };
}

export function getExportFileName({ dataSetName, period }: ExportRequest): string {
  return `relot-${dataSetName}-${period ? formatPeriodSlug(period) : 'all'}.csv`;
}

interface DeviceSyncTimes {
  signedInAt: string;
  lastSyncedAt: string | null;
}

/** Returns the devices that may still hold records of `range`, which must have ended. */
export function listStaleDevices<Device extends DeviceSyncTimes>(
  devices: readonly Device[],
  range: DateRange,
  timeZone: string,
): Device[] {
  const rangeEnd = getBusinessDateStart(addPlainDays(range.to, 1), timeZone).toISOString();
  return devices.filter((device) => (device.lastSyncedAt ?? device.signedInAt) < rangeEnd);
}
