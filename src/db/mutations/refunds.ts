import { and, eq, sql } from 'drizzle-orm';

import { sumCents } from '@/domain/money';
import { allocateRefund, calculateUnrefundedParts, getNetCents } from '@/domain/refund';

import { inList, insertRows } from '../bulk';
import { RowNotFoundError } from '../errors';
import { getSaleDetail } from '../queries/saleDetail';
import { items, refundLines, refunds, saleLines, sales, type Refund } from '../schema';
import { dismissResolvedSaleConflict } from './changes';
import { assertWithinLimit, type MutationContext } from './context';

export interface RefundInput {
  saleId: string;
  /** With `removeItem`, the item is removed as damaged instead of returning to stock. */
  lines: { saleLineId: string; removeItem: boolean }[];
  method: Refund['method'];
  reason: string;
}

/** The line was refunded or resolved after the screen had loaded it. */
export class LineSettledError extends Error {
  constructor(lineId: string) {
    super(`line ${lineId} is already refunded or resolved`);
    this.name = 'LineSettledError';
  }
}

/** Only an item that one of `saleLineIds` sold returns; after a conflict, another line has it. */
async function returnItems(
  { db, now, member, businessDate }: MutationContext,
  saleLineIds: string[],
  isDamaged: boolean,
): Promise<string[]> {
  if (saleLineIds.length === 0) return [];
  const itemIds = sql`select item_id from ${saleLines} where ${inList(saleLines.id, saleLineIds)}`;
  const rows = await db
    .update(items)
    .set({
      status: isDamaged ? 'removed' : 'in_stock',
      removalReason: isDamaged ? 'damaged' : null,
      removedDate: isDamaged ? businessDate : null,
      soldByLineId: null,
      updatedAt: now,
      updatedBy: member.id,
    })
    .where(and(sql`${items.id} in (${itemIds})`, inList(items.soldByLineId, saleLineIds)))
    .returning({ id: items.id });
  return rows.map(({ id }) => id);
}

/** Refunds what was paid for the given lines, and returns the refund's id. */
export async function createRefund(context: MutationContext, input: RefundInput): Promise<string> {
  const { db } = context;
  const { saleId, method, reason } = input;
  context.assertAllowed('refundSale');
  assertWithinLimit('maxNotesLength', reason.length);
  if (input.lines.length === 0) throw new RangeError(`refund of saleId ${saleId} has no lines`);

  const detail = await getSaleDetail(db, saleId);
  if (!detail) throw new RowNotFoundError('sales', saleId);
  const soldLines = detail.lines;
  let unrefundedParts = calculateUnrefundedParts(detail.sale, detail.refunds);
  const unrefundedLines = new Map(
    soldLines.filter((line) => !line.refunded).map((line) => [line.id, line]),
  );
  const lines = input.lines.map(({ saleLineId, removeItem }) => {
    const line = unrefundedLines.get(saleLineId);
    if (!line) {
      const isInSale = soldLines.some(({ id }) => id === saleLineId);
      throw isInSale
        ? new LineSettledError(saleLineId)
        : new RowNotFoundError('sale_lines', saleLineId);
    }
    unrefundedLines.delete(saleLineId);
    const amountCents = getNetCents(line);
    const parts = allocateRefund(amountCents, method, unrefundedParts);
    unrefundedParts = calculateUnrefundedParts(unrefundedParts, [parts]);
    return { id: context.createId(), saleLineId, amountCents, ...parts, removeItem };
  });

  const id = context.createId();
  const refund = {
    saleId,
    locationId: await context.getLocationId(),
    amountCents: sumCents(lines.map((line) => line.amountCents)),
    method,
    reason,
    businessDate: context.businessDate,
    createdAt: context.now,
  };
  await db
    .insert(refunds)
    .values({ ...refund, id, memberId: context.member.id, deviceId: context.deviceId });
  await insertRows(
    db,
    refundLines,
    lines.map((line) => ({ ...line, refundId: id })),
  );

  const saleLineIds = lines.map((line) => line.saleLineId);
  await db
    .update(saleLines)
    .set({
      refunded: true,
      conflictStatus: sql`iif(conflict_status = 'open', 'refunded', conflict_status)`,
    })
    .where(inList(saleLines.id, saleLineIds));
  await db
    .update(sales)
    .set({ status: unrefundedLines.size === 0 ? 'refunded' : 'partially_refunded' })
    .where(eq(sales.id, saleId));

  const listLineIds = (isDamaged: boolean): string[] =>
    lines.filter((line) => line.removeItem === isDamaged).map((line) => line.saleLineId);
  const restockedIds = await returnItems(context, listLineIds(false), false);
  const removedIds = await returnItems(context, listLineIds(true), true);

  await context.queueChange({
    entity: 'refund',
    entityId: id,
    op: 'create',
    payload: { ...refund, lines },
    relatedRows: {
      refundLines: lines.map((line) => line.id),
      sales: [saleId],
      saleLines: saleLineIds,
      items: [...restockedIds, ...removedIds],
    },
  });
  await dismissResolvedSaleConflict(context, saleId);
  return id;
}

/** Decides on a second refund of one sale line: `void` if no money left, `keep` if it did. */
export async function resolveDuplicateRefund(
  context: MutationContext,
  { lineId, resolution }: { lineId: string; resolution: 'void' | 'keep' },
): Promise<void> {
  context.assertAllowed('resolveConflict');
  const rows = await context.db
    .update(refundLines)
    .set({ conflictStatus: resolution === 'void' ? 'voided' : 'kept' })
    .where(and(eq(refundLines.id, lineId), eq(refundLines.conflictStatus, 'open')))
    .returning({ id: refundLines.id });
  if (rows.length === 0) throw new LineSettledError(lineId);
  await context.queueChange({
    entity: 'refundLine',
    entityId: lineId,
    op: 'update',
    payload: { resolution },
  });
}
