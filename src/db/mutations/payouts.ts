import { eq } from 'drizzle-orm';

import type { Localization } from '@/domain/localization';
import { buildParties } from '@/domain/parties';
import { draftPayout, type PayoutSelection } from '@/domain/payout';
import type { PlainDate } from '@/domain/period';

import { inList, insertRows } from '../bulk';
import { RowNotFoundError } from '../errors';
import { getLedgers } from '../queries/ledger';
import { findVoidAdjustment } from '../queries/statement';
import {
  cashMovements,
  consignorAdjustments,
  consignors,
  payouts,
  type CashMovement,
  type Consignor,
  type Payout,
} from '../schema';
import { assertWithinLimit, type MutationContext } from './context';

export interface PayoutInput extends PayoutSelection {
  /** Chosen by the caller, so that a repeated call records nothing. */
  payoutId: string;
  periodTo: PlainDate;
  method: Payout['method'];
  /** Without it, the statement follows the device that prints it. */
  localization?: Localization;
}

export interface AdjustmentInput {
  /** Chosen by the caller, so that a repeated call records nothing. */
  adjustmentId: string;
  consignorId: string;
  amountCents: number;
  reason: string;
  itemId?: string;
}

/** The open entries no longer sum to the positive amount that the owner confirmed. */
export class PayoutChangedError extends Error {
  constructor({ consignorId, amountCents }: PayoutSelection, dueCents: number) {
    super(`amountCents (${amountCents}) is not payable: ${dueCents} is due to ${consignorId}`);
    this.name = 'PayoutChangedError';
  }
}

/** The movement names no consignor, because staff devices receive it. */
function buildCashMovement(
  { member, businessDate, now }: MutationContext,
  movement: Pick<CashMovement, 'id' | 'locationId' | 'amountCents'>,
): CashMovement {
  return {
    ...movement,
    kind: 'payout',
    reason: '',
    memberId: member.id,
    businessDate,
    createdAt: now,
  };
}

async function getConsignorsById(
  { db }: MutationContext,
  consignorIds: string[],
): Promise<Map<string, Consignor>> {
  const rows = await db.select().from(consignors).where(inList(consignors.id, consignorIds));
  return new Map(rows.map((row) => [row.id, row]));
}

/** Checks each selection against its ledger, and writes all payouts or none. */
export async function createPayouts(
  context: MutationContext,
  inputs: PayoutInput[],
  batchFields: Pick<Payout, 'batchId' | 'batch'>,
): Promise<Payout[]> {
  const { db, shop, member, businessDate, now } = context;
  context.assertAllowed('recordPayout');
  const consignorIds = inputs.map((input) => input.consignorId);
  const consignorsById = await getConsignorsById(context, consignorIds);
  const ledgers = await getLedgers(db, consignorIds);
  const locationId = await context.getLocationId();

  const rows = inputs.map((input): Payout => {
    const { consignorId, method } = input;
    const consignor = consignorsById.get(consignorId);
    const ledger = ledgers.get(consignorId);
    if (!consignor || !ledger) throw new RowNotFoundError('consignors', consignorId);
    const draft = draftPayout(ledger, input.periodTo, input.sourceIds);
    if (draft.amountCents <= 0 || draft.amountCents !== input.amountCents) {
      throw new PayoutChangedError(input, draft.amountCents);
    }
    return {
      ...draft,
      ...batchFields,
      id: input.payoutId,
      consignorId,
      locationId,
      memberId: member.id,
      method,
      parties: buildParties(shop, consignor),
      localization: input.localization ?? null,
      iban: method === 'transfer' ? consignor.iban : null,
      cashMovementId: method === 'cash' ? context.createId() : null,
      duplicateOfPayoutId: null,
      duplicateDismissed: false,
      businessDate,
      createdAt: now,
    };
  });

  await insertRows(db, payouts, rows);
  await insertRows(
    db,
    cashMovements,
    rows.flatMap(({ cashMovementId: id, amountCents }) =>
      id ? buildCashMovement(context, { id, locationId, amountCents: -amountCents }) : [],
    ),
  );
  await context.queueChanges(
    rows.map((row) => ({
      entity: 'payout',
      entityId: row.id,
      op: 'create',
      payload: row,
      relatedRows: row.cashMovementId ? { cashMovements: [row.cashMovementId] } : {},
    })),
  );
  return rows;
}

export async function recordPayout(context: MutationContext, input: PayoutInput): Promise<void> {
  if ((await context.db.$count(payouts, eq(payouts.id, input.payoutId))) > 0) return;
  await createPayouts(context, [input], { batchId: null, batch: null });
}

export async function addAdjustment(
  context: MutationContext,
  { adjustmentId: id, ...fields }: AdjustmentInput,
): Promise<void> {
  const { db, member, businessDate, now } = context;
  context.assertAllowed('recordPayout');
  assertWithinLimit('maxAmountCents', Math.abs(fields.amountCents));
  assertWithinLimit('maxNameLength', fields.reason.length);
  if ((await db.$count(consignorAdjustments, eq(consignorAdjustments.id, id))) > 0) return;
  if ((await db.$count(consignors, eq(consignors.id, fields.consignorId))) === 0) {
    throw new RowNotFoundError('consignors', fields.consignorId);
  }
  const row = { ...fields, id, memberId: member.id, businessDate, createdAt: now };
  await context.createRow('consignorAdjustment', row);
}

/** Reopens the payout's entries and returns its cash to the drawer. A second call does nothing. */
export async function voidPayout(
  context: MutationContext,
  { payoutId, reason }: { payoutId: string; reason: string },
): Promise<void> {
  const { db, member, businessDate, now } = context;
  context.assertAllowed('recordPayout');
  assertWithinLimit('maxNameLength', reason.length);
  const payout = await db.select().from(payouts).where(eq(payouts.id, payoutId)).get();
  if (!payout) throw new RowNotFoundError('payouts', payoutId);
  if (await findVoidAdjustment(db, payoutId)) return;

  const { consignorId, locationId, amountCents } = payout;
  const cashMovementId = payout.cashMovementId && context.createId();
  if (cashMovementId) {
    const movement = buildCashMovement(context, { id: cashMovementId, locationId, amountCents });
    await insertRows(db, cashMovements, [movement]);
  }
  await context.createRow(
    'consignorAdjustment',
    {
      id: context.createId(),
      consignorId,
      amountCents,
      reason,
      payoutId,
      cashMovementId,
      memberId: member.id,
      businessDate,
      createdAt: now,
    },
    cashMovementId ? { cashMovements: [cashMovementId] } : {},
  );
}

/** Confirms that both payouts were paid. The next statement deducts what was paid twice. */
export async function keepDuplicatePayout(
  context: MutationContext,
  payoutId: string,
): Promise<void> {
  context.assertAllowed('recordPayout');
  await context.updateRow('payout', payoutId, { duplicateDismissed: true });
}
