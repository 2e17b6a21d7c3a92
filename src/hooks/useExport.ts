import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { useSession } from '@/components/providers/SessionProvider';
import { createDataSet, generateExport } from '@/db/exports';
import { listVatGroups, VAT_TABLES, type VatGroup } from '@/db/queries/vatSummary';
import type { CsvDialect } from '@/documents/csv';
import { getExportFileName, getExportRange, type ExportRequest } from '@/domain/exportRequest';
import type { DateRange } from '@/domain/period';

import { useLocalQuery } from './useLocalQuery';
import { useShop } from './useShop';

export function useExportRowCount(request: ExportRequest): UseQueryResult<number> {
  const range = getExportRange(request);
  const dataSet = createDataSet(request.dataSetName, range);
  return useLocalQuery({
    key: ['exportRowCount', request.dataSetName, range],
    tables: dataSet.tables,
    query: dataSet.countRows,
  });
}

/** The groups with a VAT scheme; empty when no sale or refund of `range` had one. */
export function useVatGroups({ from, to }: DateRange): UseQueryResult<VatGroup[]> {
  return useLocalQuery({
    key: ['vatGroups', from, to],
    tables: VAT_TABLES,
    query: async (db) =>
      (await listVatGroups(db, { from, to })).filter(({ vatScheme }) => vatScheme !== 'none'),
  });
}

interface CsvExport {
  /** Writes the file, then opens the share sheet. */
  startExport: (request: ExportRequest & { dialect: CsvDialect }) => void;
  cancelExport: () => void;
  /** Null unless a file is being written. */
  writtenRowCount: number | null;
  isExporting: boolean;
  /** The file of the last export, when that failed. */
  failedFileName: string | null;
}

/** Unmounting cancels a running export. */
export function useCsvExport(): CsvExport {
  const { files, sharing } = usePlatform();
  const { db } = useSession().database;
  const { fractionDigits, timeZone } = useShop();
  const [writtenRowCount, setWrittenRowCount] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn({ dialect, ...request }: ExportRequest & { dialect: CsvDialect }) {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const dataSet = createDataSet(request.dataSetName, getExportRange(request));
      const options = { dialect, fractionDigits, timeZone, signal, onProgress: setWrittenRowCount };
      setWrittenRowCount(0);
      const uri = await files
        .writeTemporaryText(generateExport(db, dataSet, options))
        .finally(() => setWrittenRowCount(null));
      if (signal.aborted) return;
      await sharing.shareFile({ uri, fileName: getExportFileName(request), mimeType: 'text/csv' });
    },
  });

  return {
    startExport: mutation.mutate,
    cancelExport: () => abortController.current?.abort(),
    writtenRowCount,
    isExporting: mutation.isPending,
    failedFileName: mutation.isError ? getExportFileName(mutation.variables) : null,
  };
}
