import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { locations, members, shops } from '../../db/schema/index.js';
import type { UserCaller } from '../../middleware/authenticate.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { locationCreateSchema, locationSchema, shopSettingsFields } from '../sync/schemas/shops.js';
import type { Shop } from '../sync/shopWrite.js';
import { toWireLocation } from '../sync/wireRows.js';
import { issueShopSession, lockUserWithoutShop, shopSessionSchema } from '../team/membership.js';

const TRIAL_DURATION_MS = 30 * DAY_MS;

export const newShopSchema = z.object({
  name: shopSettingsFields.name,
  currency: shopSettingsFields.currency.default('EUR'),
  fractionDigits: shopSettingsFields.fractionDigits.optional(),
  timeZone: shopSettingsFields.timeZone,
  defaultCommissionPct: shopSettingsFields.defaultCommissionPct,
  skuPrefix: shopSettingsFields.skuPrefix.optional(),
  location: locationCreateSchema,
});

export const createdShopSchema = shopSessionSchema.extend({ location: locationSchema });

function proposeSkuPrefix(shopName: string): string {
  const letters = shopName
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z]/g, '');
  return letters.length < 2 ? 'SKU' : letters.slice(0, 3);
}

function getFractionDigits(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits!;
}

export async function createShop(
  context: AppContext,
  caller: UserCaller,
  { location: locationInput, ...settings }: z.output<typeof newShopSchema>,
): Promise<z.output<typeof createdShopSchema>> {
  const now = context.clock.now();
  const rows = await context.db.transaction(async (tx) => {
    const { id: userId, displayName } = await lockUserWithoutShop(tx, caller.userId);
    const [shop] = await tx
      .insert(shops)
      .values({
        ...settings,
        id: randomUUID(),
        fractionDigits: settings.fractionDigits ?? getFractionDigits(settings.currency),
        skuPrefix: settings.skuPrefix ?? proposeSkuPrefix(settings.name),
        address: locationInput.address,
        plan: 'trial',
        trialEndsAt: addMilliseconds(now, TRIAL_DURATION_MS),
        createdAt: now,
      })
      .returning();
    const syncColumns = { shopId: shop!.id, version: shop!.version };
    const [member] = await tx
      .insert(members)
      .values({ ...syncColumns, id: randomUUID(), userId, displayName, role: 'owner' })
      .returning();
    const [location] = await tx
      .insert(locations)
      .values({ ...locationInput, ...syncColumns, id: randomUUID() })
      .returning();
    return { shop: shop!, member: member!, location: location! };
  });
  const session = await issueShopSession(context, caller, rows);
  return { ...session, location: toWireLocation(rows.location) };
}

/** Updates the shop's row inside a write that `beginShopWrite` has started. */
export async function updateShop(
  tx: Transaction,
  { shop, version }: { shop: Shop; version: number },
  values: Partial<Shop>,
): Promise<Shop> {
  const [updatedShop] = await tx
    .update(shops)
    .set({ ...values, version })
    .where(eq(shops.id, shop.id))
    .returning();
  return updatedShop!;
}
