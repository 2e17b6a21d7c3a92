import type { z } from 'zod';
import {
  cashMovements,
  consignorAdjustments,
  consignors,
  locations,
  payouts,
} from '../../../db/schema/index.js';
import { getBusinessDate, getRecordFields } from '../businessDate.js';
import { defineEntity, type ChangeContext } from '../entity.js';
import { resolveFieldEdits } from '../fieldEdits.js';
import { rejectInvalid, type ConflictCode } from '../outcomes.js';
import { assertCents, sumCents } from '../rules/amounts.js';
import { restoreReference } from '../rules/references.js';
import { payoutCreateSchema, payoutUpdateSchema } from '../schemas/consignment.js';
import type { Parties } from '../schemas/embedded.js';
import type { Row, ShopStore } from '../shopStore.js';

type PayoutInput = z.output<typeof payoutCreateSchema>;

/** Maps each source id to the number of times that the payout settles it; a reversal counts -1. */
function countSettlements({
  entries = [],
  lineIds,
}: Pick<PayoutInput, 'entries' | 'lineIds'>): Map<string, number> {
  if (entries.length === 0) return new Map(lineIds.map((lineId) => [lineId, 1]));
  const counts = new Map<string, number>();
  for (const { kind, sourceId } of entries) {
    counts.set(sourceId, (counts.get(sourceId) ?? 0) + (kind === 'reversal' ? -1 : 1));
  }
  return counts;
}

/**
 * Finds the first payout, not voided, that `payload` repeats: together they settle a source more
 * than once, or reverse it more often than it was paid.
 */
async function findDuplicatedPayoutId(
  store: ShopStore,
  payload: PayoutInput,
): Promise<string | undefined> {
  const filter = { consignorId: payload.consignorId };
  const adjustments = await store.findWhere(consignorAdjustments, filter);
  const voidedIds = new Set(adjustments.map(({ payoutId }) => payoutId));
  const earlierPayouts = (await store.findWhere(payouts, filter))
    .filter(({ id }) => !voidedIds.has(id))
    .sort((left, right) => left.createdAt.getTime() - right.createdAt.getTime());

  const history = earlierPayouts.map((payout) => ({ ...payout, counts: countSettlements(payout) }));
  for (const [sourceId, count] of countSettlements(payload)) {
    const totalCount = history.reduce(
      (sum, { counts }) => sum + (counts.get(sourceId) ?? 0),
      count,
    );
    if ((count > 0 && totalCount > 1) || (count < 0 && totalCount < 0)) {
      const repeated = history.find(({ counts }) => (counts.get(sourceId) ?? 0) * count > 0);
      if (repeated) return repeated.id;
    }
  }
  return undefined;
}

function buildParties({ shop }: ChangeContext, consignor: Row<typeof consignors>): Parties {
  return {
    shopName: shop.name,
    shopAddress: shop.address,
    shopTaxNumber: shop.taxNumber,
    consignorName: consignor.name,
    consignorAddress: consignor.address,
    consignorPhone: consignor.phone,
    consignorEmail: consignor.email,
  };
}

async function getDefaultLocationId({ store, shop }: ChangeContext): Promise<string> {
  const [location] = await store.findWhere(locations, { deletedAt: null });
  return shop.primaryLocationId ?? location?.id ?? rejectInvalid('payload.locationId: is required');
}

async function createPayout(
  context: ChangeContext,
  payload: PayoutInput,
): Promise<ConflictCode | undefined> {
  const { store, shop } = context;
  if (payload.entries) {
    const entrySumCents = sumCents(payload.entries, (entry) => entry.amountCents);
    assertCents('amountCents', payload.amountCents, entrySumCents, 'the sum of the entries');
  }
  const toPlainDate = (bound: string | Date): string =>
    bound instanceof Date ? getBusinessDate(bound, shop.timeZone) : bound;

  const consignor = await store.get(consignors, payload.consignorId);
  await restoreReference(store, consignors, consignor.id);
  const recordFields = getRecordFields(context, payload);
  const payout = store.insert(payouts, {
    ...payload,
    ...recordFields,
    locationId: payload.locationId ?? (await getDefaultLocationId(context)),
    periodFrom: toPlainDate(payload.periodFrom),
    periodTo: toPlainDate(payload.periodTo),
    parties: payload.parties ?? buildParties(context, consignor),
    duplicateOfPayoutId: await findDuplicatedPayoutId(store, payload),
  });
  if (payout.cashMovementId) {
    store.insert(cashMovements, {
      ...recordFields,
      id: payout.cashMovementId,
      kind: 'payout',
      locationId: payout.locationId,
      amountCents: -payout.amountCents,
    });
  }
  return payout.duplicateOfPayoutId ? 'duplicate_payout' : undefined;
}

export const payoutEntity = defineEntity({
  table: payouts,
  access: 'owner',
  create: { payloadSchema: payoutCreateSchema, apply: createPayout },
  update: {
    payloadSchema: payoutUpdateSchema,
    apply(context, payout, payload) {
      context.store.update(payouts, payout.id, resolveFieldEdits(context, payout, payload));
    },
  },
});
