import type { ItemStatus } from '@/domain/itemStatus';

export type ItemSort = 'newest' | 'priceAscending' | 'priceDescending' | 'longestInStock';

/** An absent or null criterion does not restrict the result. */
export interface ItemCriteria {
  text?: string;
  /** `in_stock` includes the reserved items. */
  status?: ItemStatus | null;
  /** Omits the items that have left the shop. */
  isActiveOnly?: boolean;
  /** Includes the subcategories. */
  categoryId?: string | null;
  locationId?: string | null;
  containerId?: string | null;
  consignorId?: string | null;
  /** Defaults to `newest`. Without `status`, `longestInStock` lists only the items in stock. */
  sort?: ItemSort;
}
