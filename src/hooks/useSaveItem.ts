import { useSession } from '@/components/providers/SessionProvider';
import type { ItemUpdate, NewItem } from '@/db/mutations/items';
import { createItemWithPhotos, updateItemWithPhotos } from '@/db/mutations/saveItem';
import type { Item } from '@/db/schema';

export interface EditorPhoto {
  id: string;
  /** The resized file in temporary storage, until the item is saved. */
  temporaryUri?: string;
}

interface ItemSaver {
  saveNewItem: (newItem: NewItem, photos: EditorPhoto[]) => Promise<Item>;
  saveEdits: (update: ItemUpdate, photos: EditorPhoto[]) => Promise<void>;
}

/** Stores new photo files before the item, so that an item never lists a missing file. */
export function useSaveItem(): ItemSaver {
  const { mutate, photoStore } = useSession();

  async function importPhotos(photos: EditorPhoto[]): Promise<void> {
    for (const { id, temporaryUri } of photos) {
      if (temporaryUri) await photoStore.importPhoto(id, temporaryUri);
    }
  }

  return {
    async saveNewItem(newItem, photos) {
      await importPhotos(photos);
      return mutate((context) => createItemWithPhotos(context, newItem));
    },
    async saveEdits(update, photos) {
      await importPhotos(photos);
      await mutate((context) => updateItemWithPhotos(context, update));
      if (update.fields.photoIds) await photoStore.deleteUnusedFiles();
    },
  };
}
