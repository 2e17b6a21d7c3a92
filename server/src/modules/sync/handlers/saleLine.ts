import { items, saleLines } from '../../../db/schema/index.js';
import { defineEntity } from '../entity.js';
import { getNetCents } from '../rules/amounts.js';
import { buildLineSnapshot, restoreLineConsignor } from '../rules/lineSnapshot.js';
import { markItemSold } from '../rules/stock.js';
import { saleLineUpdateSchema } from '../schemas/sales.js';

export const saleLineEntity = defineEntity({
  table: saleLines,
  access: 'owner',
  update: {
    payloadSchema: saleLineUpdateSchema,
    async apply(context, line, payload) {
      const { store } = context;
      const isOpen = line.conflictStatus === 'open';
      const isCustomLine = !line.itemId && !line.conflictStatus;
      if (line.refunded) return 'line_already_refunded';

      if (payload.resolution === 'keep') {
        if (!isOpen) return 'already_resolved';
        store.update(saleLines, line.id, {
          conflictStatus: 'kept',
          itemId: null,
          skuSnapshot: null,
          costCents: null,
          consignorId: null,
          commissionPct: null,
          consignorShareCents: 0,
          vatCents: payload.vatCents,
        });
        return undefined;
      }

      if (!isOpen && !isCustomLine) return 'already_resolved';
      const item = await store.get(items, payload.itemId);
      if (item.status === 'sold') return 'item_already_sold';
      const reassignedLine = store.update(saleLines, line.id, {
        ...buildLineSnapshot(context, payload, item, getNetCents(line)),
        conflictStatus: isOpen ? 'reassigned' : null,
        itemId: item.id,
        vatCents: payload.vatCents,
      });
      markItemSold(context, item, reassignedLine);
      await restoreLineConsignor(context, reassignedLine);
    },
  },
});
