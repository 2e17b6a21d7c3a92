import {
  useIsMutating,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { useSession } from '@/components/providers/SessionProvider';
import { getImportShop, previewImport, type ImportPreview } from '@/db/imports/previewImport';
import { runImport } from '@/db/imports/runImport';
import { importJobs, locations, shops, type ImportJob } from '@/db/schema';
import { t } from '@/i18n';
import { generateLeftOutCsv } from '@/import/describeProblem';
import type { ImportShop } from '@/import/questions';
import { assertFileSize, readSheets, type Sheet } from '@/import/readSheets';
import { Table } from '@/import/Table';
import type { PickedDocument } from '@/platform/documentPicker';

import { useLocalQuery } from './useLocalQuery';
import { useShop } from './useShop';

export interface ImportFile extends PickedDocument {
  sheets: Sheet[];
}

interface NewImport {
  file: ImportFile;
  table: Table;
  preview: ImportPreview;
}

/** Android's file providers report a CSV file under any of these. */
const MIME_TYPES = [
  'text/*',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
const RUN_KEY = ['runImport'];
/** A failed run stays cached until its job is deleted, since the screen that started it is gone. */
const RUN_OPTIONS = { mutationKey: RUN_KEY, gcTime: Infinity };

/** A copy of the job's file, since the system may delete the picked one. */
function useJobFilePath(): string {
  return `${useSession().fileDirectory}/import-source`;
}

function useLoadJobTable(): (job: ImportJob) => Promise<Table> {
  const { files } = usePlatform();
  const path = useJobFilePath();
  return async ({ settings }) => {
    const uri = await files.getUri(path);
    if (uri === null) throw new Error(`import file at path ${path} does not exist`);
    const sheets = await readSheets(await files.readBytes(uri));
    return new Table(sheets[settings.sheetIndex]!, settings);
  };
}

/** `data` is null when the picker was cancelled. */
export function usePickImportFile(): UseMutationResult<ImportFile | null, Error, void> {
  const { documentPicker, files } = usePlatform();
  return useMutation({
    async mutationFn() {
      const document = await documentPicker.pickDocument(MIME_TYPES);
      if (!document) return null;
      assertFileSize(document.sizeBytes);
      return { ...document, sheets: await readSheets(await files.readBytes(document.uri)) };
    },
  });
}

export function useImportShop(): UseQueryResult<ImportShop> {
  return useLocalQuery({ key: ['importShop'], tables: [shops, locations], query: getImportShop });
}

/** Not refreshed by commits: a large file takes seconds, and the import checks each row again. */
export function useImportPreview(file: ImportFile, table: Table): UseQueryResult<ImportPreview> {
  const { db } = useSession().database;
  return useQuery({
    queryKey: ['importPreview', file.uri, table.settings],
    queryFn: () => previewImport(db, table),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** A run outlives the screen that started it, so its state is read from the mutation cache. */
export function useImportRunState(): { isRunning: boolean; hasFailed: boolean } {
  const statuses = useMutationState({
    filters: { mutationKey: RUN_KEY },
    select: ({ state }) => state.status,
  });
  return {
    isRunning: useIsMutating({ mutationKey: RUN_KEY }) > 0,
    hasFailed: statuses.at(-1) === 'error',
  };
}

export function useStartImport(): UseMutationResult<void, Error, NewImport> {
  const { files } = usePlatform();
  const session = useSession();
  const path = useJobFilePath();
  return useMutation({
    ...RUN_OPTIONS,
    async mutationFn({ file, table, preview: { recordCount, leftOutRowCount } }: NewImport) {
      await files.importFile(file.uri, path);
      await session.mutate(async (context) => {
        context.assertAllowed('importItems');
        const job = { fileName: file.name, settings: table.settings, recordCount, leftOutRowCount };
        await context.db.insert(importJobs).values(job);
      });
      await runImport(session, table);
    },
  });
}

export function useResumeImport(): UseMutationResult<void, Error, ImportJob> {
  const session = useSession();
  const loadTable = useLoadJobTable();
  return useMutation({
    ...RUN_OPTIONS,
    mutationFn: async (job: ImportJob) => runImport(session, await loadTable(job)),
  });
}

/** Deletes the job and its copy of the file. Imported records stay. */
export function useDeleteImportJob(): UseMutationResult<void, Error, void> {
  const { files } = usePlatform();
  const { database } = useSession();
  const mutationCache = useQueryClient().getMutationCache();
  const path = useJobFilePath();
  return useMutation({
    async mutationFn() {
      await files.deleteFile(path);
      await database.runTransaction((db) => db.delete(importJobs));
      for (const run of mutationCache.findAll({ mutationKey: RUN_KEY })) mutationCache.remove(run);
    },
  });
}

export function useShareLeftOutRows(): UseMutationResult<void, Error, Table | ImportJob> {
  const { files, sharing, device } = usePlatform();
  const { db } = useSession().database;
  const { fractionDigits, timeZone } = useShop();
  const loadTable = useLoadJobTable();
  return useMutation({
    async mutationFn(source: Table | ImportJob) {
      const table = source instanceof Table ? source : await loadTable(source);
      const { problems } = await previewImport(db, table);
      const dialect = device.decimalSeparator === ',' ? 'semicolon' : 'comma';
      const csv = generateLeftOutCsv(table, problems, { dialect, fractionDigits, timeZone });
      const uri = await files.writeTemporaryText(csv);
      await sharing.shareFile({
        uri,
        fileName: t('import.leftOutFile.name'),
        mimeType: 'text/csv',
      });
    },
  });
}
