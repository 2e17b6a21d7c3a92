import { pickChangedFields } from '@/domain/changedFields';
import { MAX_DURATION_DAYS } from '@/domain/contract';
import type { Localization } from '@/domain/localization';
import { formatContractNumber } from '@/domain/numbers';

import { inList } from '../bulk';
import { ContractItemsError, ContractSignedError } from '../consignmentErrors';
import { RowNotFoundError } from '../errors';
import { getContractDetail } from '../queries/contractDetail';
import { listEligibleItems, type EligibilityCriteria } from '../queries/contractItems';
import { findContract, listUndecidedItems } from '../queries/contracts';
import { consignors, items, type Contract } from '../schema';
import { assertRowsExist } from './catalogRules';
import { assertWithinLimit, type MutationContext } from './context';
import { removeItems, returnItems, updateItems } from './items';
import { reducePrices } from './prices';

export interface DraftInput extends Pick<
  Contract,
  'commissionPct' | 'durationDays' | 'unsoldRule' | 'itemIds'
> {
  /** Replaces the items' own commissions with `commissionPct`. */
  overridesItemCommissions?: boolean;
}

export interface SigningInput {
  id: string;
  defaultTerms: string;
  /** Without it, the document follows the device that prints it. */
  localization?: Localization;
}

export type UnsoldDecision =
  { rule: 'return' | 'donate' } | { rule: 'reduce_price'; reductionPct: number };

async function getContract(context: MutationContext, id: string): Promise<Contract> {
  context.assertAllowed('manageContracts');
  const contract = await findContract(context.db, id);
  if (!contract) throw new RowNotFoundError('contracts', id);
  return contract;
}

async function getDraft(context: MutationContext, id: string): Promise<Contract> {
  const contract = await getContract(context, id);
  if (contract.status === 'signed') throw new ContractSignedError(id);
  return contract;
}

function assertItemsAvailable(itemIds: string[], availableItems: { id: string }[]): void {
  const availableIds = new Set(availableItems.map(({ id }) => id));
  const unavailableIds = itemIds.filter((id) => !availableIds.has(id));
  if (itemIds.length === 0 || unavailableIds.length > 0) {
    throw new ContractItemsError(unavailableIds);
  }
}

/** Validates `input`, applies its commission override, and returns the fields of the draft. */
async function prepareDraft(
  context: MutationContext,
  { overridesItemCommissions, ...fields }: DraftInput,
  criteria: Omit<EligibilityCriteria, 'today'>,
): Promise<typeof fields> {
  const { durationDays, commissionPct, itemIds } = fields;
  if (!Number.isInteger(durationDays) || durationDays < 1 || durationDays > MAX_DURATION_DAYS) {
    throw new RangeError(`durationDays (${durationDays}) is not in 1..${MAX_DURATION_DAYS}`);
  }
  assertWithinLimit('maxContractItemCount', itemIds.length);
  const today = context.businessDate;
  const eligibleItems = await listEligibleItems(context.db, { ...criteria, today });
  assertItemsAvailable(itemIds, eligibleItems);
  if (overridesItemCommissions) {
    // A sold item's line keeps the commission of its sale, so the item does too.
    const updates = eligibleItems
      .filter(({ id, status }) => status !== 'sold' && itemIds.includes(id))
      .map(({ id }) => ({ id, fields: { commissionPct } }));
    await updateItems(context, { updates });
  }
  return fields;
}

/** Creates a draft and resolves to its id. */
export async function createContract(
  context: MutationContext,
  { consignorId, ...input }: DraftInput & { consignorId: string },
): Promise<string> {
  context.assertAllowed('manageContracts');
  await assertRowsExist(context.db, consignors, [consignorId]);
  const fields = await prepareDraft(context, input, { consignorId });
  const id = context.createId();
  await context.createRow('contract', {
    ...fields,
    id,
    consignorId,
    number: formatContractNumber(context.registerCode, await context.incrementCounter('contract')),
    status: 'draft',
    createdAt: context.now,
  });
  return id;
}

export async function updateContract(
  context: MutationContext,
  { id, ...input }: DraftInput & { id: string },
): Promise<void> {
  const draft = await getDraft(context, id);
  const criteria = { consignorId: draft.consignorId, draftItemIds: draft.itemIds };
  const fields = await prepareDraft(context, input, criteria);
  await context.updateRow('contract', id, pickChangedFields(draft, fields));
}

export async function deleteContract(context: MutationContext, id: string): Promise<void> {
  await getDraft(context, id);
  await context.deleteRow('contract', id);
}

/** Freezes the draft's terms, parties and items, and links the items to it, as one change. */
export async function signContract(
  context: MutationContext,
  { id, defaultTerms, localization }: SigningInput,
): Promise<void> {
  const { db, shop, businessDate: today } = context;
  const { commissionPct, durationDays, unsoldRule } = await getDraft(context, id);
  const detail = await getContractDetail(db, id, { shop, today, defaultTerms });
  if (!detail?.content.items.length) throw new ContractItemsError([]);
  const itemIds = detail.content.items.map(({ itemId }) => itemId);
  await db.update(items).set({ contractId: id }).where(inList(items.id, itemIds));
  // The change repeats every term, so that it overrides another device's edit of the draft.
  const terms = { ...detail.content, commissionPct, durationDays, unsoldRule, itemIds };
  await context.updateRow(
    'contract',
    id,
    { ...terms, localization: localization ?? null, status: 'signed', signedAt: context.now },
    { items: itemIds },
  );
}

export async function decideUnsoldItems(
  context: MutationContext,
  { id, itemIds, decision }: { id: string; itemIds: string[]; decision: UnsoldDecision },
): Promise<void> {
  const contract = await getContract(context, id);
  assertItemsAvailable(itemIds, await listUndecidedItems(context.db, id));
  if (decision.rule !== 'reduce_price') {
    return decision.rule === 'return'
      ? returnItems(context, { itemIds })
      : removeItems(context, { itemIds, reason: 'donated' });
  }
  await reducePrices(context, { itemIds, percentage: decision.reductionPct });
  const decidedItemIds = [...contract.decidedItemIds, ...itemIds];
  await context.updateRow('contract', id, { decidedItemIds });
}

/** Null restores the default text. Signed contracts keep their own copy. */
export async function setContractTerms(
  context: MutationContext,
  contractTerms: string | null,
): Promise<void> {
  context.assertAllowed('editShop');
  assertWithinLimit('maxNotesLength', contractTerms?.length ?? 0);
  await context.updateRow('shop', context.shop.id, { contractTerms });
}
