import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { locations } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { Caller } from '../../middleware/authenticate.js';
import { updateShop } from '../shops/service.js';
import { beginShopWrite, type Shop } from '../sync/shopWrite.js';
import type { Purchase, SubscriptionPlan } from './receiptVerifier.js';
import { assignSeats } from './seats.js';

/** The owner's choice while that location exists, or else the least recently changed one. */
async function pickPrimaryLocationId(tx: Transaction, shop: Shop): Promise<string | undefined> {
  const isChosen = sql`${locations.id} is not distinct from ${shop.primaryLocationId}`;
  const [location] = await tx
    .select({ id: locations.id })
    .from(locations)
    .where(and(eq(locations.shopId, shop.id), isNull(locations.deletedAt)))
    .orderBy(desc(isChosen), locations.version)
    .limit(1);
  return location?.id;
}

/** For a shop that leaves its plan at `now`: until when it had the network plan's features. */
function getNetworkEndTime({ plan, trialEndsAt, networkEndedAt }: Shop, now: Date): Date | null {
  if (plan === 'trial') return trialEndsAt < now ? trialEndsAt : now;
  return plan === 'network' ? now : networkEndedAt;
}

export function setPlan(
  { db, clock }: Pick<AppContext, 'db' | 'clock'>,
  { shopId, memberId }: { shopId: string; memberId?: string },
  plan: SubscriptionPlan,
): Promise<Shop> {
  return db.transaction(async (tx) => {
    const write = await beginShopWrite(tx, shopId);
    // A trial is not a subscription: it ends at trialEndsAt, whatever has lapsed in the store.
    const isTrialUnaffected = write.shop.plan === 'trial' && plan === 'expired';
    if (write.shop.plan === plan || isTrialUnaffected) return write.shop;

    const now = clock.now();
    const shop = await updateShop(tx, write, {
      plan,
      planChangedAt: now,
      networkEndedAt: getNetworkEndTime(write.shop, now),
      ...(plan === 'single' && { primaryLocationId: await pickPrimaryLocationId(tx, write.shop) }),
    });
    await assignSeats(tx, { shop, version: write.version }, memberId);
    return shop;
  });
}

export async function verifySubscription(
  context: AppContext,
  caller: Caller,
  purchase: Purchase,
): Promise<Shop> {
  const plan = await context.receiptVerifier.verifyReceipt(purchase);
  if (!plan) throw new ApiError('invalid_receipt', 'receipt could not be verified');
  return setPlan(context, caller, plan);
}
