import { randomInt, randomUUID } from 'node:crypto';
import { and, desc, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { invites, members } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { Caller, UserCaller } from '../../middleware/authenticate.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { getEffectivePlan } from '../plans/effectivePlan.js';
import { field } from '../sync/schemas/fields.js';
import { beginShopWrite, type Shop } from '../sync/shopWrite.js';
import { issueShopSession, lockUserWithoutShop, type ShopSession } from './membership.js';

const INVITE_TTL_MS = 7 * DAY_MS;
const CODE_LENGTH = 10;
/** Omits the characters that are mistaken for each other: 0 and O; 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const inviteSchema = z
  .object({
    id: field.id,
    code: z.string(),
    createdAt: field.isoInstant,
    expiresAt: field.isoInstant,
  })
  .meta({ id: 'Invite' });
type Invite = z.infer<typeof inviteSchema>;

export const inviteCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s\p{Dash}]/gu, '').toUpperCase())
  .min(1)
  .describe('Letter case, spaces and dashes are ignored.');

function generateInviteCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

function toWireInvite({ id, code, createdAt, expiresAt }: typeof invites.$inferSelect): Invite {
  return { id, code, createdAt: createdAt.toISOString(), expiresAt: expiresAt.toISOString() };
}

function assertPlanAllowsMembers(shop: Shop, now: Date): void {
  const plan = getEffectivePlan(shop, now);
  if (plan === 'expired') throw new ApiError('plan_expired', "The shop's plan has expired");
  if (plan === 'single') throw new ApiError('plan_limit', 'The single plan allows 1 member');
}

export function createInvite({ db, clock }: AppContext, caller: Caller): Promise<Invite> {
  return db.transaction(async (tx) => {
    const { shop } = await beginShopWrite(tx, caller.shopId);
    const now = clock.now();
    assertPlanAllowsMembers(shop, now);
    const [invite] = await tx
      .insert(invites)
      .values({
        shopId: shop.id,
        code: generateInviteCode(),
        createdByMemberId: caller.memberId,
        createdAt: now,
        expiresAt: addMilliseconds(now, INVITE_TTL_MS),
      })
      .returning();
    return toWireInvite(invite!);
  });
}

export async function listInvites({ db, clock }: AppContext, caller: Caller): Promise<Invite[]> {
  const rows = await db
    .select()
    .from(invites)
    .where(and(eq(invites.shopId, caller.shopId), gt(invites.expiresAt, clock.now())))
    .orderBy(desc(invites.createdAt));
  return rows.map(toWireInvite);
}

export async function revokeInvite(
  { db }: AppContext,
  caller: Caller,
  inviteId: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(invites)
    .where(and(eq(invites.shopId, caller.shopId), eq(invites.id, inviteId)));
  if (rowCount === 0) throw new ApiError('not_found', `Invite ${inviteId} does not exist`);
}

export async function acceptInvite(
  context: AppContext,
  caller: UserCaller,
  code: string,
): Promise<ShopSession> {
  const now = context.clock.now();
  const isValidInvite = and(eq(invites.code, code), gt(invites.expiresAt, now));
  const invalidCodeError = new ApiError('invalid_invite_code', 'code is unknown, used or expired');

  const rows = await context.db.transaction(async (tx) => {
    const { id: userId, displayName } = await lockUserWithoutShop(tx, caller.userId);
    const [invite] = await tx.select().from(invites).where(isValidInvite);
    if (!invite) throw invalidCodeError;

    // Every writer locks the shop before its invites; the opposite order could deadlock.
    const { shop, version } = await beginShopWrite(tx, invite.shopId);
    const { rowCount } = await tx.delete(invites).where(isValidInvite);
    if (rowCount === 0) throw invalidCodeError;
    assertPlanAllowsMembers(shop, now);

    const [member] = await tx
      .insert(members)
      .values({ shopId: shop.id, version, id: randomUUID(), userId, displayName, role: 'staff' })
      .returning();
    return { shop, member: member! };
  });
  return issueShopSession(context, caller, rows);
}
