import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/index.js';
import type { Language } from '../../mail/languages.js';
import { MAIL_MESSAGES } from '../../mail/messages.js';
import type { Caller, UserCaller } from '../../middleware/authenticate.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { updateShop } from '../shops/service.js';
import { beginShopWrite, type Shop } from '../sync/shopWrite.js';
import { findActiveMember } from '../team/memberQueries.js';
import { removeMember } from '../team/members.js';
import { listOwnerRecipients, sendConfirmations } from './ownerMail.js';

const DELETION_GRACE_MS = 30 * DAY_MS;

/** Schedules the deletion, or cancels it with null. A repeated request changes nothing. */
async function setDeletionTime(
  context: AppContext,
  { shopId, userId, language }: Caller & { language: Language },
  deletionScheduledAt: Date | null,
): Promise<Shop> {
  await context.db.update(users).set({ language }).where(eq(users.id, userId));
  const { shop, recipients } = await context.db.transaction(async (tx) => {
    const write = await beginShopWrite(tx, shopId);
    const isRepeated = Boolean(write.shop.deletionScheduledAt) === Boolean(deletionScheduledAt);
    if (isRepeated) return { shop: write.shop, recipients: [] };
    return {
      shop: await updateShop(tx, write, { deletionScheduledAt }),
      recipients: await listOwnerRecipients(tx, shopId),
    };
  });

  await sendConfirmations(context, recipients, (recipientLanguage) => {
    const messages = MAIL_MESSAGES[recipientLanguage];
    if (!deletionScheduledAt) return messages.deletionCancelled({ shopName: shop.name });
    const date = deletionScheduledAt.toLocaleDateString(recipientLanguage, {
      dateStyle: 'long',
      timeZone: shop.timeZone,
    });
    return messages.deletionScheduled({ shopName: shop.name, date });
  });
  return shop;
}

export function scheduleShopDeletion(
  context: AppContext,
  caller: Caller,
  language: Language,
): Promise<Shop> {
  const deletionScheduledAt = addMilliseconds(context.clock.now(), DELETION_GRACE_MS);
  return setDeletionTime(context, { ...caller, language }, deletionScheduledAt);
}

export function cancelShopDeletion(
  context: AppContext,
  caller: Caller,
  language: Language,
): Promise<Shop> {
  return setDeletionTime(context, { ...caller, language }, null);
}

/** The member's row stays, because the shop's sales name their seller. */
export function deleteAccount({ db, clock }: AppContext, { userId }: UserCaller): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    const member = await findActiveMember(tx, userId);
    if (member) await removeMember(tx, { shopId: member.shopId, memberId: member.id }, clock.now());
    await tx.delete(users).where(eq(users.id, userId));
  });
}
