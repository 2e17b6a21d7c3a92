import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGuard } from '@/components/access/AccessGuard';
import type { ContractDetail } from '@/db/queries/contractDetail';
import { useContractDetail } from '@/hooks/useContracts';

import { RecordScreen } from '@/components/consignors/RecordScreen';

interface ContractRouteProps {
  children: (detail: ContractDetail) => ReactElement;
}

/** Loads the contract that the route's `id` names, for owners only. */
export function ContractRoute({ children }: ContractRouteProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGuard action="viewConsignors">
      <RecordScreen query={useContractDetail(id)}>{children}</RecordScreen>
    </AccessGuard>
  );
}
