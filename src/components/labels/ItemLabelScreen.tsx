import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedState, QueryState, Screen, StackHeader } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useItemEntries } from '@/hooks/useItemSearch';

import { LabelScreen } from './LabelScreen';

export function ItemLabelScreen({
  title,
  itemIds,
}: {
  title: string;
  itemIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const query = useItemEntries(itemIds);

  if (!query.data?.length) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <QueryState query={query}>
          {() => (
            <DeletedState title={t('labels.empty.title')} message={t('labels.empty.message')} />
          )}
        </QueryState>
      </Screen>
    );
  }
  const labels = query.data.map((item) => ({
    code: item.sku,
    title: item.title,
    price: item.priceCents === null ? null : formatMoney(item.priceCents),
  }));
  return <LabelScreen title={title} labels={labels} />;
}
