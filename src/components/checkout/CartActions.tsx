import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { isCartPayable } from '@/domain/saleAvailability';
import { useCart } from '@/hooks/useCart';
import { useFormatters } from '@/hooks/useFormatters';

export function CartActions({ onHold }: { onHold: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const cart = useCart().data;
  return (
    <>
      {cart ? (
        <Button
          variant="secondary"
          collapsedIcon="pause"
          label={t('checkout.held.hold')}
          onPress={onHold}
        />
      ) : null}
      <Button
        label={t('checkout.charge')}
        amount={formatMoney(cart?.totalCents ?? 0)}
        isDisabled={!cart || !isCartPayable(cart)}
        onPress={() => router.navigate('/checkout/payment')}
      />
    </>
  );
}
