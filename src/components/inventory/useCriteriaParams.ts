import { useLocalSearchParams, useRouter } from 'expo-router';

import { parseCriteriaParams, type CriteriaParams } from './criteriaParams';

/** The current route's filters and sort, and a function that changes some of them. */
export function useCriteriaParams(): [CriteriaParams, (changes: CriteriaParams) => void] {
  const router = useRouter();
  return [parseCriteriaParams(useLocalSearchParams()), (changes) => router.setParams(changes)];
}
