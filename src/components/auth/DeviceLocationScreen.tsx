import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ListRow,
  QueryState,
  Screen,
  Section,
  TabHeader,
  Text,
  useToast,
} from '@/components/ui';
import { useLocations, useSetDeviceLocation } from '@/hooks/useLocations';
import { useShop } from '@/hooks/useShop';

export function DeviceLocationScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const shop = useShop();
  const locationsQuery = useLocations();
  const setDeviceLocation = useSetDeviceLocation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const locationId = selectedId ?? locationsQuery.data?.[0]?.id;

  const saveLocation = (): void => {
    if (!locationId) return;
    setDeviceLocation.mutate(locationId, {
      onError: () => showToast(t('common.saveFailed'), { isError: true }),
    });
  };

  return (
    <Screen
      header={<TabHeader overline={shop.name} title={t('auth.deviceLocation.title')} />}
      actions={
        <Button
          label={t('auth.deviceLocation.submit')}
          isDisabled={!locationId}
          isLoading={setDeviceLocation.isPending}
          onPress={saveLocation}
        />
      }
    >
      <Section className="pb-4">
        <Text tone="muted">{t('auth.deviceLocation.message')}</Text>
      </Section>
      <QueryState query={locationsQuery}>
        {(locations) => (
          <View role="radiogroup" aria-label={t('auth.deviceLocation.title')}>
            {locations.map(({ id, name, address }) => (
              <ListRow
                key={id}
                icon="map-pin"
                title={name}
                caption={address}
                selectionRole="radio"
                isSelected={id === locationId}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
