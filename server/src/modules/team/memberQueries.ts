import { and, asc, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { members } from '../../db/schema/index.js';

export type MemberRow = typeof members.$inferSelect;

export async function findMember(
  db: Database | Transaction,
  shopId: string,
  memberId: string,
): Promise<MemberRow | undefined> {
  const [member] = await db
    .select()
    .from(members)
    .where(and(eq(members.shopId, shopId), eq(members.id, memberId)));
  return member;
}

/** A user is an active member of one shop at most. */
export async function findActiveMember(
  db: Database | Transaction,
  userId: string,
): Promise<MemberRow | undefined> {
  const [member] = await db
    .select()
    .from(members)
    .where(and(eq(members.userId, userId), eq(members.active, true)));
  return member;
}

export function listActiveMembers(
  db: Database | Transaction,
  shopId: string,
): Promise<MemberRow[]> {
  return db
    .select()
    .from(members)
    .where(and(eq(members.shopId, shopId), eq(members.active, true)))
    .orderBy(asc(members.displayName), asc(members.id));
}

/** `version` comes from `beginShopWrite`. */
export async function updateMember(
  tx: Transaction,
  { shopId, id }: MemberRow,
  values: Partial<MemberRow> & { version: number },
): Promise<void> {
  await tx
    .update(members)
    .set(values)
    .where(and(eq(members.shopId, shopId), eq(members.id, id)));
}
