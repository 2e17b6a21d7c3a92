import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CategoryField } from '@/components/catalog/CategoryField';
import { ContainerField } from '@/components/catalog/ContainerField';
import { LocationField } from '@/components/catalog/LocationField';
import { FieldRow } from '@/components/ui';

import type { ItemFormState } from './itemForm';

export function PlacementFields({ form: { control } }: { form: ItemFormState }): ReactElement {
  const category = useController({ control, name: 'categoryId' }).field;
  const location = useController({ control, name: 'locationId' }).field;
  const container = useController({ control, name: 'containerId' }).field;

  function changeLocation(locationId: string): void {
    if (locationId !== location.value) container.onChange(null);
    location.onChange(locationId);
  }

  return (
    <>
      <FieldRow>
        <CategoryField value={category.value} onChange={category.onChange} />
        <ContainerField
          locationId={location.value}
          value={container.value}
          onChange={container.onChange}
        />
      </FieldRow>
      <LocationField value={location.value} onChange={changeLocation} />
    </>
  );
}
