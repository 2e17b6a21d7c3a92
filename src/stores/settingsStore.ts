import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/constants/theme';
import type { LabelOffset, LabelStockId } from '@/domain/labelStock';
import type { LanguagePreference } from '@/i18n/languages';
import type { KeyValueStorage } from '@/platform/storage';

export type ThemePreference = ColorScheme | 'system';

export interface SettingsState {
  themePreference: ThemePreference;
  languagePreference: LanguagePreference;
  labelStockId: LabelStockId;
  labelOffsets: Partial<Record<LabelStockId, LabelOffset>>;
  /** The first position that the latest print job left free on its last sheet. */
  labelResumeIndexes: Partial<Record<LabelStockId, number>>;
  isLoaded: boolean;
  setThemePreference: (themePreference: ThemePreference) => void;
  setLanguagePreference: (languagePreference: LanguagePreference) => void;
  setLabelStockId: (labelStockId: LabelStockId) => void;
  /** Applies to the selected label stock. */
  setLabelOffset: (offset: LabelOffset) => void;
  /** Applies to the selected label stock. */
  setLabelResumeIndex: (index: number) => void;
}

/** Creates the store of the settings that belong to the device, whoever is signed in. */
export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  const store = createStore<SettingsState>()(
    persist(
      (set) => ({
        themePreference: 'system',
        languagePreference: 'system',
        labelStockId: 'averyL7160',
        labelOffsets: {},
        labelResumeIndexes: {},
        isLoaded: false,
        setThemePreference: (themePreference) => set({ themePreference }),
        setLanguagePreference: (languagePreference) => set({ languagePreference }),
        setLabelStockId: (labelStockId) => set({ labelStockId }),
        setLabelOffset: (offset) =>
          set(({ labelOffsets, labelStockId }) => ({
            labelOffsets: { ...labelOffsets, [labelStockId]: offset },
          })),
        setLabelResumeIndex: (index) =>
          set(({ labelResumeIndexes, labelStockId }) => ({
            labelResumeIndexes: { ...labelResumeIndexes, [labelStockId]: index },
          })),
      }),
      {
        name: 'settings',
        storage: createJSONStorage(() => storage),
        partialize: ({
          themePreference,
          languagePreference,
          labelStockId,
          labelOffsets,
          labelResumeIndexes,
        }) => ({
          themePreference,
          languagePreference,
          labelStockId,
          labelOffsets,
          labelResumeIndexes,
        }),
        // Also called when reading fails, in which case the defaults apply.
        onRehydrateStorage: () => (): void => {
          store.setState({ isLoaded: true });
        },
      },
    ),
  );
  return store;
}
