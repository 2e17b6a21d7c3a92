import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyValueRow, TextLink } from '@/components/ui';
import type { Cart } from '@/db/queries/cart';
import { useFormatters } from '@/hooks/useFormatters';

interface CartSummaryProps {
  cart: Cart;
  onEditDiscount: () => void;
}

export function CartSummary({ cart, onEditDiscount }: CartSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercentage } = useFormatters();
  const { discount, discountCents, cartDiscountCents, totalCents } = cart;
  const itemDiscountCents = discountCents - cartDiscountCents;
  const discountLabel =
    discount?.kind === 'percentage'
      ? t('checkout.cart.cartDiscountPercentage', {
          percentage: formatPercentage(discount.percentage),
        })
      : t('checkout.cart.cartDiscount');
  return (
    <View className="px-gutter">
      <KeyValueRow
        label={t('checkout.cart.subtotal')}
        value={formatMoney(totalCents + discountCents)}
      />
      {itemDiscountCents > 0 ? (
        <KeyValueRow
          label={t('checkout.cart.itemDiscounts')}
          value={formatMoney(-itemDiscountCents)}
        />
      ) : null}
      {discount ? (
        <KeyValueRow
          label={discountLabel}
          value={formatMoney(-cartDiscountCents)}
          onPress={onEditDiscount}
        />
      ) : (
        <TextLink
          variant="strong"
          icon="percent"
          label={t('checkout.cart.addCartDiscount')}
          onPress={onEditDiscount}
        />
      )}
    </View>
  );
}
