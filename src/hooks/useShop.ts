import { useShopContext } from '@/components/providers/ShopProvider';
import type { Member, Shop } from '@/db/schema';

export function useShop(): Shop {
  return useShopContext().shop;
}

/** The signed-in member. */
export function useMember(): Member {
  return useShopContext().member;
}
