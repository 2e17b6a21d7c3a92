import { cashMovements } from '../../../db/schema/index.js';
import { getRecordFields } from '../businessDate.js';
import { defineEntity } from '../entity.js';
import { cashMovementCreateSchema } from '../schemas/register.js';

export const cashMovementEntity = defineEntity({
  table: cashMovements,
  access: 'member',
  create: {
    payloadSchema: cashMovementCreateSchema,
    apply(context, payload) {
      context.store.insert(cashMovements, { ...payload, ...getRecordFields(context, payload) });
    },
  },
});
