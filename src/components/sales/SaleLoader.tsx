import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedState, QueryScreen, Screen, StackHeader } from '@/components/ui';
import type { SaleDetail } from '@/db/queries/saleDetail';
import { useSaleDetail } from '@/hooks/useSaleDetail';

/** Loads the sale of the route's `id`. `children` returns the whole screen, or null for not found. */
export function SaleLoader({
  children,
}: {
  children: (detail: SaleDetail) => ReactElement | null;
}): ReactElement {
  const { t } = useTranslation();
  const query = useSaleDetail(useLocalSearchParams<{ id: string }>().id);
  const notFound = (
    <DeletedState
      title={t('sales.detail.notFoundTitle')}
      message={t('sales.detail.notFoundMessage')}
    />
  );
  return (
    <QueryScreen query={query} deleted={notFound}>
      {(detail) => children(detail) ?? <Screen header={<StackHeader />}>{notFound}</Screen>}
    </QueryScreen>
  );
}
