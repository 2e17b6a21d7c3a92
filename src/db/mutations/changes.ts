import { and, eq, inArray } from 'drizzle-orm';

import type { Entity } from '@/api/types';

import { appendChanges, deleteChanges } from '../changeQueue';
import { RowNotFoundError } from '../errors';
import { namesRows } from '../queries/changes';
import { pendingChanges, saleLines, type PendingChange } from '../schema';
import { getEntityTable, TABLE_KEY_BY_ENTITY } from '../syncedTables';
import type { MutationContext } from './context';

const PAYMENT_ENTITIES: readonly Entity[] = ['sale', 'refund', 'payout'];

/**
 * A change that records money changing hands cannot be discarded. Nor can a valid new consignor,
 * to whom such changes may refer.
 */
export function canDiscardChange(change: PendingChange): boolean {
  const { status, code, entity, op, relatedRows } = change;
  const isPayment = PAYMENT_ENTITIES.includes(entity) || !!relatedRows.cashMovements?.length;
  const isValidConsignor = entity === 'consignor' && code !== 'invalid_change';
  return status === 'rejected' && !(op === 'create' && (isPayment || isValidConsignor));
}

/** Drops a rejected change. Its rows return to the server's copy with the next sync. */
export async function discardChange(context: MutationContext, changeId: string): Promise<void> {
  const { db } = context;
  const change = await db
    .select()
    .from(pendingChanges)
    .where(eq(pendingChanges.id, changeId))
    .get();
  if (!change) throw new RowNotFoundError('pending_changes', changeId);
  if (!canDiscardChange(change)) {
    throw new Error(`${change.status} ${change.entity} change ${changeId} cannot be discarded`);
  }

  let discardedChanges = [change];
  if (change.op === 'create') {
    const table = getEntityTable(change.entity);
    await db.delete(table).where(eq(table.id, change.entityId));
    // Edits of a row that was never created have nothing to apply to.
    const namingChanges = await db
      .select()
      .from(pendingChanges)
      .where(namesRows(TABLE_KEY_BY_ENTITY[change.entity], [change.entityId]));
    discardedChanges = namingChanges.filter(
      ({ entityId, status }) =>
        entityId === change.entityId && (status === 'pending' || status === 'rejected'),
    );
  }

  await deleteChanges(
    db,
    discardedChanges.map(({ id }) => id),
  );
  await appendChanges(
    db,
    discardedChanges.map(({ entity, entityId, relatedRows }) => ({
      id: context.createId(),
      entity,
      entityId,
      op: 'update',
      payload: {},
      relatedRows,
      createdAt: context.now,
      isRefresh: true,
    })),
  );
}

export async function dismissConflicts(
  { db }: MutationContext,
  changeIds: string[],
): Promise<void> {
  await db
    .update(pendingChanges)
    .set({ status: 'accepted' })
    .where(and(inArray(pendingChanges.id, changeIds), eq(pendingChanges.status, 'conflict')));
}

/** Dismisses this device's notice about a sale, once none of the sale's lines is in conflict. */
export async function dismissResolvedSaleConflict(
  { db }: MutationContext,
  saleId: string,
): Promise<void> {
  const isOpenLine = and(eq(saleLines.saleId, saleId), eq(saleLines.conflictStatus, 'open'));
  if ((await db.$count(saleLines, isOpenLine)) > 0) return;
  await db
    .update(pendingChanges)
    .set({ status: 'accepted' })
    .where(and(eq(pendingChanges.entityId, saleId), eq(pendingChanges.status, 'conflict')));
}
