import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGuard } from '@/components/access/AccessGuard';
import { QueryScreen } from '@/components/ui';
import type { ContractDetail } from '@/db/queries/contractDetail';
import { useContractDetail } from '@/hooks/useContracts';

interface ContractRouteProps {
  children: (detail: ContractDetail) => ReactElement;
}

/** Loads the contract that the route's `id` names, for owners only. */
export function ContractRoute({ children }: ContractRouteProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGuard action="viewConsignors">
      <QueryScreen query={useContractDetail(id)}>{children}</QueryScreen>
    </AccessGuard>
  );
}
