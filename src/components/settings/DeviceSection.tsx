import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/components/providers/SettingsProvider';
import { SyncMenuRow } from '@/components/sync/SyncMenuRow';
import { MenuRow, OptionSheet, SectionHeader, useDisclosure, useToast } from '@/components/ui';
import { useDeviceLocationId, useLocations, useSetDeviceLocation } from '@/hooks/useLocations';
import { LANGUAGE_NAMES, LANGUAGES, type LanguagePreference } from '@/i18n/languages';

const THEMES = [
  { value: 'system', icon: 'smartphone' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;

function LocationRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const sheet = useDisclosure();
  const locationId = useDeviceLocationId();
  const { data: locations = [] } = useLocations();
  const setDeviceLocation = useSetDeviceLocation();
  const onError = (): void => showToast(t('common.saveFailed'), { isError: true });
  return (
    <>
      <MenuRow
        icon="map-pin"
        title={t('settings.location')}
        detail={locations.find(({ id }) => id === locationId)?.name}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={t('settings.locationTitle')}
        options={locations.map(({ id, name, address }) => ({
          value: id,
          label: name,
          caption: address,
        }))}
        value={locationId}
        onChange={(id) => setDeviceLocation.mutate(id, { onError })}
      />
    </>
  );
}

function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const themePreference = useSettings((state) => state.themePreference);
  const setThemePreference = useSettings((state) => state.setThemePreference);
  return (
    <>
      <MenuRow
        icon="moon"
        title={t('settings.theme')}
        detail={t(`settings.themes.${themePreference}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={t('settings.theme')}
        options={THEMES.map((theme) => ({ ...theme, label: t(`settings.themes.${theme.value}`) }))}
        value={themePreference}
        onChange={setThemePreference}
      />
    </>
  );
}

function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const languagePreference = useSettings((state) => state.languagePreference);
  const setLanguagePreference = useSettings((state) => state.setLanguagePreference);
  const getLabel = (preference: LanguagePreference): string =>
    preference === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[preference];
  return (
    <>
      <MenuRow
        icon="globe"
        title={t('settings.language')}
        detail={getLabel(languagePreference)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={t('settings.language')}
        options={(['system', ...LANGUAGES] as const).map((value) => ({
          value,
          label: getLabel(value),
        }))}
        value={languagePreference}
        onChange={setLanguagePreference}
      />
    </>
  );
}

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.sections.device')} />
      <LocationRow />
      <LanguageRow />
      <ThemeRow />
      <SyncMenuRow />
    </>
  );
}
