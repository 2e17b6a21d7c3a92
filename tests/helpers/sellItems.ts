import { addItemToCart, getAvailabilityContext } from '@/db/mutations/cart';
import type { MutationContext } from '@/db/mutations/context';
import { createSale } from '@/db/mutations/createSale';
import { getCart } from '@/db/queries/cart';
import type { Payment } from '@/domain/payment';

/** A mutation that pays for the cart, by default in exact cash. Resolves to the sale's id. */
export async function payForCart(context: MutationContext, payment?: Payment): Promise<string> {
  const cart = await getCart(context.db, getAvailabilityContext(context));
  if (!cart) throw new Error('payForCart needs a cart with at least one line');
  const { saleId, totalCents } = cart;
  await createSale(context, {
    saleId,
    totalCents,
    payment: payment ?? { method: 'cash', receivedCents: totalCents },
  });
  return saleId;
}

/** A mutation that sells the items for exact cash. Resolves to the sale's id. */
export async function sellItems(context: MutationContext, itemIds: string[]): Promise<string> {
  for (const itemId of itemIds) await addItemToCart(context, { itemId });
  return payForCart(context);
}
