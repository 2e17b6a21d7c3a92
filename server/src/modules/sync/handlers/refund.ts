import type { z } from 'zod';
import { items, refundLines, refunds, saleLines, sales } from '../../../db/schema/index.js';
import { getRecordFields } from '../businessDate.js';
import { defineEntity, type ChangeContext } from '../entity.js';
import { rejectInvalid, type ConflictCode } from '../outcomes.js';
import { assertCents, getNetCents, resolvePaymentParts, sumCents } from '../rules/amounts.js';
import { restoreLineConsignor } from '../rules/lineSnapshot.js';
import { returnSoldItem } from '../rules/stock.js';
import { refundCreateSchema } from '../schemas/sales.js';
import type { Row } from '../shopStore.js';

/** Stores the refund line in any case. It is in conflict when the sale line is already refunded. */
async function createLine(
  context: ChangeContext,
  refund: Row<typeof refunds>,
  input: z.output<typeof refundCreateSchema>['lines'][number],
): Promise<ConflictCode | undefined> {
  const { store } = context;
  const line = await store.get(saleLines, input.saleLineId);
  if (line.saleId !== refund.saleId) {
    rejectInvalid(`payload.lines: saleLineId ${line.id} is not in saleId ${refund.saleId}`);
  }
  assertCents('lines.amountCents', input.amountCents, getNetCents(line), 'the amount paid');
  const parts = resolvePaymentParts(input, refund.method, input.amountCents);
  if (refund.method !== 'split') {
    const partName = `${refund.method}Cents` as const;
    assertCents(`lines.${partName}`, parts[partName], input.amountCents, 'amountCents');
  }

  const conflictStatus = line.refunded ? 'open' : null;
  store.insert(refundLines, { ...input, ...parts, refundId: refund.id, conflictStatus });
  if (line.refunded) return 'line_already_refunded';

  store.update(saleLines, line.id, {
    refunded: true,
    conflictStatus: line.conflictStatus === 'open' ? 'refunded' : line.conflictStatus,
  });
  await restoreLineConsignor(context, line);
  const item = await store.find(items, line.itemId);
  if (item?.soldByLineId === line.id) {
    await returnSoldItem(context, item, refund, input.removeItem ?? false);
  }
  return undefined;
}

export const refundEntity = defineEntity({
  table: refunds,
  access: 'owner',
  create: {
    payloadSchema: refundCreateSchema,
    async apply(context, { lines, ...payload }) {
      const { store, deviceId } = context;
      const lineSumCents = sumCents(lines, (line) => line.amountCents);
      assertCents('amountCents', payload.amountCents, lineSumCents, 'the sum of the lines');
      if (new Set(lines.map((line) => line.saleLineId)).size < lines.length) {
        rejectInvalid('payload.lines: a saleLineId appears twice');
      }
      const sale = await store.get(sales, payload.saleId);
      const linesOfSale = { saleId: sale.id };
      const itemIds = (await store.findWhere(saleLines, linesOfSale)).map(({ itemId }) => itemId);
      await store.preloadIds([[items, itemIds.filter((itemId) => itemId !== null)]]);

      const refund = store.insert(refunds, {
        ...payload,
        ...getRecordFields(context, payload),
        locationId: payload.locationId ?? sale.locationId,
        deviceId,
      });
      let conflictCode: ConflictCode | undefined;
      for (const line of lines) {
        conflictCode = (await createLine(context, refund, line)) ?? conflictCode;
      }

      const isComplete = (await store.findWhere(saleLines, linesOfSale)).every(
        (line) => line.refunded,
      );
      store.update(sales, sale.id, { status: isComplete ? 'refunded' : 'partially_refunded' });
      return conflictCode;
    },
  },
});
