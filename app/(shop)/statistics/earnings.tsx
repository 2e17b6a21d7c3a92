import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DrillDownHeader, DrillDownScreen } from '@/components/statistics/DrillDownScreen';
import { LineEntryList } from '@/components/statistics/LineEntryList';
import { useRouteScope } from '@/components/statistics/scopeParams';
import { useStatistics } from '@/hooks/useStatistics';

function EarningsLines(): ReactElement {
  const { t } = useTranslation();
  const scope = useRouteScope();
  const keptCents = useStatistics(scope).data?.earnings.keptCents;
  return (
    <LineEntryList
      filter={{ ...scope.period, locationId: scope.locationId }}
      amountField="keptCents"
      header={<DrillDownHeader title={t('statistics.earnings.kept')} amountCents={keptCents} />}
    />
  );
}

export default function EarningsScreen(): ReactElement {
  return (
    <DrillDownScreen>
      <EarningsLines />
    </DrillDownScreen>
  );
}
