import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, StackHeader } from '@/components/ui';
import { useHeldCarts } from '@/hooks/useHeldCarts';
import { useDeviceLocationId, useLocations } from '@/hooks/useLocations';

export function CheckoutHeader({ onOpenHeldCarts }: { onOpenHeldCarts: () => void }): ReactElement {
  const { t } = useTranslation();
  const locationId = useDeviceLocationId();
  const locations = useLocations().data ?? [];
  const location = locations.length > 1 && locations.find(({ id }) => id === locationId);
  const count = useHeldCarts().data?.length ?? 0;
  return (
    <StackHeader
      variant="close"
      backLabel={
        location ? t('checkout.header', { location: location.name }) : t('common.tabs.checkout')
      }
      actions={
        count > 0 ? (
          <Chip icon="pause" label={t('checkout.held.chip', { count })} onPress={onOpenHeldCarts} />
        ) : null
      }
    />
  );
}
