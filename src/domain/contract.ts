import { calculateConsignorShare } from './commission';
import { countDaysBetween, type PlainDate } from './period';

export const UNSOLD_RULES = ['return', 'donate', 'reduce_price'] as const;
export const DEFAULT_DURATION_DAYS = 90;
export const MAX_DURATION_DAYS = 3650;
/** A running contract counts as ending soon for this many days before its end date. */
export const ENDING_SOON_DAYS = 7;

export type UnsoldRule = (typeof UNSOLD_RULES)[number];
export type ContractStatus = 'draft' | 'signed' | 'expired' | 'closed';

export interface ContractState {
  /** Null for a draft. The contract has expired from this date on. */
  endDate: PlainDate | null;
  /** Items of the contract that are still in the shop and not kept at a reduced price. */
  undecidedItemCount: number;
}

export interface ContractItem {
  itemId: string;
  sku: string;
  title: string;
  priceCents: number;
  commissionPct: number;
  consignorShareCents: number;
}

interface PricedItem {
  id: string;
  sku: string;
  title: string;
  priceCents: number;
  commissionPct: number | null;
}

export function getContractStatus(
  { endDate, undecidedItemCount }: ContractState,
  today: PlainDate,
): ContractStatus {
  if (endDate === null) return 'draft';
  if (undecidedItemCount === 0) return 'closed';
  return today < endDate ? 'signed' : 'expired';
}

/** Returns the days left of a running contract that ends soon, and null for any other. */
export function getDaysUntilImminentEnd(contract: ContractState, today: PlainDate): number | null {
  if (contract.endDate === null || getContractStatus(contract, today) !== 'signed') return null;
  const dayCount = countDaysBetween(today, contract.endDate);
  return dayCount <= ENDING_SOON_DAYS ? dayCount : null;
}

/** An item's own commission takes precedence over `contractCommissionPct`. */
export function buildContractItem(item: PricedItem, contractCommissionPct: number): ContractItem {
  const { id, sku, title, priceCents } = item;
  const commissionPct = item.commissionPct ?? contractCommissionPct;
  const consignorShareCents = calculateConsignorShare(priceCents, commissionPct);
  return { itemId: id, sku, title, priceCents, commissionPct, consignorShareCents };
}

/** Returns the commission that all `items` have in common, or null when they differ. */
export function findCommonCommissionPct(
  items: readonly Pick<PricedItem, 'commissionPct'>[],
): number | null {
  const commissionPct = items[0]?.commissionPct ?? null;
  return items.every((item) => item.commissionPct === commissionPct) ? commissionPct : null;
}
