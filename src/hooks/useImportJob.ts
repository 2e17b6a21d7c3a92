import type { UseQueryResult } from '@tanstack/react-query';

import { importJobs, type ImportJob } from '@/db/schema';

import { useLocalQuery } from './useLocalQuery';

/** Separate from `useImport`, so that a menu does not load the file parsers. */
export function useImportJob(): UseQueryResult<ImportJob | null> {
  return useLocalQuery({
    key: ['importJob'],
    tables: [importJobs],
    query: async (db) => (await db.select().from(importJobs).get()) ?? null,
  });
}
