import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/components/providers/SessionProvider';
import { useToast } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { addCustomSaleLine, addItemToCart, clearCart } from '@/db/mutations/cart';
import { removeCartLines, setDiscount } from '@/db/mutations/cart';
import type { AddItemInput, AddItemResult, CustomSaleLine } from '@/db/mutations/cart';
import { createSale, type CreateSaleInput } from '@/db/mutations/createSale';
import { getCart, getItemClaim, type Cart, type ItemClaim } from '@/db/queries/cart';
import { carts, devices, items, members, sales } from '@/db/schema';

import { useFormatters } from './useFormatters';
import { useGetNow } from './useGetNow';
import { AccessDeniedError, LimitExceededError, useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

export { CartChangedError } from '@/db/mutations/createSale';

/** The data is null while the cart is empty. */
export function useCart(): UseQueryResult<Cart | null> {
  const { deviceId } = useSession();
  const getNow = useGetNow();
  return useLocalQuery({
    key: ['cart'],
    tables: [carts, items],
    query: (db) => getCart(db, { deviceId, now: getNow() }),
  });
}

export function useItemClaim(itemId: string): UseQueryResult<ItemClaim> {
  return useLocalQuery({
    key: ['itemClaim', itemId],
    tables: [items, sales, devices, members],
    query: (db) => getItemClaim(db, itemId),
  });
}

/** Returns a function that words the failure of a cart mutation. */
export function useCartErrorMessage(): (error: Error) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (error) => {
    if (error instanceof AccessDeniedError) return t('checkout.errors.notAllowed');
    if (!(error instanceof LimitExceededError)) return t('checkout.errors.cartNotSaved');
    return error.limitName === 'maxSaleLineCount'
      ? t('checkout.errors.tooManyLines', { limit: error.limit })
      : t('checkout.errors.totalTooLarge', { limit: formatMoney(LIMITS.maxAmountCents) });
  };
}

export function useShowCartError(): (error: Error) => void {
  const showToast = useToast();
  const getMessage = useCartErrorMessage();
  return (error) => showToast(getMessage(error), { isError: true });
}

export function useAddItemToCart(): UseMutationResult<AddItemResult, Error, AddItemInput> {
  return useLocalMutation(addItemToCart);
}

export function useAddCustomSaleLine(): UseMutationResult<void, Error, CustomSaleLine> {
  return useLocalMutation(addCustomSaleLine);
}

export function useRemoveCartLines(): UseMutationResult<void, Error, string[]> {
  return useLocalMutation(removeCartLines);
}

export function useSetDiscount(): UseMutationResult<void, Error, Parameters<typeof setDiscount>[1]> {
  return useLocalMutation(setDiscount);
}

export function useClearCart(): UseMutationResult<void, Error, void> {
  return useLocalMutation(clearCart);
}

export function useCreateSale(): UseMutationResult<void, Error, CreateSaleInput> {
  return useLocalMutation(createSale);
}
