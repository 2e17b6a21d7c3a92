import type { ChangeInput, Schemas } from '@/api/types';

import type { DemoAccounts } from './accounts';
import { groupByKey, SHOP_LOCATIONS, SHOP_SETTINGS } from './generator/context';
import type { ShopRows } from './generator/generateShopHistory';

/** A change, with the member who makes it and when. The server ignores a row's derived fields. */
export interface AuthoredChange {
  memberId: string;
  createdAt: string;
  change: ChangeInput;
}

function buildSetupChanges({ shop, staff }: DemoAccounts, rows: ShopRows): ChangeInput[] {
  return [
    { entity: 'shop', op: 'update', entityId: shop.id, payload: SHOP_SETTINGS },
    {
      entity: 'location',
      op: 'create',
      entityId: staff.register.locationId,
      payload: SHOP_LOCATIONS.branch,
    },
    ...rows.categories.map((row): ChangeInput => ({
      entity: 'category',
      op: 'create',
      entityId: row.id,
      payload: row,
    })),
    ...rows.containers.map((row): ChangeInput => ({
      entity: 'container',
      op: 'create',
      entityId: row.id,
      payload: row,
    })),
    ...rows.consignors.map((row): ChangeInput => ({
      entity: 'consignor',
      op: 'create',
      entityId: row.id,
      payload: row,
    })),
  ];
}

/** Creates each item as it was at intake; later changes bring it to its final state. */
function buildItemChanges(rows: ShopRows): AuthoredChange[] {
  const priceEvents = rows.itemEvents.filter((event) => event.field === 'priceCents');
  const firstPricesByItemId = new Map(
    priceEvents.map((event) => [event.itemId, Number(event.oldValue)]),
  );
  return rows.items.map((item) => ({
    memberId: item.createdBy,
    createdAt: item.createdAt,
    change: {
      entity: 'item',
      op: 'create',
      entityId: item.id,
      payload: {
        ...item,
        status: item.status === 'draft' ? 'draft' : 'in_stock',
        priceCents: firstPricesByItemId.get(item.id) ?? item.priceCents,
        contractId: null,
        removalReason: null,
        removedDate: null,
      },
    },
  }));
}

function buildItemEditChanges(rows: ShopRows): AuthoredChange[] {
  const eventsByItemId = groupByKey(rows.itemEvents, (event) => event.itemId);
  return rows.items.flatMap(({ id, status, priceCents, removalReason, removedDate }) =>
    (eventsByItemId.get(id) ?? []).map(({ field, memberId, createdAt }): AuthoredChange => {
      const payload =
        field === 'status' && status !== 'sold'
          ? { status, removalReason, removedDate }
          : { priceCents };
      return {
        memberId,
        createdAt,
        change: { entity: 'item', op: 'update', entityId: id, payload },
      };
    }),
  );
}

function buildSaleChanges(rows: ShopRows, sales: Schemas['Sale'][]): AuthoredChange[] {
  const linesBySaleId = groupByKey(rows.saleLines, (line) => line.saleId);
  return sales.map((sale) => ({
    memberId: sale.memberId,
    createdAt: sale.createdAt,
    change: {
      entity: 'sale',
      op: 'create',
      entityId: sale.id,
      payload: { ...sale, lines: linesBySaleId.get(sale.id) ?? [] },
    },
  }));
}

function buildRegisterChanges(rows: ShopRows): AuthoredChange[] {
  return [
    ...rows.cashMovements.map((row): AuthoredChange => ({
      memberId: row.memberId,
      createdAt: row.createdAt,
      change: { entity: 'cashMovement', op: 'create', entityId: row.id, payload: row },
    })),
    ...rows.registerClosings.map((row): AuthoredChange => ({
      memberId: row.memberId,
      createdAt: row.createdAt,
      change: { entity: 'registerClosing', op: 'create', entityId: row.id, payload: row },
    })),
  ];
}

/**
 * Returns the changes that produce `rows`, in phases. A phase depends only on earlier phases, so
 * each member's part of it can be pushed in full batches.
 */
export function buildChangePhases(accounts: DemoAccounts, rows: ShopRows): AuthoredChange[][] {
  const assignToOwner = (createdAt: string, change: ChangeInput): AuthoredChange => ({
    memberId: accounts.owner.register.memberId,
    createdAt,
    change,
  });
  const conflictSaleIds = new Set(
    rows.saleLines.filter((line) => line.conflictStatus === 'open').map((line) => line.saleId),
  );
  const refundLinesByRefundId = groupByKey(rows.refundLines, (line) => line.refundId);

  return [
    buildSetupChanges(accounts, rows).map((change) =>
      assignToOwner(new Date().toISOString(), change),
    ),
    buildItemChanges(rows),
    rows.contracts.map((row) =>
      assignToOwner(row.createdAt, {
        entity: 'contract',
        op: 'create',
        entityId: row.id,
        payload: row,
      }),
    ),
    buildItemEditChanges(rows),
    buildSaleChanges(
      rows,
      rows.sales.filter((sale) => !conflictSaleIds.has(sale.id)),
    ),
    buildSaleChanges(
      rows,
      rows.sales.filter((sale) => conflictSaleIds.has(sale.id)),
    ),
    rows.refunds.map((row) => {
      const payload = { ...row, lines: refundLinesByRefundId.get(row.id) ?? [] };
      return assignToOwner(row.createdAt, {
        entity: 'refund',
        op: 'create',
        entityId: row.id,
        payload,
      });
    }),
    rows.consignorAdjustments.map((row) =>
      assignToOwner(row.createdAt, {
        entity: 'consignorAdjustment',
        op: 'create',
        entityId: row.id,
        payload: row,
      }),
    ),
    rows.payouts.map((row) =>
      assignToOwner(row.createdAt, {
        entity: 'payout',
        op: 'create',
        entityId: row.id,
        payload: row,
      }),
    ),
    buildRegisterChanges(rows),
  ];
}
