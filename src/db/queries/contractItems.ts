import { and, eq, getTableColumns, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';

import type { PlainDate } from '@/domain/period';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { contracts, items, type Item } from '../schema';
import { isActiveItem } from './catalog';

export type PricedItem = Item & { priceCents: number };

export interface EligibilityCriteria {
  consignorId: string;
  today: PlainDate;
  /** The items of an existing draft. They stay eligible when they sell before the signing. */
  draftItemIds?: readonly string[];
}

/** The consignor's priced items that are in stock and on no running contract, oldest first. */
export async function listEligibleItems(
  db: Db,
  { consignorId, today, draftItemIds = [] }: EligibilityCriteria,
): Promise<PricedItem[]> {
  return db
    .select({ ...getTableColumns(items), priceCents: sql<number>`${items.priceCents}` })
    .from(items)
    .leftJoin(contracts, eq(contracts.id, items.contractId))
    .where(
      and(
        eq(items.consignorId, consignorId),
        isNull(items.deletedAt),
        isNotNull(items.priceCents),
        or(
          eq(items.status, 'in_stock'),
          and(eq(items.status, 'sold'), inList(items.id, draftItemIds)),
        ),
        or(isNull(contracts.endDate), lte(contracts.endDate, today)),
      ),
    )
    .orderBy(items.createdAt, items.sku);
}

/** The consignor's active items that no contract lists, not even a draft, oldest first. */
export function listIntakeItems(db: Db, consignorId: string): Promise<Item[]> {
  const draftItemIds = sql`(select value from ${contracts}, json_each(${contracts}.item_ids)
    where ${contracts}.consignor_id = ${consignorId}
    and ${contracts}.status = 'draft' and ${contracts}.deleted_at is null)`;
  return db
    .select()
    .from(items)
    .where(
      and(
        eq(items.consignorId, consignorId),
        isActiveItem,
        isNull(items.contractId),
        sql`${items.id} not in ${draftItemIds}`,
      ),
    )
    .orderBy(items.createdAt, items.sku);
}
