import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Entity } from '@/api/types';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import * as schema from '../schema';
import type { PendingChange } from '../schema';
import { getEntityTable } from '../syncedTables';
import { listChanges } from './changes';
import type { Page } from './page';

export interface DescribedChange extends PendingChange {
  /** The title, name or number of the changed row; null when it has none. */
  subject: string | null;
  /** The money that a new record moved. */
  amountCents: number | null;
}

const SUBJECT_COLUMNS: [Entity, SQLiteColumn][] = [
  ['location', schema.locations.name],
  ['category', schema.categories.name],
  ['container', schema.containers.name],
  ['item', schema.items.title],
  ['consignor', schema.consignors.name],
  ['contract', schema.contracts.number],
  ['sale', schema.sales.number],
  ['saleLine', schema.saleLines.titleSnapshot],
  ['heldCart', schema.heldCarts.name],
  ['cashMovement', schema.cashMovements.reason],
];

function getAmountCents({ payload }: PendingChange): number | null {
  const amountCents = payload.totalCents ?? payload.amountCents;
  return typeof amountCents === 'number' ? amountCents : null;
}

/** Like `listChanges`, with what a person needs to recognize each change. */
export async function listDescribedChanges(
  db: Db,
  status: PendingChange['status'],
  beforeSequence?: number,
): Promise<Page<DescribedChange, number>> {
  const page = await listChanges(db, status, beforeSequence);
  const subjectsByRowId = new Map<string, string>();
  for (const [entity, subject] of SUBJECT_COLUMNS) {
    const rowIds = page.rows.filter((row) => row.entity === entity).map((row) => row.entityId);
    if (rowIds.length === 0) continue;
    const table = getEntityTable(entity);
    const rows = await db
      .select({ id: table.id, subject })
      .from(table)
      .where(inList(table.id, rowIds));
    for (const row of rows) {
      if (typeof row.subject === 'string' && row.subject) subjectsByRowId.set(row.id, row.subject);
    }
  }
  return {
    ...page,
    rows: page.rows.map((change) => ({
      ...change,
      subject: subjectsByRowId.get(change.entityId) ?? null,
      amountCents: getAmountCents(change),
    })),
  };
}
