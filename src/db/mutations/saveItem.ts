import { inList } from '../bulk';
import { photoFiles, type Item } from '../schema';
import type { MutationContext } from './context';
import { createItem, updateItem, type ItemUpdate, type NewItem } from './items';

/** Queues the upload of those of `photoIds` that the photo store has imported. */
async function linkPhotos(
  { db }: MutationContext,
  { itemId, photoIds }: { itemId: string; photoIds: readonly string[] },
): Promise<void> {
  if (photoIds.length === 0) return;
  await db.update(photoFiles).set({ itemId }).where(inList(photoFiles.id, photoIds));
}

export async function createItemWithPhotos(
  context: MutationContext,
  newItem: NewItem,
): Promise<Item> {
  const item = await createItem(context, newItem);
  await linkPhotos(context, { itemId: item.id, photoIds: item.photoIds });
  return item;
}

export async function updateItemWithPhotos(
  context: MutationContext,
  update: ItemUpdate,
): Promise<void> {
  await updateItem(context, update);
  await linkPhotos(context, { itemId: update.id, photoIds: update.fields.photoIds ?? [] });
}
