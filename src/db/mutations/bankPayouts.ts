import { eq } from 'drizzle-orm';

import type { PayoutSelection } from '@/domain/payout';
import { findIbanProblem, SEPA_CURRENCY } from '@/domain/sepa';

import { payouts } from '../schema';
import type { MutationContext } from './context';
import { createPayouts, voidPayout, type PayoutInput } from './payouts';

export interface BankPayoutsInput extends Pick<PayoutInput, 'periodTo' | 'localization'> {
  /** Chosen by the caller, so that a repeated call records nothing. */
  batchId: string;
  selections: PayoutSelection[];
}

export interface BankAccount {
  iban: string;
  bic: string | null;
}

/** Records one transfer payout per selection, all or none. */
export async function recordBankPayouts(
  context: MutationContext,
  { batchId, periodTo, localization, selections }: BankPayoutsInput,
): Promise<void> {
  const { db, shop } = context;
  if (shop.currency !== SEPA_CURRENCY) {
    throw new Error(`currency is ${shop.currency}, and a SEPA file needs ${SEPA_CURRENCY}`);
  }
  if (!shop.iban) throw new Error('shop.iban is null, and a SEPA file needs the debtor account');
  if ((await db.$count(payouts, eq(payouts.batchId, batchId))) > 0) return;

  const inputs = selections.map((selection) => ({
    ...selection,
    payoutId: context.createId(),
    periodTo,
    localization,
    method: 'transfer' as const,
  }));
  const batch = { debtorIban: shop.iban, debtorBic: shop.bic, payoutCount: inputs.length };
  for (const { consignorId, iban } of await createPayouts(context, inputs, { batchId, batch })) {
    const problem = findIbanProblem(iban);
    if (problem) throw new Error(`iban of consignorId ${consignorId} is unusable: ${problem}`);
  }
}

/** Voids each payout of a transfer file that is not voided yet. */
export async function voidBankPayouts(context: MutationContext, batchId: string): Promise<void> {
  const rows = await context.db
    .select({ payoutId: payouts.id })
    .from(payouts)
    .where(eq(payouts.batchId, batchId));
  for (const { payoutId } of rows) await voidPayout(context, { payoutId, reason: '' });
}

export async function setBankAccount(
  context: MutationContext,
  account: BankAccount,
): Promise<void> {
  context.assertAllowed('editShop');
  // Both fields are written together, so that two devices cannot mix two accounts.
  await context.updateRow('shop', context.shop.id, account);
}
