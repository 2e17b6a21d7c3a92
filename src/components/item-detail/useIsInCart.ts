import { useCart } from '@/hooks/useCart';

/** Tells whether this device's cart holds the item, whether or not its lease is running. */
export function useIsInCart(itemId: string): boolean {
  return useCart().data?.lines.some((line) => line.itemId === itemId) ?? false;
}
