import type { ReactElement } from 'react';

import { ContractRoute } from '@/components/contracts/ContractRoute';
import { UnsoldItemsScreen } from '@/components/contracts/UnsoldItemsScreen';

export default function UnsoldItemsRoute(): ReactElement {
  return <ContractRoute>{(detail) => <UnsoldItemsScreen detail={detail} />}</ContractRoute>;
}
