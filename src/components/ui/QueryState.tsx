import type { ReactElement, ReactNode } from 'react';

import { DeletedState, ErrorState } from './EmptyState';
import { LoadingState } from './Skeleton';

interface QueryStateProps<TData> {
  /** A TanStack Query result. `null` data means that the record no longer exists. */
  query: { data: TData | null | undefined; isError: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Replaces the default `DeletedState`. */
  deleted?: ReactNode;
  children: (data: TData) => ReactNode;
}

export function QueryState<TData>({
  query,
  skeleton,
  deleted = <DeletedState />,
  children,
}: QueryStateProps<TData>): ReactElement {
  if (query.data === null) return <>{deleted}</>;
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return <LoadingState>{skeleton}</LoadingState>;
}
