import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { items, photos } from '../../db/schema/index.js';
import { ApiError, createValidationError } from '../../errors.js';
import type { Caller } from '../../middleware/authenticate.js';
import { LIMITS } from '../sync/schemas/fields.js';
import type { photoSchema } from '../sync/schemas/inventory.js';
import { beginShopWrite } from '../sync/shopWrite.js';
import { encodePhoto, type PhotoSize } from './image.js';

type Photo = z.output<typeof photoSchema>;

export function getStoragePath(shopId: string, photoId: string, size: PhotoSize): string {
  return `${shopId}/${photoId}${size === 'full' ? '' : `.${size}`}.jpg`;
}

async function findPhoto(db: Database, shopId: string, id: string): Promise<Photo | undefined> {
  const [photo] = await db
    .select({ id: photos.id, itemId: photos.itemId, storagePath: photos.storagePath })
    .from(photos)
    .where(and(eq(photos.shopId, shopId), eq(photos.id, id)));
  return photo;
}

/**
 * A photo that the item lists has passed the push's checks, and is accepted even when the files
 * of replaced photos exceed the limit. Any other is ahead of its item's change, and is checked.
 */
async function assertUploadAllowed(
  db: Database,
  { shopId, isReadOnly }: Caller,
  photo: Photo,
): Promise<void> {
  const [item] = await db
    .select({ photoIds: items.photoIds })
    .from(items)
    .where(and(eq(items.shopId, shopId), eq(items.id, photo.itemId)));
  if (item?.photoIds.includes(photo.id)) return;
  if (isReadOnly) throw new ApiError('plan_limit', 'The member is read-only on the single plan');

  const isOfItem = and(eq(photos.shopId, shopId), eq(photos.itemId, photo.itemId));
  if ((await db.$count(photos, isOfItem)) >= LIMITS.itemPhotoCount) {
    const message = `has ${LIMITS.itemPhotoCount} photos, and its photoIds do not list ${photo.id}`;
    throw createValidationError([{ field: 'itemId', message }]);
  }
}

/** Idempotent by `id`. The item need not have synced yet. */
export async function savePhoto(
  { db, photoStorage }: AppContext,
  caller: Caller,
  { id, itemId, content }: { id: string; itemId: string; content: Buffer },
): Promise<Photo> {
  const { shopId } = caller;
  const existingPhoto = await findPhoto(db, shopId, id);
  if (existingPhoto) return existingPhoto;

  const photo = { id, itemId, storagePath: getStoragePath(shopId, id, 'full') };
  await assertUploadAllowed(db, caller, photo);
  const fullImage = await encodePhoto(content, 'full');
  const thumbnail = await encodePhoto(fullImage, 'thumbnail');
  // The files come first, so that a row never names a missing file.
  await photoStorage.writeFile(photo.storagePath, fullImage);
  await photoStorage.writeFile(getStoragePath(shopId, id, 'thumbnail'), thumbnail);

  await db.transaction(async (transaction) => {
    const { version } = await beginShopWrite(transaction, shopId);
    await transaction
      .insert(photos)
      .values({ ...photo, shopId, version })
      .onConflictDoNothing();
  });
  return photo;
}

export async function readPhoto(
  { photoStorage }: AppContext,
  { shopId }: Caller,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const content = await photoStorage.readFile(getStoragePath(shopId, id, size));
  if (!content) throw new ApiError('not_found', `The shop has no photo with id ${id}`);
  return content;
}
