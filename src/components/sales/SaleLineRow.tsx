import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/photos/ItemThumbnail';
import { Badge, IconTile, ListRow } from '@/components/ui';
import type { Item, SaleLine } from '@/db/schema';
import { getNetCents } from '@/domain/refund';
import { useAccess } from '@/hooks/useAccess';
import { canAssignItem } from '@/hooks/useConflicts';
import { useFormatters } from '@/hooks/useFormatters';

import { joinFacts } from '@/domain/joinFacts';

interface SaleLineRowProps {
  line: SaleLine;
  /** Missing for a custom line, and for an item that is deleted or unknown. */
  item?: Item;
}

export function SaleLineRow({ line, item }: SaleLineRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const isLinkable =
    useAccess().isAllowedForRole('resolveConflict') && line.itemId === null && canAssignItem(line);

  function getCaption(): string {
    if (line.conflictStatus === 'kept') return t('sales.detail.keptLine');
    if (line.itemId === null)
      return t(`sales.detail.${isLinkable ? 'customLineHint' : 'customLine'}`);
    if (line.conflictStatus === 'reassigned') {
      return t('sales.detail.reassignedLine', { item: item?.title ?? line.skuSnapshot ?? '' });
    }
    return joinFacts(line.brandSnapshot, line.skuSnapshot);
  }

  function getBadge(): ReactElement | null {
    if (line.refunded) return <Badge label={t('sales.badges.refunded')} />;
    if (line.conflictStatus !== 'open') return null;
    return <Badge tone="danger" label={t('sales.badges.conflict')} />;
  }

  const href: Href | undefined = isLinkable
    ? { pathname: '/sales/[id]/link-item', params: { id: line.saleId, lineId: line.id } }
    : item && `/items/${item.id}`;
  return (
    <ListRow
      leading={item ? <ItemThumbnail item={item} /> : <IconTile icon="tag" size="medium" />}
      title={line.titleSnapshot}
      caption={getCaption()}
      amount={formatMoney(getNetCents(line))}
      previousAmount={line.discountCents > 0 ? formatMoney(line.priceCents) : undefined}
      badge={getBadge()}
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}
