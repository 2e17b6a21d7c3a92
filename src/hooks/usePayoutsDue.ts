import type { UseQueryResult } from '@tanstack/react-query';

import { BALANCE_TABLES, getPayoutsDue, type PayoutsDue } from '@/db/queries/balances';

import { useAccess } from './useAccess';
import { useLocalQuery } from './useLocalQuery';

/** Disabled for staff, whose device has sale lines but no payouts. */
export function usePayoutsDue(): UseQueryResult<PayoutsDue> {
  return useLocalQuery({
    key: ['payoutsDue'],
    tables: BALANCE_TABLES,
    query: getPayoutsDue,
    isEnabled: useAccess().isAllowedForRole('viewConsignors'),
  });
}
