import { useRouter } from 'expo-router';

/** Returns a function that opens label printing for the given items, in their order. */
export function useOpenLabels(): (itemIds: readonly string[]) => void {
  const router = useRouter();
  return (itemIds) => router.push({ pathname: '/labels', params: { itemIds: itemIds.join(',') } });
}
