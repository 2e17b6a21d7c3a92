import { containers, locations, shops } from '../../../db/schema/index.js';
import { defineEntity } from '../entity.js';
import { resolveFieldEdits } from '../fieldEdits.js';
import { ChangeRejection } from '../outcomes.js';
import { hasSinglePlanLimits } from '../permissions.js';
import { hasActiveItems } from '../rules/references.js';
import { locationCreateSchema, locationUpdateSchema } from '../schemas/shops.js';

export const locationEntity = defineEntity({
  table: locations,
  access: 'owner',
  create: {
    payloadSchema: locationCreateSchema,
    apply(context, payload) {
      if (hasSinglePlanLimits(context)) {
        throw new ChangeRejection('plan_limit', 'The single plan allows 1 location');
      }
      context.store.insert(locations, { ...payload, id: context.entityId });
    },
  },
  update: {
    payloadSchema: locationUpdateSchema,
    apply(context, location, payload) {
      context.store.update(locations, location.id, resolveFieldEdits(context, location, payload));
    },
  },
  async delete({ store, shop, changeTime }, { id: locationId }) {
    const remainingLocations = (await store.findWhere(locations, { deletedAt: null })).filter(
      ({ id }) => id !== locationId,
    );
    if (!remainingLocations[0]) return 'last_location';
    if (await hasActiveItems(store, { locationId })) return 'row_in_use';

    store.update(locations, locationId, { deletedAt: changeTime });
    for (const container of await store.findWhere(containers, { locationId, deletedAt: null })) {
      store.update(containers, container.id, { deletedAt: changeTime });
    }
    if (shop.primaryLocationId === locationId) {
      store.update(shops, shop.id, { primaryLocationId: remainingLocations[0].id });
    }
  },
});
