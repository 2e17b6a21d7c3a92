import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { QueryState } from './QueryState';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface QueryScreenProps<TData> {
  query: ComponentProps<typeof QueryState<TData>>['query'];
  /** Shown until there is data. */
  header?: ReactElement;
  /** Replaces the default `DeletedState`. */
  deleted?: ReactNode;
  /** Renders the whole screen. */
  children: (data: TData) => ReactElement;
}

/** `QueryState` for a screen whose header or actions also depend on the data. */
export function QueryScreen<TData>({
  query,
  header = <StackHeader />,
  deleted,
  children,
}: QueryScreenProps<TData>): ReactElement {
  if (query.data !== null && query.data !== undefined) return children(query.data);
  return (
    <Screen header={header}>
      <QueryState query={query} deleted={deleted}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
