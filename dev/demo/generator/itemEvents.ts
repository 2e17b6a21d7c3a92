import type { Schemas } from '@/api/types';
import { calculatePercentageOf } from '@/domain/money';
import { addPlainDays } from '@/domain/period';

import type { GeneratorContext } from './context';

const PRICE_REDUCTION_AGE_DAYS = 60;

/**
 * Returns the edits that led to each item's state: its return or removal, or a price reduction for
 * an owned item that has been in stock for long. Call it before sales and refunds are applied.
 */
export function generateItemEvents(
  context: GeneratorContext,
  unsoldItems: Schemas['Item'][],
): Schemas['ItemEvent'][] {
  return unsoldItems.flatMap((item): Schemas['ItemEvent'][] => {
    const event = {
      id: context.random.nextUuid(),
      itemId: item.id,
      memberId: context.ownerRegister.memberId,
    };
    if (item.removedDate !== null) {
      const createdAt = context.getInstant(item.removedDate, 18);
      return [
        { ...event, field: 'status', oldValue: 'in_stock', newValue: item.status, createdAt },
      ];
    }

    const reductionDate = addPlainDays(item.intakeDate, PRICE_REDUCTION_AGE_DAYS);
    if (item.consignorId !== null || item.priceCents === null || reductionDate >= context.today)
      return [];
    return [
      {
        ...event,
        field: 'priceCents',
        oldValue: String(item.priceCents + calculatePercentageOf(item.priceCents, 20)),
        newValue: String(item.priceCents),
        createdAt: context.getInstant(reductionDate, 10),
      },
    ];
  });
}
