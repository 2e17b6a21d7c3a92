import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConflictChips } from '@/components/conflicts/ConflictChips';
import { ContractAttentionChips } from '@/components/contracts/ContractAttentionChips';
import { DuplicatePayoutChip } from '@/components/payouts/DuplicatePayoutChip';
import { OpenDayChip } from '@/components/register/OpenDayChip';

import { SyncChip } from './SyncChip';

/** Each chip loads its own data, and renders nothing while it needs no attention. */
export function AttentionChips(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <ConflictChips />
      <DuplicatePayoutChip />
      <ContractAttentionChips />
      <SyncChip />
      <OpenDayChip />
    </View>
  );
}
