import { eq } from 'drizzle-orm';

import type { PayoutSelection } from '@/domain/payout';
import type { PlainDate } from '@/domain/period';
import { findIbanProblem, SEPA_CURRENCY } from '@/domain/sepa';

import { payouts } from '../schema';
import type { MutationContext } from './context';
import { createPayouts } from './payouts';

export interface BankPayoutsInput {
  /** Chosen by the caller, so that a repeated call records nothing. */
  batchId: string;
  periodTo: PlainDate;
  selections: PayoutSelection[];
}

export interface BankAccount {
  iban: string;
  bic: string | null;
}

/** Records one transfer payout per selection, all or none. */
export async function recordBankPayouts(
  context: MutationContext,
  { batchId, periodTo, selections }: BankPayoutsInput,
): Promise<void> {
  const { db, shop } = context;
  if (shop.currency !== SEPA_CURRENCY) {
    throw new Error(`currency is ${shop.currency}, and a SEPA file needs ${SEPA_CURRENCY}`);
  }
  if ((await db.$count(payouts, eq(payouts.batchId, batchId))) > 0) return;

  const inputs = selections.map((selection) => ({
    ...selection,
    payoutId: context.createId(),
    periodTo,
    method: 'transfer' as const,
  }));
  for (const { consignorId, iban } of await createPayouts(context, inputs, batchId)) {
    const problem = findIbanProblem(iban);
    if (problem) throw new Error(`iban of consignorId ${consignorId} is unusable: ${problem}`);
  }
}

export async function setBankAccount(
  context: MutationContext,
  account: BankAccount,
): Promise<void> {
  context.assertAllowed('editShop');
  // Both fields are written together, so that two devices cannot mix two accounts.
  await context.updateRow('shop', context.shop.id, account);
}
