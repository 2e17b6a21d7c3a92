import { and, count, desc, eq, getTableColumns, isNull, lte, sql, type SQL } from 'drizzle-orm';

import { ENDING_SOON_DAYS, type ContractState } from '@/domain/contract';
import { addPlainDays, type PlainDate } from '@/domain/period';

import type { Db } from '../localDatabase';
import { consignors, contracts, items, type Contract, type Item } from '../schema';
import { isActiveItem } from './catalog';
import { createPage, PAGE_SIZE, type Page } from './page';

export type ContractFilter = 'all' | 'attention' | 'draft';

export interface ContractCriteria {
  filter: ContractFilter;
  consignorId?: string;
  today: PlainDate;
}

export interface ContractEntry
  extends ContractState, Pick<Contract, 'id' | 'number' | 'commissionPct' | 'createdAt'> {
  consignorName: string;
  itemCount: number;
}

export type ContractCursor = Pick<Contract, 'id' | 'createdAt'>;

export interface ContractAttention {
  expiredCount: number;
  endingSoonCount: number;
}

/** Relates `items` to `contracts`. */
const isUndecidedItem = sql`${items}.contract_id = ${contracts}.id and ${isActiveItem}
  and ${items}.id not in (select value from json_each(${contracts}.decided_item_ids))`;

const undecidedItemCount = sql<number>`(select count(*) from ${items} where ${isUndecidedItem})`;

function buildAttentionCondition(today: PlainDate): SQL | undefined {
  return and(
    lte(contracts.endDate, addPlainDays(today, ENDING_SOON_DAYS)),
    sql`exists (select 1 from ${items} where ${isUndecidedItem})`,
  );
}

/** Newest first. */
export async function listContracts(
  db: Db,
  { filter, consignorId, today }: ContractCriteria,
  cursor?: ContractCursor,
): Promise<Page<ContractEntry, ContractCursor>> {
  const rows = await db
    .select({
      id: contracts.id,
      number: contracts.number,
      commissionPct: contracts.commissionPct,
      endDate: contracts.endDate,
      createdAt: contracts.createdAt,
      consignorName: consignors.name,
      itemCount: sql<number>`json_array_length(${contracts.itemIds})`,
      undecidedItemCount,
    })
    .from(contracts)
    .innerJoin(consignors, eq(consignors.id, contracts.consignorId))
    .where(
      and(
        isNull(contracts.deletedAt),
        consignorId === undefined ? undefined : eq(contracts.consignorId, consignorId),
        filter === 'attention' ? buildAttentionCondition(today) : undefined,
        filter === 'draft' ? isNull(contracts.endDate) : undefined,
        cursor &&
          sql`(${contracts.createdAt}, ${contracts.id}) < (${cursor.createdAt}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(contracts.createdAt), desc(contracts.id))
    .limit(PAGE_SIZE);
  return createPage(rows, ({ id, createdAt }) => ({ id, createdAt }));
}

/** Counts the contracts with undecided items that have expired or end within a week. */
export async function getContractAttention(db: Db, today: PlainDate): Promise<ContractAttention> {
  const row = await db
    .select({
      totalCount: count(),
      expiredCount: sql<number>`count(*) filter (where ${contracts.endDate} <= ${today})`,
    })
    .from(contracts)
    .where(buildAttentionCondition(today))
    .get();
  const { totalCount = 0, expiredCount = 0 } = row ?? {};
  return { expiredCount, endingSoonCount: totalCount - expiredCount };
}

export async function findContract(db: Db, id: string): Promise<Contract | null> {
  const condition = and(eq(contracts.id, id), isNull(contracts.deletedAt));
  return (await db.select().from(contracts).where(condition).get()) ?? null;
}

export function listUndecidedItems(db: Db, contractId: string): Promise<Item[]> {
  return db
    .select(getTableColumns(items))
    .from(contracts)
    .innerJoin(items, isUndecidedItem)
    .where(eq(contracts.id, contractId))
    .orderBy(items.createdAt, items.sku);
}
