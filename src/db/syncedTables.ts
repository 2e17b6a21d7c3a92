import type { Entity, PulledRow, TableKey } from '@/api/types';

import * as schema from './schema';

/** The table for each key of a pull response. */
export const SYNCED_TABLES = {
  shops: schema.shops,
  members: schema.members,
  devices: schema.devices,
  locations: schema.locations,
  categories: schema.categories,
  containers: schema.containers,
  items: schema.items,
  itemEvents: schema.itemEvents,
  photos: schema.photos,
  consignors: schema.consignors,
  contracts: schema.contracts,
  sales: schema.sales,
  saleLines: schema.saleLines,
  refunds: schema.refunds,
  refundLines: schema.refundLines,
  payouts: schema.payouts,
  consignorAdjustments: schema.consignorAdjustments,
  heldCarts: schema.heldCarts,
  cashMovements: schema.cashMovements,
  registerClosings: schema.registerClosings,
} satisfies { [Key in TableKey]: { $inferSelect: Omit<PulledRow<Key>, 'shopId'> } };

/** Fails to compile when a column needs a value that the pulled row does not guarantee. */
type StorableTableKey<
  Rows extends { [Key in TableKey]: SyncedRow<Key> } = { [Key in TableKey]: PulledRow<Key> },
> = keyof Rows;

export const TABLE_KEYS = Object.keys(SYNCED_TABLES) as StorableTableKey[];

export const TABLE_KEY_BY_ENTITY = {
  shop: 'shops',
  location: 'locations',
  category: 'categories',
  container: 'containers',
  item: 'items',
  consignor: 'consignors',
  contract: 'contracts',
  sale: 'sales',
  saleLine: 'saleLines',
  refund: 'refunds',
  refundLine: 'refundLines',
  payout: 'payouts',
  consignorAdjustment: 'consignorAdjustments',
  heldCart: 'heldCarts',
  cashMovement: 'cashMovements',
  registerClosing: 'registerClosings',
} as const satisfies Record<Entity, TableKey>;

export type SyncedTable = (typeof SYNCED_TABLES)[TableKey];

export type SyncedRow<Key extends TableKey> = (typeof SYNCED_TABLES)[Key]['$inferSelect'];

export type EntityTable<Name extends Entity> =
  (typeof SYNCED_TABLES)[(typeof TABLE_KEY_BY_ENTITY)[Name]];

export function getEntityTable(entity: Entity): SyncedTable {
  return SYNCED_TABLES[TABLE_KEY_BY_ENTITY[entity]];
}

export type SyncedRows = { [Key in TableKey]?: SyncedRow<Key>[] };
