import type { Item } from '@/db/schema';
import { calculateConsignorShare } from '@/domain/commission';
import { useShop } from '@/hooks/useShop';

/** What a sale at the full price would give the consignor; null while there is no price. */
export function useConsignorShare(item: Item): {
  commissionPct: number;
  shareCents: number | null;
} {
  const { defaultCommissionPct } = useShop();
  const commissionPct = item.commissionPct ?? defaultCommissionPct;
  const shareCents =
    item.priceCents === null ? null : calculateConsignorShare(item.priceCents, commissionPct);
  return { commissionPct, shareCents };
}
