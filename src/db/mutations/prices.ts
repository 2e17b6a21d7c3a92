import { isActiveStatus } from '@/domain/itemStatus';
import { calculateReducedPrice } from '@/domain/priceReduction';

import { listItemEntries } from '../queries/itemEntries';
import type { MutationContext } from './context';
import { updateItems } from './items';

/** Skips the items that have no price or have left the shop. Resolves to the number of the others. */
export async function reducePrices(
  context: MutationContext,
  { itemIds, percentage }: { itemIds: readonly string[]; percentage: number },
): Promise<number> {
  const entries = await listItemEntries(context.db, itemIds);
  const updates = entries.flatMap(({ id, status, priceCents }) =>
    priceCents !== null && isActiveStatus(status)
      ? { id, fields: { priceCents: calculateReducedPrice(priceCents, percentage) } }
      : [],
  );
  await updateItems(context, { updates });
  return updates.length;
}
