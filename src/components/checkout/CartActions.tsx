import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { isCartPayable } from '@/domain/saleAvailability';
import { useCart } from '@/hooks/useCart';
import { useFormatters } from '@/hooks/useFormatters';

import { useIsNarrowWindow } from './windowSize';

export function CartActions({ onHold }: { onHold: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const cart = useCart().data;
  const holdProps = { label: t('checkout.held.hold'), onPress: onHold };
  const holdButton = useIsNarrowWindow() ? (
    <View className="justify-center">
      <IconButton {...holdProps} icon="pause" />
    </View>
  ) : (
    <Button {...holdProps} variant="secondary" />
  );
  return (
    <>
      {cart ? holdButton : null}
      <Button
        label={t('checkout.charge')}
        amount={formatMoney(cart?.totalCents ?? 0)}
        isDisabled={!cart || !isCartPayable(cart)}
        onPress={() => router.navigate('/checkout/payment')}
      />
    </>
  );
}
