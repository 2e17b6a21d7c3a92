import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { Button, Notice, TextField, type SheetControlProps } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { LocationFields } from '@/db/mutations/locations';
import { pickChangedFields } from '@/domain/changedFields';
import { useCreateLocation, useUpdateLocation } from '@/hooks/useLocations';

import { NameFormSheet } from './NameFormSheet';

const COORDINATE_DECIMALS = 5;

/** Without an id, the initial values of a new location. */
export type LocationDraft = LocationFields & { id?: string };

type Coordinates = Pick<LocationFields, 'latitude' | 'longitude'>;

interface PositionFieldProps {
  value: Coordinates;
  onChange: (value: Coordinates) => void;
}

function PositionField({ value, onChange }: PositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { position, links } = usePlatform();
  const request = useMutation({
    mutationFn: () => position.getCurrentPosition(),
    onSuccess(result) {
      if (result.status !== 'located') return;
      onChange({ latitude: result.latitude, longitude: result.longitude });
    },
  });
  const status = request.isError ? 'unavailable' : request.data?.status;

  if (value.latitude !== null && value.longitude !== null) {
    return (
      <Notice
        icon="map-pin"
        title={t('catalog.locations.positionSet')}
        message={t('catalog.locations.coordinates', {
          latitude: value.latitude.toFixed(COORDINATE_DECIMALS),
          longitude: value.longitude.toFixed(COORDINATE_DECIMALS),
        })}
        action={{
          label: t('catalog.locations.removePosition'),
          onPress: () => onChange({ latitude: null, longitude: null }),
        }}
      />
    );
  }
  const settingsAction = {
    label: t('photos.openSettings'),
    onPress: () => void links.openSettings(),
  };
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="crosshair"
        label={t('catalog.locations.usePosition')}
        isLoading={request.isPending}
        onPress={() => request.mutate()}
      />
      {status === 'denied' || status === 'unavailable' ? (
        <Notice
          tone="warning"
          title={t(`catalog.locations.position.${status}`)}
          message={t('catalog.locations.position.fallback')}
          action={status === 'denied' ? settingsAction : undefined}
        />
      ) : null}
    </>
  );
}

export function LocationSheet({
  location,
  ...sheetProps
}: SheetControlProps & { location: LocationDraft }): ReactElement {
  const { t } = useTranslation();
  const createLocation = useCreateLocation().mutateAsync;
  const updateLocation = useUpdateLocation().mutateAsync;
  const { id, latitude, longitude } = location;
  const [address, setAddress] = useState(location.address);
  const [coordinates, setCoordinates] = useState({ latitude, longitude });
  const limit = LIMITS.maxNotesLength;

  async function save(name: string): Promise<void> {
    const fields = { name, address: address.trim(), ...coordinates };
    if (id === undefined) await createLocation(fields);
    else await updateLocation({ id, fields: pickChangedFields(location, fields) });
  }

  return (
    <NameFormSheet
      {...sheetProps}
      title={t(id === undefined ? 'catalog.locations.new' : 'catalog.locations.edit')}
      initialName={location.name}
      placeholder={t('catalog.locations.namePlaceholder')}
      onSave={save}
    >
      <TextField
        label={t('catalog.locations.address')}
        placeholder={t('common.fields.optional')}
        autoComplete="street-address"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        error={address.length > limit ? t('common.validation.tooLong', { limit }) : undefined}
        value={address}
        onChangeText={setAddress}
      />
      <PositionField value={coordinates} onChange={setCoordinates} />
    </NameFormSheet>
  );
}
