import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPlacementOptions } from '@/components/catalog/placementOptions';
import { OptionSheet, useToast, type SheetControlProps } from '@/components/ui';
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
  const options = listPlacementOptions(
    locations.map(({ id, name }) => ({ value: id, label: name })),
    containers,
    t('inventoryCount.wholeLocation'),
  );

  function startCounting(value: string): void {
    const scope = options.find((option) => option.value === value)?.placement;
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
