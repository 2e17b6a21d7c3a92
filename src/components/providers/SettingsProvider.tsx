import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { createSettingsStore, type SettingsState } from '@/stores/settingsStore';

import { usePlatform } from './PlatformProvider';

const SettingsContext = createContext<StoreApi<SettingsState> | null>(null);

/** Renders `children` once the stored settings have been read. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { keyValueStorage } = usePlatform();
  const [store] = useState(() => createSettingsStore(keyValueStorage));
  const isLoaded = useStore(store, (state) => state.isLoaded);
  return isLoaded ? <SettingsContext value={store}>{children}</SettingsContext> : null;
}

export function useSettings<TValue>(selector: (state: SettingsState) => TValue): TValue {
  const store = useContext(SettingsContext);
  if (!store) throw new Error('useSettings was called outside SettingsProvider');
  return useStore(store, selector);
}
