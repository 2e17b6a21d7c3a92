import type { ReactElement } from 'react';

import { ContractRoute } from '@/components/contracts/ContractRoute';
import { ContractScreen } from '@/components/contracts/ContractScreen';

export default function ContractDetailRoute(): ReactElement {
  return <ContractRoute>{(detail) => <ContractScreen detail={detail} />}</ContractRoute>;
}
