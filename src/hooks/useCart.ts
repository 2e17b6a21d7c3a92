import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getDenialText } from '@/components/access/denial';
import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { useSession } from '@/components/providers/SessionProvider';
import { useToast } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import {
  addCustomSaleLine,
  addItemToCart,
  clearCart,
  removeCartLine,
  setDiscount,
} from '@/db/mutations/cart';
import { createSale } from '@/db/mutations/createSale';
import { getCart, getItemClaim, type Cart, type ItemClaim } from '@/db/queries/cart';
import { carts, devices, items, members, sales } from '@/db/schema';

import { useFormatters } from './useFormatters';
import { useGetNow } from './useGetNow';
import {
  AccessDeniedError,
  LimitExceededError,
  useLocalMutation,
  type LocalMutationResult,
} from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useMember } from './useShop';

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
export function useCartErrorMessage(): (error: unknown, defaultMessage?: string) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const member = useMember();
  return (error, defaultMessage = t('checkout.errors.cartNotSaved')) => {
    if (error instanceof AccessDeniedError) return getDenialText(error, member).message;
    if (!(error instanceof LimitExceededError)) return defaultMessage;
    return error.limitName === 'maxSaleLineCount'
      ? t('checkout.errors.tooManyLines', { limit: error.limit })
      : t('checkout.errors.totalTooLarge', { limit: formatMoney(LIMITS.maxAmountCents) });
  };
}

export function useShowCartError(): (error: unknown) => void {
  const showToast = useToast();
  const getMessage = useCartErrorMessage();
  const { promptForError } = useUpgradePrompt();
  return (error) => {
    if (!promptForError(error)) showToast(getMessage(error), { isError: true });
  };
}

export function useAddItemToCart(): LocalMutationResult<typeof addItemToCart> {
  return useLocalMutation(addItemToCart);
}

export function useAddCustomSaleLine(): LocalMutationResult<typeof addCustomSaleLine> {
  return useLocalMutation(addCustomSaleLine);
}

export function useRemoveCartLine(): LocalMutationResult<typeof removeCartLine> {
  return useLocalMutation(removeCartLine);
}

export function useSetDiscount(): LocalMutationResult<typeof setDiscount> {
  return useLocalMutation(setDiscount);
}

export function useClearCart(): LocalMutationResult<typeof clearCart> {
  return useLocalMutation(clearCart);
}

export function useCreateSale(): LocalMutationResult<typeof createSale> {
  return useLocalMutation(createSale);
}
