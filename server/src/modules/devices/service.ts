import { and, desc, eq, gt, isNull, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { devices, members, sessions, shops } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { Caller } from '../../middleware/authenticate.js';
import { revokeSessions } from '../auth/sessions.js';
import { field } from '../sync/schemas/fields.js';
import { beginShopWrite, type Shop } from '../sync/shopWrite.js';
import { formatRegisterCode, parseRegisterCode } from './registerCode.js';

export const deviceRegistrationSchema = z.object({
  id: field.id,
  name: field.shortText.trim().optional(),
  registerCode: z
    .string()
    .regex(/^[A-Z]{1,6}$/)
    .optional()
    .describe('The code that the device already has. It keeps it after a restore from backup.'),
});

export const signedInDeviceSchema = z
  .object({
    sessionId: field.id,
    memberId: field.id,
    memberName: z.string(),
    deviceId: field.id.nullable(),
    registerCode: z.string().nullable(),
    name: z.string().nullable(),
    signedInAt: field.isoInstant,
    lastSyncedAt: field.isoInstant.nullable(),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SignedInDevice' });

/** A claimed code is granted if it lies in the range that a restore skipped, and is still free. */
async function allocateRegisterCode(
  tx: Transaction,
  shop: Shop,
  claimedCode?: string,
): Promise<string> {
  if (claimedCode && parseRegisterCode(claimedCode) <= shop.registerCount) {
    const hasClaimedCode = and(eq(devices.shopId, shop.id), eq(devices.registerCode, claimedCode));
    if ((await tx.$count(devices, hasClaimedCode)) === 0) return claimedCode;
  }
  const registerCount = shop.registerCount + 1;
  await tx.update(shops).set({ registerCount }).where(eq(shops.id, shop.id));
  return formatRegisterCode(registerCount);
}

export async function registerDevice(
  context: AppContext,
  { shopId, memberId, sessionId }: Caller,
  { id, name, registerCode: claimedCode }: z.output<typeof deviceRegistrationSchema>,
): Promise<{ id: string; registerCode: string }> {
  const registerCode = await context.db.transaction(async (tx) => {
    const { shop, version } = await beginShopWrite(tx, shopId);
    const [device] = await tx
      .select()
      .from(devices)
      .where(and(eq(devices.shopId, shopId), eq(devices.id, id)));
    if (device && device.memberId !== memberId) {
      throw new ApiError('device_taken', `Device ${id} belongs to another member`);
    }

    const code = device?.registerCode ?? (await allocateRegisterCode(tx, shop, claimedCode));
    await tx
      .insert(devices)
      .values({ shopId, id, version, memberId, name, registerCode: code })
      .onConflictDoUpdate({ target: [devices.shopId, devices.id], set: { name, version } });
    await tx.update(sessions).set({ deviceId: id }).where(eq(sessions.id, sessionId));
    return code;
  });

  // A device that signed out while offline has left its previous session behind.
  await revokeSessions(
    context,
    eq(sessions.shopId, shopId),
    eq(sessions.deviceId, id),
    ne(sessions.id, sessionId),
  );
  return { id, registerCode };
}

export async function listSignedInDevices(
  { db, clock }: AppContext,
  caller: Caller,
): Promise<z.infer<typeof signedInDeviceSchema>[]> {
  const { shopId } = caller;
  const rows = await db
    .select({
      sessionId: sessions.id,
      memberId: members.id,
      memberName: members.displayName,
      deviceId: devices.id,
      registerCode: devices.registerCode,
      name: devices.name,
      signedInAt: sessions.createdAt,
      lastSyncedAt: sessions.lastSyncedAt,
    })
    .from(sessions)
    .innerJoin(members, and(eq(members.shopId, shopId), eq(members.id, sessions.memberId)))
    .leftJoin(devices, and(eq(devices.shopId, shopId), eq(devices.id, sessions.deviceId)))
    .where(
      and(
        eq(sessions.shopId, shopId),
        eq(members.active, true),
        isNull(sessions.revokedAt),
        gt(sessions.expiresAt, clock.now()),
      ),
    )
    .orderBy(desc(sessions.createdAt));
  return rows.map((row) => ({
    ...row,
    signedInAt: row.signedInAt.toISOString(),
    lastSyncedAt: row.lastSyncedAt?.toISOString() ?? null,
    isCurrent: row.sessionId === caller.sessionId,
  }));
}

export async function signOutDevice(
  context: AppContext,
  { shopId }: Caller,
  sessionId: string,
): Promise<void> {
  const revokedCount = await revokeSessions(
    context,
    eq(sessions.shopId, shopId),
    eq(sessions.id, sessionId),
  );
  if (revokedCount === 0) throw new ApiError('not_found', `Session ${sessionId} does not exist`);
}
