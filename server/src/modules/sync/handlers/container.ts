import { containers, items, locations } from '../../../db/schema/index.js';
import { defineEntity } from '../entity.js';
import { resolveFieldEdits } from '../fieldEdits.js';
import { assertLocationTakesItems } from '../permissions.js';
import { ACTIVE_ITEMS, hasActiveItems, restoreReference } from '../rules/references.js';
import { containerCreateSchema, containerUpdateSchema } from '../schemas/inventory.js';

export const containerEntity = defineEntity({
  table: containers,
  access: 'member',
  create: {
    payloadSchema: containerCreateSchema,
    async apply({ store, entityId }, payload) {
      await restoreReference(store, locations, payload.locationId);
      store.insert(containers, { ...payload, id: entityId });
    },
  },
  update: {
    payloadSchema: containerUpdateSchema,
    async apply(context, container, payload) {
      const { store } = context;
      const edits = resolveFieldEdits(context, container, payload);
      const { locationId = container.locationId } = edits;
      if (locationId !== container.locationId) {
        assertLocationTakesItems(context, locationId);
        await restoreReference(store, locations, locationId);
        const filter = { containerId: container.id, ...ACTIVE_ITEMS };
        for (const item of await store.findWhere(items, filter)) {
          store.update(items, item.id, { locationId });
        }
      }
      store.update(containers, container.id, edits);
    },
  },
  async delete({ store, changeTime }, { id }) {
    if (await hasActiveItems(store, { containerId: id })) return 'row_in_use';
    store.update(containers, id, { deletedAt: changeTime });
  },
});
