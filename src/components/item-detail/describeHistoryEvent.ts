import type { Formatter } from '@/domain/format';
import type { HistoryEvent } from '@/domain/itemHistory';
import { t } from '@/i18n';

type Edit = Extract<HistoryEvent, { kind: 'edit' }>;

const EDITED_STATUSES = ['draft', 'in_stock', 'returned_to_consignor', 'removed'] as const;

function describePriceEdit({ oldValue, newValue }: Edit, { formatMoney }: Formatter): string {
  if (newValue === null) return t('inventory.history.priceCleared');
  const newPrice = formatMoney(Number(newValue));
  if (oldValue === null) return t('inventory.history.priceSet', { price: newPrice });
  return t('inventory.history.priceChanged', { oldPrice: formatMoney(Number(oldValue)), newPrice });
}

function describeEdit(edit: Edit, namesById: Record<string, string>, formatter: Formatter): string {
  const { field, newValue } = edit;
  switch (field) {
    case 'status': {
      const status = EDITED_STATUSES.find((candidate) => candidate === newValue);
      return status ? t(`inventory.history.statuses.${status}`) : t('inventory.statuses.sold');
    }
    case 'priceCents':
      return describePriceEdit(edit, formatter);
    case 'consignorId':
      return newValue === null
        ? t('inventory.history.consignorCleared')
        : t('inventory.history.consignorSet', { name: namesById[newValue] ?? '' });
    case 'commissionPct':
      return newValue === null
        ? t('inventory.history.commissionCleared')
        : t('inventory.history.commissionSet', {
            percentage: formatter.formatPercentage(Number(newValue)),
          });
  }
}

export function describeHistoryEvent(
  event: HistoryEvent,
  namesById: Record<string, string>,
  formatter: Formatter,
): string {
  switch (event.kind) {
    case 'creation':
      return t(`inventory.history.statuses.${event.isDraft ? 'draft' : 'in_stock'}`);
    case 'sale':
      return t('inventory.history.sale', {
        amount: formatter.formatMoney(event.amountCents),
        number: event.saleNumber,
      });
    case 'refund':
      return t(`inventory.history.${event.isItemRemoved ? 'refundAndRemoval' : 'refund'}`);
    case 'edit':
      return describeEdit(event, namesById, formatter);
  }
}
