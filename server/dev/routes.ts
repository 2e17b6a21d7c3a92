import { z } from 'zod';
import type { AppContext } from '../src/context.js';
import { defineRoute, type Route } from '../src/http/route.js';
import { runBackup, type BackupSettings } from '../src/modules/backups/backup.js';
import { purgeDueShops } from '../src/modules/deletion/purge.js';
import { updateShop } from '../src/modules/shops/service.js';
import { field } from '../src/modules/sync/schemas/fields.js';
import { beginShopWrite, type Shop } from '../src/modules/sync/shopWrite.js';
import type { AdjustableClock } from './AdjustableClock.js';

async function overwriteShop(
  { db }: AppContext,
  shopId: string,
  values: Partial<Shop>,
): Promise<void> {
  await db.transaction(async (tx) => updateShop(tx, await beginShopWrite(tx, shopId), values));
}

/** Shortcuts to states that otherwise take days to reach. */
export function createDevRoutes(clock: AdjustableClock, backupSettings: BackupSettings): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/dev/clock',
      operationId: 'setClock',
      summary: "Freeze the server's clock at `time`, or return to the system time with null",
      access: 'public',
      body: z.object({ time: field.instant.nullable() }),
      handler: ({ body }) => Promise.resolve(clock.setTime(body.time)),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/trial',
      operationId: 'setTrialEnd',
      summary: "Put the caller's shop on a trial that ends at `endsAt`, by default now",
      access: 'owner',
      body: z.object({ endsAt: field.instant.optional() }).default({}),
      handler: ({ context, caller, body }) =>
        overwriteShop(context, caller.shopId, {
          plan: 'trial',
          planChangedAt: null,
          trialEndsAt: body.endsAt ?? context.clock.now(),
        }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/purge-shop',
      operationId: 'purgeShop',
      summary: "Delete the caller's shop without the grace period",
      access: 'owner',
      async handler({ context, caller }) {
        await overwriteShop(context, caller.shopId, { deletionScheduledAt: context.clock.now() });
        await purgeDueShops(context);
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/backup',
      operationId: 'runBackup',
      summary: 'Run a backup now',
      access: 'owner',
      async handler({ context }) {
        await runBackup(context, backupSettings);
      },
    }),
  ];
}
