import { z } from 'zod';
import { items, saleLines, sales } from '../../../db/schema/index.js';
import { getRecordFields } from '../businessDate.js';
import { defineEntity, type ChangeContext } from '../entity.js';
import type { ConflictCode } from '../outcomes.js';
import { assertPlanActive } from '../permissions.js';
import { assertCents, getNetCents, resolvePaymentParts, sumCents } from '../rules/amounts.js';
import { buildLineSnapshot, restoreLineConsignor } from '../rules/lineSnapshot.js';
import { preloadConsignors } from '../rules/references.js';
import { markItemSold } from '../rules/stock.js';
import { LIMITS } from '../schemas/fields.js';
import { saleCreateSchema, type saleLineCreateSchema } from '../schemas/sales.js';
import type { Row } from '../shopStore.js';

/**
 * Stores the line in any case. It is in conflict when its item is unknown or already sold. CHECK
 * constraints on `sale_lines` verify its amounts when the store flushes.
 */
async function createLine(
  context: ChangeContext,
  sale: Row<typeof sales>,
  input: z.output<typeof saleLineCreateSchema>,
  lineIndex: number,
): Promise<ConflictCode | undefined> {
  const { store } = context;
  const item = await store.find(items, input.itemId);
  let conflictCode: ConflictCode | undefined;
  if (input.itemId && !item) conflictCode = 'item_unknown';
  if (item?.status === 'sold') conflictCode = 'item_already_sold';

  const line = store.insert(saleLines, {
    ...input,
    ...buildLineSnapshot(context, input, item, getNetCents(input)),
    saleId: sale.id,
    lineIndex,
    businessDate: sale.businessDate,
    locationId: sale.locationId,
    conflictStatus: conflictCode ? 'open' : null,
  });
  if (item && !conflictCode) markItemSold(context, item, line);
  await restoreLineConsignor(context, line);
  return conflictCode;
}

const linesPayloadSchema = z.object({ lines: z.array(z.unknown()).max(LIMITS.saleLineCount) });

export const saleEntity = defineEntity({
  table: sales,
  access: 'member',
  preloadRows(store, payloads) {
    const lines = payloads.flatMap(
      (payload) => linesPayloadSchema.safeParse(payload).data?.lines ?? [],
    );
    return preloadConsignors(store, lines);
  },
  create: {
    payloadSchema: saleCreateSchema,
    // No reference is checked: the money has changed hands, so only wrong amounts reject a sale.
    async apply(context, { lines, ...payload }) {
      const { store, deviceId } = context;
      const { method, totalCents, discountCents } = payload;
      assertPlanActive(context);
      assertCents('totalCents', totalCents, sumCents(lines, getNetCents), 'the sum of the lines');
      const lineDiscountCents = sumCents(lines, (line) => line.discountCents);
      assertCents('discountCents', discountCents, lineDiscountCents, 'the sum of the lines');

      const sale = store.insert(sales, {
        ...payload,
        ...getRecordFields(context, payload),
        deviceId,
        ...resolvePaymentParts(payload, method, totalCents),
      });

      await store.preloadIds([[items, lines.flatMap(({ itemId }) => itemId ?? [])]]);
      let conflictCode: ConflictCode | undefined;
      for (const [lineIndex, line] of lines.entries()) {
        const lineConflictCode = await createLine(context, sale, line, lineIndex);
        conflictCode ??= lineConflictCode;
      }
      return conflictCode;
    },
  },
});
