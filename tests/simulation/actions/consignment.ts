import { and, eq, isNotNull } from 'drizzle-orm';

import { recordBankPayouts } from '@/db/mutations/bankPayouts';
import { createConsignor, deleteConsignor, updateConsignor } from '@/db/mutations/consignors';
import {
  createContract,
  decideUnsoldItems,
  deleteContract,
  signContract,
  updateContract,
} from '@/db/mutations/contracts';
import {
  addAdjustment,
  keepDuplicatePayout,
  recordPayout,
  voidPayout,
} from '@/db/mutations/payouts';
import { findVoidAdjustment } from '@/db/queries/statement';
import { consignors, contracts, items, payouts } from '@/db/schema';

import { preparePayout } from '../../helpers/payOut';
import {
  createAmountCents,
  createPercentage,
  createText,
  NoRowError,
  pickId,
  pickRow,
  type Action,
} from './ActionContext';
import { isInStock } from './inventory';

const isDraft = eq(contracts.status, 'draft');

export const CONSIGNMENT_ACTIONS: Record<string, Action> = {
  createConsignor: {
    weight: 2,
    run: (context) => createConsignor(context, { name: createText(context) }),
  },
  editConsignor: {
    async run(context) {
      const fields = { address: createText(context) };
      await updateConsignor(context, { id: await pickId(context, 'consignors'), fields });
    },
  },
  deleteConsignor: {
    run: async (context) => deleteConsignor(context, await pickId(context, 'consignors')),
  },

  createContract: {
    weight: 3,
    async run(context) {
      const item = await pickRow(context, 'items', and(isInStock, isNotNull(items.consignorId)));
      await createContract(context, {
        consignorId: item.consignorId!,
        itemIds: [item.id],
        commissionPct: createPercentage(context),
        durationDays: context.random.nextInteger(1, 30),
        unsoldRule: 'return',
        overridesItemCommissions: context.random.nextBoolean(0.5),
      });
    },
  },
  editContract: {
    async run(context) {
      const { id, itemIds, durationDays, unsoldRule } = await pickRow(
        context,
        'contracts',
        isDraft,
      );
      const commissionPct = createPercentage(context);
      await updateContract(context, { id, itemIds, durationDays, unsoldRule, commissionPct });
    },
  },
  signContract: {
    weight: 6,
    async run(context) {
      const id = await pickId(context, 'contracts', isDraft);
      await signContract(context, { id, defaultTerms: 'Terms' });
    },
  },
  deleteContract: {
    run: async (context) => deleteContract(context, await pickId(context, 'contracts', isDraft)),
  },
  decideUnsoldItem: {
    async run(context) {
      const { id, itemIds } = await pickRow(context, 'contracts', eq(contracts.status, 'signed'));
      const decision = { rule: 'reduce_price', reductionPct: 30 } as const;
      await decideUnsoldItems(context, { id, itemIds, decision });
    },
  },

  payInCash: {
    weight: 8,
    async run(context) {
      const consignorId = await pickId(context, 'consignors');
      const input = await preparePayout(context, { consignorId });
      await recordPayout(context, input);
      context.onCommit((journal) => journal.payouts.push({ ...input, id: input.payoutId }));
    },
  },
  payByTransfer: {
    weight: 3,
    async run(context) {
      if (!context.shop.iban) throw new NoRowError('the device has no bank account');
      const consignorId = await pickId(context, 'consignors', isNotNull(consignors.iban));
      const input = await preparePayout(context, { consignorId });
      const batchId = context.createId();
      await recordBankPayouts(context, { batchId, periodTo: input.periodTo, selections: [input] });
      const id = await pickId(context, 'payouts', eq(payouts.batchId, batchId));
      context.onCommit((journal) => journal.payouts.push({ ...input, id }));
    },
  },
  voidPayout: {
    weight: 4,
    async run(context) {
      const payoutId = await pickId(context, 'payouts');
      await voidPayout(context, { payoutId, reason: createText(context) });
      const { id } = (await findVoidAdjustment(context.db, payoutId))!;
      context.onCommit(({ voids }) => voids.push({ id, payoutId }));
    },
  },
  keepDuplicatePayout: {
    weight: 4,
    async run(context) {
      const id = await pickId(context, 'payouts', isNotNull(payouts.duplicateOfPayoutId));
      await keepDuplicatePayout(context, id);
    },
  },
  addAdjustment: {
    weight: 3,
    async run(context) {
      const id = context.createId();
      const consignorId = await pickId(context, 'consignors');
      const amountCents = createAmountCents(context) * context.random.pickElement([1, 1, -1]);
      const reason = createText(context);
      await addAdjustment(context, { adjustmentId: id, consignorId, amountCents, reason });
      context.onCommit(({ adjustments }) => adjustments.push({ id, consignorId, amountCents }));
    },
  },
};
