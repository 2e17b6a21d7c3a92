import { categories } from '../../../db/schema/index.js';
import { defineEntity } from '../entity.js';
import { resolveFieldEdits } from '../fieldEdits.js';
import { hasActiveItems, restoreReference } from '../rules/references.js';
import { categoryCreateSchema, categoryUpdateSchema } from '../schemas/inventory.js';
import type { ShopStore } from '../shopStore.js';

/** Whether `categoryId` is `ancestorId` or lies below it. */
async function isInSubtree(
  store: ShopStore,
  categoryId: string | null | undefined,
  ancestorId: string,
): Promise<boolean> {
  let category = await store.find(categories, categoryId);
  while (category && category.id !== ancestorId) {
    category = await store.find(categories, category.parentId);
  }
  return category !== undefined;
}

export const categoryEntity = defineEntity({
  table: categories,
  access: 'member',
  create: {
    payloadSchema: categoryCreateSchema,
    async apply({ store, entityId }, payload) {
      await restoreReference(store, categories, payload.parentId);
      store.insert(categories, { ...payload, id: entityId });
    },
  },
  update: {
    payloadSchema: categoryUpdateSchema,
    async apply(context, category, { name, parentId }) {
      const { store } = context;
      const isCycle = await isInSubtree(store, parentId, category.id);
      const edits = resolveFieldEdits(context, category, {
        name,
        parentId: isCycle ? undefined : parentId,
      });
      await restoreReference(store, categories, edits.parentId);
      store.update(categories, category.id, edits);
      return isCycle ? 'category_cycle' : undefined;
    },
  },
  async delete({ store, changeTime }, { id, parentId }) {
    if (await hasActiveItems(store, { categoryId: id })) return 'row_in_use';
    store.update(categories, id, { deletedAt: changeTime });
    for (const child of await store.findWhere(categories, { parentId: id, deletedAt: null })) {
      store.update(categories, child.id, { parentId });
    }
  },
});
