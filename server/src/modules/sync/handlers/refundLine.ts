import { refundLines } from '../../../db/schema/index.js';
import { defineEntity } from '../entity.js';
import { refundLineUpdateSchema } from '../schemas/sales.js';

export const refundLineEntity = defineEntity({
  table: refundLines,
  access: 'owner',
  update: {
    payloadSchema: refundLineUpdateSchema,
    apply({ store }, line, { resolution }) {
      if (line.conflictStatus !== 'open') return 'already_resolved';
      const conflictStatus = resolution === 'void' ? 'voided' : 'kept';
      store.update(refundLines, line.id, { conflictStatus });
    },
  },
});
