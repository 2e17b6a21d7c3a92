import type { Schemas } from '@/api/types';
import type { PlainDate } from '@/domain/period';
import { calculateRegisterTotals } from '@/domain/registerClosing';

import type { GeneratorContext, Register } from './context';

const CLOSED_DAY_COUNT = 8;
const OPENING_HOUR = 9.75;
const CLOSING_HOUR = 19.2;
const OPENING_CASH_CENTS = 15_000;
const EXPENSE = { kind: 'out', amountCents: -1_250, reason: 'Window cleaner' } as const;
/** By the number of days before today. The other days add up. */
const DIFFERENCES_CENTS: Record<number, number> = { 2: -500, 5: 50 };

interface MoneyRows {
  sales: Schemas['Sale'][];
  refunds: Schemas['Refund'][];
  refundLines: Schemas['RefundLine'][];
  payouts: Schemas['Payout'][];
}

/** The server writes the movements of cash payouts. */
type ManualMovement = Schemas['CashMovement'] & { kind: 'opening' | 'out' };

export interface RegisterRows {
  cashMovements: ManualMovement[];
  registerClosings: Schemas['RegisterClosing'][];
}

function generateDay(
  context: GeneratorContext,
  rows: MoneyRows,
  { locationId, memberId }: Register,
  dayCount: number,
): RegisterRows {
  const businessDate = context.getDateBefore(dayCount);
  const isOfDay = (row: { locationId: string; businessDate: PlainDate }): boolean =>
    row.locationId === locationId && row.businessDate === businessDate;
  const sales = rows.sales.filter(isOfDay);
  if (sales.length === 0) return { cashMovements: [], registerClosings: [] };

  const buildRecord = (hourCount: number): Omit<Schemas['CashMovement'], keyof typeof EXPENSE> => ({
    id: context.random.nextUuid(),
    locationId,
    memberId,
    businessDate,
    createdAt: context.getInstant(businessDate, hourCount),
  });
  const opening: ManualMovement = {
    ...buildRecord(OPENING_HOUR),
    kind: 'opening',
    amountCents: OPENING_CASH_CENTS,
    reason: '',
  };
  const cashMovements = dayCount === 2 ? [opening, { ...buildRecord(13), ...EXPENSE }] : [opening];
  const payoutMovements = rows.payouts
    .filter(isOfDay)
    .flatMap(({ cashMovementId: id, amountCents }) =>
      id ? { id, kind: 'payout' as const, amountCents: -amountCents } : [],
    );
  const movements = [...cashMovements, ...payoutMovements];
  const refunds = rows.refunds.filter(isOfDay);
  const refundIds = refunds.map(({ id }) => id);
  const refundLines = rows.refundLines.filter(({ refundId }) => refundIds.includes(refundId));
  const totals = calculateRegisterTotals(OPENING_CASH_CENTS, {
    sales,
    refunds: refundLines,
    movements,
  });

  const closing = {
    ...buildRecord(CLOSING_HOUR),
    ...totals,
    openedAt: opening.createdAt,
    countedCashCents: Math.max(0, totals.expectedCashCents + (DIFFERENCES_CENTS[dayCount] ?? 0)),
    saleIds: sales.map(({ id }) => id),
    refundIds,
    cashMovementIds: movements.map(({ id }) => id),
    note: '',
  };
  return { cashMovements, registerClosings: [closing] };
}

/** Opens and closes the last few days with sales at both locations. Today stays unopened. */
export function generateRegisterClosings(context: GeneratorContext, rows: MoneyRows): RegisterRows {
  const days = Array.from(
    { length: CLOSED_DAY_COUNT },
    (_, index) => CLOSED_DAY_COUNT - index,
  ).flatMap((dayCount) =>
    [context.ownerRegister, context.staffRegister].map((register) =>
      generateDay(context, rows, register, dayCount),
    ),
  );
  return {
    cashMovements: days.flatMap((day) => day.cashMovements),
    registerClosings: days.flatMap((day) => day.registerClosings),
  };
}
