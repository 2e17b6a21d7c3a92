import type { CsvColumn } from '@/documents/csv';
import type { DateRange } from '@/domain/period';

import { listVatGroups, VAT_TABLES, type VatGroup } from '../queries/vatSummary';
import { shops } from '../schema';
import type { DataSet } from './dataSet';

const GROUP_COLUMNS: (CsvColumn & { field: keyof VatGroup })[] = [
  { header: 'vat_scheme', type: 'text', field: 'vatScheme' },
  { header: 'vat_rate_pct', type: 'number', field: 'vatRatePct' },
  { header: 'sales', type: 'money', field: 'salesCents' },
  { header: 'refunds', type: 'money', field: 'refundsCents' },
  { header: 'sales_vat', type: 'money', field: 'salesVatCents' },
  { header: 'refunded_vat', type: 'money', field: 'refundedVatCents' },
  { header: 'vat', type: 'money', field: 'vatCents' },
  { header: 'lines_without_cost', type: 'number', field: 'missingCostCount' },
];

export function createVatSummaryDataSet(range: DateRange): DataSet {
  return {
    columns: [...GROUP_COLUMNS, { header: 'currency', type: 'text' }],
    tables: VAT_TABLES,
    countRows: async (db) => (await listVatGroups(db, range)).length,
    async *readChunks(db) {
      const shop = await db.select({ currency: shops.currency }).from(shops).get();
      const groups = await listVatGroups(db, range);
      yield groups.map((group) => [
        ...GROUP_COLUMNS.map(({ field }) => group[field]),
        shop?.currency ?? null,
      ]);
    },
  };
}
