import type { ReactElement } from 'react';

import { Section, Skeleton, SkeletonRows } from '@/components/ui';

export function ItemDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-60" />
      <Section className="pb-2 pt-5">
        <Skeleton className="h-3 w-2/5" />
        <Skeleton className="h-6 w-4/5" />
      </Section>
      <SkeletonRows rowCount={3} />
    </>
  );
}
