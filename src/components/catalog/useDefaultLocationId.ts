import { getDefaultLocationId } from '@/domain/plan';
import { useDeviceLocationId } from '@/hooks/useLocations';
import { useShop } from '@/hooks/useShop';

/** The location for a new item or container. The shop's screens render only with a location. */
export function useDefaultLocationId(): string {
  return getDefaultLocationId(useShop(), useDeviceLocationId() ?? '');
}
