import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CountScanner } from '@/components/inventory-count/CountScanner';
import { QueryScreen } from '@/components/ui';
import { useCountProgress } from '@/hooks/useInventoryCounts';

export default function CountScanScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useCountProgress(id)}>
      {(progress) =>
        progress.count.completedAt === null ? (
          <CountScanner {...progress} />
        ) : (
          <Redirect href={`/inventory-count/${id}`} />
        )
      }
    </QueryScreen>
  );
}
