import type { ReactElement } from 'react';

import { AccessGuard } from '@/components/access/AccessGuard';
import { CheckoutView } from '@/components/checkout/CheckoutView';

export default function CheckoutScreen(): ReactElement {
  return (
    <AccessGuard action="createSale">
      <CheckoutView />
    </AccessGuard>
  );
}
