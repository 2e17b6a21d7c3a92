import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  IconButton,
  ListRow,
  Sheet,
  Text,
  useDisclosure,
  useToast,
  type SheetControlProps,
} from '@/components/ui';
import type { HeldCart } from '@/db/schema';
import { calculateCartTotals } from '@/domain/cart';
import { getBusinessDate } from '@/domain/period';
import { shortenName } from '@/domain/shortenName';
import { useCart, useCartErrorMessage, useShowCartError } from '@/hooks/useCart';
import { useFormatters } from '@/hooks/useFormatters';
import { useDiscardHeldCart, useHeldCarts, useResumeHeldCart } from '@/hooks/useHeldCarts';
import { useShop } from '@/hooks/useShop';
import { useToday } from '@/hooks/useToday';

function getName({ name, lines }: HeldCart): string {
  return name ?? lines[0]?.title ?? '';
}

interface HeldCartRowProps {
  heldCart: HeldCart;
  onResume: () => void;
  onDiscard: () => void;
}

function HeldCartRow({ heldCart, onResume, onDiscard }: HeldCartRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime, formatDateTime } = useFormatters();
  const { lines, cartDiscount, createdAt } = heldCart;
  const isToday = getBusinessDate(new Date(createdAt), useShop().timeZone) === useToday();
  const time = isToday ? formatTime(createdAt) : formatDateTime(createdAt);
  return (
    <ListRow
      title={getName(heldCart)}
      caption={t('checkout.held.caption', { count: lines.length, time })}
      amount={formatMoney(calculateCartTotals(lines, cartDiscount).totalCents)}
      onPress={onResume}
      trailing={
        <IconButton
          variant="plain"
          icon="trash-2"
          label={t('checkout.held.discardLabel', { name: getName(heldCart) })}
          onPress={onDiscard}
        />
      }
    />
  );
}

export function HeldCartsSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const showCartError = useShowCartError();
  const getErrorMessage = useCartErrorMessage();
  const heldCarts = useHeldCarts().data ?? [];
  const hasCart = Boolean(useCart().data);
  const resumption = useResumeHeldCart();
  const discarding = useDiscardHeldCart();
  const discardSheet = useDisclosure();
  const [discardTarget, setDiscardTarget] = useState<HeldCart>();

  function resumeCart({ id }: HeldCart): void {
    onClose();
    resumption.mutate(id, {
      onSuccess: (isResumed) => {
        if (!isResumed) showToast(t('checkout.held.alreadyResumed'), { isError: true });
      },
      onError: showCartError,
    });
  }

  function askToDiscard(heldCart: HeldCart): void {
    discarding.reset();
    setDiscardTarget(heldCart);
    discardSheet.open();
  }

  return (
    <>
      <Sheet
        layout="scroll"
        title={t('checkout.held.listTitle')}
        isOpen={isOpen && !discardSheet.sheetProps.isOpen}
        onClose={onClose}
      >
        {heldCarts.map((heldCart) => (
          <HeldCartRow
            key={heldCart.id}
            heldCart={heldCart}
            onResume={() => resumeCart(heldCart)}
            onDiscard={() => askToDiscard(heldCart)}
          />
        ))}
        {hasCart || heldCarts.length === 0 ? (
          <Text variant="caption" className="px-gutter pt-3">
            {t(heldCarts.length === 0 ? 'checkout.held.none' : 'checkout.held.swapNote')}
          </Text>
        ) : null}
      </Sheet>
      {discardTarget ? (
        <ConfirmSheet
          {...discardSheet.sheetProps}
          isDestructive
          title={t('checkout.held.discardTitle')}
          message={t('checkout.held.discardMessage', { name: shortenName(getName(discardTarget)) })}
          confirmLabel={t('checkout.held.discardConfirm')}
          isLoading={discarding.isPending}
          error={discarding.error ? getErrorMessage(discarding.error) : undefined}
          onConfirm={() =>
            discarding.mutate(discardTarget.id, {
              onSuccess: () => {
                onClose();
                discardSheet.close();
              },
            })
          }
        />
      ) : null}
    </>
  );
}
