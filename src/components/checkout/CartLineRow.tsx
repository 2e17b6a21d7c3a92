import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/photos/ItemThumbnail';
import { Badge, IconButton, IconTile, ListRow } from '@/components/ui';
import type { CartLine } from '@/db/queries/cart';
import { useFormatters } from '@/hooks/useFormatters';

interface CartLineRowProps {
  line: CartLine;
  onEditDiscount: () => void;
  onRemove: () => void;
}

export function CartLineRow({ line, onEditDiscount, onRemove }: CartLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercentage } = useFormatters();
  const { item, title, priceCents, discount, lineDiscountCents, unavailableReason } = line;
  const discountText =
    discount?.kind === 'percentage'
      ? formatPercentage(discount.percentage)
      : formatMoney(lineDiscountCents);
  const caption = discount
    ? t('checkout.cart.discountOff', { discount: discountText })
    : t('checkout.cart.tapForDiscount');
  const stateProps = unavailableReason
    ? {
        badge: (
          <Badge
            tone={unavailableReason === 'reserved' ? 'warning' : 'danger'}
            label={t(`checkout.outcomes.${unavailableReason}`)}
          />
        ),
      }
    : {
        caption,
        previousAmount: lineDiscountCents > 0 ? formatMoney(priceCents) : undefined,
        onPress: onEditDiscount,
      };
  return (
    <ListRow
      {...stateProps}
      leading={item ? <ItemThumbnail item={item} /> : <IconTile icon="package" size="medium" />}
      title={title}
      amount={formatMoney(priceCents - lineDiscountCents)}
      trailing={
        <IconButton
          variant="plain"
          icon="x"
          label={t('checkout.cart.removeLine', { title })}
          onPress={onRemove}
        />
      }
    />
  );
}
