import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, FilterChip } from '@/components/ui';
import { isActiveStatus } from '@/domain/itemStatus';
import { useCategories } from '@/hooks/useCategories';
import { useConsignor } from '@/hooks/useConsignors';
import { useContainers } from '@/hooks/useContainers';
import { useLocations } from '@/hooks/useLocations';

import { countFilters, ITEM_STATUSES, NO_FILTERS } from './criteriaParams';
import { useCriteriaParams } from './useCriteriaParams';

/** Reads and writes the current route's parameters, so typing a search does not render it. */
export const ItemFilters = memo(function ItemFilters({
  isActiveOnly,
}: {
  isActiveOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useCriteriaParams();
  const { data: categories = [] } = useCategories();
  const { data: locations = [] } = useLocations();
  const { data: containers = [] } = useContainers();
  const { data: consignor } = useConsignor(params.consignorId ?? null);

  const filterCount = countFilters(params);
  const statusOptions = ITEM_STATUSES.filter(
    (status) => !isActiveOnly || isActiveStatus(status),
  ).map((status) => ({ value: status, label: t(`inventory.statuses.${status}`) }));
  const containerOptions = containers
    .filter(({ locationId }) => locationId === (params.locationId ?? locationId))
    .map(({ id, name, locationId }) => ({
      value: id,
      label: name,
      caption:
        locations.length > 1
          ? locations.find((location) => location.id === locationId)?.name
          : undefined,
    }));

  return (
    <ChipRow>
      {/* First, since the chips that it counts can be scrolled out of view. */}
      {filterCount > 0 ? (
        <Chip
          icon="x"
          label={String(filterCount)}
          accessibilityLabel={t('inventory.noResults.clearFilters')}
          onPress={() => setParams(NO_FILTERS)}
        />
      ) : null}
      {params.consignorId ? (
        <Chip
          isSelected
          label={consignor?.name ?? t('inventory.filters.consignor')}
          trailingIcon="x"
          onPress={() => setParams({ consignorId: undefined })}
        />
      ) : null}
      <FilterChip
        label={t('inventory.filters.status')}
        options={statusOptions}
        value={params.status ?? null}
        onChange={(status) => setParams({ status: status ?? undefined })}
      />
      <FilterChip
        label={t('catalog.categories.field')}
        options={categories.map(({ id, path }) => ({ value: id, label: path }))}
        value={params.categoryId ?? null}
        onChange={(id) => setParams({ categoryId: id ?? undefined })}
      />
      <FilterChip
        label={t('catalog.locations.field')}
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        value={params.locationId ?? null}
        onChange={(id) => setParams({ locationId: id ?? undefined, containerId: undefined })}
      />
      <FilterChip
        label={t('catalog.containers.field')}
        options={containerOptions}
        value={params.containerId ?? null}
        onChange={(id) => setParams({ containerId: id ?? undefined })}
      />
    </ChipRow>
  );
});
