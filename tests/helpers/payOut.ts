import type { MutationContext } from '@/db/mutations/context';
import { recordPayout, type PayoutInput } from '@/db/mutations/payouts';
import { getLedger } from '@/db/queries/ledger';
import { createPayoutSelection, draftPayout } from '@/domain/payout';

type PayOutOptions = Pick<PayoutInput, 'consignorId'> & Partial<PayoutInput>;

/** Resolves to what the Record payout screen would submit, by default in cash up to today. */
export async function preparePayout(
  context: MutationContext,
  { consignorId, periodTo = context.businessDate, ...overrides }: PayOutOptions,
): Promise<PayoutInput> {
  const draft = draftPayout(await getLedger(context.db, consignorId), periodTo);
  const selection = createPayoutSelection(consignorId, draft);
  return { ...selection, payoutId: context.createId(), periodTo, method: 'cash', ...overrides };
}

/** A mutation that pays what is due. Resolves to the payout's id. */
export async function payOut(context: MutationContext, options: PayOutOptions): Promise<string> {
  const input = await preparePayout(context, options);
  await recordPayout(context, input);
  return input.payoutId;
}
