import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, useToast, type Option, type SheetControlProps } from '@/components/ui';
import type { CountScope } from '@/db/mutations/inventoryCounts';
import { useContainers } from '@/hooks/useContainers';
import { useStartInventoryCount } from '@/hooks/useInventoryCounts';
import { useLocations } from '@/hooks/useLocations';

/** Starts or resumes the count of the chosen location or container. */
export function CountScopeSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { data: locations = [] } = useLocations();
  const { data: containers = [] } = useContainers();
  const startCount = useStartInventoryCount();
  const options = locations.flatMap(
    ({ id: locationId, name }): (Option & { scope: CountScope })[] => [
      {
        value: locationId,
        label: name,
        caption: t('inventoryCount.wholeLocation'),
        icon: 'map-pin',
        scope: { locationId, containerId: null },
      },
      ...containers
        .filter((container) => container.locationId === locationId)
        .map((container) => ({
          value: container.id,
          label: container.name,
          caption: name,
          icon: 'box' as const,
          scope: { locationId, containerId: container.id },
        })),
    ],
  );

  function startCounting(value: string): void {
    const scope = options.find((option) => option.value === value)?.scope;
    if (!scope) return;
    startCount.mutate(scope, {
      onSuccess: (id) => router.push(`/inventory-count/${id}/scan`),
      onError: () => showToast(t('common.saveFailed'), { isError: true }),
    });
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('inventoryCount.chooseScope')}
      options={options}
      value={null}
      onChange={startCounting}
    />
  );
}
