import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useContainers } from '@/hooks/useContainers';

import type { CatalogFieldProps } from './CategoryField';
import { ContainerSheet, type ContainerDraft } from './ContainerSheet';
import { useTargetSheet } from './useTargetSheet';

/** Picks a container at `locationId` or creates one there. Not for use inside a sheet. */
export function ContainerField({
  locationId,
  value,
  onChange,
}: CatalogFieldProps & { locationId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: containers = [] } = useContainers();
  const sheet = useTargetSheet<ContainerDraft>();
  const options = containers
    .filter((container) => container.locationId === locationId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SelectField
        label={t('catalog.containers.field')}
        options={options}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        createAction={{
          label: t('catalog.containers.new'),
          onPress: (name) => sheet.open({ name, locationId }),
        }}
      />
      {sheet.target ? (
        <ContainerSheet
          key={sheet.key}
          {...sheet.sheetProps}
          isLocationFixed
          container={sheet.target}
          onCreated={onChange}
        />
      ) : null}
    </>
  );
}
