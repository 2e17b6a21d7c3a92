/** Why a transfer file cannot be shared. */
export type BatchProblem = 'voided' | 'incomplete' | 'duplicate';

interface BatchPayoutState {
  batch: { payoutCount: number } | null;
  isVoided: boolean;
  isOpenDuplicate: boolean;
}

/**
 * A bank recognizes a repeated file by its message id, so one id must always have the same content.
 * A file is therefore shared with every payout that was recorded in it, or not at all.
 */
export function findBatchProblem(payouts: readonly BatchPayoutState[]): BatchProblem | null {
  if (payouts.some((payout) => payout.isVoided)) return 'voided';
  if (payouts.length !== payouts[0]?.batch?.payoutCount) return 'incomplete';
  return payouts.some((payout) => payout.isOpenDuplicate) ? 'duplicate' : null;
}
