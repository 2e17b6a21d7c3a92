import type { ReactElement } from 'react';

import { Section, Skeleton, SkeletonRows } from '@/components/ui';

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Section className="pb-6">
        <Skeleton className="h-24 w-2/3" />
        <Skeleton className="h-20" />
        <Skeleton className="h-20" />
      </Section>
      <SkeletonRows rowCount={3} />
    </>
  );
}
