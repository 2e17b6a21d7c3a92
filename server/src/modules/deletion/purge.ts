import { and, eq, inArray, lte, ne, notExists } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import {
  invites,
  members,
  passwordResetCodes,
  rateLimits,
  sessions,
  shops,
  users,
} from '../../db/schema/index.js';
import { MAIL_MESSAGES } from '../../mail/messages.js';
import { BACKUP_RETENTION_DAYS } from '../backups/backupDirectory.js';
import { beginShopWrite } from '../sync/shopWrite.js';
import { listOwnerRecipients, sendConfirmations } from './ownerMail.js';
import { insertShopTombstone } from './tombstones.js';

/** Deletes the accounts of present and former members, unless they now work in another shop. */
async function deleteShopAccounts(tx: Transaction, shopId: string): Promise<void> {
  const shopUserIds = tx
    .select({ userId: members.userId })
    .from(members)
    .where(eq(members.shopId, shopId));
  const otherMembership = tx
    .select()
    .from(members)
    .where(and(eq(members.userId, users.id), ne(members.shopId, shopId), eq(members.active, true)));
  await tx.delete(users).where(and(inArray(users.id, shopUserIds), notExists(otherMembership)));
}

async function purgeShop(context: AppContext, shopId: string): Promise<void> {
  const { db, clock, photoStorage } = context;
  const purged = await db.transaction(async (tx) => {
    const { shop } = await beginShopWrite(tx, shopId);
    // An owner may have cancelled before the lock was taken.
    if (!shop.deletionScheduledAt || shop.deletionScheduledAt > clock.now()) return undefined;

    const recipients = await listOwnerRecipients(tx, shopId);
    await deleteShopAccounts(tx, shopId);
    await tx.delete(shops).where(eq(shops.id, shopId));
    await insertShopTombstone(tx, shopId);
    // Before the commit: if this fails, the shop's row remains and the next run tries again.
    await photoStorage.deleteShop(shopId);
    return { shopName: shop.name, recipients };
  });
  if (!purged) return;

  await sendConfirmations(context, purged.recipients, (language) =>
    MAIL_MESSAGES[language].shopDeleted({
      shopName: purged.shopName,
      retentionDays: BACKUP_RETENTION_DAYS,
    }),
  );
}

/** Deletes the shops whose grace period has ended. One that fails does not hold up the others. */
export async function purgeDueShops(context: AppContext): Promise<void> {
  const dueShops = await context.db
    .select({ shopId: shops.id })
    .from(shops)
    .where(lte(shops.deletionScheduledAt, context.clock.now()));
  for (const { shopId } of dueShops) {
    await purgeShop(context, shopId).catch((error: unknown) =>
      context.logger.error({ err: error, shopId }, 'Purging a shop failed'),
    );
  }
}

export async function purgeExpiredRows({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(invites).where(lte(invites.expiresAt, now));
  await db.delete(passwordResetCodes).where(lte(passwordResetCodes.expiresAt, now));
  await db.delete(rateLimits).where(lte(rateLimits.resetAt, now));
}
