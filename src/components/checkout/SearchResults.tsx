import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ItemRow } from '@/components/inventory/ItemRow';
import { Button, EmptyState, PagedList } from '@/components/ui';
import { useCart } from '@/hooks/useCart';
import { useItemSearch } from '@/hooks/useItemSearch';

import type { CartEntry } from './useCartEntry';

interface SearchResultsProps {
  entry: CartEntry;
  onAddCustomLine: () => void;
}

/** The items in stock that match the search text; all of them while it is empty. */
export function SearchResults({ entry, onAddCustomLine }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const text = entry.searchText.trim();
  const query = useItemSearch({ text, status: 'in_stock' });
  const cartItemIds = new Set(useCart().data?.lines.map(({ itemId }) => itemId));
  const addItem = ({ id }: { id: string }): void => {
    Keyboard.dismiss();
    void entry.addItem({ itemId: id });
  };
  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={({ id }) => id}
      renderRow={(item) => (
        <ItemRow
          item={item}
          caption={cartItemIds.has(item.id) ? t('checkout.search.inCart') : undefined}
          onPress={addItem}
        />
      )}
      empty={
        <EmptyState
          icon="search"
          title={t(text ? 'checkout.search.noResultsTitle' : 'checkout.search.noStockTitle')}
          message={t(text ? 'checkout.search.noResultsMessage' : 'checkout.search.noStockMessage')}
          actions={
            <Button
              variant="secondary"
              label={t('checkout.customLine.title')}
              onPress={onAddCustomLine}
            />
          }
        />
      }
    />
  );
}
