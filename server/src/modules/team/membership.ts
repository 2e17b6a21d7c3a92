import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { users } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { UserCaller } from '../../middleware/authenticate.js';
import { authSessionSchema } from '../auth/schemas.js';
import { issueTokens } from '../auth/sessions.js';
import { createTokenError } from '../auth/tokens.js';
import type { UserRow } from '../auth/userQueries.js';
import { memberSchema, shopSchema } from '../sync/schemas/shops.js';
import type { Shop } from '../sync/shopWrite.js';
import { toWireMember, toWireShop } from '../sync/wireRows.js';
import { findActiveMember, type MemberRow } from './memberQueries.js';

export const shopSessionSchema = z.object({
  ...authSessionSchema.shape,
  shop: shopSchema,
  member: memberSchema,
});
export type ShopSession = z.infer<typeof shopSessionSchema>;

/** Locks the user's row, so that concurrent requests cannot put one user into two shops. */
export async function lockUserWithoutShop(tx: Transaction, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw createTokenError('access', 'belongs to a deleted account');
  if (await findActiveMember(tx, userId)) {
    throw new ApiError('already_member', 'The user is already a member of a shop');
  }
  return user;
}

export async function issueShopSession(
  context: AppContext,
  { sessionId }: UserCaller,
  { shop, member }: { shop: Shop; member: MemberRow },
): Promise<ShopSession> {
  return {
    ...(await issueTokens(context, sessionId)),
    shop: toWireShop(shop, member.role),
    member: toWireMember(member),
  };
}
