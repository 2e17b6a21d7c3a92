import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetControlProps } from '@/components/ui';
import type { ContainerFields } from '@/db/mutations/containers';
import { pickChangedFields } from '@/domain/changedFields';
import { useCreateContainer, useUpdateContainer } from '@/hooks/useContainers';

import { ChoiceChips } from './ChoiceChips';
import { NameFormSheet } from './NameFormSheet';
import { useLocationOptions } from './useLocationOptions';

/** Without an id, the initial values of a new container. */
export type ContainerDraft = ContainerFields & { id?: string };

interface ContainerSheetProps extends SheetControlProps {
  container: ContainerDraft;
  isLocationFixed?: boolean;
  onCreated?: (id: string) => void;
}

export function ContainerSheet({
  container,
  isLocationFixed = false,
  onCreated,
  ...sheetProps
}: ContainerSheetProps): ReactElement {
  const { t } = useTranslation();
  const createContainer = useCreateContainer().mutateAsync;
  const updateContainer = useUpdateContainer().mutateAsync;
  const locationOptions = useLocationOptions(container.locationId);
  const [locationId, setLocationId] = useState(container.locationId);
  const { id } = container;

  async function save(name: string): Promise<void> {
    if (id !== undefined) {
      return updateContainer({ id, fields: pickChangedFields(container, { name, locationId }) });
    }
    const createdId = await createContainer({ name, locationId });
    onCreated?.(createdId);
  }

  return (
    <NameFormSheet
      {...sheetProps}
      title={t(id === undefined ? 'catalog.containers.new' : 'catalog.containers.edit')}
      initialName={container.name}
      placeholder={t('catalog.containers.namePlaceholder')}
      onSave={save}
    >
      {locationOptions.length > 1 && !isLocationFixed ? (
        <ChoiceChips
          label={t('catalog.locations.field')}
          hint={id === undefined ? undefined : t('catalog.containers.moveHint')}
          options={locationOptions}
          value={locationId}
          onChange={setLocationId}
        />
      ) : null}
    </NameFormSheet>
  );
}
