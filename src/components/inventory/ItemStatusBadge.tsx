import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusTone } from '@/components/ui';
import type { ItemStatus, LeasedItem } from '@/domain/itemStatus';

import { useItemStatus } from './useItemStatus';

const STATUS_TONES: Record<ItemStatus, StatusTone> = {
  draft: 'warning',
  in_stock: 'success',
  reserved: 'warning',
  sold: 'neutral',
  returned_to_consignor: 'neutral',
  removed: 'danger',
};

export function ItemStatusBadge({ item }: { item: LeasedItem }): ReactElement {
  const { t } = useTranslation();
  const status = useItemStatus(item);
  return <Badge label={t(`inventory.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
