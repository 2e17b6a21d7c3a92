import type { ReactElement } from 'react';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { Screen, TabHeader } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';

export default function DashboardScreen(): ReactElement {
  const { clock } = usePlatform();
  const shop = useShop();
  const { formatDate } = useFormatters();
  return (
    <Screen
      isTab
      header={
        <TabHeader overline={formatDate(clock.now(), 'weekdayDayMonthLong')} title={shop.name} />
      }
    />
  );
}
