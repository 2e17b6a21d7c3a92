import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CountResult } from '@/components/inventory-count/CountResult';
import { QueryScreen } from '@/components/ui';
import { useCountSummary } from '@/hooks/useInventoryCounts';

export default function CountResultScreen(): ReactElement {
  const query = useCountSummary(useLocalSearchParams<{ id: string }>().id);
  return <QueryScreen query={query}>{(summary) => <CountResult {...summary} />}</QueryScreen>;
}
