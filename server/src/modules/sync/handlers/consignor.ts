import { consignorAdjustments, consignors, payouts, saleLines } from '../../../db/schema/index.js';
import { defineEntity } from '../entity.js';
import { resolveFieldEdits } from '../fieldEdits.js';
import { sumCents } from '../rules/amounts.js';
import { hasActiveItems } from '../rules/references.js';
import { consignorCreateSchema, consignorUpdateSchema } from '../schemas/consignment.js';
import type { ShopStore } from '../shopStore.js';

async function calculateBalanceCents(store: ShopStore, consignorId: string): Promise<number> {
  const lines = await store.findWhere(saleLines, { consignorId, refunded: false });
  const adjustments = await store.findWhere(consignorAdjustments, { consignorId, deletedAt: null });
  const paidPayouts = await store.findWhere(payouts, { consignorId });
  return (
    sumCents(lines, (line) => (line.conflictStatus === 'open' ? 0 : line.consignorShareCents)) +
    sumCents(adjustments, (adjustment) => adjustment.amountCents) -
    sumCents(paidPayouts, (payout) => payout.amountCents)
  );
}

export const consignorEntity = defineEntity({
  table: consignors,
  access: 'owner',
  create: {
    payloadSchema: consignorCreateSchema,
    apply({ store, entityId, changeTime }, payload) {
      store.insert(consignors, { createdAt: changeTime, ...payload, id: entityId });
    },
  },
  update: {
    payloadSchema: consignorUpdateSchema,
    apply(context, consignor, payload) {
      const edits = resolveFieldEdits(context, consignor, payload);
      context.store.update(consignors, consignor.id, edits);
    },
  },
  async delete({ store, changeTime }, { id }) {
    if (await hasActiveItems(store, { consignorId: id })) return 'row_in_use';
    if ((await calculateBalanceCents(store, id)) !== 0) return 'row_in_use';
    store.update(consignors, id, { deletedAt: changeTime });
  },
});
