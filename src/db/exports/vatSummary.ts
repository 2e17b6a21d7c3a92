import type { DateRange } from '@/domain/period';

import { listVatGroups, VAT_TABLES } from '../queries/vatSummary';
import { createListDataSet, type DataSet } from './dataSet';

export function createVatSummaryDataSet(range: DateRange): DataSet {
  return createListDataSet({
    tables: VAT_TABLES,
    listRows: (db) => listVatGroups(db, range),
    columns: {
      vat_scheme: ['text', (group) => group.vatScheme],
      vat_rate_pct: ['number', (group) => group.vatRatePct],
      sales: ['money', (group) => group.salesCents],
      refunds: ['money', (group) => group.refundsCents],
      sales_vat: ['money', (group) => group.salesVatCents],
      refunded_vat: ['money', (group) => group.refundedVatCents],
      vat: ['money', (group) => group.vatCents],
      tax_base: ['money', (group) => group.taxBaseCents],
      lines_without_cost: ['number', (group) => group.missingCostCount],
    },
  });
}
