import { eq, sql } from 'drizzle-orm';

import { calculateCartTotals, type CartTotals, type Discount } from '@/domain/cart';
import {
  findUnavailableReason,
  type AvailabilityContext,
  type UnavailableReason,
} from '@/domain/saleAvailability';

import { inJsonList } from '../bulk';
import type { Db } from '../localDatabase';
import { cachePreparedQuery } from '../prepared';
import { carts, devices, items, members, saleLines, sales } from '../schema';
import type { Item, StoredCart, StoredCartLine } from '../schema';

interface ResolvedLine extends StoredCartLine {
  item: Item | undefined;
  unavailableReason: UnavailableReason | null;
}

export interface Cart extends CartTotals<ResolvedLine> {
  saleId: string;
  discount: Discount | null;
}

export type CartLine = Cart['lines'][number];

/** The sale that sold an item, or the member whose cart holds it. */
export interface ItemClaim {
  sale: { id: string; number: string; createdAt: string } | undefined;
  holder: { displayName: string; registerCode: string } | undefined;
}

const getCartQuery = cachePreparedQuery((db) => db.select().from(carts).prepare());
const getItemsQuery = cachePreparedQuery((db) =>
  db
    .select()
    .from(items)
    .where(inJsonList(items.id, sql.placeholder('itemIds')))
    .prepare(),
);

export function findStoredCart(db: Db): Promise<StoredCart | undefined> {
  return getCartQuery(db).get();
}

export function listItemIds(lines: readonly { itemId: string | null }[]): string[] {
  return lines.flatMap(({ itemId }) => itemId ?? []);
}

/** Prices `cart` from the current item rows, and checks that each item can still be sold. */
async function resolveCart(
  db: Db,
  { saleId, lines, discount }: StoredCart,
  context: AvailabilityContext,
): Promise<Cart> {
  const itemRows = await getItemsQuery(db).all({ itemIds: JSON.stringify(listItemIds(lines)) });
  const itemsById = new Map(itemRows.map((item) => [item.id, item]));
  const resolvedLines = lines.map((line): ResolvedLine => {
    if (line.itemId === null) return { ...line, item: undefined, unavailableReason: null };
    const item = itemsById.get(line.itemId);
    return {
      ...line,
      item,
      title: item?.title ?? line.title,
      priceCents: item?.priceCents ?? line.priceCents,
      unavailableReason: findUnavailableReason(item, context, line.overriddenLease),
    };
  });
  return { saleId, discount, ...calculateCartTotals(resolvedLines, discount) };
}

/** Resolves to null when the cart is empty. */
export async function getCart(db: Db, context: AvailabilityContext): Promise<Cart | null> {
  const storedCart = await findStoredCart(db);
  return storedCart ? resolveCart(db, storedCart, context) : null;
}

export async function getItemClaim(db: Db, itemId: string): Promise<ItemClaim> {
  const sale = await db
    .select({ id: sales.id, number: sales.number, createdAt: sales.createdAt })
    .from(items)
    .innerJoin(saleLines, eq(saleLines.id, items.soldByLineId))
    .innerJoin(sales, eq(sales.id, saleLines.saleId))
    .where(eq(items.id, itemId))
    .get();
  const holder = await db
    .select({ displayName: members.displayName, registerCode: devices.registerCode })
    .from(items)
    .innerJoin(devices, eq(devices.id, items.reservedByDeviceId))
    .innerJoin(members, eq(members.id, devices.memberId))
    .where(eq(items.id, itemId))
    .get();
  return { sale, holder };
}
