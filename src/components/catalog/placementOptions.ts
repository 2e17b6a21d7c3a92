import type { Option } from '@/components/ui';
import type { Container, Item } from '@/db/schema';

export type Placement = Pick<Item, 'locationId' | 'containerId'>;

/** Lists each location, with `locationCaption` below its name, followed by its containers. */
export function listPlacementOptions(
  locations: readonly Option[],
  containers: readonly Container[],
  locationCaption: string,
): (Option & { placement: Placement })[] {
  return locations.flatMap(({ value: locationId, label: locationName }) => [
    {
      value: locationId,
      label: locationName,
      caption: locationCaption,
      icon: 'map-pin' as const,
      placement: { locationId, containerId: null },
    },
    ...containers
      .filter((container) => container.locationId === locationId)
      .map(({ id, name }) => ({
        value: id,
        label: name,
        caption: locationName,
        icon: 'archive' as const,
        placement: { locationId, containerId: id },
      })),
  ]);
}
