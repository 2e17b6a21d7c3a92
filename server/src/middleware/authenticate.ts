import { and, eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { AppContext } from '../context.js';
import type { Database } from '../db/client.js';
import { members, sessions } from '../db/schema/index.js';
import { ApiError } from '../errors.js';
import { assertMembershipNotEnded, createMemberRemovedError } from '../modules/auth/sessions.js';
import { createTokenError, verifyToken, type TokenClaims } from '../modules/auth/tokens.js';
import type { MemberRow } from '../modules/team/memberQueries.js';

export interface UserCaller {
  userId: string;
  sessionId: string;
}

export interface Caller extends UserCaller {
  shopId: string;
  memberId: string;
  role: 'owner' | 'staff';
  isReadOnly: boolean;
  /** Non-null only on a route with `allowRemovedMember`. */
  removedAt: Date | null;
  tokenExpiresAt: Date;
}

export interface CallerByAccess {
  public: undefined;
  user: UserCaller;
  member: Caller;
  owner: Caller;
}
export type Access = keyof CallerByAccess;

interface IdentityQuery {
  execute(values: {
    sessionId: string;
  }): Promise<{ revokedAt: Date | null; member: MemberRow | null }[]>;
}

/** Every request runs this query, so it is built and planned once. */
const identityQueries = new WeakMap<Database, IdentityQuery>();

function prepareIdentityQuery(db: Database): IdentityQuery {
  return db
    .select({ revokedAt: sessions.revokedAt, member: members })
    .from(sessions)
    .leftJoin(members, and(eq(members.shopId, sessions.shopId), eq(members.id, sessions.memberId)))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('load_identity');
}

/** Reads the session and the member from the database, so that a revocation acts at once. */
async function loadIdentity(
  context: AppContext,
  accessToken: string,
  allowRemovedMember: boolean,
): Promise<{ claims: TokenClaims; member: MemberRow | null }> {
  const claims = await verifyToken(context, 'access', accessToken);
  const query = identityQueries.get(context.db) ?? prepareIdentityQuery(context.db);
  identityQueries.set(context.db, query);
  const [row] = await query.execute({ sessionId: claims.sessionId });

  if (!row) await assertMembershipNotEnded(context.db, claims);
  if (!row || row.revokedAt) throw createTokenError('access', 'belongs to an ended session');
  if (row.member?.removedAt && !allowRemovedMember) throw createMemberRemovedError();
  return { claims, member: row.member };
}

export async function authenticateMember(
  context: AppContext,
  accessToken: string,
  { allowRemovedMember = false } = {},
): Promise<Caller> {
  const { claims, member } = await loadIdentity(context, accessToken, allowRemovedMember);
  if (!member) throw new ApiError('shop_required', 'The user has not created or joined a shop');
  return {
    userId: claims.userId,
    sessionId: claims.sessionId,
    shopId: member.shopId,
    memberId: member.id,
    role: member.role,
    isReadOnly: member.isReadOnly,
    removedAt: member.removedAt,
    tokenExpiresAt: new Date(claims.exp * 1000),
  };
}

export async function authenticate(
  context: AppContext,
  request: Request,
  { access, allowRemovedMember = false }: { access: Access; allowRemovedMember?: boolean },
): Promise<CallerByAccess[Access]> {
  if (access === 'public') return undefined;

  const accessToken = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!accessToken) throw createTokenError('access', 'is missing from the Authorization header');

  if (access === 'user') {
    const { claims } = await loadIdentity(context, accessToken, allowRemovedMember);
    return { userId: claims.userId, sessionId: claims.sessionId };
  }
  const caller = await authenticateMember(context, accessToken, { allowRemovedMember });
  if (access === 'owner' && caller.role !== 'owner') {
    throw new ApiError('role_forbidden', 'This route requires the owner role');
  }
  return caller;
}
