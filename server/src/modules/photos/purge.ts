import { and, eq, isNotNull, isNull, lte, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { items, photos } from '../../db/schema/index.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { getStoragePath } from './service.js';

/** An offline device's edit or sale can bring a photo back within this time. */
const REMOVED_PHOTO_RETENTION_MS = 30 * DAY_MS;

/** A photo whose item has not synced yet is not removed. */
const isRemoved = sql`exists (select from ${items}
  where ${items.shopId} = ${photos.shopId} and ${items.id} = ${photos.itemId}
    and (${items.deletedAt} is not null or not to_jsonb(${items.photoIds}) ? ${photos.id}::text))`;

/** Deletes the files of photos that no item has shown for 30 days. Their rows stay. */
export async function purgeRemovedPhotos({ db, clock, photoStorage }: AppContext): Promise<void> {
  const now = clock.now();
  const hasFiles = eq(photos.hasFiles, true);
  await db
    .update(photos)
    .set({ removedAt: null })
    .where(and(hasFiles, isNotNull(photos.removedAt), not(isRemoved)));
  await db
    .update(photos)
    .set({ removedAt: now })
    .where(and(isNull(photos.removedAt), isRemoved));

  const isDue = lte(photos.removedAt, addMilliseconds(now, -REMOVED_PHOTO_RETENTION_MS));
  for (const { shopId, id } of await db.select().from(photos).where(and(hasFiles, isDue))) {
    await photoStorage.deleteFile(getStoragePath(shopId, id, 'full'));
    await photoStorage.deleteFile(getStoragePath(shopId, id, 'thumbnail'));
    await db
      .update(photos)
      .set({ hasFiles: false })
      .where(and(eq(photos.shopId, shopId), eq(photos.id, id)));
  }
}
