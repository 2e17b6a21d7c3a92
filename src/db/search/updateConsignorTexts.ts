import { eq, isNull, sql } from 'drizzle-orm';

import { getSortKey } from '@/domain/names';
import { normalizeSearchText } from '@/domain/text';

import type { Db, LocalDatabase } from '../localDatabase';
import { consignors } from '../schema';
import { consignorSearchTexts } from './tables';

/** Bounds the time for which one transaction delays other statements. */
const BATCH_SIZE = 500;

const isStale = isNull(consignorSearchTexts.sortKey);

async function updateNextBatch(db: Db): Promise<void> {
  const rows = await db
    .select({
      id: consignors.id,
      name: consignors.name,
      phone: consignors.phone,
      email: consignors.email,
    })
    .from(consignorSearchTexts)
    .innerJoin(consignors, eq(consignors.id, consignorSearchTexts.consignorId))
    .where(isStale)
    .limit(BATCH_SIZE);
  const entries = rows.map(({ id, name, phone, email }) => [
    id,
    getSortKey(name),
    normalizeSearchText([name, email, phone, phone?.replace(/\D/g, '')].join(' ')),
  ]);
  await db.run(sql`insert or replace into ${consignorSearchTexts} (consignor_id, sort_key, text)
    select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(entries)})`);
}

/** Calculates the sort key and search text of each consignor that is new or was edited. */
export async function updateConsignorTexts(database: LocalDatabase): Promise<void> {
  while (await database.db.select().from(consignorSearchTexts).where(isStale).limit(1).get()) {
    await database.runTransaction(updateNextBatch);
  }
}
