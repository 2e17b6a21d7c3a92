import { memoize } from '@/domain/memoize';
import { addPlainDays, type PlainDate } from '@/domain/period';

import type { Catalog } from './catalog';
import type { GeneratorContext, Register } from './context';
import type { Intake, IntakePlan } from './contracts';
import { generateItem, type StockEntry } from './items';
import { FEATURED_ITEMS } from './products/featured';
import type { ScheduledSale } from './schedule';

const CONSIGNED_RATIO = 0.45;
const DRAFT_CONTRACT_ITEM_COUNT = 5;
const EXPIRED_CONTRACT_COUNT = 2;
const ITEMS_PER_EXPIRED_CONTRACT = 4;
const REMOVAL_REASONS = ['damaged', 'lost', 'donated'] as const;

export interface Basket extends ScheduledSale {
  entries: StockEntry[];
}

function findRunningIntakes(intakes: IntakePlan, date: PlainDate): Intake[] {
  return intakes.signed.filter((intake) => intake.date < date && date < intake.endDate);
}

/** Generates the items of each scheduled sale, with intake dates before the sale. */
export function generateBaskets(
  context: GeneratorContext,
  catalog: Catalog,
  intakes: IntakePlan,
  sales: ScheduledSale[],
): Basket[] {
  const { random } = context;
  const getRunningIntakes = memoize((date: PlainDate) => findRunningIntakes(intakes, date));
  return sales.map((sale) => {
    const entries = Array.from({ length: sale.lineCount }, () =>
      generateItem(context, catalog, {
        register: sale.register,
        intake: random.nextBoolean(CONSIGNED_RATIO)
          ? random.pickElement(getRunningIntakes(sale.businessDate))
          : null,
        intakeDate: addPlainDays(sale.businessDate, -random.nextInteger(3, 70)),
      }),
    );
    return { ...sale, entries };
  });
}

function generateFeaturedItems(
  context: GeneratorContext,
  catalog: Catalog,
  intake: Intake,
): StockEntry[] {
  return FEATURED_ITEMS.map(({ icon, photoCount, isConsigned, fields }, index) => {
    const entry = generateItem(context, catalog, {
      register: context.ownerRegister,
      intake: isConsigned ? intake : null,
      intakeDate: intake.date,
      product: catalog.products.find((product) => product.icon === icon),
    });
    const createdAt = context.getInstant(intake.date, 18.5 - index / 10);
    const photoIds = Array.from({ length: photoCount }, () => context.random.nextUuid());
    const defaults = {
      barcode: null,
      notes: '',
      condition: 'excellent' as const,
      updatedAt: createdAt,
    };
    const item = { ...entry.item, ...defaults, createdAt, photoIds, ...fields };
    return { ...entry, item, hueRotationDegrees: 0 };
  });
}

/** Generates `size.unsoldItemCount` items: mostly in stock, some drafts, returned or removed. */
export function generateUnsoldStock(
  context: GeneratorContext,
  catalog: Catalog,
  intakes: IntakePlan,
): StockEntry[] {
  const { random, today } = context;
  const runningIntakes = findRunningIntakes(intakes, today);
  const endedIntakes = intakes.signed.filter((intake) => intake.endDate < today);
  const pickRegister = (): Register =>
    random.nextBoolean(0.3) ? context.staffRegister : context.ownerRegister;
  const generateEntry = (intake: Intake | null): StockEntry => {
    const ageDays = 3 + Math.floor(random.nextFloat() ** 2 * 240);
    const intakeDate = context.getDateBefore(ageDays);
    return generateItem(context, catalog, { register: pickRegister(), intake, intakeDate });
  };
  const generateEntries = (length: number, intake: Intake): StockEntry[] =>
    Array.from({ length }, () => generateEntry(intake));

  const generateRandomEntry = (): StockEntry => {
    if (random.nextBoolean(0.06)) {
      const intake = random.pickElement(endedIntakes);
      const entry = generateEntry(intake);
      entry.item.status = 'returned_to_consignor';
      entry.item.removedDate = intake.endDate;
      return entry;
    }
    if (random.nextBoolean(CONSIGNED_RATIO))
      return generateEntry(random.pickElement(runningIntakes));

    const entry = generateEntry(null);
    if (random.nextBoolean(0.04)) {
      entry.item.status = 'removed';
      entry.item.removalReason = random.pickElement(REMOVAL_REASONS);
      entry.item.removedDate = addPlainDays(entry.item.intakeDate, 2);
    } else if (random.nextBoolean(0.03)) {
      entry.item.status = 'draft';
      entry.item.priceCents = null;
    }
    return entry;
  };

  const fixedEntries = [
    ...generateFeaturedItems(context, catalog, intakes.featured),
    ...generateEntries(DRAFT_CONTRACT_ITEM_COUNT, intakes.draft),
    ...endedIntakes
      .slice(-EXPIRED_CONTRACT_COUNT)
      .flatMap((intake) => generateEntries(ITEMS_PER_EXPIRED_CONTRACT, intake)),
  ];
  const length = context.size.unsoldItemCount - fixedEntries.length;
  return [...fixedEntries, ...Array.from({ length }, generateRandomEntry)];
}
