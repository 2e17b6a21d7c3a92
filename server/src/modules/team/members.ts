import { and, eq, max } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { invites, members, sessions, users } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { Caller } from '../../middleware/authenticate.js';
import { assignSeats } from '../plans/seats.js';
import { field } from '../sync/schemas/fields.js';
import { memberSchema } from '../sync/schemas/shops.js';
import { beginShopWrite } from '../sync/shopWrite.js';
import { toWireMember } from '../sync/wireRows.js';
import { listActiveMembers, updateMember, type MemberRow } from './memberQueries.js';

export const teamMemberSchema = z
  .object({
    ...memberSchema.shape,
    email: z.string().nullable(),
    lastSyncedAt: field.isoInstant.nullable(),
  })
  .meta({ id: 'TeamMember' });

export async function listTeam(
  { db }: AppContext,
  { shopId }: Caller,
): Promise<z.infer<typeof teamMemberSchema>[]> {
  const rows = await db
    .select({ member: members, email: users.email, lastSyncedAt: max(sessions.lastSyncedAt) })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(sessions, and(eq(sessions.shopId, shopId), eq(sessions.memberId, members.id)))
    .where(and(eq(members.shopId, shopId), eq(members.active, true)))
    .groupBy(members.shopId, members.id, users.id)
    .orderBy(members.role, members.displayName);
  return rows.map(({ member, email, lastSyncedAt }) => ({
    ...toWireMember(member),
    email,
    lastSyncedAt: lastSyncedAt?.toISOString() ?? null,
  }));
}

interface MemberKey {
  shopId: string;
  memberId: string;
}

/** Changes an active member's role or removes the member, provided that an owner remains. */
async function changeMembership(
  tx: Transaction,
  { shopId, memberId }: MemberKey,
  values: Partial<Pick<MemberRow, 'role' | 'active' | 'removedAt'>>,
): Promise<void> {
  const write = await beginShopWrite(tx, shopId);
  const activeMembers = await listActiveMembers(tx, shopId);
  const member = activeMembers.find(({ id }) => id === memberId);
  if (!member) throw new ApiError('not_found', `Member ${memberId} does not exist`);

  if (values.role !== 'owner') {
    if (!activeMembers.some(({ id, role }) => id !== memberId && role === 'owner')) {
      throw new ApiError('last_owner', `Member ${memberId} is the shop's only owner`);
    }
    // An unused code would let a former owner back in.
    await tx
      .delete(invites)
      .where(and(eq(invites.shopId, shopId), eq(invites.createdByMemberId, memberId)));
  }
  await updateMember(tx, member, { ...values, version: write.version });
  await assignSeats(tx, write);
}

export function changeRole(
  tx: Transaction,
  key: MemberKey,
  role: MemberRow['role'],
): Promise<void> {
  return changeMembership(tx, key, { role });
}

export function removeMember(tx: Transaction, key: MemberKey, removedAt: Date): Promise<void> {
  return changeMembership(tx, key, { active: false, removedAt });
}
