import { eq, sql } from 'drizzle-orm';

import type { Schemas } from '@/api/types';
import { formatSaleNumber } from '@/domain/numbers';
import { allocatePayment, findPaymentProblem, type Payment } from '@/domain/payment';
import { calculateSaleLineAmounts } from '@/domain/saleLine';

import { inJsonList, insertRows } from '../bulk';
import { cachePreparedQuery } from '../prepared';
import { getCart, listItemIds, type Cart, type CartLine } from '../queries/cart';
import { getItemSnapshot, type ItemSnapshot } from '../queries/itemSnapshot';
import { carts, items, saleLines, sales } from '../schema';
import { getAvailabilityContext } from './cart';
import { assertWithinLimit, type MutationContext } from './context';

type LinePayload = Required<Schemas['SaleLineCreatePayload']>;

interface CreateSaleInput {
  /** `Cart.saleId`. It is chosen with the cart's first line, so a retry has the same id. */
  saleId: string;
  /** The total that the customer was asked for. */
  totalCents: number;
  payment: Payment;
}

/** The cart is no longer the one that the customer was asked to pay for. */
export class CartChangedError extends Error {
  override name = 'CartChangedError';
}

/** For a custom line, which has no item. */
const EMPTY_SNAPSHOT: ItemSnapshot = {
  itemId: null,
  skuSnapshot: null,
  brandSnapshot: null,
  categoryId: null,
  costCents: null,
  consignorId: null,
  commissionPct: null,
};

function assertPayable(cart: Cart, { totalCents, payment }: CreateSaleInput): void {
  const unavailableLine = cart.lines.find((line) => line.unavailableReason !== null);
  if (unavailableLine) {
    const { itemId, unavailableReason } = unavailableLine;
    throw new CartChangedError(`itemId ${itemId} is unavailable: ${unavailableReason}`);
  }
  if (cart.totalCents !== totalCents) {
    throw new CartChangedError(`totalCents (${totalCents}) is not the cart's (${cart.totalCents})`);
  }
  assertWithinLimit('maxAmountCents', totalCents);
  if ('cardPaymentRef' in payment) {
    assertWithinLimit('maxNameLength', payment.cardPaymentRef?.length ?? 0);
  }
  const problem = findPaymentProblem(totalCents, payment);
  if (problem)
    throw new RangeError(`payment for totalCents (${totalCents}) is invalid: ${problem}`);
}

async function buildSaleLine({ db, shop }: MutationContext, line: CartLine): Promise<LinePayload> {
  const { id, item, title, categoryId, priceCents, discountCents } = line;
  const snapshot = item ? await getItemSnapshot(db, shop, item) : { ...EMPTY_SNAPSHOT, categoryId };
  return {
    id,
    titleSnapshot: title,
    priceCents,
    discountCents,
    ...snapshot,
    ...calculateSaleLineAmounts({ ...snapshot, priceCents, discountCents }, shop),
    vatScheme: shop.vatScheme,
    vatRatePct: shop.vatScheme === 'none' ? 0 : shop.vatRatePct,
  };
}

const getMarkItemsSoldQuery = cachePreparedQuery((db) =>
  db
    .update(items)
    .set({
      status: 'sold',
      soldByLineId: sql`(select ${saleLines.id} from ${saleLines}
        where ${saleLines.itemId} = ${items.id} and ${saleLines.saleId} = ${sql.placeholder('saleId')})`,
      reservedByDeviceId: null,
      reservedUntil: null,
      updatedAt: sql`${sql.placeholder('now')}`,
      updatedBy: sql`${sql.placeholder('memberId')}`,
    })
    .where(inJsonList(items.id, sql.placeholder('itemIds')))
    .prepare(),
);

/** Links each item to its line of the sale, which must be inserted already, and ends its lease. */
async function markItemsSold(
  { db, now, member }: MutationContext,
  saleId: string,
  itemIds: string[],
): Promise<void> {
  const parameters = { saleId, itemIds: JSON.stringify(itemIds), now, memberId: member.id };
  await getMarkItemsSoldQuery(db).run(parameters);
}

/**
 * Turns the cart into a sale and empties it. A repeated call with the same `saleId` does nothing.
 * Throws CartChangedError when the total differs or an item can no longer be sold.
 */
export async function createSale(context: MutationContext, input: CreateSaleInput): Promise<void> {
  const { db, businessDate } = context;
  const { saleId, totalCents, payment } = input;
  const cart = await getCart(db, getAvailabilityContext(context));
  if (cart?.saleId !== saleId) {
    const isAlreadySaved = (await db.$count(sales, eq(sales.id, saleId))) > 0;
    if (isAlreadySaved) return;
    throw new CartChangedError(`saleId ${saleId} is not the id of the cart or of a sale`);
  }
  context.assertAllowed('createSale');
  assertPayable(cart, input);

  const locationId = await context.getLocationId();
  const lines = await Promise.all(cart.lines.map((line) => buildSaleLine(context, line)));
  const itemIds = listItemIds(lines);
  const sale = {
    locationId,
    number: formatSaleNumber(context.registerCode, await context.incrementCounter('sale')),
    totalCents,
    discountCents: cart.discountCents,
    ...allocatePayment(totalCents, payment),
    businessDate,
    createdAt: context.now,
  };
  // Not in the payload: the server takes both from the request.
  const author = { memberId: context.member.id, deviceId: context.deviceId };

  await insertRows(db, sales, [{ ...sale, ...author, id: saleId, status: 'completed' }]);
  await insertRows(
    db,
    saleLines,
    lines.map((line, lineIndex) => ({ ...line, saleId, lineIndex, businessDate, locationId })),
  );
  await markItemsSold(context, saleId, itemIds);
  await context.queueChange({
    entity: 'sale',
    entityId: saleId,
    op: 'create',
    payload: { ...sale, lines },
    relatedRows: { items: itemIds, saleLines: lines.map(({ id }) => id) },
  });
  await db.delete(carts);
}
