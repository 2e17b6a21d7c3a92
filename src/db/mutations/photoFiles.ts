import { inList } from '../bulk';
import { photoFiles } from '../schema';
import type { MutationContext } from './context';

/** Queues the upload of imported files. Call it in the transaction that saves the item. */
export async function linkPhotos(
  { db }: MutationContext,
  { itemId, photoIds }: { itemId: string; photoIds: readonly string[] },
): Promise<void> {
  if (photoIds.length === 0) return;
  await db.update(photoFiles).set({ itemId }).where(inList(photoFiles.id, photoIds));
}
