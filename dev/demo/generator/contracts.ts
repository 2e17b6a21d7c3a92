import type { Schemas } from '@/api/types';
import { calculateConsignorShare } from '@/domain/commission';
import { formatContractNumber } from '@/domain/numbers';
import { addPlainDays, type PlainDate } from '@/domain/period';

import { buildParties } from './consignors';
import { compareByCreation, type GeneratorContext, groupByKey, HISTORY_DAY_COUNT } from './context';
import { getElement } from './SeededRandom';

const DURATION_DAYS = 90;
const INTAKES_PER_CONSIGNOR = 3;
const COMMISSION_PERCENTAGES = [40, 40, 35, 40, 50, 30];
const UNSOLD_RULES = ['return', 'return', 'reduce_price', 'donate'] as const;
const TERMS = [
  'The consignor owns the listed items until they are sold.',
  'The shop sells them at the listed prices and may give discounts of up to 20%.',
  'The consignor’s share is paid monthly, for the sales of the month before.',
].join('\n');

/** One delivery of items by a consignor. It becomes one contract. */
export interface Intake {
  contractId: string;
  consignor: Schemas['Consignor'];
  commissionPct: number;
  date: PlainDate;
  endDate: PlainDate;
  isSigned: boolean;
}

function buildIntake(
  context: GeneratorContext,
  consignors: Schemas['Consignor'][],
  {
    consignorIndex,
    ageDays,
    isSigned,
  }: { consignorIndex: number; ageDays: number; isSigned: boolean },
): Intake {
  const date = context.getDateBefore(ageDays);
  return {
    contractId: context.random.nextUuid(),
    consignor: getElement(consignors, consignorIndex),
    commissionPct: getElement(COMMISSION_PERCENTAGES, consignorIndex % consignors.length),
    date,
    endDate: addPlainDays(date, DURATION_DAYS),
    isSigned,
  };
}

export interface IntakePlan {
  /** Evenly spaced, oldest first, so that some contract ends in any given week. */
  signed: Intake[];
  /** Yesterday's signed intake by the first consignor. */
  featured: Intake;
  draft: Intake;
}

export function planIntakes(
  context: GeneratorContext,
  consignors: Schemas['Consignor'][],
): IntakePlan {
  const intakeCount = consignors.length * INTAKES_PER_CONSIGNOR;
  const intervalDays = (HISTORY_DAY_COUNT + DURATION_DAYS / 2) / intakeCount;
  // The offset gives the first consignor a running contract that has had time for sales.
  const consignorOffset = Math.round(consignors.length * 0.75);
  const signed = Array.from({ length: intakeCount }, (_, index) =>
    buildIntake(context, consignors, {
      consignorIndex: index + consignorOffset,
      ageDays: 4 + Math.floor(index * intervalDays),
      isSigned: true,
    }),
  );
  return {
    signed: signed.reverse(),
    featured: buildIntake(context, consignors, { consignorIndex: 0, ageDays: 1, isSigned: true }),
    draft: buildIntake(context, consignors, { consignorIndex: 1, ageDays: 2, isSigned: false }),
  };
}

function buildContractItem(item: Schemas['Item'], commissionPct: number): Schemas['ContractItem'] {
  const priceCents = item.priceCents ?? 0;
  return {
    itemId: item.id,
    sku: item.sku,
    title: item.title,
    priceCents,
    commissionPct,
    consignorShareCents: calculateConsignorShare(priceCents, commissionPct),
  };
}

/** Builds a contract for each intake that has items. */
export function generateContracts(
  context: GeneratorContext,
  stock: { item: Schemas['Item']; intake: Intake | null }[],
): Schemas['Contract'][] {
  const contracts = [...groupByKey(stock, ({ intake }) => intake)].flatMap(([intake, entries]) => {
    if (intake === null) return [];
    const { isSigned, commissionPct } = intake;
    const createdAt = context.getInstant(intake.date, 19);
    return {
      id: intake.contractId,
      consignorId: intake.consignor.id,
      commissionPct,
      durationDays: DURATION_DAYS,
      unsoldRule: context.random.pickElement(UNSOLD_RULES),
      itemIds: entries.map(({ item }) => item.id),
      items: isSigned ? entries.map(({ item }) => buildContractItem(item, commissionPct)) : null,
      terms: isSigned ? TERMS : null,
      parties: isSigned ? buildParties(intake.consignor) : null,
      localization: null,
      status: isSigned ? ('signed' as const) : ('draft' as const),
      signedAt: isSigned ? createdAt : null,
      endDate: isSigned ? intake.endDate : null,
      decidedItemIds: [],
      createdAt,
      deletedAt: null,
    };
  });
  return contracts.sort(compareByCreation).map((contract, index) => ({
    ...contract,
    number: formatContractNumber(context.ownerRegister.registerCode, index + 1),
  }));
}
