import { deviceName, modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceInfo, Weekday } from '../device';

const MONDAY = 1;

export function getDeviceInfo(): DeviceInfo {
  const [{ languageTag, decimalSeparator }] = getLocales();
  const [{ timeZone, firstWeekday }] = getCalendars();
  return {
    // Without an entitlement, iOS reports the generic deviceName "iPhone".
    name: modelName ?? deviceName ?? 'Relot',
    locale: languageTag,
    timeZone: timeZone ?? 'UTC',
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    // expo-localization numbers Sunday as 1.
    firstWeekday: firstWeekday ? ((firstWeekday - 1) as Weekday) : MONDAY,
  };
}
