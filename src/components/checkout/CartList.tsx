import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, PagedList, Section, SectionHeader, useIsShortWindow } from '@/components/ui';
import type { Cart } from '@/db/queries/cart';
import { useCart, useRemoveCartLine, useShowCartError } from '@/hooks/useCart';

import { CartLineRow } from './CartLineRow';
import { CartSummary } from './CartSummary';
import { UnavailableItemNotice } from './UnavailableItemNotice';

interface CartListProps {
  /** False while a notice is shown instead. */
  hasEmptyHint: boolean;
  /** `lineId` is null for the cart's own discount. */
  onEditDiscount: (lineId: string | null) => void;
  onTakeOver: (itemId: string) => void;
  onClear: () => void;
}

export function CartList({
  hasEmptyHint,
  onEditDiscount,
  onTakeOver,
  onClear,
}: CartListProps): ReactElement {
  const { t } = useTranslation();
  const query = useCart();
  const cart = query.data;
  const isShortWindow = useIsShortWindow();
  const showCartError = useShowCartError();
  const { mutate } = useRemoveCartLine();
  const removeLine = (lineId: string): void => mutate(lineId, { onError: showCartError });

  function renderFirstProblem({ lines }: Cart): ReactElement | null {
    const line = lines.find(({ unavailableReason }) => unavailableReason !== null);
    if (!line?.unavailableReason || line.itemId === null) return null;
    const { id, itemId, title, unavailableReason } = line;
    return (
      <Section className="pb-2">
        <UnavailableItemNotice
          outcome={unavailableReason}
          itemId={itemId}
          title={title}
          onTakeOver={() => onTakeOver(itemId)}
          onRemove={() => removeLine(id)}
        />
      </Section>
    );
  }

  // The newest line comes first, so that each scan shows without scrolling.
  const lines = cart === undefined ? undefined : [...(cart?.lines ?? [])].reverse();
  return (
    <View className="flex-1">
      {cart ? (
        <SectionHeader
          title={t('checkout.cart.title', { count: cart.lines.length })}
          action={{ label: t('common.actions.clear'), onPress: onClear }}
        />
      ) : null}
      <PagedList
        query={{ data: lines, isError: query.isError, refetch: query.refetch }}
        rows={lines}
        keyExtractor={({ id }) => id}
        header={(cart && renderFirstProblem(cart)) ?? undefined}
        renderRow={(line) => (
          <CartLineRow
            line={line}
            onEditDiscount={() => onEditDiscount(line.id)}
            onRemove={() => removeLine(line.id)}
          />
        )}
        ListFooterComponent={
          cart && <CartSummary cart={cart} onEditDiscount={() => onEditDiscount(null)} />
        }
        empty={
          hasEmptyHint ? (
            <EmptyState
              isCompact={isShortWindow}
              icon="shopping-bag"
              title={t('checkout.cart.emptyTitle')}
              message={t('checkout.cart.emptyMessage')}
            />
          ) : null
        }
      />
    </View>
  );
}
