import { and, desc, eq, gt, isNull, ne, or, sql } from 'drizzle-orm';

import { sortByName } from '@/domain/names';
import type { PlainDate } from '@/domain/period';

import type { Db } from '../localDatabase';
import { consignorBalances, consignors, contracts, items, type Consignor } from '../schema';
import { getBalanceCents } from './balances';
import { isActiveItem } from './catalog';

export type ConsignorName = Pick<Consignor, 'id' | 'name'>;

export interface ConsignorEntry extends Pick<Consignor, 'id' | 'name' | 'phone' | 'email'> {
  balanceCents: number;
}

/** A consignor can be deleted only while both values are zero. */
export interface ConsignorUsage {
  balanceCents: number;
  activeItemCount: number;
}

export async function listConsignorNames(db: Db): Promise<ConsignorName[]> {
  const rows = await db
    .select({ id: consignors.id, name: consignors.name })
    .from(consignors)
    .where(isNull(consignors.deletedAt));
  return sortByName(rows);
}

/** By name. A deleted consignor is included while its balance is not zero. */
export async function listConsignorEntries(db: Db): Promise<ConsignorEntry[]> {
  const { id, name, phone, email } = consignors;
  const balanceCents = sql<number>`coalesce(${consignorBalances.balanceCents}, 0)`;
  const rows = await db
    .select({ id, name, phone, email, balanceCents })
    .from(consignors)
    .leftJoin(consignorBalances, eq(consignorBalances.consignorId, id))
    .where(or(isNull(consignors.deletedAt), ne(balanceCents, 0)));
  return sortByName(rows);
}

/** Also resolves to a deleted consignor, whose name old records still show. */
export async function findConsignor(db: Db, id: string): Promise<Consignor | null> {
  return (await db.select().from(consignors).where(eq(consignors.id, id)).get()) ?? null;
}

export async function getConsignorUsage(db: Db, id: string): Promise<ConsignorUsage> {
  return {
    balanceCents: await getBalanceCents(db, id),
    activeItemCount: await db.$count(items, and(eq(items.consignorId, id), isActiveItem)),
  };
}

export function countSoldItems(db: Db, consignorId: string): Promise<number> {
  return db.$count(items, and(eq(items.consignorId, consignorId), eq(items.status, 'sold')));
}

/** Resolves to the commission of the latest signed, unexpired contract, or null without one. */
export async function findContractCommissionPct(
  db: Db,
  consignorId: string,
  today: PlainDate,
): Promise<number | null> {
  const [contract] = await db
    .select({ commissionPct: contracts.commissionPct })
    .from(contracts)
    .where(and(eq(contracts.consignorId, consignorId), gt(contracts.endDate, today)))
    .orderBy(desc(contracts.signedAt))
    .limit(1);
  return contract?.commissionPct ?? null;
}
