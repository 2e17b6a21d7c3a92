import { eq } from 'drizzle-orm';

import type { Discount } from '@/domain/cart';
import { sumCents } from '@/domain/money';
import {
  findUnavailableReason,
  type AvailabilityContext,
  type UnavailableReason,
} from '@/domain/saleAvailability';

import { RowNotFoundError } from '../errors';
import { findStoredCart, listItemIds } from '../queries/cart';
import { carts, items, type StoredCart, type StoredCartLine } from '../schema';
import { assertWithinLimit, type MutationContext } from './context';
import { releaseItemsLocally, reserveItemsLocally } from './leases';

export type AddItemOutcome = 'added' | 'already_in_cart' | UnavailableReason;

export interface AddItemInput {
  itemId: string;
  /** Adds or keeps the item although another device has reserved it. */
  isTakeOver?: boolean;
}

export interface AddItemResult {
  outcome: AddItemOutcome;
  itemId: string;
  title: string;
}

type CustomSaleLine = Pick<StoredCartLine, 'title' | 'priceCents' | 'categoryId'>;

export function getAvailabilityContext({ deviceId, now }: MutationContext): AvailabilityContext {
  return { deviceId, now: new Date(now) };
}

async function readCart(context: MutationContext): Promise<StoredCart> {
  const storedCart = await findStoredCart(context.db);
  return storedCart ?? { saleId: context.createId(), lines: [], discount: null };
}

export async function clearCart(context: MutationContext): Promise<void> {
  const { lines } = await readCart(context);
  await releaseItemsLocally(context, listItemIds(lines));
  await context.db.delete(carts);
}

/** A cart without lines is not stored, so its discount does not reach the next customer. */
export async function replaceCart(context: MutationContext, cart: StoredCart): Promise<void> {
  assertWithinLimit('maxSaleLineCount', cart.lines.length);
  assertWithinLimit('maxAmountCents', sumCents(cart.lines.map((line) => line.priceCents)));
  await clearCart(context);
  if (cart.lines.length === 0) return;
  await context.db.insert(carts).values(cart);
  await reserveItemsLocally(context, listItemIds(cart.lines));
}

async function updateLines(
  context: MutationContext,
  update: (lines: StoredCartLine[]) => StoredCartLine[],
): Promise<void> {
  const cart = await readCart(context);
  await replaceCart(context, { ...cart, lines: update(cart.lines) });
}

export async function addItemToCart(
  context: MutationContext,
  { itemId, isTakeOver = false }: AddItemInput,
): Promise<AddItemResult> {
  context.assertAllowed('createSale');
  const item = await context.db.select().from(items).where(eq(items.id, itemId)).get();
  if (!item) throw new RowNotFoundError('items', itemId);
  const { title, categoryId, priceCents, reservedUntil } = item;
  const cart = await readCart(context);
  const existingLine = cart.lines.find((line) => line.itemId === itemId);
  if (existingLine && !isTakeOver) return { outcome: 'already_in_cart', itemId, title };

  const overriddenLease = isTakeOver && reservedUntil ? reservedUntil : undefined;
  const reason = findUnavailableReason(item, getAvailabilityContext(context), overriddenLease);
  if (reason || priceCents === null) return { outcome: reason ?? 'draft', itemId, title };

  const newLine = { id: context.createId(), itemId, title, priceCents, categoryId, discount: null };
  const lines = existingLine
    ? cart.lines.map((line) => (line === existingLine ? { ...line, overriddenLease } : line))
    : [...cart.lines, { ...newLine, overriddenLease }];
  await replaceCart(context, { ...cart, lines });
  return { outcome: 'added', itemId, title };
}

export async function addCustomSaleLine(
  context: MutationContext,
  line: CustomSaleLine,
): Promise<void> {
  context.assertAllowed('createSale');
  assertWithinLimit('maxNameLength', line.title.length);
  const newLine = { ...line, id: context.createId(), itemId: null, discount: null };
  await updateLines(context, (lines) => [...lines, newLine]);
}

export function removeCartLine(context: MutationContext, lineId: string): Promise<void> {
  return updateLines(context, (lines) => lines.filter(({ id }) => id !== lineId));
}

/** Sets the discount of a line or, with a null `lineId`, that of the cart. */
export async function setDiscount(
  context: MutationContext,
  { lineId, discount }: { lineId: string | null; discount: Discount | null },
): Promise<void> {
  if (lineId === null) {
    await replaceCart(context, { ...(await readCart(context)), discount });
    return;
  }
  await updateLines(context, (lines) =>
    lines.map((line) => (line.id === lineId ? { ...line, discount } : line)),
  );
}
