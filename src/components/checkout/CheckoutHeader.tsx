import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, StackHeader, useIsNarrowWindow } from '@/components/ui';
import { useHeldCarts } from '@/hooks/useHeldCarts';
import { useDeviceLocationId, useLocations } from '@/hooks/useLocations';

export function CheckoutHeader({ onOpenHeldCarts }: { onOpenHeldCarts: () => void }): ReactElement {
  const { t } = useTranslation();
  const locationId = useDeviceLocationId();
  const locations = useLocations().data ?? [];
  const location = locations.length > 1 && locations.find(({ id }) => id === locationId);
  const count = useHeldCarts().data?.length ?? 0;
  const isNarrow = useIsNarrowWindow();
  const chipLabel = t('checkout.held.chip', { count });
  const shortTitle = location && isNarrow && count > 0 ? location.name : undefined;
  const title = location
    ? t('checkout.header', { location: location.name })
    : t('common.tabs.checkout');
  return (
    <StackHeader
      variant="close"
      backLabel={shortTitle ?? title}
      actions={
        count > 0 ? (
          <Chip
            icon="pause"
            label={isNarrow ? String(count) : chipLabel}
            accessibilityLabel={chipLabel}
            onPress={onOpenHeldCarts}
          />
        ) : null
      }
    />
  );
}
