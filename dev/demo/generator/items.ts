import type { Schemas } from '@/api/types';
import { calculateCheckDigit } from '@/domain/barcode';
import { calculatePercentageOf } from '@/domain/money';
import type { PlainDate } from '@/domain/period';

import type { Catalog, CatalogProduct } from './catalog';
import type { GeneratorContext, Register } from './context';
import type { Intake } from './contracts';
import { getElement } from './SeededRandom';

const CONDITIONS = [
  'new',
  'excellent',
  'excellent',
  'excellent',
  'good',
  'good',
  'good',
  'fair',
] as const;
const HUE_ROTATIONS_DEGREES = [0, 140, 220];
const TITLE_PREFIXES = [
  null,
  null,
  '1960s',
  '1970s',
  '1980s',
  '1990s',
  'Vintage',
  'Classic',
  'Italian',
  'French',
  'Danish',
  'Swedish',
  'English',
  'Japanese',
];
const NOTES = [
  'Light wear, see photos.',
  'From a house clearance.',
  'Small mark, priced to match.',
];

/** An item, with what the later steps need to know about its origin. */
export interface StockEntry {
  item: Schemas['Item'];
  intake: Intake | null;
  /** The register that created the item. */
  register: Register;
  icon: string;
  hueRotationDegrees: number;
}

export interface ItemOptions {
  register: Register;
  intake: Intake | null;
  /** A consigned item takes its intake's date instead. */
  intakeDate: PlainDate;
  product?: CatalogProduct;
}

/** Cheap items are the most common; prices above 50.00 are multiples of 5.00. */
function pickPriceCents(
  { random }: GeneratorContext,
  { priceRange: [min, max] }: CatalogProduct,
): number {
  const priceCents = (min + (max - min) * random.nextFloat() ** 2) * 100;
  const stepCents = priceCents > 5000 ? 500 : random.pickElement([50, 100, 100]);
  return Math.round(priceCents / stepCents) * stepCents;
}

/** Gives most titles a period or an origin, chosen by `itemId`, so that a list seldom repeats one. */
function addTitlePrefix(title: string, itemId: string): string {
  const prefix = getElement(TITLE_PREFIXES, parseInt(itemId.slice(0, 4), 16));
  if (prefix === null || /^\d/.test(title)) return title;
  return `${prefix} ${title.charAt(0).toLowerCase()}${title.slice(1)}`;
}

function generateBarcode({ random }: GeneratorContext): string {
  const digits = `4${random.nextDigits(11)}`;
  return digits + String(calculateCheckDigit(digits));
}

/** Generates an item in stock. Its SKU is assigned later, in order of creation. */
export function generateItem(
  context: GeneratorContext,
  catalog: Catalog,
  options: ItemOptions,
): StockEntry {
  const { random } = context;
  const { register, intake, product = random.pickElement(catalog.products) } = options;
  const intakeDate = intake?.date ?? options.intakeDate;
  const createdAt = context.getInstant(intakeDate, 10 + random.nextFloat() * 7);
  const priceCents = pickPriceCents(context, product);
  const isCostKnown = intake === null && random.nextBoolean(0.97);
  const container = catalog.containers.find(
    ({ locationId, name }) => locationId === register.locationId && name === product.containerName,
  );

  const item: Schemas['Item'] = {
    id: random.nextUuid(),
    shopId: context.shopId,
    sku: '',
    barcode: product.hasBarcode || random.nextBoolean(0.08) ? generateBarcode(context) : null,
    title: random.pickElement(product.titles),
    brand: product.brands.length > 0 ? random.pickElement(product.brands) : null,
    size: product.sizes ? random.pickElement(product.sizes) : null,
    condition: random.pickElement(CONDITIONS),
    categoryId: product.categoryId,
    locationId: register.locationId,
    containerId: container?.id ?? null,
    costCents: isCostKnown
      ? calculatePercentageOf(priceCents, random.pickElement([20, 30, 40]))
      : null,
    priceCents,
    consignorId: intake?.consignor.id ?? null,
    commissionPct: intake?.commissionPct ?? null,
    contractId: intake?.isSigned ? intake.contractId : null,
    status: 'in_stock',
    photoIds: [],
    notes: random.nextBoolean(0.1) ? random.pickElement(NOTES) : '',
    intakeDate,
    removalReason: null,
    removedDate: null,
    soldByLineId: null,
    reservedByDeviceId: null,
    reservedUntil: null,
    createdAt,
    createdBy: register.memberId,
    updatedAt: createdAt,
    updatedBy: register.memberId,
    deletedAt: null,
  };
  if (!product.hasBarcode) item.title = addTitlePrefix(item.title, item.id);
  const hueRotationDegrees = product.isRecolorable ? random.pickElement(HUE_ROTATIONS_DEGREES) : 0;
  return { item, intake, register, icon: product.icon, hueRotationDegrees };
}
