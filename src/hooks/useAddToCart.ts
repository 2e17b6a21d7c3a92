import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import type { AddItemInput, AddItemResult } from '@/db/mutations/cart';

import { useAddItemToCart, useShowCartError } from './useCart';

/** Adds an item from outside Checkout, and answers with a toast that offers the next step. */
export function useAddToCart(): (itemId: string) => void {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const showCartError = useShowCartError();
  const { mutateAsync } = useAddItemToCart();

  function showResult({ outcome, itemId }: AddItemResult): void {
    const message = t(`checkout.outcomes.${outcome}`);
    if (outcome === 'added' || outcome === 'already_in_cart') {
      const onPress = (): void => router.navigate('/checkout');
      showToast(message, { action: { label: t('common.tabs.checkout'), onPress } });
    } else if (outcome === 'reserved') {
      const onPress = (): void => addItem({ itemId, isTakeOver: true });
      showToast(message, { isError: true, action: { label: t('checkout.takeOver'), onPress } });
    } else {
      showToast(message, { isError: true });
    }
  }

  function addItem(input: AddItemInput): void {
    mutateAsync(input).then(showResult, showCartError);
  }

  return (itemId) => addItem({ itemId });
}
