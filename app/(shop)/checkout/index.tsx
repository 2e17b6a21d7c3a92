import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '@/components/ui';

export default function CheckoutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      layout="fixed"
      header={<StackHeader variant="close" backLabel={t('common.tabs.checkout')} />}
    />
  );
}
