import type { Schemas } from '@/api/types';
import { calculateCartTotals, type Discount } from '@/domain/cart';
import { formatSaleNumber } from '@/domain/numbers';
import { calculateSaleLineAmounts } from '@/domain/saleLine';

import {
  compareByCreation,
  createRegisterCounter,
  type GeneratorContext,
  SHOP_SETTINGS,
} from './context';
import { getElement } from './SeededRandom';
import type { Basket } from './stock';

const METHODS = [
  'card',
  'card',
  'card',
  'card',
  'card',
  'cash',
  'cash',
  'cash',
  'cash',
  'other',
] as const;
const DISCOUNTS: Discount[] = [
  { kind: 'percentage', percentage: 10 },
  { kind: 'percentage', percentage: 20 },
  { kind: 'amount', amountCents: 200 },
];
const SPLIT_CASH_CENTS = 5000;
const CONFLICT_DELAY_MS = 12 * 60_000;

export interface GeneratedSale {
  sale: Schemas['Sale'];
  lines: Schemas['SaleLine'][];
}

type Payment = Pick<
  Schemas['Sale'],
  'method' | 'cashCents' | 'cardCents' | 'otherCents' | 'cashReceivedCents' | 'cardPaymentRef'
>;

function generatePayment({ random }: GeneratorContext, totalCents: number): Payment {
  const isSplit = totalCents > SPLIT_CASH_CENTS && random.nextBoolean(0.06);
  const method = isSplit ? 'split' : random.pickElement(METHODS);
  const cashCents = { cash: totalCents, split: SPLIT_CASH_CENTS, card: 0, other: 0 }[method];
  const otherCents = method === 'other' ? totalCents : 0;
  const cardCents = totalCents - cashCents - otherCents;
  const banknoteCents = random.pickElement([1, 1000, 5000]);
  return {
    method,
    cashCents,
    cardCents,
    otherCents,
    cashReceivedCents: cashCents > 0 ? Math.ceil(cashCents / banknoteCents) * banknoteCents : null,
    cardPaymentRef: cardCents > 0 && random.nextBoolean(0.5) ? random.nextDigits(6) : null,
  };
}

/** Marks each item as sold; a line whose item is already sold becomes an open conflict. */
function generateSale(context: GeneratorContext, basket: Basket, sequence: number): GeneratedSale {
  const { random } = context;
  const { businessDate, createdAt } = basket;
  const { locationId, memberId, deviceId, registerCode } = basket.register;
  const { vatScheme, vatRatePct } = SHOP_SETTINGS;
  const pickDiscount = (probability: number): Discount | null =>
    random.nextBoolean(probability) ? random.pickElement(DISCOUNTS) : null;

  const saleId = random.nextUuid();
  const totals = calculateCartTotals(
    basket.entries.map(({ item }) => ({
      item,
      priceCents: item.priceCents ?? 0,
      discount: pickDiscount(0.1),
    })),
    pickDiscount(basket.entries.length > 1 ? 0.2 : 0),
  );
  const lines = totals.lines.map(
    ({ item, priceCents, discountCents }, lineIndex): Schemas['SaleLine'] => {
      const id = random.nextUuid();
      const terms = {
        priceCents,
        discountCents,
        costCents: item.costCents,
        commissionPct: item.commissionPct,
      };
      item.status = 'sold';
      item.soldByLineId ??= id;
      return {
        id,
        saleId,
        lineIndex,
        businessDate,
        locationId,
        itemId: item.id,
        skuSnapshot: item.sku,
        titleSnapshot: item.title,
        brandSnapshot: item.brand,
        categoryId: item.categoryId,
        consignorId: item.consignorId,
        vatScheme,
        vatRatePct,
        refunded: false,
        conflictStatus: item.soldByLineId === id ? null : 'open',
        ...terms,
        ...calculateSaleLineAmounts(terms, SHOP_SETTINGS),
      };
    },
  );

  const sale: Schemas['Sale'] = {
    id: saleId,
    shopId: context.shopId,
    locationId,
    memberId,
    deviceId,
    number: formatSaleNumber(registerCode, sequence),
    totalCents: totals.totalCents,
    discountCents: totals.discountCents,
    status: 'completed',
    businessDate,
    createdAt,
    ...generatePayment(context, totals.totalCents),
  };
  return { sale, lines };
}

/** Returns a staff sale of the last item that the owner sold before today. */
function buildConflictingBasket(context: GeneratorContext, baskets: Basket[]): Basket {
  const candidates = baskets.filter(
    (basket) => basket.register === context.ownerRegister && basket.businessDate < context.today,
  );
  const { businessDate, createdAt, entries } = getElement(candidates, -1);
  return {
    businessDate,
    createdAt: new Date(Date.parse(createdAt) + CONFLICT_DELAY_MS).toISOString(),
    register: context.staffRegister,
    lineCount: 1,
    entries: entries.slice(0, 1),
  };
}

/** Returns a sale for each basket and one conflicting sale, in chronological order. */
export function generateSales(context: GeneratorContext, baskets: Basket[]): GeneratedSale[] {
  const getNextSequence = createRegisterCounter();
  return [...baskets, buildConflictingBasket(context, baskets)]
    .sort(compareByCreation)
    .map((basket) => generateSale(context, basket, getNextSequence(basket.register.registerCode)));
}
