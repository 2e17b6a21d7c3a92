import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPlacementOptions, type Placement } from '@/components/catalog/placementOptions';
import { useLocationOptions } from '@/components/catalog/useLocationOptions';
import { OptionSheet, type SheetControlProps } from '@/components/ui';
import { shortenName } from '@/domain/shortenName';
import { useContainers } from '@/hooks/useContainers';
import { useMoveItems } from '@/hooks/useItemMutations';
import { useDeviceLocationId } from '@/hooks/useLocations';

import { useOutcomeToasts } from './useOutcomeToasts';

interface MoveSheetProps extends SheetControlProps {
  itemIds: string[];
  /** Where a single item is now. */
  current?: Placement;
}

/** Lists each location followed by its containers, and moves the items to the chosen one. */
export function MoveSheet({ itemIds, current, ...sheetProps }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const locationOptions = useLocationOptions(current?.locationId ?? null);
  const { data: containers = [] } = useContainers();
  const { mutate: moveItems } = useMoveItems();
  const reportOutcome = useOutcomeToasts();

  // Most moves stay within the location.
  const deviceLocationId = useDeviceLocationId();
  const nearestLocationId = current?.locationId ?? deviceLocationId;
  const orderedLocations = [
    ...locationOptions.filter(({ value }) => value === nearestLocationId),
    ...locationOptions.filter(({ value }) => value !== nearestLocationId),
  ];
  const destinations = listPlacementOptions(
    orderedLocations,
    containers,
    t('inventory.move.noContainer'),
  );

  function moveTo(value: string): void {
    const destination = destinations.find((option) => option.value === value);
    if (!destination) return;
    const { placement, label } = destination;
    const message = t('inventory.move.done', { count: itemIds.length, name: shortenName(label) });
    moveItems({ itemIds, ...placement }, reportOutcome(message));
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('inventory.move.title')}
      options={destinations}
      value={current?.containerId ?? current?.locationId ?? null}
      onChange={moveTo}
    />
  );
}
