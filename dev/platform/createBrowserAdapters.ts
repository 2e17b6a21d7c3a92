import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '@/platform/adapters';
import type { Network } from '@/platform/network';
import { createPortableAdapters } from '@/platform/phone/createPortableAdapters';

import { createBrowserAppleSignIn } from './BrowserAppleSignIn';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserPrinter } from './BrowserPrinter';
import { BrowserScanner } from './BrowserScanner';
import { BrowserSharing } from './BrowserSharing';
import { createWasmDatabaseDriver } from './createWasmDatabaseDriver';
import { FakeBilling } from './FakeBilling';

interface BrowserAdapters extends PlatformAdapters {
  scanner: BrowserScanner;
  printer: BrowserPrinter;
  billing: FakeBilling;
}

declare global {
  interface Window {
    /** Lets the browser console and Playwright control the fakes. */
    relot: BrowserAdapters;
  }
}

const network: Network = {
  isOnline: () => Promise.resolve(navigator.onLine),
  onChange(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => subscription.abort();
  },
};

export function createBrowserAdapters({ apiUrl }: { apiUrl: string }): PlatformAdapters {
  const scanner = new BrowserScanner();
  window.relot = {
    ...createPortableAdapters(apiUrl),
    databases: createWasmDatabaseDriver(),
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
    },
    files: browserFiles,
    network,
    scanner,
    printer: new BrowserPrinter(),
    sharing: new BrowserSharing(),
    links: {
      openUrl: (url) => Promise.resolve(void window.open(url)),
      // Simulates a user who enables the camera in the system settings.
      openSettings() {
        scanner.permission = 'granted';
        document.dispatchEvent(new Event('visibilitychange'));
        return Promise.resolve();
      },
    },
    DatePicker: BrowserDatePicker,
    appleSignIn: createBrowserAppleSignIn(),
    billing: new FakeBilling(),
  };
  return window.relot;
}
