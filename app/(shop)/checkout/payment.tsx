import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentEntry } from '@/components/payment/PaymentEntry';
import { usePaymentDraft } from '@/components/payment/usePaymentDraft';
import { usePlatform } from '@/components/providers/PlatformProvider';
import {
  Button,
  EmptyState,
  HeroFigure,
  QueryState,
  Screen,
  StackHeader,
  Text,
  useIsShortWindow,
} from '@/components/ui';
import type { Cart } from '@/db/queries/cart';
import { findPaymentProblem } from '@/domain/payment';
import { isCartPayable } from '@/domain/saleAvailability';
import { CartChangedError, useCart, useCartErrorMessage, useCreateSale } from '@/hooks/useCart';
import { useFormatters } from '@/hooks/useFormatters';
import { useSyncStatus } from '@/hooks/useSyncStatus';

function CartChangedState(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="alert-triangle"
      tone="warning"
      title={t('checkout.payment.cartChangedTitle')}
      message={t('checkout.payment.cartChangedMessage')}
      actions={
        <Button
          label={t('checkout.payment.reviewCart')}
          onPress={() => router.dismissTo('/checkout')}
        />
      }
    />
  );
}

function CartPayment({ chargedCart }: { chargedCart: Cart }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { haptics } = usePlatform();
  const { formatMoney } = useFormatters();
  const getErrorMessage = useCartErrorMessage();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isShortWindow = useIsShortWindow();
  const currentCart = useCart().data ?? chargedCart;
  const { saleId, totalCents, lines } = chargedCart;
  const form = usePaymentDraft(totalCents);
  const { payment } = form;
  const { mutate, isPending, isSuccess, error } = useCreateSale();

  const total = formatMoney(totalCents);
  const cartTitle = t('checkout.cart.title', { count: lines.length });
  const hasCartChanged = currentCart.totalCents !== totalCents || !isCartPayable(currentCart);
  if (hasCartChanged || error instanceof CartChangedError) {
    return (
      <Screen header={<StackHeader backLabel={cartTitle} />}>
        <CartChangedState />
      </Screen>
    );
  }

  const confirmPayment = (): void =>
    mutate(
      { saleId, totalCents, payment },
      {
        onSuccess: () => {
          haptics.playFeedback('success');
          router.replace({ pathname: '/checkout/receipt', params: { saleId } });
        },
        onError: () => haptics.playFeedback('error'),
      },
    );

  return (
    <Screen
      layout="form"
      header={
        <StackHeader
          backLabel={isShortWindow ? undefined : cartTitle}
          actions={isShortWindow ? <Text variant="heading">{total}</Text> : null}
        />
      }
      error={error ? getErrorMessage(error, t('checkout.payment.failed')) : undefined}
      actions={
        <Button
          label={t(`checkout.payment.confirm.${payment.method}`)}
          isLoading={isPending || isSuccess}
          isDisabled={
            findPaymentProblem(totalCents, payment) !== null || (form.hasCardPart && !isOnline)
          }
          onPress={confirmPayment}
        />
      }
    >
      {isShortWindow ? null : <HeroFigure label={t('checkout.total')} value={total} />}
      <PaymentEntry form={form} totalCents={totalCents} isOnline={isOnline} />
    </Screen>
  );
}

export default function PaymentScreen(): ReactElement {
  const query = useCart();
  // The first cart is kept: the total must not change while the customer pays it.
  const [chargedCart, setChargedCart] = useState(query.data);
  if (!chargedCart && query.data) setChargedCart(query.data);
  if (chargedCart) return <CartPayment chargedCart={chargedCart} />;
  return (
    <Screen header={<StackHeader />}>
      <QueryState query={query} deleted={<Redirect href="/checkout" />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
