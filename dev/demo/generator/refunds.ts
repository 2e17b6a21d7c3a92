import type { Schemas } from '@/api/types';
import { addPlainDays } from '@/domain/period';
import { allocateRefund, proposeRefundMethod } from '@/domain/refund';

import { compareByCreation, type GeneratorContext } from './context';
import type { GeneratedSale } from './sales';
import { getElement } from './SeededRandom';

const SALES_PER_REFUND = 40;
const RESTOCK_REASONS = ['Didn’t fit', 'Changed their mind', 'Unwanted gift'];
const DAMAGE_REASON = 'Fault found at home';

export interface GeneratedRefund {
  refund: Schemas['Refund'];
  line: Schemas['RefundLine'];
}

/** Refunds the first line of the sale, and updates that line, its sale and `item`. */
function refundFirstLine(
  context: GeneratorContext,
  { sale, lines }: GeneratedSale,
  { item, businessDate }: { item: Schemas['Item']; businessDate: string },
): GeneratedRefund {
  const { random } = context;
  const saleLine = getElement(lines, 0);
  // A restocked consigned item would reopen a contract that has ended.
  const removeItem = item.contractId !== null;
  const amountCents = saleLine.priceCents - saleLine.discountCents;

  saleLine.refunded = true;
  sale.status = lines.length === 1 ? 'refunded' : 'partially_refunded';
  item.soldByLineId = null;
  item.status = removeItem ? 'removed' : 'in_stock';
  item.removalReason = removeItem ? 'damaged' : null;
  item.removedDate = removeItem ? businessDate : null;

  const { locationId, memberId, deviceId } = context.ownerRegister;
  const refund: Schemas['Refund'] = {
    id: random.nextUuid(),
    saleId: sale.id,
    locationId,
    memberId,
    deviceId,
    amountCents,
    method: proposeRefundMethod(sale.method, amountCents, sale),
    reason: removeItem ? DAMAGE_REASON : random.pickElement(RESTOCK_REASONS),
    businessDate,
    createdAt: context.getInstant(businessDate, 11 + random.nextFloat() * 6),
  };
  return {
    refund,
    line: {
      id: random.nextUuid(),
      refundId: refund.id,
      saleLineId: saleLine.id,
      amountCents,
      ...allocateRefund(amountCents, refund.method, sale),
      removeItem,
      conflictStatus: null,
    },
  };
}

/** Refunds one line of every `SALES_PER_REFUND`th sale, up to ten days later and before today. */
export function generateRefunds(
  context: GeneratorContext,
  sales: GeneratedSale[],
  items: Schemas['Item'][],
): GeneratedRefund[] {
  const itemsByLineId = new Map(items.map((item) => [item.soldByLineId, item]));
  const yesterday = context.getDateBefore(1);
  const lastSaleDate = context.getDateBefore(3);

  return sales
    .filter(({ sale }) => sale.businessDate <= lastSaleDate)
    .reverse()
    .filter((_, index) => index % SALES_PER_REFUND === 0)
    .flatMap((generatedSale) => {
      const item = itemsByLineId.get(getElement(generatedSale.lines, 0).id);
      const date = addPlainDays(generatedSale.sale.businessDate, context.random.nextInteger(1, 10));
      const businessDate = date < yesterday ? date : yesterday;
      return item ? refundFirstLine(context, generatedSale, { item, businessDate }) : [];
    })
    .sort((first, second) => compareByCreation(first.refund, second.refund));
}
