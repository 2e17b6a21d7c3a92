import { useLocalSearchParams } from 'expo-router';

import type { StatisticsScope } from '@/hooks/useStatistics';

import { useRoutePeriod } from './useRoutePeriod';

export function buildScopeParams({ period, locationId }: StatisticsScope): Record<string, string> {
  return { ...period, ...(locationId && { locationId }) };
}

/** Reads what `buildScopeParams` wrote. */
export function useRouteScope(): StatisticsScope {
  const { locationId = null } = useLocalSearchParams<{ locationId?: string }>();
  return { period: useRoutePeriod(), locationId };
}
