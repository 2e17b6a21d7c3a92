import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemStatusBadge } from '@/components/inventory/ItemStatusBadge';
import { useItemStatus } from '@/components/inventory/useItemStatus';
import { useSession } from '@/components/providers/SessionProvider';
import { Notice, Text } from '@/components/ui';
import type { ItemDetail } from '@/db/queries/itemDetail';
import { countDaysBetween } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { useIsInCart } from './useIsInCart';

/** A longer title is set smaller, so that the price stays in view. */
const MAX_HEADING_LENGTH = 60;

function ReservationNotice({ detail }: { detail: ItemDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { deviceId } = useSession();
  const { item, reservingRegisterCode } = detail;
  const status = useItemStatus(item);
  const isInCart = useIsInCart(item.id) && item.status === 'in_stock';

  const leaseEnd =
    status === 'reserved' && item.reservedByDeviceId !== deviceId ? item.reservedUntil : null;
  if (leaseEnd === null && !isInCart) return null;
  const title =
    leaseEnd === null
      ? t('inventory.detail.inCart')
      : t('inventory.detail.reservedElsewhere', {
          time: formatTime(leaseEnd),
          register: reservingRegisterCode ?? '',
        });
  return (
    <View className="mt-2">
      <Notice tone="warning" icon="shopping-bag" title={title} />
    </View>
  );
}

export function ItemSummary({ detail }: { detail: ItemDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { item } = detail;
  const dayCount = Math.max(0, countDaysBetween(item.intakeDate, useToday()));
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {item.status === 'in_stock'
            ? t('inventory.detail.skuAndAge', { sku: item.sku, count: dayCount })
            : item.sku}
        </Text>
        <ItemStatusBadge item={item} />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4 gap-y-1">
        <Text
          role="heading"
          variant={item.title.length > MAX_HEADING_LENGTH ? 'amount' : 'heading'}
          className="max-w-full"
        >
          {item.title}
        </Text>
        {item.priceCents === null ? (
          <Text tone="muted">{t('inventory.detail.noPrice')}</Text>
        ) : (
          <Text variant="heading">{formatMoney(item.priceCents)}</Text>
        )}
      </View>
      <ReservationNotice detail={detail} />
    </View>
  );
}
