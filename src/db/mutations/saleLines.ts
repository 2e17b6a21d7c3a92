import { eq } from 'drizzle-orm';

import { calculateSaleLineAmounts } from '@/domain/saleLine';

import { RowNotFoundError } from '../errors';
import { findSaleLine } from '../queries/conflicts';
import { getItemSnapshot } from '../queries/itemSnapshot';
import { items, saleLines, type SaleLine } from '../schema';
import { dismissResolvedSaleConflict } from './changes';
import type { MutationContext } from './context';
import { LineSettledError } from './refunds';

export class ItemUnavailableError extends Error {
  constructor(itemId: string) {
    super(`itemId ${itemId} is sold, deleted or unknown`);
    this.name = 'ItemUnavailableError';
  }
}

/** True for an open conflict and for a custom line, unless the line is refunded. */
export function canAssignItem({ refunded, itemId, conflictStatus }: SaleLine): boolean {
  return !refunded && (conflictStatus === 'open' || (itemId === null && conflictStatus === null));
}

async function getSaleLine({ db }: MutationContext, lineId: string): Promise<SaleLine> {
  const line = await findSaleLine(db, lineId);
  if (!line) throw new RowNotFoundError('sale_lines', lineId);
  return line;
}

/** Resolves a conflict by keeping the line as a sale without an item or a consignor. */
export async function keepSaleLine(context: MutationContext, lineId: string): Promise<void> {
  context.assertAllowed('resolveConflict');
  const line = await getSaleLine(context, lineId);
  if (line.conflictStatus !== 'open') throw new LineSettledError(lineId);

  const terms = { costCents: null, consignorId: null, commissionPct: null };
  const amounts = calculateSaleLineAmounts({ ...line, ...terms }, line);
  await context.db
    .update(saleLines)
    .set({ ...terms, ...amounts, itemId: null, skuSnapshot: null, conflictStatus: 'kept' })
    .where(eq(saleLines.id, lineId));
  await context.queueChange({
    entity: 'saleLine',
    entityId: lineId,
    op: 'update',
    payload: { resolution: 'keep', vatCents: amounts.vatCents },
  });
  await dismissResolvedSaleConflict(context, line.saleId);
}

/**
 * Books a conflicting or custom line to the item that left the shop. The amount paid and the VAT
 * scheme stay those of the sale; the consignor, commission and cost become the item's.
 */
export async function assignSaleLineItem(
  context: MutationContext,
  { lineId, itemId }: { lineId: string; itemId: string },
): Promise<void> {
  const { db, shop } = context;
  context.assertAllowed('resolveConflict');
  const line = await getSaleLine(context, lineId);
  if (!canAssignItem(line)) throw new LineSettledError(lineId);
  const item = await db.select().from(items).where(eq(items.id, itemId)).get();
  if (!item || item.deletedAt !== null || item.status === 'sold') {
    throw new ItemUnavailableError(itemId);
  }

  const snapshot = await getItemSnapshot(db, shop, item);
  const fields = {
    ...snapshot,
    itemId,
    ...calculateSaleLineAmounts({ ...line, ...snapshot }, line),
  };
  await db
    .update(saleLines)
    .set({ ...fields, conflictStatus: line.conflictStatus === 'open' ? 'reassigned' : null })
    .where(eq(saleLines.id, lineId));
  await db
    .update(items)
    .set({
      status: 'sold',
      soldByLineId: lineId,
      priceCents: item.priceCents ?? line.priceCents,
      removalReason: null,
      removedDate: null,
      reservedByDeviceId: null,
      reservedUntil: null,
      updatedAt: context.now,
      updatedBy: context.member.id,
    })
    .where(eq(items.id, itemId));
  await context.queueChange({
    entity: 'saleLine',
    entityId: lineId,
    op: 'update',
    payload: { ...fields, resolution: 'reassign' },
    relatedRows: { items: [itemId] },
  });
  await dismissResolvedSaleConflict(context, line.saleId);
}
