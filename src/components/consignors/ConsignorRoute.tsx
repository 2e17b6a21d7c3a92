import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGuard } from '@/components/access/AccessGuard';
import { QueryScreen } from '@/components/ui';
import { useConsignorDetail, type ConsignorDetail } from '@/hooks/useConsignors';

interface ConsignorRouteProps {
  children: (detail: ConsignorDetail) => ReactElement;
}

/** Loads the consignor that the route's `id` names, for owners only. */
export function ConsignorRoute({ children }: ConsignorRouteProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGuard action="viewConsignors">
      <QueryScreen query={useConsignorDetail(id)}>{children}</QueryScreen>
    </AccessGuard>
  );
}
