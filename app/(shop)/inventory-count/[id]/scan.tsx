import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CountScanner } from '@/components/inventory-count/CountScanner';
import { QueryScreen } from '@/components/ui';
import { useCountSummary } from '@/hooks/useInventoryCounts';

export default function CountScanScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useCountSummary(id)}>
      {(summary) =>
        summary.count.completedAt === null ? (
          <CountScanner {...summary} />
        ) : (
          <Redirect href={`/inventory-count/${id}`} />
        )
      }
    </QueryScreen>
  );
}
