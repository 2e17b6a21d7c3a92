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
import type { Parties, PayoutEntry } from '../schemas/embedded.js';
import type { Row, ShopStore } from '../shopStore.js';

type PayoutInput = z.output<typeof payoutCreateSchema>;

function getSettledSources({
  entries = [],
  lineIds,
}: Pick<PayoutInput, 'entries' | 'lineIds'>): Pick<PayoutEntry, 'kind' | 'sourceId'>[] {
  return entries.length > 0 ? entries : lineIds.map((sourceId) => ({ kind: 'sale', sourceId }));
}

/**
 * Finds a payout, not voided, that already settled one of the same entries. Only the latest entry
 * of each source counts, since a line that was paid and then reversed can be paid again.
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

  const latestBySourceId = new Map<string, { kind: PayoutEntry['kind']; payoutId: string }>();
  for (const payout of earlierPayouts) {
    for (const { kind, sourceId } of getSettledSources(payout)) {
      latestBySourceId.set(sourceId, { kind, payoutId: payout.id });
    }
  }
  const duplicate = getSettledSources(payload).find(
    ({ kind, sourceId }) => latestBySourceId.get(sourceId)?.kind === kind,
  );
  return duplicate && latestBySourceId.get(duplicate.sourceId)?.payoutId;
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
