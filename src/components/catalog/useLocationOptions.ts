import type { Option } from '@/components/ui';
import { canLocationTakeItems } from '@/domain/plan';
import { useLocations } from '@/hooks/useLocations';
import { useShop } from '@/hooks/useShop';

/** The locations that take items on the shop's plan, and the one that is already selected. */
export function useLocationOptions(selectedId: string | null): Option[] {
  const shop = useShop();
  const { data: locations = [] } = useLocations();
  return locations
    .filter(({ id }) => id === selectedId || canLocationTakeItems(shop, id))
    .map(({ id, name }) => ({ value: id, label: name }));
}
