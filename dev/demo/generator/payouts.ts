import type { Schemas } from '@/api/types';
import { draftPayout } from '@/domain/payout';
import { addPlainDays, addPlainMonths, getMonthRange, type PlainDate } from '@/domain/period';

import { buildParties } from './consignors';
import { compareByCreation, type GeneratorContext, groupByKey, HISTORY_DAY_COUNT } from './context';
import type { GeneratedRefund } from './refunds';
import { getElement } from './SeededRandom';

/** A month is paid this many days after its last day. */
const PAYOUT_DELAY_DAYS = 3;

interface PayoutRun {
  periodTo: PlainDate;
  businessDate: PlainDate;
}

interface ConsignorLedger {
  consignor: Schemas['Consignor'];
  lines: Schemas['SaleLine'][];
  adjustments: Schemas['ConsignorAdjustment'][];
  refundDatesByLineId: Map<string, PlainDate>;
}

export function generateAdjustments(
  context: GeneratorContext,
  consignors: Schemas['Consignor'][],
): Schemas['ConsignorAdjustment'][] {
  return [
    { ageDays: 45, amountCents: 1500, reason: 'Belt lost in the shop' },
    { ageDays: 1, amountCents: -800, reason: 'Dry cleaning, as agreed' },
  ].map(({ ageDays, amountCents, reason }) => ({
    id: context.random.nextUuid(),
    consignorId: getElement(consignors, 0).id,
    amountCents,
    reason,
    itemId: null,
    payoutId: null,
    cashMovementId: null,
    memberId: context.ownerRegister.memberId,
    businessDate: context.getDateBefore(ageDays),
    createdAt: context.getInstant(context.getDateBefore(ageDays), 19.5),
    deletedAt: null,
  }));
}

function listPayoutRuns(context: GeneratorContext): PayoutRun[] {
  const firstDate = context.getDateBefore(HISTORY_DAY_COUNT);
  return Array.from(
    { length: 13 },
    (_, index) => getMonthRange(addPlainMonths(firstDate, index)).to,
  )
    .map((periodTo) => ({ periodTo, businessDate: addPlainDays(periodTo, PAYOUT_DELAY_DAYS) }))
    .filter(({ businessDate }) => businessDate < context.today);
}

function generateConsignorPayouts(
  context: GeneratorContext,
  ledger: ConsignorLedger,
  runs: PayoutRun[],
): Schemas['Payout'][] {
  const { consignor } = ledger;
  const payouts: Schemas['Payout'][] = [];
  for (const run of runs) {
    const lines = ledger.lines.map((line) => {
      const refundDate = ledger.refundDatesByLineId.get(line.id);
      return { ...line, refunded: refundDate !== undefined && refundDate < run.businessDate };
    });
    const draft = draftPayout({ lines, adjustments: ledger.adjustments, payouts }, run.periodTo);
    if (draft.amountCents <= 0) continue;
    payouts.push({
      ...draft,
      id: context.random.nextUuid(),
      consignorId: consignor.id,
      locationId: context.ownerRegister.locationId,
      memberId: context.ownerRegister.memberId,
      method: consignor.iban ? 'transfer' : 'cash',
      parties: buildParties(consignor),
      localization: null,
      iban: consignor.iban,
      batchId: null,
      batch: null,
      cashMovementId: consignor.iban ? null : context.random.nextUuid(),
      duplicateOfPayoutId: null,
      duplicateDismissed: false,
      createdAt: context.getInstant(run.businessDate, 10 + context.random.nextFloat()),
      ...run,
    });
  }
  return payouts;
}

/** Pays each consignor monthly, whenever the open entries sum to a positive amount. */
export function generatePayouts(
  context: GeneratorContext,
  records: {
    consignors: Schemas['Consignor'][];
    saleLines: Schemas['SaleLine'][];
    refunds: GeneratedRefund[];
    adjustments: Schemas['ConsignorAdjustment'][];
  },
): Schemas['Payout'][] {
  const runs = listPayoutRuns(context);
  const earningLines = records.saleLines.filter((line) => line.conflictStatus === null);
  const linesByConsignorId = groupByKey(earningLines, (line) => line.consignorId);
  const refundDatesByLineId = new Map(
    records.refunds.map(({ refund, line }) => [line.saleLineId, refund.businessDate]),
  );
  return records.consignors
    .flatMap((consignor) => {
      const lines = linesByConsignorId.get(consignor.id) ?? [];
      const adjustments = records.adjustments.filter((row) => row.consignorId === consignor.id);
      return generateConsignorPayouts(
        context,
        { consignor, lines, adjustments, refundDatesByLineId },
        runs,
      );
    })
    .sort(compareByCreation);
}
