import { and, desc, eq, gt } from 'drizzle-orm';

import type { PlainDate } from '@/domain/period';

import type { Db } from '../localDatabase';
import { consignors, contracts, items, type Consignor } from '../schema';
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
