import { rawTimeZones } from '@vvo/tzdb';

import type { Option } from '@/components/ui';

function createOption(timeZone: string, caption?: string): Option {
  return { value: timeZone, label: timeZone.replaceAll('_', ' '), caption };
}

/** Hermes lacks `Intl.supportedValuesOf`. The zone `selectedTimeZone` comes first, also if it is an alias. */
export function listTimeZoneOptions(selectedTimeZone: string): Option[] {
  const options = rawTimeZones
    .map(({ name, countryName, mainCities }) =>
      createOption(name, `${countryName} · ${mainCities.join(', ')}`),
    )
    .sort((first, second) => (first.value < second.value ? -1 : 1));
  const selectedOption = options.find(({ value }) => value === selectedTimeZone);
  return [
    selectedOption ?? createOption(selectedTimeZone),
    ...options.filter((option) => option !== selectedOption),
  ];
}
