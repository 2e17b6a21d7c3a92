import { EARLIEST_DATE, LATEST_DATE, type DateRange } from './period';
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
