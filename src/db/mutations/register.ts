import { findOpenDay, findOpening, getEarliestOpeningTime } from '../queries/registerDay';
import type { CashMovement } from '../schema';
import { assertWithinLimit, type MutationContext } from './context';

export interface CashMovementInput {
  kind: 'in' | 'out';
  /** Positive for both kinds. */
  amountCents: number;
  reason: string;
}

export interface RegisterClosingInput {
  countedCashCents: number;
  note: string;
}

/** Another device, or an earlier tap, has opened or closed the day. */
export class RegisterStateError extends Error {
  constructor(
    locationId: string,
    readonly isOpen: boolean,
  ) {
    super(`the day at locationId ${locationId} is ${isOpen ? 'already' : 'not'} open`);
    this.name = 'RegisterStateError';
  }
}

function assertAmount(amountCents: number): void {
  if (!Number.isInteger(amountCents) || amountCents < 0) {
    throw new RangeError(`amountCents (${amountCents}) is not a non-negative integer`);
  }
  assertWithinLimit('maxAmountCents', amountCents);
}

async function createMovement(
  context: MutationContext,
  fields: Pick<CashMovement, 'amountCents' | 'reason'> & { kind: 'opening' | 'in' | 'out' },
  createdAt = context.now,
): Promise<void> {
  context.assertAllowed('manageCash');
  assertWithinLimit('maxNotesLength', fields.reason.length);
  const locationId = await context.getLocationId();
  const isOpen = (await findOpening(context.db, locationId)) !== null;
  if (isOpen === (fields.kind === 'opening')) throw new RegisterStateError(locationId, isOpen);

  await context.createRow('cashMovement', {
    ...fields,
    id: context.createId(),
    locationId,
    memberId: context.member.id,
    businessDate: context.businessDate,
    createdAt,
  });
}

export async function openRegister(
  context: MutationContext,
  openingCashCents: number,
): Promise<void> {
  assertAmount(openingCashCents);
  await createMovement(context, { kind: 'opening', amountCents: openingCashCents, reason: '' });
}

/**
 * Backdates the opening to the start of the date or to the last closing. The first known sale would
 * be too late: an offline device can have an earlier one.
 */
export async function openRegisterRetroactively(
  context: MutationContext,
  openingCashCents: number,
): Promise<void> {
  assertAmount(openingCashCents);
  const createdAt = await getEarliestOpeningTime(context.db, {
    locationId: await context.getLocationId(),
    businessDate: context.businessDate,
    timeZone: context.shop.timeZone,
  });
  await createMovement(
    context,
    { kind: 'opening', amountCents: openingCashCents, reason: '' },
    createdAt,
  );
}

export async function recordCashMovement(
  context: MutationContext,
  { kind, amountCents, reason }: CashMovementInput,
): Promise<void> {
  assertAmount(amountCents);
  await createMovement(context, {
    kind,
    amountCents: kind === 'out' ? -amountCents : amountCents,
    reason,
  });
}

/** Stores the open day's totals and the ids of its records. Returns the closing's id. */
export async function createRegisterClosing(
  context: MutationContext,
  { countedCashCents, note }: RegisterClosingInput,
): Promise<string> {
  context.assertAllowed('manageCash');
  assertAmount(countedCashCents);
  assertWithinLimit('maxNotesLength', note.length);
  const locationId = await context.getLocationId();
  const day = await findOpenDay(context.db, locationId);
  if (!day) throw new RegisterStateError(locationId, false);

  const id = context.createId();
  const openedAt = day.opening.createdAt;
  await context.createRow('registerClosing', {
    ...day.totals,
    id,
    locationId,
    memberId: context.member.id,
    // A day that is closed after midnight keeps the date on which it was opened.
    businessDate: day.opening.businessDate,
    openedAt,
    // The opening device's clock can be ahead of this one's.
    createdAt: context.now > openedAt ? context.now : openedAt,
    countedCashCents,
    saleIds: day.sales.map((sale) => sale.id),
    refundIds: day.refunds.map((refund) => refund.id),
    cashMovementIds: day.movements.map((movement) => movement.id),
    note,
  });
  return id;
}
