import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PagedList, SkeletonRows } from '@/components/ui';
import type { ItemEntry } from '@/db/queries/itemEntries';
import { useItemSearch } from '@/hooks/useItemSearch';

import { CodeSearchField } from './CodeSearchField';
import { countFilters, NO_FILTERS } from './criteriaParams';
import { ItemFilters } from './ItemFilters';
import { ListToolbar } from './ListToolbar';
import { useCriteriaParams } from './useCriteriaParams';

interface ItemBrowserProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmitCode: (code: string) => Promise<boolean>;
  isActiveOnly?: boolean;
  toolbarAction: ReactNode;
  renderRow: (item: ItemEntry) => ReactElement;
}

/** Search field, filters and paged results. The filters and the sort are route parameters. */
export function ItemBrowser({
  text,
  onChangeText,
  onSubmitCode,
  isActiveOnly,
  toolbarAction,
  renderRow,
}: ItemBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useCriteriaParams();
  const criteria = { ...params, text, isActiveOnly };
  const search = useItemSearch(criteria);
  const isFiltered = countFilters(params) > 0;

  const showAllItems = (): void => {
    onChangeText('');
    setParams({ ...NO_FILTERS, sort: undefined });
  };

  return (
    <>
      <CodeSearchField
        value={text}
        onChangeText={onChangeText}
        onSubmitCode={onSubmitCode}
        placeholder={t('inventory.searchPlaceholder')}
      />
      <ItemFilters isActiveOnly={isActiveOnly} />
      <PagedList
        criteriaKey={JSON.stringify(criteria)}
        query={search}
        rows={search.data}
        keyExtractor={({ id }) => id}
        renderRow={renderRow}
        skeleton={<SkeletonRows hasPhoto />}
        header={search.data?.length ? <ListToolbar action={toolbarAction} /> : undefined}
        empty={
          <EmptyState
            icon="search"
            title={t('inventory.noResults.title')}
            message={t(
              `inventory.noResults.${text && !isFiltered ? 'message' : 'filteredMessage'}`,
            )}
            actions={
              <Button
                variant="secondary"
                label={t('inventory.noResults.showAll')}
                onPress={showAllItems}
              />
            }
          />
        }
      />
    </>
  );
}
