import type { UseQueryResult } from '@tanstack/react-query';

import { getDashboard, type Dashboard } from '@/db/queries/dashboard';
import { HISTORY_TABLES } from '@/db/queries/saleHistory';
import { items } from '@/db/schema';

import { useLocalQuery } from './useLocalQuery';
import { useShop } from './useShop';

export function useDashboard(now: Date): UseQueryResult<Dashboard> {
  const { timeZone } = useShop();
  return useLocalQuery({
    key: ['dashboard', now.toISOString(), timeZone],
    tables: [...HISTORY_TABLES, items],
    keepsPreviousData: true,
    query: (db) => getDashboard(db, now, timeZone),
  });
}
