import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import type * as Rows from '@/db/schema';
import type { SyncedRows } from '@/db/syncedTables';

export const SHOP_ID = '00000000-0000-4000-8000-000000000001';
export const MEMBER_ID = '00000000-0000-4000-8000-000000000002';
export const LOCATION_ID = '00000000-0000-4000-8000-000000000003';
export const DEVICE_ID = '00000000-0000-4000-8000-000000000004';

/** When built rows were created. `createTestDatabase` freezes the clock at this instant. */
export const TEST_INSTANT = '2027-03-15T10:00:00.000Z';
export const TEST_DATE = '2027-03-15';

const RECORD_TIME = { businessDate: TEST_DATE, createdAt: TEST_INSTANT };
const AUTHOR = { locationId: LOCATION_ID, memberId: MEMBER_ID };

let skuSequence = 0;

/** Each built row gets a random id unless the defaults or the overrides have one. */
function defineBuilder<Row extends { id: string }>(
  getDefaults: () => Omit<Row, 'id'> & { id?: string },
): (overrides?: Partial<Row>) => Row {
  return (overrides) => ({ id: randomUUID(), ...getDefaults(), ...overrides }) as Row;
}

export function buildParties(): Schemas['Parties'] {
  return {
    shopName: 'Vintage Corner',
    shopAddress: null,
    shopTaxNumber: null,
    consignorName: 'Claire Martin',
    consignorAddress: null,
    consignorPhone: null,
    consignorEmail: null,
  };
}

export const buildShop = defineBuilder<Rows.Shop>(() => ({
  id: SHOP_ID,
  name: 'Vintage Corner',
  currency: 'EUR',
  fractionDigits: 2,
  timeZone: 'Europe/Paris',
  defaultCommissionPct: 40,
  skuPrefix: 'VIN',
  address: '12 Rue des Lilas, Lyon',
  taxNumber: '',
  contractTerms: null,
  iban: null,
  bic: null,
  vatScheme: 'none',
  vatRatePct: 0,
  plan: 'network',
  trialEndsAt: '2027-04-14T10:00:00.000Z',
  planChangedAt: null,
  primaryLocationId: null,
  deletionScheduledAt: null,
  createdAt: TEST_INSTANT,
}));

/** The signed-in member, unless `id` is overridden. */
export const buildMember = defineBuilder<Rows.Member>(() => ({
  id: MEMBER_ID,
  userId: '00000000-0000-4000-8000-000000000005',
  role: 'owner',
  displayName: 'Olivia',
  active: true,
  removedAt: null,
  isReadOnly: false,
}));

export const buildDevice = defineBuilder<Rows.Device>(() => ({
  memberId: MEMBER_ID,
  registerCode: 'B',
  name: 'Counter phone',
}));

export const buildLocation = defineBuilder<Rows.Location>(() => ({
  name: 'Main store',
  address: '12 Rue des Lilas, Lyon',
  latitude: null,
  longitude: null,
  deletedAt: null,
}));

export const buildCategory = defineBuilder<Rows.Category>(() => ({
  name: 'Jackets',
  parentId: null,
  deletedAt: null,
}));

export const buildContainer = defineBuilder<Rows.Container>(() => ({
  locationId: LOCATION_ID,
  name: 'Rail 1',
  code: 'BOX-1',
  deletedAt: null,
}));

export const buildItem = defineBuilder<Rows.Item>(() => ({
  sku: `VIN-Z${String(++skuSequence).padStart(4, '0')}`,
  barcode: null,
  title: 'Denim jacket',
  brand: null,
  size: null,
  condition: 'good',
  categoryId: null,
  locationId: LOCATION_ID,
  containerId: null,
  costCents: null,
  priceCents: 2500,
  consignorId: null,
  commissionPct: null,
  contractId: null,
  status: 'in_stock',
  photoIds: [],
  notes: '',
  intakeDate: TEST_DATE,
  removalReason: null,
  removedDate: null,
  soldByLineId: null,
  reservedByDeviceId: null,
  reservedUntil: null,
  createdAt: TEST_INSTANT,
  createdBy: MEMBER_ID,
  updatedAt: TEST_INSTANT,
  updatedBy: MEMBER_ID,
  deletedAt: null,
}));

export const buildItemEvent = defineBuilder<Rows.ItemEvent>(() => ({
  itemId: randomUUID(),
  field: 'priceCents',
  oldValue: '3000',
  newValue: '2500',
  memberId: MEMBER_ID,
  createdAt: TEST_INSTANT,
}));

export const buildPhoto = defineBuilder<Rows.Photo>(() => ({
  itemId: randomUUID(),
  storagePath: 'photo.jpg',
}));

export const buildConsignor = defineBuilder<Rows.Consignor>(() => ({
  name: 'Claire Martin',
  phone: null,
  email: null,
  iban: null,
  address: null,
  createdAt: TEST_INSTANT,
  deletedAt: null,
}));

export const buildContract = defineBuilder<Rows.Contract>(() => ({
  consignorId: randomUUID(),
  number: 'C-Z0001',
  commissionPct: 40,
  durationDays: 90,
  unsoldRule: 'return',
  itemIds: [],
  items: null,
  terms: null,
  parties: null,
  localization: null,
  status: 'draft',
  signedAt: null,
  endDate: null,
  decidedItemIds: [],
  createdAt: TEST_INSTANT,
  deletedAt: null,
}));

export const buildSale = defineBuilder<Rows.Sale>(() => ({
  ...AUTHOR,
  ...RECORD_TIME,
  deviceId: DEVICE_ID,
  number: 'Z-000001',
  totalCents: 2500,
  discountCents: 0,
  method: 'cash',
  cashCents: 2500,
  cardCents: 0,
  otherCents: 0,
  cashReceivedCents: null,
  cardPaymentRef: null,
  status: 'completed',
}));

export const buildSaleLine = defineBuilder<Rows.SaleLine>(() => ({
  saleId: randomUUID(),
  lineIndex: 0,
  businessDate: TEST_DATE,
  locationId: LOCATION_ID,
  itemId: null,
  skuSnapshot: null,
  titleSnapshot: 'Denim jacket',
  brandSnapshot: null,
  categoryId: null,
  priceCents: 2500,
  discountCents: 0,
  costCents: null,
  consignorId: null,
  commissionPct: null,
  consignorShareCents: 0,
  vatScheme: 'none',
  vatRatePct: 0,
  vatCents: 0,
  refunded: false,
  conflictStatus: null,
}));

export const buildRefund = defineBuilder<Rows.Refund>(() => ({
  ...AUTHOR,
  ...RECORD_TIME,
  saleId: randomUUID(),
  deviceId: DEVICE_ID,
  amountCents: 2500,
  method: 'cash',
  reason: '',
}));

export const buildRefundLine = defineBuilder<Rows.RefundLine>(() => ({
  refundId: randomUUID(),
  saleLineId: randomUUID(),
  amountCents: 2500,
  cashCents: 2500,
  cardCents: 0,
  otherCents: 0,
  removeItem: false,
  conflictStatus: null,
}));

export const buildPayout = defineBuilder<Rows.Payout>(() => ({
  ...AUTHOR,
  ...RECORD_TIME,
  consignorId: randomUUID(),
  amountCents: 1500,
  periodFrom: '2027-03-01',
  periodTo: TEST_DATE,
  method: 'transfer',
  lineIds: [],
  entries: [],
  parties: buildParties(),
  localization: null,
  iban: null,
  batchId: null,
  batch: null,
  cashMovementId: null,
  duplicateOfPayoutId: null,
  duplicateDismissed: false,
}));

export const buildConsignorAdjustment = defineBuilder<Rows.ConsignorAdjustment>(() => ({
  ...RECORD_TIME,
  consignorId: randomUUID(),
  amountCents: 1000,
  reason: 'Opening balance',
  itemId: null,
  payoutId: null,
  cashMovementId: null,
  memberId: MEMBER_ID,
  deletedAt: null,
}));

export const buildHeldCart = defineBuilder<Rows.HeldCart>(() => ({
  ...AUTHOR,
  name: null,
  lines: [],
  cartDiscount: null,
  deviceId: DEVICE_ID,
  createdAt: TEST_INSTANT,
  deletedAt: null,
}));

export const buildCashMovement = defineBuilder<Rows.CashMovement>(() => ({
  ...AUTHOR,
  ...RECORD_TIME,
  kind: 'in',
  amountCents: 1000,
  reason: '',
}));

export const buildRegisterClosing = defineBuilder<Rows.RegisterClosing>(() => ({
  ...AUTHOR,
  ...RECORD_TIME,
  openedAt: '2027-03-15T08:00:00.000Z',
  openingCashCents: 0,
  cashSalesCents: 0,
  cardSalesCents: 0,
  otherSalesCents: 0,
  cashRefundsCents: 0,
  cardRefundsCents: 0,
  otherRefundsCents: 0,
  cashPayoutsCents: 0,
  cashInCents: 0,
  cashOutCents: 0,
  expectedCashCents: 0,
  countedCashCents: 0,
  saleIds: [],
  refundIds: [],
  cashMovementIds: [],
  note: '',
}));

/** `rows` plus the default shop, owner and location. A row with a default's id replaces it. */
export function buildShopRows(rows: SyncedRows = {}): SyncedRows {
  return {
    ...rows,
    shops: rows.shops ?? [buildShop()],
    members: [buildMember(), ...(rows.members ?? [])],
    locations: [buildLocation({ id: LOCATION_ID }), ...(rows.locations ?? [])],
  };
}
