import type { Transaction } from '../../db/client.js';
import type { Shop } from '../sync/shopWrite.js';
import { listActiveMembers, updateMember } from '../team/memberQueries.js';

/**
 * Sets `isReadOnly` on the active members. The single plan's one seat belongs to an owner:
 * `preferredMemberId`, or else the current holder. A single plan keeps its limit when it expires.
 */
export async function assignSeats(
  tx: Transaction,
  { shop, version }: { shop: Shop; version: number },
  preferredMemberId?: string,
): Promise<void> {
  const activeMembers = await listActiveMembers(tx, shop.id);
  const hasOneSeat =
    shop.plan === 'single' ||
    (shop.plan === 'expired' && activeMembers.some(({ isReadOnly }) => isReadOnly));
  const owners = activeMembers.filter(({ role }) => role === 'owner');
  const seatHolder =
    owners.find(({ id }) => id === preferredMemberId) ??
    owners.find(({ isReadOnly }) => !isReadOnly) ??
    owners[0];

  for (const member of activeMembers) {
    const isReadOnly = hasOneSeat && member !== seatHolder;
    if (isReadOnly !== member.isReadOnly) await updateMember(tx, member, { isReadOnly, version });
  }
}
