import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { sessions, users } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { Language } from '../../mail/languages.js';
import { addMilliseconds } from '../../time.js';
import { assertShopNotDeleted } from '../deletion/tombstones.js';
import { beginShopWrite } from '../sync/shopWrite.js';
import { toWireMember } from '../sync/wireRows.js';
import { findActiveMember, findMember, type MemberRow } from '../team/memberQueries.js';
import { REMOVED_MEMBER_GRACE_MS } from '../team/removalGrace.js';
import type { AuthSession } from './schemas.js';
import {
  createTokenError,
  REFRESH_TOKEN_TTL_MS,
  signToken,
  verifyToken,
  type TokenClaims,
} from './tokens.js';

export function createMemberRemovedError(): ApiError {
  return new ApiError('member_removed', 'The member was removed from the shop');
}

/** For a token whose session row is gone: throws the reason if the device must erase its copy. */
export async function assertMembershipNotEnded(
  db: Database,
  { shopId, memberId }: TokenClaims,
): Promise<void> {
  if (!shopId || !memberId) return;
  await assertShopNotDeleted(db, shopId);
  if ((await findMember(db, shopId, memberId))?.removedAt) throw createMemberRemovedError();
}

/** A session keeps its member for life; one without a member adopts the user's current one. */
async function resolveMember(
  { db, clock }: AppContext,
  { userId, shopId, memberId }: typeof sessions.$inferSelect,
): Promise<MemberRow | undefined> {
  if (!shopId || !memberId) return findActiveMember(db, userId);
  const member = await findMember(db, shopId, memberId);
  const removedAt = member?.removedAt;
  if (removedAt && addMilliseconds(removedAt, REMOVED_MEMBER_GRACE_MS) <= clock.now()) {
    throw createMemberRemovedError();
  }
  return member;
}

export async function issueTokens(context: AppContext, sessionId: string): Promise<AuthSession> {
  const { db, clock } = context;
  const [row] = await db
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
  if (!row) throw createTokenError('access', 'belongs to an ended session');
  const { session, user } = row;

  const member = await resolveMember(context, session);
  const membership = { shopId: member?.shopId, memberId: member?.id };
  await db
    .update(sessions)
    .set({ ...membership, expiresAt: addMilliseconds(clock.now(), REFRESH_TOKEN_TTL_MS) })
    .where(eq(sessions.id, sessionId));

  const claims = {
    ...membership,
    userId: user.id,
    sessionId,
    role: member?.role,
    generation: session.refreshGeneration + 1,
  };
  return {
    accessToken: await signToken(context, 'access', claims),
    refreshToken: await signToken(context, 'refresh', claims),
    user: {
      id: user.id,
      email: user.email,
      displayName: user.displayName,
      hasPassword: user.passwordHash !== null,
    },
    member: member ? toWireMember(member) : null,
  };
}

export async function startSession(
  context: AppContext,
  userId: string,
  language: Language,
): Promise<AuthSession> {
  const { db, clock } = context;
  const sessionId = crypto.randomUUID();
  await db.update(users).set({ language }).where(eq(users.id, userId));
  await db.insert(sessions).values({
    id: sessionId,
    userId,
    createdAt: clock.now(),
    expiresAt: addMilliseconds(clock.now(), REFRESH_TOKEN_TTL_MS),
  });
  return issueTokens(context, sessionId);
}

/** Ends the sessions that match all `conditions` and their live connections. Returns the count. */
export async function revokeSessions(
  { db, clock }: AppContext,
  ...conditions: [SQL, ...SQL[]]
): Promise<number> {
  const revokedSessions = await db
    .update(sessions)
    .set({ revokedAt: clock.now() })
    .where(and(isNull(sessions.revokedAt), ...conditions))
    .returning({ shopId: sessions.shopId });
  // Live connections authenticate again whenever their shop changes.
  for (const shopId of new Set(revokedSessions.map((session) => session.shopId))) {
    if (shopId) await db.transaction((tx) => beginShopWrite(tx, shopId));
  }
  return revokedSessions.length;
}

/**
 * Rotates the refresh token. A token stays valid until its successor has been presented, so a
 * client that lost the response can retry. Presenting it after that means that two parties hold
 * the session, and revokes it.
 */
export async function refreshSession(
  context: AppContext,
  refreshToken: string,
): Promise<AuthSession> {
  const claims = await verifyToken(context, 'refresh', refreshToken);
  const isThisSession = eq(sessions.id, claims.sessionId);
  const [session] = await context.db
    .update(sessions)
    .set({ refreshGeneration: sql`greatest(${sessions.refreshGeneration}, ${claims.generation})` })
    .where(isThisSession)
    .returning();

  if (!session) await assertMembershipNotEnded(context.db, claims);
  if (!session || session.revokedAt) {
    throw createTokenError('refresh', 'belongs to an ended session');
  }
  if (claims.generation < session.refreshGeneration) {
    await revokeSessions(context, isThisSession);
    throw createTokenError('refresh', 'has been superseded');
  }
  return issueTokens(context, session.id);
}

export async function endSession(context: AppContext, refreshToken: string): Promise<void> {
  const { sessionId } = await verifyToken(context, 'refresh', refreshToken);
  await revokeSessions(context, eq(sessions.id, sessionId));
}
