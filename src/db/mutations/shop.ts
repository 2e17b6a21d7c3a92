import { pickChangedFields } from '@/domain/changedFields';
import { getCurrencyFractionDigits, type CurrencyCode } from '@/domain/currency';

import { isCurrencyFixed } from '../queries/shop';
import type { Shop } from '../schema';
import type { MutationContext } from './context';

type ShopFields = Partial<
  Pick<
    Shop,
    | 'name'
    | 'address'
    | 'taxNumber'
    | 'skuPrefix'
    | 'defaultCommissionPct'
    | 'timeZone'
    | 'primaryLocationId'
  > & { currency: CurrencyCode }
>;

export class CurrencyFixedError extends Error {
  constructor(currency: string) {
    super(`currency cannot change to ${currency}, because the shop has items or sales`);
    this.name = 'CurrencyFixedError';
  }
}

/** Writes and queues the fields that differ from the stored shop. */
export async function updateShop(context: MutationContext, fields: ShopFields): Promise<void> {
  context.assertAllowed('editShop');
  const edits = pickChangedFields(context.shop, fields);
  const { currency } = edits;
  if (currency && (await isCurrencyFixed(context.db))) throw new CurrencyFixedError(currency);
  await context.updateRow('shop', context.shop.id, {
    ...edits,
    ...(currency && { fractionDigits: getCurrencyFractionDigits(currency) }),
  });
}
