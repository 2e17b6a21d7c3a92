import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGuard } from '@/components/access/AccessGuard';
import { useConsignorDetail, type ConsignorDetail } from '@/hooks/useConsignors';

import { RecordScreen } from './RecordScreen';

interface ConsignorRouteProps {
  children: (detail: ConsignorDetail) => ReactElement;
}

/** Loads the consignor that the route's `id` names, for owners only. */
export function ConsignorRoute({ children }: ConsignorRouteProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGuard action="viewConsignors">
      <RecordScreen query={useConsignorDetail(id)}>{children}</RecordScreen>
    </AccessGuard>
  );
}
