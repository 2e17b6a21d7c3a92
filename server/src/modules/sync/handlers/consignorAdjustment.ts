import {
  cashMovements,
  consignorAdjustments,
  consignors,
  payouts,
} from '../../../db/schema/index.js';
import { getRecordFields } from '../businessDate.js';
import { defineEntity } from '../entity.js';
import { rejectInvalid } from '../outcomes.js';
import { assertCents } from '../rules/amounts.js';
import { restoreReference } from '../rules/references.js';
import { consignorAdjustmentCreateSchema } from '../schemas/consignment.js';

export const consignorAdjustmentEntity = defineEntity({
  table: consignorAdjustments,
  access: 'owner',
  create: {
    payloadSchema: consignorAdjustmentCreateSchema,
    async apply(context, payload) {
      const { store, changeTime } = context;
      const { consignorId, payoutId, cashMovementId, amountCents } = payload;
      const recordFields = getRecordFields(context, payload);
      await restoreReference(store, consignors, consignorId);
      if (!payoutId) {
        store.insert(consignorAdjustments, { ...payload, ...recordFields });
        return undefined;
      }

      const payout = await store.get(payouts, payoutId);
      if (payout.consignorId !== consignorId) {
        rejectInvalid(`payload.payoutId: ${payoutId} was not paid to consignorId ${consignorId}`);
      }
      assertCents('amountCents', amountCents, payout.amountCents, 'the amount of the payout');
      const isAlreadyVoided = await store.hasRow(consignorAdjustments, { consignorId, payoutId });

      // A second void is stored without effect, so that it replaces the device's own rows.
      const deletedAt = isAlreadyVoided ? changeTime : null;
      store.insert(consignorAdjustments, { ...payload, ...recordFields, deletedAt });
      if (cashMovementId) {
        store.insert(cashMovements, {
          ...recordFields,
          id: cashMovementId,
          kind: 'payout',
          locationId: payout.locationId,
          amountCents: isAlreadyVoided ? 0 : amountCents,
        });
      }
      return isAlreadyVoided ? 'payout_already_voided' : undefined;
    },
  },
});
