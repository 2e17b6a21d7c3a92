import { eq, sql } from 'drizzle-orm';

import { normalizeSearchText } from '@/domain/text';

import type { Db, LocalDatabase } from '../localDatabase';
import { consignors, items } from '../schema';
import { itemSearchQueue, itemSearchTexts } from './tables';

/** Bounds the time for which one transaction delays other statements. */
const BATCH_SIZE = 1_000;

async function indexNextBatch(db: Db): Promise<void> {
  const { createdAt, itemId } = itemSearchQueue;
  const rows = await db
    .select({
      createdAt,
      itemId,
      text: sql<string>`concat_ws(' ', ${items.title}, ${items.sku}, ${items.barcode}, ${items.brand}, ${consignors.name})`,
    })
    .from(itemSearchQueue)
    .leftJoin(items, eq(items.id, itemId))
    .leftJoin(consignors, eq(consignors.id, items.consignorId))
    .orderBy(createdAt, itemId)
    .limit(BATCH_SIZE);
  const lastRow = rows.at(-1);
  if (!lastRow) return;

  const entries = rows.map((row) => [row.itemId, normalizeSearchText(row.text)]);
  await db.run(sql`insert into ${itemSearchTexts} (item_id, text)
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(entries)}) where true
    on conflict (item_id) do update set text = excluded.text`);
  await db
    .delete(itemSearchQueue)
    .where(sql`(${createdAt}, ${itemId}) <= (${lastRow.createdAt}, ${lastRow.itemId})`);
}

/**
 * Indexes the items that triggers have queued. The text is normalized here and not in SQL, so that
 * the index and the query share one definition of case and accent folding.
 */
export async function updateSearchIndex(database: LocalDatabase): Promise<void> {
  while (await database.db.select().from(itemSearchQueue).limit(1).get()) {
    await database.runTransaction(indexNextBatch);
  }
}
