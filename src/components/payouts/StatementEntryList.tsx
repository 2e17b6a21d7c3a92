import type { ComponentProps, ReactElement } from 'react';

import { PagedList } from '@/components/ui';
import type { LinkedEntry } from '@/db/queries/ledger';

import { EntryRow, getEntryKey } from './EntryRow';
import { EntryTotals } from './EntryTotals';

interface StatementEntryListProps {
  query: ComponentProps<typeof PagedList>['query'];
  entries: LinkedEntry[];
  header: ReactElement;
}

/** The entries of a recorded or drafted payout, with their sum. */
export function StatementEntryList({
  query,
  entries,
  header,
}: StatementEntryListProps): ReactElement {
  return (
    <PagedList
      query={query}
      rows={entries}
      keyExtractor={getEntryKey}
      renderRow={(entry) => <EntryRow entry={entry} />}
      header={header}
      ListFooterComponent={<EntryTotals entries={entries} />}
      empty={null}
    />
  );
}
