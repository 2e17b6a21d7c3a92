import { useRouter } from 'expo-router';

import type { CatalogField } from '@/db/queries/catalog';

/** Returns a function that opens the inventory, filtered by one category, location or container. */
export function useShowItems(field: CatalogField): (id: string) => void {
  const router = useRouter();
  return (id) => router.dismissTo({ pathname: '/inventory', params: { [field]: id } });
}
