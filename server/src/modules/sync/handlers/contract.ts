import { consignors, contracts, items } from '../../../db/schema/index.js';
import { addMilliseconds, DAY_MS } from '../../../time.js';
import { getBusinessDate } from '../businessDate.js';
import { defineEntity, type ChangeContext } from '../entity.js';
import { resolveFieldEdits } from '../fieldEdits.js';
import type { ConflictCode } from '../outcomes.js';
import { restoreReference } from '../rules/references.js';
import { contractCreateSchema, contractUpdateSchema } from '../schemas/consignment.js';
import type { Row } from '../shopStore.js';

function addDays(plainDate: string, dayCount: number): string {
  return getBusinessDate(addMilliseconds(new Date(plainDate), dayCount * DAY_MS), 'UTC');
}

/** Dates the contract and links its items, except those on another contract that still runs. */
async function signContract(
  { store, shop, changeTime }: ChangeContext,
  contract: Row<typeof contracts>,
): Promise<ConflictCode | undefined> {
  const signedAt = contract.signedAt ?? changeTime;
  const signedDate = getBusinessDate(signedAt, shop.timeZone);
  const endDate = contract.endDate ?? addDays(signedDate, contract.durationDays);
  store.update(contracts, contract.id, { signedAt, endDate });
  await restoreReference(store, consignors, contract.consignorId);

  await store.preloadIds([[items, contract.itemIds]]);
  let conflictCode: ConflictCode | undefined;
  for (const itemId of contract.itemIds) {
    const item = await store.get(items, itemId);
    if (item.contractId === contract.id || item.consignorId !== contract.consignorId) continue;
    const currentContract = await store.find(contracts, item.contractId);
    const isOnRunningContract =
      currentContract?.consignorId === item.consignorId &&
      (currentContract.endDate ?? '') > signedDate;
    if (isOnRunningContract) conflictCode = 'item_on_other_contract';
    else store.update(items, itemId, { contractId: contract.id });
  }
  return conflictCode;
}

export const contractEntity = defineEntity({
  table: contracts,
  access: 'owner',
  create: {
    payloadSchema: contractCreateSchema,
    async apply(context, payload) {
      const { store, entityId, changeTime } = context;
      await restoreReference(store, consignors, payload.consignorId);
      const contract = store.insert(contracts, { createdAt: changeTime, ...payload, id: entityId });
      return contract.status === 'signed' ? signContract(context, contract) : undefined;
    },
  },
  update: {
    payloadSchema: contractUpdateSchema,
    apply(context, contract, payload) {
      const { store } = context;
      if (contract.status === 'signed') {
        const { decidedItemIds, ...frozenFields } = payload;
        if (Object.keys(frozenFields).length > 0) return 'contract_signed';
        store.update(
          contracts,
          contract.id,
          resolveFieldEdits(context, contract, { decidedItemIds }),
        );
        return undefined;
      }
      // What was signed stands, even against a later edit of the draft.
      if (payload.status === 'signed') {
        return signContract(context, store.update(contracts, contract.id, payload));
      }
      store.update(contracts, contract.id, resolveFieldEdits(context, contract, payload));
    },
  },
  delete({ store, changeTime }, contract) {
    if (contract.status === 'signed') return 'contract_signed';
    store.update(contracts, contract.id, { deletedAt: changeTime });
  },
});
