import { sql } from 'drizzle-orm';

import { LIMITS } from '@/constants/limits';
import { t } from '@/i18n';
import type { Table } from '@/import/Table';

import { insertRows } from '../bulk';
import type { LocalDatabase } from '../localDatabase';
import { updateConsignor } from '../mutations/consignors';
import { createContainer } from '../mutations/containers';
import type { MutationContext } from '../mutations/context';
import { allocateSkus } from '../mutations/itemCodes';
import { createItems } from '../mutations/items';
import { createLocation } from '../mutations/locations';
import { addAdjustment } from '../mutations/payouts';
import { consignors, importJobs } from '../schema';
import { updateSearchIndex } from '../search/updateSearchIndex';
import {
  splitIntoBatches,
  yieldToEventLoop,
  type PlannedConsignor,
  type PlannedItem,
} from './batches';
import { createReadContext, getImportShop, listNewLocations, planImport } from './previewImport';
import type { NewReferences } from './ReferenceResolver';

export interface ImportTarget {
  database: LocalDatabase;
  mutate: <Result>(mutation: (context: MutationContext) => Promise<Result>) => Promise<Result>;
}

/** Not bulk changes: the server must have these rows before the items that refer to them. */
async function writeReferences(context: MutationContext, references: NewReferences): Promise<void> {
  for (const category of references.categories) await context.createRow('category', category);
  for (const { code, ...container } of references.containers) {
    if (code === null) await createContainer(context, container);
    else await context.createRow('container', { ...container, code });
  }
  if (references.consignors.length === 0) return;
  const rows = references.consignors.map((consignor) => ({ ...consignor, createdAt: context.now }));
  await insertRows(context.db, consignors, rows);
  await context.queueChanges(
    rows.map((row) => ({ entity: 'consignor', entityId: row.id, op: 'create', payload: row })),
  );
}

async function writeConsignors(
  context: MutationContext,
  planned: readonly PlannedConsignor[],
): Promise<void> {
  const reason = t('import.openingBalance');
  for (const { id, missingFields: fields, adjustmentId, balanceCents: amountCents } of planned) {
    if (Object.keys(fields).length > 0) await updateConsignor(context, { id, fields });
    if (adjustmentId) {
      await addAdjustment(context, { adjustmentId, consignorId: id, amountCents, reason });
    }
  }
}

/** `fileCodes` keeps a generated SKU from taking the code of a later row. */
async function writeItems(
  context: MutationContext,
  planned: readonly PlannedItem[],
  fileCodes: readonly string[],
): Promise<void> {
  if (planned.length === 0) return;
  const prefix = `${context.shop.skuPrefix}-${context.registerCode}`;
  const reservedCodes = fileCodes.filter((code) => code.startsWith(prefix));
  const skus = await allocateSkus(
    context,
    planned.filter(({ item }) => !item.sku).length,
    reservedCodes,
  );
  const items = planned.map(({ item }) => ({ ...item, sku: item.sku ?? skus.shift() }));
  await createItems(context, { items, isBulk: true });
}

/**
 * Writes the rows that the shop lacks, in short transactions. Ids derive from the rows' values, so
 * calling it again after an interruption continues where it stopped.
 */
export async function runImport({ database, mutate }: ImportTarget, table: Table): Promise<void> {
  const { db } = database;

  async function commit(
    recordCount: number,
    write: (context: MutationContext) => Promise<unknown>,
  ): Promise<void> {
    await mutate(async (context) => {
      context.assertAllowed('importItems');
      await write(context);
      const writtenRecordCount = sql`${importJobs.writtenRecordCount} + ${recordCount}`;
      await context.db.update(importJobs).set({ writtenRecordCount });
    });
    // Otherwise the next search, at checkout, would wait for the whole import to be indexed.
    await updateSearchIndex(database);
    await yieldToEventLoop();
  }

  const readContext = await createReadContext(db, table);
  for (const name of listNewLocations(readContext)) {
    const location = { name, address: '', latitude: null, longitude: null };
    // A row with a longer name is left out.
    if (name.length > LIMITS.maxNameLength) continue;
    await commit(0, (context) => createLocation(context, location));
  }

  const fileCodes = [...table.iterateValues('sku', 'barcode')];
  for await (const batch of planImport(db, { ...readContext, shop: await getImportShop(db) })) {
    // The references share the first transaction. Quantities can make a batch's items too many for one.
    const [firstItems = [], ...furtherItems] = splitIntoBatches(batch.items);
    await commit(batch.consignors.length + firstItems.length, async (context) => {
      await writeReferences(context, batch.references);
      await writeConsignors(context, batch.consignors);
      await writeItems(context, firstItems, fileCodes);
    });
    for (const planned of furtherItems) {
      await commit(planned.length, (context) => writeItems(context, planned, fileCodes));
    }
  }
  await database.runTransaction((transaction) =>
    transaction.update(importJobs).set({ isComplete: true }),
  );
}
