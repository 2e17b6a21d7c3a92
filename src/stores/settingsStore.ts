import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/constants/theme';
import type { KeyValueStorage } from '@/platform/storage';

export type ThemePreference = ColorScheme | 'system';

export interface SettingsState {
  themePreference: ThemePreference;
  isLoaded: boolean;
  setThemePreference: (themePreference: ThemePreference) => void;
}

/** Creates the store of the settings that belong to the device, whoever is signed in. */
export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  const store = createStore<SettingsState>()(
    persist(
      (set) => ({
        themePreference: 'system',
        isLoaded: false,
        setThemePreference: (themePreference) => set({ themePreference }),
      }),
      {
        name: 'settings',
        storage: createJSONStorage(() => storage),
        partialize: ({ themePreference }) => ({ themePreference }),
        // Also called when reading fails, in which case the defaults apply.
        onRehydrateStorage: () => (): void => {
          store.setState({ isLoaded: true });
        },
      },
    ),
  );
  return store;
}
