import type { ReactElement } from 'react';

import { ConsignorRoute } from '@/components/consignors/ConsignorRoute';
import { IntakeScreen } from '@/components/consignors/IntakeScreen';

export default function IntakeRoute(): ReactElement {
  return (
    <ConsignorRoute>{({ consignor }) => <IntakeScreen consignor={consignor} />}</ConsignorRoute>
  );
}
