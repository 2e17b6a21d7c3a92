import { registerClosings } from '../../../db/schema/index.js';
import { getRecordFields } from '../businessDate.js';
import { defineEntity } from '../entity.js';
import { registerClosingCreateSchema } from '../schemas/register.js';

export const registerClosingEntity = defineEntity({
  table: registerClosings,
  access: 'member',
  create: {
    payloadSchema: registerClosingCreateSchema,
    apply(context, payload) {
      context.store.insert(registerClosings, { ...payload, ...getRecordFields(context, payload) });
    },
  },
});
