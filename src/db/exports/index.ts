import { generateCsv, type CsvOptions, type CsvRow } from '@/documents/csv';
import type { DataSetName } from '@/domain/exportRequest';
import type { DateRange } from '@/domain/period';

import type { Db } from '../localDatabase';
import { createBalanceDataSet, createPayoutDataSet } from './consignment';
import type { DataSet } from './dataSet';
import { createItemDataSet } from './items';
import { createRegisterClosingDataSet } from './registerClosings';
import { createRefundDataSet, createSaleDataSet, createSaleLineDataSet } from './sales';
import { createVatSummaryDataSet } from './vatSummary';

const DATA_SET_FACTORIES: Record<DataSetName, (range: DateRange) => DataSet> = {
  'sale-lines': createSaleLineDataSet,
  sales: createSaleDataSet,
  refunds: createRefundDataSet,
  items: createItemDataSet,
  payouts: createPayoutDataSet,
  'consignor-balances': createBalanceDataSet,
  'day-closes': createRegisterClosingDataSet,
  'vat-summary': createVatSummaryDataSet,
};

export function createDataSet(name: DataSetName, range: DateRange): DataSet {
  return DATA_SET_FACTORIES[name](range);
}

interface ExportOptions extends CsvOptions {
  onProgress?: (writtenRowCount: number) => void;
  /** Aborting ends the file early; the caller must then discard it. */
  signal?: AbortSignal;
}

/** Yields the CSV text of `dataSet`, holding one chunk of rows in memory at a time. */
export function generateExport(
  db: Db,
  dataSet: DataSet,
  { onProgress, signal, ...csvOptions }: ExportOptions,
): AsyncIterable<string> {
  async function* readChunks(): AsyncGenerator<CsvRow[]> {
    let writtenRowCount = 0;
    for await (const rows of dataSet.readChunks(db)) {
      if (signal?.aborted) return;
      yield rows;
      writtenRowCount += rows.length;
      onProgress?.(writtenRowCount);
    }
  }
  return generateCsv(dataSet.columns, readChunks(), csvOptions);
}
