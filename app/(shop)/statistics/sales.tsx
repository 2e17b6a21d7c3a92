import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaleRow } from '@/components/sales/SaleRow';
import {
  DrillDownHeader,
  DrillDownScreen,
  NoSalesState,
} from '@/components/statistics/DrillDownScreen';
import { useRouteScope } from '@/components/statistics/scopeParams';
import { PagedList } from '@/components/ui';
import { PAYMENT_METHODS } from '@/domain/refund';
import { useSalesHistory } from '@/hooks/useSales';
import { useStatistics } from '@/hooks/useStatistics';

function PeriodSales(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ method?: string }>();
  const method = PAYMENT_METHODS.find((name) => name === params.method);
  const scope = useRouteScope();
  const statistics = useStatistics(scope).data;
  const query = useSalesHistory({ ...scope, method });
  const totals = method
    ? statistics?.methods.find((entry) => entry.method === method)
    : statistics?.totals;
  const title = t(method ? `checkout.methods.${method}` : 'statistics.revenue');
  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={(entry) => entry.id}
      header={<DrillDownHeader title={title} amountCents={totals?.revenueCents} />}
      empty={<NoSalesState />}
      renderRow={(entry) => <SaleRow isDateShown entry={entry} partMethod={method} />}
    />
  );
}

export default function PeriodSalesScreen(): ReactElement {
  return (
    <DrillDownScreen>
      <PeriodSales />
    </DrillDownScreen>
  );
}
