import type { Schemas } from '@/api/types';
import { sumCents } from '@/domain/money';
import { addPlainDays, addPlainMonths, getMonthRange, type PlainDate } from '@/domain/period';

import { buildParties } from './consignors';
import { compareByCreation, type GeneratorContext, groupByKey, HISTORY_DAY_COUNT } from './context';
import type { GeneratedRefund } from './refunds';
import { getElement } from './SeededRandom';

/** A month is paid this many days after its last day. */
const PAYOUT_DELAY_DAYS = 3;

type Entry = Schemas['PayoutEntry'];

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

function buildLineEntry(line: Schemas['SaleLine']): Entry {
  return {
    kind: 'sale',
    sourceId: line.id,
    date: line.businessDate,
    title: line.titleSnapshot,
    sku: line.skuSnapshot,
    netCents: line.priceCents - line.discountCents,
    commissionPct: line.commissionPct,
    amountCents: line.consignorShareCents,
  };
}

/** Returns the entries of `ledger` that are open at `run`, given the earlier payouts' entries. */
function listOpenEntries(ledger: ConsignorLedger, run: PayoutRun, paidEntries: Entry[]): Entry[] {
  const isPaid = (kind: Entry['kind'], sourceId: string): boolean =>
    paidEntries.some((entry) => entry.kind === kind && entry.sourceId === sourceId);

  const lineEntries = ledger.lines.flatMap((line): Entry[] => {
    const refundDate = ledger.refundDatesByLineId.get(line.id);
    if (refundDate === undefined || refundDate >= run.businessDate) return [buildLineEntry(line)];
    if (!isPaid('sale', line.id)) return [];
    const amountCents = -line.consignorShareCents;
    return [{ ...buildLineEntry(line), kind: 'reversal', date: refundDate, amountCents }];
  });
  const adjustmentEntries = ledger.adjustments.map(
    ({ id, businessDate, reason, amountCents }): Entry => ({
      kind: 'adjustment',
      sourceId: id,
      date: businessDate,
      title: reason,
      sku: null,
      netCents: null,
      commissionPct: null,
      amountCents,
    }),
  );
  return [...lineEntries, ...adjustmentEntries].filter(
    (entry) => entry.date <= run.periodTo && !isPaid(entry.kind, entry.sourceId),
  );
}

function generateConsignorPayouts(
  context: GeneratorContext,
  ledger: ConsignorLedger,
  runs: PayoutRun[],
): Schemas['Payout'][] {
  const { consignor } = ledger;
  const payouts: Schemas['Payout'][] = [];
  for (const run of runs) {
    const entries = listOpenEntries(
      ledger,
      run,
      payouts.flatMap((payout) => payout.entries),
    );
    const amountCents = sumCents(entries.map((entry) => entry.amountCents));
    if (amountCents <= 0) continue;
    payouts.push({
      id: context.random.nextUuid(),
      consignorId: consignor.id,
      locationId: context.ownerRegister.locationId,
      memberId: context.ownerRegister.memberId,
      amountCents,
      periodFrom: getMonthRange(getElement(entries.map((entry) => entry.date).sort(), 0)).from,
      method: consignor.iban ? 'transfer' : 'cash',
      lineIds: entries.filter((entry) => entry.kind === 'sale').map((entry) => entry.sourceId),
      entries,
      parties: buildParties(consignor),
      iban: consignor.iban,
      batchId: null,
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
