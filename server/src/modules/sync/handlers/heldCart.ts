import { heldCarts } from '../../../db/schema/index.js';
import { getRecordFields } from '../businessDate.js';
import { defineEntity } from '../entity.js';
import { heldCartCreateSchema } from '../schemas/register.js';

export const heldCartEntity = defineEntity({
  table: heldCarts,
  access: 'member',
  create: {
    payloadSchema: heldCartCreateSchema,
    apply(context, payload) {
      const { store, deviceId } = context;
      store.insert(heldCarts, { ...payload, ...getRecordFields(context, payload), deviceId });
    },
  },
  delete({ store, changeTime }, { id }) {
    store.update(heldCarts, id, { deletedAt: changeTime });
  },
});
