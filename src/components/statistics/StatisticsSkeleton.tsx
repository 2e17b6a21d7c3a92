import type { ReactElement } from 'react';

import { Section, Skeleton } from '@/components/ui';

export function StatisticsSkeleton(): ReactElement {
  return (
    <Section>
      <Skeleton className="h-20 w-2/3" />
      <Skeleton className="h-48" />
      <Skeleton className="h-20" />
    </Section>
  );
}
