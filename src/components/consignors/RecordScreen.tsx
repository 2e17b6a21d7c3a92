import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { QueryState, Screen, StackHeader } from '@/components/ui';

interface RecordScreenProps<Data> {
  query: UseQueryResult<Data | null>;
  deleted?: ReactNode;
  /** Renders the whole screen, once the record has loaded. */
  children: (data: Data) => ReactElement;
}

/** Shows the loading, error and deleted states of a screen whose header depends on its record. */
export function RecordScreen<Data>({
  query,
  deleted,
  children,
}: RecordScreenProps<Data>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader />}>
      <QueryState query={query} deleted={deleted}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
