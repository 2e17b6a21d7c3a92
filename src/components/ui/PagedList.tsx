import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState } from './EmptyState';
import { QueryState } from './QueryState';
import { SkeletonRows } from './Skeleton';

// Clears the raised checkout button.
const CONTENT_STYLE = { paddingBottom: 40 };

/** The result of `useInfiniteQuery`, or of `useQuery` for a list with a single page. */
interface ListQuery {
  data: unknown;
  isError: boolean;
  refetch: () => unknown;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface PagedListProps<TRow> extends Omit<
  FlashListProps<TRow>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** The list scrolls to its top when this changes. */
  criteriaKey?: string;
  query: ListQuery;
  /** The rows of all loaded pages. */
  rows: readonly TRow[] | undefined;
  renderRow: (row: TRow, index: number) => ReactElement;
  keyExtractor: (row: TRow, index: number) => string;
  /** Scrolls with the rows. */
  header?: ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualized list with its loading, error and empty states. Needs a `fixed` screen. */
export function PagedList<TRow>({
  criteriaKey,
  query,
  rows,
  renderRow,
  header,
  empty,
  skeleton,
  ...listProps
}: PagedListProps<TRow>): ReactElement {
  const listRef = useRef<FlashListRef<TRow>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [criteriaKey]);

  if (!rows?.length) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        {header}
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      </ScrollView>
    );
  }

  const loadNextPage = (): void => void query.fetchNextPage?.();
  const nextPageState = query.isFetchNextPageError ? (
    <ErrorState onRetry={loadNextPage} />
  ) : (
    <SkeletonRows rowCount={1} />
  );
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={query.hasNextPage ? nextPageState : null}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a row inserted at the top is scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
      {...listProps}
    />
  );
}
