import { and, eq, isNull, or } from 'drizzle-orm';

import {
  addCustomSaleLine,
  addItemToCart,
  clearCart,
  getAvailabilityContext,
  setDiscount,
} from '@/db/mutations/cart';
import { discardHeldCart, holdCart, resumeHeldCart } from '@/db/mutations/heldCarts';
import { createRefund, resolveDuplicateRefund } from '@/db/mutations/refunds';
import { createRegisterClosing, openRegister, recordCashMovement } from '@/db/mutations/register';
import { assignSaleLineItem, keepSaleLine } from '@/db/mutations/saleLines';
import { getCart } from '@/db/queries/cart';
import { refundLines, saleLines, sales } from '@/db/schema';
import type { Payment } from '@/domain/payment';

import { payForCart } from '../../helpers/sellItems';
import {
  createAmountCents,
  createPercentage,
  createText,
  NoRowError,
  pickId,
  pickRow,
  type Action,
  type ActionContext,
} from './ActionContext';
import { isInStock } from './inventory';

const isOpenConflict = eq(saleLines.conflictStatus, 'open');

async function fillCart(context: ActionContext): Promise<void> {
  const { random } = context;
  await clearCart(context);
  for (let lineCount = random.nextInteger(1, 2); lineCount > 0; lineCount--) {
    if (random.nextBoolean(0.15)) {
      const line = { title: createText(context), priceCents: createAmountCents(context) };
      await addCustomSaleLine(context, { ...line, categoryId: null });
    } else {
      const itemId = await pickId(context, 'items', isInStock);
      await addItemToCart(context, { itemId, isTakeOver: true });
    }
  }
  if (random.nextBoolean(0.3)) {
    const discount = { kind: 'percentage', percentage: createPercentage(context) } as const;
    await setDiscount(context, { lineId: null, discount });
  }
}

function createPayment(context: ActionContext, totalCents: number): Payment {
  const cashCents = Math.floor(totalCents / 2);
  const payments: Payment[] = [
    { method: 'cash', receivedCents: totalCents + 500 },
    { method: 'card', cardPaymentRef: createText(context) },
    cashCents > 0
      ? { method: 'split', cashCents, receivedCents: cashCents, remainderMethod: 'card' }
      : { method: 'other' },
  ];
  return context.random.pickElement(payments);
}

async function checkOut(context: ActionContext): Promise<void> {
  const cart = await getCart(context.db, getAvailabilityContext(context));
  if (!cart) throw new NoRowError('the cart is empty');
  const id = await payForCart(context, createPayment(context, cart.totalCents));
  const { number } = (await context.db.select().from(sales).where(eq(sales.id, id)).get())!;
  const lines = await context.db.select().from(saleLines).where(eq(saleLines.saleId, id));
  context.onCommit((journal) =>
    journal.sales.push({ id, number, amountCents: cart.totalCents, lines }),
  );
}

export const SALE_ACTIONS: Record<string, Action> = {
  createSale: {
    weight: 20,
    async run(context) {
      await fillCart(context);
      await checkOut(context);
    },
  },
  holdCart: {
    weight: 2,
    async run(context) {
      await fillCart(context);
      await holdCart(context, createText(context));
    },
  },
  sellHeldCart: {
    weight: 2,
    async run(context) {
      await resumeHeldCart(context, await pickId(context, 'heldCarts'));
      await checkOut(context);
    },
  },
  discardHeldCart: {
    run: async (context) => discardHeldCart(context, await pickId(context, 'heldCarts')),
  },
  createRefund: {
    weight: 12,
    async run(context) {
      const line = await pickRow(context, 'saleLines', eq(saleLines.refunded, false));
      const id = await createRefund(context, {
        saleId: line.saleId,
        lines: [{ saleLineId: line.id, removeItem: context.random.nextBoolean(0.2) }],
        method: 'cash',
        reason: createText(context),
      });
      const amountCents = line.priceCents - line.discountCents;
      context.onCommit(({ refunds }) => refunds.push({ id, amountCents, saleLineIds: [line.id] }));
    },
  },
  keepSaleLine: {
    weight: 8,
    async run(context) {
      const lineId = await pickId(context, 'saleLines', isOpenConflict);
      await keepSaleLine(context, lineId);
      context.onCommit(({ resolvedLineIds }) => resolvedLineIds.add(lineId));
    },
  },
  reassignSaleLine: {
    weight: 5,
    async run(context) {
      const isCustom = and(isNull(saleLines.itemId), isNull(saleLines.conflictStatus));
      const lineId = await pickId(context, 'saleLines', or(isOpenConflict, isCustom));
      const itemId = await pickId(context, 'items', isInStock);
      await assignSaleLineItem(context, { lineId, itemId });
      context.onCommit(({ resolvedLineIds }) => resolvedLineIds.add(lineId));
    },
  },
  resolveDuplicateRefund: {
    weight: 8,
    run: async (context) =>
      resolveDuplicateRefund(context, {
        lineId: await pickId(context, 'refundLines', eq(refundLines.conflictStatus, 'open')),
        resolution: context.random.pickElement(['void', 'keep'] as const),
      }),
  },

  openRegister: { weight: 2, run: (context) => openRegister(context, createAmountCents(context)) },
  recordCashMovement: {
    run: (context) =>
      recordCashMovement(context, {
        kind: context.random.pickElement(['in', 'out'] as const),
        amountCents: createAmountCents(context),
        reason: createText(context),
      }),
  },
  createRegisterClosing: {
    run: (context) =>
      createRegisterClosing(context, {
        countedCashCents: createAmountCents(context),
        note: createText(context),
      }),
  },
};
