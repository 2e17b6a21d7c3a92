import { sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';

import { consignors, containers, items, locations, saleLines } from '../schema';
import {
  createQueryDataSet,
  CURRENCY_COLUMN,
  lookUp,
  lookUpCategoryPath,
  type DataSet,
} from './dataSet';

const soldDate = lookUp(saleLines.businessDate, items.soldByLineId);

/** The items that were in the shop on any day of `range`, as they are now. */
export function createItemDataSet({ from, to }: DateRange): DataSet {
  return createQueryDataSet({
    tables: [items, saleLines],
    source: items,
    sortKey: [items.sku, items.id],
    condition: sql`${items.deletedAt} is null and ${items.intakeDate} <= ${to} and (
      ${items.status} in ('draft', 'in_stock')
      or ${items.intakeDate} >= ${from}
      or coalesce(${items.removedDate}, ${soldDate}) >= ${from}
    )`,
    columns: {
      sku: ['text', items.sku],
      barcode: ['text', items.barcode],
      title: ['text', items.title],
      brand: ['text', items.brand],
      size: ['text', items.size],
      condition: ['text', items.condition],
      category: lookUpCategoryPath(items.categoryId),
      location: ['text', lookUp(locations.name, items.locationId)],
      container: ['text', lookUp(containers.name, items.containerId)],
      container_code: ['text', lookUp(containers.code, items.containerId)],
      cost: ['money', items.costCents],
      price: ['money', items.priceCents],
      consignor: ['text', lookUp(consignors.name, items.consignorId)],
      consignor_email: ['text', lookUp(consignors.email, items.consignorId)],
      consignor_phone: ['text', lookUp(consignors.phone, items.consignorId)],
      commission_pct: ['number', items.commissionPct],
      status: ['text', items.status],
      intake_date: ['text', items.intakeDate],
      sold_date: ['text', soldDate],
      removed_date: ['text', items.removedDate],
      removal_reason: ['text', items.removalReason],
      notes: ['text', items.notes],
      currency: CURRENCY_COLUMN,
    },
  });
}
