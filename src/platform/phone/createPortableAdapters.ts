import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues, randomUUID } from 'expo-crypto';

import type { PlatformAdapters } from '../adapters';
import { openWebSocket } from '../transport';
import { getDeviceInfo } from './device';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { photos } from './photos';
import { position } from './position';

type PortableAdapters = Pick<
  PlatformAdapters,
  | 'transport'
  | 'keyValueStorage'
  | 'lifecycle'
  | 'clock'
  | 'random'
  | 'device'
  | 'haptics'
  | 'photos'
  | 'documentPicker'
  | 'clipboard'
  | 'position'
>;

/** The adapters whose libraries run on every Expo platform. */
export function createPortableAdapters(apiUrl: string): PortableAdapters {
  return {
    transport: { apiUrl, axiosDefaults: {}, openSocket: openWebSocket },
    keyValueStorage: AsyncStorage,
    lifecycle,
    clock: { now: () => new Date() },
    random: {
      createUuid: randomUUID,
      // Unlike getRandomBytes, getRandomValues has no Math.random fallback in development.
      getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    },
    device: getDeviceInfo(),
    haptics,
    photos,
    documentPicker,
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    position,
  };
}
