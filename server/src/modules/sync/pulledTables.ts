import type { z } from 'zod';
import * as tables from '../../db/schema/index.js';
import {
  consignorAdjustmentSchema,
  consignorSchema,
  contractSchema,
  payoutSchema,
} from './schemas/consignment.js';
import {
  categorySchema,
  containerSchema,
  itemEventSchema,
  itemSchema,
  photoSchema,
} from './schemas/inventory.js';
import { cashMovementSchema, heldCartSchema, registerClosingSchema } from './schemas/register.js';
import { refundLineSchema, refundSchema, saleLineSchema, saleSchema } from './schemas/sales.js';
import { deviceSchema, locationSchema, memberSchema, shopSchema } from './schemas/shops.js';
import type { SyncedTable } from './shopStore.js';
import { OWNER_ONLY_SHOP_FIELDS } from './wireRows.js';

export interface PulledTable {
  table: SyncedTable;
  /** Lists the fields that go on the wire. */
  rowSchema: z.ZodObject;
  /** Staff devices get no rows. */
  isOwnerOnly?: boolean;
  /** What staff devices get instead of these fields' values. */
  staffValues?: Record<string, null | []>;
}

/** Every table that devices hold a copy of, by its key in a pull response. */
export const PULLED_TABLES: Record<string, PulledTable> = {
  shops: { table: tables.shops, rowSchema: shopSchema, staffValues: OWNER_ONLY_SHOP_FIELDS },
  members: { table: tables.members, rowSchema: memberSchema },
  devices: { table: tables.devices, rowSchema: deviceSchema },
  locations: { table: tables.locations, rowSchema: locationSchema },
  categories: { table: tables.categories, rowSchema: categorySchema },
  containers: { table: tables.containers, rowSchema: containerSchema },
  items: { table: tables.items, rowSchema: itemSchema },
  itemEvents: { table: tables.itemEvents, rowSchema: itemEventSchema },
  photos: { table: tables.photos, rowSchema: photoSchema },
  consignors: {
    table: tables.consignors,
    rowSchema: consignorSchema,
    staffValues: { phone: null, email: null, iban: null, address: null },
  },
  contracts: {
    table: tables.contracts,
    rowSchema: contractSchema,
    staffValues: { itemIds: [], items: null, terms: null, parties: null, decidedItemIds: [] },
  },
  sales: { table: tables.sales, rowSchema: saleSchema },
  saleLines: { table: tables.saleLines, rowSchema: saleLineSchema },
  refunds: { table: tables.refunds, rowSchema: refundSchema },
  refundLines: { table: tables.refundLines, rowSchema: refundLineSchema },
  payouts: { table: tables.payouts, rowSchema: payoutSchema, isOwnerOnly: true },
  consignorAdjustments: {
    table: tables.consignorAdjustments,
    rowSchema: consignorAdjustmentSchema,
    isOwnerOnly: true,
  },
  heldCarts: { table: tables.heldCarts, rowSchema: heldCartSchema },
  cashMovements: { table: tables.cashMovements, rowSchema: cashMovementSchema },
  registerClosings: { table: tables.registerClosings, rowSchema: registerClosingSchema },
};
