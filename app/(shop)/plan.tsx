import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { Notice, Screen, StackHeader } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';

export default function PlanRoute(): ReactElement {
  const { t } = useTranslation();
  const { plan } = useAccess();
  return (
    <AccessGuard action="managePlan">
      <Screen layout="form" header={<StackHeader title={t('plan.title')} />}>
        <Notice title={t(`plan.names.${plan}`)} />
      </Screen>
    </AccessGuard>
  );
}
