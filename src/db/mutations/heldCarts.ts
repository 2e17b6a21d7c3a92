import { and, eq, isNull } from 'drizzle-orm';

import { getCart } from '../queries/cart';
import { heldCarts } from '../schema';
import { clearCart, getAvailabilityContext, replaceCart } from './cart';
import { assertWithinLimit, type MutationContext } from './context';

/** Moves the cart to the location's held carts. Does nothing when the cart is empty. */
export async function holdCart(context: MutationContext, name: string | null): Promise<void> {
  context.assertAllowed('createSale');
  assertWithinLimit('maxNameLength', name?.length ?? 0);
  const cart = await getCart(context.db, getAvailabilityContext(context));
  if (!cart) return;
  await context.createRow('heldCart', {
    id: context.createId(),
    locationId: await context.getLocationId(),
    name,
    lines: cart.lines.map(({ itemId, title, priceCents, categoryId, discount }) => ({
      itemId,
      title,
      priceCents,
      categoryId,
      discount,
    })),
    cartDiscount: cart.discount,
    memberId: context.member.id,
    deviceId: context.deviceId,
    createdAt: context.now,
  });
  await clearCart(context);
}

/**
 * Makes the held cart the current one, and holds the current one in exchange. Resolves to false
 * when another device has already resumed or discarded it.
 */
export async function resumeHeldCart(context: MutationContext, id: string): Promise<boolean> {
  const heldCart = await context.db
    .select()
    .from(heldCarts)
    .where(and(eq(heldCarts.id, id), isNull(heldCarts.deletedAt)))
    .get();
  if (!heldCart) return false;
  await holdCart(context, null);
  await context.deleteRow('heldCart', id);
  // Two offline devices can resume the same cart. With shared ids, one sale would be dropped.
  await replaceCart(context, {
    saleId: context.createId(),
    lines: heldCart.lines.map(({ itemId = null, categoryId = null, discount = null, ...line }) => ({
      ...line,
      id: context.createId(),
      itemId,
      categoryId,
      discount,
    })),
    discount: heldCart.cartDiscount,
  });
  return true;
}

export async function discardHeldCart(context: MutationContext, id: string): Promise<void> {
  context.assertAllowed('createSale');
  await context.deleteRow('heldCart', id);
}
