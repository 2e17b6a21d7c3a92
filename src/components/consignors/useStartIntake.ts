import { useRouter } from 'expo-router';

import { useIntakeItems } from '@/hooks/useContracts';

/** Resumes at the items that have no contract, or opens the item form when there are none. */
export function useStartIntake(consignorId: string): () => void {
  const router = useRouter();
  const { data: items } = useIntakeItems(consignorId);
  return () =>
    router.push(
      items?.length === 0
        ? `/items/new?consignorId=${consignorId}&intake=1`
        : `/consignors/${consignorId}/intake`,
    );
}
