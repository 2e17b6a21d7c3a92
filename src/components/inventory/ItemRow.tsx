import type { ReactElement, ReactNode } from 'react';

import { ItemThumbnail } from '@/components/photos/ItemThumbnail';
import { ListRow, memoByValue } from '@/components/ui';
import type { Item } from '@/db/schema';
import { joinFacts } from '@/domain/joinFacts';
import { useFormatters } from '@/hooks/useFormatters';

import { ItemStatusBadge } from './ItemStatusBadge';

interface ItemRowProps {
  item: Item & { containerName?: string | null };
  /** Replaces the brand, size and container. */
  caption?: string;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  trailing?: ReactNode;
  /** With stable callbacks, the row renders again only when its item changes. */
  onPress?: (item: Item) => void;
  onLongPress?: (item: Item) => void;
}

export const ItemRow = memoByValue(function ItemRow({
  item,
  caption,
  onPress,
  onLongPress,
  ...rowProps
}: ItemRowProps): ReactElement {
  const { formatMoney } = useFormatters();
  const particulars = joinFacts(item.brand, item.size, item.containerName);
  return (
    <ListRow
      {...rowProps}
      leading={<ItemThumbnail item={item} />}
      title={item.title}
      caption={caption ?? (particulars || item.sku)}
      amount={item.priceCents === null ? undefined : formatMoney(item.priceCents)}
      badge={<ItemStatusBadge item={item} />}
      onPress={onPress && (() => onPress(item))}
      onLongPress={onLongPress && (() => onLongPress(item))}
    />
  );
});
