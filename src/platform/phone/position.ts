import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Position } from '../position';

export const position: Position = {
  async getCurrentPosition() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    try {
      const { latitude, longitude } = (await getCurrentPositionAsync()).coords;
      return { status: 'located', latitude, longitude };
    } catch {
      // Location services are disabled, or the device has no fix.
      return { status: 'unavailable' };
    }
  },
};
